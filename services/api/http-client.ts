import type { ApiClient, Connection } from './api-client';
import { accountCalls } from './calls/accounts';
import { attentionCalls } from './calls/attention';
import { catalogueCalls } from './calls/catalogue';
import { exportCalls } from './calls/export';
import { importCalls } from './calls/import';
import { syncCalls } from './calls/sync';
import { taskListCalls } from './calls/task-lists';
import { taskCalls } from './calls/tasks';
import { walkCalls } from './calls/walks';
import { createTransport, type Fetch } from './http-transport';

export function createHttpClient(
  connection: Connection,
  send: Fetch = (url, init) => fetch(url, init),
): ApiClient {
  const call = createTransport(connection, send);
  return {
    ...accountCalls(call),
    ...catalogueCalls(call),
    ...exportCalls(call),
    ...importCalls(call),
    ...syncCalls(call),
    ...taskListCalls(call),
    ...taskCalls(call),
    ...attentionCalls(call),
    ...walkCalls(call),
  };
}
