import { type ItemInput, type LocationInput, MAX_BARCODES, type Pack } from '../../model/catalogue';
import { isSameCode } from '../../scan/lookup-keys';
import type { DecimalMark, ImportRow } from '../../wire/import';
import { withoutNumberFormat } from '../columns/formatted-codes';
import { POSITION_FIELDS, positionOf, positionPart } from '../position';
import { type Fault, fault, optionalFault, textFault } from './faults';
import { readQuantity } from './quantity';
import { yesOrNo } from './words';

/** What a row says of an item. A blank cell says nothing, so that it never erases what is known. */
export type ItemEntry = Pick<ItemInput, 'sku' | 'client'> & Partial<ItemInput>;
export type LocationEntry = Pick<LocationInput, 'code'> & Partial<LocationInput>;

/** What exports write where there is no value. As a barcode, it would be one that many items share. */
const NO_VALUE = /^(#?n\/a|null|none|nan|false|-+|0)$/i;

/** An optional cell's text, which is empty if the cell only says that there is none. */
export function valueIn(cell = ''): string {
  const value = cell.trim();
  return NO_VALUE.test(value) ? '' : value;
}

/** A product number that was formatted as a number, `4,006,381,333,931` or `4006381333931.0`, would never scan. */
function barcodeIn(cell: string | undefined): string {
  const value = valueIn(cell);
  const digits = withoutNumberFormat(value);
  return digits.length >= 8 ? digits : value;
}

function readPacks(row: ImportRow, barcodes: string[], mark: DecimalMark | undefined): Pack[] | Fault {
  const barcode = barcodeIn(row.caseBarcode);
  if (!barcode) return [];
  const qty = row.caseQty?.trim() ?? '';
  const units = qty ? readQuantity(qty, mark) : 'is required with a case barcode';
  if (typeof units === 'string') return fault('caseQty', qty, units);
  if (units === 0) return fault('caseQty', qty, 'must be at least 1');
  if (barcodes.some((own) => isSameCode(own, barcode))) {
    // Some lists repeat the unit's barcode for an item that comes singly.
    return units === 1 ? [] : fault('caseBarcode', barcode, 'is also the barcode of a single unit');
  }
  return textFault('caseBarcode', barcode) ?? [{ barcode, units }];
}

export function readItem(row: ImportRow, client: string, mark: DecimalMark | undefined): ItemEntry | Fault {
  const sku = row.sku?.trim() ?? '';
  const description = valueIn(row.description).replace(/[\r\n\t]+/g, ' ');
  const listed = (row.barcode ?? '').split(/\|+/, MAX_BARCODES + 3);
  const barcodes = listed.map(barcodeIn).filter(Boolean);
  if (barcodes.length > MAX_BARCODES || listed.length > MAX_BARCODES + 2) {
    return fault('barcode', '', `can list at most ${MAX_BARCODES} codes`);
  }
  const found =
    textFault('sku', sku) ??
    optionalFault('client', client) ??
    optionalFault('description', description) ??
    barcodes.map((barcode) => textFault('barcode', barcode)).find(Boolean);
  if (found) return found;
  const packs = readPacks(row, barcodes, mark);
  if ('message' in packs) return packs;
  const tracking = row.serialTracked?.trim() ?? '';
  const serialTracked = tracking ? yesOrNo(tracking) : undefined;
  if (tracking && serialTracked === undefined) return fault('serialTracked', tracking, 'must be yes or no');

  const item: ItemEntry = { sku, client };
  if (description) item.description = description;
  // A filtered list keeps room for 16 more entries and its copy does not, which counts in 100,000 rows.
  if (barcodes.length > 0) item.barcodes = barcodes.slice();
  if (packs.length > 0) item.packs = packs;
  if (tracking) item.serialTracked = serialTracked;
  return item;
}

/** A row of a location list. The list is there to place locations, so a position that cannot be read is an error. */
export function readLocation(row: ImportRow): LocationEntry | Fault {
  const code = row.location?.trim() ?? '';
  const barcode = barcodeIn(row.barcode);
  const found = textFault('location', code) ?? optionalFault('barcode', barcode);
  if (found) return found;
  // A zone often has a name, such as Bulk, which gives no order.
  const unread = POSITION_FIELDS.find(
    (field) => field !== 'zoneOrder' && valueIn(row[field]) && positionPart(row[field]) === null,
  );
  if (unread) return fault(unread, row[unread]!, 'must be a number up to 999,999, or a letter');
  const isPlaced = POSITION_FIELDS.some((field) => positionPart(row[field]) !== null);
  return { code, ...(barcode && { barcode }), ...(isPlaced && positionOf(code, row)) };
}
