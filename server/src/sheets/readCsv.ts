import { Refusal } from '@dahlia/domain/common/refusal';
import { HEADER_ROWS, type HeadingCount } from '@dahlia/domain/sheets/table';
import Papa from 'papaparse';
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

/** A CSV file's first rows, with the empty ones kept so that numbers hold. */
export function readCsv(
  bytes: Uint8Array,
  headings: HeadingCount,
  mostRows: number
): string[][] {
  const text = textOf(bytes);
  if (text.includes('\0'))
    throw new Refusal(
      'unsupported_type',
      'This file is not a spreadsheet that can be read. Save it as .xlsx or CSV, with no password.'
    );

  const lines = text.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(lines, {
    delimiter: separatorOf(lines.slice(0, 1_000_000), headings),
    preview: mostRows,
  });
  const broken = errors.find(error => error.type === 'Quotes');
  if (broken)
    throw new Refusal(
      'invalid',
      `Row ${(broken.row ?? 0) + 1} has a quotation mark that is not closed.`
    );
  return data;
}
