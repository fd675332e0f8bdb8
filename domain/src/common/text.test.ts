import { expect, it } from 'vitest';
import { readCount } from './counts';
import { instantSchema, storeSeasonOf } from './days';
import { compareText, matchKey, searchFor, sortKey } from './text';

it.each(['cafe', 'LAIT café', 'cafeaulait', 'cafe-au'])(
  'finds Café au Lait by "%s"',
  typed => {
    expect(searchFor(typed)(matchKey('Café au Lait'))).toBe(true);
    expect(searchFor(typed)(matchKey('Cornel'))).toBe(false);
  }
);

it('sorts codes naturally', () => {
  const codes = ['26-10', '26-2', '26-100', '26-1'];
  codes.sort((a, b) => compareText(sortKey(a), sortKey(b)));
  expect(codes).toEqual(['26-1', '26-2', '26-10', '26-100']);
});

it.each([
  ['1,084', 1084],
  [' 0 ', 0],
  ['', null],
  ['2.5', NaN],
  ['2,5', NaN],
  ['-1', NaN],
])('reads the count "%s" as %s', (typed, count) => {
  expect(readCount(typed)).toBe(count);
});

it('turns the store season on 1 August', () => {
  expect(['2026-07-31', '2026-08-01'].map(storeSeasonOf)).toEqual([2025, 2026]);
});

it('keeps times in UTC, and refuses what is not one', () => {
  expect(instantSchema.parse('2026-05-10T23:30:00-07:00')).toBe(
    '2026-05-11T06:30:00.000Z'
  );
  expect(instantSchema.safeParse('soon').success).toBe(false);
});
