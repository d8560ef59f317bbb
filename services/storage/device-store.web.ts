import { asyncStore } from './async-store';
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
