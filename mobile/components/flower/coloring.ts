import { foldName } from '@dahlia/domain/common/foldName';
import { HUES, MODIFIERS, PATTERNS, WHITE } from './colorWords';
import type { Coloring } from './colorWords';
import { lightness, mix, shade } from './tones';

/** A gray-green that no dahlia has, so it cannot pass for a known color. */
const UNKNOWN = '#c3d0cb';

/** One color from a phrase such as "Dark Purple" or "salmon pink". */
function readHue(phrase: string): string[] {
  const exact = HUES.get(phrase);
  if (exact) return [exact];
  const words = phrase.split(' ');
  const [first, ...others] = words.flatMap(word => HUES.get(word) ?? []);
  if (!first) return [];
  const hue = others.reduce((sum, other) => mix(sum, other, 0.5), first);
  const [modifier] = words.flatMap(word => {
    const found = MODIFIERS.get(word);
    return found ? [found] : [];
  });
  return [modifier ? mix(hue, ...modifier) : hue];
}

export function readColoring(colors: readonly string[]): Coloring {
  const phrases = colors
    .flatMap(color => color.split(/[/,;&+]|\b(?:and|with|to)\b/i))
    .map(foldName);
  const [main, second] = new Set(phrases.flatMap(readHue));
  const pattern = PATTERNS.find(([name]) =>
    phrases.some(phrase => name.test(phrase))
  )?.[1];
  if (!main) {
    return pattern ?? { main: UNKNOWN, second: null, marking: 'throat' };
  }
  if (!pattern) {
    const marking = second === WHITE ? 'tips' : 'throat';
    return { main, second: second ?? null, marking };
  }
  // With one hue named, the pattern shows in a tone of it, not a guessed hue.
  const tone = lightness(main) > 0.7 ? shade(main, 1.5) : mix(main, WHITE, 0.7);
  return { main, second: second ?? tone, marking: pattern.marking };
}

/** One hex color for a map dot or a swatch. */
export const bloomColor = (colors: readonly string[]): string =>
  readColoring(colors).main;

/** A soft tint for the tile behind a flower. */
export function bloomBackdrop(
  colors: readonly string[],
  isDark: boolean
): string {
  const main = bloomColor(colors);
  if (isDark) return mix('#1b2433', main, 0.1);
  // The palest flowers need a cooler, deeper ground to stand out from.
  return lightness(main) > 0.9
    ? '#dfe7e6'
    : mix('#fcfbf9', shade(main, Math.min(0, lightness(main) * 6 - 3)), 0.15);
}
