import pLimit from 'p-limit';
import type { KeyValueStore } from './key-value-store';

const PART = 'part|';
const POINTER = 'parts|';

/**
 * Keeps a long value as parts, with their keys under its own key. That pointer is written last, so a crash
 * leaves the old value or the new one. The next write or removal of the key clears stray parts.
 */
export function splitLongValues(store: KeyValueStore, maxLength: number): KeyValueStore {
  const oneAtATime = pLimit(1);
  let allParts: Set<string> | undefined;

  async function partsOf(keys: readonly string[]): Promise<string[]> {
    allParts ??= new Set((await store.keys()).filter((key) => key.startsWith(PART)));
    return [...allParts].filter((part) => keys.includes(part.slice(PART.length, part.lastIndexOf('|'))));
  }

  async function removeParts(parts: string[]): Promise<void> {
    await store.remove(parts);
    for (const part of parts) allParts?.delete(part);
  }

  async function get(key: string): Promise<string | null> {
    const value = await store.get(key);
    if (!value?.startsWith(POINTER)) return value;
    const keys: string[] = JSON.parse(value.slice(POINTER.length));
    const parts = await Promise.all(keys.map((part) => store.get(part)));
    return parts.includes(null) ? null : parts.join('');
  }

  async function set(key: string, value: string): Promise<void> {
    const old = await partsOf([key]);
    const split = value.length > maxLength || value.startsWith(POINTER);
    const parts: string[] = [];
    try {
      for (let number = 0, start = 0; split && start < value.length; number++) {
        const part = `${PART}${key}|${number}`;
        if (old.includes(part)) continue;
        // Half of a surrogate pair would not survive being stored as UTF-8.
        const text = value.slice(start, start + maxLength).replace(/(?!^)[\uD800-\uDBFF]$/, '');
        await store.set(part, text);
        start += text.length;
        parts.push(part);
        allParts?.add(part);
      }
      await store.set(key, split ? POINTER + JSON.stringify(parts) : value);
    } catch (error) {
      await removeParts(parts);
      throw error;
    }
    await removeParts(old);
  }

  async function remove(keys: readonly string[]): Promise<void> {
    await store.remove(keys);
    await removeParts(await partsOf(keys));
  }

  return {
    keys: async () => (await store.keys()).filter((key) => !key.startsWith(PART)),
    get,
    set: (key, value) => oneAtATime(() => set(key, value)),
    remove: (keys) => oneAtATime(() => remove(keys)),
    watch: store.watch,
  };
}
