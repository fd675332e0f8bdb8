import { daySchema, type Day } from '@dahlia/domain/common/days';
import { t } from 'i18next';
import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { DayInput } from './DayInput';
import { bindField, type FieldProps } from './field';
import { FieldFrame } from './FieldFrame';

interface Props extends FieldProps<Day | null | undefined, Day | null> {
  /** One-tap days, such as today or the last one used. */
  quickDays?: readonly (
    { label: string; day: Day } | false | null | undefined
  )[];
  /** Where a phone's calendar opens while the field is blank. */
  near?: Day;
  clearable?: boolean;
}

const problem = (value: Props['value']) =>
  value && !daySchema.safeParse(value).success
    ? t('fields.unfinishedDate')
    : undefined;

/** Blank is null. A half-typed date is text that `daySchema` refuses. */
export function DayField({
  value = null,
  onChange,
  onBlur,
  error,
  ref,
  quickDays = [],
  near,
  clearable = true,
  ...frame
}: Props) {
  const [typing, setTyping] = useState(false);
  const message = typing && !error ? undefined : (problem(value) ?? error);
  const offered = quickDays
    .filter(quick => !!quick)
    .filter(
      ({ day }, index, all) => all.findIndex(one => one.day === day) === index
    );
  const chips = offered.length > 0 && (
    <ChipRow wrap>
      {offered.map(({ label, day }) => (
        <Chip
          key={day}
          role="button"
          label={label}
          selected={day === value}
          onPress={() => onChange(day)}
        />
      ))}
    </ChipRow>
  );

  return (
    <FieldFrame {...frame} error={message} below={chips}>
      <DayInput
        ref={ref}
        label={frame.label}
        value={value}
        near={near}
        invalid={!!message}
        focused={typing}
        onChange={onChange}
        onFocus={() => setTyping(true)}
        onBlur={() => {
          setTyping(false);
          onBlur?.();
        }}
        after={
          clearable &&
          !!value && (
            <IconButton
              icon="close-circle"
              tone="faint"
              label={t('fields.clearDate')}
              onPress={() => onChange(null)}
            />
          )
        }
      />
    </FieldFrame>
  );
}

export const BoundDayField = bindField(DayField, problem);
