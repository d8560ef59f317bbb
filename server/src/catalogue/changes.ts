import type { Item, Location } from '@warehouse/core/model/catalogue';
import { sql } from 'kysely';
import type { Db, Tables } from '../database/tables';
import { cursorAt, readCursor } from '../pull/cursors';
import { slicesOf } from '../slices';
import { ITEMS } from './items';
import { LOCATIONS } from './locations';
import type { FormerCodeRow } from './tables';

const CHANGE_TABLES = ['items', 'locations', 'formerCodes'] as const;
type ChangeTable = (typeof CHANGE_TABLES)[number];

/** A slow phone takes in a page between two scans. */
const RECORDS_PER_PAGE = 500;
const BARCODE_TEXT_PER_PAGE = 32_000;

/**
 * Records from before format 2 have change numbers below zero, which a task cursor cannot hold. While a reader
 * is among them, its place follows the cursor: `0-1500`.
 */
export const EARLY_PLACE = /-\d{1,15}$/;

export interface CatalogueChangePage {
  items: Item[];
  locations: Location[];
  formerCodes: FormerCodeRow[];
  cursor: string;
  hasMore: boolean;
}

/** The number of the latest change to an item or a location. Null while there are none. */
export async function latestCatalogueChange(db: Db, workspaceId: string): Promise<number | null> {
  const each = CHANGE_TABLES.map(
    (table) =>
      sql`select max("changeSeq") as last from ${sql.table(table)} where "workspaceId" = ${workspaceId}`,
  );
  const { rows } = await sql<{ latest: number | null }>`
    select max(last) as latest from (${sql.join(each, sql` union all `)}) as changes`.execute(db);
  return rows[0]!.latest;
}

export async function catalogueChangedAfter(
  db: Db,
  workspaceId: string,
  changeSeq: number,
): Promise<boolean> {
  return ((await latestCatalogueChange(db, workspaceId)) ?? 0) > changeSeq;
}

/** Reads up to the latest change only. A record that changes meanwhile moves past it, into a later page. */
export async function readCatalogueChanges(
  db: Db,
  workspaceId: string,
  cursor?: string,
): Promise<CatalogueChangePage> {
  const { since, latest } = await readCursor(db, workspaceId, cursor?.replace(EARLY_PLACE, '') ?? '0');
  const after =
    cursor === undefined ? Number.MIN_SAFE_INTEGER : Number(EARLY_PLACE.exec(cursor)?.[0] ?? since);

  // Each table that fills its page brings the end of the page forward.
  let until = latest;
  async function read<T extends ChangeTable>(table: T): Promise<Tables[T][]> {
    const rows = await db
      .selectFrom(table as ChangeTable)
      .selectAll()
      .where('workspaceId', '=', workspaceId)
      .where('changeSeq', '>', after)
      .where('changeSeq', '<=', until)
      .orderBy('changeSeq')
      .limit(RECORDS_PER_PAGE)
      .execute();
    until = rows[RECORDS_PER_PAGE - 1]?.changeSeq ?? until;
    return rows as Tables[T][];
  }
  const itemRows = await read('items');
  const [items = []] = slicesOf(
    itemRows,
    (row) => row.barcodes.length + row.packs.length,
    BARCODE_TEXT_PER_PAGE,
  );
  if (items.length < itemRows.length) until = items.at(-1)!.changeSeq;
  const locations = await read('locations');
  const formerCodes = await read('formerCodes');

  const onPage = ({ changeSeq }: { changeSeq: number }): boolean => changeSeq <= until;
  return {
    items: items.filter(onPage).map(ITEMS.fromRow),
    locations: locations.filter(onPage).map(LOCATIONS.fromRow),
    formerCodes,
    cursor: `${await cursorAt(db, workspaceId, Math.max(until, 0))}${until < 0 ? until : ''}`,
    hasMore: until < latest,
  };
}
