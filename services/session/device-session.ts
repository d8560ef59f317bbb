import { getRandomValues } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { ApiFactory } from '@/services/api/api-client';
import { deviceStore } from '@/services/storage/device-store';
import type { Work } from '@/services/work/work';
import { secretStore } from './secret-store';
import { recallServerUrl, rememberServerUrl } from './server-address';
import { SessionManager } from './session-manager';

/** Not `randomUUID`, which browsers withhold on plain HTTP. */
function newId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

/** The session on this device's own storage, keychain and clock. */
export function createDeviceSession(createApi: ApiFactory): SessionManager {
  return new SessionManager({
    createApi,
    store: deviceStore,
    secrets: secretStore,
    recallServerUrl,
    rememberServerUrl,
    now: () => Date.now(),
    newId,
  });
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
