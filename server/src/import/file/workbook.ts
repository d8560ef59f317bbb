import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { invalid, Refusal } from '@warehouse/core/wire/refusal';
import { paced } from '../paced';
import { type Sheet, sheetsAsText, type Workbook } from './sheets-as-text';
import { scanWorkbook, WORKBOOK_TOO_LARGE } from './workbook-limits';

const READER_LIMITS = { timeout: 60_000, maxBuffer: 25_000_000 };
const READER_MEMORY = ['--max-old-space-size=192', '--max-semi-space-size=4'];

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/**
 * The library reads a workbook in one unbroken run, and needs several times its unpacked size for that. In a
 * process of its own it holds nobody up, cannot take the server down, and gives all its memory back.
 */
async function readApart({ bytes, hasErrorCells }: Workbook): Promise<Sheet[]> {
  const script = `
    const load = require('node:module').createRequire(${JSON.stringify(import.meta.url)});
    require('node:stream/consumers').buffer(process.stdin)
      .then((bytes) => (${sheetsAsText})(load, { bytes, hasErrorCells: ${hasErrorCells} }))
      .then((sheets) => process.stdout.write(JSON.stringify(sheets)));`;
  const reading = promisify(execFile)(process.execPath, [...READER_MEMORY, '--eval', script], READER_LIMITS);
  // A reader that ends early breaks this pipe, and `reading` then says why.
  reading.child.stdin!.on('error', () => undefined).end(bytes);
  return JSON.parse((await reading).stdout);
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    return await readApart({ bytes, ...(await paced(scanWorkbook(bytes))) });
  } catch (cause) {
    if (cause instanceof Refusal) throw cause;
    const { signal, code } = cause as ExecFileException;
    const message =
      signal || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER'
        ? WORKBOOK_TOO_LARGE
        : 'This file cannot be read as an .xlsx workbook. Save it again as .xlsx or CSV';
    throw Object.assign(invalid('file', message), { cause });
  }
}
