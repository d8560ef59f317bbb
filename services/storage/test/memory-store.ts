import type { KeyValueStore } from '../key-value-store';

interface MemoryStore extends KeyValueStore {
  values: Map<string, string>;
  capacity: number;
  writes: { key: string; length: number }[];
  used(): number;
  /** A second view, as another browser tab has. */
  otherTab(): KeyValueStore;
}

export function createMemoryStore(initial: Record<string, string> = {}): MemoryStore {
  const values = new Map(Object.entries(initial));
  const watchers = new Set<{ owner: KeyValueStore; listener: Parameters<KeyValueStore['watch']>[0] }>();
  const used = (): number => [...values.values()].reduce((sum, value) => sum + value.length, 0);

  function openTab(): KeyValueStore {
    const tell = (key: string, value: string | null): void =>
      watchers.forEach(({ owner, listener }) => owner !== tab && listener(key, value));
    const tab: KeyValueStore = {
      keys: async () => [...values.keys()],
      get: async (key) => values.get(key) ?? null,
      async set(key, value) {
        if (used() - (values.get(key)?.length ?? 0) + value.length > store.capacity)
          throw new Error('Quota exceeded');
        values.set(key, value);
        store.writes.push({ key, length: value.length });
        tell(key, value);
      },
      async remove(keys) {
        for (const key of keys) if (values.delete(key)) tell(key, null);
      },
      watch(listener) {
        const watcher = { owner: tab, listener };
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    };
    return tab;
  }

  const store: MemoryStore = {
    ...openTab(),
    values,
    used,
    capacity: Infinity,
    writes: [],
    otherTab: openTab,
  };
  return store;
}
