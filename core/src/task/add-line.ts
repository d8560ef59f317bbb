import { MAX_ROWS } from '../model/fields';
import type { TaskLine } from '../model/line';
import type { Task } from '../model/task';
import type { OperationOf } from '../wire/operations';
import { invalid } from '../wire/refusal';
import type { LineInput } from '../wire/tasks';
import { withExpected } from './changed-list';

/** Room for what operators add to a list that is already as long as a file can make it. */
const MAX_LINES = MAX_ROWS + 1_000;

/** A line on which nothing has been entered. */
export function newLine(
  { id, taskId, lineNo, updatedAt }: Pick<TaskLine, 'id' | 'taskId' | 'lineNo' | 'updatedAt'>,
  input: LineInput,
): TaskLine {
  return {
    id,
    taskId,
    lineNo,
    sku: input.sku,
    locationCode: input.locationCode,
    destinationCode: input.destinationCode,
    plannedDestinationCode: null,
    expectedLot: input.expectedLot ?? null,
    added: false,
    splitFromId: null,
    expectedQty: input.expectedQty,
    confirmedQty: 0,
    status: 'pending',
    exceptionReason: null,
    serials: [],
    lots: [],
    containers: [],
    capturedText: [],
    scannedBy: null,
    scannedByName: null,
    updatedAt,
    operationId: null,
    conflicts: [],
  };
}

interface AddRequest {
  task: Task;
  operation: OperationOf<'addLine'>;
  /** The line that the operation splits. */
  whole: TaskLine | undefined;
  lineNo: number;
  now: string;
}

/** The added line, and after it the line that it was split from. Throws a Refusal. */
export function addLine({ task, operation, whole, lineNo, now }: AddRequest): TaskLine[] {
  const { lineId: id, sku, locationCode, split } = operation;
  const identity = { id, taskId: task.id, lineNo, updatedAt: now };
  if (task.lineCount >= MAX_LINES) throw invalid('lineId', 'This task cannot take more lines');

  if (!split || !whole) {
    if (task.type !== 'receiving' && task.type !== 'count') {
      throw invalid('sku', 'A line can be added only in receiving or a count');
    }
    return [
      { ...newLine(identity, { sku, locationCode, destinationCode: null, expectedQty: 0 }), added: true },
    ];
  }

  if (task.type !== 'putaway') throw invalid('split', 'Only the line of a put away can be split');
  const listed = whole.expectedQty ?? 0;
  const expectedQty = Math.min(split.quantity, listed);
  const destinationCode = whole.plannedDestinationCode ?? whole.destinationCode;
  const rest = newLine(identity, { ...whole, destinationCode, expectedQty });
  return [
    { ...rest, added: true, splitFromId: whole.splitFromId ?? whole.id },
    withExpected(task.type, whole, listed - expectedQty),
  ];
}
