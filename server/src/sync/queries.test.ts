import { randomUUID } from 'node:crypto';
import { add } from '@dahlia/domain/sync/edit';
import { expect, onTestFinished, test } from 'vitest';
import { startTestApi } from '../testing/testApi';
import { saveChanges } from '../testing/testEdits';
import { recordsWithIds } from './queries';

test("a lookup never gives the next record, nor the next account's", async () => {
  const api = await startTestApi();
  onTestFinished(() => api.close());
  const [empty, grower] = [await api.signIn(), await api.signIn()].sort(
    (a, b) => (a.user.id < b.user.id ? -1 : 1)
  );
  const [absent, id] = [randomUUID(), randomUUID()].sort();
  await saveChanges(grower, add('plant', id, { label: 'Ember' }));

  expect(await recordsWithIds(api.db, empty.user.id, [id])).toEqual([]);
  expect(
    await recordsWithIds(api.db, grower.user.id, [absent, id])
  ).toMatchObject([{ id, fields: { label: 'Ember' } }]);
});
