import { lookupKeys } from './lookup-keys';

/** Records of one kind under each of their lookup keys. A record hides the parent's record with the same id. */
export class RecordsByCode<T extends { id: string }> {
  private readonly byId = new Map<string, T>();
  private readonly byKey = new Map<string, T[]>();
  private readonly codesOf: (record: T) => string[];
  private readonly parent: RecordsByCode<T> | undefined;

  constructor(codesOf: (record: T) => string[], parent?: RecordsByCode<T>) {
    this.codesOf = codesOf;
    this.parent = parent;
  }

  put(record: T): void {
    this.remove(record.id);
    this.byId.set(record.id, record);
    for (const code of this.codesOf(record)) {
      for (const key of lookupKeys(code)) {
        const sharing = this.byKey.get(key);
        if (!sharing) this.byKey.set(key, [record]);
        else if (sharing.at(-1) !== record) sharing.push(record);
      }
    }
  }

  remove(id: string): void {
    const record = this.byId.get(id);
    if (!record) return;
    this.byId.delete(id);
    for (const key of this.codesOf(record).flatMap(lookupKeys)) {
      const others = this.byKey.get(key)?.filter((other) => other !== record) ?? [];
      if (others.length > 0) this.byKey.set(key, others);
      else this.byKey.delete(key);
    }
  }

  /** The records that have the code, in any of its forms. */
  get(code: string): T[] {
    const own = new Set(lookupKeys(code).flatMap((key) => this.byKey.get(key) ?? []));
    const inherited = this.parent?.get(code).filter(({ id }) => !this.byId.has(id)) ?? [];
    return [...own, ...inherited];
  }
}
