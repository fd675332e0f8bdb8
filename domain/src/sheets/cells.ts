import { countSchema, readCount } from '../common/counts';
import { yearOf, yearSchema } from '../common/days';
import { matchKey } from '../common/text';
import { START_TYPES } from '../records/catalogue';
import { readDay } from './dates';

/** "3.0" is how some programs save 3. "1.000" could be either, so it is not. */
export const readSheetCount = (cell: string): number | undefined =>
  countSchema.safeParse(
    readCount(cell.replace(/[.,]00?$/, '').replace(/\s*tubers?$/i, ''))
  ).data;

/** "2024", "'24", a season such as "2024/25", or a date in that year. */
export function readYear(cell: string): number | undefined {
  const [, digits] =
    /^['’]?(\d\d|\d{4})(?:[/–-](?:\d\d|\d{4})|[.,]0+)?$/.exec(
      cell.replace(/^(\d)[, ](?=\d{3}$)/, '$1')
    ) ?? [];
  if (digits)
    return yearSchema.safeParse(Number(digits.padStart(4, '20'))).data;
  const day = readDay(cell, 'monthFirst') ?? readDay(cell, 'dayFirst');
  return day ? yearOf(day) : undefined;
}

export function readStartType(cell: string) {
  const key = matchKey(cell).replace(/^rooted|(ling)?s?$/g, '');
  return START_TYPES.find(type => type === key);
}

export function readDigForm(cell: string) {
  const key = matchKey(cell);
  if (/^(whole|clumps?|wholeclumps?|undivided)$/.test(key)) return 'wholeClump';
  return /^(divided|divisions?|split|tubers?)$/.test(key)
    ? 'divided'
    : undefined;
}
