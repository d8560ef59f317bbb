import { byId } from '@warehouse/core/model/by-id';
import type { Member } from '@warehouse/core/model/member';
import type { WaitingOrder } from '@warehouse/core/walk/plan-walk';
import { sql } from 'kysely';
import { LOCATIONS } from '../catalogue/locations';
import { findByIds } from '../catalogue/queries';
import { groupBy, idsOf, selectEach } from '../database/bulk';
import type { Db } from '../database/tables';
import { giveWay } from '../give-way';

// A walk is planned from the most urgent orders alone, so that its cost does not grow with the backlog.
const MAX_ORDERS = 1_500;
const MAX_LINES = 2_500;

async function mostUrgent(
  db: Db,
  { uid, workspaceId }: Member,
  size: number,
  leftovers: boolean,
): Promise<string[]> {
  const neverWalked = sql`not exists (select 1 from "walkTasks" where "taskId" = tasks.id and uid = ${uid})`;
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'lineCount'])
    .where('workspaceId', '=', workspaceId)
    .where(sql<boolean>`type = 'picking' and status in ('open', 'in_progress')`)
    .where('onHold', '=', 0)
    .whereRef('finishedCount', '<', 'lineCount')
    .where(
      sql<boolean>`("assigneeUid" is null or ("assigneeUid" = ${uid} and ${leftovers ? sql`true` : neverWalked}))`,
    )
    // The order of `compareUrgency`, as the index "tasksToPick" has it. A tilde sorts after every time.
    .orderBy(sql`coalesce("dueAt", '~'), "publishedAt", number`)
    .limit(MAX_ORDERS)
    .execute();
  let lines = 0;
  return idsOf(tasks.filter(({ lineCount }, index) => (lines += lineCount) <= MAX_LINES || index < size));
}

/** The picks that a member could take, most urgent first. */
export async function findWaitingOrders(
  db: Db,
  member: Member,
  size: number,
  leftovers: boolean = false,
): Promise<WaitingOrder[]> {
  const ids = await mostUrgent(db, member, size, leftovers);
  // With no more orders than the cart takes there is nothing to choose, however many lines they have.
  const lines = await selectEach(ids.length > size ? ids : [], (some) =>
    db
      .selectFrom('lines')
      .select(['taskId', 'locationId'])
      .where('taskId', 'in', some)
      .where('status', 'in', ['pending', 'skipped'])
      .execute(),
  );
  await giveWay();
  const locationIds = lines.flatMap(({ locationId }) => locationId ?? []);
  const locations = byId(await findByIds(db, LOCATIONS, member.workspaceId, locationIds));
  const linesOf = groupBy(lines, ({ taskId }) => taskId);
  return ids.map((id) => ({
    id,
    places: (linesOf.get(id) ?? []).flatMap(({ locationId }) => locations.get(locationId ?? '') ?? []),
  }));
}
