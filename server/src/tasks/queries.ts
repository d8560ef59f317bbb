import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import type { Moved } from '@warehouse/core/task/moved';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { selectEach } from '../database/bulk';
import type { Db, Tables } from '../database/tables';
import type { LineRow } from './tables';
import { missing } from '../http/errors';
import { toTask } from './rows';
import { canSee, taskFor, visibleTo } from './visibility';

/** The start of every query that lists tasks for a member. */
export function visibleTasks(
  db: Db,
  member: Member,
): SelectQueryBuilder<Tables, 'tasks', Selectable<Tables['tasks']>> {
  return db
    .selectFrom('tasks')
    .selectAll()
    .where('workspaceId', '=', member.workspaceId)
    .where(visibleTo(member));
}

export async function findTasks(db: Db, workspaceId: string, ids: Iterable<string>): Promise<Task[]> {
  // With the workspace in the query, SQLite would walk its index in place of looking up the ids.
  const rows = await selectEach(ids, (some) =>
    db.selectFrom('tasks').selectAll().where('id', 'in', some).execute(),
  );
  return rows.filter((row) => row.workspaceId === workspaceId).map(toTask);
}

export async function readTask(db: Db, member: Member, id: string): Promise<Task> {
  const [task] = await findTasks(db, member.workspaceId, [id]);
  if (!task || !canSee(member, task)) throw missing('task');
  return task;
}

/** Each task's lines stand together, by line number. */
export function findLineRows(db: Db, taskIds: string[]): Promise<LineRow[]> {
  return selectEach(taskIds, (some) =>
    db
      .selectFrom('lines')
      .selectAll()
      .where('taskId', 'in', some)
      .orderBy('taskId')
      .orderBy('lineNo')
      .execute(),
  );
}

export async function findFollowUps(db: Db, member: Member, id: string): Promise<Task[]> {
  const rows = await db
    .selectFrom('tasks')
    .selectAll()
    .where('followsId', '=', id)
    .orderBy('number')
    .execute();
  return rows.map(toTask).flatMap((task) => (canSee(member, task) ? taskFor(member, task) : []));
}

/** What has already moved, for those of the tasks where anything has. */
export function findMoved(db: Db, taskIds: string[]): Promise<(Moved & { taskId: string })[]> {
  return selectEach(taskIds, (some) =>
    db
      .selectFrom('lines')
      .select(({ fn }) => [
        'taskId',
        fn.countAll<number>().as('lineCount'),
        fn.sum<number>('confirmedQty').as('units'),
      ])
      .where('taskId', 'in', some)
      .where('confirmedQty', '>', 0)
      .groupBy('taskId')
      .execute(),
  );
}
