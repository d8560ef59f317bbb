import type { KeyValueStore } from '@/services/storage/key-value-store';
import { decode, encode } from '@/services/storage/versioned';
import { formatKey, isCache, parseKey, RECORD_SCHEMAS, type Kind, type Records } from './records';

/** Evicts something from the member's own cache. False when nothing more can go. */
export type MakeRoom = () => Promise<boolean>;

/** Removes cached copies, but those of `keptOwner`. A member who signs in again is online, and needs none. */
export async function evictCaches(store: KeyValueStore, keptOwner?: string): Promise<boolean> {
  const keys = (await store.keys()).filter((key) => {
    const record = parseKey(key);
    return record && record.owner !== keptOwner && isCache(record.kind);
  });
  // Tasks sort before their updates, so that a crash leaves no task that lacks some.
  await store.remove(keys.sort());
  return keys.length > 0;
}

/** One member's records in the device's store. */
export class MemberStore {
  /** Stored work was found that this release cannot read. It is left as it is. */
  hasUnreadableWork = false;
  private closed = false;
  private underWay: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    private readonly owner: string,
  ) {}

  async readAll<K extends Kind>(kind: K): Promise<Map<string, Records[K]>> {
    const prefix = this.key(kind, '');
    const keys = (await this.store.keys().catch(() => [])).filter((key) => key.startsWith(prefix));
    const texts = await Promise.all(keys.map((key) => this.store.get(key).catch(() => '')));
    const records = new Map<string, Records[K]>();
    const unreadable: string[] = [];
    keys.forEach((key, index) => {
      const text = texts[index] ?? null;
      const record = decode<Records[K]>(text, RECORD_SCHEMAS[kind]);
      if (record !== undefined) records.set(key.slice(prefix.length), record);
      else if (text !== null) unreadable.push(key);
    });
    if (isCache(kind)) await this.store.remove(unreadable).catch(() => {});
    else if (kind !== 'clock' && unreadable.length > 0) this.hasUnreadableWork = true;
    return records;
  }

  /** False when the record does not fit, even with all evicted that may be. */
  async write<K extends Kind>(
    kind: K,
    id: string,
    record: Records[K],
    makeRoom?: MakeRoom,
  ): Promise<boolean> {
    const text = encode(record);
    const evict = async (): Promise<boolean | undefined> =>
      (await evictCaches(this.store, this.owner)) || makeRoom?.();
    while (!this.closed) {
      try {
        await this.track(this.store.set(this.key(kind, id), text));
        return true;
      } catch {
        if (!(await evict().catch(() => false))) return false;
      }
    }
    return false;
  }

  async remove(kind: Kind, ids: readonly string[]): Promise<void> {
    if (!this.closed) await this.track(this.store.remove(ids.map((id) => this.key(kind, id))));
  }

  /** Takes no more writes, so that a late answer cannot change what the member's next session has read. */
  async close(): Promise<void> {
    this.closed = true;
    await this.underWay;
  }

  /** Reports the records that another tab writes, or removes (as undefined). */
  watch<K extends Kind>(kind: K, listener: (id: string, record: Records[K] | undefined) => void): () => void {
    const prefix = this.key(kind, '');
    return this.store.watch((key, text) => {
      if (key.startsWith(prefix))
        listener(key.slice(prefix.length), decode<Records[K]>(text, RECORD_SCHEMAS[kind]));
    });
  }

  private track(write: Promise<void>): Promise<void> {
    this.underWay = Promise.allSettled([this.underWay, write]).then(() => {});
    return write;
  }

  private key(kind: Kind, id: string): string {
    return formatKey({ owner: this.owner, kind, id });
  }
}
