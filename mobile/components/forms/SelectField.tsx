import { useTranslation } from 'react-i18next';
import { bindField, type FieldProps } from './field';
import { FieldFrame } from './FieldFrame';
import { SelectInput } from './SelectInput';

type SelectValue = string | number | null;

interface Props<Value> extends FieldProps<Value | null | undefined, Value> {
  /** To allow no choice, include an option whose value is null or ''. */
  options: readonly { value: Value; label: string }[];
  placeholder?: string;
}

/** One of many, such as a state, in the platform's own picker. */
export function SelectField<Value extends SelectValue>({
  options,
  value,
  onChange,
  placeholder,
  ref,
  ...frame
}: Props<Value>) {
  const { t } = useTranslation();
  return (
    <FieldFrame {...frame}>
      <SelectInput
        ref={ref}
        label={frame.label}
        invalid={!!frame.error}
        placeholder={placeholder ?? t('fields.choose')}
        choices={options.map(option => option.label)}
        index={options.findIndex(option => option.value === value)}
        onPick={index => {
          const option = options[index];
          if (option) onChange(option.value);
        }}
      />
    </FieldFrame>
  );
}

export const BoundSelectField = bindField(SelectField<SelectValue>);
