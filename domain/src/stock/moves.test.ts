import { describe, expect, it } from 'vitest';
import { dig, digClumps, move, stockOn } from './testing/entries';

const DAY = '2026-02-01';
const cellar = dig('2025-11-01', 6, { location: 'Cellar', packing: 'Peat' });
const garage = dig('2025-11-02', 4, { location: 'Garage', packing: 'Wrap' });
const shed = digClumps('2025-11-03', 2, { location: 'Shed', packing: 'Soil' });

const after = (...entries) => stockOn(DAY, cellar, garage, shed, ...entries);
const shown = lots =>
  lots.map(lot =>
    `${lot.count} ${lot.unit} ${lot.place} ${lot.packing}`.trim()
  );

describe('received', () => {
  it('adds at its place and is no yield', () => {
    const stock = after(move(DAY, 'received', 3, { location: 'Porch' }));
    expect(stock.byLocation.Porch).toEqual({ tubers: 3, clumps: 0 });
    expect(stock.yieldByYear).toEqual({ 2025: 10 });
  });

  it.each([
    ['2026-07-31', 2025],
    ['2026-08-01', 2026],
  ])('on %s belongs to %i', (on, season) => {
    expect(stockOn(on, move(on, 'received', 1)).lots[0].season).toBe(season);
  });

  it('belongs to the latest dig year if that is later', () => {
    const stock = stockOn(
      '2026-07-20',
      dig('2026-07-01', 0),
      move('2026-07-20', 'received', 1)
    );
    expect(stock.lots[0].season).toBe(2026);
  });
});

describe.each(['lost', 'given', 'potted'])('%s', kind => {
  it('starts at the named place, then takes the oldest', () => {
    const stock = after(move(DAY, kind, 5, { location: 'Garage' }));
    expect(shown(stock.history.at(-1).taken)).toEqual([
      '4 tuber Garage Wrap',
      '1 tuber Cellar Peat',
    ]);
    expect(stock).toMatchObject({ tubers: 5, yieldByYear: { 2025: 10 } });
  });

  it('stops at zero, says how short it fell, and leaves clumps alone', () => {
    expect(after(move(DAY, kind, 13)).history.at(-1)).toMatchObject({
      short: 3,
      change: { tubers: -10, clumps: 0 },
      after: { tubers: 0, clumps: 2 },
    });
  });

  it('takes clumps when that is its unit', () => {
    expect(after(move(DAY, kind, 1, { unit: 'clump' }))).toMatchObject({
      tubers: 10,
      clumps: 1,
    });
  });
});

describe('divided', () => {
  const divide = (count, extra) =>
    move(DAY, 'divided', count, { tubers: 7, ...extra });
  const bought = move('2025-10-01', 'received', 1, {
    unit: 'clump',
    location: 'Porch',
  });

  it("leaves a new lot in the clump's place", () => {
    expect(shown(after(divide(1)).lots).slice(2)).toEqual([
      '1 clump Shed Soil',
      '7 tuber Shed Soil',
    ]);
  });

  it('puts the tubers where it is told', () => {
    const stock = after(divide(2, { toLocation: 'cellar' }));
    expect(stock.byLocation.Cellar).toEqual({ tubers: 13, clumps: 0 });
  });

  it('adds all its tubers even if it fell short of clumps', () => {
    expect(after(divide(5)).history.at(-1)).toMatchObject({
      short: 3,
      change: { tubers: 7, clumps: -2 },
    });
  });

  it("takes the first clump's origin", () => {
    expect(after(bought, divide(2)).yieldByYear).toEqual({ 2025: 10 });
    expect(after(bought, divide(3, { location: 'Shed' })).yieldByYear).toEqual({
      2025: 17,
    });
  });

  it("keeps the clump's season, however late it is divided", () => {
    const stock = stockOn(
      '2026-09-01',
      shed,
      move('2026-09-01', 'divided', 2, { tubers: 7 })
    );
    expect(stock.lots).toMatchObject([{ season: 2025, dugHere: true }]);
  });
});

describe('moved', () => {
  const moved = (count, location, toLocation, unit = 'tuber') =>
    move(DAY, 'moved', count, { location, toLocation, unit });

  it('stands just behind the part left, in its packing', () => {
    expect(shown(after(moved(2, 'Cellar', 'Attic')).lots)).toEqual([
      '4 tuber Cellar Peat',
      '2 tuber Attic Peat',
      '4 tuber Garage Wrap',
      '2 clump Shed Soil',
    ]);
  });

  it('moves only what is at its place', () => {
    const stock = after(moved(9, 'Garage', 'Attic'));
    expect(stock.history.at(-1)).toMatchObject({
      short: 5,
      change: { tubers: 0, clumps: 0 },
    });
    expect(Object.keys(stock.byLocation)).toEqual(['Cellar', 'Attic', 'Shed']);
  });

  it('moves clumps', () => {
    const stock = after(moved(1, 'Shed', 'Garage', 'clump'));
    expect(stock.byLocation.Garage).toEqual({ tubers: 4, clumps: 1 });
  });

  it('gives a place to stock that had none', () => {
    const stock = stockOn(DAY, dig('2025-11-01', 5), moved(3, '', 'Box 1'));
    expect(stock.byLocation).toEqual({
      '': { tubers: 2, clumps: 0 },
      'Box 1': { tubers: 3, clumps: 0 },
    });
  });
});

describe('recount', () => {
  it('takes a shortfall in the total from the oldest', () => {
    const line = after(move(DAY, 'recount', 3)).history.at(-1);
    expect(line).toMatchObject({ difference: -7, short: 0 });
    expect(shown(line.taken)).toEqual([
      '6 tuber Cellar Peat',
      '1 tuber Garage Wrap',
    ]);
  });

  it('puts a surplus in the total with the newest tubers, as no yield', () => {
    const stock = after(move(DAY, 'recount', 12));
    expect(shown(stock.lots).at(-1)).toBe('2 tuber Garage Wrap');
    expect(stock.history.at(-1).difference).toBe(2);
    expect(stock.yieldByYear).toEqual({ 2025: 10 });
  });

  it('puts it with the clumps if there are no tubers', () => {
    expect(stockOn(DAY, shed, move(DAY, 'recount', 2)).byLocation).toEqual({
      Shed: { tubers: 2, clumps: 2 },
    });
  });

  it('puts a surplus at a place there', () => {
    const stock = after(move(DAY, 'recount', 8, { location: 'Cellar' }));
    expect(shown(stock.lots).at(-1)).toBe('2 tuber Cellar Peat');
  });

  it('starts a store for someone who begins in midwinter', () => {
    expect(stockOn(DAY, move(DAY, 'recount', 9)).byLocation).toEqual({
      '': { tubers: 9, clumps: 0 },
    });
  });

  it('shows a confirmed count as a difference of 0', () => {
    expect(after(move(DAY, 'recount', 10)).history.at(-1).difference).toBe(0);
  });

  it('counts clumps apart from tubers', () => {
    expect(after(move(DAY, 'recount', 0, { unit: 'clump' }))).toMatchObject({
      tubers: 10,
      clumps: 0,
    });
  });

  it('can count just the stock that has no place', () => {
    expect(
      after(dig('2025-11-04', 5), move(DAY, 'recount', 1, { location: '' }))
        .tubers
    ).toBe(11);
  });
});
