import type { Amount, StockUnit } from '@dahlia/domain/stock/lots';
import { t } from 'i18next';
import { formatCount } from './format';

/** "1,084 tubers" */
export const describeCount = (
  count: number,
  unit: StockUnit | 'plant'
): string => t(`stock.counts.${unit}`, { count, figure: formatCount(count) });

/** "5 tubers + 3 clumps". The two are never added together. */
export const describeAmount = ({ tubers, clumps }: Amount): string =>
  [
    (tubers > 0 || clumps === 0) && describeCount(tubers, 'tuber'),
    clumps > 0 && describeCount(clumps, 'clump'),
  ]
    .filter(Boolean)
    .join(' + ');

export const describePlace = (place: string): string =>
  place || t('stock.noPlace');

/** The parts that there are, on one line. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
