import type { Item } from '../model/catalogue';
import { itemCodes, matchesProduct, readProduct } from '../scan/matching';

/** Names what a barcode stands for, so that a box with both its SKU and its EAN in view is one unit. */
export function cameraIdentity(items: readonly Item[]): (value: string) => string {
  const known = new Map<string, string>();
  return (value) => {
    let identity = known.get(value);
    if (identity === undefined) {
      const item = items.find((candidate) => matchesProduct(value, itemCodes(candidate)));
      const serial = item?.serialTracked ? readProduct(value).serial : undefined;
      identity = item ? `item ${item.id} ${serial ?? ''}` : `code ${value}`;
      known.set(value, identity);
    }
    return identity;
  };
}
