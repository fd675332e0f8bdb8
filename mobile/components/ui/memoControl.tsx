import { memo, type ComponentType } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Like `memo`, except that a new `onPress` alone does not draw it again. */
export function memoControl<Props extends { onPress?: () => unknown }>(
  Control: ComponentType<Props>
): ComponentType<Props> {
  const Remembered: ComponentType<Props> = memo(Control);
  return function SteadyControl(props) {
    const onPress = useLatestCallback(() => props.onPress?.());
    return <Remembered {...props} onPress={props.onPress && onPress} />;
  };
}
