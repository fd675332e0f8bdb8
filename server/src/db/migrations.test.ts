import { readdirSync, readFileSync } from 'node:fs';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, test } from 'vitest';
import { DRIZZLE_OPTIONS, MIGRATIONS } from './database';

test('the migrations hold every change to the tables', async () => {
  const folder = `${MIGRATIONS.migrationsFolder}/meta`;
  const newest = readdirSync(folder)
    .filter(name => name.endsWith('_snapshot.json'))
    .sort()
    .at(-1);
  const migrated = JSON.parse(readFileSync(`${folder}/${newest}`, 'utf8'));
  const tables = Object.assign(
    {},
    ...Object.values(import.meta.glob('../*/tables.ts', { eager: true }))
  );
  const current = generateDrizzleJson(
    tables,
    migrated.id,
    undefined,
    DRIZZLE_OPTIONS.casing
  );
  expect(await generateMigration(migrated, current)).toEqual([]);
});
