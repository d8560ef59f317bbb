import { z } from 'zod';
import { idSchema, timestampSchema } from '../model/fields';
import { taskSchema } from '../model/task';

const MAX_EXPORT_TASKS = 50_000;

/** One end of a range, which includes it, as a UTC instant. A plain date is that whole day in UTC. */
function rangeEnd(timeOfDay: string) {
  return z
    .union(
      [z.literal(''), z.iso.date(), timestampSchema],
      'Use a date such as 2027-01-31, or an ISO 8601 time',
    )
    .transform((value) =>
      value ? new Date(value.includes('T') ? value : `${value}T${timeOfDay}Z`).toISOString() : undefined,
    )
    .optional();
}

/** Bounds on `completedAt`. */
const rangeSchema = z
  .object({ from: rangeEnd('00:00:00.000'), to: rangeEnd('23:59:59.999') })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The range ends before it starts',
  });

const taskIdsSchema = z.array(idSchema).max(MAX_EXPORT_TASKS, 'An export can name at most 50,000 tasks');
const querySwitch = z.stringbool({ falsy: ['false', '0', ''], truthy: ['true', '1'] }).optional();

/** `POST /export`. Without `taskIds`, every completed task in the range. `captured` adds lot and tracking. */
export const exportRequestSchema = rangeSchema.safeExtend({
  taskIds: taskIdsSchema.optional(),
  captured: z.boolean().optional(),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;

/** `GET /export?from=&to=&taskIds=&captured=`, with commas between the ids. It parses to an `ExportRequest`. */
export const exportQuerySchema = rangeSchema.safeExtend({
  taskIds: z
    .string()
    .transform((ids) => (ids ? ids.split(',') : undefined))
    .pipe(taskIdsSchema.optional())
    .optional(),
  captured: querySwitch,
});

/** `GET /export/tasks?from=&to=&unexported=`. `unexported` keeps only tasks with no `exportedAt`. */
export const exportTasksQuerySchema = rangeSchema.safeExtend({ unexported: querySwitch });
export type ExportTasksQuery = z.infer<typeof exportTasksQuerySchema>;

const exportTaskSchema = taskSchema
  .pick({ id: true, type: true, reference: true, lineCount: true, exportedAt: true })
  .extend({ completedAt: timestampSchema, hasCapturedText: z.boolean() });
export type ExportTask = z.infer<typeof exportTaskSchema>;

/** The completed tasks to choose from, latest first. */
export const exportTasksSchema = z.object({ tasks: z.array(exportTaskSchema) });
export type ExportTasks = z.infer<typeof exportTasksSchema>;
