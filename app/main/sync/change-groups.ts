import type { Change } from '@/services/work/records';

/** One task's waiting changes, or its refused ones. */
export interface ChangeGroup {
  key: string;
  task: Change['task'];
  refused: boolean;
  changes: Change[];
}

/** Refused work comes first, since only that needs the operator. */
export function groupChanges(changes: readonly Change[]): ChangeGroup[] {
  const groups = new Map<string, ChangeGroup>();
  for (const change of changes) {
    const refused = change.refusal !== null;
    const key = `${change.operation.taskId} ${refused}`;
    const group = groups.get(key) ?? { key, task: change.task, refused, changes: [] };
    group.changes.push(change);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => Number(b.refused) - Number(a.refused));
}
