import { amountsByPlace, type StockFigures } from './figures';
import type { Stock } from './stock';

export type StockTotals = StockFigures & Pick<Stock, 'overPromised'>;

/**
 * The figures of a variety or a garden: the sum over its plants. One plant's
 * spare tubers never cover what another has over-promised.
 */
export function totalsOf(stocks: readonly Stock[]): StockTotals {
  const sum = (figureOf: (stock: Stock) => number) =>
    stocks.reduce((total, stock) => total + figureOf(stock), 0);
  const yieldByYear: Record<string, number> = {};
  for (const stock of stocks)
    for (const [year, tubers] of Object.entries(stock.yieldByYear))
      yieldByYear[year] = (yieldByYear[year] ?? 0) + tubers;
  return {
    stored: sum(stock => stock.stored),
    tubers: sum(stock => stock.tubers),
    clumps: sum(stock => stock.clumps),
    listed: sum(stock => stock.listed),
    planned: sum(stock => stock.planned),
    overPromised: sum(stock => stock.overPromised),
    byLocation: amountsByPlace(stocks.flatMap(stock => stock.lots)),
    yieldByYear,
  };
}
