import { randomUUID } from 'node:crypto';
import { addSeedlings } from '@dahlia/domain/breeding/editSeedlings';
import { add } from '@dahlia/domain/sync/edit';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '../testing/testApi';
import {
  editOf,
  pullRecords,
  saveChanges,
  sendEdits,
} from '../testing/testEdits';

let api, grower, plantId, crossId;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.close());
beforeEach(async () => {
  api.clock.set('2026-09-01T12:00:00Z');
  grower = await api.signIn();
  [plantId, crossId] = [randomUUID(), randomUUID()];
  await saveChanges(
    grower,
    add('plant', plantId, { label: 'Cornel' }),
    add('cross', crossId, {
      year: 2025,
      seedParentId: plantId,
      openPollinated: true,
    })
  );
});

const seedlings = count =>
  addSeedlings(crossId, { count, code: '26-001', year: 2026 }, randomUUID);
const cull = ({ id }) =>
  add('verdict', randomUUID(), {
    seedlingId: id,
    on: '2026-09-01',
    verdict: 'cull',
  });
const send = (...changes) => sendEdits(grower, editOf(changes));
const countOf = async type =>
  Array.from((await pullRecords(grower)).values()).filter(
    record => record.type === type && !record.deleted
  ).length;
async function refusalOf(...changes) {
  const reply = await send(...changes);
  expect(reply.statusCode).toBe(422);
  return reply.json();
}

describe('crosses on the server', () => {
  it('acceptance check 8: refuses a cross with no pollen parent unless it is open pollinated', async () => {
    const cross = add('cross', randomUUID(), {
      year: 2026,
      seedParentId: plantId,
      openPollinated: false,
    });
    expect(await refusalOf(cross)).toMatchObject({
      field: 'pollenParentId',
      message: 'Choose a pollen parent, or mark the cross open pollinated.',
    });
    expect(await countOf('cross')).toBe(1);
  });

  it('allows a selfing, and bought seed with no parents', async () => {
    await saveChanges(
      grower,
      add('cross', randomUUID(), {
        year: 2026,
        seedParentId: plantId,
        pollenParentId: plantId,
      }),
      add('cross', randomUUID(), {
        year: 2026,
        seedSource: 'Seed swap',
        openPollinated: true,
      })
    );
    expect(await countOf('cross')).toBe(3);
  });

  it('refuses a loop that runs through a promoted seedling', async () => {
    const [first] = seedlings(1);
    const [grown, next, second] = [randomUUID(), randomUUID(), randomUUID()];
    await saveChanges(
      grower,
      first,
      add('plant', grown, { seedlingId: first.id }),
      add('cross', next, {
        year: 2026,
        seedParentId: grown,
        pollenParentId: plantId,
      }),
      add('seedling', second, { crossId: next, code: 'S2' })
    );
    const fields = { seedParentId: second, seedParentKind: 'seedling' };
    expect(
      (await refusalOf({ type: 'cross', id: crossId, fields })).message
    ).toContain('its own ancestor');
  });

  it('deletes neither a cross with seedlings nor a culled seedling', async () => {
    const [one] = seedlings(1);
    await saveChanges(grower, one, cull(one));
    const removal = async (type, id) =>
      (await refusalOf({ type, id, deleted: true })).message;
    expect(await removal('cross', crossId)).toContain('has seedlings');
    expect(await removal('seedling', one.id)).toContain('Cull it instead');
  });

  it('refuses more germinated than sown', async () => {
    const sowing = add('sowing', randomUUID(), {
      crossId,
      sown: 5,
      germinated: 6,
    });
    expect((await refusalOf(sowing)).field).toBe('germinated');
  });
});

describe('the free limit on the server', () => {
  it('acceptance check 6: blocks the 21st seedling, counting culled ones', async () => {
    const twenty = seedlings(20);
    await saveChanges(grower, ...twenty, ...twenty.slice(0, 15).map(cull));
    expect(await refusalOf(...seedlings(1))).toMatchObject({
      code: 'free_limit',
      message: expect.stringContaining('20 seedlings, culled ones included'),
    });
    expect(await countOf('seedling')).toBe(20);
  });

  it('saves none of a batch that does not fit', async () => {
    expect((await refusalOf(...seedlings(21))).code).toBe('free_limit');
    expect(await countOf('seedling')).toBe(0);
  });

  it('gives the twentieth to exactly one of two racing phones', async () => {
    await saveChanges(grower, ...seedlings(19));
    const phones = [grower, await api.signIn(grower.user.email)];
    const replies = await Promise.all(
      phones.map(phone => sendEdits(phone, editOf(seedlings(1))))
    );
    expect(replies.map(reply => reply.statusCode).sort()).toEqual([200, 422]);
    expect(await countOf('seedling')).toBe(20);
  });

  it('keeps everything after a lapse, and adds nothing over the limit', async () => {
    const { user } = await api.joinGardenPlus(grower);
    const thirty = seedlings(30);
    await saveChanges(grower, ...thirty);
    api.clock.set(
      new Date(Date.parse(user.memberUntil) + 60_000).toISOString()
    );
    grower = await api.signIn(user.email);

    expect((await refusalOf(...seedlings(1))).code).toBe('free_limit');
    await saveChanges(grower, cull(thirty[0]), {
      type: 'seedling',
      id: thirty[1].id,
      fields: { name: 'Ember' },
    });
    expect(await countOf('seedling')).toBe(30);
  });
});
