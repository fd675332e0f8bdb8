import { LIMITS } from '@dahlia/domain/common/limits';
import { Refusal } from '@dahlia/domain/common/refusal';
import {
  headerIndexOf,
  type HeadingCount,
  type Table,
} from '@dahlia/domain/sheets/table';
import { unzipSync } from 'fflate';
import { readCsv } from './readCsv';
import { MOST_COLUMNS, MOST_ROWS, tooMany } from './sheetLimits';
import { readXlsx } from './xlsx';

const megabytes = (bytes: number) => `${bytes / 1024 ** 2} MB`;

export const fileTooLarge = () =>
  new Refusal(
    'too_large',
    `A spreadsheet can be at most ${megabytes(LIMITS.sheetBytes)}.`,
    'file'
  );

const notAWorkbook = () =>
  new Refusal(
    'unsupported_type',
    'This file is damaged, or is not an Excel workbook. Save it as .xlsx or CSV, and try again.'
  );

const isZip = (bytes: Uint8Array) =>
  Buffer.from(bytes.subarray(0, 4)).toString('latin1') === 'PK\x03\x04';

/** From the zip's index. Unpacking never goes past the sizes that it states. */
function unpackedSizeOf(bytes: Uint8Array): number {
  let size = 0;
  try {
    unzipSync(bytes, {
      filter: ({ originalSize }) => {
        size += originalSize;
        return false;
      },
    });
  } catch {
    throw notAWorkbook();
  }
  return size;
}

async function readWorkbook(bytes: Uint8Array): Promise<Table[]> {
  if (unpackedSizeOf(bytes) > LIMITS.sheetUnpackedBytes)
    throw new Refusal(
      'too_large',
      `A workbook can be at most ${megabytes(LIMITS.sheetUnpackedBytes)} unpacked.`
    );
  const tables = await readXlsx(bytes);
  if (!tables) throw notAWorkbook();
  if (typeof tables === 'string') throw tooMany(tables);
  return tables;
}

function refuseOversize({ rows }: Table, headings: HeadingCount): void {
  if (rows.some(cells => cells.length > MOST_COLUMNS)) throw tooMany('columns');
  const first = Math.max(0, headerIndexOf(rows, headings)) + 1;
  const beyond = rows.slice(first + LIMITS.sheetRows);
  if (rows.length > MOST_ROWS || beyond.some(cells => cells.some(Boolean)))
    throw tooMany('rows');
}

/** The cells of a CSV or .xlsx file, for a garden or for the Library. */
export async function readTables(
  bytes: Uint8Array,
  headings: HeadingCount
): Promise<Table[]> {
  if (bytes.length > LIMITS.sheetBytes) throw fileTooLarge();
  const tables = isZip(bytes)
    ? await readWorkbook(bytes)
    : [{ name: '', rows: readCsv(bytes, headings) }];
  for (const table of tables) refuseOversize(table, headings);
  return tables;
}
