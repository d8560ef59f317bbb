import { counted, firstFew } from '@warehouse/core/text/words';
import { checkFileSize, importResultSchema, type ImportResult } from '@warehouse/core/wire/import';
import { MAX_TEXT_LENGTH } from '@warehouse/core/model/fields';
import { Refusal } from '@warehouse/core/wire/refusal';
import type { CallServer } from './server-link';

export interface OrderFile {
  name: string;
  bytes: Buffer;
  operationId: string;
}

/** Refusals of the file itself. Any other failure may pass, so the file is tried again. */
const FILE_AT_FAULT = [400, 409, 413, 415, 422];

function leftUndone({ errors, errorCount, existing }: ImportResult): string {
  const differing = existing.filter(({ differs }) => differs).map(({ reference }) => reference);
  const [first] = errors;
  const notes = [
    first && `${counted(errorCount, 'row')} could not be read. Row ${first.row}: ${first.message}`,
    differing.length > 0 && `It has other lines for ${firstFew(differing)}, which may need a follow-up`,
  ].filter(Boolean);
  return notes.length > 0 ? ['The file was imported in part', ...notes].join('. ') : '';
}

/** Imports a file. Where a supervisor has to look at it, it tells the server why, and gives that reason. */
export async function importFile(
  call: CallServer,
  { name, bytes, operationId }: OrderFile,
  followUp: boolean,
): Promise<string> {
  const query = new URLSearchParams({ name, operationId, update: 'true', followUp: String(followUp) });
  let reason: string;
  try {
    // The server hangs up on a file that is too large, which would look like a failure that may pass.
    checkFileSize(bytes.length);
    reason = leftUndone(importResultSchema.parse(await (await call(`/import?${query}`, bytes)).json()));
  } catch (error) {
    if (!(error instanceof Refusal && FILE_AT_FAULT.includes(error.status))) throw error;
    reason = error.message;
  }
  if (reason) await call('/attention/files', { operationId, name, reason: reason.slice(0, MAX_TEXT_LENGTH) });
  return reason;
}
