import { isException } from '@warehouse/core/model/line';
import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { canRecount, isRecount } from '@warehouse/core/task/recount';
import { Refusal } from '@warehouse/core/wire/refusal';
import type { Db } from '../database/tables';
import { createTasks } from './create';
import { findKnown } from './new-lines';
import { findFollowUps, findLineRows, readTask } from './queries';
import { revised, updateTasks } from './store';

/** Makes a count of the lines that differ, which operators do blind. Asking again gives the same recount. */
export async function recount(trx: Db, member: Member, id: string): Promise<Task> {
  const before = await readTask(trx, member, id);
  const followUps = await findFollowUps(trx, member, id);
  const earlier = followUps.find((task) => isRecount(task) && task.status !== 'cancelled');
  if (earlier) return earlier;
  if (!canRecount(before))
    throw new Refusal(409, 'Only a completed count with lines that differ can be recounted');

  // Otherwise the first count would show operators the quantities that the recount hides.
  await updateTasks(trx, member.workspaceId, [
    { before, after: revised({ ...before, hidesExpected: true }) },
  ]);
  const { type, reference, client, details } = before;
  const lines = (await findLineRows(trx, [id])).filter(isException);
  const input = { type, reference, client, details, lines, hidesExpected: true, followsId: id };
  const [created] = await createTasks(trx, member, 'manual', [input], findKnown);
  return readTask(trx, member, created!.id);
}
