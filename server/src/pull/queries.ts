import type { Member } from '@warehouse/core/model/member';
import type { TaskChanges } from '@warehouse/core/wire/pull';
import { catalogueChangedAfter } from '../catalogue/changes';
import { now } from '../clock';
import type { Db } from '../database/tables';
import { toTask } from '../tasks/rows';
import { canSee, seesDrafts, taskFor } from '../tasks/visibility';
import { cursorAt, readCursor } from './cursors';

const MAX_CHANGES = 500;
const NO_CHANGES = { tasks: [], deletedIds: [], catalogueChanged: false };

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

async function changedMoreThan(db: Db, workspaceId: string, since: number, count: number): Promise<boolean> {
  const beyond = await db
    .selectFrom('tasks')
    .select('changeSeq')
    .where('workspaceId', '=', workspaceId)
    .where('changeSeq', '>', since)
    .orderBy('changeSeq')
    .limit(1)
    .offset(count)
    .executeTakeFirst();
  return beyond !== undefined;
}

interface ChangesQuery {
  since: string;
  seen: string[];
  atMost?: number;
}

/** Reads up to the latest change only. A task that changes meanwhile moves past it, into the next answer. */
export async function readChanges(db: Db, member: Member, query: ChangesQuery): Promise<TaskChanges> {
  const { since: cursor, seen, atMost } = query;
  const { workspaceId } = member;
  const { since, latest } = await readCursor(db, workspaceId, cursor, seen);
  if (
    since === latest ||
    (atMost !== undefined &&
      latest - since > atMost &&
      (await changedMoreThan(db, workspaceId, since, atMost)))
  )
    return { ...NO_CHANGES, hasMore: since < latest, cursor, member, serverTime: now() };

  const rows = await db
    .selectFrom('tasks')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('changeSeq', '>', since)
    .where('changeSeq', '<=', latest)
    .orderBy('changeSeq')
    .limit(MAX_CHANGES + 1)
    .execute();
  const [following] = rows.splice(MAX_CHANGES);
  const until = following ? following.changeSeq - 1 : latest;
  const tasks = rows.map(toTask);
  // A task that was published, and is hidden now, may still be on the member's device.
  const hidden = tasks.filter((task) => task.publishedAt !== null && !canSee(member, task));
  return {
    tasks: tasks.filter((task) => canSee(member, task)).map((task) => taskFor(member, task)),
    deletedIds: [...hidden.map(({ id }) => id), ...(await deletedBetween(db, member, since, until))],
    cursor: await cursorAt(db, workspaceId, until),
    hasMore: following !== undefined,
    catalogueChanged: await catalogueChangedAfter(db, workspaceId, since),
    member,
    serverTime: now(),
  };
}

export async function knowsMember(db: Db, workspaceId: string, uid: string): Promise<boolean> {
  const row = await db.selectFrom('members').select('workspaceId').where('uid', '=', uid).executeTakeFirst();
  return row?.workspaceId === workspaceId;
}
