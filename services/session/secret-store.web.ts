import { deviceStore } from '@/services/storage/device-store';
import { evictCaches } from '@/services/work/member-store';
import type { SecretStore } from './secret-store';

const KEY = 'session';

/** A browser has no keychain, so the session shares the origin's storage, and its room, with the cache. */
export const secretStore: SecretStore = {
  read: () => deviceStore.get(KEY),
  write: (value) =>
    deviceStore.set(KEY, value).catch(async () => {
      await evictCaches(deviceStore);
      await deviceStore.set(KEY, value);
    }),
  clear: () => deviceStore.remove([KEY]),
  watch: (listener) => deviceStore.watch((key) => key === KEY && listener()),
};
