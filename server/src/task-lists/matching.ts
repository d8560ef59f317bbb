import type { Member } from '@warehouse/core/model/member';
import type { TaskStatus } from '@warehouse/core/model/task';
import { LIST_RANK, NOBODY } from '@warehouse/core/task/listing';
import type { TaskGroup, TaskQuery } from '@warehouse/core/wire/task-lists';
import { IDLE_MINUTES } from '@warehouse/core/wire/today';
import { sql, type RawBuilder } from 'kysely';
import { now } from '../clock';
import type { Db } from '../database/tables';
import { visibleTasks } from '../tasks/queries';

type Condition = RawBuilder<boolean>;

export function startOfDay(dayStart: string = now().slice(0, 10)): string {
  return new Date(dayStart).toISOString();
}

/** The rank is named too, since the index of listed tasks starts with it. */
function hasStatus(status: TaskStatus): Condition {
  return sql`tasks."listRank" = ${LIST_RANK[status]} and tasks.status = ${status}`;
}

const UNDER_WAY = sql`tasks."listRank" <= ${LIST_RANK.open} and tasks.status <> 'draft'`;

/** Picks with a line left at a bin where that item was reported as not found. */
function leadsToEmptyBin(dayStart: string): Condition {
  // With `exists`, PostgreSQL would read every line that it has, and not only those of the open picks.
  return sql`tasks.type = 'picking' and 1 = (
    select 1 from lines as ahead where ahead."taskId" = tasks.id and ahead.status in ('pending', 'skipped') and (
      select max("updatedAt") from lines
      where "locationId" = ahead."locationId" and "itemId" = ahead."itemId" and lower("exceptionReason") like 'not found%'
    ) >= ${dayStart} limit 1)`;
}

function inGroup(group: TaskGroup, dayStart: string): Condition {
  const idleSince = new Date(Date.parse(now()) - IDLE_MINUTES * 60_000).toISOString();
  const conditions: Record<TaskGroup, Condition> = {
    waiting: sql`${hasStatus('open')} and "onHold" = 0`,
    inProgress: sql`${hasStatus('in_progress')} and "onHold" = 0`,
    done: sql`"completedAt" >= ${dayStart}`,
    late: sql`${UNDER_WAY} and "onHold" = 0 and "dueAt" < ${now()}`,
    idle: sql`${UNDER_WAY} and "onHold" = 0 and "workedAt" < ${idleSince}
      and ("assigneeUid" is not null or status = 'in_progress')`,
    onHold: sql`${UNDER_WAY} and "onHold" = 1`,
    toEmptyBin: sql`${UNDER_WAY} and ${leadsToEmptyBin(dayStart)}`,
  };
  return conditions[group];
}

/** Lists, selections and Today's totals all start here, so a total is always the length of its list. */
export function matchingTasks(db: Db, member: Member, query: TaskQuery): ReturnType<typeof visibleTasks> {
  const { type, status, mine, assignee, client, exceptions, group, workedBy } = query;
  const dayStart = startOfDay(query.dayStart);
  let tasks = visibleTasks(db, member);
  if (type) tasks = tasks.where('type', '=', type);
  if (status) tasks = tasks.where(hasStatus(status));
  if (mine) tasks = tasks.where('assigneeUid', '=', member.uid);
  if (assignee === NOBODY) tasks = tasks.where('assigneeUid', 'is', null);
  else if (assignee) tasks = tasks.where('assigneeUid', '=', assignee);
  if (client) tasks = tasks.where('client', '=', client);
  if (exceptions) tasks = tasks.where('exceptionCount', '>', 0);
  // Listing a count that hides its quantities would tell an operator that it differs from them.
  if (exceptions && member.role !== 'supervisor') tasks = tasks.where('hidesExpected', '=', 0);
  if (group) tasks = tasks.where(inGroup(group, dayStart));
  if (!workedBy) return tasks;
  return tasks.where(sql<boolean>`id in (select "taskId" from lines
    where "scannedBy" = ${workedBy} and "updatedAt" >= ${dayStart} and status in ('done', 'short', 'over'))`);
}
