import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../platform/log';
import { SetupError } from '../platform/setupError';
import {
  type Connection,
  type Database,
  DRIZZLE_OPTIONS,
  MIGRATIONS,
} from './database';

const CONNECT_TIMEOUT_MS = 30_000;

/** Servers that start together take turns, so each migration runs once. */
async function migrateUnderLock(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `The database at DATABASE_URL cannot be opened: ${error.message || error.code}.`
    );
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    // Ending the connection frees its lock.
    client.release(true);
  }
}

export async function openPostgres(url: string, log: Log): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // One named connection stays open, so that `restore` can see this process.
    application_name: `dahlia ${randomUUID()}`,
    min: 1,
  });
  // Unheard, a dropped connection would end the process. The pool replaces it.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', error =>
      log.error('A database connection was lost.', error.message)
    )
  );
  await migrateUnderLock(pool);
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}

/** Whether another of our servers or commands has this database open. */
export const othersAreConnected = async (db: Database): Promise<boolean> =>
  (await db.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() AND application_name LIKE 'dahlia %'
      AND application_name <> current_setting('application_name')`
  )) > 0;
