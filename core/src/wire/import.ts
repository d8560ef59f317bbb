import { z } from 'zod';
import { idSchema, MAX_CODE_LENGTH, MAX_ROWS, quantitySchema } from '../model/fields';
import { listOf } from '../model/lists';
import { TASK_STATUSES, TASK_TYPES } from '../model/task';
import { invalid } from './refusal';

export const MAX_FILE_BYTES = 20_000_000;
/** Rows in an item list or a location list. */
export const MAX_LIST_ROWS = 100_000;
export const TOO_MANY_ROWS =
  'An import can have at most 5,000 rows. Split the file, keeping each order in one part';

/** Call this before reading a file into memory. */
export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) throw invalid('file', 'This file is larger than 20 MB. Split it into parts');
}

const cell = z.string().optional();

/** A row of a file, as text. `planImport` judges the cells, so that one bad row does not refuse the rest. */
export const importRowSchema = z.object({
  type: cell,
  reference: cell,
  sku: cell,
  location: cell,
  qty: cell,
  destination: cell,
  lot: cell,
  status: cell,
  due: cell,
  client: cell,
  description: cell,
  barcode: cell,
  caseBarcode: cell,
  caseQty: cell,
  serialTracked: cell,
  zoneOrder: cell,
  aisle: cell,
  bay: cell,
  level: cell,
  sequence: cell,
  /** The file's own row number. Without it, rows count from 1 in the order sent. */
  row: z.int32().min(1).optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportField = Exclude<keyof ImportRow, 'row'>;

export const ROW_STATUSES = ['open', 'onHold', 'cancelled', 'ignored'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** How to read the cells that can mean two things. */
export const cellRulesSchema = z.object({
  /** What `5.000` means. */
  decimalMark: z.enum(['.', ',']).optional(),
  /** What `03/04/2028` means. */
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
  /** Of the due times that name none. The server's own by default. */
  timeZone: z
    .string()
    .max(MAX_CODE_LENGTH)
    .refine(isTimeZone, 'Use a time zone such as Europe/Paris')
    .optional(),
  /** What the WMS's own status words mean. */
  statuses: z.record(z.string().max(MAX_CODE_LENGTH), z.enum(ROW_STATUSES)).optional(),
});
export type CellRules = z.infer<typeof cellRulesSchema>;
export type DecimalMark = NonNullable<CellRules['decimalMark']>;
export type DateOrder = NonNullable<CellRules['dateOrder']>;

/** All the tasks that it can apply to, or those that start on these rows. */
const allOrRows = z.union([z.boolean(), listOf(z.int32(), MAX_ROWS)]).optional();

/** What may happen to tasks that are there already. Nothing here happens unless it is asked for. */
export const approvalsSchema = z.object({
  /** Give open tasks the file's lines, due time and details. */
  update: allOrRows,
  /** Follow up completed tasks with the suggested lines, or with the lines on these rows. */
  followUp: z
    .union([z.boolean(), listOf(z.object({ row: z.int32(), qty: quantitySchema.nullish() }), MAX_ROWS)])
    .optional(),
  /** Make a new task where a cancelled one has the same lines. */
  restore: allOrRows,
});
export type Approvals = z.infer<typeof approvalsSchema>;

/** `POST /import` */
export const importRequestSchema = z.object({
  rows: listOf(importRowSchema, MAX_ROWS, TOO_MANY_ROWS).refine(
    (rows) => rows.length > 0,
    'There are no rows to import',
  ),
  /** A call that repeats an id stores nothing more, and gets the first call's result. */
  operationId: idSchema.optional(),
  ...cellRulesSchema.shape,
  ...approvalsSchema.shape,
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

export const importErrorSchema = z.object({ row: z.int(), field: z.string(), message: z.string() });
export type ImportError = z.infer<typeof importErrorSchema>;

const existingTaskSchema = z.object({
  id: idSchema,
  type: z.enum(TASK_TYPES),
  reference: z.string(),
  client: z.string(),
  /** Before the import. */
  status: z.enum(TASK_STATUSES),
  /** The file still asks for something that the task does not have. */
  differs: z.boolean(),
  /** What the import did. Empty for a task that was left as it was. */
  changes: z.array(z.enum(['updated', 'followedUp', 'cancelled', 'held', 'released'])),
});
export type ExistingTask = z.infer<typeof existingTaskSchema>;

export const importResultSchema = z.object({
  /** The tasks created, follow-ups included, in the file's order. */
  taskIds: z.array(idSchema),
  /** The lines of those tasks. */
  lineCount: z.int(),
  /** The file's tasks that were there already. */
  existing: z.array(existingTaskSchema),
  /** One for each row that was skipped, up to 5,000. */
  errors: z.array(importErrorSchema),
  errorCount: z.int(),
  newItems: z.int(),
  changedItems: z.int(),
  newLocations: z.int(),
  changedLocations: z.int(),
  /** How many of the new locations have no position. */
  unpositionedLocations: z.int(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

/** `GET /imports/:operationId`. The share that is stored, up to 1. */
export const importProgressSchema = z.object({ stored: z.number() });
