import { Refusal } from '@dahlia/domain/common/refusal';
import Papa from 'papaparse';

/** How far down a header may stand, under titles and notes. */
export const HEADER_ROWS = 50;
const SEPARATORS = [',', ';', '\t', '|'];

/** How many of a row's cells are column headings. */
type HeadingCount = (cells: string[]) => number;

/** Semicolons also part a variety's colors, so only the header can tell. */
function separatorOf(text: string, headings: HeadingCount): string {
  const scores = SEPARATORS.map(delimiter =>
    Math.max(
      0,
      ...Papa.parse<string[]>(text, {
        delimiter,
        preview: HEADER_ROWS,
      }).data.map(headings)
    )
  );
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** A CSV file's cells, row by row, with its empty rows kept so numbers hold. */
export function readCsvRows(
  bytes: Uint8Array,
  headings: HeadingCount
): string[][] {
  const text = new TextDecoder().decode(bytes);
  if (/[\0\uFFFD]/.test(text))
    throw new Refusal(
      'unsupported_type',
      'This file is not UTF-8 text. Save it as "CSV UTF-8" and try again.'
    );

  const lines = text.replace(/\r\n?/g, '\n');
  const delimiter = separatorOf(lines, headings);
  const { data, errors } = Papa.parse<string[]>(lines, { delimiter });
  const broken = errors.find(error => error.type === 'Quotes');
  if (broken)
    throw new Refusal(
      'invalid',
      `Row ${(broken.row ?? 0) + 1} has a quotation mark that is not closed.`
    );
  return data;
}
