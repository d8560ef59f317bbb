import { z } from 'zod';
import { clientSchema } from '../model/catalogue';
import {
  code,
  idSchema,
  MAX_CODE_LENGTH,
  MAX_ROWS,
  quantitySchema,
  text,
  timestampSchema,
} from '../model/fields';
import { listOf } from '../model/lists';
import { TASK_STATUSES, TASK_TYPES, taskSchema } from '../model/task';

export const lineInputSchema = z.object({
  sku: code('SKU'),
  locationCode: text('Location', MAX_CODE_LENGTH).default(''),
  destinationCode: code('Destination').nullable().default(null),
  expectedQty: quantitySchema.nullable().default(null),
  expectedLot: code('Lot').nullish(),
});
export type LineInput = z.infer<typeof lineInputSchema>;

export const taskInputSchema = z
  .object({
    type: z.enum(TASK_TYPES),
    reference: code('Reference'),
    client: clientSchema.unwrap().optional(),
    dueAt: timestampSchema.nullish(),
    hidesExpected: z.boolean().optional(),
    lines: listOf(lineInputSchema, MAX_ROWS, 'A task can have at most 5,000 lines').default([]),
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

/** The body of `POST /tasks` and `PUT /tasks/:id`. */
export const taskSaveSchema = taskInputSchema.safeExtend({
  /** A repeat saves to the same task while it is a draft, and only gives it once it is published. */
  operationId: idSchema.optional(),
  publish: z.boolean().optional(),
});
export type TaskSave = z.infer<typeof taskSaveSchema>;

export const taskPatchSchema = z.object({
  status: z.enum(TASK_STATUSES).optional(),
  assigneeUid: idSchema.nullable().optional(),
  dueAt: timestampSchema.nullable().optional(),
  onHold: z.boolean().optional(),
  hidesExpected: z.boolean().optional(),
});
export type TaskPatch = z.infer<typeof taskPatchSchema>;

/** The follow-ups and recounts of a task, oldest first. */
export const followUpsSchema = z.object({ tasks: z.array(taskSchema) });
