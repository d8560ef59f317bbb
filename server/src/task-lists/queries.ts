import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { LIST_RANK, type TaskFilter } from '@warehouse/core/task/listing';
import { MAX_RESULTS } from '@warehouse/core/wire/lookups';
import type { TaskPage } from '@warehouse/core/wire/task-lists';
import type { Db } from '../database/tables';
import { currentCursor } from '../pull/cursors';
import { visibleTasks } from '../tasks/queries';
import { toTask } from '../tasks/rows';

const PAGE_SIZE = 50;

/** `after` is the rank and number of the last task of the page before. */
export async function readTaskPage(
  db: Db,
  member: Member,
  { type, status, mine, after }: TaskFilter & { after?: string },
): Promise<TaskPage> {
  const cursor = await currentCursor(db, member.workspaceId);
  let query = visibleTasks(db, member);
  if (type) query = query.where('type', '=', type);
  if (status) query = query.where('listRank', '=', LIST_RANK[status]).where('status', '=', status);
  if (mine) query = query.where('assigneeUid', '=', member.uid);
  if (after) {
    const [rank = 0, number = 0] = after.split('.').map(Number);
    query = query
      .where('listRank', '>=', rank)
      .where((eb) => eb.or([eb('listRank', '>', rank), eb('number', '<', number)]));
  }
  const rows = await query
    .orderBy('listRank')
    .orderBy('number', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows.splice(PAGE_SIZE).length > 0 ? rows.at(-1) : undefined;
  return { tasks: rows.map(toTask), next: last ? `${last.listRank}.${last.number}` : null, cursor };
}

export async function findItemTasks(db: Db, member: Member, itemId: string): Promise<Task[]> {
  const rows = await visibleTasks(db, member)
    .where('id', 'in', db.selectFrom('lines').select('taskId').where('itemId', '=', itemId))
    .orderBy('number', 'desc')
    .limit(MAX_RESULTS)
    .execute();
  return rows.map(toTask);
}
