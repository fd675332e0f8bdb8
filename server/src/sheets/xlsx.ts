import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@dahlia/domain/common/refusal';
import type { Table } from '@dahlia/domain/sheets/table';
import type { OutputTab } from '@dahlia/domain/sheets/workbookCells';
import type { XlsxJob } from './xlsxWorker';

const HEAP_MB = 512;

/** From source, a thread needs a loader of its own for TypeScript. */
function workerUrl(): URL {
  if (import.meta.url.endsWith('.js'))
    return new URL('xlsxWorker.js', import.meta.url);
  const script = `import { register } from ${JSON.stringify(import.meta.resolve('tsx/esm/api'))};
    register();
    await import(${JSON.stringify(new URL('xlsxWorker.ts', import.meta.url))});`;
  return new URL(`data:text/javascript,${encodeURIComponent(script)}`);
}

let lastJob: Promise<unknown> = Promise.resolve();

async function run<Result>(job: XlsxJob): Promise<Result> {
  const worker = new Worker(workerUrl(), {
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
