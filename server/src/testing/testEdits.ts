import { randomUUID } from 'node:crypto';
import type { GardenRecord } from '@dahlia/domain/records/record';
import type { Change, Edit } from '@dahlia/domain/sync/edit';
import type { PulledPage } from '@dahlia/domain/sync/protocol';
import type { TestClient } from './testApi';

let editsMade = 0;

/** Without a time it is far ahead, which the server counts as now. */
export const editOf = (changes: Change[], at?: string): Edit => ({
  id: randomUUID(),
  at: at ?? new Date(Date.UTC(2200, 0) + editsMade++).toISOString(),
  changes,
});

export const sendEdits = (account: TestClient, ...edits: Edit[]) =>
  account.post('/sync/edits', { edits });

/** Sends one edit, and fails if it is refused. */
export async function saveChanges(account: TestClient, ...changes: Change[]) {
  const reply = await sendEdits(account, editOf(changes));
  if (reply.statusCode !== 200) throw new Error(reply.body);
}

/** Every record of an account, deleted ones too, by id. */
export async function pullRecords(account: TestClient) {
  const records = new Map<string, GardenRecord>();
  let page: Partial<PulledPage> = {};
  do {
    const reply = await account.get('/sync/records', {
      cursor: page.cursor ?? '',
    });
    page = reply.json<PulledPage>();
    for (const record of [...(page.records ?? []), ...(page.claims ?? [])]) {
      records.set(record.id, record);
    }
  } while (page.more);
  return records;
}
