import { batchResultSchema, type BatchResult, type Operation } from '@warehouse/core/wire/operations';
import { taskChangesSchema, type TaskChanges } from '@warehouse/core/wire/pull';
import { json, type Call } from '../http-transport';

export interface SyncCalls {
  getChanges(since: string): Promise<TaskChanges>;
  /** Claims and confirmations reach the server this way alone, from the queue. */
  sync(operations: Operation[]): Promise<BatchResult>;
}

export function syncCalls(call: Call): SyncCalls {
  return {
    getChanges: (since) => call('GET', '/tasks', json(taskChangesSchema), { query: { since } }),
    sync: (operations) => call('POST', '/sync', json(batchResultSchema), { body: { operations } }),
  };
}
