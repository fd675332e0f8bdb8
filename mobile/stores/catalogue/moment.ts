import type { Day } from '@dahlia/domain/common/days';
import type { Moment } from '@dahlia/domain/garden/changeStatus';
import { localDayOf } from '@/locales/format';
import { newId } from '@/services/ids';

/** Now, for a change that counts from today unless another day is given. */
export function momentOf(on?: Day): Moment {
  const now = new Date();
  const today = localDayOf(now);
  return { on: on ?? today, today, now: now.toISOString(), newId };
}
