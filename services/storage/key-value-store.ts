/** Text by key. One write is whole or absent after a crash, and rejects when the store is full. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  /** Removes in the order given. A crash can stop it part way. */
  remove(keys: readonly string[]): Promise<void>;
  /** Reports what other browser tabs write (or remove, as null), until the result is called. */
  watch(listener: (key: string, value: string | null) => void): () => void;
}
