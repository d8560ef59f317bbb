import { openDB, type IDBPDatabase } from 'idb';
import type { KeyValueStore } from './key-value-store';

const TABLE = 'records';
type Schema = { [TABLE]: { key: string; value: string } };

/** A browser's large store. It does not report other tabs' writes. */
export function openIndexedDbStore(name: string): KeyValueStore {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;

  async function run<T>(job: (database: IDBPDatabase<Schema>) => Promise<T>): Promise<T> {
    connection ??= openDB<Schema>(name, 1, { upgrade: (database) => void database.createObjectStore(TABLE) });
    try {
      return await job(await connection);
    } catch (error) {
      // Safari drops the connection of a tab that was in the background, so the next call opens another.
      connection = undefined;
      throw error;
    }
  }

  return {
    keys: () => run((database) => database.getAllKeys(TABLE)),
    get: (key) => run(async (database) => (await database.get(TABLE, key)) ?? null),
    set: (key, value) => run(async (database) => void (await database.put(TABLE, value, key))),
    remove: (keys) =>
      run(async (database) => {
        const { store, done } = database.transaction(TABLE, 'readwrite');
        await Promise.all([...keys.map((key) => store.delete(key)), done]);
      }),
    watch: () => () => {},
  };
}
