import { setImmediate } from 'node:timers/promises';
import { byId } from '@warehouse/core/model/by-id';
import type { Member } from '@warehouse/core/model/member';
import { claimRefusal, claimTask } from '@warehouse/core/task/task-state';
import { planWalk } from '@warehouse/core/walk/plan-walk';
import type { WalkRequest } from '@warehouse/core/wire/walks';
import { now } from '../clock';
import { idsOf, insertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { writeWorkspace } from '../database/transactions';
import { signedOut } from '../http/errors';
import { findTasks } from '../tasks/queries';
import { revisedIfChanged, updateTasks } from '../tasks/store';
import { findMembers } from '../team/queries';
import { findWaitingOrders } from './waiting-orders';

async function findWalk(db: Db, uid: string, operationId: string): Promise<string[] | null> {
  const rows = await db
    .selectFrom('walkTasks')
    .select('taskId')
    .where('uid', '=', uid)
    .where('operationId', '=', operationId)
    .orderBy('slot')
    .execute();
  return rows.length > 0 ? rows.map(({ taskId }) => taskId) : null;
}

/** Claims the planned tasks that are still free. Null when the first is not, as the plan was made around it. */
async function claimWalk(
  trx: Db,
  { uid, workspaceId }: Member,
  operationId: string,
  planned: string[],
): Promise<string[] | null> {
  const [member] = await findMembers(trx, workspaceId, [uid]);
  if (!member) throw signedOut();
  const found = await findTasks(trx, workspaceId, planned);
  const free = byId(found.filter((task) => !claimRefusal(task, uid)));
  if (!free.has(planned[0]!)) return null;
  const tasks = planned.flatMap((id) => free.get(id) ?? []);
  const claims = tasks.map((before) => ({
    before,
    after: revisedIfChanged(before, claimTask(before, member, now())),
  }));
  await updateTasks(trx, workspaceId, claims);
  await insertRows(
    trx,
    'walkTasks',
    tasks.map(({ id }, slot) => ({ uid, operationId, slot, taskId: id })),
  );
  return idsOf(tasks);
}

/** Plans with no lock held, so that the floor's work goes on meanwhile, and plans again if it lost a race. */
export async function startWalk(db: Db, member: Member, request: WalkRequest): Promise<string[]> {
  const { operationId, size, leftovers } = request;
  let walk = await findWalk(db, member.uid, operationId);
  while (!walk) {
    const orders = await findWaitingOrders(db, member, size, leftovers);
    const planned = await planWalk(orders, { size, seed: orders.length, pause: setImmediate });
    walk = await writeWorkspace(db, member.workspaceId, async (trx) => {
      const fromOtherServer = await findWalk(trx, member.uid, operationId);
      return fromOtherServer ?? (planned.length > 0 ? claimWalk(trx, member, operationId, planned) : []);
    });
  }
  return walk;
}
