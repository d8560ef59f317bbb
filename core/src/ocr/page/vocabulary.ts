import type { Field } from '../types';

/** What a caption announces. `other` is a value that no field takes, such as a price or a weight. */
export type Topic = Field | 'imei' | 'description' | 'position' | 'total' | 'address' | 'other';

/** How strongly something speaks for a field. From `sure` up, the review ticks the value. */
export const WEIGHT = { hint: 1, likely: 2, sure: 3, caption: 4, preferred: 5, barcode: 7 } as const;

export interface Meaning {
  topic: Topic;
  weight: number;
  /** The caption is in a language whose dates start with the day, and whose numbers have a decimal comma. */
  continental?: boolean;
  /** The quantity counts what the label's product number names, which may be a case. */
  ofPacks?: boolean;
}

const { hint, likely, sure, caption, preferred } = WEIGHT;

/**
 * Captions in English, German, French, Spanish, Italian, Portuguese, Dutch and the Nordic languages. Case, accents,
 * spaces and punctuation do not count. A word that ends in # is a caption only with "No." or the like, and one that
 * ends in : needs that or a colon.
 */
export const CAPTIONS: readonly (readonly [Meaning, string])[] = [
  [
    { topic: 'serial', weight: caption },
    `serial, serials, sn, sno, snr, ser:, service tag, serien#, serie:, seriale, matricola, matr:, fabr#, fabrik#,
     gerate#, werk#`,
  ],
  [{ topic: 'imei', weight: caption }, 'imei, imei 1, imei meid'],
  [
    { topic: 'lot', weight: caption },
    `lot, lots:, lote, lotto, batch, charge, chargen#, chargenbezeichnung, ch b, ch#, chg:, partij, partie#, partita:,
     parti:, b#, bn, lot batch, batch lot`,
  ],
  [{ topic: 'lot', weight: sure }, 'ln:, l:, l#, lt:, heat#, trace#, control#, sarza, los#'],
  [
    { topic: 'expiry', weight: caption },
    `exp, expiry, expires, expire, expiration, expires on, exp dt, date of expiry, date of expiration, use by,
     use before, used by, best before, best before end, best by, best if used by, best if used before, sell by, bbe, bbd,
     bb, ed:, ex:, e:, valid until, good until`,
  ],
  [
    { topic: 'expiry', weight: caption, continental: true },
    `mhd, haltbar bis, haltbar bis ende, mindestens haltbar bis, mindestens haltbar bis ende, verwendbar bis, verw bis,
     zu verbrauchen bis, verfall, verfallsdatum, verfalldatum, ablaufdatum, haltbarkeit, dlc, dluo, ddm, per:,
     peremption, date de peremption, date d expiration, date limite, a consommer avant, a consommer avant le,
     a consommer jusqu au, de preference avant, de preference avant le, de preference avant fin, a utiliser avant, cad,
     caducidad, fecha de caducidad, vence, venc, vto, vencimiento, vencimento, consumir antes de, consumo preferente,
     preferentemente antes de, preferentemente antes del, scad, scadenza, data di scadenza, consumarsi entro,
     preferibilmente entro, preferibilmente entro il, tmc, val, validade, tht, tgt, houdbaar tot, vervaldatum,
     houdbaarheid, niet te gebruiken na, bast fore, utg dat, bedst for, best for, mindst holdbar til`,
  ],
  [{ topic: 'expiry', weight: likely }, 'retest, shelf life'],
  [
    { topic: 'tracking', weight: caption },
    `tracking, trk, track#, sscc, sscc 18, nve, serial shipping container, serial shipping, waybill, air waybill, awb, hawb, consignment,
     con#, parcel#, pro#, license plate, licence plate, sendungs#, sendung:, paket#, ident code, suivi, colis#,
     seguimiento, envio#, expedicion#, spedizione#, lettera di vettura, rastreio, zending#, track trace, kolli#,
     sandnings#, sendings#`,
  ],
  [
    { topic: 'tracking', weight: likely },
    'shipment#, piece#, package#, pallet#, handling unit, lpn, packstuck#',
  ],
  [
    { topic: 'sku', weight: caption },
    `sku, pn, pno, mpn, cpn, item, part, article, artikel, articulo, articolo, artigo, art:, gtin, ean, ean 13, upc,
     isbn, product#, prod#, produkt#, produit#, producto#, prodotto#, material#, mat#, catalog#, catalogue#, cat#,
     stock#, sach#, teile#, pzn, ndc, cip, nsn, fnsku, asin`,
  ],
  [
    { topic: 'sku', weight: likely },
    `model, modell, modele, modelo, modello, mod:, mn:, type, typ, tipo, style, product, produkt, produit, producto,
     prodotto, produto, material, pc:, art, content`,
  ],
  [
    { topic: 'sku', weight: hint },
    'ref, reference, referencia, referenz, code, codigo, codice, cod, barcode',
  ],
  [
    { topic: 'quantity', weight: preferred },
    `shipped, delivered, supplied, despatched, dispatched, qty shipped, quantity shipped, ship qty, shipped qty,
     qty ship, qty sent, qty delivered, quantity delivered, delivered qty, delivery qty, del qty, qty supplied`,
  ],
  [
    { topic: 'quantity', weight: preferred, continental: true },
    `geliefert, liefermenge, menge geliefert, livre, livree, qte livree, quantite livree, entregado, servido, consegnato, geleverd`,
  ],
  [{ topic: 'quantity', weight: caption }, `quantity, qty, qy, qnty, qnt, quant, case pack`],
  [
    { topic: 'quantity', weight: caption, continental: true },
    `qte, qta, qtd, qtde, quantite, quantita, quantidade, menge, fullmenge, anzahl,
     anz, stuckzahl, cantidad, cant, aantal, hoeveelheid, antal, antall`,
  ],
  [{ topic: 'quantity', weight: sure, ofPacks: true }, 'count'],
  [
    { topic: 'quantity', weight: sure },
    `pcs, pieces, units, stuck, stk, unidades, uds, pezzi, stuks, q:, total qty, total quantity, case of, carton of`,
  ],
  [
    { topic: 'quantity', weight: likely },
    `ordered, order qty, qty ordered, qty ord, ord qty, ordered qty, quantity ordered, order quantity, bestellt,
     bestellmenge, menge bestellt, commandee, qte cdee, qte commandee, quantite commandee, ordinato, besteld, contents, contains,
     inhalt, contenu, inhoud, pack of, box of`,
  ],
  [{ topic: 'location', weight: caption }, 'location, loc, bin'],
  [
    { topic: 'description', weight: caption },
    `description, desc, item description, product description, part description, material description, item name,
     product name, part name, bezeichnung, artikelbezeichnung, beschreibung, benennung, designation, libelle, descripcion,
     concepto, descrizione, descricao, omschrijving, beskrivning`,
  ],
  [
    { topic: 'position', weight: caption },
    'pos, position, line, line item, sr#, sl#, ligne, linea, riga, regel',
  ],
  [
    { topic: 'total', weight: caption },
    'total, totals, subtotal, summe, zwischensumme, gesamt, gesamtbetrag, totale, totaal',
  ],
  [
    { topic: 'address', weight: caption },
    `ship to, ship from, sold to, bill to, deliver to, to:, from:, address, sender, shipper, consignee, receiver,
     recipient, carrier, postal code, postcode, zip, po box, absender, empfanger, expediteur, destinataire, remitente,
     destinatario, mittente, afzender`,
  ],
  [
    { topic: 'other', weight: caption },
    `date, datum, fecha, data:, date code, dc:, mfg, mfd, dom, manufactured, date of manufacture, production date,
     prod date, prod:, pack date, packed, pkd, ship date, date shipped, shipped on, shipped by, shipped via, delivery date,
     herstelldatum, fab:, po, purchase order, order, so:, invoice, delivery, delivery note, packing slip, packing list,
     your ref, our ref, your reference, our reference, account, customer#, supplier#, vendor#, bol, bl#, auftrag,
     auftrags#, bestell#, bestellung, lieferschein, kunden#, lieferanten#, rechnung, commande, facture, pedido, albaran,
     factura, ordine, fattura, rev, revision, version, ver:, fw:, hw:, mac, mac address, imei 2, meid, eid, iccid, ssid,
     pin:, password, fcc id, ic:, lic#, reg#, net, gross, tare, weight, wt, wgt, net wt, gross wt, net weight,
     gross weight, net contents, nw:, gw:, netto, brutto, gewicht, poids, peso, size, volume, dimensions, price,
     unit price, amount, mrp, vat, tax, service tax, discount, preis, einzelpreis, gesamtpreis, betrag, prix, montant, precio, importe,
     prezzo, importo, prijs, bedrag, unit, uom, einheit, unite, eenheid, backorder, backordered, back order, bo:,
     qty backordered, qty bo, outstanding, remaining, balance, offen, reste, carton, cartons, ctn#, box#, cn:, tel,
     telephone, phone, fax, iban, hs code, hsn, coo, origin, made in, msl, page, seite, replaces, compatible with,
     for use with, fits, quality, change, charger, series, express`,
  ],
];

/** They stand before a caption, or after it, and leave its meaning alone. */
export const QUALIFIERS = `customer, cust, supplier, supp, vendor, manufacturer, manufacturers, mfr, mfg, maker, our, your,
  product, item, carton, ctn, case, box, pack, reel, net, unit, ups, usps, fedex, dhl, kunde, lieferant, client,
  fournisseur`;

export const NUMBER_WORDS = `number, numbers, no, nos, nr, num, nbr, nummer, nummern, numero, nro, code, cod, codice,
  codigo, id`;

export const DATE_WORDS = 'date, datum, dt';

/** Labels print these so small that up to a quarter of their letters are misread. */
export const SMALL_PRINT = `batch number, lot number, serial number, part number, item number, material number,
  article number, model number, tracking number, order number, delivery number, customer number, expiry date,
  expiration date, use before date, best before date, chargennummer, seriennummer, artikelnummer`;
