import type { Actor } from '../model/member';
import type { Task, TaskDetail } from '../model/task';
import type { Operation } from '../wire/operations';
import { Refusal } from '../wire/refusal';
import { confirmLine } from './confirm-line';
import { serialFacts } from './line-rules';
import { assignTask, claimTask, moveTask } from './task-state';
import { workingOrder } from './working-order';

/** A whole task after one queued change. Untouched lines keep their identity. Throws a Refusal. */
export function applyOperation(
  task: TaskDetail,
  operation: Operation,
  actor: Actor,
  now: string,
): TaskDetail {
  if (operation.kind !== 'confirm') return applyTaskOperation(task, operation.kind, actor, now);

  const line = task.lines.find(({ id }) => id === operation.lineId);
  if (!line) throw new Refusal(404, 'This line no longer exists');
  const facts = serialFacts(task, line);
  const result = confirmLine({ task, line, confirmation: operation, facts, actor, now });
  const lines = task.lines.map((other) => (other === line ? result.line : other));
  const moved = line.status === 'skipped' || result.line.status === 'skipped';
  return { ...result.task, lines: moved ? workingOrder(task.type, lines, task.locations) : lines };
}

/** Queued work is floor work: a supervisor's late release must not undo someone else's lock either. */
export function applyTaskOperation<T extends Task>(
  task: T,
  kind: Exclude<Operation['kind'], 'confirm'>,
  actor: Actor,
  now: string,
): T {
  const worker: Actor = { ...actor, role: 'operator' };
  if (kind === 'claim') return claimTask(task, worker);
  return kind === 'release' ? assignTask(task, null, worker) : moveTask(task, 'completed', worker, now);
}
