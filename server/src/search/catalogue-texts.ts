import { searchText } from '@warehouse/core/search/search-text';
import { isRestored } from '@warehouse/core/wire/pull';
import pLimit from 'p-limit';
import { latestCatalogueChange, readCatalogueChanges } from '../catalogue/changes';
import { ITEMS } from '../catalogue/items';
import type { Kind, KindName, Stored } from '../catalogue/kind';
import { LOCATIONS } from '../catalogue/locations';
import type { FormerCodeRow } from '../catalogue/tables';
import type { Db } from '../database/tables';
import { giveWay } from '../give-way';
import { TextList } from './text-list';

const KEPT_UNUSED_MS = 12 * 3_600_000;

/**
 * The search texts of a workspace's items and locations, held in memory. That gives matches in list order, which
 * a database's text index does not, and an import of 100,000 items pays nothing for it. It follows the same
 * changes as a device does, so it also sees the edits of other server processes.
 */
export class CatalogueTexts {
  readonly lists: Record<KindName, TextList> = { item: new TextList(), location: new TextList() };
  readonly formerCodes: (FormerCodeRow & { text: string })[] = [];
  private readonly oneAtATime = pLimit(1);
  private cursor?: string;
  private latestChange: number | null = null;

  constructor(readonly workspaceId: string) {}

  async catchUp(db: Db): Promise<void> {
    const latestChange = await latestCatalogueChange(db, this.workspaceId);
    await this.oneAtATime(async () => {
      while (latestChange !== this.latestChange) {
        const page = await readCatalogueChanges(db, this.workspaceId, this.cursor);
        const deletedIds = page.formerCodes.filter(({ deleted }) => deleted).map(({ recordId }) => recordId);
        this.update(ITEMS, page.items, deletedIds);
        this.update(LOCATIONS, page.locations, deletedIds);
        this.formerCodes.push(
          ...page.formerCodes.map((former) => ({ ...former, text: searchText([former.code]) })),
        );
        this.cursor = page.cursor;
        if (page.hasMore) await giveWay();
        else this.latestChange = latestChange;
      }
    });
  }

  private update<Input extends object>(
    kind: Kind<Input>,
    records: Stored<Input>[],
    deletedIds: string[],
  ): void {
    const list = this.lists[kind.name];
    for (const id of deletedIds) list.remove(id);
    for (const record of records)
      list.put({ id: record.id, key: kind.keyOf(record), text: kind.textOf(record) });
  }
}

const held = new WeakMap<Db, Map<string, { texts: CatalogueTexts; usedAt: number }>>();

/** A workspace's texts, as the database has them now. They are loaded by its first search. */
export async function catalogueTexts(db: Db, workspaceId: string): Promise<CatalogueTexts> {
  const workspaces = held.get(db) ?? new Map<string, { texts: CatalogueTexts; usedAt: number }>();
  held.set(db, workspaces);
  const texts = workspaces.get(workspaceId)?.texts ?? new CatalogueTexts(workspaceId);
  workspaces.set(workspaceId, { texts, usedAt: Date.now() });
  for (const [id, { usedAt }] of workspaces) if (Date.now() - usedAt > KEPT_UNUSED_MS) workspaces.delete(id);
  try {
    await texts.catchUp(db);
    return texts;
  } catch (error) {
    if (!isRestored(error)) throw error;
    workspaces.delete(workspaceId);
    return catalogueTexts(db, workspaceId);
  }
}
