import { codeKey } from '@warehouse/core/model/fields';
import type { Actor, Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { recordWork } from '@warehouse/core/task/apply-operation';
import { formatReason, reasonRefusal } from '@warehouse/core/task/line-rules';
import { moveTask } from '@warehouse/core/task/task-state';
import type { AttentionEntry } from '@warehouse/core/wire/attention';
import type { OperationOf } from '@warehouse/core/wire/operations';
import { Refusal } from '@warehouse/core/wire/refusal';
import { now } from '../clock';
import type { Db } from '../database/tables';
import { lineOf, perform } from '../operations/perform';
import { findReceipt } from '../operations/receipts';
import { loadWorkset, saveWorkset } from '../operations/workset';
import { findFormerLines } from '../tasks/former-lines';
import { findTasks } from '../tasks/queries';

type Confirm = OperationOf<'confirm'>;
type Addition = OperationOf<'addLine'>;

function noLongerThere(what: string): Refusal {
  return new Refusal(
    409,
    `The server no longer has ${what}. Import its list again and then apply this, or discard it`,
  );
}

/** A restore can lose a task. Its list, imported again, makes a task with another id. */
async function findTaskId(trx: Db, workspaceId: string, { taskId, seen }: Confirm): Promise<string> {
  if ((await findTasks(trx, workspaceId, [taskId])).length > 0) return taskId;
  const namesakes = await trx
    .selectFrom('tasks')
    .select(['id', 'type', 'client', 'publishedAt'])
    .where('workspaceId', '=', workspaceId)
    .where('referenceKey', '=', codeKey(seen?.reference ?? ''))
    .orderBy('number', 'desc')
    .execute();
  const twin = namesakes.find(
    ({ type, client, publishedAt }) =>
      publishedAt && type === seen?.type && codeKey(client) === codeKey(seen.client),
  );
  if (!twin) throw noLongerThere(seen?.reference ?? 'this task');
  return twin.id;
}

/** The line that the work belongs on: its own, the one that it added, or its twin in a list imported again. */
async function findLine(
  trx: Db,
  uid: string,
  { taskId, lineId, seen }: Confirm,
): Promise<{ lineId: string; addition?: Addition }> {
  const lines = trx.selectFrom('lines').select(['id', 'operationId']).where('taskId', '=', taskId);
  if (await lines.where('id', '=', lineId).executeTakeFirst()) return { lineId };
  if ((await findFormerLines(trx, [lineId])).length > 0) return { lineId };

  const added = await trx
    .selectFrom('operations')
    .select('body')
    .where('targetId', '=', lineId)
    .where('uid', '=', uid)
    .where('kind', '=', 'addLine')
    .where('body', 'is not', null)
    .executeTakeFirst();
  if (added?.body) return { lineId, addition: { ...(JSON.parse(added.body) as Addition), taskId } };

  const twins = await lines
    .where('sku', '=', seen?.sku ?? '')
    .where('locationCode', '=', seen?.locationCode ?? '')
    .orderBy('lineNo')
    .execute();
  const twin = twins.find(({ operationId }) => operationId === null) ?? twins[0];
  if (!twin) throw noLongerThere(seen ? `the line for ${seen.sku}` : 'this line');
  return { lineId: twin.id };
}

/** A completed task stays completed while all its lines are finished, and has to be exported again. */
function afterCorrection(task: Task, supervisor: Member): Task {
  if (task.status !== 'completed') return task;
  return task.finishedCount < task.lineCount
    ? moveTask(task, 'in_progress', supervisor, now())
    : { ...task, exportedAt: null };
}

/** Puts refused work on its line in its member's name. A value that it replaces stays in a conflict note. */
export async function applyRefused(trx: Db, supervisor: Member, entry: AttentionEntry): Promise<void> {
  const { workspaceId } = supervisor;
  const member: Actor = { ...entry.member!, role: 'operator' };
  const body = (await findReceipt(trx, member.uid, entry.operationId!))?.body;
  if (!body)
    throw new Refusal(409, 'This work arrived malformed. Enter it on the line by hand, and discard it here');

  const sent: Confirm = JSON.parse(body);
  const taskId = await findTaskId(trx, workspaceId, sent);
  const { lineId, addition } = await findLine(trx, member.uid, { ...sent, taskId });
  const confirm = { ...sent, taskId, lineId, baseOperationId: null, baseUpdatedAt: null };
  const work = await loadWorkset(trx, workspaceId, addition ? [addition, confirm] : [confirm]);
  if (addition) perform(work, recordWork, addition, member, now());

  const line = lineOf(work, work.tasks.get(taskId)!, lineId);
  if (!line) throw noLongerThere('this line');
  // The supervisor chose this value, so it must not lose to one that was entered later.
  if (line.operationId !== null) confirm.updatedAt = now();
  if (reasonRefusal({ ...line, ...confirm.seen }, confirm)) {
    confirm.exceptionReason = formatReason({
      words: 'other',
      note: confirm.exceptionReason ?? 'no reason given',
    });
  }
  perform(work, recordWork, confirm, member, now());
  const stands = work.lines.get(lineId)?.line.operationId === confirm.operationId;
  if (stands) work.tasks.set(taskId, afterCorrection(work.tasks.get(taskId)!, supervisor));
  await saveWorkset(trx, workspaceId, work);
}
