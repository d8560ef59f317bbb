import type { Task } from '../../model/task';
import { lineKey } from '../../task/replan-lines';
import type { Approvals } from '../../wire/import';
import type { OfferedLine } from '../../wire/import-preview';
import type { PlannedLine, PlannedTask } from '../plan-import';
import { exactKey, lineName, type ListedLine, takerOf } from './lines';

/**
 * What a follow-up took of each line of its file: the line's `exactKey`, and a quantity or `false` for nothing.
 * A follow-up is only a part of its file, so without this the same file would look like a change to it.
 */
export type Taken = [key: string, qty: number | null | false][];

/** A stored task under the reference of a file's task. */
export interface EarlierTask {
  task: Task;
  listed: ListedLine[];
  /** The lines that are not on its list, and have work on them. */
  added: ListedLine[];
  /** On a follow-up. */
  taken?: Taken;
}

/**
 * A file's lines beside the work that is completed. A file that repeats a line which was worked is the
 * whole order again, so only what is not done yet is suggested. Any other file is a backorder or a second truck.
 */
export function offeredLines({ type, lines }: PlannedTask, completed: readonly EarlierTask[]): OfferedLine[] {
  // Counts do not add up, so an earlier one leaves a later one no less to do.
  const worked = type === 'count' ? [] : completed.flatMap(({ listed, added }) => [...listed, ...added]);
  const workedKeys = new Set(worked.filter((line) => line.confirmedQty > 0).map(exactKey));
  const isWholeOrder = lines.some((line) => workedKeys.has(exactKey(line)));
  const unspent = new Map<string, number>();
  for (const line of worked)
    unspent.set(lineKey(line), (unspent.get(lineKey(line)) ?? 0) + line.confirmedQty);

  return lines.map((line) => {
    const done = unspent.get(lineKey(line)) ?? 0;
    const surplus = done - (line.expectedQty ?? 0);
    unspent.set(lineKey(line), Math.max(surplus, 0));
    const rest = surplus >= 0 ? 'none' : 'rest';
    return {
      row: line.row,
      name: lineName(line),
      qty: line.expectedQty,
      done,
      suggested: isWholeOrder && done > 0 ? rest : 'all',
    };
  });
}

export function offeredQty({ suggested, qty, done }: OfferedLine): number | null {
  return suggested === 'rest' ? qty! - done : qty;
}

function suggestedQty(line: OfferedLine): number | null | false {
  return line.suggested !== 'none' && offeredQty(line);
}

/** What a new follow-up takes: the rows that were accepted, or else the suggested ones. */
export function takeAccepted(
  lines: readonly PlannedLine[],
  offered: readonly OfferedLine[],
  accepted: Approvals['followUp'],
): Taken {
  const byRow = new Map(Array.isArray(accepted) ? accepted.map((entry) => [entry.row, entry]) : []);
  return lines.map((line, at) => {
    const chosen = byRow.has(line.row) && (byRow.get(line.row)!.qty ?? line.expectedQty);
    return [exactKey(line), accepted === true ? suggestedQty(offered[at]!) : chosen];
  });
}

/** What a follow-up takes of a later file: as before of the lines that its own file had, and the suggested of others. */
export function takeAsBefore(
  lines: readonly PlannedLine[],
  offered: readonly OfferedLine[],
  before: Taken,
): Taken {
  const takeEarlier = takerOf(before, ([key]) => key);
  return lines.map((line, at) => takeEarlier(exactKey(line)) ?? [exactKey(line), suggestedQty(offered[at]!)]);
}

export function takenLines(lines: readonly PlannedLine[], taken: Taken): PlannedLine[] {
  return taken.flatMap(([, expectedQty], at) =>
    expectedQty === false ? [] : { ...lines[at]!, expectedQty },
  );
}
