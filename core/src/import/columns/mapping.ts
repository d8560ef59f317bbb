import { codeKey } from '../../model/fields';
import type { TaskType } from '../../model/task';
import type { ImportField } from '../../wire/import';
import type { Choices, FileKind } from '../../wire/import-preview';
import { isDate } from '../cells/due';
import { taskTypeOf, wordKey } from '../cells/words';
import { FIELDS_OF } from '../fields';
import { cellsOf, type Table } from '../table/read-table';
import { headerMeaning } from './headers';

/** Each field's column, counted from 0. */
export type Columns = Partial<Record<ImportField, number>>;

/** The choices, with a guess wherever none was made. */
export interface Mapping extends Omit<Choices, 'columns'> {
  kind: FileKind;
  columns: Columns;
  reference: string;
}

/** 1, 2, 3 or 10, 20, 30, perhaps starting again with each order. Some gaps are allowed, for deleted lines. */
function areLineNumbers(cells: readonly string[]): boolean {
  const numbers = cells.filter(Boolean).map(Number);
  return [1, 10, 10_000].some((step) => {
    const follows = (number: number, at: number): boolean =>
      number === step || number === numbers[at - 1]! + step;
    const areSmall = numbers.every((number) => number % step === 0 && number / step <= numbers.length + 9);
    return areSmall && numbers.includes(step) && numbers.filter(follows).length >= numbers.length / 2;
  });
}

/** Whether a column's values bear its header out. */
function holds(field: ImportField, column: number, table: Table): boolean {
  const cells = cellsOf(table, column);
  switch (field) {
    // NetSuite's `Type` holds "Inventory Item".
    case 'type':
      return [...new Set(cells)].some(taskTypeOf);
    // SAP's `Item` numbers the lines.
    case 'sku':
      return (
        !/^(item|no$|number$)(?!sku|code)/.test(wordKey(table.headers[column]!)) || !areLineNumbers(cells)
      );
    // A `Due` may be an amount of money.
    case 'due':
      return cells.some(isDate) || !cells.some(Boolean);
    // A `Reference` that starts blank is a note on lines, not their order. In a file that names its task
    // types, or fills the column elsewhere, that blank is an error to list.
    case 'reference':
      return (
        Boolean(cells[0]) ||
        cells.filter(Boolean).length > cells.length / 2 ||
        columnByHeader(table, 'type', 'tasks') !== undefined
      );
    default:
      return true;
  }
}

/** Between columns that have an equal claim and disagree, only the file's owner can choose. */
function soleColumn(table: Table, [first, ...others]: number[]): number | undefined {
  const agree = table.rows.every(({ cells }) => others.every((other) => cells[other] === cells[first!]));
  return agree ? first : undefined;
}

export function columnByHeader(table: Table, field: ImportField, kind: FileKind): number | undefined {
  // A list has each of its records once, so a `Warehouse` that is the same in every row is not the bin.
  const isListed = (kind === 'items' && field === 'sku') || (kind === 'locations' && field === 'location');
  const named = table.headers.flatMap((header, column) => {
    const meaning = headerMeaning(header, kind);
    if (meaning?.field !== field || !holds(field, column, table)) return [];
    const repeats = isListed && new Set(cellsOf(table, column)).size <= table.rows.length / 2;
    return { column, rank: repeats ? Infinity : meaning.rank };
  });
  const best = Math.min(...named.map(({ rank }) => rank));
  return soleColumn(
    table,
    named.filter(({ rank }) => rank === best).map(({ column }) => column),
  );
}

/** The columns that no field reads. */
export function spareColumns({ headers }: Pick<Table, 'headers'>, columns: Columns): number[] {
  const used = new Set(Object.values(columns));
  return [...headers.keys()].filter((column) => !used.has(column));
}

/** The one spare column in which most of the different values pass a test, such as being a known SKU. */
export function columnByValues(
  table: Table,
  columns: Columns,
  test: (key: string) => unknown,
): number | undefined {
  const passing = spareColumns(table, columns).filter((column) => {
    const cells = cellsOf(table, column);
    const keys = [...new Set(cells.filter(Boolean).map(codeKey))];
    return keys.filter(test).length > keys.length / 2 && !areLineNumbers(cells);
  });
  return soleColumn(table, passing);
}

/** The chosen columns, and for the other fields those that the headers name. */
export function columnsFor(table: Table, kind: FileKind, chosen: Choices['columns'] = {}): Columns {
  const taken = new Set(Object.values(chosen));
  const columns: Columns = {};
  for (const field of FIELDS_OF[kind]) {
    const column = field in chosen ? chosen[field] : columnByHeader(table, field, kind);
    const isFree = field in chosen || !taken.has(column!);
    if (typeof column === 'number' && column < table.headers.length && isFree) columns[field] = column;
  }
  // A case barcode is of no use without its quantity, and would make every row an error.
  if (columns.caseQty === undefined && !('caseBarcode' in chosen)) delete columns.caseBarcode;
  return columns;
}

/** A file is a list only when nothing in it could be work: no type, no order, and nothing like a quantity. */
export function guessKind(table: Table): FileKind {
  const { type, reference, qty, sku, location } = columnsFor(table, 'tasks');
  if ([type, reference, qty].some((column) => column !== undefined)) return 'tasks';
  const fits = (kind: FileKind, code: ImportField, signs: ImportField[]): boolean => {
    const columns = columnsFor(table, kind);
    const mayBeQuantities = (column: number): boolean =>
      cellsOf(table, column).every((cell) => /^\d{1,5}([.,]0+)?$/.test(cell));
    return (
      code in columns &&
      signs.some((sign) => sign in columns) &&
      !spareColumns(table, columns).some(mayBeQuantities)
    );
  };
  const placing: ImportField[] =
    location === undefined ? ['aisle', 'bay'] : ['barcode', 'aisle', 'bay', 'sequence'];
  if (sku === undefined) return fits('locations', 'location', placing) ? 'locations' : 'tasks';
  return location === undefined && fits('items', 'sku', ['barcode', 'caseBarcode', 'serialTracked'])
    ? 'items'
    : 'tasks';
}

/**
 * What must still be chosen before the rows can be read. The type is never guessed from the headers, since
 * the same order lines can be picked or received.
 */
export function missingChoice(
  { kind, columns, type, reference }: Mapping,
  types: Set<TaskType | undefined>,
): string | undefined {
  if (kind === 'locations') return columns.location === undefined ? 'Choose the location column' : undefined;
  if (kind === 'tasks' && columns.type === undefined && !type) return 'Choose the type of task';
  if (kind === 'tasks' && columns.reference === undefined && !reference) return 'Enter a reference';
  if (columns.sku === undefined) return 'Choose the SKU column';
  return columns.qty === undefined && [...types].some((found) => found !== 'count')
    ? 'Choose the quantity column'
    : undefined;
}
