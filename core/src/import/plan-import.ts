import type { ItemInput, LocationInput } from '../model/catalogue';
import { codeKey } from '../model/fields';
import { TASK_TYPES, type TaskType } from '../model/task';
import { hasPosition } from '../task/working-order';
import type { DecimalMark, ImportError, ImportRow } from '../wire/import';
import type { TaskInput } from '../wire/tasks';
import { fillItem } from './existing';
import { IMPORT_FIELDS } from './fields';
import { positionOf } from './position';
import { provenDecimalMark } from './quantity';
import { readRow } from './read-row';
import { taskTypeOf } from './words';

export interface PlannedTask extends TaskInput {
  /** The rows of this task that were skipped as errors. */
  lostRows: number[];
}

/** All in the file's order. Each item and location stands once, and lines spell their codes as they do. */
export interface ImportPlan {
  tasks: PlannedTask[];
  items: ItemInput[];
  locations: LocationInput[];
  errors: ImportError[];
}

interface Heading {
  type: TaskType | undefined;
  reference: string;
}

/** Tasks are the same when their keys are. */
export function taskKey({ type, reference }: Pick<TaskInput, 'type' | 'reference'>): string {
  return `${type}:${codeKey(reference)}`;
}

/** A blank reference continues the task above, and within a task the type need not be repeated. */
function headingOf(row: ImportRow, above: Heading): Heading {
  const reference = row.reference?.trim() || above.reference;
  if (row.type?.trim()) return { type: taskTypeOf(row.type), reference };
  return { type: codeKey(reference) === codeKey(above.reference) ? above.type : undefined, reference };
}

/** What a file's rows ask for. The preview shows this, and the server stores it. */
export function planImport(rows: readonly ImportRow[], decimalMark?: DecimalMark): ImportPlan {
  const mark = decimalMark ?? provenDecimalMark(rows.map((row) => row.qty?.trim() ?? ''));
  const tasks = new Map<string, PlannedTask>();
  const items = new Map<string, ItemInput>();
  const locations = new Map<string, LocationInput>();
  const errors: ImportError[] = [];

  function taskOf(type: TaskType, reference: string): PlannedTask {
    const key = taskKey({ type, reference });
    const task = tasks.get(key) ?? { type, reference, lines: [], lostRows: [] };
    tasks.set(key, task);
    return task;
  }

  function addItem(item: ItemInput): string {
    const key = codeKey(item.sku);
    const filled = fillItem(items.get(key) ?? { ...item, barcodes: [] }, item);
    items.set(key, filled);
    return filled.sku;
  }

  function addLocation(spelling: string, cells: ImportRow): string {
    const key = codeKey(spelling);
    const known = locations.get(key);
    const code = known?.code ?? spelling;
    if (!known || !hasPosition(known)) locations.set(key, { code, barcode: '', ...positionOf(code, cells) });
    return code;
  }

  let heading: Heading = { type: undefined, reference: '' };
  rows.forEach((row, index) => {
    if (IMPORT_FIELDS.every((field) => !row[field]?.trim())) return;
    heading = headingOf(row, heading);
    const read = readRow(row, heading, mark);
    if ('message' in read) {
      const error = { row: row.row ?? index + 1, ...read };
      errors.push(error);
      // With no type to go by, any task of this reference may have lost the row.
      for (const type of heading.type ? [heading.type] : TASK_TYPES) {
        taskOf(type, heading.reference).lostRows.push(error.row);
      }
      return;
    }
    const { locationCode, destinationCode, expectedQty } = read.line;
    taskOf(read.type, heading.reference).lines.push({
      sku: addItem(read.item),
      locationCode: locationCode && addLocation(locationCode, row),
      destinationCode: destinationCode && addLocation(destinationCode, locationCode ? {} : row),
      expectedQty,
    });
  });

  return {
    tasks: [...tasks.values()].filter((task) => task.lines.length > 0),
    items: [...items.values()],
    locations: [...locations.values()],
    errors,
  };
}
