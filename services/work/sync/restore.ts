import { isRestored } from '@warehouse/core/wire/pull';
import type { ApiClient } from '@/services/api/api-client';
import type { LocalWork } from '../local-work';
import { idOf } from '../queue/queue';
import type { QueuedOperation } from '../store/records';
import { firstBatch, sendBatch } from './batch';
import { noteSeen } from './history';

interface Progress {
  /** The cursors from before the restore. They stay stored to the end, so that a restart begins again. */
  stale: string[];
  left: QueuedOperation[];
  /** The cursor of the last answer, in case the server is restored once more meanwhile. */
  seen: string[];
}

/**
 * What a device does when the server has gone back to a backup. It sends its log again, ahead of the queue,
 * and the server passes over the operations that it still has. Then every cached copy is fetched again.
 */
export class Restore {
  isUnderWay = false;
  private progress: Progress | null = null;

  constructor(
    private readonly local: LocalWork,
    private readonly api: ApiClient,
  ) {}

  begin(): void {
    this.isUnderWay = true;
  }

  /** Sends one batch of the log. Rejects when it has to be tried again later. */
  async step(): Promise<void> {
    const { local } = this;
    const progress = (this.progress ??= { stale: local.seen.ids(), left: await local.sent.read(), seen: [] });
    const batch = firstBatch(progress.left);
    try {
      const { answered, cursor } = await sendBatch(local, this.api, batch, progress.seen);
      await this.showNewVerdicts(batch, answered);
      this.progress = { ...progress, left: progress.left.slice(batch.length), seen: [cursor] };
      if (this.progress.left.length === 0) await this.finish(progress.stale, cursor);
    } catch (error) {
      if (!isRestored(error)) throw error;
      this.progress = null;
    }
  }

  /** The backup may lack a task, or the change to it for which an operation was refused. */
  private async showNewVerdicts(batch: QueuedOperation[], answered: QueuedOperation[]): Promise<void> {
    const { queue } = this.local;
    for (const [index, queued] of answered.entries()) {
      if (queued.refusal !== null && batch[index]?.refusal === null) await queue.setAside(queued);
    }
    await queue.dismiss(answered.filter(({ refusal }) => refusal === null).map(idOf));
  }

  private async finish(stale: string[], cursor: string): Promise<void> {
    const { local } = this;
    local.outdate();
    await Promise.all([local.cache.storeAll(), local.catalogue.startOver()]);
    // Other tabs hear of this record, and outdate the copies that they hold in memory.
    await local.store.write('restore', 'last', local.newId(), () => local.cache.evict());
    await noteSeen(local, stale, cursor);
    await local.seen.remove(stale.filter((earlier) => earlier !== cursor));
    this.progress = null;
    this.isUnderWay = false;
  }
}
