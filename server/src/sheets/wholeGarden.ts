import { setImmediate } from 'node:timers/promises';
import { GardenIndex } from '@dahlia/domain/records/gardenIndex';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { RECORD_COLUMNS, toRecord, varietiesNamedBy } from '../sync/queries';
import { records } from '../sync/tables';

const PAGE = 2_000;

/**
 * A garden with its deleted records, and each record's change number. It comes
 * a page at a time, so that a large one holds up no other request.
 */
export async function loadWholeGarden(db: Database, ownerId: string) {
  const garden = new GardenIndex();
  const seqs = new Map<string, number>();
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows = await pageOf(db, ownerId, after);
    const page = rows.map(toRecord);
    for (const record of page) garden.put(record);
    for (const { id, seq } of rows) seqs.set(id, seq);
    for (const variety of await varietiesNamedBy(db, page))
      garden.putVariety(variety);
    after = rows[PAGE - 1]?.seq;
    await setImmediate();
  }
  return { garden, seqs };
}

const pageOf = (db: Database, ownerId: string, after: number) =>
  db
    .select({ ...RECORD_COLUMNS, seq: records.seq })
    .from(records)
    .where(and(eq(records.ownerId, ownerId), gt(records.seq, after)))
    .orderBy(records.seq)
    .limit(PAGE);
