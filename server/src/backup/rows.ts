import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { nameList, rowsOf } from './schema';

const ROWS_PER_PART = 5_000;

/**
 * A table in parts, each a gzipped JSON array. The database writes and reads
 * the JSON itself, so no value passes through a driver's idea of its type.
 */
export async function* partsOf(tx: Database, table: string) {
  await tx.execute(sql`DECLARE dump NO SCROLL CURSOR FOR
    SELECT row_to_json(each_row)::text AS json FROM ${sql.identifier(table)} each_row`);
  const fetch = sql.raw(`FETCH ${ROWS_PER_PART} FROM dump`);
  for (;;) {
    const rows = await rowsOf<{ json: string }>(tx, fetch);
    if (rows.length === 0) break;
    const text = `[${rows.map(row => row.json).join(',\n')}]\n`;
    yield await promisify(gzip)(text, { level: 3 });
  }
  await tx.execute(sql`CLOSE dump`);
}

export async function loadPart(
  tx: Database,
  table: string,
  columns: string[],
  part: Buffer
): Promise<void> {
  const [name, list] = [sql.identifier(table), nameList(columns)];
  const json = (await promisify(gunzip)(part)).toString();
  await tx.execute(sql`INSERT INTO public.${name} (${list}) OVERRIDING SYSTEM VALUE
    SELECT ${list} FROM json_populate_recordset(NULL::public.${name}, ${json}::text::json)`);
}

async function resumeCounters(tx: Database, tables: string[]) {
  const counters = await rowsOf<{ table: string; column: string }>(
    tx,
    sql`SELECT table_name AS table, column_name AS column FROM information_schema.columns
      WHERE table_schema = 'public' AND is_identity = 'YES' AND table_name IN ${tables}`
  );
  for (const { table, column } of counters)
    await tx.execute(sql`
      SELECT setval(pg_get_serial_sequence(${table}, ${column}), max(${sql.identifier(column)}))
      FROM ${sql.identifier(table)}`);
}

/**
 * Empties the tables for `load`, which may fill them in any order and exactly
 * as they were. Foreign keys are checked afterwards, all at once.
 */
export async function refill<Result>(
  tx: Database,
  tables: string[],
  load: () => Promise<Result>
): Promise<Result> {
  const keys = await rowsOf<{ table: string; name: string; rule: string }>(
    tx,
    sql`SELECT relname AS table, conname AS name, pg_get_constraintdef(pg_constraint.oid) AS rule
      FROM pg_constraint JOIN pg_class ON pg_class.oid = conrelid
      WHERE contype = 'f' AND connamespace = 'public'::regnamespace AND relname IN ${tables}`
  );
  const alter = (table: string) => sql`ALTER TABLE ${sql.identifier(table)}`;

  for (const { table, name } of keys)
    await tx.execute(
      sql`${alter(table)} DROP CONSTRAINT ${sql.identifier(name)}`
    );
  await tx.execute(sql`TRUNCATE ${nameList(tables)}`);
  for (const table of tables)
    await tx.execute(sql`${alter(table)} DISABLE TRIGGER USER`);

  const result = await load();

  for (const table of tables)
    await tx.execute(sql`${alter(table)} ENABLE TRIGGER USER`);
  await tx.execute(sql`ANALYZE ${nameList(tables)}`);
  for (const { table, name, rule } of keys)
    await tx.execute(
      sql`${alter(table)} ADD CONSTRAINT ${sql.identifier(name)} ${sql.raw(rule)}`
    );
  await resumeCounters(tx, tables);
  return result;
}
