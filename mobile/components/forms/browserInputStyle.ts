import type { CSSProperties } from 'react';
import type { Palette } from '@/theme/palette';
import { textSize } from '@/theme/textSize';
import { radius, size, space, typography } from '@/theme/tokens';

/** Makes one of the browser's own inputs fill an InputOutline. */
export const browserInputStyle = (
  palette: Palette,
  blank: boolean
): CSSProperties => ({
  flex: 1,
  minWidth: 0,
  minHeight: size.target,
  paddingBlock: 0,
  paddingLeft: space.md,
  paddingRight: space.md,
  border: 0,
  borderRadius: radius.field,
  outline: 0,
  background: palette.card,
  color: blank ? palette.textFaint : palette.text,
  // What react-native-web means by the system font.
  fontFamily:
    '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: textSize(typography.body).fontSize,
});
