import { axis, blade, line } from './outlines';
import type { Placement, Point } from './outlines';
import { PROFILES } from './petals';
import type { Layer, Marking } from './petals';

const NECK: Point = [0, 0.14];

const leaf = (place: Placement) =>
  blade(place, PROFILES.lance) +
  line(place(0, 0), place(0.4, 0), place(0.8, 0));

/** Petals in mirrored pairs that rise from the neck and close inward. */
function pair(lean: number, length: number, width: number, bow: number) {
  return [-1, 1]
    .map(side => axis(NECK, side * lean, length, width, -side * bow))
    .map(place => blade(place, PROFILES.oval))
    .join('');
}

/** A bud seen side on, which does not yet show what form it will take. */
export function bud(marking: Marking): Layer[] {
  // Closed petals hide their tips and streaks, so some show the second color.
  const side = marking === 'throat' ? 'heart' : 'accent';
  const stem = blade(axis([0, 0.05], Math.PI, 0.92, 0.028, 0.05), [
    [0, 1],
    [0.5, 1],
    [1, 1],
  ]);
  const leaves = [
    axis([-0.02, 0.82], -0.95, 0.74, 0.15, -0.12),
    axis([-0.01, 0.7], 1, 0.68, 0.14, 0.12),
  ];
  const sepals = [-1.75, 1.75, -2.4, 2.4].map(angle =>
    blade(
      axis(NECK, angle, 0.72 - Math.abs(angle) * 0.17, 0.06, angle * 0.03),
      PROFILES.lance
    )
  );
  const upright = (length: number, width: number) =>
    blade(axis(NECK, 0, length, width), PROFILES.oval);
  return [
    { d: stem, part: 'leaf', depth: 0.4 },
    { d: leaves.map(leaf).join(''), part: 'leaf', depth: 0 },
    { d: sepals.join(''), part: 'leaf', depth: 0.3 },
    { d: upright(1.06, 0.22), part: 'heart', depth: 0.8 },
    { d: pair(0.55, 1.02, 0.2, 0.28), part: side, depth: 0.5 },
    { d: pair(1.12, 0.88, 0.23, 0.46), part: 'heart', depth: 0.25 },
    { d: upright(0.86, 0.25), part: 'heart', depth: 0.05 },
    { d: pair(0.7, 0.77, 0.2, 0.2), part: side, depth: -0.15 },
    { d: pair(1.48, 0.61, 0.16, 0.3), part: 'heart', depth: -0.35 },
    { d: upright(0.56, 0.2), part: 'heart', depth: -0.55 },
  ];
}
