import {
  exportTasksSchema,
  type ExportRequest,
  type ExportTasks,
  type ExportTasksQuery,
} from '@warehouse/core/wire/export';
import { csv, FILE_TIMEOUT_MS, json, type Call } from '../http-transport';

export interface ExportCalls {
  listExportTasks(query: ExportTasksQuery): Promise<ExportTasks>;
  /** The CSV file as bytes, since reading it as text would drop a byte order mark. */
  exportResults(request: ExportRequest): Promise<Uint8Array<ArrayBuffer>>;
}

export function exportCalls(call: Call): ExportCalls {
  return {
    listExportTasks: (query) => call('GET', '/export/tasks', json(exportTasksSchema), { query }),
    exportResults: (body) => call('POST', '/export', csv, { body, timeoutMs: FILE_TIMEOUT_MS }),
  };
}
