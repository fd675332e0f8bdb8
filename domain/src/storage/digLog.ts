import type { PlantSummary } from '../garden/plantSummaries';
import type { GardenView } from '../records/view';
import { refuse } from '../rules/rule';
import { update, type Change } from '../sync/edit';
import { rowMemory, type CountRow } from './countRows';
import {
  addDig,
  digProgressOf,
  leaveInGround,
  linkPlansToStore,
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

/** What one press of the keypad records for a plant. */
export function digChanges(
  garden: GardenView,
  plantId: string,
  { action, count, plants }: DigEntry,
  settings: DigSettings,
  id: string
): Change[] {
  const { digs, plantsLeft } = digProgressOf(garden, plantId, settings.year);
  const last = digs.at(-1);
  if (action === 'inGround' && count === null) {
    return last
      ? [update(last, { someInGround: true })]
      : [leaveInGround(garden, plantId, settings.year)];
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
      ...linkPlansToStore(garden, {
        plantId,
        year: settings.year,
        yieldCount: count,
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
    someInGround: action === 'inGround',
  });
}
