import { describe, expect, it } from 'vitest';
import { derivedId } from '../common/ids';
import { carryOverMoves } from './carryOver';
import { dig, digClumps, move, planting, stockOn } from './testing/entries';

const DAY = '2026-12-01';
const lastYear = [
  dig('2025-11-01', 6, { location: 'Cellar', packing: 'Peat' }),
  digClumps('2025-11-02', 1),
  planting('2026-05-01', 4),
];
const newDig = dig('2026-11-01', 10);

const carry = stock =>
  stock.leftovers
    .flatMap(carryOverMoves)
    .map(({ id, fields }) => ({ type: 'stockMove', id, ...fields }));
const carried = carry(stockOn(DAY, ...lastYear, newDig));

describe('the first dig of a newer season', () => {
  it('drops older lots on a line of their own', () => {
    const stock = stockOn(DAY, ...lastYear, newDig, dig('2026-11-02', 1));
    expect(stock).toMatchObject({ tubers: 11, clumps: 0 });
    expect(stock.leftovers).toEqual([stock.history[3]]);
    expect(stock.history[3]).toMatchObject({
      kind: 'dropped',
      season: 2025,
      change: { tubers: -2, clumps: -1 },
      after: { tubers: 0, clumps: 0 },
      taken: [{ count: 2, place: 'Cellar' }, { unit: 'clump' }],
      carriedOver: false,
    });
  });

  it('drops them even if it counted nothing', () => {
    expect(stockOn(DAY, ...lastYear, dig('2026-11-01', null)).tubers).toBe(0);
  });

  it('drops what was received in spring, a line for each season', () => {
    const stock = stockOn(
      DAY,
      move('2025-03-01', 'received', 1),
      move('2026-03-01', 'received', 2),
      newDig
    );
    expect(
      stock.leftovers.map(line => [line.season, line.change.tubers])
    ).toEqual([
      [2024, -1],
      [2025, -2],
    ]);
  });

  it('says nothing if nothing was left', () => {
    const { history } = stockOn(DAY, dig('2025-11-01', 0), newDig);
    expect(history.map(line => line.kind)).toEqual(['dug', 'dug']);
  });

  it('leaves a later dig of an older season as yield only', () => {
    const stock = stockOn(DAY, newDig, dig('2026-11-20', 5, { year: 2025 }));
    expect(stock).toMatchObject({
      tubers: 10,
      yieldByYear: { 2025: 5, 2026: 10 },
    });
    expect(stock.history[1].yieldOnly).toBe(true);
  });
});

describe('carrying leftovers over', () => {
  it('puts them back as they lay, as no yield, and stops offering', () => {
    const stock = stockOn(DAY, ...lastYear, newDig, ...carried);
    expect(stock.lots.slice(1)).toMatchObject([
      {
        count: 2,
        unit: 'tuber',
        place: 'Cellar',
        packing: 'Peat',
        season: 2026,
      },
      { count: 1, unit: 'clump', place: '', season: 2026 },
    ]);
    expect(stock.yieldByYear).toEqual({ 2025: 6, 2026: 10 });
    expect(stock.leftovers).toEqual([]);
    expect(stock.history[3].carriedOver).toBe(true);
    expect(stock.history.at(-1).carriedFrom).toBe(2025);
  });

  it('is not mistaken for a purchase on the same day', () => {
    const bought = move('2026-11-01', 'received', 2, { location: 'Cellar' });
    const stock = stockOn(DAY, ...lastYear, newDig, bought);
    expect(carry(stock)).toEqual(carried);
    expect(stock.history.at(-1).carriedFrom).toBeNull();
  });

  it('offers again only the part that was undone', () => {
    expect(carry(stockOn(DAY, ...lastYear, newDig, carried[0]))).toEqual([
      carried[1],
    ]);
  });

  it('stays done when its count is corrected', () => {
    const stock = stockOn(
      DAY,
      ...lastYear,
      newDig,
      { ...carried[0], count: 1 },
      carried[1]
    );
    expect(stock).toMatchObject({ tubers: 11, leftovers: [] });
  });

  it.each([
    ['a loss entered late', move('2026-02-01', 'lost', 1), 11],
    ['a gift of them all', move('2026-06-01', 'given', 2), 10],
  ])('follows %s', (_, late, tubers) => {
    expect(stockOn(DAY, ...lastYear, newDig, ...carried, late)).toMatchObject({
      tubers,
      leftovers: [],
    });
  });

  it('follows a corrected dig, up or down', () => {
    const withYield = yieldCount =>
      stockOn(
        DAY,
        { ...lastYear[0], yieldCount },
        ...lastYear.slice(1),
        newDig,
        ...carried
      ).tubers;
    expect([4, 5, 9].map(withYield)).toEqual([10, 11, 15]);
  });

  it('offers them afresh, once, if they turn out to have lain elsewhere', () => {
    const moved = move('2026-06-01', 'moved', 2, {
      location: 'Cellar',
      toLocation: 'Shed',
    });
    const entries = [...lastYear, newDig, ...carried, moved];
    const stock = stockOn(DAY, ...entries);
    expect(stock.tubers).toBe(10);
    expect(carry(stock)).toMatchObject([{ count: 2, location: 'Shed' }]);
    expect(stockOn(DAY, ...entries, ...carry(stock)).tubers).toBe(12);
  });

  it('leaves a recount made since the dig standing', () => {
    const recount = move('2026-11-20', 'recount', 12);
    expect(stockOn(DAY, ...lastYear, newDig, recount, ...carried).tubers).toBe(
      12
    );
  });

  it('counts them once if the dig is undone', () => {
    expect(stockOn(DAY, ...lastYear, ...carried)).toMatchObject({
      tubers: 2,
      clumps: 1,
    });
  });

  it.each(['2026-10-20', '2026-11-20'])(
    'counts them once if the dig is entered again on %s',
    dugOn => {
      const again = { ...dig(dugOn, 10), id: derivedId('again') };
      expect(stockOn(DAY, ...lastYear, ...carried, again)).toMatchObject({
        tubers: 12,
        clumps: 1,
        leftovers: [],
      });
    }
  );

  it('makes one move for a lot that was split and put back together', () => {
    const stock = stockOn(
      DAY,
      lastYear[0],
      move('2026-01-01', 'moved', 2, {
        location: 'Cellar',
        toLocation: 'Shed',
      }),
      move('2026-01-02', 'moved', 2, {
        location: 'Shed',
        toLocation: 'Cellar',
      }),
      newDig
    );
    expect(carry(stock)).toMatchObject([{ count: 6, location: 'Cellar' }]);
  });

  it('is offered for the latest dig year only', () => {
    const stock = stockOn(
      '2027-12-01',
      ...lastYear,
      newDig,
      dig('2027-11-01', 3)
    );
    expect(stock.leftovers.map(line => line.season)).toEqual([2026]);
    expect(stock.history[3]).toMatchObject({ carriedOver: false, toCarry: [] });
  });

  it('can be done again the next year', () => {
    const entries = [...lastYear, newDig, ...carried, dig('2027-11-01', 3)];
    const again = carry(stockOn('2027-12-01', ...entries));
    expect(stockOn('2027-12-01', ...entries, ...again)).toMatchObject({
      tubers: 15,
      clumps: 1,
      leftovers: [],
    });
  });
});
