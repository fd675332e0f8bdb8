import { foldName } from '@dahlia/domain/common/foldName';
import { matchKey, searchFor } from '@dahlia/domain/common/text';
import { like, or, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Searched } from './searchIndex';
import { varieties } from './tables';

/** Where a variety stands in a search, lowest first. Undefined if it is out. */
export type Ranking = (variety: Searched) => number | undefined;

/** pg_trgm's own 0.6 misses one wrong letter in a short name. */
const ALLOW_TYPOS = sql`set local pg_trgm.word_similarity_threshold = 0.45`;

/** Longer than any real name, and short enough to try each swap. */
const LONGEST_SWAPPED = 40;

/** Whether a key holds every word that was typed. Punctuation finds nothing. */
export const holdsWords = (typed: string): ((key: string) => boolean) =>
  matchKey(typed) === '' ? () => false : searchFor(typed);

/** The name itself, then names that start so, then words that do, then the rest. */
export function exactMatch(typed: string): Ranking {
  const key = matchKey(typed);
  const holds = holdsWords(typed);
  // Folding leaves only letters and digits, so nothing needs escaping.
  const starts = foldName(typed)
    .split(' ')
    .map(word => new RegExp(`(?:^| )${word}`));
  return ({ nameKey, nameWords }) => {
    if (!holds(nameKey)) return undefined;
    if (nameKey.startsWith(key)) return nameKey === key ? 0 : 1;
    return starts.every(start => start.test(nameWords)) ? 2 : 3;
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
  return (
    or(...swaps.map(swap => like(varieties.nameKey, `%${swap}%`))) ?? sql`false`
  );
}

export async function nearMatch(db: Database, typed: string): Promise<Ranking> {
  const { id, nameWords } = varieties;
  const words = foldName(typed);
  const swapped = withLettersSwapped(typed);
  const likeness = sql`case when ${swapped} then 1 else word_similarity(${words}, ${nameWords}) end`;
  const rank = sql<number>`(2000 - 1000 * (${likeness} + similarity(${words}, ${nameWords})))::integer`;
  const near = await db.transaction(async tx => {
    await tx.execute(ALLOW_TYPOS);
    return tx
      .select({ id, rank })
      .from(varieties)
      .where(or(sql`${words} <% ${nameWords}`, swapped));
  });
  const ranks = new Map(near.map(row => [row.id, row.rank]));
  return variety => ranks.get(variety.id);
}
