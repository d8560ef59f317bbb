import type { Item } from '@warehouse/core/model/catalogue';
import { codeKey } from '@warehouse/core/model/fields';
import type { Task } from '@warehouse/core/model/task';
import { withoutPrefix } from '@warehouse/core/scan/gs1';
import { itemCodes, matchesProduct } from '@warehouse/core/scan/matching';
import { compareListed } from '@warehouse/core/task/listing';
import { MAX_RESULTS, type SearchResults } from '@warehouse/core/wire/lookups';
import type { Replica } from './replica';

/** Searches what the device holds: every known reference, and the lines and items of cached tasks. */
export function searchCache(replica: Replica, query: string): SearchResults {
  const term = codeKey(withoutPrefix(query));
  if (term === '') return { tasks: [], items: [] };
  const hasTerm = (text: string | null): boolean => text !== null && codeKey(text).includes(term);
  const itemMatches = (item: Item): boolean =>
    [item.description, ...itemCodes(item)].some(hasTerm) || matchesProduct(query, itemCodes(item));

  const found = replica.cache.all().flatMap((task) => task.items.filter(itemMatches));
  const items = new Map(found.map((item) => [codeKey(item.sku), item]));
  const taskMatches = ({ id, reference }: Task): boolean =>
    hasTerm(reference) ||
    (replica.cache.get(id)?.lines ?? []).some(
      (line) =>
        items.has(codeKey(line.sku)) || [line.sku, line.locationCode, line.destinationCode].some(hasTerm),
    );

  return {
    tasks: replica.headers().filter(taskMatches).sort(compareListed).slice(0, MAX_RESULTS),
    items: [...items.values()].sort((a, b) => a.sku.localeCompare(b.sku)).slice(0, MAX_RESULTS),
  };
}
