import { randomUUID } from 'node:crypto';
import { add } from '@dahlia/domain/sync/edit';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '../testing/testApi';
import {
  editOf,
  pullRecords,
  saveChanges,
  sendEdits,
} from '../testing/testEdits';
import { startNewEpoch } from './cursor';

let api, grower, plantId;
beforeAll(async () => {
  api = await startTestApi();
  api.clock.set('2026-12-01T12:00:00Z');
});
afterAll(() => api.close());
beforeEach(async () => {
  grower = await api.joinGardenPlus(await api.signIn());
  plantId = randomUUID();
  const plant = add('plant', plantId, { label: 'Cornel' });
  await sendEdits(grower, editOf([plant], '2026-01-01T00:00:00Z'));
});

const plantChange = fields => ({ type: 'plant', id: plantId, fields });
const plant = async () => (await pullRecords(grower)).get(plantId);
const dig = fields =>
  add('digRecord', randomUUID(), { plantId, dugOn: '2026-11-01', ...fields });
const stock = async (account = grower) =>
  account.get(`/plants/${plantId}/stock`);

describe('sending edits', () => {
  it('applies an edit once, however often it is sent', async () => {
    const first = editOf([
      plantChange({ notes: 'First' }),
      dig({ yieldCount: 8 }),
    ]);
    await sendEdits(grower, first, first);
    await saveChanges(grower, plantChange({ notes: 'Second' }));
    expect((await sendEdits(grower, first)).statusCode).toBe(200);
    expect((await plant()).fields.notes).toBe('Second');
    expect((await stock()).json().stored).toBe(8);
  });

  it.each([
    ['a broken rule', () => [dig({ dugOn: '2026-12-03' })]],
    ['an unknown type', () => [{ type: 'tree', id: randomUUID(), fields: {} }]],
    ['too many changes', () => Array(5001).fill(plantChange({}))],
  ])('stops at %s, with the edits before it applied', async (_, changes) => {
    const bad = editOf([plantChange({ label: 'Lost' }), ...changes()]);
    const reply = await sendEdits(
      grower,
      editOf([plantChange({ notes: 'Before' })]),
      bad,
      editOf([plantChange({ notes: 'After' })])
    );
    expect(reply.statusCode).toBe(422);
    expect(reply.json()).toMatchObject({
      editId: bad.id,
      message: expect.any(String),
    });
    expect((await plant()).fields).toMatchObject({
      label: 'Cornel',
      notes: 'Before',
    });
  });

  it("allows a day's slack for the phone's time zone", async () => {
    const reply = await sendEdits(
      grower,
      editOf([dig({ dugOn: '2026-12-02' })])
    );
    expect(reply.statusCode).toBe(200);
  });

  it('refuses more than 1,000 edits, or 5 MB', async () => {
    const many = await sendEdits(grower, ...Array(1001).fill(editOf([])));
    const large = await sendEdits(
      grower,
      editOf([plantChange({ notes: 'x'.repeat(6e6) })])
    );
    expect([many.statusCode, large.statusCode]).toEqual([413, 413]);
    expect(large.json().message).toContain('5 MB');
  });

  it('lets no fast clock win for ever', async () => {
    await sendEdits(
      grower,
      editOf([plantChange({ notes: 'Fast' })], '2030-01-01T00:00:00Z')
    );
    api.clock.advance(60_000);
    await sendEdits(
      grower,
      editOf([plantChange({ notes: 'Later' })], api.clock.now().toISOString())
    );
    expect((await plant()).fields.notes).toBe('Later');
  });

  it('gives the same record in whatever order edits arrive', async () => {
    const touch = fc.record({
      minute: fc.integer({ min: 10, max: 13 }),
      deleted: fc.option(fc.boolean(), { nil: undefined }),
      fields: fc.record(
        { label: fc.constantFrom('A', 'B'), notes: fc.constantFrom('C', 'D') },
        { requiredKeys: [] }
      ),
    });
    const twin = await api.signIn();
    const property = fc.asyncProperty(
      fc.array(touch, { minLength: 2, maxLength: 6 }),
      async touches => {
        const id = randomUUID();
        const made = editOf(
          [add('plant', id, { label: 'New' })],
          '2026-02-01T10:00:00Z'
        );
        const edits = touches.map(({ minute, ...change }) =>
          editOf(
            [{ type: 'plant', id, ...change }],
            `2026-02-01T10:${minute}:00Z`
          )
        );
        await sendEdits(grower, made, ...edits);
        for (const edit of [made, ...edits.reverse()])
          await sendEdits(twin, edit);
        const record = (await pullRecords(grower)).get(id);
        expect(record).toBeDefined();
        expect((await pullRecords(twin)).get(id)).toEqual(record);
      }
    );
    await fc.assert(property, { seed: 7, numRuns: 25 });
  });

  it('refuses a deletion while something refers to the record', async () => {
    const dug = dig({});
    await saveChanges(grower, dug);
    const deletion = { type: 'plant', id: plantId, deleted: true };
    expect((await sendEdits(grower, editOf([deletion]))).json().code).toBe(
      'in_use'
    );
    await saveChanges(grower, { type: 'digRecord', id: dug.id, deleted: true });
    await saveChanges(grower, deletion);
    expect((await stock()).statusCode).toBe(404);
  });

  it("moves all of a merged plant's stock to its survivor", async () => {
    const survivor = randomUUID();
    await saveChanges(
      grower,
      add('plant', survivor, { label: 'B' }),
      dig({ yieldCount: 3 })
    );
    await saveChanges(grower, plantChange({ mergedInto: survivor }));
    await saveChanges(grower, dig({ yieldCount: 4 }));
    expect((await grower.get(`/plants/${survivor}/stock`)).json().stored).toBe(
      7
    );
  });
});

describe('another account', () => {
  it('can neither read, change nor name these records', async () => {
    const other = await api.joinGardenPlus(await api.signIn());
    expect((await pullRecords(other)).size).toBe(0);
    expect((await stock(other)).statusCode).toBe(404);
    expect((await stock(api.guest)).statusCode).toBe(401);
    expect((await sendEdits(other, editOf([dig({})]))).json().code).toBe(
      'missing_record'
    );
    await saveChanges(other, plantChange({ label: 'Theirs' }));
    expect((await plant()).fields.label).toBe('Cornel');
  });
});

describe('pulling', () => {
  const pull = async cursor =>
    (await grower.get('/sync/records', { cursor })).json();

  it('gives only what changed, over as many pages as it takes', async () => {
    const { cursor } = await pull('');
    const digs = () => editOf(Array.from({ length: 2600 }, () => dig({})));
    await sendEdits(grower, digs(), digs());
    const first = await pull(cursor);
    const second = await pull(first.cursor);
    expect([first.more, second.more]).toEqual([true, false]);
    expect(first.records.length + second.records.length).toBe(5200);
    expect((await pull(second.cursor)).records).toEqual([]);
  });

  it("brings the garden's varieties, and again when they change", async () => {
    const varietyId = await api.addVariety('Ivanetti');
    await saveChanges(grower, plantChange({ varietyId }));
    const first = await pull('');
    expect(first.varieties).toMatchObject([{ name: 'Ivanetti', form: null }]);
    await api.addVariety('Not grown here');
    await api.addVariety('Ivanetti', { form: 'ball' });
    expect((await pull(first.cursor)).varieties).toMatchObject([
      { form: 'ball' },
    ]);
  });

  it('tells a phone of a new epoch before it applies anything', async () => {
    const { cursor } = await pull('');
    await startNewEpoch(api.db);
    const edits = [editOf([plantChange({ notes: 'Early' })])];
    expect(
      (await grower.post('/sync/edits', { edits, cursor })).json().code
    ).toBe('new_epoch');
    expect((await pull(cursor)).code).toBe('new_epoch');
    expect((await plant()).fields.notes).toBe('');
  });
});
