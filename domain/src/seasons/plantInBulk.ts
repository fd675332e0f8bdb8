import { yearOf, type Day } from '../common/days';
import { derivedId } from '../common/ids';
import type { FieldsOf } from '../records/record';
import { linkedTo, type GardenView } from '../records/view';
import { plantableOf, stockOf } from '../stock/stock';
import { add, update, type Change } from '../sync/edit';

export const OWN_STOCK = 'Own stock';

export interface BulkPlanting extends Pick<
  FieldsOf<'seasonRecord'>,
  'startCount' | 'startType'
> {
  plantId: string;
  plantedOn: Day;
  /** Blank for the grower's own stock. */
  source?: string;
}

const plantingsOf = (garden: GardenView, plantId: string, year: number) =>
  linkedTo(garden, plantId, 'seasonRecord').filter(
    ({ fields }) => fields.year === year
  );

/** Whether a planting of that year has happened, and is not only a plan. */
export const isPlanted = (
  garden: GardenView,
  plantId: string,
  year: number,
  today: Day
): boolean =>
  plantingsOf(garden, plantId, year).some(
    ({ fields: { plantedOn, firstBloomOn } }) =>
      firstBloomOn !== null || (plantedOn !== null && plantedOn <= today)
  );

/**
 * Starts one plant's season as part of a bulk job. The id comes from the plant
 * and year, so doing it twice or on two phones makes one planting. A plan only
 * gets its date, and a plant that is in the ground is left alone.
 */
export function plantInBulk(
  garden: GardenView,
  { source = '', ...planting }: BulkPlanting,
  today: Day
): Change[] {
  const { plantId, plantedOn, startType } = planting;
  const year = yearOf(plantedOn);
  if (isPlanted(garden, plantId, year, today)) return [];
  const plans = plantingsOf(garden, plantId, year);
  if (plans.length > 0) return plans.map(plan => update(plan, { plantedOn }));

  const stock = stockOf(garden, plantId, plantedOn);
  const unit = startType === 'clump' ? 'clump' : 'tuber';
  const isOwn = source === '' && (stock.latestDigYear ?? year) < year;
  // Every field is set, since an undone planting may lie under this id.
  return [
    add('seasonRecord', derivedId('planting', plantId, year), {
      ...planting,
      year,
      source: isOwn ? OWN_STOCK : source,
      fromStore: source === '' && plantableOf(stock, year, unit) > 0,
      firstBloomOn: null,
      notes: '',
    }),
  ];
}
