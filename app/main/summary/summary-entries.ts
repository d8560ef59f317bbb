import type { LineView } from '@warehouse/core/loop/line-view';
import { slotOf } from '@warehouse/core/loop/walk';
import type { TaskLine } from '@warehouse/core/model/line';
import type { TaskDetail } from '@warehouse/core/model/task';
import { toPutBack } from '@warehouse/core/task/changed-list';

export type SummaryEntry = { key: string } & (
  | { kind: 'heading' }
  | { kind: 'unconfirmed'; view: LineView }
  | { kind: 'slot'; slot: number; task: TaskDetail }
  | { kind: 'put back'; task: TaskDetail }
  | { kind: 'line'; line: TaskLine; task: TaskDetail }
);

function needsALook({ status, conflicts, plannedDestinationCode }: TaskLine): boolean {
  return (
    (status !== 'done' && status !== 'pending') || conflicts.length > 0 || plannedDestinationCode !== null
  );
}

/** What is not confirmed comes first. Then the exceptions, which in a walk stand under their slots. */
export function summaryEntries({ walk, slot }: LineView, unconfirmed: readonly LineView[]): SummaryEntry[] {
  const heading = (key: string): SummaryEntry => ({ kind: 'heading', key });
  const waiting = unconfirmed.map((view): SummaryEntry => ({
    kind: 'unconfirmed',
    key: `draft ${view.line.id}`,
    view,
  }));
  const results = walk.tasks.flatMap((task): SummaryEntry[] => [
    ...(slot === null ? [] : [{ kind: 'slot', key: task.id, slot: slotOf(walk, task.id)!, task } as const]),
    ...(toPutBack(task).length > 0 ? [{ kind: 'put back', key: `back ${task.id}`, task } as const] : []),
    ...task.lines.filter(needsALook).map((line) => ({ kind: 'line', key: line.id, line, task }) as const),
  ]);
  const exceptions = results.length > 0 ? 'Exceptions' : 'No exceptions';
  return [
    ...(waiting.length > 0 ? [heading('Not confirmed'), ...waiting] : []),
    heading(slot === null ? exceptions : 'Slots'),
    ...results,
  ];
}
