/** A `KeyValueStore` in memory. `otherTab()` gives a second view, as another browser tab has. */
export function createMemoryStore(initial = {}) {
  const values = new Map(Object.entries(initial));
  const watchers = new Set();
  const used = () => [...values.values()].reduce((sum, value) => sum + value.length, 0);

  function openTab() {
    const tell = (key, value) =>
      watchers.forEach(({ owner, listener }) => owner !== tab && listener(key, value));
    const tab = {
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

  const store = Object.assign(openTab(), { values, used, capacity: Infinity, writes: [], otherTab: openTab });
  return store;
}
