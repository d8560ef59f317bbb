import type { TaskDetail } from '@warehouse/core/model/task';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks/use-task';
import { Screen } from './screen';
import { LoadFailure } from './ui/empty-state';
import { Skeleton } from './ui/skeleton';

interface Props {
  taskId: string;
  children(task: TaskDetail): ReactNode;
}

/** The loading and error states of a screen that is about one task. */
export function TaskGate({ taskId, children }: Props): ReactNode {
  const { task, error, retry } = useTask(taskId);
  if (task) return children(task);
  return (
    <Screen title="Task">{error ? <LoadFailure message={error} onRetry={retry} /> : <Skeleton />}</Screen>
  );
}
