import { z } from 'zod';
import { TASK_TYPES, type TaskType } from '../model/task';
import type { ImportField } from '../wire/import';
import { IMPORT_FIELDS } from './fields';
import { headerMeaning } from './headers';
import type { Table } from './read-table';
import { taskTypeOf } from './words';

/** What a supervisor chose, as opposed to what was guessed. It holds for every file with the same headers. */
export const choicesSchema = z.object({
  /** A field's column, or null for none. */
  columns: z.partialRecord(z.enum(IMPORT_FIELDS), z.int().min(0).nullable()).optional(),
  type: z.enum(TASK_TYPES).optional(),
  /** Whether a code such as `399573.0` is a number that a spreadsheet formatted. */
  plainCodes: z.boolean().optional(),
});
export type Choices = z.infer<typeof choicesSchema>;

export interface Mapping extends Pick<Choices, 'plainCodes'> {
  /** Each field's column, counted from 0. */
  columns: Partial<Record<ImportField, number>>;
  /** For the whole file, when no column gives the type. */
  type: TaskType | undefined;
  /** For the whole file, when no column gives the reference. */
  reference: string;
}

/** A `Type` column may hold "Item", and a `Reference` that starts blank is a note on lines, not their order. */
function holds(field: ImportField, cells: readonly string[], table: Table): boolean {
  if (field === 'type') return [...new Set(cells)].some(taskTypeOf);
  if (field !== 'reference' || cells[0]) return true;
  // In a file that names its task types, or fills the column elsewhere, that blank is an error to list.
  return cells.filter(Boolean).length > cells.length / 2 || guessColumn(table, 'type') !== undefined;
}

function guessColumn(table: Table, field: ImportField): number | undefined {
  const [best, next] = table.headers
    .flatMap((header, column) => {
      const meaning = headerMeaning(header);
      if (meaning?.field !== field) return [];
      return { column, rank: meaning.rank, cells: table.rows.map((row) => row.cells[column] ?? '') };
    })
    .filter(({ cells }) => holds(field, cells, table))
    .sort((a, b) => a.rank - b.rank);
  // Between two columns of one name that disagree, only the file's owner can choose.
  const tied = best && next?.rank === best.rank && next.cells.some((cell, at) => cell !== best.cells[at]);
  return tied ? undefined : best?.column;
}

/** The type is never guessed from the headers: the same order lines can be picked or received. */
export function mappingFor(
  table: Table,
  { columns = {}, type, plainCodes }: Choices,
  reference: string,
): Mapping {
  const columnOf = (field: ImportField): number | undefined =>
    field in columns ? (columns[field] ?? undefined) : guessColumn(table, field);
  return {
    columns: Object.fromEntries(IMPORT_FIELDS.map((field) => [field, columnOf(field)])),
    type,
    reference,
    plainCodes,
  };
}

/** What must still be chosen before the rows can be read, by field. */
export function missingChoices({ columns, type, reference }: Mapping): Partial<Record<ImportField, string>> {
  const needsType = columns.type === undefined && !type;
  const isCount = columns.type === undefined && type === 'count';
  return {
    ...(needsType && { type: 'Choose the type of task' }),
    ...(columns.reference === undefined && !reference.trim() && { reference: 'Enter a reference' }),
    ...(columns.sku === undefined && { sku: 'Choose the SKU column' }),
    ...(columns.qty === undefined && !isCount && { qty: 'Choose the quantity column' }),
  };
}
