import { holdsAll } from '@warehouse/core/search/query';

export interface TextEntry {
  id: string;
  key: string;
  text: string;
}

const MAX_BLOCK = 128;
const LONGEST_RUN = 4;

/** Neighbouring entries, with a Bloom filter of the runs of up to four characters in their texts. */
interface Block {
  entries: TextEntry[];
  runs: Int32Array;
}

function addRuns(filter: Int32Array, text: string): void {
  for (let start = 0; start < text.length; start++) {
    const end = Math.min(start + LONGEST_RUN, text.length);
    for (let at = start, hash = 0; at < end; at++) {
      hash = Math.imul(hash + text.charCodeAt(at), 0x9e3779b1);
      // The hash's top ten bits choose a place, and the next ten choose two bits there.
      filter[hash >>> 22]! |= (1 << (hash >>> 17)) | (1 << (hash >>> 12));
    }
  }
}

function filterOf(texts: string[]): Int32Array {
  const filter = new Int32Array(2 ** 10);
  for (const text of texts) addRuns(filter, text);
  return filter;
}

function blockOf(entries: TextEntry[]): Block {
  return { entries, runs: filterOf(entries.map(({ text }) => text)) };
}

/** How many of a sorted list come at or before a key. */
function countUpTo<T>(list: T[], key: string, keyOf: (entry: T) => string): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keyOf(list[middle]!) <= key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * The search texts of a workspace's items, or of its locations, in the order of their keys. A search reads only
 * the blocks whose filter has every run of its terms, and stops when it has enough.
 */
export class TextList {
  private readonly byId = new Map<string, TextEntry>();
  private readonly blocks: Block[] = [];

  get(id: string): TextEntry | undefined {
    return this.byId.get(id);
  }

  /** The first entries after a key whose texts hold all the terms. */
  matching(terms: string[], limit: number, after: string = ''): TextEntry[] {
    const needed = filterOf(terms);
    const places: number[] = [];
    for (let place = 0; place < needed.length; place++) if (needed[place] !== 0) places.push(place);
    const found: TextEntry[] = [];
    let telling = 0;
    for (const { entries, runs } of this.blocks.slice(this.blockAt(after))) {
      // The part of the filter that ruled out the last block mostly rules out this one, so it is tried first.
      const lacks = (place: number): boolean => (needed[place]! & ~runs[place]!) !== 0;
      telling = lacks(telling) ? telling : (places.find(lacks) ?? telling);
      if (lacks(telling)) continue;
      for (const entry of entries) {
        if (!holdsAll(entry.text, terms) || entry.key <= after) continue;
        if (found.push(entry) === limit) return found;
      }
    }
    return found;
  }

  put(entry: TextEntry): void {
    this.remove(entry.id);
    this.byId.set(entry.id, entry);
    const place = this.blockAt(entry.key);
    const { entries, runs } = (this.blocks[place] ??= blockOf([]));
    const before = countUpTo(entries, entry.key, ({ key }) => key);
    entries.splice(before, 0, entry);
    addRuns(runs, entry.text);
    if (entries.length < MAX_BLOCK) return;
    const halves = [entries.slice(0, MAX_BLOCK / 2), entries.slice(MAX_BLOCK / 2)];
    this.blocks.splice(place, 1, ...halves.map(blockOf));
  }

  remove(id: string): void {
    const entry = this.byId.get(id);
    if (!entry) return;
    this.byId.delete(id);
    // Another entry can hold the same key for a moment, when a code passes from one record to another.
    let place = this.blockAt(entry.key);
    while (!this.blocks[place]!.entries.includes(entry)) place--;
    const { entries } = this.blocks[place]!;
    entries.splice(entries.indexOf(entry), 1);
    if (entries.length === 0) this.blocks.splice(place, 1);
  }

  private blockAt(key: string): number {
    return Math.max(countUpTo(this.blocks, key, ({ entries }) => entries[0]!.key) - 1, 0);
  }
}
