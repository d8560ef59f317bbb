import type { ImportField } from '../../wire/import';
import { wordKey, wordKeys } from '../cells/words';
import { IMPORT_FIELDS } from '../fields';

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
  sku: `sku, sku code, item sku, product sku, variant sku, item no, item number, item code, product code,
    internal reference, stock code, material, material number, matnr, part number, part no, article number,
    article no, product number, product no, item, product, item id, product id, article, artikelnummer,
    artikel nr, artikel, code article, articulo`,
  location: `source storage bin, source bin, from bin, bin code, storage bin, bin, bin location, bin number,
    bin no, bin name, vlpla, lgpla, pick location, source location, from location, location, location id,
    location code, location name, loc, slot, from, lagerplatz, emplacement, ubicacion, warehouse`,
  qty: `qty to handle, qty remaining, qty to pick, pick qty, qty, qty ordered, order qty, ordered qty,
    expected qty, qty expected, expected, demand, product uom qty, pcs, pieces, units, menge, anzahl, quantite,
    cantidad, aantal, qty on hand, on hand qty, on hand, physical qoh, qoh, stock on hand, current qty,
    system qty, book qty, stock qty`,
  destination: `destination storage bin, destination bin, dest bin, target bin, to bin, put away bin, nlpla,
    destination, destination code, destination location, dest location, target location, to location,
    put away location, target storage bin, to bin code, new bin, new location, location dest id, dest, target,
    to, zielplatz`,
  lot: 'lot, lot number, lot no, lot code, batch, batch number, batch no, batch code, charg, chargennummer, lote',
  status: 'line status, order status, task status, pick status, status, statut',
  due: `due, due at, due date, due time, due by, ship by, ship by date, required ship date, cut off, cut off time,
    deadline, ship date, shipment date, dispatch date, required by, required date, scheduled date, target date`,
  client:
    'client, client code, client name, client id, stock owner, inventory owner, depositor, storer, mandant',
  description: `item description, product description, material description, description, item name,
    product name, part name, internal part name, desc, maktx, bezeichnung, beschreibung, designation,
    descripcion`,
  barcode: `barcode, item barcode, product barcode, unit barcode, variant barcode, gtin, ean, ean13, ean/upc, upc,
    upc code`,
  caseBarcode: `case barcode, carton barcode, outer barcode, pack barcode, case gtin, case upc, case ean,
    carton gtin, outer ean, itf14, dun14`,
  caseQty: `case qty, units per case, qty per case, case size, case pack, carton qty, units per carton,
    qty per carton, outer qty, pack qty, units per pack, pack size`,
  serialTracked: 'serial tracked, serial tracking, serialized, serialised, has serial no',
  zoneOrder: 'zone order, zone',
  aisle: 'aisle, aisle number, aisle no, alley, alley number, gang, allee, pasillo',
  bay: 'bay, bay number, bay no, cellule',
  level: 'level, shelf, tier, ebene, niveau, nivel',
  sequence: `pick sequence, walk sequence, location sequence, bin sequence, sequence, sequence number,
    sequence no, pick seq, seq, pick order, walk order, pick path, sort order`,
};

/** Names that say enough only in a list of items or of locations. They come after the others. */
const LIST_NAMES = {
  items: { sku: 'code, no, number', description: 'name, title' },
  locations: { location: 'code, name', barcode: 'location barcode, bin barcode' },
};

interface HeaderMeaning {
  field: ImportField;
  /** Lower is better. */
  rank: number;
}

function meaningsOf(
  names: Partial<Record<ImportField, string>>,
  firstRank: number,
): Map<string, HeaderMeaning> {
  return new Map(
    IMPORT_FIELDS.flatMap((field) =>
      wordKeys(names[field] ?? '')
        .filter(Boolean)
        .map((key, place) => [key, { field, rank: firstRank + place }] as const),
    ),
  );
}

const MEANINGS = {
  tasks: meaningsOf(NAMES, 0),
  items: meaningsOf(LIST_NAMES.items, 100),
  locations: meaningsOf(LIST_NAMES.locations, 100),
};

/** Odoo writes `Order Lines / Quantity`. A customer's fields, as in `Customer / Reference`, are not ours. */
const LINE_PATH = /^((order|stock|move|operation|product)[\w ]*\/\s*|(order|product|item|line)s?\.(?=\w))+/i;
const REMARK = /[([](pcs|pieces|ea|each|units?|required|optional)[)\]]/i;
const MAX_NAME_LENGTH = 80;

export function headerMeaning(
  header: string,
  kind: keyof typeof MEANINGS = 'tasks',
): HeaderMeaning | undefined {
  if (header.length > MAX_NAME_LENGTH) return undefined;
  // The whole name comes first, since `product.code` says more than `code`.
  for (const name of new Set([header, header.replace(LINE_PATH, '')])) {
    const key = wordKey(name.replace(REMARK, '')).replace('quantity', 'qty');
    const meaning =
      MEANINGS.tasks.get(key) ?? MEANINGS.tasks.get(key.replace(/s$/, '')) ?? MEANINGS[kind].get(key);
    if (meaning) return meaning;
  }
  return undefined;
}

/** How many different fields a row names. */
export function namedFields(cells: readonly string[]): number {
  return new Set(cells.flatMap((cell) => headerMeaning(cell)?.field ?? [])).size;
}
