import { isRestored } from '@warehouse/core/wire/pull';
import type { ApiClient } from '@/services/api/api-client';
import type { LocalWork } from '../local-work';
import { handOverLost } from '../queue/lost-tasks';
import { idOf } from '../queue/queue';
import type { QueuedOperation } from '../store/records';
import { firstBatch, sendBatch } from './batch';
import { noteSeen, seenCursors } from './history';
import type { Restore } from './restore';
import { acceptUpdates } from './task-answers';

const FAILURES_BEFORE_TASK_BY_TASK = 3;

/** Sends the queue in order. An operation stops waiting only when the server has answered for it. */
export class Push {
  private failures = 0;

  constructor(
    private readonly local: LocalWork,
    private readonly api: ApiClient,
    private readonly restore: Restore,
  ) {}

  hasWork(): boolean {
    return this.restore.isUnderWay || this.local.queue.waiting().length > 0;
  }

  /** Makes one request, even with nothing to send. Rejects when it has to be tried again later. */
  async step(): Promise<void> {
    if (this.restore.isUnderWay) return this.restore.step();
    try {
      await this.send(this.nextBatch());
      this.failures = 0;
    } catch (error) {
      if (isRestored(error)) return this.restore.begin();
      this.failures++;
      throw error;
    }
    if (!this.hasWork()) await this.local.cache.storeMissing();
    this.local.changed();
  }

  private nextBatch(): QueuedOperation[] {
    const waiting = this.local.queue.waiting();
    if (this.failures < FAILURES_BEFORE_TASK_BY_TASK) return firstBatch(waiting);
    // If one task's operation makes the server fail, the other tasks' work still gets through.
    const taskIds = [...new Set(waiting.map(({ operation }) => operation.taskId))];
    return firstBatch(this.local.queue.waitingFor(taskIds[this.failures % taskIds.length] ?? ''));
  }

  /** The queue changes last, so that after a crash at any point the batch is only sent again. */
  private async send(batch: QueuedOperation[]): Promise<void> {
    const { local } = this;
    const checked = seenCursors(local);
    const headers = new Map(batch.map(({ operation: { taskId } }) => [taskId, local.newestCopy(taskId)]));
    const { answered, updates, cursor, serverTime } = await sendBatch(local, this.api, batch, checked);
    const before = local.views(updates.map(({ task }) => task.id));

    if (answered.length > 0) await local.sent.add(answered, serverTime);
    const cursorFitted = await noteSeen(local, checked, cursor);
    await acceptUpdates(local, updates, headers);
    for (const queued of answered) if (queued.refusal !== null) await local.queue.setAside(queued);
    await local.queue.remove(answered.filter(({ refusal }) => refusal === null).map(idOf));

    if (!cursorFitted) await noteSeen(local, checked, cursor);
    await handOverLost(local, before);
  }
}
