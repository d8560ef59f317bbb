import { z } from 'zod';
import {
  code,
  idSchema,
  MAX_CAPTURED,
  MAX_SERIALS,
  MAX_TEXT_LENGTH,
  quantitySchema,
  text,
  timestampSchema,
} from '../model/fields';
import { conflictNoteSchema, lotSchema, SCAN_MODES, taskLineSchema } from '../model/line';
import { taskSchema } from '../model/task';

export const MAX_SCAN_EVENTS = 500;
export const MAX_BATCH = 200;

export const scanEventSchema = z.object({
  value: z.string().max(MAX_TEXT_LENGTH),
  mode: z.enum(SCAN_MODES),
  result: z.enum(['match', 'mismatch']),
  at: timestampSchema,
});
export type ScanEvent = z.infer<typeof scanEventSchema>;

/** What the operator entered on a line. */
export const lineEntrySchema = z.object({
  confirmedQty: quantitySchema,
  exceptionReason: text('Reason').nullable().default(null),
  serials: z.array(code('Serial')).max(MAX_SERIALS, 'A line can have at most 5,000 serials').default([]),
  lots: z.array(lotSchema).max(MAX_CAPTURED, `A line can have at most ${MAX_CAPTURED} lots`).default([]),
  capturedText: z
    .array(text('Captured text'))
    .max(MAX_CAPTURED, `A line can have at most ${MAX_CAPTURED} captured values`)
    .default([]),
  scanEvents: z.array(scanEventSchema).max(MAX_SCAN_EVENTS).default([]),
  /** The line is left for later, with what was counted so far. */
  skipped: z.boolean().default(false),
});
export type LineEntry = z.infer<typeof lineEntrySchema>;

/** The body of `POST /lines/:id/confirm`. */
export const confirmationSchema = lineEntrySchema.extend({
  operationId: idSchema,
  updatedAt: timestampSchema,
  /** The line's `updatedAt` and `operationId` as the device last saw them. */
  baseUpdatedAt: timestampSchema.nullable().default(null),
  baseOperationId: idSchema.nullable().default(null),
});
export type Confirmation = z.infer<typeof confirmationSchema>;

export const confirmedSchema = z.object({ line: taskLineSchema, conflict: conflictNoteSchema.nullable() });
export type Confirmed = z.infer<typeof confirmedSchema>;

/** One change in a device's queue. The server applies each `operationId` once. */
export const operationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['claim', 'release', 'complete']), operationId: idSchema, taskId: idSchema }),
  confirmationSchema.extend({ kind: z.literal('confirm'), taskId: idSchema, lineId: idSchema }),
]);
export type Operation = z.infer<typeof operationSchema>;

/** The answer of `POST /sync`. Operations apply in order, and a refused one does not stop the rest. */
export const batchResultSchema = z.object({
  /** One for each operation. `refusal` is null when it is applied, now or earlier. */
  results: z.array(z.object({ operationId: idSchema, refusal: z.string().nullable() })),
  /**
   * Each task that the batch named, as it stands now, with the lines that the batch named.
   * A cached copy at `baseRevision` is up to date with these. Any other has to be fetched again.
   */
  updates: z.array(z.object({ task: taskSchema, lines: z.array(taskLineSchema), baseRevision: z.int() })),
  serverTime: timestampSchema,
});
export type BatchResult = z.infer<typeof batchResultSchema>;
