import { daySchema, type Day } from '../common/days';

/** A time as a clock on the wall showed it, with no time zone. */
export interface WallTime {
  day: Day;
  hours: number;
  minutes: number;
  seconds: number;
}

const EXIF_TIME =
  /^(\d{4})[:/-](\d\d)[:/-](\d\d)(?:[ T]([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?)?/;

/** Reads "2025:09:14 23:30:00". A camera with no clock writes zeros or blanks. */
export function readExifTime(text: unknown): WallTime | undefined {
  const parts = typeof text === 'string' && EXIF_TIME.exec(text.trim());
  if (!parts) return undefined;
  const [hours = 12, minutes = 0, seconds = 0] = parts
    .slice(4)
    .filter(Boolean)
    .map(Number);
  const { data: day } = daySchema.safeParse(parts.slice(1, 4).join('-'));
  return day ? { day, hours, minutes, seconds } : undefined;
}
