import { deepEqual } from 'fast-equals';
import { z } from 'zod';
import { idSchema, MAX_CODE_LENGTH, text } from '../model/fields';
import { TASK_STATUSES, TASK_TYPES } from '../model/task';
import { approvalsSchema, cellRulesSchema, importErrorSchema, importRowSchema } from './import';

const FILE_KINDS = ['tasks', 'items', 'locations'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export const MAX_SHOWN_COLUMNS = 10;

const fieldSchema = importRowSchema.keyof().exclude(['row']);
const columnSchema = z.int().min(0);

/** What a supervisor chose about a file, as opposed to what was guessed. */
export const choicesSchema = cellRulesSchema.extend({
  kind: z.enum(FILE_KINDS).optional(),
  sheet: text('Sheet', MAX_CODE_LENGTH).optional(),
  encoding: z
    .enum([
      'utf-8',
      'windows-1252',
      'windows-1250',
      'windows-1254',
      'windows-1257',
      'windows-1251',
      'windows-1253',
      'macintosh',
    ])
    .optional(),
  /** A field's column, counted from 0, or null for none. */
  columns: z.partialRecord(fieldSchema, columnSchema.nullable()).optional(),
  /** The other columns that tasks show as their details. */
  shown: z.array(columnSchema).max(MAX_SHOWN_COLUMNS).optional(),
  /** Whether a code such as `399573.0` is a number that a spreadsheet formatted. */
  plainCodes: z.boolean().optional(),
  /** For the whole file, when no column gives the type. */
  type: z.enum(TASK_TYPES).optional(),
  /** For the whole file, when no column gives the reference. The file's name by default. */
  reference: text('Reference', MAX_CODE_LENGTH).optional(),
  /** Whether a file that goes by its name is the list that an earlier task came from. */
  sameList: z.boolean().optional(),
});
export type Choices = z.infer<typeof choicesSchema>;
export type Encoding = NonNullable<Choices['encoding']>;

/** Later choices win, column by column and status by status. */
export function mergeChoices(earlier: Choices, later: Choices): Choices {
  return {
    ...earlier,
    ...later,
    ...(later.columns && { columns: { ...earlier.columns, ...later.columns } }),
    ...(later.statuses && { statuses: { ...earlier.statuses, ...later.statuses } }),
  };
}

/** Whether choices hold an answer already. */
export function isChosen(answer: Choices, choices: Choices): boolean {
  return deepEqual(mergeChoices(choices, answer), choices);
}

/** Something that a file does not settle by itself. It is open until one of its options is chosen. */
const questionSchema = z.object({
  title: z.string(),
  options: z.array(z.object({ label: z.string(), detail: z.string(), choices: choicesSchema })),
});
export type Question = z.infer<typeof questionSchema>;

const offeredLineSchema = z.object({
  row: z.int(),
  name: z.string(),
  /** As the file has it. */
  qty: z.int().nullable(),
  /** The units of it that completed tasks have confirmed already. */
  done: z.int(),
  /** What `followUp: true` takes: all of `qty`, the part that is not done, or nothing. */
  suggested: z.enum(['all', 'rest', 'none']),
});
export type OfferedLine = z.infer<typeof offeredLineSchema>;

const taskPreviewSchema = z.object({
  /** The task's first row. */
  row: z.int(),
  type: z.enum(TASK_TYPES),
  reference: z.string(),
  client: z.string(),
  /** Of the task that is there already. */
  status: z.enum(TASK_STATUSES).nullable(),
  change: z.enum(['new', 'changed', 'cancelled', 'unchanged']),
  /** Whether the import creates or changes the task without being asked. */
  automatic: z.boolean(),
  /** What the file's statuses do to it, in words. */
  notes: z.array(z.string()),
  /** What can be asked for. */
  offer: approvalsSchema.keyof().nullable(),
  /** What an update would change, in words. */
  differences: z.array(z.string()),
  /** What a follow-up can take. */
  lines: z.array(offeredLineSchema),
});
export type TaskPreview = z.infer<typeof taskPreviewSchema>;

const recordChangesSchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  /** The first of the changed records, with what differs in words. */
  changes: z.array(z.object({ row: z.int(), code: z.string(), differences: z.array(z.string()) })),
});
export type RecordChanges = z.infer<typeof recordChangesSchema>;

/** What importing a file would do. */
const importEffectsSchema = z.object({
  tasks: z.array(taskPreviewSchema),
  /** Of the whole file, to hold against the WMS's own figures. */
  totals: z.object({ lines: z.int(), units: z.int(), unlocatedLines: z.int() }),
  items: recordChangesSchema,
  locations: recordChangesSchema,
  errors: z.array(importErrorSchema),
  errorCount: z.int(),
});
export type ImportEffects = z.infer<typeof importEffectsSchema>;

/** `POST /uploads/:id/preview` */
export const previewSchema = z.object({
  kind: z.enum(FILE_KINDS),
  /** Those of the call, over those that the workspace remembers. */
  choices: choicesSchema,
  /** Some of the choices are those of an earlier file with the same headers. */
  remembered: z.boolean(),
  headers: z.array(z.object({ name: z.string(), example: z.string() })),
  /** Each field's column, chosen or guessed. */
  columns: z.partialRecord(fieldSchema, columnSchema),
  /** For the whole file, when no column gives it. */
  reference: z.string(),
  /** Those that are open, or that the call answers. */
  questions: z.array(questionSchema),
  /** Those that were answered for an earlier file. */
  earlierQuestions: z.array(questionSchema),
  /** Why the file cannot be imported yet. */
  obstacle: z.string().nullable(),
  rowCount: z.int(),
  /** The first rows, as the columns read them. */
  rows: z.array(importRowSchema),
  /** The rows that hold no line of their own, and the numbers of the first of them. */
  passedOver: z.object({ count: z.int(), rows: z.array(z.int()) }),
  /** Null while there is an obstacle. */
  effects: importEffectsSchema.nullable(),
});
export type Preview = z.infer<typeof previewSchema>;

/** `POST /uploads` */
export const uploadSchema = z.object({ id: idSchema });

/** `POST /uploads/:id/import`. The upload's id is the operation's, so an upload is imported once. */
export const uploadImportSchema = approvalsSchema.extend({
  choices: choicesSchema.default({}),
});
export type UploadImport = z.infer<typeof uploadImportSchema>;

/** Choices as a device kept them in format 1, each under its headers in lower case, one to a line. */
export const deviceChoicesSchema = z.array(z.object({ headers: z.string(), choices: choicesSchema })).max(20);
export type DeviceChoices = z.infer<typeof deviceChoicesSchema>;
