import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends AccessibilityProps {
  onPress?: () => unknown;
  onLongPress?: () => unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** Anything tappable: a button unless told otherwise, and dimmed when pressed. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...rest
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
