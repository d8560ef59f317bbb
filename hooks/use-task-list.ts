import type { TaskFilter } from '@warehouse/core/task/listing';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useSignedIn } from '@/context/session-context';
import type { TaskListState } from '@/services/work/task-lists';

export interface TaskList extends TaskListState {
  loadMore(): void;
  refresh(): Promise<void>;
}

/** The member's unfinished work first, then the rest in the server's order. */
export function useTaskList({ type, status, mine }: TaskFilter): TaskList {
  const { work } = useSignedIn();
  const filter = useMemo(() => ({ type, status, mine }), [type, status, mine]);
  const state = useSyncExternalStore(work.subscribe, () => work.getList(filter));
  useEffect(() => work.watchList(filter), [work, filter]);
  return { ...state, loadMore: () => void work.loadMore(filter), refresh: work.refresh };
}
