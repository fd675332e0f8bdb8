import type { TextSize } from './textSize';

/** A browser's font size until its reader changes it. */
export const USUAL_FONT_SIZE = 16;

/** In rem, as react-native-web's pixels would ignore the browser's font size. */
export function textSize(
  { fontSize, lineHeight }: TextSize,
  mostGrowth?: number
): TextSize {
  const length = (points?: number) => {
    if (!points) return undefined;
    const rem = `${points / USUAL_FONT_SIZE}rem`;
    return mostGrowth ? `min(${rem}, ${points * mostGrowth}px)` : rem;
  };
  // The web takes CSS lengths, which React Native's types do not know.
  return {
    fontSize: length(fontSize),
    lineHeight: length(lineHeight),
  } as unknown as TextSize;
}
