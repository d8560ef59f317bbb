import { itemLabel, locationLabel, type Label } from '@warehouse/core/labels/labels';
import { naturalKey } from '@warehouse/core/model/catalogue';
import type { CatalogueRecord } from '../catalogue/use-records';

/** By id. */
export type Chosen = ReadonlyMap<string, CatalogueRecord>;

export function labelOf(record: CatalogueRecord): Label {
  return 'sku' in record ? itemLabel(record) : locationLabel(record);
}

/** In the list's order, which is the order in which they are stuck along an aisle. */
export function labelsOf(chosen: Chosen): Label[] {
  return [...chosen.values()]
    .map(labelOf)
    .map((label) => ({ ...label, key: naturalKey(label.title) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
}
