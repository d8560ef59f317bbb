import { codeKey, MAX_CAPTURED } from '../model/fields';
import type { ConflictNote, TaskLine } from '../model/line';
import type { Actor } from '../model/member';
import type { Link, Task, TaskDetail } from '../model/task';
import type { Operation, OperationOf } from '../wire/operations';
import { invalid, Refusal } from '../wire/refusal';
import { addLine } from './add-line';
import { confirmLine, notAfter } from './confirm-line';
import { serialFacts, type SerialFacts } from './line-rules';
import { withProgress } from './progress';
import { claimTask, moveTask, releaseTask, workRefusal } from './task-state';
import { workingOrder } from './working-order';

/** What the rules ask about a task's lines. A device has them all, and the server reads only those it needs. */
export interface LineSource {
  find(id: string): TaskLine | undefined;
  nextLineNo(): number;
  /** The quantities that the list gave a line before it changed, the latest first. */
  formerQuantities(id: string): (number | null)[];
  serialFacts(line: TaskLine, serials: readonly string[]): SerialFacts;
}

/** What an operation changes: the task's own fields, and the lines that are new or different. */
export interface Effect<T extends Task> {
  task: T;
  lines: TaskLine[];
  conflict: ConflictNote | null;
}

/** The operations that record what happened on the floor. The others take, free or complete the task. */
export type FloorOperation = OperationOf<'confirm' | 'addLine' | 'link' | 'tote'>;

function taskOnly<T extends Task>(task: T): Effect<T> {
  return { task, lines: [], conflict: null };
}

function requireLine(source: LineSource, id: string): TaskLine {
  const line = source.find(id);
  if (!line) throw new Refusal(404, 'This line no longer exists');
  return line;
}

function withLink<T extends Task>(task: T, { barcode, sku, units }: Link): T {
  const others = task.links.filter((link) => codeKey(link.barcode) !== codeKey(barcode));
  if (others.length >= MAX_CAPTURED) {
    throw invalid('barcode', `A task can have at most ${MAX_CAPTURED} linked barcodes`);
  }
  return { ...task, links: [...others, { barcode, sku, units }] };
}

/** Records floor work whatever the task's state and lock, as a supervisor may. Throws a Refusal. */
export function recordWork<T extends Task>(
  task: T,
  source: LineSource,
  operation: FloorOperation,
  actor: Actor,
  now: string,
): Effect<T> {
  switch (operation.kind) {
    case 'tote':
      return taskOnly({ ...task, tote: operation.tote });
    case 'link':
      return taskOnly(withLink(task, operation));
    case 'addLine': {
      if (source.find(operation.lineId)) return taskOnly(task);
      const whole = operation.split ? requireLine(source, operation.split.fromId) : undefined;
      const lines = addLine({ task, operation, whole, lineNo: source.nextLineNo(), now });
      return { task: withProgress(task, whole ? [whole] : [], lines), lines, conflict: null };
    }
    case 'confirm': {
      const before = requireLine(source, operation.lineId);
      const facts = source.serialFacts(before, operation.serials);
      const { line, conflict } = confirmLine({
        task,
        line: before,
        confirmation: operation,
        facts,
        formerQuantities: source.formerQuantities(before.id),
        actor,
        now,
      });
      return { task: withProgress(task, [before], [line]), lines: [line], conflict };
    }
  }
}

/** The effect of a member's own operation. Floor work also takes a free task's lock. Throws a Refusal. */
export function effectOf<T extends Task>(
  task: T,
  source: LineSource,
  operation: Operation,
  actor: Actor,
  now: string,
): Effect<T> {
  switch (operation.kind) {
    case 'claim':
      return taskOnly(claimTask(task, actor, now));
    case 'release':
      return taskOnly(releaseTask(task, actor));
    case 'complete': {
      // An operation can arrive late, so even a supervisor's must respect a lock that someone took meanwhile.
      const worker: Actor = { ...actor, role: 'operator' };
      return taskOnly(moveTask(task, 'completed', worker, notAfter(operation.completedAt ?? now, now)));
    }
    default: {
      const refusal = workRefusal(task, actor.uid);
      if (refusal) throw refusal;
      return recordWork({ ...claimTask(task, actor, now), workedAt: now }, source, operation, actor, now);
    }
  }
}

/** A whole task after one operation. Untouched lines keep their identity. Throws a Refusal. */
export function applyOperation(
  before: TaskDetail,
  operation: Operation,
  actor: Actor,
  now: string,
): TaskDetail {
  const source: LineSource = {
    find: (id) => before.lines.find((line) => line.id === id),
    nextLineNo: () => before.lines.reduce((last, { lineNo }) => Math.max(last, lineNo), 0) + 1,
    formerQuantities: () => [],
    serialFacts: (line) => serialFacts(before, line),
  };
  const { task, lines: changed } = effectOf(before, source, operation, actor, now);
  if (changed.length === 0) return task;

  const lines = [...before.lines];
  let reorders = false;
  for (const line of changed) {
    const index = lines.findIndex(({ id }) => id === line.id);
    reorders ||= index < 0 || lines[index]!.status === 'skipped' || line.status === 'skipped';
    lines[index < 0 ? lines.length : index] = line;
  }
  return { ...task, lines: reorders ? workingOrder(task.type, lines, task.locations) : lines };
}
