import type { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useFocusHandle } from '@/hooks/useFocusHandle';
import type { Choice, ChoiceValue } from './ChoiceField';
import { bindField, type FieldProps } from './field';
import { FieldFrame } from './FieldFrame';

interface Props<Value> extends FieldProps<
  readonly Value[] | undefined,
  Value[]
> {
  options: readonly Choice<Value>[];
}

/** Any of several, as chips, kept in the order in which they were chosen. */
export function MultiChoiceField<Value extends ChoiceValue>({
  options,
  value = [],
  onChange,
  ref,
  ...frame
}: Props<Value>) {
  const first = useFocusHandle<View>(ref);
  const toggle = (option: Value) =>
    onChange(
      value.includes(option)
        ? value.filter(one => one !== option)
        : [...value, option]
    );

  return (
    <FieldFrame {...frame}>
      <ChipRow label={frame.label} wrap>
        {options.map(({ value: option, ...chip }, index) => (
          <Chip
            key={String(option)}
            ref={index === 0 ? first : undefined}
            selected={value.includes(option)}
            onPress={() => toggle(option)}
            {...chip}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

export const BoundMultiChoiceField = bindField(MultiChoiceField<ChoiceValue>);
