import type { TaskDetail } from '@warehouse/core/model/task';
import { useEffect, useSyncExternalStore } from 'react';
import { useSignedIn } from '@/context/session-context';

export interface TaskState {
  task: TaskDetail | null;
  loading: boolean;
  /** Set only when there is no task to show. */
  error: string | null;
  retry(): void;
}

/** The cached task with queued work applied, kept up to date while the screen is mounted. */
export function useTask(taskId: string): TaskState {
  const { work } = useSignedIn();
  const task = useSyncExternalStore(work.subscribe, () => work.getTask(taskId));
  const error = useSyncExternalStore(work.subscribe, () => work.getTaskError(taskId));
  useEffect(() => work.watchTask(taskId), [work, taskId]);
  return { task, loading: task === null && error === null, error, retry: () => void work.retryTask(taskId) };
}
