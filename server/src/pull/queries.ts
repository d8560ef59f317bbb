import type { Member } from '@warehouse/core/model/member';
import type { TaskChanges } from '@warehouse/core/wire/pull';
import { invalid } from '@warehouse/core/wire/refusal';
import { now } from '../clock';
import type { Db } from '../database/tables';
import { seesDrafts, visibleTasks } from '../tasks/queries';
import { toTask } from '../tasks/rows';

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

/** The cursor from which a device that has read everything goes on. */
export async function currentCursor(db: Db, workspaceId: string): Promise<string> {
  return String(await latestChange(db, workspaceId));
}
