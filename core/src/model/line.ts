import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

/** The value that lost when two people changed a line without seeing each other's change. */
export const conflictNoteSchema = z.object({
  confirmedQty: z.int(),
  exceptionReason: z.string().nullable(),
  serials: z.array(z.string()),
  capturedText: z.array(z.string()),
  /** The name of the member who entered it. */
  enteredBy: z.string(),
  updatedAt: timestampSchema,
});
export type ConflictNote = z.infer<typeof conflictNoteSchema>;

export const taskLineSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  lineNo: z.int(),
  sku: z.string(),
  /** Empty when the line has no location. */
  locationCode: z.string(),
  destinationCode: z.string().nullable(),
  /** Null on a blind count. */
  expectedQty: z.int().nullable(),
  confirmedQty: z.int(),
  status: z.enum(['pending', 'done', 'short', 'over', 'skipped']),
  exceptionReason: z.string().nullable(),
  serials: z.array(z.string()),
  /** Entries of the form `field:value`. */
  capturedText: z.array(z.string()),
  /** The uid of the member whose confirmation stands. */
  scannedBy: z.string().nullable(),
  scannedByName: z.string().nullable(),
  updatedAt: timestampSchema,
  /** The confirmation that stands. */
  operationId: z.string().nullable(),
  conflicts: z.array(conflictNoteSchema),
});
export type TaskLine = z.infer<typeof taskLineSchema>;
export type LineStatus = TaskLine['status'];

export function isFinished({ status }: Pick<TaskLine, 'status'>): boolean {
  return status !== 'pending' && status !== 'skipped';
}

export const SCAN_MODES = ['camera', 'bluetooth', 'ocr_single', 'ocr_multi', 'manual'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];
