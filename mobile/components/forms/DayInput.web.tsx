import { FIRST_YEAR, LAST_YEAR } from '@dahlia/domain/common/days';
import { useLayoutEffect, type SyntheticEvent } from 'react';
import { InputOutline } from '@/components/ui/InputBox';
import { useFocusHandle } from '@/hooks/useFocusHandle';
import { usePalette } from '@/theme/styles';
import { space } from '@/theme/tokens';
import { browserInputStyle } from './browserInputStyle';
import type { DayInputProps } from './DayInput';

/** The browser reports a half-typed date as blank, which would lose it. */
const UNFINISHED = 'unfinished';

const dayIn = (input: HTMLInputElement) =>
  input.validity.badInput ? UNFINISHED : input.value || null;

export function DayInput({
  label,
  value,
  invalid,
  focused,
  after,
  onChange,
  onFocus,
  onBlur,
  ref,
}: DayInputProps) {
  const palette = usePalette();
  const input = useFocusHandle<HTMLInputElement>(ref);

  // Set only when it differs, as setting it wipes a part being typed.
  useLayoutEffect(() => {
    if (input.current) show(input.current, value);
  }, [input, value]);

  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>) {
    const day = dayIn(currentTarget);
    if (day !== value) onChange(day);
  }

  return (
    <InputOutline focused={focused} invalid={invalid}>
      <input
        ref={input}
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        min={`${FIRST_YEAR}-01-01`}
        max={`${LAST_YEAR}-12-31`}
        onInput={report}
        // No input event fires until the date is whole.
        onKeyUp={report}
        onFocus={onFocus}
        onBlur={event => {
          report(event);
          onBlur();
        }}
        style={{
          ...browserInputStyle(palette, !value),
          paddingRight: after ? 0 : space.md,
        }}
      />
      {after}
    </InputOutline>
  );
}

function show(input: HTMLInputElement, value: string | null) {
  if (value !== UNFINISHED && dayIn(input) !== value) input.value = value ?? '';
}
