import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@dahlia/domain/common/refusal';
import type { Table } from '@dahlia/domain/sheets/table';
import type { OutputTab } from '@dahlia/domain/sheets/workbookCells';
import type { XlsxJob } from './xlsxWorker';

const HEAP_MB = 512;
const TSX = import.meta.resolve('tsx/esm/api');

/** A thread does not inherit the loader that runs the server's TypeScript. */
const START = `import(${JSON.stringify(TSX)}).then(tsx => {
  tsx.register();
  return import(${JSON.stringify(new URL('xlsxWorker.ts', import.meta.url))});
})`;

let lastJob: Promise<unknown> = Promise.resolve();

async function run<Result>(job: XlsxJob): Promise<Result> {
  const worker = new Worker(START, {
    eval: true,
    execArgv: [],
    workerData: job,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  try {
    return (await once(worker, 'message'))[0];
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY')
      throw error;
    throw new Refusal(
      'too_large',
      'This workbook has too many cells for the server to hold.'
    );
  } finally {
    await worker.terminate();
  }
}

/** Off the thread that answers requests, and one at a time to bound memory. */
function inWorker<Result>(job: XlsxJob): Promise<Result> {
  const result = lastJob.then(() => run<Result>(job));
  lastJob = result.then(
    () => undefined,
    () => undefined
  );
  return result;
}

/** Null if the bytes are no workbook. */
export const readXlsx = (bytes: Uint8Array) =>
  inWorker<Table[] | null>({ bytes });

export const writeXlsx = (tabs: OutputTab[]) => inWorker<Uint8Array>({ tabs });
