import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { invalid, Refusal } from '@warehouse/core/wire/refusal';
import { paced } from '../paced';
import { scanWorkbook, WORKBOOK_TOO_LARGE } from './workbook-limits';
import { type Sheet, sheetsAsText, type Workbook } from './workbook-thread';

const THREAD_HEAP_MB = 128;
const THREAD_TIMEOUT_MS = 60_000;

const THREAD = `
  const { parentPort, workerData: { url, workbook } } = require('node:worker_threads');
  (${sheetsAsText})(require('node:module').createRequire(url), workbook).then((sheets) => parentPort.postMessage(sheets));`;

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/**
 * The reader takes a workbook in one unbroken run, and fills memory for one stray cell at the far end of a
 * sheet. In a thread it holds nobody up, its memory has a limit, and all of it is freed afterwards.
 */
async function readInThread(workbook: Workbook): Promise<Sheet[]> {
  const thread = new Worker(THREAD, {
    eval: true,
    execArgv: [],
    workerData: { url: import.meta.url, workbook },
    resourceLimits: { maxOldGenerationSizeMb: THREAD_HEAP_MB, maxYoungGenerationSizeMb: 8 },
  });
  try {
    const [sheets] = await once(thread, 'message', { signal: AbortSignal.timeout(THREAD_TIMEOUT_MS) });
    return sheets;
  } finally {
    await thread.terminate();
  }
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const { hasErrorCells } = await paced(scanWorkbook(bytes));
    return await readInThread({ bytes, hasErrorCells });
  } catch (cause) {
    if (cause instanceof Refusal) throw cause;
    const message =
      (cause as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? WORKBOOK_TOO_LARGE
        : 'This file cannot be read as an .xlsx workbook. Save it again as .xlsx or CSV';
    throw Object.assign(invalid('file', message), { cause });
  }
}
