import type { KeyValueStore } from '@/services/storage/key-value-store';
import { evictCaches } from '@/services/work/member-store';
import type { SecretStore } from './secret-store';

const KEY = 'session';

/** Where there is no keychain, the session shares a store, and its room, with the cache. */
export function secretsIn(store: KeyValueStore): SecretStore {
  return {
    read: () => store.get(KEY),
    write: (value) =>
      store.set(KEY, value).catch(async () => {
        await evictCaches(store);
        await store.set(KEY, value);
      }),
    clear: () => store.remove([KEY]),
    watch: (listener) => store.watch((key) => key === KEY && listener()),
  };
}
