import type { ErrorReport } from '@warehouse/core/wire/error-report';
import { batchResultSchema, type BatchResult, type Operation } from '@warehouse/core/wire/operations';
import { knownMemberSchema, taskChangesSchema, type TaskChanges } from '@warehouse/core/wire/pull';
import { json, nothing, type Call } from '../http-transport';

/** When more tasks than this have changed, as in an import, reading the top of the list again costs less. */
const MAX_PULLED = 150;

/** `seen` has the cursors of earlier answers. The server refuses the call if a restore has undone one. */
export interface SyncCalls {
  getChanges(since: string, seen?: string[]): Promise<TaskChanges>;
  /** Operations reach the server this way alone, from the queue. */
  sync(operations: Operation[], seen?: string[]): Promise<BatchResult>;
  knowsMember(uid: string): Promise<boolean>;
  reportError(report: ErrorReport): Promise<void>;
}

export function syncCalls(call: Call): SyncCalls {
  return {
    getChanges: (since, seen) =>
      call('GET', '/tasks', json(taskChangesSchema), {
        query: { since, seen: seen?.join(), atMost: MAX_PULLED },
      }),
    sync: (operations, seen) =>
      call('POST', '/sync', json(batchResultSchema), { body: { operations, seen } }),
    knowsMember: async (uid) =>
      (await call('GET', '/known-member', json(knownMemberSchema), { query: { uid } })).known,
    reportError: (body) => call('POST', '/errors', nothing, { body }),
  };
}
