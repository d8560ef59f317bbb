import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { LIST_RANK, type TaskFilter } from '@warehouse/core/task/listing';
import { MAX_RESULTS } from '@warehouse/core/wire/lookups';
import { invalid } from '@warehouse/core/wire/refusal';
import type { TaskChanges, TaskPage } from '@warehouse/core/wire/tasks';
import { now } from '../clock';
import type { Db } from '../database/tables';
import { seesDrafts, visibleTasks } from '../tasks/queries';
import { toTask } from '../tasks/rows';

const PAGE_SIZE = 50;
const MAX_CHANGES = 500;

async function latestChange(db: Db, workspaceId: string): Promise<number> {
  const { changeSeq } = await db
    .selectFrom('workspaces')
    .select('changeSeq')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return changeSeq;
}

async function deletedBetween(db: Db, member: Member, since: number, until: number): Promise<string[]> {
  if (!seesDrafts(member)) return [];
  const rows = await db
    .selectFrom('deletedTasks')
    .select('id')
    .where('workspaceId', '=', member.workspaceId)
    .where('changeSeq', '>', since)
    .where('changeSeq', '<=', until)
    .execute();
  return rows.map(({ id }) => id);
}

/** Reads up to the latest change only. A task that changes meanwhile moves past it, into the next answer. */
export async function readChanges(db: Db, member: Member, since: number): Promise<TaskChanges> {
  const latest = await latestChange(db, member.workspaceId);
  if (since > latest)
    throw invalid('since', 'This cursor is ahead of the server, as after a restore. Start again without it');
  const rows = await visibleTasks(db, member)
    .where('changeSeq', '>', since)
    .where('changeSeq', '<=', latest)
    .orderBy('changeSeq')
    .limit(MAX_CHANGES + 1)
    .execute();
  const [following] = rows.splice(MAX_CHANGES);
  const cursor = following ? following.changeSeq - 1 : latest;
  return {
    tasks: rows.map(toTask),
    deletedIds: await deletedBetween(db, member, since, cursor),
    cursor: String(cursor),
    hasMore: following !== undefined,
    serverTime: now(),
  };
}

/** `after` is the rank and number of the last task of the page before. */
export async function readTaskPage(
  db: Db,
  member: Member,
  { type, status, mine, after }: TaskFilter & { after?: string },
): Promise<TaskPage> {
  const cursor = String(await latestChange(db, member.workspaceId));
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
