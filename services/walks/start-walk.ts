import { planWalk } from '@warehouse/core/walk/plan-walk';
import { asWaitingOrder, waitingPicks } from '@warehouse/core/walk/waiting';
import type { WalkRequest } from '@warehouse/core/wire/walks';
import { Unreachable } from '@/services/api/api-client';
import type { ActiveSession } from '@/services/session/session-manager';

type Picker = Pick<ActiveSession, 'api' | 'work' | 'member'>;

/** Null with no signal. */
async function planOnServer({ api, work }: Picker, request: WalkRequest): Promise<string[] | null> {
  // Until the server has the end of the last walk, it would hand out that walk's orders again.
  if (work.getStatus().online && work.getStatus().waiting > 0) await work.refresh();
  if (!work.getStatus().online) return null;
  try {
    return (await api.startWalk({ ...request, leftovers: true })).taskIds;
  } catch (error) {
    if (error instanceof Unreachable) return null;
    throw error;
  }
}

async function planOnDevice({ work, member }: Picker, size: number): Promise<string[]> {
  const orders = waitingPicks(member.uid, work.getCachedTasks()).map(asWaitingOrder);
  if (orders.length === 0)
    throw new Error('There is no signal, and no pick is on this device. Reconnect to start');
  const taskIds = await planWalk(orders, { size, seed: orders.length });
  await work.record(taskIds.map((taskId) => ({ kind: 'claim', taskId })));
  return taskIds;
}

/** Plans a walk, claims its tasks, caches them and makes it the member's walk. Rejects with a message to show. */
export async function startWalk(picker: Picker, request: WalkRequest): Promise<void> {
  const { work } = picker;
  const planned = await planOnServer(picker, request);
  if (planned?.length === 0) throw new Error('No pick is waiting now');
  await work.saveWalk({ taskIds: planned ?? (await planOnDevice(picker, request.size)) });
  if (planned) await Promise.all(planned.map((taskId) => work.retryTask(taskId)));
}
