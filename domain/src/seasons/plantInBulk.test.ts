import { expect, test } from 'vitest';
import { stockOf } from '../stock/stock';
import { TestGarden } from '../testing/testGarden';
import { plantInBulk } from './plantInBulk';

const TODAY = '2026-05-16';

function setUp() {
  const garden = new TestGarden();
  const plantId = garden.add('plant', { label: 'Cornel' }).id;
  const dig = { year: 2025, dugOn: '2025-11-01', yieldCount: 5 };
  garden.add('digRecord', { plantId, ...dig });
  const planting = { plantId, plantedOn: '2026-05-14', startCount: 1 };
  return {
    garden,
    plantId,
    changes: (source = '') =>
      plantInBulk(garden, { ...planting, startType: 'tuber', source }, TODAY),
    plantings: () => garden.all('seasonRecord').map(({ fields }) => fields),
    stored: () => stockOf(garden, plantId, TODAY).stored,
  };
}

test('two phones, and a second try, make one planting from the store', () => {
  const { garden, changes, plantings, stored } = setUp();
  for (const phone of [changes(), changes()]) garden.edit(...phone);
  expect(changes()).toEqual([]);
  expect(plantings()).toMatchObject([{ year: 2026, source: 'Own stock' }]);
  expect(stored()).toBe(4);
});

test('tubers from a supplier take nothing from the store', () => {
  const { garden, changes, stored } = setUp();
  garden.edit(...changes('Club sale'));
  expect(stored()).toBe(5);
});

test('a plan keeps its count and gets the date', () => {
  const { garden, plantId, changes, plantings } = setUp();
  const plan = { year: 2026, plantedOn: '2026-05-25', startCount: 3 };
  garden.add('seasonRecord', { plantId, ...plan });
  garden.edit(...changes());
  expect(plantings()).toMatchObject([
    { plantedOn: '2026-05-14', startCount: 3 },
  ]);
});

test.each([
  [3, 8],
  [null, 0],
])('a clump of %s counted together takes its tubers', (plantsDug, left) => {
  const garden = new TestGarden();
  const plantId = garden.add('plant', { label: 'Cornel' }).id;
  const dig = { year: 2025, dugOn: '2025-11-01', form: 'wholeClump' };
  garden.add('digRecord', { plantId, ...dig, yieldCount: 12, plantsDug });
  const planting = { plantId, plantedOn: TODAY, startCount: 1 };
  garden.edit(
    ...plantInBulk(garden, { ...planting, startType: 'clump' }, TODAY)
  );
  const { stored, history } = stockOf(garden, plantId, TODAY);
  expect([stored, history.at(-1).short]).toEqual([left, 0]);
});
