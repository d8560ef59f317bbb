import type { Item, Location } from '@warehouse/core/model/catalogue';
import type { Searchable } from '../database/tables';

export interface ItemRow extends Omit<Item, 'barcodes' | 'packs' | 'serialTracked'> {
  key: string;
  barcodes: string;
  packs: string;
  serialTracked: number;
  searchText: string;
}

export interface LocationRow extends Location {
  key: string;
  searchText: string;
}

export interface CatalogueTables {
  items: ItemRow & Searchable;
  locations: LocationRow & Searchable;
}
