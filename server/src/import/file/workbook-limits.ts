import type { Steps } from '@warehouse/core/import/steps';
import { MAX_LIST_ROWS } from '@warehouse/core/wire/import';
import { invalid } from '@warehouse/core/wire/refusal';
import { Unzip, UnzipInflate } from 'fflate';

const MAX_UNPACKED_BYTES = 50_000_000;
/** Titles and the header stand above a sheet's rows. */
const MAX_SHEET_ROWS = MAX_LIST_ROWS + 50;
/** Packed data can grow a thousandfold, so it is unpacked this little at a time. */
const PACKED_BYTES_PER_STEP = 4_096;
/** A cell with a value, in a column of three letters or a row of six digits. */
const FAR_CELL = /<c r="(?=[A-Z]{3}|[A-Z]+\d{6})([A-Z]+)(\d+)"[^>/]{0,100}></g;

export const WORKBOOK_TOO_LARGE =
  'This workbook unpacks to over 50 MB, or has a sheet of over 100,000 rows or 500 columns. Save the sheet by itself as CSV';

/** Refuses a workbook that is past the limits, while holding none of its unpacked data. */
export function* scanWorkbook(bytes: Uint8Array): Steps<{ hasErrorCells: boolean }> {
  let declared = 0;
  let unpacked = 0;
  let reachesTooFar = false;
  let hasErrorCells = false;
  const unzip = new Unzip((file) => {
    let xml = '';
    declared += file.originalSize ?? 0;
    file.ondata = (error, data) => {
      if (error) throw error;
      unpacked += data.length;
      // With the end of the part before, in which a tag may have started.
      xml = xml.slice(-200) + Buffer.from(data.buffer, data.byteOffset, data.length).toString('latin1');
      hasErrorCells ||= xml.includes(' t="e"');
      for (const [, column, row] of xml.matchAll(FAR_CELL))
        reachesTooFar ||= column!.length > 2 || Number(row) > MAX_SHEET_ROWS;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += PACKED_BYTES_PER_STEP) {
    const end = start + PACKED_BYTES_PER_STEP;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
    if (Math.max(declared, unpacked) > MAX_UNPACKED_BYTES || reachesTooFar)
      throw invalid('file', WORKBOOK_TOO_LARGE);
    yield;
  }
  return { hasErrorCells };
}
