import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { onTestFinished } from 'vitest';
import type { Database } from '../../db/database';
import { startTestApi } from '../../testing/testApi';
import type { TestOptions } from '../../testing/testServices';
import { type Entry, readArchive, writeArchive } from '../archive';
import { ownTables, rowsOf } from '../schema';

/** A name in a folder of its own, which goes when the test ends. */
export function scratchFile(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'dahlia-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return path.join(folder, 'backup.tar');
}

export async function scratchApi(options?: TestOptions) {
  const api = await startTestApi(options);
  onTestFinished(api.close);
  return api;
}

/** Every row of every table, as text. */
export async function everyRow(db: Database) {
  const tables: Record<string, string[]> = {};
  for (const table of Object.keys(await ownTables(db))) {
    const rows = await rowsOf<{ row: string }>(
      db,
      sql`SELECT to_jsonb(each_row)::text AS row FROM ${sql.identifier(table)} each_row`
    );
    // The two databases may write one moment in different time zones.
    const inUtc = (row: string) =>
      row.replace(/\d{4}-\d\d-\d\dT[\d:.]+[+-]\d\d:\d\d/g, time =>
        new Date(time).toISOString()
      );
    tables[table] = rows.map(({ row }) => inUtc(row)).sort();
  }
  return tables;
}

/** A copy with other entries, and a seal that fits them. */
export async function rewritten(
  file: string,
  change: (entry: Entry) => Entry | Entry[]
): Promise<string> {
  const copy = scratchFile();
  await writeArchive(copy, async add => {
    for await (const entry of readArchive(file))
      for (const changed of [change(entry)].flat()) await add(changed);
  });
  return copy;
}
