import { holdsWords, type Query } from '@warehouse/core/search/query';

export interface TextEntry {
  id: string;
  key: string;
  text: string;
}

export function byKey(a: TextEntry, b: TextEntry): number {
  return a.key < b.key ? -1 : 1;
}

/** The search texts of a workspace's items, or of its locations, in the order of their keys. */
export class TextList {
  private readonly byId = new Map<string, TextEntry>();
  private entries: TextEntry[] = [];

  get(id: string): TextEntry | undefined {
    return this.byId.get(id);
  }

  matching(query: Query): TextEntry[] {
    return this.entries.filter(({ text }) => holdsWords(text, query));
  }

  update(changed: TextEntry[], deletedIds: string[]): void {
    const outdated = new Set(
      [...changed.map(({ id }) => id), ...deletedIds].flatMap((id) => this.byId.get(id) ?? []),
    );
    if (outdated.size > 0) this.entries = this.entries.filter((entry) => !outdated.has(entry));
    for (const id of deletedIds) this.byId.delete(id);
    for (const entry of changed) this.byId.set(entry.id, entry);
    if (changed.length === 0) return;
    this.entries.push(...changed);
    this.entries.sort(byKey);
  }
}
