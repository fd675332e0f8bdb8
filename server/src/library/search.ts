import { idSchema } from '@dahlia/domain/common/ids';
import { matchKey, notesSchema } from '@dahlia/domain/common/text';
import {
  type HybridizerList,
  PAGE_SIZE,
  type VarietyFilters,
  type VarietyPage,
  type VarietyQuery,
} from '@dahlia/domain/library/query';
import {
  and,
  arrayContains,
  count,
  desc,
  eq,
  gt,
  isNotNull,
  not,
  type SQL,
  sql,
} from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, writeCursor } from '../db/cursor';
import type { Database } from '../db/database';
import {
  ALLOW_TYPOS,
  exactMatch,
  holdsWords,
  type NameMatch,
  nearMatch,
} from './matching';
import { varieties } from './tables';
import { toVariety } from './varieties';

const positionSchema = z.tuple([z.int32(), notesSchema, idSchema]);

const sortsFrom = (first: string, last: string) => {
  const next = String.fromCharCode(last.charCodeAt(0) + 1);
  return sql`(${varieties.nameSort} >= ${first} and ${varieties.nameSort} < ${next})`;
};

const underLetter = (letter: string): SQL =>
  letter === '#' ? not(sortsFrom('a', 'z')) : sortsFrom(letter, letter);

const filtersOf = ({
  letter,
  form,
  color,
  size,
  hybridizer,
  forSale,
}: VarietyFilters) =>
  and(
    letter ? underLetter(letter.toLowerCase()) : undefined,
    form ? eq(varieties.form, form) : undefined,
    color ? arrayContains(varieties.colors, [color]) : undefined,
    size ? eq(varieties.sizeClass, size) : undefined,
    hybridizer ? eq(varieties.hybridizerKey, matchKey(hybridizer)) : undefined,
    forSale ? gt(varieties.activeListingCount, 0) : undefined
  );

async function pageOf(
  db: Database,
  query: VarietyQuery,
  match?: NameMatch
): Promise<VarietyPage> {
  const { cursor, limit = PAGE_SIZE.usual } = query;
  const where = and(match?.where, filtersOf(query));
  // Browsing has no rank, so that it can read the index in order.
  const order = [
    ...(match ? [match.rank] : []),
    varieties.nameSort,
    varieties.id,
  ];
  const after =
    cursor && readCursor(cursor, positionSchema).slice(-order.length);

  const rows = await db
    .select({ variety: varieties, rank: match?.rank ?? sql<number>`0` })
    .from(varieties)
    .where(and(where, after ? sql`${order} > ${after}` : undefined))
    .orderBy(...order)
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;

  return {
    items: rows.slice(0, limit).map(row => toVariety(row.variety)),
    count: last || cursor ? await db.$count(varieties, where) : rows.length,
    nextCursor: last
      ? writeCursor([last.rank, last.variety.nameSort, last.variety.id])
      : null,
  };
}

export async function searchVarieties(
  db: Database,
  query: VarietyQuery
): Promise<VarietyPage> {
  const { q } = query;
  if (!q) return pageOf(db, query);

  const match = exactMatch(q);
  const page = await pageOf(db, query, match);
  // A name that the filters hide was not mistyped.
  if (page.count > 0 || (await db.$count(varieties, match.where)) > 0)
    return page;

  const nearest = await db.transaction(async tx => {
    await tx.execute(ALLOW_TYPOS);
    return pageOf(tx, query, nearMatch(q));
  });
  return nearest.count > 0 ? { ...nearest, approximate: true } : page;
}

export async function searchHybridizers(
  db: Database,
  typed?: string
): Promise<HybridizerList> {
  const { hybridizer, hybridizerKey } = varieties;
  const items = await db
    .select({
      // One person may be spelled in several ways; the commonest stands.
      name: sql<string>`mode() within group (order by ${hybridizer})`,
      count: count(),
    })
    .from(varieties)
    .where(typed ? holdsWords(hybridizerKey, typed) : isNotNull(hybridizerKey))
    .groupBy(hybridizerKey)
    .orderBy(desc(count()), hybridizerKey)
    .limit(PAGE_SIZE.usual);
  return { items };
}
