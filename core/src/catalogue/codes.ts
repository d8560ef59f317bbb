import type { ItemInput, LocationInput } from '../model/catalogue';
import { codeKey } from '../model/fields';

/** One of the codes that name an item or a location. */
export interface RecordCode {
  code: string;
  field: 'sku' | 'barcodes' | 'packs' | 'code' | 'barcode';
  /** The field as a form or a 422 names it, such as `packs.0.barcode`. */
  path: string;
  /** What one scan of it counts. */
  units: number;
}

export function codesOfItem({ sku, barcodes, packs }: ItemInput): RecordCode[] {
  return [
    { code: sku, field: 'sku', path: 'sku', units: 1 },
    ...barcodes.map((code, n): RecordCode => ({ code, field: 'barcodes', path: `barcodes.${n}`, units: 1 })),
    ...packs.map(({ barcode, units }, n): RecordCode => ({
      code: barcode,
      field: 'packs',
      path: `packs.${n}.barcode`,
      units,
    })),
  ];
}

export function codesOfLocation({ code, barcode }: LocationInput): RecordCode[] {
  const own: RecordCode = { code, field: 'code', path: 'code', units: 1 };
  return barcode ? [own, { code: barcode, field: 'barcode', path: 'barcode', units: 1 }] : [own];
}

/** The codes that `others` lacks, or has in another field. */
export function codesNotIn<Code extends RecordCode>(codes: Code[], others: RecordCode[]): Code[] {
  if (others.length === 0) return codes;
  const keyOf = ({ field, code }: RecordCode): string => `${field} ${codeKey(code)}`;
  const known = new Set(others.map(keyOf));
  return codes.filter((code) => !known.has(keyOf(code)));
}
