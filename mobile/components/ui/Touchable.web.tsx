import type { KeyboardEvent } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { unstable_createElement as tag } from 'react-native-web';
import { pageClass } from '@/theme/pageClass';
import type { TouchableProps } from './Touchable';

const box = pageClass('box');
const touchable = pageClass('touchable');

/**
 * The browser dims it and hears the tap. A Pressable would be drawn again for
 * the press, the release and the focus, all before the tap's own work.
 */
export function Touchable({
  role = 'button',
  onPress,
  onLongPress,
  disabled,
  style,
  ...rest
}: TouchableProps) {
  const press = () => void (disabled || onPress?.());
  // Only buttons answer to keys by themselves, and a Pressable to Enter.
  const keys = role === 'button' ? [] : onLongPress ? [' '] : [' ', 'Enter'];
  const shared = {
    ...rest,
    role,
    onKeyDown(event: KeyboardEvent) {
      if (!keys.includes(event.key)) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) press();
    },
  };
  const look = [touchable, style, disabled && styles.disabled];

  return onLongPress ? (
    <Pressable
      {...shared}
      disabled={disabled}
      onPress={press}
      onLongPress={onLongPress}
      style={look}
    />
  ) : (
    tag('div', {
      ...shared,
      'aria-disabled': disabled,
      tabIndex: disabled ? -1 : 0,
      onClick: press,
      style: [box, look],
    })
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5, cursor: 'auto' },
});
