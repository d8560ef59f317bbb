import { z } from 'zod';
import { itemSchema, locationSchema } from './catalogue';
import { idSchema, timestampSchema } from './fields';
import { taskLineSchema } from './line';

export const TASK_TYPES = ['receiving', 'putaway', 'count', 'picking'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const TASK_STATUSES = ['draft', 'open', 'in_progress', 'completed', 'cancelled'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const taskSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  type: z.enum(TASK_TYPES),
  reference: z.string(),
  status: z.enum(TASK_STATUSES),
  /** The assignee holds the lock. */
  assigneeUid: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  createdBy: idSchema,
  createdAt: timestampSchema,
  startedAt: timestampSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  exportedAt: timestampSchema.nullable(),
  source: z.enum(['import', 'manual']),
  /** Rises with each task that the workspace creates. */
  number: z.int(),
  /** Rises whenever the task, its lines, or their items and locations change. */
  revision: z.int(),
  lineCount: z.int(),
  /** Lines that are done, short or over. */
  finishedCount: z.int(),
  /** The file's rows that this task lost to import errors. */
  lostRows: z.array(z.int()),
});
export type Task = z.infer<typeof taskSchema>;

/** All that a device needs to work a task offline. `lines` are in working order. */
export const taskDetailSchema = taskSchema.extend({
  lines: z.array(taskLineSchema),
  items: z.array(itemSchema),
  locations: z.array(locationSchema),
});
export type TaskDetail = z.infer<typeof taskDetailSchema>;
