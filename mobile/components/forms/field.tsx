import { memo, type ComponentType, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';

export interface Focusable {
  focus: () => void;
}

export interface FieldProps<Value, Changed = Value> {
  label: string;
  value: Value;
  onChange: (value: Changed) => void;
  onBlur?: () => void;
  error?: string;
  hint?: string;
  /** For a field in a list row. Screen readers still hear the label. */
  hideLabel?: boolean;
  /** Shares a Row's width with its neighbors. */
  grow?: boolean;
  ref?: Ref<Focusable>;
}

interface Binding<Values extends FieldValues, Value, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value | undefined>;
}

/**
 * Gives a field a react-hook-form twin that takes `control` and `name`.
 * `problem` names what is wrong with a value that was only half entered.
 */
export function bindField<Props extends FieldProps<unknown, never>>(
  Field: ComponentType<Props>,
  problem?: (value: Props['value']) => string | undefined
) {
  // Submitting a form tells each of its fields, though few have changed.
  const Remembered: ComponentType<Props> = memo(Field);
  return function BoundField<Values extends FieldValues, Output = Values>({
    control,
    name,
    onChange,
    ...rest
  }: Binding<Values, Props['value'], Output> &
    Omit<Props, 'value' | 'onChange' | 'ref'> &
    Partial<Pick<Props, 'onChange'>>) {
    const { field, fieldState } = useController({
      control,
      name,
      rules: { validate: problem },
    });
    const change = useLatestCallback((value: never) => {
      field.onChange(value);
      onChange?.(value);
    });
    const props = {
      ...rest,
      ref: field.ref,
      value: field.value,
      error: fieldState.error?.message ?? (rest as { error?: string }).error,
      onBlur: field.onBlur,
      onChange: change,
    };
    // The compiler cannot see that these rebuild what Omit took apart.
    return <Remembered {...(props as unknown as Props)} />;
  };
}
