import { Box } from '@/components/layout/Box';
import { IconFont, type IconName } from '@/theme/icons';

export interface GlyphProps {
  /** Left out, it only holds its place. */
  name?: IconName;
  size: number;
  color: string;
}

export function Glyph({ name, size, color }: GlyphProps) {
  return (
    <Box
      aria-hidden
      style={{ width: size, height: size, justifyContent: 'center' }}
    >
      {name && <IconFont name={name} size={size} color={color} />}
    </Box>
  );
}
