import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...rest
}: Props) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: space[gap],
  };
  return <View style={[layout, style]} {...rest} />;
}
