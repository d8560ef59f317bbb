import { batchResultSchema, type BatchResult, type Operation } from '@warehouse/core/wire/operations';
import { taskChangesSchema, type TaskChanges } from '@warehouse/core/wire/pull';
import { json, type Call } from '../http-transport';

/** `seen` has the cursors of earlier answers. The server refuses the call if a restore has undone one. */
export interface SyncCalls {
  getChanges(since: string, seen?: string[]): Promise<TaskChanges>;
  /** Operations reach the server this way alone, from the queue. */
  sync(operations: Operation[], seen?: string[]): Promise<BatchResult>;
}

export function syncCalls(call: Call): SyncCalls {
  return {
    getChanges: (since, seen) =>
      call('GET', '/tasks', json(taskChangesSchema), { query: { since, seen: seen?.join() } }),
    sync: (operations, seen) =>
      call('POST', '/sync', json(batchResultSchema), { body: { operations, seen } }),
  };
}
