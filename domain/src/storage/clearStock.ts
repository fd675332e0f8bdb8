import type { Day } from '../common/days';
import { STOCK_UNITS } from '../records/storage';
import type { GardenView } from '../records/view';
import { countOf } from '../stock/lots';
import { stockOf } from '../stock/stock';
import { add, type Change } from '../sync/edit';

export type StockFate = 'given' | 'composted';

/** The moves that empty these plants' stores, as when they leave the garden. */
export const clearStock = (
  garden: GardenView,
  plantIds: readonly string[],
  fate: StockFate,
  on: Day,
  newId: () => string
): Change[] =>
  plantIds.flatMap(plantId =>
    STOCK_UNITS.flatMap(unit => {
      const count = countOf(stockOf(garden, plantId, on).lots, unit);
      if (count === 0) return [];
      const move = { plantId, on, count, unit };
      return add(
        'stockMove',
        newId(),
        fate === 'given'
          ? { ...move, kind: 'given' }
          : { ...move, kind: 'lost', reason: 'other' }
      );
    })
  );
