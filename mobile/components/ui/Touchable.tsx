import type { KeyboardEvent, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything tappable: a button unless told otherwise, and dimmed when pressed. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...rest
}: TouchableProps) {
  // The web presses only buttons with the space bar, not check boxes or tabs.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        onPress?.();
      },
    };
  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...spaceBar}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
