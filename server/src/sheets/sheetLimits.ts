import { LIMITS } from '@dahlia/domain/common/limits';
import { Refusal } from '@dahlia/domain/common/refusal';
import { HEADER_ROWS } from '@dahlia/domain/sheets/table';

export const MOST_COLUMNS = 1_000;
export const MOST_ROWS = LIMITS.sheetRows + HEADER_ROWS;
export const MOST_LINE_CHARACTERS = 1_000_000;
/** In a whole workbook, with the blanks above and left of each filled cell. */
export const MOST_CELLS = 20_000_000;

const MESSAGES = {
  rows: `A sheet can have at most ${LIMITS.sheetRows.toLocaleString('en-US')} rows.`,
  columns: 'A sheet can have at most 1,000 columns.',
  characters: 'A row can have at most a million characters.',
  cells: 'This workbook has too many cells for the server to hold.',
  span: 'The sheets of a workbook can span at most 20 million cells. Look for a stray entry far from the rest, or save the sheet as CSV.',
};

export type Excess = keyof typeof MESSAGES;

export const tooMany = (excess: Excess) =>
  new Refusal('too_large', MESSAGES[excess]);
