import type { ApiClient } from '@/services/api/api-client';
import { LocalWork, type LocalWorkOptions } from '../local-work';
import { handOverAll } from '../queue/lost-tasks';
import { Push } from './push';
import { Restore } from './restore';

/** What is left on the device by a member who is no longer signed in. It is sent, and nothing is pulled. */
export interface LeftWork {
  /** Sends all that waits, in one request at least. Rejects when the server cannot be reached, or refuses. */
  send(): Promise<void>;
  queueHalfCounts(): Promise<void>;
  close(): Promise<void>;
}

export async function openLeftWork(api: ApiClient, options: LocalWorkOptions): Promise<LeftWork> {
  const local = new LocalWork(options);
  const push = new Push(local, api, new Restore(local, api));
  await local.open();
  return {
    async send() {
      do await push.step();
      while (push.hasWork() && !local.store.isClosed);
    },
    queueHalfCounts: () => handOverAll(local),
    close: () => local.close(),
  };
}
