import { z } from 'zod';
import { clientSchema, itemSchema, locationSchema } from '../model/catalogue';
import {
  code,
  idSchema,
  MAX_CAPTURED,
  MAX_CODE_LENGTH,
  MAX_SERIALS,
  MAX_TEXT_LENGTH,
  quantitySchema,
  text,
  timestampSchema,
} from '../model/fields';
import { conflictNoteSchema, lotSchema, SCAN_MODES, taskLineSchema } from '../model/line';
import { listOf } from '../model/lists';
import { linkSchema, TASK_TYPES, taskSchema } from '../model/task';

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
  serials: listOf(code('Serial'), MAX_SERIALS, 'A line can have at most 5,000 serials').default([]),
  lots: listOf(lotSchema, MAX_CAPTURED, `A line can have at most ${MAX_CAPTURED} lots`).default([]),
  containers: listOf(
    code('Container'),
    MAX_SERIALS,
    'A line can have at most 5,000 pallet or carton numbers',
  ).default([]),
  /** Where a put away's stock went, if that is not the line's destination. */
  destinationCode: code('Destination').nullable().default(null),
  capturedText: listOf(
    text('Captured text'),
    MAX_CAPTURED,
    `A line can have at most ${MAX_CAPTURED} captured values`,
  ).default([]),
  scanEvents: listOf(scanEventSchema, MAX_SCAN_EVENTS).default([]),
  /** The line is left for later, with what was counted so far. */
  skipped: z.boolean().default(false),
});
export type LineEntry = z.infer<typeof lineEntrySchema>;

/**
 * The line as the device showed it. An entry is checked against the quantity that the operator saw,
 * and the rest describes the work to a supervisor when the server no longer has the line.
 */
const seenSchema = z.object({
  type: z.enum(TASK_TYPES),
  reference: code('Reference'),
  client: clientSchema,
  sku: code('SKU'),
  locationCode: text('Location', MAX_CODE_LENGTH),
  expectedQty: quantitySchema.nullable(),
});

/** The body of `POST /lines/:id/confirm`. */
export const confirmationSchema = lineEntrySchema.extend({
  operationId: idSchema,
  updatedAt: timestampSchema,
  /** The line's `updatedAt` and `operationId` as the device last saw them. */
  baseUpdatedAt: timestampSchema.nullable().default(null),
  baseOperationId: idSchema.nullable().default(null),
  seen: seenSchema.nullable().default(null),
});
export type Confirmation = z.infer<typeof confirmationSchema>;

export const confirmedSchema = z.object({ line: taskLineSchema, conflict: conflictNoteSchema.nullable() });
export type Confirmed = z.infer<typeof confirmedSchema>;

const onTask = z.object({ operationId: idSchema, taskId: idSchema });

/** One entry in a device's queue. The server applies each `operationId` once. */
export const operationSchema = z.discriminatedUnion('kind', [
  onTask.extend({ kind: z.enum(['claim', 'release']) }),
  confirmationSchema.extend({ kind: z.literal('confirm'), taskId: idSchema, lineId: idSchema }),
  onTask.extend({
    kind: z.literal('addLine'),
    /** Made by the device, so that it can confirm the line while offline. */
    lineId: idSchema,
    /** An item's SKU, or a code that the workspace does not know. */
    sku: code('SKU'),
    locationCode: text('Location', MAX_CODE_LENGTH).default(''),
    /** On a put away, the line that did not fit its bin, and how many of its units the new line takes over. */
    split: z
      .object({ fromId: idSchema, quantity: quantitySchema.min(1) })
      .nullable()
      .default(null),
  }),
  onTask.extend({ kind: z.literal('link'), ...linkSchema.shape }),
  onTask.extend({ kind: z.literal('tote'), tote: code('Tote').nullable() }),
  onTask.extend({
    kind: z.literal('complete'),
    /** The time of the tap. */
    completedAt: timestampSchema.nullable().default(null),
  }),
]);
export type Operation = z.infer<typeof operationSchema>;
export type OperationOf<Kind extends Operation['kind']> = Extract<Operation, { kind: Kind }>;

type Stamp = 'operationId' | 'updatedAt' | 'baseUpdatedAt' | 'baseOperationId' | 'seen' | 'completedAt';
type WithoutStamps<T> = T extends unknown ? Omit<T, Stamp> : never;

/** An operation before the device gives it an id and stamps. Fields that have a default can be left out. */
export type NewOperation = WithoutStamps<z.input<typeof operationSchema>>;

/** A task as it stands after a batch, with the lines that the batch named. */
export const taskUpdateSchema = z.object({
  task: taskSchema,
  /** A line that the cached copy lacks is new to it. */
  lines: z.array(taskLineSchema),
  /** The records that the batch brought into the task, by an added line or another destination. */
  items: z.array(itemSchema).default([]),
  locations: z.array(locationSchema).default([]),
  /** A cached copy at this revision is up to date with the update. Any other has to be fetched again, so 0 means all. */
  baseRevision: z.int(),
});
export type TaskUpdate = z.infer<typeof taskUpdateSchema>;

/** The answer of `POST /sync`. Operations apply in order, and a refused one does not stop the rest. */
export const batchResultSchema = z.object({
  /** One for each operation. `refusal` is null when it is applied, now or earlier. */
  results: z.array(z.object({ operationId: idSchema, refusal: z.string().nullable() })),
  /** One for each task that the batch named. */
  updates: z.array(taskUpdateSchema),
  /** Sent back in `seen`, it lets a server that was restored from a backup say so. */
  cursor: z.string(),
  serverTime: timestampSchema,
});
export type BatchResult = z.infer<typeof batchResultSchema>;
