import type { Day } from '@dahlia/domain/common/days';
import type { WallTime } from '@dahlia/domain/photos/takenAt';
import type { Photo } from '@dahlia/domain/records/record';
import { localDayOf } from '@/locales/format';

export const photoDayOf = ({ fields }: Photo): Day =>
  fields.takenOn ?? localDayOf(fields.takenAt);

/**
 * A camera's time counts as this device's. One that is still to come counts as
 * now, or that photo would stay the plant's picture whatever was taken next.
 */
export function datesOf(taken: WallTime | undefined, now: Date) {
  let time = now;
  if (taken) {
    const [year = 0, month = 1, day = 1] = taken.day.split('-').map(Number);
    const { hours, minutes, seconds } = taken;
    const wall = new Date(year, month - 1, day, hours, minutes, seconds);
    if (wall < now) time = wall;
  }
  return { takenAt: time.toISOString(), takenOn: localDayOf(time) };
}
