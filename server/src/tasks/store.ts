import type { Member } from '@warehouse/core/model/member';
import type { Task, TaskStatus } from '@warehouse/core/model/task';
import { deepEqual } from 'fast-equals';
import { sql } from 'kysely';
import { chunks, insertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { update, writeTogether, type Write } from '../database/together';
import { reserve } from '../database/transactions';
import { toTaskRow } from './rows';

// Every write to a task is here, so that each gets a change number and reaches the devices.

export const UNFINISHED: TaskStatus[] = ['draft', 'open', 'in_progress'];

export type TaskChange = Record<'before' | 'after', Task>;

export function revised(task: Task): Task {
  return { ...task, revision: task.revision + 1 };
}

/** The task with its revision raised, or the very same task when no field differs. */
export function revisedIfChanged(before: Task, after: Task): Task {
  return deepEqual(before, after) ? before : revised(after);
}

export async function insertTasks(trx: Db, workspaceId: string, tasks: Task[]): Promise<void> {
  const first = await reserve(trx, workspaceId, 'changeSeq', tasks.length);
  const rows = tasks.map((task, index) => toTaskRow(task, first + index));
  await insertRows(trx, 'tasks', rows);
}

/**
 * Stores what differs in tasks that were read in this transaction, with any other writes in the same round trip.
 * It takes a change number even for no task, so that a device can tell when a restore has undone those writes.
 */
export async function updateTasks(
  trx: Db,
  workspaceId: string,
  changes: TaskChange[],
  ...others: Write[]
): Promise<void> {
  const first = await reserve(trx, workspaceId, 'changeSeq', Math.max(1, changes.length));
  const rows = changes.map(({ before, after }, index) => ({
    before: toTaskRow(before, 0),
    after: toTaskRow(after, first + index),
  }));
  await writeTogether(trx, update('tasks', rows), ...others);
}

/** Raises the revision of many tasks, and gives them all the same values. */
export async function touchTasks(
  trx: Db,
  workspaceId: string,
  ids: string[],
  values: Partial<Pick<Task, 'assigneeUid' | 'assigneeName' | 'exportedAt'>> = {},
): Promise<void> {
  for (const some of chunks(ids)) {
    const first = await reserve(trx, workspaceId, 'changeSeq', some.length);
    const numbered = trx
      .selectFrom('tasks')
      .select(['id', sql<number>`row_number() over () - 1`.as('place')])
      .where('id', 'in', some);
    await trx
      .updateTable('tasks')
      .from(numbered.as('numbered'))
      .set((eb) => ({
        ...values,
        revision: eb('revision', '+', 1),
        changeSeq: eb('numbered.place', '+', first),
      }))
      .whereRef('tasks.id', '=', 'numbered.id')
      .execute();
  }
}

export async function deleteTask(trx: Db, { id, workspaceId }: Task): Promise<void> {
  const changeSeq = await reserve(trx, workspaceId, 'changeSeq', 1);
  await trx.deleteFrom('tasks').where('id', '=', id).execute();
  await trx.insertInto('deletedTasks').values({ workspaceId, changeSeq, id }).execute();
}

/** The ids of the unfinished tasks that a member holds. */
export async function heldBy(db: Db, { uid, workspaceId }: Member): Promise<string[]> {
  const rows = await db
    .selectFrom('tasks')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('assigneeUid', '=', uid)
    .where('status', 'in', UNFINISHED)
    .execute();
  return rows.map(({ id }) => id);
}
