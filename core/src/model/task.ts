import { z } from 'zod';
import { clientSchema, itemSchema, locationSchema, packSchema } from './catalogue';
import { code, idSchema, timestampSchema } from './fields';
import { taskLineSchema } from './line';

export const TASK_TYPES = ['receiving', 'putaway', 'count', 'picking'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const TASK_STATUSES = ['draft', 'open', 'in_progress', 'completed', 'cancelled'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

/** A barcode that an operator tied to an item. With more than one unit it is a pack. */
export const linkSchema = packSchema.extend({ sku: code('SKU') });
export type Link = z.infer<typeof linkSchema>;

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
  client: clientSchema,
  dueAt: timestampSchema.nullable().default(null),
  /** When operators could first see it. Null on a draft, also after it is cancelled. */
  publishedAt: timestampSchema.nullable().default(null),
  /** When it was last claimed or a line was last confirmed. */
  workedAt: timestampSchema.nullable().default(null),
  /** The WMS has stopped the order, so it cannot be worked. */
  onHold: z.boolean().default(false),
  /** Operators are sent this count with no expected quantities. */
  hidesExpected: z.boolean().default(false),
  /** Lines that are short or over. */
  exceptionCount: z.int().default(0),
  /** The completed task that this one follows up or recounts. */
  followsId: idSchema.nullable().default(null),
  /** The barcode of the tote that a pick was gathered in. */
  tote: z.string().nullable().default(null),
  /** The file's other columns that the supervisor chose to show, such as the customer. */
  details: z.array(z.object({ name: z.string(), value: z.string() })).default([]),
  /** These verify on this task, whether or not a supervisor has approved them yet. */
  links: z.array(linkSchema).default([]),
  /** The uids of the members from whom a supervisor took the task. Only a claim gives it back to them. */
  takenFrom: z.array(idSchema).default([]),
  /** When an import last changed its lines. */
  replannedAt: timestampSchema.nullable().default(null),
});
export type Task = z.infer<typeof taskSchema>;

/** All that a device needs to work a task offline. `lines` are in working order. */
export const taskDetailSchema = taskSchema.extend({
  lines: z.array(taskLineSchema),
  items: z.array(itemSchema),
  locations: z.array(locationSchema),
});
export type TaskDetail = z.infer<typeof taskDetailSchema>;
