import { halfCounts } from '@warehouse/core/loop/half-counts';
import type { TaskLine } from '@warehouse/core/model/line';
import type { TaskDetail } from '@warehouse/core/model/task';
import { applyOperation } from '@warehouse/core/task/apply-operation';
import { stampOperation } from '@warehouse/core/task/stamp-operation';
import { workRefusal } from '@warehouse/core/task/task-state';
import type { NewOperation } from '@warehouse/core/wire/operations';
import { Refusal } from '@warehouse/core/wire/refusal';
import { withOperations } from '../cache/task-merging';
import type { LocalWork } from '../local-work';
import { idOf, type Stamped } from './queue';

function stamp(task: TaskDetail, given: NewOperation, operationId: string, madeAt: string): Stamped {
  const operation = stampOperation(task, given, operationId, madeAt);
  const line = operation.kind === 'confirm' ? operation.seen : null;
  return {
    operation,
    madeAt,
    task: { type: task.type, reference: task.reference },
    line: line && { sku: line.sku, locationCode: line.locationCode, expectedQty: line.expectedQty },
  };
}

/** A task's half-counted lines, as operations. No rule stops them: what the server refuses, it keeps. */
export function stampHalfCounts({ drafts, queue, clock, member }: LocalWork, task: TaskDetail): Stamped[] {
  const draft = drafts.get(task.id);
  if (!draft) return [];
  // A copy from after the member lost the task can hold values that they never saw, and so do not correct.
  const unseen = (line: TaskLine): TaskLine => ({ ...line, operationId: null, updatedAt: task.createdAt });
  const base = workRefusal(task, member.uid) ? { ...task, lines: task.lines.map(unseen) } : task;
  // The ids come from the draft's. If two tabs hand it over, or one does again after a crash, it counts once.
  const stamped = halfCounts(task, draft.content).map((given, index) => {
    const id = [draft.id, given.kind, 'lineId' in given ? given.lineId.slice(-40) : index].join('-');
    return stamp(base, given, id, clock.now());
  });
  return stamped.filter((operation) => !queue.has(idOf(operation)));
}

export function countHalfCounted(local: LocalWork, taskIds: string[]): number {
  return local
    .views(taskIds)
    .flatMap((task) => halfCounts(task, local.drafts.get(task.id)?.content))
    .filter(({ kind }) => kind === 'confirm').length;
}

/** Checks each operation against the task as the ones before it leave it. Throws a Refusal. */
function stampInOrder(local: LocalWork, operations: readonly NewOperation[]): Stamped[] {
  const { member, clock, newId } = local;
  const tasks = new Map<string, TaskDetail>();
  return operations.flatMap((given) => {
    const task = tasks.get(given.taskId) ?? local.view(given.taskId);
    if (!task) throw new Refusal(404, 'This task is not on this device. Open it once while online');
    const handedOver = given.kind === 'release' ? stampHalfCounts(local, task) : [];
    const before = withOperations(task, handedOver, member);
    const stamped = stamp(before, given, newId(), clock.now());
    const after = applyOperation(before, stamped.operation, member, stamped.madeAt);
    tasks.set(task.id, after);
    // An operation that changes nothing is the second half of a double tap.
    return after === before ? handedOver : [...handedOver, stamped];
  });
}

/** Queues operations, and then removes some tasks' drafts, unless more was counted meanwhile. False if they do not fit. */
export async function queueInPlaceOfDrafts(
  { queue, drafts }: LocalWork,
  operations: Stamped[],
  taskIds: string[],
): Promise<boolean> {
  const replaced = taskIds.map((taskId) => drafts.get(taskId)?.id);
  if (!(await queue.add(operations))) return false;
  await drafts.remove(taskIds.filter((taskId, index) => drafts.get(taskId)?.id === replaced[index]));
  return true;
}

/** Checks what the member did against the shared rules, and queues all of it or none. */
export function record(local: LocalWork, operations: readonly NewOperation[]): Promise<void> {
  return local.oneAtATime(async () => {
    const stamped = stampInOrder(local, operations);
    // Another tab may have counted more on a task that is completed here. That draft goes as a lost task's does.
    const left = operations.filter(
      ({ kind, taskId }) =>
        kind === 'release' || (kind === 'complete' && countHalfCounted(local, [taskId]) === 0),
    );
    local.reportSave(
      await queueInPlaceOfDrafts(
        local,
        stamped,
        left.map(({ taskId }) => taskId),
      ),
    );
    const taken = operations.filter(({ kind, taskId }) => kind === 'claim' && local.lost.get(taskId));
    if (taken.length > 0) await local.showWhile(local.lost.remove(taken.map(({ taskId }) => taskId)));
  });
}

export async function saveDraft(local: LocalWork, taskId: string, content: unknown): Promise<void> {
  const stored = await local.drafts.set(
    taskId,
    content === null ? undefined : { id: local.newId(), content },
  );
  // Every scan saves a draft, and screens need to hear of it only when storage is in trouble.
  if (!stored || local.storageError() !== null) local.reportSave(stored);
}
