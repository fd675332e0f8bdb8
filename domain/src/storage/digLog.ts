import type { PlantSummary } from '../garden/plantSummaries';
import type { GardenView } from '../records/view';
import { refuse } from '../rules/rule';
import { uncountedClumpsOf } from '../stock/yields';
import { update, type Change } from '../sync/edit';
import { rowMemory, type CountRow } from './countRows';
import {
  addDig,
  digProgressOf,
  leaveInGround,
  likelyPlantsDug,
  type DigFields,
  type DigProgress,
} from './digging';

export type DigSettings = Pick<
  DigFields,
  'year' | 'dugOn' | 'form' | 'packing' | 'location'
>;

export type DigRow = CountRow & DigProgress;

export interface DigEntry {
  /** `again` adds a dig to a plant that has one; `count` corrects its last. */
  action: 'count' | 'again' | 'clumps' | 'inGround';
  count: number | null;
  /** Plants dug, if the grower changed what was preset. */
  plants: number | null;
}

const remember = rowMemory<DigRow>();

/** The season's plants, then the rest. Digging one never moves it. */
export function digRows(
  garden: GardenView,
  plants: readonly PlantSummary[],
  year: number
): DigRow[] {
  const rows = plants.map(plant =>
    remember(plant, `${year}`, () => {
      const progress = digProgressOf(garden, plant.id, year);
      const isDone = progress.digs.length > 0 || progress.isLeftInGround;
      return { key: plant.id, plant, isDone, ...progress };
    })
  );
  return [
    ...rows.filter(row => row.isGrown),
    ...rows.filter(row => !row.isGrown),
  ];
}

/** "112 of 240 dug". With no plantings recorded, every plant is to be dug. */
export function digTally(rows: readonly DigRow[]) {
  const hasSeason = rows[0]?.isGrown ?? false;
  const toDig = rows.filter(
    row => !row.isLeftInGround && (row.isGrown || row.isDone || !hasSeason)
  );
  return { done: toDig.filter(row => row.isDone).length, total: toDig.length };
}

/** With some still in the ground, a new number is the rest and no correction. */
export const mainActionOf = ({ digs }: DigProgress): 'count' | 'again' =>
  digs.at(-1)?.fields.someInGround ? 'again' : 'count';

/**
 * The plants dug and the plants that stay, when the rest are left in the ground.
 * Without a count, that is said of the last dig. Null is "not known".
 */
export function splitOfDig(
  { digs, planted, plantsLeft }: DigProgress,
  { count, plants }: Omit<DigEntry, 'action'>
): { dug: number | null; staying: number | null } {
  const last = count === null ? digs.at(-1) : undefined;
  const given = last?.fields.plantsDug ?? null;
  const standing = planted > 0 ? (plantsLeft ?? 0) + (given ?? 0) : null;
  // An uncounted dig's plants are its clumps in store, so that number stands.
  const isAll = !last || (given === standing && !uncountedClumpsOf(last));
  const dug =
    plants ?? (isAll ? likelyPlantsDug(standing || null, true) : given);
  return {
    dug,
    staying: dug && standing && standing > dug ? standing - dug : null,
  };
}

/** What one press of the keypad records for a plant. */
export function digChanges(
  garden: GardenView,
  plantId: string,
  { action, count, plants }: DigEntry,
  settings: DigSettings,
  id: string
): Change[] {
  const progress = digProgressOf(garden, plantId, settings.year);
  const { digs, plantsLeft } = progress;
  const last = digs.at(-1);
  if (action === 'inGround') {
    const { dug: plantsDug } = splitOfDig(progress, { count, plants });
    const partly = { plantsDug, someInGround: true };
    if (count !== null) {
      const dig = { ...settings, ...partly, plantId, yieldCount: count };
      return addDig(garden, id, dig);
    }
    return [
      last
        ? update(last, partly)
        : leaveInGround(garden, plantId, settings.year),
    ];
  }
  if (action === 'count' && last) {
    // "Mark as stored" leaves a dig that says nothing of how.
    const { form, packing, location } = settings;
    const isBare = last.fields.form === null && !last.fields.location;
    return [
      update(last, {
        ...(isBare && { form, packing, location }),
        yieldCount: count ?? last.fields.yieldCount,
        plantsDug: plants ?? last.fields.plantsDug ?? plantsLeft,
      }),
    ];
  }
  if (action === 'clumps' && count === 0) refuse('count', 'Enter 1 or more.');
  const isWhole = action === 'clumps';
  return addDig(garden, id, {
    ...settings,
    plantId,
    form: isWhole ? 'wholeClump' : settings.form,
    yieldCount: isWhole ? null : count,
    plantsDug: (isWhole ? count : null) ?? plants ?? plantsLeft,
    someInGround: false,
  });
}
