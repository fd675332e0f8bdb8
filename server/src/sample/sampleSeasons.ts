import type { Day } from '@dahlia/domain/common/days';
import { add, type Change } from '@dahlia/domain/sync/edit';
import type { Chance } from './chance';

const SUPPLIERS = ['Club tuber sale', 'Spring swap', 'Mail order', 'Neighbor'];
const PACKINGS = ['Vermiculite', 'Wood shavings', 'Peat', 'Plastic wrap'];
const PLACES = ['Cellar box 1', 'Cellar box 2', 'Cellar box 3', 'Garage crate'];
const NOTES = [
  'Slow to sprout, then caught up.',
  'Long, strong stems. Pinched at four pairs of leaves.',
  'Color faded in the August heat.',
  'Needed a second stake by September.',
];

/** A plant's plantings, digs and winter losses, as far as today. */
export function sampleSeasons(
  chance: Chance,
  plantId: string,
  years: number[],
  today: Day
): Change[] {
  const changes: Change[] = [];
  const vigor = chance.between(2, 7);
  const daysToBloom = chance.between(62, 100);
  let inStore = 0;

  for (const year of years) {
    const plantedOn = chance.dayAfter(`${year}-05-03`, 0, 20);
    if (plantedOn > today) break;
    const bloomOn = chance.dayAfter(plantedOn, daysToBloom, daysToBloom + 14);
    const fromStore = inStore > 0;
    const startCount = Math.min(chance.between(1, 4), inStore || 2);
    changes.push(
      add('seasonRecord', chance.id(), {
        plantId,
        year,
        source: fromStore ? 'Own stock' : chance.oneOf(SUPPLIERS),
        plantedOn,
        firstBloomOn: bloomOn <= today && chance.percent(92) ? bloomOn : null,
        startCount,
        fromStore,
        notes: chance.percent(15) ? chance.oneOf(NOTES) : '',
      })
    );
    const spare = inStore - startCount;
    if (spare > 0) {
      const gift = { plantId, on: plantedOn, count: spare };
      changes.push(add('stockMove', chance.id(), { ...gift, kind: 'given' }));
    }

    const dugOn = chance.dayAfter(`${year}-10-28`, 0, 18);
    if (dugOn > today) break;
    const isCounted = year !== years.at(-1) || chance.percent(92);
    const location = chance.oneOf(PLACES);
    inStore = isCounted ? startCount * (vigor + chance.between(-2, 2)) : 0;
    changes.push(
      add('digRecord', chance.id(), {
        plantId,
        year,
        dugOn,
        yieldCount: isCounted ? inStore : null,
        plantsDug: startCount,
        form: isCounted ? 'divided' : 'wholeClump',
        packing: chance.oneOf(PACKINGS),
        location,
      })
    );

    const on = chance.dayAfter(dugOn, 30, 110);
    if (inStore > 2 && on <= today && chance.percent(35)) {
      const count = chance.between(1, Math.ceil(inStore / 3));
      const reason = chance.oneOf(['rot', 'rot', 'shrivel', 'noEye'] as const);
      const loss = { plantId, on, count, reason, location };
      changes.push(add('stockMove', chance.id(), { ...loss, kind: 'lost' }));
      inStore -= count;
    }
  }
  return changes;
}
