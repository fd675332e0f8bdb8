import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { InputOutline } from '@/components/ui/InputBox';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { size, space } from '@/theme/tokens';

interface Props extends Pick<TouchableProps, 'onPress' | 'ref'> {
  label: string;
  /** What is chosen, in words. */
  text: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  invalid?: boolean;
  after?: ReactNode;
}

/** Looks like a field and opens a picker. Put it in a FieldFrame. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  invalid,
  after,
  ...rest
}: Props) {
  return (
    <InputOutline invalid={invalid}>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        style={styles.button}
        {...rest}
      >
        <Text tone={text ? 'main' : 'faint'} style={styles.text}>
          {text ?? placeholder}
        </Text>
        {!after && <Icon name={icon} size={18} tone="faint" />}
      </Touchable>
      {after}
    </InputOutline>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
