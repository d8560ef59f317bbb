import type { ConflictNote, TaskLine } from '@warehouse/core/model/line';
import type { Actor } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import type { Effect, LineSource } from '@warehouse/core/task/apply-operation';
import { hasWork } from '@warehouse/core/task/replan-lines';
import type { Operation, OperationOf } from '@warehouse/core/wire/operations';
import { invalid, Refusal } from '@warehouse/core/wire/refusal';
import { completionRefusal } from '../attention/refused-lines';
import { missing } from '../http/errors';
import type { LineRecords } from '../tasks/rows';
import { revised, revisedIfChanged } from '../tasks/store';
import type { Workset } from './workset';

export function lineOf(work: Workset, task: Task, id: string): TaskLine | undefined {
  const line = work.lines.get(id)?.line;
  return line?.taskId === task.id ? line : undefined;
}

function sourceOf(work: Workset, task: Task): LineSource {
  return {
    find: (id) => lineOf(work, task, id),
    nextLineNo: () => (work.lastLineNos.get(task.id) ?? 0) + 1,
    formerQuantities: (id) => work.lines.formerQuantities(id),
    serialFacts: (line, serials) => ({
      serialTracked: work.lines.serialTrackedItems.has(work.lines.get(line.id)!.records.itemId),
      otherSerials: work.serials.onOtherLines(line, serials),
    }),
  };
}

/** The operation with the catalogue's codes, once the checks that only the server can make have passed. */
function resolve(work: Workset, task: Task, operation: Operation): Operation {
  if (operation.kind === 'addLine') {
    const { lineId, sku, locationCode } = operation;
    if (work.lines.get(lineId) && !lineOf(work, task, lineId))
      throw new Refusal(409, 'This lineId is already in use');
    return {
      ...operation,
      sku: work.records.item(task.client, sku)?.sku ?? sku,
      locationCode: work.records.location(locationCode)?.code ?? locationCode,
    };
  }
  if (operation.kind !== 'confirm') return operation;

  if (!lineOf(work, task, operation.lineId)) throw missing('line');
  const destinationCode = work.records.location(operation.destinationCode)?.code ?? null;
  if (operation.destinationCode && !destinationCode) {
    throw invalid('destinationCode', `${operation.destinationCode} is not a known location`);
  }
  return { ...operation, destinationCode };
}

function recordsOfAdded(work: Workset, task: Task, operation: OperationOf<'addLine'>): LineRecords {
  if (operation.split) return work.lines.get(operation.split.fromId)!.records;
  const item = work.records.item(task.client, operation.sku);
  if (item?.serialTracked) work.lines.serialTrackedItems.add(item.id);
  const locationId = work.records.location(operation.locationCode)?.id ?? null;
  return { itemId: item?.id ?? '', locationId, destinationId: null };
}

function keepLine(work: Workset, task: Task, operation: Operation, actor: Actor, line: TaskLine): void {
  const held = work.lines.get(line.id);
  if (!held) work.lastLineNos.set(task.id, line.lineNo);
  const { itemId, locationId, destinationId } =
    !held && operation.kind === 'addLine' ? recordsOfAdded(work, task, operation) : held!.records;
  work.lines.put(line, {
    itemId,
    locationId,
    destinationId: work.records.location(line.destinationCode)?.id ?? destinationId,
  });
  if (!held || operation.kind !== 'confirm') return;

  work.findings.confirmed(task, actor, held.line, line);
  for (const repeat of work.serials.record(task, itemId, held.line, line)) {
    work.findings.repeated(task, actor, line, repeat);
  }
}

type Rules<Kind> = (
  task: Task,
  source: LineSource,
  operation: Kind,
  actor: Actor,
  now: string,
) => Effect<Task>;

/** Applies an operation to the workset by the rules in core. Throws a Refusal before it changes anything. */
export function perform<Kind extends Operation>(
  work: Workset,
  rules: Rules<Kind>,
  operation: Kind,
  actor: Actor,
  now: string,
): ConflictNote | null {
  const before = work.tasks.get(operation.taskId)!;
  const resolved = resolve(work, before, operation) as Kind;
  const { task, lines, conflict } = rules(before, sourceOf(work, before), resolved, actor, now);
  const refusal = completionRefusal(work.findings.refusedLines, { before, after: task }, actor.uid);
  if (refusal) throw refusal;

  if (lines.length === 0) {
    work.tasks.set(task.id, revisedIfChanged(before, task));
    return null;
  }
  const returning = lines.filter(({ id }) => work.lines.get(id)?.dropped);
  if (operation.kind === 'confirm' && !returning.every(hasWork)) return null;
  const after = revised(task);
  after.lineCount += returning.length;
  work.tasks.set(task.id, after);
  for (const line of lines) keepLine(work, after, operation, actor, line);
  return conflict;
}
