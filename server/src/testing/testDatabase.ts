import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { Connection } from '../db/database';
import { connectionTo, EXTENSIONS } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { terminalLog } from '../platform/log';

let template: Promise<Blob> | undefined;

async function migratedTemplate(): Promise<Blob> {
  const client = await PGlite.create({ extensions: EXTENSIONS });
  const { close } = await connectionTo(client);
  return client.dumpDataDir('none').finally(close);
}

/** An empty database on the PostgreSQL server at `serverUrl`. */
export async function scratchPostgres(serverUrl: string) {
  const administer = async (statement: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `dahlia_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name}`) };
}

/** A migrated database: in memory, or on PostgreSQL if TEST_DATABASE_URL is set. */
export async function openTestDatabase(): Promise<Connection> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (serverUrl) {
    const { url, drop } = await scratchPostgres(serverUrl);
    const { db, close } = await openPostgres(url, terminalLog);
    return { db, close: () => close().then(drop) };
  }
  template ??= migratedTemplate();
  return connectionTo(
    await PGlite.create({ extensions: EXTENSIONS, loadDataDir: await template })
  );
}
