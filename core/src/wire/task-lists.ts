import { z } from 'zod';
import { code, idSchema, timestampSchema } from '../model/fields';
import { TASK_STATUSES, TASK_TYPES, taskSchema } from '../model/task';

export const MAX_SELECTED = 50_000;

/** The groups of tasks that Today counts. */
export const TASK_GROUPS = ['waiting', 'inProgress', 'done', 'late', 'idle', 'onHold', 'toEmptyBin'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

/** `GET /task-list`: a `TaskFilter`, and what only the server can tell. */
export const taskQuerySchema = z.object({
  type: z.enum(TASK_TYPES).optional(),
  status: z.enum(TASK_STATUSES).optional(),
  mine: z.stringbool().optional(),
  assignee: idSchema.optional(),
  client: code('Client').optional(),
  exceptions: z.stringbool().optional(),
  group: z.enum(TASK_GROUPS).optional(),
  /** Tasks on which this member finished a line today. */
  workedBy: idSchema.optional(),
  /** When today began. The default is midnight UTC. */
  dayStart: timestampSchema.optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;

/** One page, in the order of `compareListed`. */
export const taskPageSchema = z.object({
  tasks: z.array(taskSchema),
  /** The `after` of the next page. */
  next: z.string().nullable(),
  /** A `since` cursor from just before the page was read, so that a device needs no history. */
  cursor: z.string(),
});
export type TaskPage = z.infer<typeof taskPageSchema>;

/** `GET /task-list/ids`: every task that a query matches, up to `MAX_SELECTED`. */
export const selectionSchema = z.object({
  taskIds: z.array(idSchema).max(MAX_SELECTED, 'At most 50,000 tasks can be changed at once'),
});

/** `POST /tasks/moved`: the work that already stands on the unfinished tasks of a selection. */
export const selectionWorkSchema = z.object({ heldCount: z.int(), lineCount: z.int(), units: z.int() });
export type SelectionWork = z.infer<typeof selectionWorkSchema>;

/** `PATCH /tasks` */
export const bulkPatchSchema = selectionSchema.extend({
  status: z.literal('cancelled', 'Many tasks at once can only be cancelled').optional(),
  assigneeUid: idSchema.nullable().optional(),
});
export type BulkPatch = z.infer<typeof bulkPatchSchema>;

export const bulkResultSchema = z.object({
  /** How many tasks now stand as asked. */
  changed: z.int(),
  refused: z.array(z.object({ id: idSchema, reference: z.string(), message: z.string() })),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;
