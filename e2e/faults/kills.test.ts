import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { add } from '@dahlia/domain/sync/edit';
import { editOf } from '@dahlia/server/testing/testEdits';
import { pictureForm, plainPicture } from '@dahlia/server/testing/testPictures';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { apiClient } from '../support/apiClient';
import {
  eventually,
  fetchPicture,
  scratchFolder,
  spawnServer,
} from './serverProcess';

// `npm run test:kills` asks for the long run.
const KILLS = import.meta.env.MODE === 'long' ? 50 : 3;

const { folder, remove } = await scratchFolder();
const start = () => spawnServer({ DATA_DIR: folder });
let server = start();
afterAll(() => server.kill().then(remove));

/** Two records, so that half an edit would show. */
function newEdit() {
  const plantId = randomUUID();
  return editOf([
    add('plant', plantId, {
      label: 'Ember',
      notes: 'x'.repeat(randomInt(2000)),
    }),
    add('seasonRecord', randomUUID(), { plantId, year: 2025 }),
  ]);
}

let pictures = 0;
const newPicture = () =>
  plainPicture(++pictures, 200 + Math.floor(pictures / 256)).toBuffer();

/** Writes until the server dies, and gives what was on its way just then. */
async function writeUntilKilled(make, send) {
  for (;;) {
    const item = await make();
    try {
      await send(item);
    } catch (error) {
      if (error.status) throw error;
      return item;
    }
  }
}

async function pullSince(client, cursor, ids) {
  for (let more = true; more;) {
    const page = await client.get('/sync/records', { cursor });
    for (const { id } of page.records) ids.add(id);
    ({ cursor, more } = page);
  }
  return cursor;
}

test(
  `${KILLS} kills under writes lose nothing that was acknowledged`,
  { timeout: KILLS * 60_000 },
  async () => {
    const { token } = await server.signIn();
    const acknowledged = { edits: [], pictures: [] };
    let client = apiClient(await server.url(), token);
    const followed = new Set();
    let cursor = '';

    async function sendEdit(edit) {
      await client.post('/sync/edits', { edits: [edit] });
      acknowledged.edits.push(edit);
    }
    async function sendPicture(bytes) {
      const { mediaId } = await client.post('/media', pictureForm(bytes));
      acknowledged.pictures.push(mediaId);
    }
    async function expectPictures(mediaIds) {
      for (const id of mediaIds)
        for (const size of ['full', 'thumb']) {
          const url = await server.url();
          const reply = await fetchPicture(url, token, `${id}?size=${size}`);
          expect(reply.status).toBe(200);
          // Decoding fails on a file that was cut short.
          await sharp(await reply.bytes())
            .raw()
            .toBuffer();
        }
    }
    const lacking = (ids, { changes }) =>
      changes.filter(({ id }) => !ids.has(id));

    for (let kill = 1; kill <= KILLS; kill++) {
      const before = [acknowledged.edits.length, acknowledged.pictures.length];
      const writers = Promise.all([
        writeUntilKilled(newPicture, sendPicture),
        ...[1, 2, 3].map(() => writeUntilKilled(newEdit, sendEdit)),
      ]);
      await eventually(
        'the first writes',
        () =>
          acknowledged.edits.length > before[0] &&
          acknowledged.pictures.length > before[1]
      );
      await sleep(randomInt(600));
      await server.kill();
      const [cutPicture, ...cutEdits] = await writers;
      expect(server.errors()).toBe('');

      server = start();
      client = apiClient(await server.url(), token);
      // A phone's cursor from before the kill must still see all that follows.
      cursor = await pullSince(client, cursor, followed);
      expect(acknowledged.edits.flatMap(e => lacking(followed, e))).toEqual([]);
      for (const edit of cutEdits) {
        expect([0, 2]).toContain(lacking(followed, edit).length);
        await sendEdit(edit);
      }
      await sendPicture(cutPicture);
      await expectPictures(acknowledged.pictures.slice(before[1]));
    }

    const all = new Set();
    await pullSince(client, '', all);
    expect(acknowledged.edits.flatMap(edit => lacking(all, edit))).toEqual([]);
    expect(all.size).toBe(acknowledged.edits.length * 2);
    await expectPictures(acknowledged.pictures);
    console.log(
      `${KILLS} kills: ${acknowledged.edits.length} edits and ${acknowledged.pictures.length} photos kept.`
    );
  }
);
