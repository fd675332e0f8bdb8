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
