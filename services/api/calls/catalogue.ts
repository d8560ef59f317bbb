import {
  itemSchema,
  locationSchema,
  type Item,
  type ItemInput,
  type Location,
  type LocationInput,
} from '@warehouse/core/model/catalogue';
import type { Task } from '@warehouse/core/model/task';
import {
  catalogueChangesSchema,
  clashesSchema,
  clientsSchema,
  type Clash,
  type CatalogueChanges,
} from '@warehouse/core/wire/catalogue';
import {
  itemPageSchema,
  locationPageSchema,
  searchResultsSchema,
  type ItemPage,
  type LocationPage,
  type SearchResults,
} from '@warehouse/core/wire/lookups';
import { taskPageSchema } from '@warehouse/core/wire/task-lists';
import { id, json, nothing, type Call } from '../http-transport';

const tasks = json(taskPageSchema.pick({ tasks: true }).transform((page) => page.tasks));
const clients = json(clientsSchema.transform((answer) => answer.clients));
const clashes = json(clashesSchema.transform((answer) => answer.clashes));
const item = json(itemSchema);
const location = json(locationSchema);

export interface CatalogueQuery {
  q?: string;
  after?: string | null;
}

export interface CatalogueCalls {
  search(q: string): Promise<SearchResults>;
  getCatalogueChanges(since: string | null): Promise<CatalogueChanges>;
  listClients(): Promise<string[]>;
  listClashes(): Promise<Clash[]>;

  listItems(query: CatalogueQuery): Promise<ItemPage>;
  listItemTasks(itemId: string): Promise<Task[]>;
  createItem(input: ItemInput): Promise<Item>;
  getItem(itemId: string): Promise<Item>;
  /** `base` is the item as it was opened. A 409 may mean that someone else changed the same field since. */
  updateItem(itemId: string, input: ItemInput, base: ItemInput): Promise<Item>;
  deleteItem(itemId: string): Promise<void>;

  listLocations(query: CatalogueQuery): Promise<LocationPage>;
  createLocation(input: LocationInput): Promise<Location>;
  getLocation(locationId: string): Promise<Location>;
  updateLocation(locationId: string, input: LocationInput, base: LocationInput): Promise<Location>;
  deleteLocation(locationId: string): Promise<void>;
}

export function catalogueCalls(call: Call): CatalogueCalls {
  return {
    search: (q) => call('GET', '/search', json(searchResultsSchema), { query: { q } }),
    getCatalogueChanges: (since) =>
      call('GET', '/catalogue', json(catalogueChangesSchema), { query: { since } }),
    listClients: () => call('GET', '/clients', clients),
    listClashes: () => call('GET', '/clashes', clashes),

    listItems: (query) => call('GET', '/items', json(itemPageSchema), { query }),
    listItemTasks: (itemId) => call('GET', `/items/${id(itemId)}/tasks`, tasks),
    createItem: (body) => call('POST', '/items', item, { body }),
    getItem: (itemId) => call('GET', `/items/${id(itemId)}`, item),
    updateItem: (itemId, input, base) =>
      call('PUT', `/items/${id(itemId)}`, item, { body: { ...input, base } }),
    deleteItem: (itemId) => call('DELETE', `/items/${id(itemId)}`, nothing),

    listLocations: (query) => call('GET', '/locations', json(locationPageSchema), { query }),
    createLocation: (body) => call('POST', '/locations', location, { body }),
    getLocation: (locationId) => call('GET', `/locations/${id(locationId)}`, location),
    updateLocation: (locationId, input, base) =>
      call('PUT', `/locations/${id(locationId)}`, location, { body: { ...input, base } }),
    deleteLocation: (locationId) => call('DELETE', `/locations/${id(locationId)}`, nothing),
  };
}
