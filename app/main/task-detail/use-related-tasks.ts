import { useQuery } from '@tanstack/react-query';
import { isFinished, type TaskLine } from '@warehouse/core/model/line';
import type { Task, TaskDetail } from '@warehouse/core/model/task';
import { isRecount, pairCounts } from '@warehouse/core/task/recount';
import { useSignedIn } from '@/context/session-context';
import { useKeepFresh } from '@/hooks/use-keep-fresh';
import type { ApiClient } from '@/services/api/api-client';

export interface RelatedTask {
  relation: 'Earlier task' | 'Earlier count' | 'Follow-up' | 'Recount';
  task: Task;
}

interface Related {
  tasks: RelatedTask[];
  /** What the count before and the recount after found on a line. Empty where there are none. */
  otherCount(line: TaskLine): string;
}

const NONE: Related = { tasks: [], otherCount: () => '' };

/** Operators recount blind, so they are not led to the other count. */
async function readRelated(api: ApiClient, task: TaskDetail, supervises: boolean): Promise<Related> {
  const tasks: RelatedTask[] = [];
  const counts: { relation: string; pairs: Map<string, TaskLine> }[] = [];
  if (task.followsId && (supervises || !isRecount(task))) {
    const earlier = await api.getTask(task.followsId);
    tasks.push({ relation: isRecount(task) ? 'Earlier count' : 'Earlier task', task: earlier });
    if (isRecount(task))
      counts.push({ relation: 'Earlier count', pairs: pairCounts(earlier.lines, task.lines) });
  }
  const followUps = task.status === 'completed' ? (await api.getFollowUps(task.id)).tasks : [];
  for (const later of followUps.filter((followUp) => supervises || !isRecount(followUp))) {
    tasks.push({ relation: isRecount(later) ? 'Recount' : 'Follow-up', task: later });
    if (!isRecount(later) || later.status === 'cancelled') continue;
    counts.push({ relation: 'Recount', pairs: pairCounts(task.lines, (await api.getTask(later.id)).lines) });
  }
  const otherCount = ({ id }: TaskLine): string =>
    counts
      .flatMap(({ relation, pairs }) => {
        const other = pairs.get(id);
        return other && isFinished(other)
          ? `${relation}: ${other.confirmedQty}, by ${other.scannedByName}`
          : [];
      })
      .join('\n');
  return { tasks, otherCount };
}

/** The task that this one follows, and those that follow it. They show only while the server can be reached. */
export function useRelatedTasks(task: TaskDetail): Related {
  const { api, member } = useSignedIn();
  const { data = NONE, refetch } = useQuery({
    queryKey: ['related', task.id, task.status, member.role],
    queryFn: () => readRelated(api, task, member.role === 'supervisor'),
    gcTime: 0,
  });
  useKeepFresh(refetch);
  return data;
}
