import { readFileSync } from 'node:fs';
import path from 'node:path';
import { type SQL, sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { type Database, MIGRATIONS } from '../db/database';
import { SetupError } from '../platform/setupError';

export interface Migration {
  tag: string;
  /** What Drizzle notes in the database once it has run. */
  folderMillis: number;
  sql: string[];
}

export function migrations(): Migration[] {
  const file = path.join(MIGRATIONS.migrationsFolder, 'meta', '_journal.json');
  const { entries } = JSON.parse(readFileSync(file, 'utf8'));
  return readMigrationFiles(MIGRATIONS).map((migration, index) => ({
    ...migration,
    tag: entries[index].tag,
  }));
}

/** Both drivers put a statement's rows here, though their types differ. */
export const rowsOf = async <Row>(db: Database, query: SQL): Promise<Row[]> =>
  ((await db.execute(query)) as { rows: Row[] }).rows;

/** The name of the newest migration, which must be the database's too. */
export async function currentMigration(db: Database): Promise<string> {
  const [applied] = await rowsOf<{ time: string }>(
    db,
    sql`SELECT max(created_at)::text AS time FROM drizzle.__drizzle_migrations`
  );
  const newest = migrations().at(-1);
  if (newest && newest.folderMillis === Number(applied?.time))
    return newest.tag;
  throw new SetupError(
    'The database belongs to a newer version of this program. Use that one.'
  );
}

/** What the migrations name. Anything else in the database is not ours. */
function namedByMigrations(pattern: RegExp): string[] {
  const text = migrations()
    .flatMap(migration => migration.sql)
    .join('\n');
  return Array.from(text.matchAll(pattern), match => match[1] ?? '');
}

/** Each of our tables, with the columns that hold data of their own. */
export async function ownTables(
  db: Database
): Promise<Record<string, string[]>> {
  const ours = namedByMigrations(/(?:CREATE TABLE|RENAME TO) "(\w+)"/g);
  const tables = await rowsOf<{ name: string; columns: string[] }>(
    db,
    sql`SELECT table_name AS name, json_agg(column_name ORDER BY ordinal_position) AS columns
      FROM information_schema.columns
      WHERE table_schema = 'public' AND is_generated = 'NEVER' AND table_name IN ${ours}
      GROUP BY table_name ORDER BY table_name`
  );
  return Object.fromEntries(tables.map(({ name, columns }) => [name, columns]));
}

export const nameList = (names: string[]): SQL =>
  sql.join(
    names.map(name => sql.identifier(name)),
    sql`, `
  );

/** Removes all that the migrations made. Only for use in a transaction. */
export async function dropSchema(tx: Database): Promise<void> {
  const tables = Object.keys(await ownTables(tx));
  await tx.execute(sql`DROP TABLE ${nameList(tables)}`);
  for (const name of namedByMigrations(/CREATE FUNCTION (\w+)/g))
    await tx.execute(sql`DROP FUNCTION IF EXISTS ${sql.identifier(name)}`);
}

export async function runMigrations(
  tx: Database,
  steps: Migration[]
): Promise<void> {
  for (const statement of steps.flatMap(step => step.sql))
    await tx.execute(sql.raw(statement));
}
