import type { KeyValueStore } from '@/services/storage/key-value-store';
import { encode } from '@/services/storage/versioned';
import {
  decodeRecord,
  formatKey,
  isCache,
  isUnsentWork,
  parseKey,
  type Kind,
  type RecordKey,
  type Records,
} from './records';

/** Evicts something. False when nothing more can go. */
export type MakeRoom = () => Promise<boolean>;

/** The keys of every owner's records. */
export async function recordKeys(store: KeyValueStore): Promise<RecordKey[]> {
  return (await store.keys()).flatMap((key) => parseKey(key) ?? []);
}

/** Removes the cached copies of some owners. A member who signs in again is online, and needs none. */
export async function evictCaches(
  store: KeyValueStore,
  isEvicted: (owner: string) => boolean = () => true,
): Promise<boolean> {
  const keys = (await recordKeys(store)).filter(({ owner, kind }) => isCache(kind) && isEvicted(owner));
  // Tasks sort before their updates, so that a crash leaves no task that lacks some.
  await store.remove(keys.map(formatKey).sort());
  return keys.length > 0;
}

/** One owner's records in a store of the device. */
export class RecordStore {
  /** Stored work was found that this release cannot read. It is left as it is. */
  hasUnreadableWork = false;
  isClosed = false;
  private readonly underWay = new Set<Promise<void>>();
  private listing: Promise<readonly string[]> | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly owner: string,
  ) {}

  async ids(kind: Kind): Promise<string[]> {
    // Every kind is read at the start, and a phone can only list all of its keys.
    this.listing ??= this.store.keys().finally(() => (this.listing = null));
    const prefix = this.key(kind, '');
    const keys = await this.listing.catch(() => []);
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async read<K extends Kind>(kind: K, id: string): Promise<Records[K] | undefined> {
    const text = await this.store.get(this.key(kind, id)).catch(() => '');
    const record = decodeRecord(kind, text);
    if (record !== undefined || text === null) return record;
    if (isCache(kind)) await this.remove(kind, [id]).catch(() => {});
    this.hasUnreadableWork ||= isUnsentWork(kind);
    return undefined;
  }

  async readAll<K extends Kind>(kind: K): Promise<Map<string, Records[K]>> {
    const ids = await this.ids(kind);
    const records = await Promise.all(ids.map(async (id) => [id, await this.read(kind, id)] as const));
    return new Map(records.filter((pair): pair is [string, Awaited<Records[K]>] => pair[1] !== undefined));
  }

  /**
   * False when the record does not fit. With `makeRoom`, other owners' caches are evicted for it, and then
   * whatever `makeRoom` gives up.
   */
  async write<K extends Kind>(
    kind: K,
    id: string,
    record: Records[K],
    makeRoom?: MakeRoom,
  ): Promise<boolean> {
    const text = encode(record);
    while (!this.isClosed) {
      try {
        await this.track(this.store.set(this.key(kind, id), text));
        return true;
      } catch {
        if (!makeRoom || !(await this.evict(makeRoom).catch(() => false))) return false;
      }
    }
    return false;
  }

  async remove(kind: Kind, ids: readonly string[]): Promise<void> {
    if (this.isClosed || ids.length === 0) return;
    await this.track(this.store.remove(ids.map((id) => this.key(kind, id))));
  }

  /** Takes no more writes, so that a late answer cannot change what the member's next session has read. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled(this.underWay);
  }

  /** Reports the records that another tab writes, or removes (as undefined). */
  watch<K extends Kind>(kind: K, listener: (id: string, record: Records[K] | undefined) => void): () => void {
    const prefix = this.key(kind, '');
    return this.store.watch((key, text) => {
      if (key.startsWith(prefix)) listener(key.slice(prefix.length), decodeRecord(kind, text));
    });
  }

  private async evict(makeRoom: MakeRoom): Promise<boolean> {
    if (this.isClosed) return false;
    return (await evictCaches(this.store, (owner) => owner !== this.owner)) || makeRoom();
  }

  private track(write: Promise<void>): Promise<void> {
    this.underWay.add(write);
    return write.finally(() => this.underWay.delete(write));
  }

  private key(kind: Kind, id: string): string {
    return formatKey({ owner: this.owner, kind, id });
  }
}
