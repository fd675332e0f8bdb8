import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { addDays, daySchema, type Day } from '../common/days';
import type { DayOrder } from './protocol';

const EXCEL_EPOCH = '1899-12-30';
const TIME =
  /[T ,]+\d{1,2}:\d\d(:\d\d([.,]\d+)?)?\s*([AP]M)?\s*(Z|UTC|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;

/** A date's parts with single spaces between, without time or weekday. */
const partsOf = (cell: string): string =>
  cell
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();

function patternOf(parts: string, order: DayOrder): string | undefined {
  const [first = '', second = '', year, ...rest] = parts.split(' ');
  if (rest.length > 0) return undefined;
  if (/^\d{8}$/.test(parts)) return 'yyyyMMdd';
  if (/^\d{4}$/.test(first)) return 'yyyy M d';
  const numeric = order === 'dayFirst' ? 'd M' : 'M d';
  const start = /\D/.test(first)
    ? 'MMMM d'
    : /\D/.test(second)
      ? 'd MMMM'
      : numeric;
  return year ? `${start} ${year.length > 2 ? 'yyyy' : 'yy'}` : start;
}

/** A date that names no year needs `year`. Undefined if it is no date. */
export function readDay(
  cell: string,
  order: DayOrder,
  year?: number
): Day | undefined {
  if (daySchema.safeParse(cell).success) return cell;
  if (/^[2-6]\d{4}(\.\d+)?$/.test(cell))
    return addDays(EXCEL_EPOCH, Math.floor(Number(cell)));
  const parts = partsOf(cell);
  const pattern = patternOf(parts, order);
  if (!pattern || (!pattern.includes('y') && !year)) return undefined;
  const date = parse(parts, pattern, new Date(year ?? 2020, 5));
  return isValid(date)
    ? daySchema.safeParse(format(date, 'yyyy-MM-dd')).data
    : undefined;
}

/** Which order a file's dates are in, and whether the grower has to say. */
export function dayOrderOf(cells: Iterable<string>) {
  const shown = new Set<DayOrder>();
  let readsBothWays = false;
  for (const cell of cells) {
    const match = /^(\d\d?) (\d\d?)( \d+)?$/.exec(partsOf(cell));
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    if (first <= 12 && second <= 12) readsBothWays ||= first !== second;
    else if (second <= 12) shown.add('dayFirst');
    else if (first <= 12) shown.add('monthFirst');
  }
  const [only] = shown.size === 1 ? shown : [];
  return {
    order: only ?? 'monthFirst',
    isOpen: shown.size > 1 || (!only && readsBothWays),
  };
}
