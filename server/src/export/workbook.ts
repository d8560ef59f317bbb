import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { Cell } from '@warehouse/core/export/table';

/** The library builds a workbook in one unbroken run, which takes seconds, so it gets a thread of its own. */
const THREAD = `
  const { parentPort, workerData: { library, rows } } = require('node:worker_threads');
  require(library)(rows).toBuffer().then((bytes) => parentPort.postMessage(bytes));`;

/** Strings become text cells, which keep leading zeros and never run as formulas. */
export async function writeWorkbook(rows: Cell[][]): Promise<Buffer> {
  const library = createRequire(import.meta.url).resolve('write-excel-file/node');
  const [bytes] = await once(
    new Worker(THREAD, { eval: true, execArgv: [], workerData: { library, rows } }),
    'message',
  );
  return Buffer.from(bytes);
}
