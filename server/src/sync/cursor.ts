import { randomUUID } from 'node:crypto';
import { Refusal } from '@dahlia/domain/common/refusal';
import { NEW_EPOCH } from '@dahlia/domain/sync/protocol';
import { eq } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/database';
import { gardens, syncState } from './tables';

/** How far a phone has read, in its own garden and in the Library. */
export interface Cursor {
  epoch: string;
  seq: number;
  libraryRevision: number;
}

export const cursorText = ({ epoch, seq, libraryRevision }: Cursor): string =>
  [epoch, seq, libraryRevision].join('.');

/** Where to read on from. Without a text, that is the very beginning. */
export async function readCursor(
  db: Database,
  ownerId: string,
  text: string | undefined
): Promise<Cursor> {
  const { epoch, lastSeq } = await db
    .select({ epoch: syncState.epoch, lastSeq: gardens.seq })
    .from(syncState)
    .leftJoin(gardens, eq(gardens.ownerId, ownerId))
    .then(onlyRow);
  if (!text) return { epoch, seq: 0, libraryRevision: 0 };

  const parts = /^([\w-]+)\.(\d{1,15})\.(\d{1,15})$/.exec(text);
  if (!parts) {
    throw new Refusal('invalid', 'Send a cursor as it was given.', 'cursor');
  }
  const seq = Number(parts[2]);
  // A cursor ahead of the garden means that its files were copied back.
  if (parts[1] !== epoch || seq > (lastSeq ?? 0)) {
    throw new Refusal(
      NEW_EPOCH,
      'The server was restored from a backup. Send recent edits again, and pull without a cursor.'
    );
  }
  return { epoch, seq, libraryRevision: Number(parts[3]) };
}

/** Makes every phone send its recent edits again, and pull afresh. */
export const startNewEpoch = (db: Database) =>
  db.update(syncState).set({ epoch: randomUUID() });
