import { z } from 'zod';
import { idSchema, MAX_ROWS } from '../model/fields';
import { TASK_TYPES } from '../model/task';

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
