import { compareText } from '../common/text';
import type { Lot, StockUnit } from '../stock/lots';
import { placeKey } from '../stock/places';
import type { Stock } from '../stock/stock';
import { sumYields, type SeasonYield } from '../stock/yields';
import type { VarietyGroup } from './varieties';

export const yieldsOfAll = (stocks: readonly Stock[]): SeasonYield[] =>
  sumYields(stocks.flatMap(stock => stock.seasons));

export interface Producer {
  readonly group: VarietyGroup;
  readonly perPlant: number;
  readonly basis: SeasonYield['basis'];
}

/** Best first. A variety with no counted plant is left out; 0 is not. */
export const producersOf = (
  groups: readonly VarietyGroup[],
  year: number
): Producer[] =>
  groups
    .flatMap(group => {
      const [season] = sumYields(
        group.plants.flatMap(({ stock }) =>
          stock.seasons.filter(each => each.year === year)
        )
      );
      return season && season.perPlant !== null
        ? { group, perPlant: season.perPlant, basis: season.basis }
        : [];
    })
    .sort((a, b) => b.perPlant - a.perPlant || b.basis.plants - a.basis.plants);

export interface LossRate {
  readonly name: string;
  readonly unit: StockUnit;
  /** How many were ever put there, or packed so. */
  kept: number;
  lost: number;
}

/** Of a season's stock, worst first. Culls and blind tubers are not counted. */
export function lossesBy(
  topic: 'packing' | 'place',
  stocks: readonly Stock[],
  season: number
): LossRate[] {
  const rates = new Map<string, LossRate>();
  function tally(figure: 'kept' | 'lost', lot: Lot, name = lot[topic]) {
    if (lot.season !== season) return;
    const key = `${lot.unit} ${placeKey(name)}`;
    const rate = rates.get(key) ?? { name, unit: lot.unit, kept: 0, lost: 0 };
    rate[figure] += lot.count;
    rates.set(key, rate);
  }

  for (const { history } of stocks) {
    for (const line of history) {
      if (line.added) tally('kept', line.added);
      if (line.kind !== 'move') continue;
      const { kind, reason, toLocation } = line.record.fields;
      if (kind === 'moved' && topic === 'place') {
        for (const lot of line.taken) tally('kept', lot, toLocation ?? '');
      } else if (kind === 'lost' && reason !== 'other' && reason !== 'noEye') {
        for (const lot of line.taken) tally('lost', lot);
      }
    }
  }
  return Array.from(rates.values())
    .filter(rate => rate.kept > 0 && (rate.unit === 'tuber' || rate.lost > 0))
    .sort(
      (a, b) => b.lost / b.kept - a.lost / a.kept || compareText(a.name, b.name)
    );
}
