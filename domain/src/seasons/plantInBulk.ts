import { yearOf, type Day } from '../common/days';
import { derivedId } from '../common/ids';
import type { GardenView } from '../records/view';
import { add, update, type Change } from '../sync/edit';
import {
  asksTubersHeld,
  BLANK_PLANTING,
  checkTubersHeld,
  isOwnLine,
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
  /** The answer to `clumpsToAsk`. */
  tubersHeld?: number | null;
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

/** The planting that a bulk job makes of a plant, and the store behind it. */
function bulkPlantingOf(
  garden: GardenView,
  { source = '', plantId, tubersHeld = null, ...planting }: BulkPlanting
) {
  const { plantedOn, startType } = planting;
  const year = yearOf(plantedOn);
  // Later plans, such as cuttings in June, keep their own dates.
  const [plan] = seasonOf(garden, plantId, year)?.plantings ?? [];
  const supply = supplyOf(garden, { plantId, year, plantedOn }, plan?.id);
  const isOwn = source === '' && isOwnLine(garden, plantId, year, supply);
  const given = plan
    ? { plantedOn }
    : {
        ...planting,
        source: isOwn ? OWN_STOCK : source,
        fromStore: presetFromStore({ startType, source }, supply),
      };
  const values = { ...BLANK_PLANTING, ...plan?.fields, ...given };
  const asks = values.tubersHeld === null && asksTubersHeld(values, supply);
  const answer = asks && tubersHeld ? { tubersHeld } : {};
  return {
    plan,
    supply,
    asks,
    given: { ...given, ...answer },
    values: { ...values, ...answer },
  };
}

/** For counted clumps, whose tubers a bulk job has to ask for. Otherwise null. */
export function clumpsToAsk(
  garden: GardenView,
  planting: BulkPlanting
): { clumps: number; supply: Supply } | null {
  const { asks, values, supply } = bulkPlantingOf(garden, planting);
  return asks && values.startCount
    ? { clumps: values.startCount, supply }
    : null;
}

/**
 * Starts one plant's season as part of a bulk job. Doing it twice or on two
 * phones makes one planting. A plan only gets its date, and a plant that is in
 * the ground is left alone.
 */
export function plantInBulk(
  garden: GardenView,
  planting: BulkPlanting,
  today: Day
): Change[] {
  const { plantId, plantedOn } = planting;
  const year = yearOf(plantedOn);
  if (isPlanted(garden, plantId, year, today)) return [];
  const { plan, given, values, supply } = bulkPlantingOf(garden, planting);
  checkTubersHeld(values, supply, `tubersHeld.${plantId}`);
  return [
    plan ? update(plan, given) : addSeasonOnce(garden, plantId, year, given),
  ];
}
