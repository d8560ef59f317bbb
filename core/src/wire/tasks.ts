import { z } from 'zod';
import {
  code,
  idSchema,
  MAX_CODE_LENGTH,
  MAX_ROWS,
  quantitySchema,
  text,
  timestampSchema,
} from '../model/fields';
import { TASK_STATUSES, TASK_TYPES, taskSchema } from '../model/task';

export const lineInputSchema = z.object({
  sku: code('SKU'),
  locationCode: text('Location', MAX_CODE_LENGTH).default(''),
  destinationCode: code('Destination').nullable().default(null),
  expectedQty: quantitySchema.nullable().default(null),
});
export type LineInput = z.infer<typeof lineInputSchema>;

/** A draft, as `POST /tasks` and `PUT /tasks/:id` take it. */
export const taskInputSchema = z
  .object({
    type: z.enum(TASK_TYPES),
    reference: code('Reference'),
    lines: z.array(lineInputSchema).max(MAX_ROWS, 'A task can have at most 5,000 lines').default([]),
  })
  .superRefine(({ type, lines }, context) => {
    if (type === 'count') return;
    lines.forEach((line, index) => {
      if (line.expectedQty !== null) return;
      const message = 'Quantity is required. Only a count can leave it blank';
      context.addIssue({ code: 'custom', path: ['lines', index, 'expectedQty'], message });
    });
  });
export type TaskInput = z.infer<typeof taskInputSchema>;

export const taskPatchSchema = z.object({
  status: z.enum(TASK_STATUSES).optional(),
  assigneeUid: idSchema.nullable().optional(),
});
export type TaskPatch = z.infer<typeof taskPatchSchema>;

/** `GET /tasks?since=`: what changed after a cursor, oldest change first. */
export const taskChangesSchema = z.object({
  tasks: z.array(taskSchema),
  deletedIds: z.array(idSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
});
export type TaskChanges = z.infer<typeof taskChangesSchema>;

/** `GET /task-list?type=&status=&mine=&after=`: one page, in the order of `compareListed`. */
export const taskPageSchema = z.object({
  tasks: z.array(taskSchema),
  /** The `after` of the next page. */
  next: z.string().nullable(),
  /** A `since` cursor from just before the page was read, so that a device needs no history. */
  cursor: z.string(),
});
export type TaskPage = z.infer<typeof taskPageSchema>;
