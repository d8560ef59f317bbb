import { z } from 'zod';
import { idSchema, MAX_CODE_LENGTH, text, timestampSchema } from '../model/fields';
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

/** Without `taskIds`, every completed task in the range. */
const choiceSchema = rangeSchema.safeExtend({
  taskIds: taskIdsSchema.optional(),
  client: text('Client', MAX_CODE_LENGTH).optional(),
  unexported: z.boolean().optional(),
  /** A repeat with the same id gives the same files, whatever has changed since. */
  operationId: idSchema.optional(),
});
export type ExportChoice = z.infer<typeof choiceSchema>;

/** `POST /export`: one CSV file in the standard columns. */
export const csvRequestSchema = choiceSchema.safeExtend({
  /** Adds lot and tracking. */
  captured: z.boolean().optional(),
  /** Adds lot, tracking, expiry and lotQty. */
  lots: z.boolean().optional(),
  /** Leaves out the apostrophes that make the file safe in a spreadsheet. */
  asScanned: z.boolean().optional(),
});
export type CsvRequest = z.infer<typeof csvRequestSchema>;

/** `GET /export`, with commas between the ids. It parses to a `CsvRequest`. */
export const csvQuerySchema = rangeSchema.safeExtend({
  client: choiceSchema.shape.client,
  operationId: choiceSchema.shape.operationId,
  taskIds: z
    .string()
    .transform((ids) => (ids ? ids.split(',') : undefined))
    .pipe(taskIdsSchema.optional())
    .optional(),
  unexported: querySwitch,
  captured: querySwitch,
  lots: querySwitch,
  asScanned: querySwitch,
});

/** `POST /exports`: files as the workspace's settings say. */
export const exportRequestSchema = choiceSchema.safeExtend({
  /** Gives each client's tasks a file of their own. */
  byClient: z.boolean().optional(),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;

export const fileQuerySchema = z.object({ asScanned: querySwitch });

export const FILE_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;
const formatSchema = z.enum(['csv', 'xlsx']);
export type FileFormat = z.infer<typeof formatSchema>;

/** A results file that the server keeps. */
const pastExportSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  createdBy: z.string(),
  format: formatSchema,
  /** Empty unless all its tasks are one client's. */
  client: z.string(),
  taskCount: z.int(),
  /** The references of tasks that were reopened after an earlier file. This file corrects that one. */
  corrections: z.array(z.string()),
  /** In bytes, so that a download that was cut short can be told. */
  size: z.int(),
  /** The size of the file with every value as scanned. Null when that is the same file. */
  asScannedSize: z.int().nullable(),
});
export type PastExport = z.infer<typeof pastExportSchema>;

export function sizeOf(file: Pick<PastExport, 'size' | 'asScannedSize'>, asScanned: boolean = false): number {
  return asScanned ? (file.asScannedSize ?? file.size) : file.size;
}

export const pastExportsSchema = z.object({ exports: z.array(pastExportSchema) });

/** `GET /exports?after=`, latest first. */
export const exportPageSchema = pastExportsSchema.extend({ next: z.string().nullable() });
export type ExportPage = z.infer<typeof exportPageSchema>;

/** `GET /export/tasks?from=&to=&unexported=`. `unexported` keeps only tasks with no `exportedAt`. */
export const exportTasksQuerySchema = rangeSchema.safeExtend({ unexported: querySwitch });
export type ExportTasksQuery = z.infer<typeof exportTasksQuerySchema>;

const exportTaskSchema = taskSchema
  .pick({ id: true, type: true, reference: true, client: true, lineCount: true, exportedAt: true })
  .extend({
    completedAt: timestampSchema,
    /** It has a lot, an expiry or a tracking number. */
    hasCapturedText: z.boolean(),
    /** When an earlier result was exported, if the task has been reopened since. */
    correctsExportAt: timestampSchema.nullable(),
  });
export type ExportTask = z.infer<typeof exportTaskSchema>;

/** The completed tasks to choose from, latest first. */
export const exportTasksSchema = z.object({ tasks: z.array(exportTaskSchema) });
export type ExportTasks = z.infer<typeof exportTasksSchema>;

export const RESULT_FIELDS = ['quantity', 'lot', 'expiry', 'serial'] as const;
export type ResultField = (typeof RESULT_FIELDS)[number];

/** One of the file's columns, counted from 0, or a new one at the end. */
const columnSchema = z.union([z.int().min(0), z.literal('new')]);

/** Where the results go among an imported file's own columns. Null leaves one out. */
const placementSchema = z
  .object({
    quantity: columnSchema,
    lot: columnSchema.nullable(),
    expiry: columnSchema.nullable(),
    serial: columnSchema.nullable(),
    /** A row for each lot or serial, in place of one for the line. */
    rowEach: z.boolean(),
  })
  .refine((placement) => {
    const taken = RESULT_FIELDS.map((field) => placement[field]).filter(
      (column) => typeof column === 'number',
    );
    return new Set(taken).size === taken.length;
  }, 'Two results cannot share a column');
export type Placement = z.infer<typeof placementSchema>;

/** `PUT /export/settings`: how a workspace's results are written. */
export const exportSettingsSchema = z.object({
  format: formatSchema.default('csv'),
  /** The standard columns gain lot, tracking, expiry and lotQty whenever a task has such values. */
  lots: z.boolean().default(true),
  /** By layout id. Tasks that came from these files go back in their own columns. */
  ownColumns: z.record(idSchema, placementSchema).default({}),
});
export type ExportSettings = z.infer<typeof exportSettingsSchema>;

const fileLayoutSchema = z.object({
  id: idSchema,
  headers: z.array(z.string()),
  /** The place among the headers of each import field. */
  columns: z.record(z.string(), z.int()),
  separator: z.string(),
});
export type FileLayout = z.infer<typeof fileLayoutSchema>;

/** The settings, with the kinds of file that the workspace has imported, latest first. */
export const exportSetupSchema = exportSettingsSchema.extend({ layouts: z.array(fileLayoutSchema) });
export type ExportSetup = z.infer<typeof exportSetupSchema>;
