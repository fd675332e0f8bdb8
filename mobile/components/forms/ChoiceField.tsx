import type { View } from 'react-native';
import { Chip, type ChipProps } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useFocusHandle } from '@/hooks/useFocusHandle';
import type { FieldProps } from './field';
import { FieldFrame } from './FieldFrame';

export interface Choice<Value> extends Pick<
  ChipProps,
  'label' | 'icon' | 'picture' | 'count' | 'tone' | 'disabled'
> {
  value: Value;
}

export type ChoiceValue = string | number | boolean | null;

interface Props<Value> extends FieldProps<Value | null | undefined, Value> {
  options: readonly Choice<Value>[];
  /** One line that scrolls, as for filters or seasons. */
  scroll?: boolean;
  /** Called when the chosen chip is tapped again. */
  onClear?: () => void;
}

/** One of a few, as chips. An option's value may be null, for "Any". */
export function ChoiceField<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  onClear,
  scroll,
  ref,
  ...frame
}: Props<Value>) {
  const first = useFocusHandle<View>(ref);
  return (
    <FieldFrame {...frame}>
      <ChipRow role="radiogroup" label={frame.label} wrap={!scroll}>
        {options.map(({ value: option, ...chip }, index) => (
          <Chip
            key={String(option)}
            ref={index === 0 ? first : undefined}
            role="radio"
            selected={option === value}
            onPress={() => (option === value ? onClear?.() : onChange(option))}
            {...chip}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
