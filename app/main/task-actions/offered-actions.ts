import type { Actor } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { canMove, isWorkable } from '@warehouse/core/task/task-state';
import type { Badge } from '@/constants/labels';

export const ACTIONS = {
  edit: { label: 'Edit draft', icon: 'create', tone: 'accent' },
  publish: { label: 'Publish', icon: 'send', tone: 'accent' },
  assign: { label: 'Assign', icon: 'person-add', tone: 'accent' },
  release: { label: 'Release', icon: 'lock-open', tone: 'accent' },
  reopen: { label: 'Reopen', icon: 'refresh', tone: 'accent' },
  cancel: { label: 'Cancel task', icon: 'close-circle', tone: 'bad' },
  delete: { label: 'Delete draft', icon: 'trash', tone: 'bad' },
} as const satisfies Record<string, Badge>;
export type ActionName = keyof typeof ACTIONS;

export function offeredActions(task: Task, { uid, role }: Actor): ActionName[] {
  if (role !== 'supervisor') return isWorkable(task) && task.assigneeUid === uid ? ['release'] : [];
  const draft = task.status === 'draft';
  const offered: Record<ActionName, boolean> = {
    edit: draft,
    publish: canMove(task, 'open'),
    assign: draft || isWorkable(task),
    release: isWorkable(task) && task.assigneeUid !== null,
    reopen: canMove(task, 'in_progress'),
    cancel: canMove(task, 'cancelled'),
    delete: draft,
  };
  return (Object.keys(ACTIONS) as ActionName[]).filter((name) => offered[name]);
}
