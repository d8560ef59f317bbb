import { z } from 'zod';
import { idSchema, MAX_ROWS, timestampSchema } from '../model/fields';
import { TASK_TYPES, taskSchema } from '../model/task';

export const TOO_MANY_ROWS =
  'An import can have at most 5,000 rows. Split the file, keeping each order in one part';

const cell = z.string().optional();

/** A row of a file, as text. `planImport` judges the cells, so that one bad row does not refuse the rest. */
const importRowSchema = z.object({
  type: cell,
  reference: cell,
  sku: cell,
  location: cell,
  qty: cell,
  destination: cell,
  description: cell,
  barcode: cell,
  serialTracked: cell,
  zoneOrder: cell,
  aisle: cell,
  bay: cell,
  level: cell,
  /** The file's own row number. Without it, rows count from 1 in the order sent. */
  row: z.int32().min(1).optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportField = Exclude<keyof ImportRow, 'row'>;

/** `POST /import` */
export const importRequestSchema = z.object({
  rows: z
    .array(importRowSchema, 'Send the rows as a list')
    .min(1, 'There are no rows to import')
    .max(MAX_ROWS, TOO_MANY_ROWS),
  /** What `5.000` means, where the other quantities do not settle it. */
  decimalMark: z.enum(['.', ',']).optional(),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;
export type DecimalMark = NonNullable<ImportRequest['decimalMark']>;

const importErrorSchema = z.object({ row: z.int(), field: z.string(), message: z.string() });
export type ImportError = z.infer<typeof importErrorSchema>;

export const importResultSchema = z.object({
  /** The tasks created, in the file's order. */
  taskIds: z.array(idSchema),
  /** The lines of those tasks. */
  lineCount: z.int(),
  /** Tasks that were there already and are unchanged. `differs` says that the file has other lines. */
  existing: z.array(
    z.object({ id: idSchema, type: z.enum(TASK_TYPES), reference: z.string(), differs: z.boolean() }),
  ),
  /** One for each row that was skipped. */
  errors: z.array(importErrorSchema),
  newItems: z.int(),
  newLocations: z.int(),
  /** How many of the new locations have no position. */
  unpositionedLocations: z.int(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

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
