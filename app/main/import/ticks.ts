import { offeredQty } from '@warehouse/core/import/reconcile/follow-up';
import type { Approvals } from '@warehouse/core/wire/import';
import type { TaskPreview } from '@warehouse/core/wire/import-preview';

/** A follow-up's quantities, by row. */
export type AcceptedLines = ReadonlyMap<number, number | null>;

/** The tasks whose offer is ticked, by their first row. Only a follow-up has lines. */
export type Ticks = ReadonlyMap<number, AcceptedLines>;

/** What a tick starts with: the suggested lines or, where none is suggested, the same lines again. */
export function firstAccepted({ lines }: TaskPreview): AcceptedLines {
  const suggested = lines.filter((line) => line.suggested !== 'none');
  return new Map((suggested.length > 0 ? suggested : lines).map((line) => [line.row, offeredQty(line)]));
}

export function withTicks(ticks: Ticks, tasks: readonly TaskPreview[], ticked: boolean): Ticks {
  const next = new Map(ticks);
  for (const task of tasks) {
    if (ticked) next.set(task.row, ticks.get(task.row) ?? firstAccepted(task));
    else next.delete(task.row);
  }
  return next;
}

export function approvalsOf(tasks: readonly TaskPreview[], ticks: Ticks): Approvals {
  const rowsOf = (offer: TaskPreview['offer']): number[] =>
    tasks.filter((task) => task.offer === offer && ticks.has(task.row)).map(({ row }) => row);
  return {
    update: rowsOf('update'),
    restore: rowsOf('restore'),
    followUp: rowsOf('followUp').flatMap((first) =>
      [...ticks.get(first)!].map(([row, qty]) => ({ row, qty })),
    ),
  };
}
