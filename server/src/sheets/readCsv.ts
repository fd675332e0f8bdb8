import { Refusal } from '@dahlia/domain/common/refusal';
import { HEADER_ROWS, type HeadingCount } from '@dahlia/domain/sheets/table';
import Papa from 'papaparse';
import {
  MOST_COLUMNS,
  MOST_LINE_CHARACTERS,
  MOST_ROWS,
  tooMany,
} from './sheetLimits';
import { textOf } from './textOf';

const SEPARATORS = [',', ';', '\t', '|'];

/** A title misleads Papa's own guess, and so do semicolons between colors. */
function separatorOf(text: string, headings: HeadingCount): string {
  const scores = SEPARATORS.map(delimiter =>
    Math.max(
      0,
      ...Papa.parse<string[]>(text, {
        delimiter,
        preview: HEADER_ROWS,
      }).data.map(cells => headings(cells.slice(0, 100)))
    )
  );
  const best = Math.max(1, ...scores);
  return SEPARATORS[scores.indexOf(best)] ?? '';
}

/** A row is split whole, so its length is checked first. */
function hasOverlongLine(text: string): boolean {
  for (let start = 0; text.length - start > MOST_LINE_CHARACTERS;) {
    const end = text.lastIndexOf('\n', start + MOST_LINE_CHARACTERS);
    if (end < start) return true;
    start = end + 1;
  }
  return false;
}

/** A CSV file's rows, with the empty ones kept so that numbers hold. */
export function readCsv(bytes: Uint8Array, headings: HeadingCount): string[][] {
  const text = textOf(bytes);
  if (text.includes('\0'))
    throw new Refusal(
      'unsupported_type',
      'This file is not a spreadsheet that can be read. Save it as .xlsx or CSV, with no password.'
    );

  const lines = text.replace(/\r\n?/g, '\n');
  if (hasOverlongLine(lines)) throw tooMany('characters');

  const rows: string[][] = [];
  Papa.parse<string[]>(lines, {
    delimiter: separatorOf(lines.slice(0, 1_000_000), headings),
    // Fast mode splits the whole file before it gives the first row.
    fastMode: false,
    step({ data: cells, errors }) {
      if (errors.some(error => error.type === 'Quotes'))
        throw new Refusal(
          'invalid',
          `Row ${rows.length + 1} has a quotation mark that is not closed.`
        );
      if (cells.length > MOST_COLUMNS) throw tooMany('columns');
      const filled = cells.slice(0, cells.findLastIndex(Boolean) + 1);
      if (rows.push(filled) > MOST_ROWS) throw tooMany('rows');
    },
  });
  return rows;
}
