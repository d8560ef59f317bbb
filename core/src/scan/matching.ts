import type { Item, Location } from '../model/catalogue';
import { codeKey } from '../model/fields';
import { parseGs1, withoutPrefix } from './gs1';
import { gtinForms } from './gtin';

/** What a scan says about a product. */
export interface ProductScan {
  gtins: string[];
  lot?: string;
  serial?: string;
}

export function readProduct(scan: string): ProductScan {
  // A plain GTIN comes first: 4006381333931 would also parse as application identifier 400.
  const gtins = gtinForms(withoutPrefix(scan));
  if (gtins.length > 0) return { gtins };
  const values = parseGs1(scan);
  const gtin = values?.get('01');
  return values && gtin ? { gtins: [gtin], lot: values.get('10'), serial: values.get('21') } : { gtins: [] };
}

export function itemCodes(item: Pick<Item, 'sku' | 'barcodes'>): string[] {
  return [item.sku, ...item.barcodes];
}

export function locationCodes(location: Pick<Location, 'code' | 'barcode'>): string[] {
  return [location.code, location.barcode].filter(Boolean);
}

/** True when the scan is one of the codes, trimmed, in any case, with or without a scanner's prefix. */
export function matchesCode(scan: string, codes: readonly string[]): boolean {
  const keys = [codeKey(scan), codeKey(withoutPrefix(scan))];
  return codes.some((code) => keys.includes(codeKey(code)));
}

/** True when the scan is one of an item's codes, or the same product number in another form. */
export function matchesProduct(scan: string, codes: readonly string[]): boolean {
  if (matchesCode(scan, codes)) return true;
  const { gtins } = readProduct(scan);
  return codes.some((code) => readProduct(code).gtins.some((gtin) => gtins.includes(gtin)));
}
