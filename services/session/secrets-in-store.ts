import type { KeyValueStore } from '@/services/storage/key-value-store';
import { evictCaches } from '@/services/work/store/record-store';
import type { SecretStore } from './secret-store';

/** Where there is no keychain, the session shares a store, and its room, with the cache. */
export function secretsIn(store: KeyValueStore, key: string): SecretStore {
  return {
    read: () => store.get(key),
    write: (value) =>
      store.set(key, value).catch(async () => {
        await evictCaches(store);
        await store.set(key, value);
      }),
    clear: () => store.remove([key]),
    watch: (listener) => store.watch((changed) => changed === key && listener()),
  };
}
