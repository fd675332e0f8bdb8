import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';

/** Lets a field's owner focus it, as a form does with its first error. */
export function useFocusHandle<Element extends { focus: () => void }>(
  ref: Ref<{ focus: () => void }> | undefined
): RefObject<Element | null> {
  const element = useRef<Element>(null);
  useImperativeHandle(
    ref,
    () => ({ focus: () => element.current?.focus() }),
    []
  );
  return element;
}
