import { getRandomValues } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { ApiFactory } from '@/services/api/api-client';
import { bulkStore, deviceStore } from '@/services/storage/device-store';
import type { Work } from '@/services/work/work';
import { endedSecretStore, secretStore } from './secret-store';
import { recallServerUrl, rememberServerUrl } from './server-address';
import { SessionManager } from './session-manager';

const RETRY_ENDED_MS = 4_000;
/** An open camera can keep the app busy for good. */
const LONGEST_IDLE_WAIT_MS = 200;

/** Not `randomUUID`, which browsers withhold on plain HTTP. */
function newId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

function whenIdle(): Promise<void> {
  return new Promise((resolve) => {
    // Safari has no idle callbacks.
    if ('requestIdleCallback' in globalThis)
      requestIdleCallback(() => resolve(), { timeout: LONGEST_IDLE_WAIT_MS });
    else setTimeout(resolve);
  });
}

/** The session on this device's own storage, keychain and clock. */
export function createDeviceSession(createApi: ApiFactory): SessionManager {
  return new SessionManager({
    createApi,
    store: deviceStore,
    bulkStore,
    secrets: secretStore,
    endedSecrets: endedSecretStore,
    recallServerUrl,
    rememberServerUrl,
    now: () => Date.now(),
    newId,
    whenIdle,
  });
}

/** Resumes the stored session, and keeps trying to finish the ended ones, until the result is called. */
export function runSessions(manager: SessionManager): () => void {
  const stop = manager.start();
  const timer = setInterval(manager.finishEnded, RETRY_ENDED_MS);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** Syncs while the app is in sight, and at once when the network changes, until the result is called. */
export function keepInSync(work: Work): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => (state === 'background' ? work.pause() : work.resume())),
    addNetworkStateListener(() => void work.refresh()),
  ];
  work.resume();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
