import { sumOf } from '../common/counts';
import { daysBetween, type Day } from '../common/days';
import { compareText, sortKey } from '../common/text';
import type { PlantSummary } from '../garden/plantSummaries';
import { STOCK_UNITS } from '../records/storage';
import type { MoveLine } from '../stock/history';
import { amountOf, countOf, type Amount, type StockUnit } from '../stock/lots';
import { placeKey } from '../stock/places';
import type { Stock } from '../stock/stock';
import { rowMemory, type CountRow } from './countRows';

/** A big store takes a few evenings, which count as one check. */
const CHECK_DAYS = 3;

/** One plant's tubers, or clumps, at one place. */
export interface CheckRow extends CountRow {
  readonly unit: StockUnit;
  readonly count: number;
  /** Today's last recount or loss there. */
  readonly check: MoveLine | undefined;
}

export interface PlaceSummary extends Amount {
  readonly key: string;
  readonly place: string;
  readonly plants: number;
  readonly checkedOn: Day | null;
  /** Whether that check took in all that is there now. */
  readonly isAllChecked: boolean;
}

/** A null `key` stands for entries that name no place. */
function lastCheck(stock: Stock, key: string | null, unit?: StockUnit) {
  return stock.history
    .filter(line => line.kind === 'move')
    .filter(({ record: { fields } }) => {
      const named = fields.location === null ? null : placeKey(fields.location);
      const isCheck = fields.kind === 'recount' || fields.kind === 'lost';
      return isCheck && named === key && fields.unit === (unit ?? fields.unit);
    })
    .at(-1);
}

export const lotsIn = (stock: Stock, key: string | null) =>
  stock.lots.filter(lot => key === null || placeKey(lot.place) === key);

const rememberChecks = rowMemory<CheckRow[]>();

/** What is at a place, and what today's check has emptied. */
export function checkRows(
  plants: readonly PlantSummary[],
  place: string,
  today: Day
): CheckRow[] {
  const key = placeKey(place);
  return plants.flatMap(plant =>
    rememberChecks(plant, key, () =>
      STOCK_UNITS.flatMap(unit => {
        const count = countOf(lotsIn(plant.stock, key), unit);
        const last = lastCheck(plant.stock, key, unit);
        const check = last?.on === today ? last : undefined;
        if (count === 0 && !check) return [];
        const row = { key: `${plant.id} ${unit}`, plant, unit, count, check };
        return { ...row, isDone: !!check };
      })
    )
  );
}

export interface StocktakeRow extends CountRow, Amount {
  /** What the books hold at other places, which a count here adds to. */
  readonly elsewhere: Amount;
}

const rememberStocktakes = rowMemory<StocktakeRow>();

/** Every plant, with what it has at a place, or in all if none is named. */
export function stocktakeRows(
  plants: readonly PlantSummary[],
  place: string | null,
  today: Day
): StocktakeRow[] {
  const key = place === null ? null : placeKey(place);
  return plants.map(plant =>
    rememberStocktakes(plant, key ?? '', () => {
      const lots = lotsIn(plant.stock, key);
      const last = lastCheck(plant.stock, key);
      return {
        key: plant.id,
        plant,
        ...amountOf(lots),
        elsewhere: amountOf(
          plant.stock.lots.filter(lot => !lots.includes(lot))
        ),
        isDone: last?.on === today && last.record.fields.kind === 'recount',
      };
    })
  );
}

/** Every place that holds something, in natural order, with no place last. */
export function placeSummaries(stocks: readonly Stock[]): PlaceSummary[] {
  const piles = new Map<string, (Amount & { place: string; on: Day })[]>();
  for (const stock of stocks) {
    for (const [place, amount] of Object.entries(stock.byLocation)) {
      const key = placeKey(place);
      const check = lastCheck(stock, key);
      const season = Math.min(...lotsIn(stock, key).map(lot => lot.season));
      // Last winter's check says nothing of what has been dug since.
      const on = check && check.on >= `${season}-08-01` ? check.on : '';
      if (!piles.has(key)) piles.set(key, []);
      piles.get(key)?.push({ ...amount, place, on });
    }
  }
  return Array.from(piles, ([key, there]) => {
    const days = there.map(pile => pile.on).sort();
    const [first, latest] = [days[0], days.at(-1)];
    return {
      key,
      place: there[0]?.place ?? '',
      tubers: sumOf(there, pile => pile.tubers),
      clumps: sumOf(there, pile => pile.clumps),
      plants: there.length,
      checkedOn: latest || null,
      isAllChecked:
        !!first && !!latest && daysBetween(first, latest) <= CHECK_DAYS,
    };
  }).sort(
    (a, b) =>
      Number(!a.key) - Number(!b.key) ||
      compareText(sortKey(a.place), sortKey(b.place))
  );
}
