import { useFocusEffect } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSyncStatus } from './use-sync-status';

/** Reads a query again when its screen comes back to the front, and when the connection returns. */
export function useKeepFresh(refetch: (options: RefetchOptions) => unknown): void {
  const { online } = useSyncStatus();
  useFocusEffect(
    useCallback(() => {
      if (online) refetch({ cancelRefetch: false });
    }, [online, refetch]),
  );
}
