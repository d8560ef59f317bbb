import { asyncStore } from './async-store';
import { openIndexedDbStore } from './indexed-db-store';
import type { KeyValueStore } from './key-value-store';

export const deviceStore: KeyValueStore = {
  ...asyncStore,
  watch(listener) {
    const report = ({ key, newValue }: StorageEvent): void => {
      if (key !== null) listener(key, newValue);
    };
    window.addEventListener('storage', report);
    return () => window.removeEventListener('storage', report);
  },
};

/** localStorage holds only about 5 million characters, and the queue must always find room there. */
export const bulkStore: KeyValueStore = openIndexedDbStore('warehouse');
