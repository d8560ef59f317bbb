import pLimit from 'p-limit';
import type { MakeRoom, RecordStore } from './record-store';
import type { Kind, Records } from './records';

/** The records of one kind, held in memory. A new value can be read at once, before it is stored. */
export class StoredMap<K extends Kind> {
  private readonly records = new Map<string, Records[K]>();
  private readonly oneAtATime = pLimit(1);
  private readonly nextWrites = new Map<string, Promise<boolean>>();
  private list: readonly Records[K][] | null = null;

  constructor(
    private readonly store: RecordStore,
    private readonly kind: K,
    private readonly makeRoom?: MakeRoom,
  ) {}

  async load(): Promise<void> {
    for (const [id, record] of await this.store.readAll(this.kind)) this.adopt(id, record);
  }

  /** Keeps up with what other tabs store, until the result is called. */
  watch(onChange?: () => void): () => void {
    return this.store.watch(this.kind, (id, record) => {
      this.adopt(id, record);
      onChange?.();
    });
  }

  get(id: string): Records[K] | undefined {
    return this.records.get(id);
  }

  ids(): string[] {
    return [...this.records.keys()];
  }

  /** The same array until a record changes. */
  all(): readonly Records[K][] {
    return (this.list ??= [...this.records.values()]);
  }

  /**
   * Stores a record, or removes it for undefined. Values that come while a write is under way share the next
   * write. False when it could not be stored.
   */
  set(id: string, record: Records[K] | undefined): Promise<boolean> {
    this.adopt(id, record);
    const write = this.nextWrites.get(id) ?? this.oneAtATime(() => this.writeLatest(id));
    this.nextWrites.set(id, write);
    return write;
  }

  async remove(ids: readonly string[]): Promise<void> {
    await Promise.all(ids.filter((id) => this.records.has(id)).map((id) => this.set(id, undefined)));
  }

  /** Resolves once the writes begun so far are over. */
  settled(): Promise<void> {
    return this.oneAtATime(() => {});
  }

  private adopt(id: string, record: Records[K] | undefined): void {
    if (record === undefined) this.records.delete(id);
    else this.records.set(id, record);
    this.list = null;
  }

  private async writeLatest(id: string): Promise<boolean> {
    this.nextWrites.delete(id);
    const record = this.records.get(id);
    if (record !== undefined) return this.store.write(this.kind, id, record, this.makeRoom);
    await this.store.remove(this.kind, [id]);
    return true;
  }
}
