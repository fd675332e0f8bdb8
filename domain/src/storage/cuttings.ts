import { yearOf, type Day } from '../common/days';
import { derivedId } from '../common/ids';
import type { CuttingRound, FieldsOf } from '../records/record';
import { find, linkedTo, type GardenView } from '../records/view';
import { refuse } from '../rules/rule';
import { add, remove, update, type Change } from '../sync/edit';

export interface RoundValues {
  taken: number | null;
  rooted: number | null;
  planted: number | null;
  /** Tubers taken out of store to sprout. */
  potted: number | null;
  plantedOn: Day | null;
}

type RoundKey = Pick<FieldsOf<'cuttingRound'>, 'plantId' | 'year'>;

/** Cuttings taken from October on are for next year's garden. */
export const cuttingYearOf = (today: Day): number =>
  yearOf(today) + (today.slice(5) >= '10' ? 1 : 0);

/** The share of cuttings that rooted, as a whole percent. */
export function rootingRate(rounds: readonly CuttingRound[]): number | null {
  const taken = rounds.reduce((sum, { fields }) => sum + fields.taken, 0);
  const rooted = rounds.reduce((sum, { fields }) => sum + fields.rooted, 0);
  return taken > 0 ? Math.round((100 * rooted) / taken) : null;
}

/** Ids derived from the round's make each reach stock and season only once. */
function linksOfRound(garden: GardenView, roundId: string) {
  const pottingId = derivedId('potted', roundId);
  const plantingId = derivedId('plantedOut', roundId);
  return {
    pottingId,
    plantingId,
    potting: find(garden, 'stockMove', pottingId),
    planting: find(garden, 'seasonRecord', plantingId),
  };
}

export function valuesOfRound(
  garden: GardenView,
  { id, fields }: CuttingRound
): RoundValues {
  const { potting, planting } = linksOfRound(garden, id);
  return {
    taken: fields.taken,
    rooted: fields.rooted,
    planted: fields.planted,
    potted: potting?.fields.count ?? null,
    plantedOn: planting?.fields.plantedOn ?? null,
  };
}

function nextRound(garden: GardenView, { plantId, year }: RoundKey): number {
  const rounds = linkedTo(garden, plantId, 'cuttingRound')
    .filter(({ fields }) => fields.year === year)
    .map(({ fields }) => fields.round);
  return Math.max(0, ...rounds) + 1;
}

/** Takes a round's planting back, keeping one that has gained its own notes. */
function unplant(garden: GardenView, roundId: string): Change[] {
  const { planting } = linksOfRound(garden, roundId);
  if (!planting) return [];
  const { firstBloomOn, notes } = planting.fields;
  return firstBloomOn || notes
    ? [update(planting, { startCount: null })]
    : [remove(planting)];
}

/** Saves what was touched of a round, with its potting and its planting. */
export function saveRound(
  garden: GardenView,
  id: string,
  key: RoundKey,
  touched: Partial<RoundValues>,
  today: Day
): Change[] {
  const round = find(garden, 'cuttingRound', id);
  const values = { ...(round && valuesOfRound(garden, round)), ...touched };
  const counts = {
    taken: values.taken ?? 0,
    rooted: values.rooted ?? 0,
    planted: values.planted ?? 0,
  };
  if (!round && counts.taken === 0 && !values.potted) {
    refuse('taken', 'Enter how many cuttings you took.');
  }
  const changes = [
    round
      ? update(round, counts)
      : add('cuttingRound', id, {
          ...key,
          ...counts,
          round: nextRound(garden, key),
        }),
  ];

  const { potting, pottingId, planting, plantingId } = linksOfRound(garden, id);
  if (values.potted) {
    // A past year's round must not take from the tubers dug since.
    const on = key.year < cuttingYearOf(today) ? `${key.year}-03-01` : today;
    const move = { plantId: key.plantId, on, count: values.potted };
    changes.push(
      potting
        ? update(potting, { count: values.potted })
        : add('stockMove', pottingId, { ...move, kind: 'potted' })
    );
  } else if (potting) changes.push(remove(potting));

  if (!('planted' in touched || 'plantedOn' in touched)) return changes;
  if (counts.planted === 0) return [...changes, ...unplant(garden, id)];
  const fields = {
    startCount: counts.planted,
    plantedOn: values.plantedOn ?? null,
  };
  return [
    ...changes,
    planting
      ? update(planting, fields)
      : add('seasonRecord', plantingId, {
          ...key,
          ...fields,
          startType: 'cutting',
          fromStore: false,
        }),
  ];
}

export function removeRound(garden: GardenView, round: CuttingRound): Change[] {
  const { potting } = linksOfRound(garden, round.id);
  return [
    remove(round),
    ...(potting ? [remove(potting)] : []),
    ...unplant(garden, round.id),
  ];
}
