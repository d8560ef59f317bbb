import { importResultSchema, type ImportRequest, type ImportResult } from '@warehouse/core/wire/import';
import { FILE_TIMEOUT_MS, json, type Call } from '../http-transport';

export interface ImportCalls {
  importRows(request: ImportRequest): Promise<ImportResult>;
}

export function importCalls(call: Call): ImportCalls {
  return {
    importRows: (body) =>
      call('POST', '/import', json(importResultSchema), { body, timeoutMs: FILE_TIMEOUT_MS }),
  };
}
