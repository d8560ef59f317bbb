import type { Task } from '@warehouse/core/model/task';
import { isUnderWay } from '@warehouse/core/task/task-state';
import { formatMoment } from '@warehouse/core/text/times';
import { counted } from '@warehouse/core/text/words';
import { TASK_STATUS, type Badge } from '@/constants/labels';

const plain = (icon: Badge['icon'], label: string): Badge => ({ icon, label, tone: 'neutral' });

/** An open task that someone holds is not open to others, so it does not say "Open". */
export function statusBadge({ status, onHold, assigneeUid }: Task): Badge {
  if (onHold) return { label: 'On hold', icon: 'pause', tone: 'caution' };
  return status === 'open' && assigneeUid !== null
    ? plain('lock-closed-outline', 'Assigned')
    : TASK_STATUS[status];
}

export function linesBadge({ status, lineCount, finishedCount }: Task): Badge {
  const lines = counted(lineCount, 'line');
  return plain('layers-outline', status === 'in_progress' ? `${finishedCount} of ${lines}` : lines);
}

function dueBadge(dueAt: string): Badge {
  if (Date.parse(dueAt) >= Date.now()) return plain('time-outline', `Due ${formatMoment(dueAt)}`);
  return { icon: 'alarm', label: `Late: due ${formatMoment(dueAt)}`, tone: 'bad' };
}

/** The assignee, and whatever else this task has. */
export function otherBadges(task: Task): Badge[] {
  const { assigneeName, client, dueAt, exceptionCount, exportedAt } = task;
  const badges: (Badge | false)[] = [
    plain('person-outline', assigneeName ?? 'Unassigned'),
    client !== '' && plain('business-outline', client),
    dueAt !== null && (isUnderWay(task) || task.status === 'draft') && dueBadge(dueAt),
    exceptionCount > 0 && { icon: 'warning', label: counted(exceptionCount, 'exception'), tone: 'caution' },
    exportedAt !== null && plain('share-outline', 'Exported'),
  ];
  return badges.filter((badge) => badge !== false);
}
