import { IconFont } from '@/theme/icons';
import type { GlyphProps } from './Glyph';

let loading: Promise<void> | undefined;

/** One tag, where the icon font's own component is ten deep. */
export function Glyph({ name, size, color }: GlyphProps) {
  if (name) loadFont();
  return (
    <span aria-hidden className="glyph" style={{ fontSize: size, color }}>
      {name && String.fromCodePoint(Number(IconFont.glyphMap[name]))}
    </span>
  );
}

function loadFont(): void {
  // It only tells when the font has come, and the browser needs no telling.
  loading ??= IconFont.loadFont().catch(() => undefined);
}
