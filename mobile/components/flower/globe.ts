import { blade, polar, times, within } from './outlines';
import type { Placement, Profile } from './outlines';
import { PROFILES, plainRing } from './petals';
import type { Layer } from './petals';

// prettier-ignore
const CELL: Profile = [[0, 1], [0.62, 1.08], [0.98, 0.72]];
// prettier-ignore
const OPENING: Profile = [[0.3, 0.8], [0.72, 1.15], [1, 0.65]];

/** Shaded at the rim, lit on the shoulder, and shaded again in the crown. */
const ROW_DEPTHS = [0.6, 0.2, -0.2, -0.5, -0.7, -0.55, -0.25, 0.1];

/**
 * Rolled petals on a sphere, foreshortened toward its rim like a honeycomb.
 * `rows` gives each row's angle from the crown in degrees, from the rim inward.
 */
export function globe(
  radius: number,
  cellsPerRow: number,
  rows: number[]
): Layer[] {
  const reaches = rows.map(row => radius * Math.sin((row * Math.PI) / 180));
  const cellRows = reaches.map((reach, row) => {
    const inner = reaches[row + 2] ?? reach * 0.5;
    return times<Placement>(
      cellsPerRow,
      at => (along, across) =>
        polar(
          inner + (reach - inner) * along,
          ((2 * at + row + across) / cellsPerRow) * Math.PI
        )
    );
  });
  const openings = cellRows
    .slice(0, -1)
    .flat()
    .map(place => blade(within(place, 0.16, 0.78, 0.46), OPENING));
  const crown = (count: number, share: number, depth: number): Layer => {
    const reach = (reaches.at(-1) ?? 0) * share;
    const ring = { count, reach, profile: PROFILES.round, fullness: 1.2 };
    return { ...plainRing(ring, 'heart', depth), inward: 1 };
  };
  return [
    ...cellRows.map<Layer>((cells, row) => ({
      d: cells.map(place => blade(place, CELL)).join(''),
      part: 'petal',
      depth: ROW_DEPTHS[row] ?? 0,
      inward: row / rows.length,
    })),
    { d: openings.join(''), part: 'hollow', depth: 0 },
    crown(10, 0.72, 0.45),
    crown(6, 0.42, 0.8),
  ];
}
