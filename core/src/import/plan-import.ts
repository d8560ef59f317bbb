import { codeKey } from '../model/fields';
import { type Task, TASK_TYPES, type TaskType } from '../model/task';
import type { CellRules, ImportError, ImportRow } from '../wire/import';
import type { LineInput } from '../wire/tasks';
import { dueReader, provenDateOrder } from './cells/due';
import { type Fault, fault, optionalFault, textFault } from './cells/faults';
import { provenDecimalMark } from './cells/quantity';
import { codesIn, readLine } from './cells/read-line';
import { type ItemEntry, type LocationEntry, readItem, valueIn } from './cells/read-records';
import { statusReader, taskTypeOf } from './cells/words';
import { IMPORT_FIELDS } from './fields';
import { POSITION_FIELDS, positionOf } from './position';
import type { Steps } from './steps';

export interface PlannedLine extends LineInput {
  row: number;
}

/** One order as a file has it. A field that is left out is one of which the file says nothing. */
export interface PlannedTask extends Pick<Task, 'type' | 'reference' | 'client' | 'lostRows'> {
  /** Its first row. */
  row: number;
  lines: PlannedLine[];
  /** The lines whose status is cancelled, with no quantities. */
  cancelled: LineInput[];
  /** Some of its rows were skipped, so a stored line that the file lacks may still be wanted. */
  partial: boolean;
  dueAt?: string;
  onHold?: boolean;
  details?: Task['details'];
}

export interface OnRow<Entry> {
  row: number;
  entry: Entry;
}

/** All in the file's order. An item or a location stands once for each row that names it. */
export interface ImportPlan {
  tasks: PlannedTask[];
  items: OnRow<ItemEntry>[];
  locations: OnRow<LocationEntry>[];
  errors: ImportError[];
}

/** The cells that an order's first row may give for the rows under it. */
interface Heading {
  type: TaskType | undefined;
  reference: string;
  client: string;
  status: string | undefined;
}

/** Tasks are the same when their keys are. */
export function taskKey({ type, reference, client }: Pick<Task, 'type' | 'reference' | 'client'>): string {
  return [type, codeKey(reference), codeKey(client)].join('\0');
}

/** A blank reference continues the task above, and within a task the type need not be repeated. */
function headingOf(row: ImportRow, above: Heading): Heading {
  const reference = row.reference?.trim();
  const isSameOrder = !reference || codeKey(reference) === codeKey(above.reference);
  const typeAbove = isSameOrder ? above.type : undefined;
  const type = row.type?.trim() ? taskTypeOf(row.type) : typeAbove;
  const client = row.client?.trim() ?? '';
  return reference
    ? { type, reference, client, status: row.status }
    : { ...above, type, client: client || above.client };
}

/** The different quantities that some rows have. */
export function quantityCells(rows: readonly ImportRow[]): Set<string> {
  const cells = new Set<string>();
  for (const { qty, caseBarcode, caseQty } of rows) {
    if (qty) cells.add(qty.trim());
    if (caseBarcode && caseQty) cells.add(caseQty.trim());
  }
  return cells;
}

export function dueCells(rows: readonly ImportRow[]): Set<string> {
  return new Set(rows.filter(({ due }) => due).map(({ due }) => due!.trim()));
}

/** What a file's rows ask for. `refused` has the rows, by number, that the catalogue cannot take. */
export function* planImport(
  rows: readonly ImportRow[],
  rules: CellRules = {},
  refused: ReadonlyMap<number, Fault> = new Map(),
): Steps<ImportPlan> {
  const mark = rules.decimalMark ?? provenDecimalMark(quantityCells(rows));
  const readDue = dueReader(rules.dateOrder ?? provenDateOrder(dueCells(rows)), rules.timeZone);
  const statusOf = statusReader(rules.statuses);
  const tasks = new Map<string, PlannedTask>();
  const plan: ImportPlan = { tasks: [], items: [], locations: [], errors: [] };

  function taskOf(type: TaskType, { reference, client }: Heading, row: number): PlannedTask {
    const key = taskKey({ type, reference, client });
    const task = tasks.get(key) ?? {
      type,
      reference,
      client,
      row,
      lines: [],
      cancelled: [],
      lostRows: [],
      partial: false,
    };
    tasks.set(key, task);
    return task;
  }

  function addLine(task: PlannedTask, cells: ImportRow, row: number): Fault | undefined {
    const item = readItem(cells, task.client, mark);
    if ('message' in item) return item;
    const line = readLine(cells, task.type, mark);
    if ('message' in line) return line;
    const dueCell = valueIn(cells.due);
    const due = dueCell ? readDue(dueCell) : undefined;
    if (typeof due === 'string') return fault('due', dueCell, due);
    if (refused.has(row)) return refused.get(row);

    // A task is due when its earliest line is.
    if (due && (!task.dueAt || due.toISOString() < task.dueAt)) task.dueAt = due.toISOString();
    task.lines.push({ ...line, row });
    plan.items.push({ row, entry: item });
    // The position columns are about the row's location, or about its destination if it has only that.
    const isPlaced = POSITION_FIELDS.some((field) => cells[field]);
    const [placed, other] = [line.locationCode, line.destinationCode].filter(Boolean);
    if (placed)
      plan.locations.push({ row, entry: { code: placed, ...(isPlaced && positionOf(placed, cells)) } });
    if (other) plan.locations.push({ row, entry: { code: other } });
    return undefined;
  }

  function addRow(heading: Heading, cells: ImportRow, row: number): Fault | undefined {
    const { type, reference, client } = heading;
    if (!type)
      return fault('type', cells.type?.trim() ?? '', 'must be receiving, put away, count or picking');
    const found = textFault('reference', reference) ?? optionalFault('client', client);
    if (found) return found;
    const statusCell = cells.status?.trim() || heading.status?.trim();
    const status = statusOf(statusCell ?? '');
    if (!status) return fault('status', statusCell!, 'is not known. Use open, on hold or cancelled');

    const task = taskOf(type, heading, row);
    if (status === 'ignored') task.partial = true;
    else if (status === 'cancelled') task.cancelled.push(codesIn(cells, type));
    else {
      if (statusCell !== undefined) task.onHold = task.onHold || status === 'onHold';
      return addLine(task, cells, row);
    }
    return undefined;
  }

  let heading: Heading = { type: undefined, reference: '', client: '', status: undefined };
  for (const [index, cells] of rows.entries()) {
    yield;
    if (IMPORT_FIELDS.every((field) => !cells[field]?.trim())) continue;
    const row = cells.row ?? index + 1;
    heading = headingOf(cells, heading);
    const found = addRow(heading, cells, row);
    if (!found) continue;
    plan.errors.push({ row, ...found });
    // With no type to go by, any task of this reference may have lost the row.
    for (const type of heading.type ? [heading.type] : TASK_TYPES) {
      const task = taskOf(type, heading, row);
      task.lostRows.push(row);
      task.partial = true;
    }
  }
  return {
    ...plan,
    tasks: [...tasks.values()].filter(({ lines, cancelled }) => lines.length + cancelled.length > 0),
  };
}
