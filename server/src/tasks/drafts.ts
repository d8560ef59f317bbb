import { codeKey } from '@warehouse/core/model/fields';
import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { invalid, Refusal } from '@warehouse/core/wire/refusal';
import type { TaskInput, TaskSave } from '@warehouse/core/wire/tasks';
import { findOrCreate } from '../catalogue/find-or-create';
import { now } from '../clock';
import { chunks, insertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { writeWorkspace } from '../database/transactions';
import { giveWay } from '../give-way';
import { findReceipt, receiptFor, replay } from '../operations/receipts';
import { indexTasks } from '../search/indexing';
import { createTasks, fieldsOf, listOf } from './create';
import { codesOf, findRecords, insertLines } from './new-lines';
import { patchTask } from './patch';
import { readTask } from './queries';
import { deleteTask, revised, updateTasks } from './store';

const LINES_PER_SLICE = 400;

/** The WMS knows a task by its type, client and reference. A cancelled task gives them up. */
async function hasTwin(db: Db, workspaceId: string, input: TaskInput, ownId?: string): Promise<boolean> {
  const namesakes = await db
    .selectFrom('tasks')
    .select(['id', 'type', 'client', 'status'])
    .where('workspaceId', '=', workspaceId)
    .where('referenceKey', '=', codeKey(input.reference))
    .execute();
  const others = namesakes.filter(({ id, status }) => id !== ownId && status !== 'cancelled');
  return others.some(
    ({ type, client }) => type === input.type && codeKey(client) === codeKey(input.client ?? ''),
  );
}

async function refuseTwin(trx: Db, workspaceId: string, input: TaskInput, ownId?: string): Promise<void> {
  if (await hasTwin(trx, workspaceId, input, ownId)) {
    throw invalid('reference', `A task of this type already has the reference ${input.reference}`);
  }
}

function requireDraft(task: Task, action: string): void {
  if (task.status !== 'draft') throw new Refusal(409, `Only a draft can be ${action}`);
}

async function createDraft(trx: Db, member: Member, input: TaskInput): Promise<string> {
  await refuseTwin(trx, member.workspaceId, input);
  const [created] = await createTasks(trx, member, 'manual', [input]);
  return created!.id;
}

async function replaceDraft(trx: Db, before: Task, given: TaskInput): Promise<string> {
  const { id, workspaceId, client, dueAt, hidesExpected } = before;
  const input = { client, dueAt, hidesExpected, ...given };
  requireDraft(before, 'edited');
  await refuseTwin(trx, workspaceId, input, id);
  const after = revised({ ...before, ...fieldsOf(input) });
  await updateTasks(trx, workspaceId, [{ before, after }]);
  await indexTasks(trx, [after]);
  await trx.deleteFrom('lines').where('taskId', '=', id).execute();
  await insertLines(trx, workspaceId, listOf(after, input));
  return id;
}

async function storeDraft(
  trx: Db,
  member: Member,
  { publish, ...input }: TaskSave,
  known?: Task,
): Promise<Task> {
  const id = await (known ? replaceDraft(trx, known, input) : createDraft(trx, member, input));
  return publish ? patchTask(trx, member, id, { status: 'open' }) : readTask(trx, member, id);
}

/**
 * A draft is saved in one transaction, which would last too long if it also added thousands of items and locations.
 * So a long draft that is going to be accepted gets them first, in short ones.
 */
export async function addRecordsAhead(
  db: Db,
  member: Member,
  given: TaskInput,
  taskId?: string,
): Promise<void> {
  if (given.lines.length <= LINES_PER_SLICE) return;
  const { workspaceId } = member;
  const known = taskId === undefined ? undefined : await readTask(db, member, taskId);
  const task = { client: given.client ?? known?.client ?? '' };
  if ((known && known.status !== 'draft') || (await hasTwin(db, workspaceId, { ...given, ...task }, taskId)))
    return;
  for (const lines of chunks(given.lines, LINES_PER_SLICE)) {
    const codes = codesOf(lines.map((input) => ({ task, input })));
    await writeWorkspace(db, workspaceId, (trx) => findRecords(trx, workspaceId, findOrCreate, codes));
    await giveWay();
  }
}

/** Creates a draft, or with `taskId` replaces one, and publishes it if that is asked for. */
export async function saveDraft(trx: Db, member: Member, save: TaskSave, taskId?: string): Promise<Task> {
  const { operationId } = save;
  const known = taskId === undefined ? undefined : await readTask(trx, member, taskId);
  if (operationId === undefined) return storeDraft(trx, member, save, known);

  const operation = { kind: 'saveDraft', operationId } as const;
  const earlier = await findReceipt(trx, member.uid, operationId);
  if (earlier) {
    const { refusal } = replay(earlier, { ...operation, taskId: taskId ?? earlier.targetId });
    if (refusal) throw refusal;
    const saved = await readTask(trx, member, earlier.targetId);
    return saved.status === 'draft' ? storeDraft(trx, member, save, saved) : saved;
  }
  const task = await storeDraft(trx, member, save, known);
  const receipt = receiptFor(
    member.uid,
    { ...operation, taskId: task.id },
    { refusal: null, conflict: null },
    now(),
  );
  await insertRows(trx, 'operations', [receipt]);
  return task;
}

export async function deleteDraft(trx: Db, member: Member, id: string): Promise<void> {
  const task = await readTask(trx, member, id);
  requireDraft(task, 'deleted');
  await deleteTask(trx, task);
}
