import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSheetCount, readYear } from './cells';
import { dayOrderOf, readDay } from './dates';
import { list } from './workbookCells';

test.each([
  '2024-05-14',
  '5/14/24',
  '05/14/2024',
  '14 May 2024',
  'May 14th, 2024',
  '14-MAY-24',
  'Tuesday, May 14, 2024',
  '2024/5/14',
  '45426',
  '2024-05-14T23:30:00-07:00',
  '5/14/2024 12:00 AM',
  '5/14',
])('%s is 14 May 2024', cell => {
  expect(readDay(cell, 'monthFirst', 2024)).toBe('2024-05-14');
});

test.each([
  'May 2024',
  'May 24',
  '2/30/24',
  'mid May',
  '2024',
  '5/14',
  '14/5/24',
])('%s is not guessed to be a day', cell =>
  expect(readDay(cell, 'monthFirst')).toBeUndefined()
);

test('one date can settle the order for a whole file', () => {
  expect(dayOrderOf(['5/6/24', '14.5.2024'])).toEqual({
    order: 'dayFirst',
    isOpen: false,
  });
  expect(dayOrderOf(['5/6/24'])).toEqual({ order: 'monthFirst', isOpen: true });
  expect(dayOrderOf(['5/5/24', '2024-05-06']).isOpen).toBe(false);
  expect(dayOrderOf(['5/14/24', '14/5/24']).isOpen).toBe(true);
});

test('numbers are read, never guessed', () => {
  expect(['1,084', '0', '3.0'].map(readSheetCount)).toEqual([1084, 0, 3]);
  for (const cell of ['2.5', '3?', 'lots', '1.000', '-1'])
    expect(readSheetCount(cell)).toBeUndefined();
  expect(
    ['2024', "'24", '2024/25', '2024-01-01T00:00:00Z'].map(readYear)
  ).toEqual([2024, 2024, 2024, 2024]);
});

test('a list comes back from its cell, whatever its items hold', () => {
  const item = fc.string({ unit: fc.constantFrom(...'a;\\,'), minLength: 1 });
  fc.assert(
    fc.property(fc.array(item), items => {
      expect(list.read(list.write(items)).map(each => each.trim())).toEqual(
        items
      );
    }),
    { seed: 1 }
  );
});
