import type { TaskFilter } from '@warehouse/core/task/listing';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useSignedIn } from '@/context/session-context';
import { filterKey, type TaskListState } from '@/services/work/sync/task-lists';

export interface TaskList extends TaskListState {
  loadMore(): void;
  refresh(): Promise<void>;
}

/** The member's unfinished work first, then the rest in the server's order. */
export function useTaskList(given: TaskFilter): TaskList {
  const { work } = useSignedIn();
  // A screen may build its filter afresh with each render.
  const key = filterKey(given);
  const filter = useMemo((): TaskFilter => JSON.parse(key), [key]);
  const state = useSyncExternalStore(work.subscribe, () => work.getList(filter));
  useEffect(() => work.watchList(filter), [work, filter]);
  return { ...state, loadMore: () => void work.loadMore(filter), refresh: work.refresh };
}
