import { z } from 'zod';
import { idSchema, timestampSchema } from '../model/fields';
import { settlementSchema } from './attention';
import { lineEntrySchema, scanEventSchema } from './operations';

/** One confirmation or skip of a line, whether or not it still stands. */
export const historyEventSchema = z.object({
  operationId: idSchema,
  memberName: z.string(),
  /** The time of the tap, or of its arrival where that is not known. */
  at: timestampSchema,
  /** Null for an operation that format 1 stored, which kept only its scans. */
  entry: lineEntrySchema.omit({ scanEvents: true, containers: true }).nullable(),
  scanEvents: z.array(scanEventSchema),
  /** It was made without seeing the entry that stood on the line. */
  conflicted: z.boolean(),
  refusal: z.string().nullable(),
  /** What a supervisor did with it after it was refused. */
  settlement: settlementSchema.shape.action.nullable(),
});
export type HistoryEvent = z.infer<typeof historyEventSchema>;

/** The latest events, in the order in which they reached the server. */
export const lineHistorySchema = z.object({ events: z.array(historyEventSchema), hasEarlier: z.boolean() });
export type LineHistory = z.infer<typeof lineHistorySchema>;
