import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startNewEpoch } from '../sync/cursor';
import { startTestApi } from '../testing/testApi';
import { importVarieties } from './load';
import { varieties } from './tables';

let api;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.close());

const namesFor = async query =>
  (await api.guest.get('/varieties', query))
    .json()
    .items.map(({ name }) => name);
const load = list => importVarieties(api.db, Buffer.from(list));

test('a search sees at once what was written behind its back', async () => {
  await load('name,hybridizer\nMoon,One Farm');
  expect(await namesFor({})).toEqual(['Moon']);
  await api.guest.get('/hybridizers');

  await load('name,form,hybridizer\nAsh,,\nMoon,ball,Two Farm');
  expect(await Promise.all([namesFor({}), namesFor({ form: 'ball' })])).toEqual(
    [['Ash', 'Moon'], ['Moon']]
  );
  expect((await api.guest.get('/hybridizers')).json().items).toEqual([
    { name: 'Two Farm', count: 1 },
  ]);

  const isAsh = eq(varieties.name, 'Ash');
  await api.db.update(varieties).set({ activeListingCount: 1 }).where(isAsh);
  expect(await namesFor({ forSale: 'true' })).toEqual(['Ash']);

  // As restoring an older backup does.
  await api.db.delete(varieties).where(isAsh);
  await startNewEpoch(api.db);
  expect((await api.guest.get('/varieties')).json().count).toBe(1);
});
