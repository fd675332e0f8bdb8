import { idSchema } from '@dahlia/domain/common/ids';
import type { Page } from '@dahlia/domain/market/listing';
import { type Column, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, writeCursor } from '../db/cursor';

export const PAGE_SIZE = 30;

export const byIdSchema = z.object({ id: idSchema });
export const cursorSchema = z.object({ cursor: z.string().optional() });

const positionSchema = z.tuple([z.iso.datetime(), idSchema]);

/** For lists that run from newest to oldest. */
export function pastCursor(
  time: Column,
  id: Column,
  cursor?: string
): SQL | undefined {
  if (!cursor) return undefined;
  const [lastTime, lastId] = readCursor(cursor, positionSchema);
  return sql`(${time}, ${id}) < (${lastTime}::timestamptz, ${lastId}::uuid)`;
}

/** Takes one row more than a page, which tells that another page follows. */
export function pageOf<Row>(
  rows: Row[],
  positionOf: (row: Row) => [Date, string]
): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE && items.at(-1);
  return { items, nextCursor: last ? writeCursor(positionOf(last)) : null };
}
