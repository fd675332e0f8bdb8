import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Table } from '@dahlia/domain/sheets/table';
import { MINUTE_MS } from '../platform/clock';
import { asLargeJob } from '../platform/largeJobs';
import { type Excess, tooMany } from './sheetLimits';
import type { ExportJob } from './writeWorkbook';
import type { XlsxJob } from './xlsxWorker';

const HEAP_MB = 512;
/** Others wait for their turn meanwhile. */
const MOST_MS = 2 * MINUTE_MS;

/** From source, a thread needs a loader of its own for TypeScript. */
function workerUrl(): URL {
  if (import.meta.url.endsWith('.js'))
    return new URL('xlsxWorker.js', import.meta.url);
  const script = `import { register } from ${JSON.stringify(import.meta.resolve('tsx/esm/api'))};
    register();
    await import(${JSON.stringify(new URL('xlsxWorker.ts', import.meta.url))});`;
  return new URL(`data:text/javascript,${encodeURIComponent(script)}`);
}

async function run<Result>(job: XlsxJob): Promise<Result> {
  const worker = new Worker(workerUrl(), {
    execArgv: [],
    workerData: job,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  try {
    const signal = AbortSignal.timeout(MOST_MS);
    return (await once(worker, 'message', { signal }))[0];
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const isTooMuch =
      code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR';
    throw isTooMuch ? tooMany('cells') : error;
  } finally {
    await worker.terminate();
  }
}

/** Off the thread that answers requests. */
const inWorker = <Result>(job: XlsxJob) => asLargeJob(() => run<Result>(job));

/** Null if the bytes are no workbook. */
export const readXlsx = (bytes: Uint8Array) =>
  inWorker<Table[] | Excess | null>({ bytes });

export const writeXlsx = (job: ExportJob) => inWorker<Uint8Array>(job);
