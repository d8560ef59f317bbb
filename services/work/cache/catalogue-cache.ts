import type { Item } from '@warehouse/core/model/catalogue';
import { CodeIndex } from '@warehouse/core/scan/code-index';
import { expandItem, expandLocation, type CatalogueChanges } from '@warehouse/core/wire/catalogue';
import { isRestored } from '@warehouse/core/wire/pull';
import type { KeyValueStore } from '@/services/storage/key-value-store';
import { RecordStore } from '../store/record-store';
import { ownerOf } from '../store/records';

const FIRST_PAGE = 'first';
/** Reading one more stored page costs about as much as reading this many records. */
const PAGE_COST = 20;
const TOLERATED_WASTE = 10_000;

type FetchChanges = (since: string | null) => Promise<CatalogueChanges>;

/**
 * The workspace's items and locations on the device, shared by its members. It fills in the background, a page
 * at a time, so nothing waits for it: a task brings its own records.
 *
 * The store holds the server's pages as they came, each under the cursor at which the one before it ended. An
 * edit therefore costs one small write. Whatever a crash, another tab or an eviction does to the pages, those
 * that still chain up from the first are true, and the server has the rest.
 */
export class CatalogueCache {
  readonly codes = new CodeIndex();
  readonly items = new Map<string, Item>();
  /** The server has changes, or may have. */
  isBehind = true;
  private readonly store: RecordStore;
  private readonly locationIds = new Set<string>();
  private cursor: string | null = null;
  /** The id of the next stored page. Null once a page did not fit. */
  private nextPage: string | null = FIRST_PAGE;
  private storedCost = 0;
  /** While the catalogue is fetched afresh, the records that the server has not given again. They stay in use. */
  private unconfirmed = new Set<string>();
  private loading: Promise<void> | null = null;
  private updating: Promise<void> | null = null;

  constructor(
    store: KeyValueStore,
    serverUrl: string,
    private readonly workspaceId: string,
    private readonly whenIdle?: () => Promise<void>,
  ) {
    this.store = new RecordStore(store, ownerOf(serverUrl, workspaceId));
  }

  /** Reads the stored pages, once. */
  load(): Promise<void> {
    return (this.loading ??= this.readPages());
  }

  /** Fetches what changed, if anything may have. It never rejects: after a failure it is still behind. */
  update(fetchChanges: FetchChanges): Promise<void> {
    return (this.updating ??= this.fetchPages(fetchChanges).finally(() => (this.updating = null)));
  }

  /** Has the whole catalogue fetched again. */
  async startOver(): Promise<void> {
    await this.load();
    this.unconfirmed = new Set([...this.items.keys(), ...this.locationIds]);
    [this.cursor, this.nextPage, this.storedCost, this.isBehind] = [null, FIRST_PAGE, 0, true];
    await this.removePages(new Set());
  }

  close(): Promise<void> {
    return this.store.close();
  }

  private async readPages(): Promise<void> {
    const chain = new Set<string>();
    for (let id = FIRST_PAGE; !chain.has(id) && !this.store.isClosed;) {
      await this.whenIdle?.();
      const page = await this.store.read('catalogue', id);
      if (!page) break;
      this.take(page);
      chain.add(id);
      id = this.nextPage = page.cursor;
    }
    await this.removePages(chain);
  }

  private async fetchPages(fetchChanges: FetchChanges): Promise<void> {
    await this.load();
    // Edits pile up as pages, which the next start would have to read through.
    const size = this.items.size + this.locationIds.size;
    if (this.storedCost > 2 * size + TOLERATED_WASTE) await this.startOver();
    while (this.isBehind && !this.store.isClosed) {
      await this.whenIdle?.();
      const since = this.cursor;
      this.isBehind = false;
      try {
        const page = await fetchChanges(since);
        if (since === this.cursor) await this.add(page);
      } catch (error) {
        this.isBehind = true;
        if (!isRestored(error) || since === null) return;
        await this.startOver();
      }
    }
  }

  private async add(page: CatalogueChanges): Promise<void> {
    const records = this.take(page);
    this.isBehind ||= page.hasMore;
    if (!page.hasMore) for (const id of this.unconfirmed) this.remove(id);
    const id = this.nextPage;
    if (id === null || records === 0) return;
    this.nextPage = page.cursor;
    if (!(await this.store.write('catalogue', id, page))) this.nextPage = null;
  }

  /** Gives the number of records that the page changed. */
  private take({ items, locations, deletedIds, cursor }: CatalogueChanges): number {
    for (const id of deletedIds) this.remove(id);
    for (const item of items.map((compact) => expandItem(compact, this.workspaceId))) {
      this.unconfirmed.delete(item.id);
      this.items.set(item.id, item);
      this.codes.putItem(item);
    }
    for (const location of locations.map((compact) => expandLocation(compact, this.workspaceId))) {
      this.unconfirmed.delete(location.id);
      this.locationIds.add(location.id);
      this.codes.putLocation(location);
    }
    const records = items.length + locations.length + deletedIds.length;
    if (records > 0) this.storedCost += records + PAGE_COST;
    this.cursor = cursor;
    return records;
  }

  private remove(id: string): void {
    for (const records of [this.unconfirmed, this.items, this.locationIds]) records.delete(id);
    this.codes.remove(id);
  }

  private async removePages(kept: ReadonlySet<string>): Promise<void> {
    const strays = (await this.store.ids('catalogue')).filter((id) => !kept.has(id));
    await this.store.remove('catalogue', strays).catch(() => {});
  }
}
