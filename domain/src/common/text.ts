import { z } from 'zod';
import { foldName } from './foldName';
import { LIMITS } from './limits';

/** What search and name matching compare: "Semi-Cactus" is "semicactus". */
export const matchKey = (name: string): string =>
  foldName(name).replaceAll(' ', '');

/** Sorts as text in natural order, so 26-2 comes before 26-10. */
export const sortKey = (name: string): string =>
  foldName(name).replace(/\d+/g, digits => digits.padStart(10, '0'));

export const compareText = (a: string, b: string): number =>
  a < b ? -1 : a > b ? 1 : 0;

/** Tests match keys for every word of what was typed, in any order. */
export function searchFor(typed: string): (key: string) => boolean {
  // A code is one word: as two, "26-2" would find every code of 2026.
  const joined = typed.replace(/(\d)[^\p{L}\p{N}\s]+(?=\d)/gu, '$1');
  const words = foldName(joined).split(' ');
  return key => words.every(word => key.includes(word));
}

/** NUL and half a surrogate pair, which PostgreSQL cannot store. */
const UNSTORABLE = /[\0\p{Cs}]/u;

export const textSchema = (maxLength: number) =>
  z
    .string('Enter some text.')
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(
      text => !UNSTORABLE.test(text),
      'This text holds a character that cannot be saved.'
    );

export const shortTextSchema = textSchema(LIMITS.nameLength).trim();
export const nameSchema = shortTextSchema.min(1, 'Enter a name.');
export const notesSchema = textSchema(LIMITS.notesLength);
