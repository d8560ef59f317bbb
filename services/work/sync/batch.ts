import { MAX_BATCH, type BatchResult } from '@warehouse/core/wire/operations';
import { Unreachable, type ApiClient } from '@/services/api/api-client';
import type { LocalWork } from '../local-work';
import { idOf } from '../queue/queue';
import type { QueuedOperation } from '../store/records';

/** Small enough for a weak signal within the time-out, and for a proxy's usual limit of 1 MB. */
const MAX_BATCH_LENGTH = 250_000;

/** As many of the first operations as go into one request, and always one. */
export function firstBatch(operations: readonly QueuedOperation[]): QueuedOperation[] {
  let length = 0;
  const most = operations.slice(0, MAX_BATCH);
  const over = most.findIndex(
    ({ operation }) => (length += JSON.stringify(operation).length) > MAX_BATCH_LENGTH,
  );
  return over < 0 ? most : most.slice(0, Math.max(over, 1));
}

export interface BatchAnswer extends Omit<BatchResult, 'results'> {
  /** The batch, with the server's refusals filled in. */
  answered: QueuedOperation[];
}

/** Rejects unless the server has answered for every operation. */
export async function sendBatch(
  { clock }: LocalWork,
  api: ApiClient,
  batch: readonly QueuedOperation[],
  seen: string[],
): Promise<BatchAnswer> {
  const operations = batch.map(({ operation }) => operation);
  const { results, ...answer } = await clock.timing(() => api.sync(operations, seen));
  const refusals = new Map(results.map(({ operationId, refusal }) => [operationId, refusal]));
  const answered = batch.map((queued) => {
    const refusal = refusals.get(idOf(queued));
    if (refusal === undefined) throw new Unreachable();
    return { ...queued, refusal };
  });
  return { ...answer, answered };
}
