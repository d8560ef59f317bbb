import type { Item, Location } from '../model/catalogue';
import { codeKey } from '../model/fields';

/** Finds records by code, through an index that is built once for each list. */
function finder<T>(codeOf: (record: T) => string): (records: readonly T[], code: string) => T | undefined {
  const indexes = new WeakMap<readonly T[], Map<string, T>>();
  return (records, code) => {
    let index = indexes.get(records);
    if (!index) {
      index = new Map(records.map((record) => [codeKey(codeOf(record)), record]));
      indexes.set(records, index);
    }
    return index.get(codeKey(code));
  };
}

export const findItem = finder<Item>((item) => item.sku);
export const findLocation = finder<Location>((location) => location.code);
