import type { Member } from '@warehouse/core/model/member';
import { TASK_GROUPS } from '@warehouse/core/wire/task-lists';
import type { ExceptionPage, Today } from '@warehouse/core/wire/today';
import { sql } from 'kysely';
import type { Db } from '../database/tables';
import { matchingTasks } from '../task-lists/matching';

const PAGE_SIZE = 100;
const COUNT = sql<number>`count(*)`.as('count');

function exceptionsSince(db: Db, workspaceId: string, dayStart: string) {
  return db
    .selectFrom('lines')
    .where('scannedBy', 'in', db.selectFrom('members').select('uid').where('workspaceId', '=', workspaceId))
    .where(sql<boolean>`lines.status in ('short', 'over')`)
    .where('updatedAt', '>=', dayStart);
}

/** Every operator, and the supervisors who have worked today. The busiest comes first. */
async function readOperators(db: Db, workspaceId: string, dayStart: string): Promise<Today['operators']> {
  const theirLines = sql`from lines where "scannedBy" = members.uid and status in ('done', 'short', 'over')`;
  const rows = await db
    .selectFrom('members')
    .select(['uid', 'displayName', 'role'])
    .select(sql<number>`(select count(*) ${theirLines} and "updatedAt" >= ${dayStart})`.as('lineCount'))
    .select(sql<string | null>`(select max("updatedAt") ${theirLines})`.as('activeAt'))
    .where('workspaceId', '=', workspaceId)
    .where('active', '=', 1)
    .orderBy('displayName')
    .execute();
  return rows
    .flatMap(({ role, ...operator }) => (role === 'operator' || operator.lineCount > 0 ? operator : []))
    .sort((a, b) => b.lineCount - a.lineCount);
}

export async function readToday(db: Db, member: Member, dayStart: string): Promise<Today> {
  const { workspaceId } = member;
  const totals = TASK_GROUPS.map((group) =>
    matchingTasks(db, member, { group, dayStart }).clearSelect().select(COUNT).as(group),
  );
  const [tasks, lines, operators, lastFile = null] = await Promise.all([
    db.selectNoFrom(totals).$castTo<Today['tasks']>().executeTakeFirstOrThrow(),
    exceptionsSince(db, workspaceId, dayStart)
      .select(['lines.status', COUNT])
      .groupBy('lines.status')
      .execute(),
    readOperators(db, workspaceId, dayStart),
    db
      .selectFrom('imports')
      .select(['fileName', 'importedAt'])
      .where('workspaceId', '=', workspaceId)
      .orderBy('importedAt', 'desc')
      .limit(1)
      .executeTakeFirst(),
  ]);
  const countOf = (status: string): number => lines.find((row) => row.status === status)?.count ?? 0;
  return { tasks, shortCount: countOf('short'), overCount: countOf('over'), operators, lastFile };
}

export async function readExceptions(
  db: Db,
  workspaceId: string,
  dayStart: string,
  after: string = '~',
): Promise<ExceptionPage> {
  const page = exceptionsSince(db, workspaceId, dayStart)
    .select('id')
    .where(sql`"updatedAt" || id`, '<', after)
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  const lines = await db
    .selectFrom('lines')
    .innerJoin('tasks', 'tasks.id', 'taskId')
    .where('lines.id', 'in', page)
    .select(['lines.id', 'taskId', 'sku', 'locationCode', 'expectedQty', 'confirmedQty', 'lines.status'])
    .select(['exceptionReason', 'scannedByName', 'updatedAt', 'type', 'reference', 'client'])
    .orderBy('updatedAt', 'desc')
    .orderBy('lines.id', 'desc')
    .execute();
  const last = lines.splice(PAGE_SIZE).length > 0 ? lines.at(-1) : undefined;
  return { lines, next: last ? last.updatedAt + last.id : null };
}
