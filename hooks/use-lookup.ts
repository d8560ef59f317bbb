import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Unreachable } from '@/services/api/api-client';
import { useKeepFresh } from './use-keep-fresh';
import { useSyncStatus } from './use-sync-status';

export const CACHE_ONLY = 'Only the tasks saved on this device were searched.';

interface Sources<Found> {
  server(): Promise<Found>;
  cache(): Promise<Found>;
}

interface Answer<Found> {
  found: Found;
  fromCache: boolean;
}

async function ask<Found>({ server, cache }: Sources<Found>, online: boolean): Promise<Answer<Found>> {
  try {
    if (online) return { found: await server(), fromCache: false };
  } catch (failure) {
    if (!(failure instanceof Unreachable)) throw failure;
  }
  return { found: await cache(), fromCache: true };
}

/** Asks the server, or the device's cache when the server is out of reach. */
export function useLookup<Found>(key: string[], sources: Sources<Found>): UseQueryResult<Answer<Found>> {
  const { online } = useSyncStatus();
  const lookup = useQuery({
    queryKey: [...key, online],
    queryFn: () => ask(sources, online),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  useKeepFresh(lookup.refetch);
  return lookup;
}
