import type { Item, Location } from '@warehouse/core/model/catalogue';

interface RecordColumns {
  /** Unique in the workspace, and the order of the list: `itemKey`, or `naturalKey` of a location's code. */
  key: string;
  changeSeq: number;
}

export interface ItemRow extends RecordColumns, Omit<Item, 'barcodes' | 'packs' | 'serialTracked'> {
  barcodes: string;
  packs: string;
  serialTracked: number;
}

export type LocationRow = RecordColumns & Location;

/** A SKU or location code that was renamed or deleted. Finished tasks still show it. */
export interface FormerCodeRow {
  workspaceId: string;
  changeSeq: number;
  kind: 'item' | 'location';
  recordId: string;
  code: string;
  deleted: number;
}

export interface CatalogueTables {
  items: ItemRow;
  locations: LocationRow;
  /** Each item and location, under every `lookupKeys` key of its codes. */
  codes: { workspaceId: string; key: string; recordId: string };
  /** The keys that several records shared before that was refused. */
  clashes: { workspaceId: string; key: string };
  /** Barcodes that a supervisor took out of a record's field, which no file brings back. */
  removedBarcodes: { recordId: string; field: string; barcode: string };
  formerCodes: FormerCodeRow;
  /** Edits that have not yet reached the unfinished tasks that use the record. */
  pendingEdits: { workspaceId: string; changeSeq: number; kind: 'item' | 'location'; recordId: string };
}
