import { parentPort, workerData } from 'node:worker_threads';
import type { Table } from '@dahlia/domain/sheets/table';
import type { Cell, OutputTab } from '@dahlia/domain/sheets/workbookCells';
import type { Excess } from './sheetLimits';
import { excessOf } from './workbookExtent';

export type XlsxJob = { bytes: Uint8Array } | { tabs: OutputTab[] };

const HEADER_STYLE = {
  fontWeight: 'bold',
  textColor: '#FFFFFF',
  backgroundColor: '#182D49',
  alignVertical: 'center',
  wrap: true,
  height: 32,
} as const;

/** A date cell comes as midnight UTC, whatever the server's time zone. */
const textOf = (cell: unknown): string =>
  cell instanceof Date
    ? (cell.toJSON()?.slice(0, 10) ?? '?')
    : String(cell ?? '');

async function read(bytes: Uint8Array): Promise<Table[] | Excess> {
  const excess = excessOf(bytes);
  if (excess) return excess;
  // Unlike the Node entry, this one unpacks no more than the zip's index states.
  const { default: readFile } = await import('read-excel-file/universal');
  const sheets = await readFile(new Blob([bytes as Uint8Array<ArrayBuffer>]), {
    trim: false,
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map(cells =>
      cells.slice(0, cells.findLastIndex(cell => cell !== null) + 1).map(textOf)
    ),
  }));
}

/** Excel reads "_x0041_" as "A", unless its first underscore is escaped. */
const escaped = (cell: Cell): Cell =>
  typeof cell === 'string'
    ? cell.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    : cell;

async function write(tabs: OutputTab[]): Promise<Uint8Array> {
  const { default: writeFile } = await import('write-excel-file/node');
  const sheets = tabs.map(({ name, columns, rows }) => ({
    sheet: name,
    data: [
      columns.map(({ heading }) => ({ value: heading, ...HEADER_STYLE })),
      ...rows.map(cells => cells.map(escaped)),
    ],
    columns: columns.map(({ width }) => ({ width })),
    dateFormat: 'yyyy-mm-dd',
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    orientation: 'landscape' as const,
  }));
  return writeFile(sheets, { fontFamily: 'Calibri', fontSize: 11 }).toBuffer();
}

const job: XlsxJob = workerData;
parentPort?.postMessage(
  await ('bytes' in job ? read(job.bytes).catch(() => null) : write(job.tabs))
);
