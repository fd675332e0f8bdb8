import { compareText } from '../common/text';
import { linkedTo, type Garden } from '../records/view';
import { crossesOf, parentsOf, type Parent } from './parents';
import { seedlingSummaryOf } from './seedlingSummaries';
import { tallyOf, type Tally } from './verdicts';

export const tallyOfCrosses = (
  garden: Garden,
  crosses: readonly { id: string }[]
): Tally =>
  tallyOf(
    crosses
      .flatMap(({ id }) => linkedTo(garden, id, 'seedling'))
      .map(seedling => seedlingSummaryOf(garden, seedling))
  );

export interface ParentResult {
  parent: Parent;
  crosses: number;
  tally: Tally;
}

/** The low end of Wilson's 95% interval: 12 of 40 ranks above 1 of 1. */
function provenShare({ keep, raised }: Tally): number {
  if (keep === 0) return 0;
  const z = 1.96;
  const spread = z * Math.sqrt((keep * (raised - keep)) / raised + z ** 2 / 4);
  return (keep + z ** 2 / 2 - spread) / (raised + z ** 2);
}

/** What each parent's seedlings came to, the best proven first. */
export function parentResults(garden: Garden): ParentResult[] {
  const parents = new Map<string, Parent>();
  for (const cross of garden.all('cross')) {
    const { seed, pollen } = parentsOf(garden, cross);
    for (const parent of [seed, pollen]) {
      if (parent) parents.set(parent.identity, parent);
    }
  }
  return Array.from(parents.values(), parent => {
    const crosses = crossesOf(garden, parent.identity);
    const tally = tallyOfCrosses(garden, crosses);
    return { parent, crosses: crosses.length, tally };
  })
    .filter(({ tally }) => tally.raised > 0)
    .sort(
      (a, b) =>
        provenShare(b.tally) - provenShare(a.tally) ||
        b.tally.raised - a.tally.raised ||
        compareText(a.parent.name, b.parent.name)
    );
}
