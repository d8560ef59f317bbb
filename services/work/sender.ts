import { MAX_BATCH, type BatchResult, type Operation } from '@warehouse/core/wire/operations';
import { Unreachable, type ApiClient } from '@/services/api/api-client';
import type { Replica } from './replica';

/** Small enough for a weak signal within the time-out, and for a proxy's usual limit of 1 MB. */
const MAX_BATCH_LENGTH = 250_000;
const FAILURES_BEFORE_TAKING_TURNS = 3;

/** Sends the queue in order. A change leaves it only when the server has said that it is applied. */
export class Sender {
  private failures = 0;

  constructor(
    private readonly replica: Replica,
    private readonly api: ApiClient,
  ) {}

  /** Sends the next batch, and tells whether more waits. Rejects when it has to be tried again later. */
  async step(): Promise<boolean> {
    const batch = this.nextBatch();
    if (batch.length === 0) return false;
    try {
      await this.settle(batch, await this.replica.clock.timing(() => this.api.sync(batch)));
      this.failures = 0;
    } catch (error) {
      this.failures++;
      throw error;
    }
    const more = this.replica.queue.waiting().length > 0;
    if (!more) await this.replica.cache.storeMissing();
    this.replica.changed();
    return more;
  }

  private nextBatch(): Operation[] {
    let waiting: readonly Operation[] = this.replica.queue.waiting();
    if (this.failures >= FAILURES_BEFORE_TAKING_TURNS) {
      // If one task's change makes the server fail, the other tasks' work still gets through.
      const taskIds = [...new Set(waiting.map(({ taskId }) => taskId))];
      waiting = waiting.filter(({ taskId }) => taskId === taskIds[this.failures % taskIds.length]);
    }
    let length = 0;
    return waiting
      .slice(0, MAX_BATCH)
      .filter(
        (operation, index) => (length += JSON.stringify(operation).length) <= MAX_BATCH_LENGTH || index === 0,
      );
  }

  /** The cache is stored first: after a crash in between, the batch is only sent again. */
  private async settle(batch: Operation[], { results, updates }: BatchResult): Promise<void> {
    const refusals = new Map(results.map(({ operationId, refusal }) => [operationId, refusal]));
    const ids = batch.map(({ operationId }) => operationId);
    if (!ids.every((id) => refusals.has(id))) throw new Unreachable();

    await Promise.all(updates.map((update) => this.replica.acceptUpdate(update)));
    for (const [id, refusal] of refusals)
      if (refusal !== null) await this.replica.queue.setAside(id, refusal);
    await this.replica.queue.remove(ids.filter((id) => refusals.get(id) === null));
  }
}
