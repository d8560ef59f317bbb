import type { KeyValueStore } from '@/services/storage/key-value-store';
import { recordKeys, RecordStore } from '../store/record-store';
import { formatKey, type QueuedOperation, type RecordKey, type Records } from '../store/records';
import { idOf } from './queue';

const HOUR_MS = 3_600_000;
const KEPT_MS = 7 * 24 * HOUR_MS;
// Batches share a page, so that a week's work is a few hundred keys for a phone to list at each start.
const PAGE_MS = HOUR_MS;
const PAGE_LENGTH = 30_000;

/** A page's id starts with the server's time of its first batch. */
function begunAt({ id }: { id: string }): number {
  return Number.parseInt(id, 10);
}

async function pagesIn(store: KeyValueStore): Promise<RecordKey[]> {
  const pages = (await recordKeys(store)).filter(({ kind }) => kind === 'sent');
  return pages.sort((a, b) => begunAt(a) - begunAt(b));
}

/** Gives up the oldest page of any member's log. False when the store has none. */
export async function evictOldestSent(store: KeyValueStore): Promise<boolean> {
  const [oldest] = await pagesIn(store);
  if (oldest) await store.remove([formatKey(oldest)]);
  return oldest !== undefined;
}

/** The operations that the server has answered in the last 7 days, in case it is restored from a backup. */
export class SentLog {
  private readonly records: RecordStore;
  private page: { id: string; batches: Records['sent']; length: number } | null = null;

  constructor(
    private readonly store: KeyValueStore,
    owner: string,
    private readonly newId: () => string,
  ) {
    this.records = new RecordStore(store, owner);
  }

  async add(operations: QueuedOperation[], answeredAt: string): Promise<void> {
    const time = Date.parse(answeredAt);
    if (!this.page || this.page.length > PAGE_LENGTH || time - begunAt(this.page) > PAGE_MS) {
      this.page = { id: `${time}-${this.newId()}`, batches: [], length: 0 };
      await this.dropBefore(time - KEPT_MS - PAGE_MS).catch(() => {});
    }
    const { page } = this;
    page.batches.push({ answeredAt, operations });
    page.length += JSON.stringify(operations).length;
    await this.records.write('sent', page.id, page.batches, () => evictOldestSent(this.store));
  }

  /** Each operation once, in the order in which the server first answered it. */
  async read(): Promise<QueuedOperation[]> {
    const batches = [...(await this.records.readAll('sent')).values()].flat();
    batches.sort((a, b) => Date.parse(a.answeredAt) - Date.parse(b.answeredAt));
    const sent = batches.flatMap(({ operations }) => operations);
    return [...new Map(sent.map((queued) => [idOf(queued), queued])).values()];
  }

  close(): Promise<void> {
    return this.records.close();
  }

  /** Also clears the pages of members who no longer use this device. */
  private async dropBefore(time: number): Promise<void> {
    const old = (await pagesIn(this.store)).filter((page) => begunAt(page) < time);
    await this.store.remove(old.map(formatKey));
  }
}
