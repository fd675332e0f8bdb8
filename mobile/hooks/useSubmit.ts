import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { problemOf } from '@/services/problems';
import { showToast } from '@/stores/toasts';

/**
 * Submits a form once however often it is tapped. A refusal that names one of
 * its fields is shown there, any other failure in a toast; nothing is cleared.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<unknown>
): () => Promise<void> {
  const isSending = useRef(false);

  function show(error: unknown) {
    const { field, message } = problemOf(error);
    const name = field as Path<Values> | undefined;
    if (name && form.getValues(name) !== undefined) {
      form.setError(name, { message }, { shouldFocus: true });
    } else showToast(message, { failed: true });
  }

  return async () => {
    if (isSending.current) return;
    isSending.current = true;
    await form.handleSubmit(values => send(values).catch(show))();
    isSending.current = false;
  };
}
