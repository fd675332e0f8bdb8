import { LIMITS } from '@dahlia/domain/common/limits';
import type { Problem } from '@dahlia/domain/common/refusal';
import { NEW_EPOCH } from '@dahlia/domain/sync/protocol';
import type { Pulled } from './confirmedCopy';
import type { QueuedEdit } from './editQueue';
import type { ReplicaPorts, SyncServer } from './ports';
import { CALL_CHARACTERS, type Replica } from './replica';

/**
 * Sends the queue and pulls what changed. If it fails at any point it can be
 * run again, since the server applies an edit once however often it is sent.
 */
export function syncRound(replica: Replica, ports: ReplicaPorts) {
  return ports.exclusively(async () => {
    await replica.load();
    try {
      await exchange(replica, ports);
    } catch (error) {
      const { problem } = error as { problem?: Problem };
      if (problem?.code !== NEW_EPOCH) throw error;
      await replica.startOver();
      await exchange(replica, ports);
    }
  });
}

async function exchange(replica: Replica, ports: ReplicaPorts): Promise<void> {
  const { server } = ports;
  let { cursor } = replica;
  if (cursor === null) {
    if (replica.isFilled) await ports.beforeResend();
    const everything = await pullAll(server, null);
    await replica.absorb(everything, []);
    if (replica.ready.length === 0) return;
    cursor = everything.cursor;
  }
  const accepted = await pushAll(replica, server, cursor);
  await replica.absorb(await pullAll(server, cursor), accepted);
}

async function pushAll(replica: Replica, server: SyncServer, cursor: string) {
  const accepted = new Set<QueuedEdit>();
  for (;;) {
    const batch = batchOf(replica.ready.filter(entry => !accepted.has(entry)));
    if (batch.length === 0) return Array.from(accepted);
    const refusal = await server.push(
      batch.map(entry => entry.edit),
      cursor
    );
    for (const entry of batch) {
      if (entry.edit.id === refusal?.editId) {
        await replica.markRefused(entry, refusal);
        break;
      }
      accepted.add(entry);
    }
  }
}

function batchOf(entries: QueuedEdit[]): QueuedEdit[] {
  const batch: QueuedEdit[] = [];
  let characters = 0;
  for (const entry of entries.slice(0, LIMITS.editsPerSync)) {
    characters += JSON.stringify(entry.edit).length;
    if (characters > CALL_CHARACTERS && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}

/** Pages are joined before any shows, as one may hold half of an edit. */
async function pullAll(
  server: SyncServer,
  since: string | null
): Promise<Pulled> {
  let page = await server.pull(since);
  const pages = [page];
  while (page.more) {
    page = await server.pull(page.cursor);
    pages.push(page);
  }
  return {
    records: pages.flatMap(({ records, claims }) => records.concat(claims)),
    varieties: pages.flatMap(({ varieties }) => varieties),
    cursor: page.cursor,
    latestEditAt: page.latestEditAt,
  };
}
