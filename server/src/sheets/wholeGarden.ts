import { setImmediate } from 'node:timers/promises';
import type { Variety } from '@dahlia/domain/library/variety';
import { GardenIndex } from '@dahlia/domain/records/gardenIndex';
import type { Database } from '../db/database';
import { changedAfter, toRecord, varietiesNamedBy } from '../sync/queries';

const PAGE = 2_000;

export interface GardenPage {
  records: Awaited<ReturnType<typeof changedAfter>>;
  varieties: Variety[];
}

/** A page at a time, so that a large garden holds up no other request. */
async function* pagesOf(
  db: Database,
  ownerId: string
): AsyncGenerator<GardenPage> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const records: GardenPage['records'] = await changedAfter(
      db,
      ownerId,
      after,
      PAGE
    );
    yield { records, varieties: await varietiesNamedBy(db, records) };
    after = records[PAGE - 1]?.seq;
    await setImmediate();
  }
}

/** A garden with its deleted records, and each record's change number. */
export async function loadWholeGarden(db: Database, ownerId: string) {
  const garden = new GardenIndex();
  const seqs = new Map<string, number>();
  for await (const { records, varieties } of pagesOf(db, ownerId)) {
    for (const record of records) {
      garden.put(toRecord(record));
      seqs.set(record.id, record.seq);
    }
    for (const variety of varieties) garden.putVariety(variety);
  }
  return { garden, seqs };
}

/** The same pages as JSON, for another thread. */
export async function gardenAsText(db: Database, ownerId: string) {
  const texts: string[] = [];
  for await (const page of pagesOf(db, ownerId))
    texts.push(JSON.stringify(page));
  return texts;
}
