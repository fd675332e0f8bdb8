import { foldName } from '@dahlia/domain/common/foldName';
import { matchKey } from '@dahlia/domain/common/text';
import { and, type Column, like, or, type SQL, sql } from 'drizzle-orm';
import { varieties } from './tables';

/** Which names answer a search, and their order: the lowest rank is first. */
export interface NameMatch {
  where: SQL | undefined;
  rank: SQL<number>;
}

/** pg_trgm's own 0.6 misses one wrong letter in a short name. */
export const ALLOW_TYPOS = sql`set local pg_trgm.word_similarity_threshold = 0.45`;

/** Longer than any real name, and short enough to try each swap. */
const LONGEST_SWAPPED = 40;

const { nameKey, nameWords } = varieties;

// Folding leaves only letters and digits, so nothing here needs escaping.
const wordsOf = (typed: string) => [...new Set(foldName(typed).split(' '))];

/** Whether a key column holds every word that was typed, in any order. */
export const holdsWords = (key: Column, typed: string): SQL | undefined =>
  matchKey(typed) === ''
    ? sql`false`
    : and(...wordsOf(typed).map(word => like(key, `%${word}%`)));

export function exactMatch(typed: string): NameMatch {
  const key = matchKey(typed);
  const startsWords = and(
    ...wordsOf(typed).map(word => sql`' ' || ${nameWords} like ${`% ${word}%`}`)
  );
  return {
    where: holdsWords(nameKey, typed),
    rank: sql`case
      when ${nameKey} = ${key} then 0
      when ${nameKey} like ${`${key}%`} then 1
      when ${startsWords} then 2
      else 3 end`,
  };
}

/** Two letters swapped share few trigrams with the name: "cfae" and "cafe". */
function withLettersSwapped(typed: string): SQL {
  const letters = [...matchKey(typed)];
  if (letters.length < 4 || letters.length > LONGEST_SWAPPED) return sql`false`;
  const swaps = letters
    .slice(1)
    .map((letter, index) =>
      letters.toSpliced(index, 2, letter, letters[index] ?? '').join('')
    );
  return or(...swaps.map(swap => like(nameKey, `%${swap}%`))) ?? sql`false`;
}

export function nearMatch(typed: string): NameMatch {
  const words = foldName(typed);
  const swapped = withLettersSwapped(typed);
  const likeness = sql`case when ${swapped} then 1 else word_similarity(${words}, ${nameWords}) end`;
  return {
    where: or(sql`${words} <% ${nameWords}`, swapped),
    rank: sql`(2000 - 1000 * (${likeness} + similarity(${words}, ${nameWords})))::integer`,
  };
}
