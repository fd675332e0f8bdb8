import { searchFor, matchKey } from '@dahlia/domain/common/text';
import { LETTERS } from '@dahlia/domain/library/letters';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestApi, type TestApi } from '../testing/testApi';
import { importVarieties } from './load';
import { varietyIdOf } from './varieties';

const LIST = `name,form,colors,sizeClass,hybridizer
Café au Lait,decorative,light blend;pink,large,Test Farm
Café,ball,dark pink,small,TEST FARM
Acafeb,ball,pink,small,Test Farm
Black Cafe,cactus,,,Other Grower
Bishop of Llandaff,other,red,small,
Row 10,ball,white,,
Row 9,ball,white,,
20th Row,ball,,,
Ёлка,,,,
Élan,single,,,
Zed's 100%,pompon,,,`;

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  await importVarieties(api.db, Buffer.from(LIST));
  await api.addVariety('Row 9', { activeListingCount: 2 });
});
afterAll(() => api.close());

/** Every page of a search, which must agree on the count. */
async function search(query = {}, limit = '2') {
  const pages = [];
  let cursor = '';
  do {
    pages.push(
      (await api.guest.get('/varieties', { ...query, limit, cursor })).json()
    );
    cursor = pages.at(-1).nextCursor;
  } while (cursor);
  const names = pages.flatMap(page => page.items.map(item => item.name));
  for (const page of pages) expect(page.count).toBe(names.length);
  return { names, approximate: pages[0].approximate };
}

test.each([
  [{ q: 'cafe' }, ['Café', 'Café au Lait', 'Black Cafe', 'Acafeb']],
  [{ q: 'cafeaulait' }, ['Café au Lait']],
  [{ q: ' LAIT  café ' }, ['Café au Lait']],
  [{ q: 'zed’s' }, ["Zed's 100%"]],
  [{ q: 'ёлка' }, ['Ёлка']],
  [{ q: '%' }, []],
  [{ q: 'qqqq' }, []],
  [{ q: 'cafe', form: 'pompon' }, []],
  [{ q: 'cafe', form: 'Ball' }, ['Café', 'Acafeb']],
  [{ letter: 'r' }, ['Row 9', 'Row 10']],
  [{ letter: 'E' }, ['Élan']],
  [{ letter: '#' }, ['20th Row', 'Ёлка']],
  [{ color: 'Pink', form: '' }, ['Acafeb', 'Café au Lait']],
  [{ size: 'small', hybridizer: 'test farm' }, ['Acafeb', 'Café']],
  [{ forSale: 'true' }, ['Row 9']],
  [{ forSale: 'false', color: 'white' }, ['Row 9', 'Row 10']],
])('%j finds %j', async (query, names) => {
  expect(await search(query)).toEqual({ names, approximate: undefined });
});

test.each([
  ['cfae', 'Café'],
  ['cafe au liat', 'Café au Lait'],
  ['bishup of landaf', 'Bishop of Llandaff'],
])('the typo %j leads with %s, and says so', async (q, name) => {
  const { names, approximate } = await search({ q }, '1');
  expect([names[0], approximate]).toEqual([name, true]);
  expect(new Set(names).size).toBe(names.length);
});

test('each variety stands under exactly one letter', async () => {
  const byLetter = await Promise.all(LETTERS.map(letter => search({ letter })));
  expect(byLetter.flatMap(({ names }) => names).sort()).toEqual(
    (await search()).names.sort()
  );
});

test("the server's search agrees with the phone's", async () => {
  const all = (await search()).names;
  const typed = fc.array(
    fc.constantFrom('a', 'É', 'caf', 'row', ' ', '1', 'l', '_', '\\', "'"),
    { maxLength: 4 }
  );
  await fc.assert(
    fc.asyncProperty(
      typed.map(parts => parts.join('')).filter(q => matchKey(q) !== ''),
      async q => {
        const { names, approximate } = await search({ q }, '3');
        expect(approximate ? [] : names.sort()).toEqual(
          all.filter(name => searchFor(q)(matchKey(name))).sort()
        );
      }
    ),
    { seed: 2, numRuns: 40 }
  );
});

test.each([
  { form: 'round' },
  { letter: 'ab' },
  { limit: '201' },
  { cursor: 'nonsense' },
  { q: 'a\0' },
  { q: 'a'.repeat(201) },
])('bad query %# is refused at its field', async query => {
  const reply = await api.guest.get('/varieties', query);
  expect([reply.statusCode, reply.json().field]).toEqual([
    422,
    Object.keys(query)[0],
  ]);
});

test('a variety is found by its id', async () => {
  expect(
    (await api.guest.get(`/varieties/${varietyIdOf('cafe au lait')}`)).json()
  ).toMatchObject({
    name: 'Café au Lait',
    colors: ['light blend', 'pink'],
    year: null,
    activeListingCount: 0,
  });
  for (const id of [varietyIdOf('Nothing'), 'nonsense'])
    expect((await api.guest.get(`/varieties/${id}`)).statusCode).toBe(404);
});

test('hybridizers are counted once however they are spelled', async () => {
  expect((await api.guest.get('/hybridizers')).json().items).toEqual([
    { name: 'Test Farm', count: 3 },
    { name: 'Other Grower', count: 1 },
  ]);
  expect(
    (await api.guest.get('/hybridizers', { q: 'grow' })).json().items
  ).toHaveLength(1);
});
