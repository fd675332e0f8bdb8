import { matchKey, searchFor } from '@dahlia/domain/common/text';
import type { TextInput } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { InputBox, type InputBoxProps } from '@/components/ui/InputBox';
import { useFocusHandle } from '@/hooks/useFocusHandle';
import { bindField, type FieldProps } from './field';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps
  extends
    FieldProps<string | null | undefined, string>,
    Omit<InputBoxProps, 'value' | 'onChange' | 'onBlur' | 'ref'> {
  /** Earlier answers, best first, offered as chips that narrow on typing. */
  suggestions?: readonly string[];
}

const MOST_SUGGESTIONS = 8;

export function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  hideLabel,
  grow,
  ref,
  suggestions = [],
  ...input
}: TextFieldProps) {
  const inputRef = useFocusHandle<TextInput>(ref);
  const text = value ?? '';
  // Once one is taken, the others stay on offer.
  const matches = searchFor(suggestions.includes(text) ? '' : text);
  const offered = suggestions
    .filter(one => one !== text && matches(matchKey(one)))
    .slice(0, MOST_SUGGESTIONS);
  const chips = offered.length > 0 && (
    <ChipRow wrap={grow}>
      {offered.map(one => (
        <Chip key={one} label={one} onPress={() => onChange(one)} />
      ))}
    </ChipRow>
  );

  return (
    <FieldFrame {...{ label, error, hint, hideLabel, grow }} below={chips}>
      <InputBox
        ref={inputRef}
        aria-label={label}
        invalid={!!error}
        value={text}
        onChangeText={onChange}
        {...input}
      />
    </FieldFrame>
  );
}

export const BoundTextField = bindField(TextField);
