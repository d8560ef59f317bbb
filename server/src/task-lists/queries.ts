import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { dueKey } from '@warehouse/core/task/listing';
import { MAX_RESULTS } from '@warehouse/core/wire/lookups';
import { MAX_SELECTED, type TaskPage, type TaskQuery } from '@warehouse/core/wire/task-lists';
import { sql } from 'kysely';
import { idsOf } from '../database/bulk';
import type { Db } from '../database/tables';
import { currentCursor } from '../pull/cursors';
import { visibleTasks } from '../tasks/queries';
import { toTask } from '../tasks/rows';
import { taskFor } from '../tasks/visibility';
import { matchingTasks } from './matching';

const PAGE_SIZE = 50;
/** `dueKey`, spelled as in the index "tasksAsListed". */
const DUE = sql<string>`coalesce(case when "listRank" < 2 then "dueAt" end, '~')`;

/** `after` is the rank, number and due key of the last task of the page before. */
export async function readTaskPage(
  db: Db,
  member: Member,
  { after, ...wanted }: TaskQuery & { after?: string },
): Promise<TaskPage> {
  const cursor = await currentCursor(db, member.workspaceId);
  let query = matchingTasks(db, member, wanted);
  if (after) {
    const [rank, number, due] = after.split('_');
    query = query
      .where('listRank', '>=', Number(rank))
      .where(sql<boolean>`("listRank", ${DUE}, -number) > (${Number(rank)}, ${due}, ${-Number(number)})`);
  }
  const rows = await query
    .orderBy('listRank')
    .orderBy(DUE)
    .orderBy('number', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows.splice(PAGE_SIZE).length > 0 ? rows.at(-1) : undefined;
  return {
    tasks: rows.map((row) => taskFor(member, toTask(row))),
    next: last ? [last.listRank, last.number, dueKey(last)].join('_') : null,
    cursor,
  };
}

export async function findMatchingIds(db: Db, member: Member, query: TaskQuery): Promise<string[]> {
  return idsOf(
    await matchingTasks(db, member, query).clearSelect().select('id').limit(MAX_SELECTED).execute(),
  );
}

export async function findItemTasks(db: Db, member: Member, itemId: string): Promise<Task[]> {
  const rows = await visibleTasks(db, member)
    .where('id', 'in', db.selectFrom('lines').select('taskId').where('itemId', '=', itemId))
    .orderBy('number', 'desc')
    .limit(MAX_RESULTS)
    .execute();
  return rows.map((row) => taskFor(member, toTask(row)));
}
