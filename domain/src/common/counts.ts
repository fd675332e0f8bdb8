import { z } from 'zod';
import { LIMITS } from './limits';

export const countSchema = z
  .int('Enter a whole number.')
  .min(0, 'A count cannot be below 0.')
  .max(LIMITS.count, 'A count can be at most 100,000.');

/**
 * Reads a count as typed. Blank is null, "1,084" is 1084, and anything else
 * that is not a whole number is NaN, which `countSchema` refuses in words.
 */
export function readCount(typed: string): number | null {
  const text = typed.trim();
  if (text === '') return null;
  return /^(\d+|[1-9]\d{0,2}([, ]\d{3})+)$/.test(text)
    ? Number(text.replace(/\D/g, ''))
    : NaN;
}

/** The total of a count over some items. A blank adds nothing. */
export const sumOf = <Item>(
  items: readonly Item[],
  countOf: (item: Item) => number | null
): number => items.reduce((sum, item) => sum + (countOf(item) ?? 0), 0);

/** A share as a whole percent. Of nothing, it is null. */
export const percentOf = (part: number | null, whole: number): number | null =>
  part === null || whole === 0 ? null : Math.round((100 * part) / whole);
