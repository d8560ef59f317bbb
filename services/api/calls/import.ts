import {
  importProgressSchema,
  importResultSchema,
  type ImportRequest,
  type ImportResult,
} from '@warehouse/core/wire/import';
import {
  type Choices,
  type DeviceChoices,
  type Preview,
  previewSchema,
  type UploadImport,
  uploadSchema,
} from '@warehouse/core/wire/import-preview';
import { FILE_TIMEOUT_MS as timeoutMs, id, json, nothing, type Call } from '../http-transport';

export interface ImportCalls {
  importRows(request: ImportRequest): Promise<ImportResult>;
  /** Gives the upload's id. */
  uploadFile(name: string, bytes: Uint8Array): Promise<string>;
  previewUpload(uploadId: string, choices: Choices): Promise<Preview>;
  /** A second call for the same upload stores nothing more, and gives the first one's result. */
  importUpload(uploadId: string, request: UploadImport): Promise<ImportResult>;
  /** The share that is stored, up to 1. Refused until the import is accepted. */
  importProgress(uploadId: string): Promise<number>;
  saveImportChoices(entries: DeviceChoices): Promise<void>;
}

export function importCalls(call: Call): ImportCalls {
  return {
    importRows: (body) => call('POST', '/import', json(importResultSchema), { body, timeoutMs }),
    uploadFile: async (name, body) =>
      (await call('POST', '/uploads', json(uploadSchema), { query: { name }, body, timeoutMs })).id,
    previewUpload: (uploadId, body) =>
      call('POST', `/uploads/${id(uploadId)}/preview`, json(previewSchema), { body, timeoutMs }),
    importUpload: (uploadId, body) =>
      call('POST', `/uploads/${id(uploadId)}/import`, json(importResultSchema), { body, timeoutMs }),
    importProgress: async (uploadId) =>
      (await call('GET', `/imports/${id(uploadId)}`, json(importProgressSchema))).stored,
    saveImportChoices: (entries) => call('POST', '/import/choices', nothing, { body: { entries } }),
  };
}
