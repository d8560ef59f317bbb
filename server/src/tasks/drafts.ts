import { codeKey } from '@warehouse/core/model/fields';
import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { invalid, Refusal } from '@warehouse/core/wire/refusal';
import type { TaskInput } from '@warehouse/core/wire/tasks';
import type { Db } from '../database/tables';
import { addLines, catalogueFor, createTasks } from './create';
import { findByReference, readTask } from './queries';
import { deleteTask, revised, saveTasks } from './store';

/** The WMS knows a task by its type and reference, so two tasks cannot share them. */
async function refuseTwin(trx: Db, member: Member, input: TaskInput, ownId?: string): Promise<void> {
  const others = await findByReference(trx, member.workspaceId, [codeKey(input.reference)]);
  if (others.some(({ id, type }) => type === input.type && id !== ownId)) {
    throw invalid('reference', `A task of this type already has the reference ${input.reference}`);
  }
}

async function readDraft(trx: Db, member: Member, id: string, action: string): Promise<Task> {
  const task = await readTask(trx, member, id);
  if (task.status !== 'draft') throw new Refusal(409, `Only a draft can be ${action}`);
  return task;
}

/** Gives the draft's id. */
export async function createDraft(trx: Db, member: Member, input: TaskInput): Promise<string> {
  await refuseTwin(trx, member, input);
  const catalogue = await catalogueFor(trx, member.workspaceId, input);
  const [id] = await createTasks(trx, member, 'manual', [input], catalogue);
  return id!;
}

export async function replaceDraft(trx: Db, member: Member, id: string, input: TaskInput): Promise<void> {
  const { type, reference, lines } = input;
  const task = await readDraft(trx, member, id, 'edited');
  await refuseTwin(trx, member, input, id);
  await saveTasks(trx, member.workspaceId, [revised({ ...task, type, reference, lineCount: lines.length })]);
  await trx.deleteFrom('lines').where('taskId', '=', id).execute();
  await addLines(
    trx,
    member.workspaceId,
    [{ id, lines }],
    await catalogueFor(trx, member.workspaceId, input),
  );
}

export async function deleteDraft(trx: Db, member: Member, id: string): Promise<void> {
  await deleteTask(trx, await readDraft(trx, member, id, 'deleted'));
}
