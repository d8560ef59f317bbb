import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Item, Location } from '@warehouse/core/model/catalogue';
import { useSignedIn } from '@/context/session-context';
import type { ApiClient } from '@/services/api/api-client';
import type { CatalogueQuery } from '@/services/api/calls/catalogue';

export type RecordKind = 'location' | 'item';
export type CatalogueRecord = Location | Item;

export const RECORD_KINDS = [
  { value: 'location', label: 'Locations' },
  { value: 'item', label: 'Items' },
] as const;

export const SEARCHED_BY = { location: 'Code or barcode', item: 'SKU, barcode or description' };

export function codeOf(record: CatalogueRecord): string {
  return 'sku' in record ? record.sku : record.code;
}

interface Page {
  records: CatalogueRecord[];
  next: string | null;
}

const KEY = 'catalogue';

export async function readPage(api: ApiClient, kind: RecordKind, query: CatalogueQuery): Promise<Page> {
  const page = await (kind === 'item' ? api.listItems(query) : api.listLocations(query));
  return { records: 'items' in page ? page.items : page.locations, next: page.next };
}

function joinPages({ pages }: InfiniteData<Page>): CatalogueRecord[] {
  return pages.flatMap((page) => page.records);
}

/** The locations or items that hold a text, a page at a time. */
export function useRecords(kind: RecordKind, q: string): UseInfiniteQueryResult<CatalogueRecord[]> {
  const { api } = useSignedIn();
  return useInfiniteQuery({
    queryKey: [KEY, kind, q],
    queryFn: ({ pageParam }) => readPage(api, kind, { q, after: pageParam }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: joinPages,
    placeholderData: keepPreviousData,
    // A list that was left is not kept, so that it never comes back with old values.
    gcTime: 0,
  });
}

/** Shows an edit in the loaded lists at once. Null stands for a deleted record. */
export function useShowEdit(): (id: string, record: CatalogueRecord | null) => void {
  const client = useQueryClient();
  return (id, record) => {
    const edit = (page: Page): Page => ({
      ...page,
      records: page.records.flatMap((other) => (other.id === id ? (record ?? []) : other)),
    });
    client.setQueriesData<InfiniteData<Page>>(
      { queryKey: [KEY] },
      (list) => list && { ...list, pages: list.pages.map(edit) },
    );
  };
}
