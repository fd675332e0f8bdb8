import { parentPort, workerData } from 'node:worker_threads';
import type { Table } from '@dahlia/domain/sheets/table';
import type { Excess } from './sheetLimits';
import { excessOf } from './workbookExtent';
import type { ExportJob } from './writeWorkbook';

export type XlsxJob = { bytes: Uint8Array } | ExportJob;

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

async function write(job: ExportJob): Promise<Uint8Array> {
  const { writeWorkbook } = await import('./writeWorkbook');
  return writeWorkbook(job);
}

const job: XlsxJob = workerData;
parentPort?.postMessage(
  await ('bytes' in job ? read(job.bytes).catch(() => null) : write(job))
);
