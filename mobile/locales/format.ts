import type { Day } from '@dahlia/domain/common/days';

const LOCALE = 'en-US';

// A day parses as midnight UTC, so formatting in UTC keeps it the same day.
function dayFormat(options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (day: Day): string => {
    format ??= new Intl.DateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' });
    return format.format(Date.parse(day));
  };
}

/** May 14, 2026 */
export const formatDay = dayFormat({
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});

/** May 14, where the year is plain from the season. */
export const formatShortDay = dayFormat({ month: 'short', day: 'numeric' });

/** May 2026 */
export const formatMonth = dayFormat({ month: 'long', year: 'numeric' });

let counts: Intl.NumberFormat | undefined;

/** 1,084 */
export const formatCount = (count: number): string =>
  (counts ??= new Intl.NumberFormat(LOCALE)).format(count);

const twoDigits = (part: number) => String(part).padStart(2, '0');

/** The calendar day that a moment falls on, on this device. */
export function localDayOf(time: Date | string | number): Day {
  const date = new Date(time);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** With places to wrap, so that a long address never breaks inside a word. */
export const formatEmail = (email: string): string =>
  email.replace(/(?=[@.])/g, '\u200b');
