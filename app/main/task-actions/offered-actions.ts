import type { Actor } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { canRecount } from '@warehouse/core/task/recount';
import { canMove, isUnderWay } from '@warehouse/core/task/task-state';
import type { Badge } from '@/constants/labels';

export const ACTIONS = {
  edit: { label: 'Edit draft', icon: 'create', tone: 'accent' },
  publish: { label: 'Publish', icon: 'send', tone: 'accent' },
  assign: { label: 'Assign', icon: 'person-add', tone: 'accent' },
  release: { label: 'Release', icon: 'lock-open', tone: 'accent' },
  due: { label: 'Due time', icon: 'time', tone: 'accent' },
  hide: { label: 'Hide expected quantities', icon: 'eye-off', tone: 'accent' },
  show: { label: 'Show expected quantities', icon: 'eye', tone: 'accent' },
  endHold: { label: 'End the hold', icon: 'play-circle', tone: 'accent' },
  recount: { label: 'Recount', icon: 'calculator', tone: 'accent' },
  reopen: { label: 'Reopen', icon: 'refresh', tone: 'accent' },
  cancel: { label: 'Cancel task', icon: 'close-circle', tone: 'bad' },
  delete: { label: 'Delete draft', icon: 'trash', tone: 'bad' },
} as const satisfies Record<string, Badge>;
export type ActionName = keyof typeof ACTIONS;

export function offeredActions(task: Task, { uid, role }: Actor): ActionName[] {
  if (role !== 'supervisor') return isUnderWay(task) && task.assigneeUid === uid ? ['release'] : [];
  const draft = task.status === 'draft';
  const unfinished = draft || isUnderWay(task);
  const offered: Record<ActionName, boolean> = {
    edit: draft,
    publish: canMove(task, 'open'),
    assign: unfinished,
    release: isUnderWay(task) && task.assigneeUid !== null,
    due: unfinished,
    hide: unfinished && task.type === 'count' && !task.hidesExpected,
    show: unfinished && task.hidesExpected,
    endHold: unfinished && task.onHold,
    recount: canRecount(task),
    reopen: canMove(task, 'in_progress'),
    cancel: canMove(task, 'cancelled'),
    delete: draft,
  };
  return (Object.keys(ACTIONS) as ActionName[]).filter((name) => offered[name]);
}
