import type { Item, Location } from '../model/catalogue';
import { codeKey } from '../model/fields';
import { gtinForms } from './gtin';

/** A product number that was saved with its GS1 identifier, as `(01)04006381333931`. */
const WITH_IDENTIFIER = /^(?:\][a-z]\d)?(?:01|\(01\) ?)(\d{14})$/;

/**
 * The keys under which a code is stored and looked up. Two codes name the same thing when they share a key.
 * A product number's key is its GTIN-14, whatever form it is written in.
 */
export function lookupKeys(code: string): string[] {
  const key = codeKey(code);
  const gtins = gtinForms(key);
  return gtins.length > 0 ? gtins : [key, ...gtinForms(WITH_IDENTIFIER.exec(key)?.[1] ?? '')];
}

/** Every code that names the item, its packs' barcodes included. */
export function itemCodes({ sku, barcodes, packs }: Pick<Item, 'sku' | 'barcodes' | 'packs'>): string[] {
  return [sku, ...barcodes, ...packs.map(({ barcode }) => barcode)];
}

export function locationCodes({ code, barcode }: Pick<Location, 'code' | 'barcode'>): string[] {
  return barcode ? [code, barcode] : [code];
}

/** True for the same text in any case, and for the same product number in another form. */
export function isSameCode(a: string, b: string): boolean {
  const keys = lookupKeys(a);
  return lookupKeys(b).some((key) => keys.includes(key));
}
