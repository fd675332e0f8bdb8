import { matchKey } from '../common/text';

/** One sheet as text. Empty rows are kept, so that row numbers hold. */
export interface Table {
  /** Its tab's name. A CSV file has none. */
  name: string;
  rows: string[][];
}

/** How far down a header may stand, under titles and notes. */
export const HEADER_ROWS = 50;

/** How many of a row's cells are headings, or 0 if it cannot be a header. */
export type HeadingCount = (cells: string[]) => number;

export const tidy = (cell = ''): string =>
  cell.normalize().replace(/\s+/g, ' ').trim();

const NOTHING = new Set(['na', 'nan', 'null', 'none', 'unknown']);

/** Blank, a dash, or a word that people write where they know nothing. */
export const saysNothing = (cell: string): boolean =>
  /^[\s\-–—]*$/.test(cell) || NOTHING.has(matchKey(cell));

const TOTAL =
  /^(grand|sub)?(totals?|sum|average)(\d{4}|tubers|plants|varieties|count)?$/;

export const saysTotal = (cell: string): boolean => TOTAL.test(matchKey(cell));

/** The index of the first row with the most headings, or -1. */
export function headerIndexOf(rows: string[][], count: HeadingCount): number {
  const scores = rows.slice(0, HEADER_ROWS).map(count);
  return scores.indexOf(Math.max(1, ...scores));
}

/** The rows under a header, without blank ones and repeats of the header. */
export function* bodyOf(rows: string[][], headerIndex: number) {
  const header = rows[headerIndex]?.map(tidy) ?? [];
  for (const [index, cells] of rows.entries()) {
    if (index <= headerIndex || cells.every(cell => !cell.trim())) continue;
    const isRepeat =
      cells.length === header.length &&
      cells.every((cell, at) => tidy(cell) === header[at]);
    if (!isRepeat) yield { row: index + 1, cells };
  }
}

export const TOO_MANY_CELLS =
  'has more cells than the header. Put quotes around a cell that holds the separator.';

/** Long work yields often, so that whoever runs it can let others in. */
export type Work<Result> = Generator<void, Result>;
