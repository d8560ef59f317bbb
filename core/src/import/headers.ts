import type { ImportField } from '../wire/import';
import { IMPORT_FIELDS } from './fields';
import { wordKey, wordKeys } from './words';

/**
 * What systems call each field, best name first. Only whole names count, which keeps `Vendor Sku`,
 * `ReferenceID` and `Qty (Warehouse)` out. The order settles `Bin Code` against `Location Code`.
 */
const NAMES: Record<ImportField, string> = {
  type: 'task type, activity type, type, operation type, process, activity, typ, tipo',
  reference: `task reference, order reference, order ref, sales order number, sales order no, sales order,
    so number, order number, order no, order nr, order num, purchase order number, purchase order, po number,
    po no, source no, reference, ref, order id, order, delivery, delivery number, delivery no, vbeln,
    document number, document no, reference number, reference no, ref no, pick list, shipment, asn, so, po,
    auftrag, auftragsnummer, lieferung, referenz, commande, pedido`,
  sku: `sku, sku code, item sku, product sku, item no, item number, item code, product code, internal reference,
    stock code, material, material number, matnr, part number, part no, article number, article no, item,
    product, item id, product id, article, artikelnummer, artikel nr, artikel, code article, articulo`,
  location: `source storage bin, source bin, from bin, bin code, storage bin, bin, bin location, bin number,
    bin no, vlpla, lgpla, pick location, source location, from location, location, location id, location code,
    loc, slot, from, lagerplatz, emplacement, ubicacion, warehouse`,
  qty: `qty to handle, quantity remaining, qty remaining, qty to pick, quantity to pick, pick qty, qty, quantity,
    quantity ordered, qty ordered, order qty, ordered qty, order quantity, expected qty, expected quantity,
    expected, demand, product uom qty, pcs, pieces, units, menge, anzahl, quantite, cantidad, aantal,
    quantity on hand, qty on hand, on hand`,
  destination: `destination storage bin, destination bin, dest bin, to bin, nlpla, destination,
    destination code, destination location, to location, location dest id, dest, to`,
  description: `item description, product description, material description, description, item name,
    product name, part name, internal part name, desc, maktx, bezeichnung, beschreibung, designation,
    descripcion`,
  barcode: 'barcode, barcodes, item barcode, product barcode, gtin, ean, ean13, ean/upc, upc, upc code',
  serialTracked: 'serial tracked, serialized, serialised, has serial no',
  zoneOrder: 'zone order, zone',
  aisle: 'aisle, aisle number, aisle no, alley, alley number, gang, allee, pasillo',
  bay: 'bay, bay number, bay no, cellule',
  level: 'level, shelf, tier, ebene, niveau, nivel',
};

interface HeaderMeaning {
  field: ImportField;
  /** Lower is better. */
  rank: number;
}

const MEANINGS = new Map<string, HeaderMeaning>(
  IMPORT_FIELDS.flatMap((field) =>
    wordKeys(NAMES[field]).map((key, rank) => [key, { field, rank }] as const),
  ),
);

/** Odoo writes `Order Lines / Quantity`. A customer's fields, as in `Customer / Reference`, are not ours. */
const LINE_PATH = /^((order|stock|move|operation|product)[\w ]*\/\s*)+/i;
const REMARK = /[([](pcs|pieces|ea|each|units?|required|optional)[)\]]/i;

export function headerMeaning(header: string): HeaderMeaning | undefined {
  return MEANINGS.get(wordKey(header.replace(LINE_PATH, '').replace(REMARK, '')));
}

/** How many different fields a row names. */
export function namedFields(cells: readonly string[]): number {
  return new Set(cells.flatMap((cell) => headerMeaning(cell)?.field ?? [])).size;
}
