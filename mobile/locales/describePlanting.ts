import type { Day } from '@dahlia/domain/common/days';
import {
  likelyTubersHeld,
  type PlantingValues,
} from '@dahlia/domain/seasons/planting';
import type { Overdraw, Supply } from '@dahlia/domain/seasons/supply';
import { t } from 'i18next';
import { describeStart } from './describeStart';
import { describeAmount, describeCount } from './describeStock';
import { formatShortDay } from './format';

/** "3 tubers", or "1 clump (7 tubers)" for a clump that was counted. */
export function describePlanting(values: PlantingValues): string {
  const start = describeStart(values);
  if (values.startType !== 'clump' || !values.tubersHeld) return start;
  const tubers = describeCount(values.tubersHeld, 'tuber');
  return t('planting.held', { start, tubers });
}

/** An earlier day is named, since the count may have changed since. */
export const describeSupply = (supply: Supply, today: Day): string =>
  t(supply.on < today ? 'planting.inStoreOn' : 'planting.inStore', {
    amount: describeAmount(supply),
    day: formatShortDay(supply.on),
  });

/** Help with the question of how many tubers some counted clumps held. */
export function describeTubersHeld(supply: Supply, clumps: number): string {
  const likely = likelyTubersHeld(supply, clumps);
  return [
    likely && t('planting.heldLikely', { count: likely }),
    supply.clumps > 0 && t('planting.heldOrBlank'),
  ]
    .filter(Boolean)
    .join(' ');
}

export const describeOverdraw = ({ kind, by, unit }: Overdraw): string =>
  t(`planting.${kind}`, { amount: describeCount(by, unit) });

export const describeDays = (count: number | null): string | null =>
  count === null ? null : t('plant.days', { count });
