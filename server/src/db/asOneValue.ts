import { type SQL, sql } from 'drizzle-orm';
import { type Database, onlyRow } from './database';

/** A query's rows as one JSON value, which is twice as fast as a value a cell. */
export async function asOneValue<Row>(
  db: Database,
  query: SQL,
  order?: SQL
): Promise<Row[]> {
  const ordered = order && sql`order by ${order}`;
  const { rows } = await db
    .select({ rows: sql<Row[] | null>`json_agg(found ${ordered})` })
    .from(sql`(${query}) as found`)
    .then(onlyRow);
  return rows ?? [];
}
