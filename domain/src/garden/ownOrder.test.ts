import fc from 'fast-check';
import { expect, test } from 'vitest';
import { add } from '../sync/edit';
import { TestGarden } from '../testing/testGarden';
import { inOwnOrder, movePlant } from './ownOrder';
import { plantSummaries } from './plantSummaries';

/** Each batch is added in one edit, as by an import. */
function gardenOf(batches: number[]) {
  const garden = new TestGarden();
  for (const size of batches) {
    garden.edit(
      ...Array.from({ length: size }, (_, index) =>
        add('plant', garden.newId(), { label: `Plant ${index}` })
      )
    );
  }
  const ordered = () => inOwnOrder(plantSummaries(garden, '2026-12-01'));
  function move(from: number, to: number) {
    const expected = ordered().map(({ id }) => id);
    const [id] = expected.splice(from, 1);
    expected.splice(to, 0, id);
    const changes = movePlant(ordered(), id, to);
    garden.edit(...changes);
    expect(ordered().map(({ id }) => id)).toEqual(expected);
    return changes.length;
  }
  return { move, count: garden.count('plant') };
}

test('any run of moves gives the order asked for', () => {
  const batches = fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1 });
  const moves = fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 20 });
  fc.assert(
    fc.property(batches, moves, (sizes, steps) => {
      const { move, count } = gardenOf(sizes);
      for (const [from, to] of steps) move(from % count, to % count);
    }),
    { seed: 7, numRuns: 40 }
  );
});

test('a move changes one record, or few where plants came in together', () => {
  expect(gardenOf(Array(50).fill(1)).move(3, 30)).toBe(1);

  const { move } = gardenOf([3000]);
  expect(move(2000, 0)).toBe(1);
  expect(move(1500, 2999)).toBe(1);
  expect(move(900, 4)).toBe(4);
});

test('dropping into the same gap again and again still works', () => {
  const { move } = gardenOf(Array(30).fill(1));
  for (let turn = 0; turn < 80; turn++) move(29, 15);
});
