import { type ItemInput, type LocationInput, MAX_BARCODES } from '../model/catalogue';
import { codeKey } from '../model/fields';
import { hasPosition } from '../task/working-order';
import type { LineInput } from '../wire/tasks';

function fingerprint(lines: readonly LineInput[]): string {
  return lines
    .map((line) => codeKey([line.sku, line.locationCode, line.destinationCode, line.expectedQty].join('\0')))
    .sort()
    .join('\n');
}

/** Whether a file asks for other work than a stored task does. The order of the lines does not count. */
export function linesDiffer(stored: readonly LineInput[], imported: readonly LineInput[]): boolean {
  return fingerprint(stored) !== fingerprint(imported);
}

/** A file fills an item's gaps and overwrites nothing. Gives `known` itself when there is nothing to add. */
export function fillItem<Known extends ItemInput>(known: Known, imported: ItemInput): Known {
  const barcodes = [...known.barcodes];
  for (const barcode of imported.barcodes) {
    const isNew = !barcodes.some((other) => codeKey(other) === codeKey(barcode));
    if (isNew && barcodes.length < MAX_BARCODES) barcodes.push(barcode);
  }
  const description = known.description || imported.description;
  const serialTracked = known.serialTracked || imported.serialTracked;
  const same =
    barcodes.length === known.barcodes.length &&
    description === known.description &&
    serialTracked === known.serialTracked;
  return same ? known : { ...known, description, barcodes, serialTracked };
}

/** A file places a location that has no position. Gives `known` itself otherwise. */
export function fillLocation<Known extends LocationInput>(known: Known, imported: LocationInput): Known {
  if (hasPosition(known) || !hasPosition(imported)) return known;
  const { zoneOrder, aisle, bay, level } = imported;
  return { ...known, zoneOrder, aisle, bay, level };
}
