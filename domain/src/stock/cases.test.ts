import { describe, expect, it } from 'vitest';
import { stockFiguresSchema } from './figures';
import cases from './testing/cases.json';
import { stockOn } from './testing/entries';

describe('worked cases', () => {
  it.each(cases)('$name', ({ on, entries, expect: expected }) => {
    const figures = stockFiguresSchema.parse(stockOn(on, ...entries));
    expect(figures).toEqual({ ...figures, ...expected });
  });
});
