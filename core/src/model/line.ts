import { z } from 'zod';
import { idSchema, MAX_CODE_LENGTH, quantitySchema, text, timestampSchema } from './fields';

/** The units of a line that share a lot and an expiry. `lot` is empty where the label gives only an expiry. */
export const lotSchema = z.object({
  lot: text('Lot', MAX_CODE_LENGTH),
  expiry: z.iso.date('Use a date such as 2028-03-31').nullable().default(null),
  quantity: quantitySchema,
});
export type Lot = z.infer<typeof lotSchema>;

/** The value that lost when two people changed a line without seeing each other's change. */
export const conflictNoteSchema = z.object({
  confirmedQty: z.int(),
  exceptionReason: z.string().nullable(),
  serials: z.array(z.string()),
  lots: z.array(lotSchema).default([]),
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
  /** Where a put away's stock goes, or went. */
  destinationCode: z.string().nullable(),
  /** The list's destination, when the stock went to another. */
  plannedDestinationCode: z.string().nullable().default(null),
  /** The lot that the list asks for. */
  expectedLot: z.string().nullable().default(null),
  /** The line is not on the list: an operator added it, or the list dropped it and it has work on it. */
  added: z.boolean().default(false),
  /** The put-away line whose rest this is. The two share the quantity that the list gave. */
  splitFromId: idSchema.nullable().default(null),
  /** Null on a blind count. */
  expectedQty: z.int().nullable(),
  confirmedQty: z.int(),
  /** A pending line has a quantity when the list asked for more after it was confirmed. */
  status: z.enum(['pending', 'done', 'short', 'over', 'skipped']),
  exceptionReason: z.string().nullable(),
  serials: z.array(z.string()),
  /** Units that carry no lot or expiry stand in none of these. */
  lots: z.array(lotSchema).default([]),
  /** The pallet and carton numbers (SSCCs) that were counted on this line. */
  containers: z.array(z.string()).default([]),
  /** Entries of the form `field:value`, with one for each lot. */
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

export function isException({ status }: Pick<TaskLine, 'status'>): boolean {
  return status === 'short' || status === 'over';
}

export const SCAN_MODES = ['camera', 'bluetooth', 'ocr_single', 'ocr_multi', 'manual'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];
