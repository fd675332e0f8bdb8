import { idSchema } from '@dahlia/domain/common/ids';
import { matchKey, notesSchema } from '@dahlia/domain/common/text';
import {
  PAGE_SIZE,
  type VarietyFilters,
  type VarietyPage,
  type VarietyQuery,
} from '@dahlia/domain/library/query';
import { z } from 'zod';
import { amongIds } from '../db/amongIds';
import { readCursor, writeCursor } from '../db/cursor';
import type { Database } from '../db/database';
import { exactMatch, nearMatch, type Ranking } from './matching';
import { byName, type Searched } from './searchIndex';
import { varieties } from './tables';
import { toVariety } from './varieties';

const positionSchema = z
  .tuple([z.int32(), notesSchema, idSchema])
  .transform(([rank, nameSort, id]) => ({ rank, nameSort, id }));

function letterOf({ nameSort }: Searched): string {
  const first = nameSort.charAt(0);
  return first >= 'a' && first <= 'z' ? first : '#';
}

function filterBy(filters: VarietyFilters) {
  const { form, color, size, hybridizer, forSale } = filters;
  const letter = filters.letter?.toLowerCase();
  const hybridizerKey = matchKey(hybridizer ?? '');
  return (variety: Searched) =>
    (!letter || letterOf(variety) === letter) &&
    (!form || variety.form === form) &&
    (!color || variety.colors.includes(color)) &&
    (!size || variety.sizeClass === size) &&
    (!hybridizer || variety.hybridizerKey === hybridizerKey) &&
    (!forSale || variety.activeListingCount > 0);
}

/** One pass, which counts every match and keeps only those that may be shown. */
function findPage(
  library: readonly Searched[],
  query: VarietyQuery,
  rankOf: Ranking
) {
  const { cursor, limit = PAGE_SIZE.usual } = query;
  const after = cursor ? readCursor(cursor, positionSchema) : undefined;
  const passes = filterBy(query);
  const byRank = new Map<number, Searched[]>();
  let count = 0;
  for (const variety of library) {
    const rank = passes(variety) ? rankOf(variety) : undefined;
    if (rank === undefined) continue;
    count += 1;
    if (after && (rank - after.rank || byName(variety, after)) <= 0) continue;
    const peers = byRank.get(rank);
    if (!peers) byRank.set(rank, [variety]);
    else if (peers.length <= limit) peers.push(variety);
  }

  const ahead = [...byRank]
    .sort(([a], [b]) => a - b)
    .flatMap(([rank, peers]) => peers.map(peer => ({ ...peer, rank })));
  const last = ahead.length > limit ? ahead[limit - 1] : undefined;
  return {
    ids: ahead.slice(0, limit).map(({ id }) => id),
    count,
    nextCursor: last ? writeCursor([last.rank, last.nameSort, last.id]) : null,
  };
}

async function withItems(
  db: Database,
  { ids, ...page }: ReturnType<typeof findPage>
): Promise<VarietyPage> {
  const rows = await db
    .select()
    .from(varieties)
    .where(amongIds(varieties.id, ids));
  rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { ...page, items: rows.map(toVariety) };
}

export async function searchVarieties(
  db: Database,
  library: readonly Searched[],
  query: VarietyQuery
): Promise<VarietyPage> {
  const { q } = query;
  const rankOf = q ? exactMatch(q) : () => 0;
  const page = findPage(library, query, rankOf);
  const isMistyped =
    page.count === 0 &&
    // A name that the filters hide was not mistyped.
    library.every(variety => rankOf(variety) === undefined);
  if (!q || !isMistyped) return withItems(db, page);

  const nearest = findPage(library, query, await nearMatch(db, q));
  return {
    ...(await withItems(db, nearest)),
    ...(nearest.count > 0 && { approximate: true }),
  };
}
