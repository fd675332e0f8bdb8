import type { TextStyle } from 'react-native';

export type TextSize = Pick<TextStyle, 'fontSize' | 'lineHeight'>;

/** A size that follows the reader's setting. A phone does that by itself. */
export const textSize = (
  { fontSize, lineHeight }: TextSize,
  _mostGrowth?: number
): TextSize => ({ fontSize, lineHeight });
