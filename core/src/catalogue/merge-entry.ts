import type { ItemInput, LocationInput } from '../model/catalogue';
import { isSameCode, lookupKeys } from '../scan/lookup-keys';
import { hasPosition } from '../task/working-order';

// An entry is what one row of a file says about an item or a location. What it leaves out stays as it is.

export interface MergeRules {
  /** The entry's values replace ours. Otherwise they only fill gaps. */
  overwrite: boolean;
  /** False for a barcode that a supervisor took out of this field. */
  admits(field: 'barcodes' | 'packs' | 'barcode', barcode: string): boolean;
}

/** Barcodes and packs are only ever added, since a file lists some of an item's codes and seldom all. */
export function mergeItem(known: ItemInput, entry: Partial<ItemInput>, rules: MergeRules): ItemInput {
  const { overwrite, admits } = rules;
  let { barcodes, packs } = known;
  const unitKeys = new Set(barcodes.flatMap(lookupKeys));
  for (const barcode of entry.barcodes ?? []) {
    const keys = lookupKeys(barcode);
    if (keys.some((key) => unitKeys.has(key)) || !admits('barcodes', barcode)) continue;
    barcodes = barcodes.concat(barcode);
    for (const key of keys) unitKeys.add(key);
  }

  for (const { barcode, units } of entry.packs ?? []) {
    const same = packs.find((pack) => isSameCode(pack.barcode, barcode));
    if (same && overwrite) packs = packs.map((pack) => (pack === same ? { ...pack, units } : pack));
    if (!same && admits('packs', barcode)) packs = packs.concat({ barcode, units });
  }

  const { description = '', serialTracked = known.serialTracked } = entry;
  return {
    ...known,
    barcodes,
    packs,
    description: overwrite ? description || known.description : known.description || description,
    serialTracked: overwrite ? serialTracked : known.serialTracked || serialTracked,
  };
}

/** A position is taken whole, so that a file's aisle never joins a bay that was read from the code. */
export function mergeLocation(
  known: LocationInput,
  entry: Partial<LocationInput>,
  { overwrite, admits }: MergeRules,
): LocationInput {
  const { barcode = '', zoneOrder = null, aisle = null, bay = null, level = null } = entry;
  const position = { zoneOrder, aisle, bay, level };
  const isNewBarcode = barcode !== '' && !isSameCode(barcode, known.barcode);
  return {
    ...known,
    ...(hasPosition(position) && (overwrite || !hasPosition(known)) && position),
    ...(isNewBarcode && (overwrite || !known.barcode) && admits('barcode', barcode) && { barcode }),
  };
}
