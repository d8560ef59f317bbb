import { z } from 'zod';
import { idSchema, text, timestampSchema } from '../model/fields';
import { taskLineSchema } from '../model/line';
import { linkSchema, TASK_TYPES } from '../model/task';
import { MAX_BATCH } from './operations';

/** Stock that an entry is about. */
export const attentionLineSchema = taskLineSchema
  .pick({
    sku: true,
    locationCode: true,
    destinationCode: true,
    exceptionReason: true,
    serials: true,
    lots: true,
  })
  .extend({ lineId: idSchema, quantity: z.int(), halfCounted: z.boolean() });
export type AttentionLine = z.infer<typeof attentionLineSchema>;

export const attentionEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(['refused', 'cancelled', 'surplus', 'conflict', 'link', 'expired', 'serial', 'file']),
  createdAt: timestampSchema,
  /** What happened, as a sentence for the supervisor. */
  message: z.string(),
  /** `id` is null when the server does not have the task that a device named. */
  task: z
    .object({ id: idSchema.nullable(), type: z.enum(TASK_TYPES), reference: z.string(), client: z.string() })
    .nullable(),
  member: z.object({ uid: idSchema, displayName: z.string() }).nullable(),
  /** The refused operation. */
  operationId: idSchema.nullable(),
  lines: z.array(attentionLineSchema),
  link: linkSchema.nullable(),
});
export type AttentionEntry = z.infer<typeof attentionEntrySchema>;
export type AttentionKind = AttentionEntry['kind'];

export const attentionCountSchema = z.object({ count: z.int() });

/** Oldest first. `count` is of all pages, and `next` is the `after` of the following one. */
export const attentionPageSchema = attentionCountSchema.extend({
  entries: z.array(attentionEntrySchema),
  next: idSchema.nullable(),
});
export type AttentionPage = z.infer<typeof attentionPageSchema>;

export const settlementSchema = z.object({
  ids: z
    .array(idSchema)
    .min(1, 'Name an entry')
    .max(MAX_BATCH, `Settle at most ${MAX_BATCH} entries at once`),
  /** `apply` puts refused work on its line, or a linked barcode on its item. `discard` only takes it off the list. */
  action: z.enum(['apply', 'discard']),
});
export type Settlement = z.infer<typeof settlementSchema>;

/** A file that a program could not import without asking someone. */
export const fileSetAsideSchema = z.object({
  operationId: idSchema,
  name: text('Name').min(1, 'Name is required'),
  reason: text('Reason', 2_000).min(1, 'Reason is required'),
});
