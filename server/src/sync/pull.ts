import type { PulledPage } from '@dahlia/domain/sync/protocol';
import { and, eq, exists, gt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { varieties } from '../library/tables';
import { libraryRevision, toVariety } from '../library/varieties';
import { type Cursor, cursorText } from './cursor';
import { changedAfter, toRecord, varietiesNamedBy } from './queries';
import { gardens, recordLinks } from './tables';

const RECORDS_PER_PAGE = 5_000;

/** What has changed in a garden since a cursor, oldest change first. */
export async function pullPage(
  db: Database,
  ownerId: string,
  since: Cursor
): Promise<PulledPage> {
  const revision = await libraryRevision(db);
  const rows = await changedAfter(db, ownerId, since.seq, RECORDS_PER_PAGE);
  const [head] = await db
    .select()
    .from(gardens)
    .where(eq(gardens.ownerId, ownerId));

  const changed = rows.map(toRecord);
  const seq = rows.at(-1)?.seq ?? since.seq;
  const hasOlderVarieties = since.seq > 0 && since.libraryRevision < revision;
  return {
    records: changed.filter(record => record.type !== 'stockClaim'),
    claims: changed.filter(record => record.type === 'stockClaim'),
    varieties: [
      ...(hasOlderVarieties ? await revisedVarieties(db, ownerId, since) : []),
      ...(await varietiesNamedBy(db, changed)),
    ],
    latestEditAt: head?.latestEditAt ?? 0,
    cursor: cursorText({ epoch: since.epoch, seq, libraryRevision: revision }),
    more: rows.length === RECORDS_PER_PAGE,
  };
}

async function revisedVarieties(db: Database, ownerId: string, since: Cursor) {
  const linksToIt = db
    .select({ id: recordLinks.recordId })
    .from(recordLinks)
    .where(
      and(
        eq(recordLinks.targetId, varieties.id),
        eq(recordLinks.ownerId, ownerId)
      )
    );
  const rows = await db
    .select()
    .from(varieties)
    .where(
      and(gt(varieties.revision, since.libraryRevision), exists(linksToIt))
    );
  return rows.map(toVariety);
}
