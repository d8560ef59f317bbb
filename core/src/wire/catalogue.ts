import { z } from 'zod';
import { itemSchema, locationSchema, type Item, type Location } from '../model/catalogue';

const part = z.int().nullable();

/** Id, SKU, client, description, barcodes, packs as barcode and units, and 1 if it is serial-tracked. */
const compactItemSchema = z.tuple([
  z.string(),
  z.string(),
  z.string(),
  z.string(),
  z.array(z.string()),
  z.array(z.tuple([z.string(), z.int()])),
  z.int(),
]);
export type CompactItem = z.infer<typeof compactItemSchema>;

/** Id, code, barcode, zone order, aisle, bay and level. */
const compactLocationSchema = z.tuple([z.string(), z.string(), z.string(), part, part, part, part]);
export type CompactLocation = z.infer<typeof compactLocationSchema>;

/** `GET /catalogue?since=`: the items and locations that changed after a cursor. */
export const catalogueChangesSchema = z.object({
  items: z.array(compactItemSchema),
  locations: z.array(compactLocationSchema),
  deletedIds: z.array(z.string()),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type CatalogueChanges = z.infer<typeof catalogueChangesSchema>;

export function compactItem({ id, sku, client, description, barcodes, ...item }: Item): CompactItem {
  const packs = item.packs.map(({ barcode, units }): [string, number] => [barcode, units]);
  return [id, sku, client, description, barcodes, packs, Number(item.serialTracked)];
}

export function expandItem(compact: CompactItem, workspaceId: string): Item {
  const [id, sku, client, description, barcodes, pairs, tracked] = compact;
  const packs = pairs.map(([barcode, units]) => ({ barcode, units }));
  return { id, workspaceId, sku, client, description, barcodes, packs, serialTracked: tracked === 1 };
}

export function compactLocation({
  id,
  code,
  barcode,
  zoneOrder,
  aisle,
  bay,
  level,
}: Location): CompactLocation {
  return [id, code, barcode, zoneOrder, aisle, bay, level];
}

export function expandLocation(compact: CompactLocation, workspaceId: string): Location {
  const [id, code, barcode, zoneOrder, aisle, bay, level] = compact;
  return { id, workspaceId, code, barcode, zoneOrder, aisle, bay, level };
}

/** `GET /clients`: empty in a warehouse that has none. */
export const clientsSchema = z.object({ clients: z.array(z.string()) });

/** The most clashes in one answer, and the most records in one clash. */
export const MAX_CLASHES = 100;

/** `GET /clashes`: codes that several items of one client, or several locations, still share. */
export const clashesSchema = z.object({
  clashes: z.array(
    z.object({ code: z.string(), items: z.array(itemSchema), locations: z.array(locationSchema) }),
  ),
});
export type Clash = z.infer<typeof clashesSchema>['clashes'][number];
