import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Takes the room left over in its parent. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, grow, style, ...rest }: Props) {
  const layout: ViewStyle = { gap: space[gap], alignItems: align };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}
