import { yearOf, type Day } from '../common/days';
import { derivedId } from '../common/ids';
import type { GardenView } from '../records/view';
import { add, update, type Change } from '../sync/edit';
import {
  BLANK_PLANTING,
  isOwnLine,
  likelyTubersHeld,
  presetFromStore,
  type PlantingValues,
} from './planting';
import { isPlan, seasonOf } from './seasons';
import { OWN_STOCK } from './sources';
import { supplyOf, type Supply } from './supply';

export interface BulkPlanting extends Pick<
  PlantingValues,
  'startCount' | 'startType'
> {
  plantId: string;
  plantedOn: Day;
  /** Blank for the grower's own stock. */
  source?: string;
}

/** Whether a planting of that year has happened, and is not only a plan. */
export const isPlanted = (
  garden: GardenView,
  plantId: string,
  year: number,
  today: Day
): boolean =>
  !!seasonOf(garden, plantId, year)?.plantings.some(planting => {
    const { plantedOn, firstBloomOn, startType } = planting.fields;
    if (startType === 'overwintered' || firstBloomOn) return true;
    return plantedOn !== null && !isPlan(planting, today);
  });

/**
 * Adds the planting whose id comes from the plant and year. Only the fields
 * given are sent, so a bloom or note from another phone survives.
 */
export function addSeasonOnce(
  garden: GardenView,
  plantId: string,
  year: number,
  values: Partial<PlantingValues>
): Change {
  const id = derivedId('planting', plantId, year);
  // An undone planting may lie under this id.
  const wiped = garden.lookUp(id) && BLANK_PLANTING;
  return add('seasonRecord', id, { ...wiped, ...values, plantId, year });
}

/**
 * Counted clumps lie in the store as tubers, and a bulk job cannot ask how many
 * each held. It takes their share of the dig, or all of a dig of unknown size.
 */
function tubersOnClumps(supply: Supply, clumps: number | null): number | null {
  const [dig] = supply.countedClumps;
  if (!dig || !clumps || supply.clumps > 0) return null;
  return (
    likelyTubersHeld(supply, clumps) ?? Math.min(dig.tubers, supply.tubers)
  );
}

/**
 * Starts one plant's season as part of a bulk job. Doing it twice or on two
 * phones makes one planting. A plan only gets its date, and a plant that is in
 * the ground is left alone.
 */
export function plantInBulk(
  garden: GardenView,
  { source = '', plantId, ...planting }: BulkPlanting,
  today: Day
): Change[] {
  const { plantedOn, startType } = planting;
  const year = yearOf(plantedOn);
  if (isPlanted(garden, plantId, year, today)) return [];
  // Later plans, such as cuttings in June, keep their own dates.
  const [plan] = seasonOf(garden, plantId, year)?.plantings ?? [];
  if (plan) return [update(plan, { plantedOn })];

  const supply = supplyOf(garden, { plantId, year, plantedOn });
  const isOwn = source === '' && isOwnLine(garden, plantId, year, supply);
  const fromStore = presetFromStore({ startType, source }, supply);
  const tubersHeld =
    fromStore && startType === 'clump'
      ? tubersOnClumps(supply, planting.startCount)
      : null;
  return [
    addSeasonOnce(garden, plantId, year, {
      ...planting,
      source: isOwn ? OWN_STOCK : source,
      fromStore,
      ...(tubersHeld && { tubersHeld }),
    }),
  ];
}
