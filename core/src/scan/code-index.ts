import type { Item, Location } from '../model/catalogue';
import { codeKey } from '../model/fields';
import type { Link } from '../model/task';
import { otherPackagingLevels } from './gtin';
import { isSameCode, itemCodes, locationCodes } from './lookup-keys';
import { hasLabelValues, unitsOf, type ScanReading } from './reading';
import { RecordsByCode } from './records-by-code';

export interface ItemMatch {
  kind: 'item';
  item: Item;
  /** What the scan counts in all. */
  units: number;
  /** The size of the pack that the code names, and 1 for a single unit. */
  packUnits: number;
  /** Take the lot, expiry and serial from here: a SKU that only looks like GS1 data has none. */
  reading: ScanReading;
}

export type CodeMatch =
  | ItemMatch
  | { kind: 'location'; location: Location }
  /** Several records share the code, so it verifies none of them. */
  | { kind: 'clash'; code: string; items: Item[]; locations: Location[] }
  /** A case of a known item, of a size that nobody has entered. */
  | { kind: 'case'; item: Item; barcode: string }
  /** A barcode with only a part of its label, such as the lot or the SSCC. */
  | { kind: 'part' }
  | { kind: 'unknown' };

export interface CodeRecords {
  items?: readonly Item[];
  locations?: readonly Location[];
  links?: readonly Link[];
}

/** One of an item's codes, with the units that it stands for. */
interface Naming {
  item: Item;
  barcode: string;
  units: number;
}

function namingsOf(item: Item): Naming[] {
  const singles = [item.sku, ...item.barcodes].map((barcode) => ({ barcode, units: 1 }));
  return [...singles, ...item.packs].map((pack) => ({ ...pack, item }));
}

/**
 * Cameras add or drop a product number's leading zero, so its written form cannot choose between two barcodes.
 * It does choose a SKU or a location's code, since that record could otherwise never be verified.
 */
function preferWritten<T>(
  candidates: T[],
  code: string,
  codesOf: (candidate: T) => string[],
  nameOf: (candidate: T) => string,
): T[] {
  const isWritten = (other: string): boolean => codeKey(other) === codeKey(code);
  if (!candidates.map(nameOf).some(isWritten)) return candidates;
  return candidates.filter((candidate) => codesOf(candidate).some(isWritten));
}

/** True when the reading has a code besides its whole text, as a GS1 label has its (01). */
function hasInnerCode({ codes, text }: ScanReading): boolean {
  return codes.some((code) => !code.endsWith(text));
}

/** Says what a scan names. An index over a parent adds a task's own records to the workspace's. */
export class CodeIndex {
  private readonly items: RecordsByCode<Item>;
  private readonly locations: RecordsByCode<Location>;
  private readonly links: readonly Link[];

  constructor({ items = [], locations = [], links = [] }: CodeRecords = {}, parent?: CodeIndex) {
    this.items = new RecordsByCode<Item>(itemCodes, parent?.items);
    this.locations = new RecordsByCode<Location>(locationCodes, parent?.locations);
    this.links = [...(parent?.links ?? []), ...links];
    for (const item of items) this.putItem(item);
    for (const location of locations) this.putLocation(location);
  }

  /** Adds the item, or replaces the one with its id. */
  putItem(item: Item): void {
    this.items.put(item);
  }

  putLocation(location: Location): void {
    this.locations.put(location);
  }

  /** Removes the item or the location with this id. */
  remove(id: string): void {
    this.items.remove(id);
    this.locations.remove(id);
  }

  itemBySku(sku: string, client?: string): Item | undefined {
    return this.itemsWith(sku, client).find((item) => codeKey(item.sku) === codeKey(sku));
  }

  /** An item and a location may share a code. The item wins here, so ask `findLocation` where one is due. */
  find(reading: ScanReading, client?: string): CodeMatch {
    const match = this.findItem(reading, client) ?? this.findLocation(reading);
    if (match) return match;
    const saysSomething = hasLabelValues(reading) || reading.choices !== undefined;
    return { kind: saysSomething && !hasInnerCode(reading) ? 'part' : 'unknown' };
  }

  findLocation({ codes }: ScanReading): Extract<CodeMatch, { kind: 'location' | 'clash' }> | null {
    for (const code of codes) {
      const locations = preferWritten(this.locations.get(code), code, locationCodes, (found) => found.code);
      const [location] = locations;
      if (!location) continue;
      const shared = locations.some((other) => codeKey(other.code) !== codeKey(location.code));
      return shared ? { kind: 'clash', code, items: [], locations } : { kind: 'location', location };
    }
    return null;
  }

  /** With no client, every client's items are searched. */
  findItem(
    reading: ScanReading,
    client?: string,
  ): Extract<CodeMatch, { kind: 'item' | 'clash' | 'case' }> | null {
    for (const code of reading.codes) {
      const [naming, ...others] = this.namings(code, client);
      if (!naming) continue;
      const { item, units: packUnits } = naming;
      if (others.some((other) => !isSameItem(other.item, item) || other.units !== packUnits)) {
        const items = [...new Set([item, ...others.map((other) => other.item)])];
        return { kind: 'clash', code, items, locations: [] };
      }
      const meant =
        reading.unmarked && !hasInnerCode(reading) ? { text: reading.text, codes: [code] } : reading;
      return { kind: 'item', item, units: unitsOf(meant, packUnits), packUnits, reading: meant };
    }
    return this.findCase(reading, client);
  }

  private findCase(
    reading: ScanReading,
    client?: string,
  ): Extract<CodeMatch, { kind: 'item' | 'case' }> | null {
    for (const barcode of reading.codes) {
      const [item, ...others] = otherPackagingLevels(barcode)
        .flatMap((gtin) => this.namings(gtin, client))
        .map((naming) => naming.item);
      if (!item || others.some((other) => !isSameItem(other, item))) continue;
      const { units } = reading;
      return units ? { kind: 'item', item, units, packUnits: 1, reading } : { kind: 'case', item, barcode };
    }
    return null;
  }

  private itemsWith(code: string, client: string | undefined): Item[] {
    const items = this.items.get(code);
    return client === undefined ? items : items.filter((item) => codeKey(item.client) === codeKey(client));
  }

  /** The task's newest link for a code stands before the catalogue. */
  private namings(code: string, client: string | undefined): Naming[] {
    const link = this.links.findLast(({ barcode }) => isSameCode(barcode, code));
    const linked = link && this.itemBySku(link.sku, client);
    if (linked) return [{ ...link, item: linked }];
    const namings = this.itemsWith(code, client)
      .flatMap(namingsOf)
      .filter(({ barcode }) => isSameCode(barcode, code));
    return preferWritten(
      namings,
      code,
      ({ barcode }) => [barcode],
      ({ item }) => item.sku,
    );
  }
}

/** By SKU, since an item that was added offline does not have the server's id yet. */
function isSameItem(a: Item, b: Item): boolean {
  return codeKey(a.sku) === codeKey(b.sku) && codeKey(a.client) === codeKey(b.client);
}
