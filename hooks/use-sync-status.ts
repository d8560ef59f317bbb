import { useSyncExternalStore } from 'react';
import { useSignedIn } from '@/context/session-context';
import type { LostTask, SyncStatus } from '@/services/work/work';

export function useSyncStatus(): SyncStatus {
  const { work } = useSignedIn();
  return useSyncExternalStore(work.subscribe, work.getStatus);
}

export function useLostTasks(): readonly LostTask[] {
  const { work } = useSignedIn();
  return useSyncExternalStore(work.subscribe, work.getLostTasks);
}
