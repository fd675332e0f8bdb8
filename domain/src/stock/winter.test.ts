import { describe, expect, it } from 'vitest';
import { derivedId } from '../common/ids';
import {
  claim,
  dig,
  digClumps,
  move,
  planting,
  stockOn,
} from './testing/entries';

// The Market rewrites one claim for the listing, and one for each order.
const listing = count => ({ ...claim(count), id: derivedId('listing') });
const order = (name, count, shippedOn = null) => ({
  ...claim(count, shippedOn),
  id: derivedId(name),
});

/** The day, what is recorded on it, then tubers, listed, stored and clumps. */
const WINTER = [
  ['2025-11-01', [dig('2025-11-01', 11, { plantsDug: 2 })], [11, 0, 11, 0]],
  ['2025-11-15', [dig('2025-11-15', 7, { plantsDug: 1 })], [18, 0, 18, 0]],
  ['2026-01-09', [digClumps('2026-01-09', 1, { year: 2025 })], [18, 0, 18, 1]],
  [
    '2026-01-20',
    [move('2026-01-20', 'lost', 3, { reason: 'rot' })],
    [15, 0, 15, 1],
  ],
  ['2026-02-01', [listing(6)], [15, 6, 9, 1]],
  ['2026-02-10', [listing(4), order('first', 2)], [15, 6, 9, 1]],
  ['2026-02-14', [listing(3), order('refunded', 1)], [15, 6, 9, 1]],
  ['2026-02-14', [listing(4), order('refunded', 0)], [15, 6, 9, 1]],
  ['2026-03-01', [listing(0)], [15, 2, 13, 1]],
  [
    '2026-03-05',
    [move('2026-03-05', 'divided', 1, { tubers: 6 })],
    [21, 2, 19, 0],
  ],
  ['2026-03-10', [move('2026-03-10', 'potted', 1)], [20, 2, 18, 0]],
  ['2026-03-20', [move('2026-03-20', 'given', 3)], [17, 2, 15, 0]],
  ['2026-04-05', [order('first', 2, '2026-04-05')], [15, 0, 15, 0]],
  // A refund after shipping brings no tuber back, so no record changes.
  ['2026-04-12', [], [15, 0, 15, 0]],
  ['2026-04-20', [move('2026-04-20', 'recount', 14)], [14, 0, 14, 0]],
  [
    '2026-05-15',
    [
      planting('2026-05-15', 8),
      planting('2026-05-15', 5, { startType: 'cutting' }),
      planting('2026-05-15', 2, { fromStore: false }),
    ],
    [6, 0, 6, 0],
  ],
  [
    '2026-06-01',
    [move('2026-06-01', 'lost', 6, { reason: 'other' })],
    [0, 0, 0, 0],
  ],
];

const stockAfter = row =>
  stockOn(
    WINTER[row][0],
    ...WINTER.slice(0, row + 1).flatMap(([, entries]) => entries)
  );

describe('one variety, one winter', () => {
  it.each(WINTER.map(([on, , figures], row) => ({ on, figures, row })))(
    'has $figures on $on',
    ({ figures, row }) => {
      const { tubers, listed, stored, clumps } = stockAfter(row);
      expect([tubers, listed, stored, clumps]).toEqual(figures);
    }
  );

  it('keeps the yield at 24 from 4 plants', () => {
    expect(stockAfter(WINTER.length - 1).seasons).toEqual([
      {
        year: 2025,
        tubers: 24,
        basis: { tubers: 24, plants: 4 },
        perPlant: 6,
        uncountedPlants: 0,
      },
    ]);
  });

  it('explains every change, with the running figure', () => {
    const { history } = stockAfter(WINTER.length - 1);
    expect(
      history.map(line => [
        line.on,
        line.kind,
        line.change.tubers,
        line.after.tubers,
      ])
    ).toEqual([
      ['2025-11-01', 'dug', 11, 11],
      ['2025-11-15', 'dug', 7, 18],
      ['2026-01-09', 'dug', 0, 18],
      ['2026-01-20', 'move', -3, 15],
      ['2026-03-05', 'move', 6, 21],
      ['2026-03-10', 'move', -1, 20],
      ['2026-03-20', 'move', -3, 17],
      ['2026-04-05', 'shipped', -2, 15],
      ['2026-04-20', 'move', -1, 14],
      ['2026-05-15', 'planted', -8, 6],
      ['2026-06-01', 'move', -6, 0],
    ]);
  });
});
