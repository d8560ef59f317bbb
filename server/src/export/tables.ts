import type { PastExport } from '@warehouse/core/wire/export';
import type { Generated } from 'kysely';

export interface ExportRow extends Omit<PastExport, 'corrections'> {
  workspaceId: string;
  operationId: string;
  /** Its place among the files of one operation. */
  fileNo: number;
  corrections: string;
  /** The hashes of the file's parts, in order. */
  parts: string;
  asScannedParts: string;
  /** The ids and revisions of its tasks, until they have all been marked as exported. */
  unmarked: string | null;
}

export interface ExportTables {
  exports: ExportRow & { seq: Generated<number> };
  /** Kept by content, so that a program which asks for the same file all day does not fill the disk. */
  exportParts: { hash: string; bytes: Buffer };
  /** When each task was last in a file. Unlike the task's own `exportedAt`, it outlives a reopening. */
  exportedTasks: { id: string; exportedAt: string };
  exportSettings: { workspaceId: string; settings: string };
}
