import {
  exportPageSchema,
  exportSetupSchema,
  exportTasksSchema,
  FILE_TYPES,
  pastExportsSchema,
  sizeOf,
  type ExportPage,
  type ExportRequest,
  type ExportSettings,
  type ExportSetup,
  type ExportTasks,
  type ExportTasksQuery,
  type PastExport,
} from '@warehouse/core/wire/export';
import { FILE_TIMEOUT_MS, id, json, wholeFile, type Call } from '../http-transport';

const setup = json(exportSetupSchema);
const files = json(pastExportsSchema.transform(({ exports }) => exports));

export interface ExportCalls {
  listExportTasks(query: ExportTasksQuery): Promise<ExportTasks>;
  getExportSetup(): Promise<ExportSetup>;
  saveExportSettings(settings: ExportSettings): Promise<ExportSetup>;
  exportTasks(request: ExportRequest): Promise<PastExport[]>;
  listExports(after: string | null): Promise<ExportPage>;
  /** As bytes, since reading it as text would drop a byte order mark. */
  downloadExport(file: PastExport, asScanned: boolean): Promise<Uint8Array<ArrayBuffer>>;
}

export function exportCalls(call: Call): ExportCalls {
  return {
    listExportTasks: (query) => call('GET', '/export/tasks', json(exportTasksSchema), { query }),
    getExportSetup: () => call('GET', '/export/settings', setup),
    saveExportSettings: (body) => call('PUT', '/export/settings', setup, { body }),
    exportTasks: (body) => call('POST', '/exports', files, { body, timeoutMs: FILE_TIMEOUT_MS }),
    listExports: (after) => call('GET', '/exports', json(exportPageSchema), { query: { after } }),
    downloadExport(file, asScanned) {
      const read = wholeFile(FILE_TYPES[file.format], sizeOf(file, asScanned));
      return call('GET', `/exports/${id(file.id)}/file`, read, {
        query: { asScanned },
        timeoutMs: FILE_TIMEOUT_MS,
      });
    },
  };
}
