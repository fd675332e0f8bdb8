import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/layout/Box';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/styles';
import { radius } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export const IconCircle = memo(function IconCircle({
  name,
  tone = 'action',
  size = 36,
}: Props) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <Box
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={name} tone={tone} size={2 * Math.round(size / 4)} />
    </Box>
  );
});

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
