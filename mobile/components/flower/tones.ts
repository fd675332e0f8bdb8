const channels = (hex: string) =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16) / 255);

const toHex = (values: number[]) =>
  `#${values
    .map(value =>
      Math.round(value * 255)
        .toString(16)
        .padStart(2, '0')
    )
    .join('')}`;

export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  return toHex(
    channels(from).map(
      (value, at) => value + ((target[at] ?? 0) - value) * share
    )
  );
}

/** From 0 for black to 1 for white. */
export function lightness(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channels(hex);
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}

/**
 * Deepens a color, or below 0 lights it. A power curve makes shade richer
 * rather than grayer, as light does when it bounces between petals.
 */
export function shade(hex: string, depth: number): string {
  const light = lightness(hex);
  const power = 2 ** (depth * (0.3 + light ** 2 * 1.05));
  const dimming = 1 - Math.max(depth, 0) * (0.17 - light * 0.11);
  const toned = toHex(channels(hex).map(value => value ** power * dimming));
  return mix(toned, '#fff6ee', Math.max(-depth, 0) * 0.1);
}
