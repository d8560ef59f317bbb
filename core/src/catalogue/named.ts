import type { Item, Location } from '../model/catalogue';
import type { CodeIndex } from '../scan/code-index';
import { gtinForms } from '../scan/gtin';
import { readScan } from '../scan/read-scan';
import type { ScanReading } from '../scan/reading';

/** The item that a scan names, or all those that share its code. With no client, any client's. */
export function itemsNamed(index: CodeIndex, reading: ScanReading, client?: string): Item[] {
  const match = index.findItem(reading, client);
  if (!match || match.kind === 'case') return [];
  return match.kind === 'clash' ? match.items : [match.item];
}

export function locationsNamed(index: CodeIndex, reading: ScanReading): Location[] {
  const match = index.findLocation(reading);
  if (!match) return [];
  return match.kind === 'clash' ? match.locations : [match.location];
}

/**
 * Reads a code that may be new to the catalogue. `24012345` could be GS1 data for the part 12345, but with
 * nothing to mark it so, it is taken as it stands.
 */
export function readCode(code: string): ScanReading {
  const reading = readScan(code);
  if (!/^\d/.test(code.trim())) return reading;
  return {
    ...reading,
    codes: reading.codes.filter((inner) => inner === reading.text || gtinForms(inner).length > 0),
  };
}

/** The part of a scan that every unit of a product shares: no scanner's prefix, and no lot, date or serial. */
export function barcodeIn(scan: string): string {
  const { text, codes } = readCode(scan);
  return codes.find((code) => !code.endsWith(text)) ?? text;
}
