import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { secretsIn } from '../secrets-in-store';
import { SessionManager } from '../session-manager';

/** A session manager that has finished starting on the given storage. */
export async function startManager(server, store, now = () => Date.now()) {
  const manager = new SessionManager({
    createApi: server.createApi,
    store,
    bulkStore: store,
    secrets: secretsIn(store, 'session'),
    endedSecrets: secretsIn(store, 'ended-sessions'),
    recallServerUrl: async () => '',
    rememberServerUrl: async () => {},
    now,
    newId: randomUUID,
  });
  manager.start();
  await vi.waitFor(() => expect(manager.getState().status).not.toBe('loading'), { interval: 1 });
  return manager;
}
