import type { TaskDetail } from '../model/task';
import { operationSchema, type NewOperation, type Operation } from '../wire/operations';
import { invalid } from '../wire/refusal';

function stampsOf(task: TaskDetail, operation: NewOperation, now: string): object {
  if (operation.kind === 'complete') return { completedAt: now };
  if (operation.kind !== 'confirm') return {};
  const line = task.lines.find(({ id }) => id === operation.lineId);
  return {
    updatedAt: now,
    baseUpdatedAt: line?.updatedAt,
    baseOperationId: line?.operationId,
    seen: line && { ...line, type: task.type, reference: task.reference, client: task.client },
  };
}

/** Makes an operation ready for the queue. `task` is as the member sees it just before. Throws a Refusal. */
export function stampOperation(
  task: TaskDetail,
  operation: NewOperation,
  operationId: string,
  now: string,
): Operation {
  const parsed = operationSchema.safeParse({ ...operation, ...stampsOf(task, operation, now), operationId });
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  throw invalid(path.join('.'), message);
}
