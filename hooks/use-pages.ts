import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useKeepFresh } from './use-keep-fresh';

interface Pages<Page> {
  pages: Page[];
  query: UseInfiniteQueryResult;
  loadMore(): void;
}

/** A list that the server gives a page at a time. `after` is empty for the first. */
export function usePages<Page extends { next: string | null }>(
  queryKey: unknown[],
  read: (after: string) => Promise<Page>,
): Pages<Page> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => read(pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
  });
  useKeepFresh(query.refetch);
  return {
    pages: query.data?.pages ?? [],
    query,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
