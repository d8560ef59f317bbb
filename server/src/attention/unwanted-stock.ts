import { byId } from '@warehouse/core/model/by-id';
import type { Task } from '@warehouse/core/model/task';
import { toPutBack } from '@warehouse/core/task/changed-list';
import { describeMoved } from '@warehouse/core/task/moved';
import { sql } from 'kysely';
import { groupBy, idsOf, selectEach } from '../database/bulk';
import type { Db } from '../database/tables';
import { findMoved } from '../tasks/queries';
import { toLine } from '../tasks/rows';
import type { TaskChange } from '../tasks/store';
import { attentionLine, raiseAttention, withdrawAttention, type NewEntry } from './store';

/** The task itself shows the rest. */
const LINES_SHOWN = 20;

function holderOf({ assigneeUid: uid, assigneeName: displayName }: Task): NewEntry['member'] {
  return uid && displayName ? { uid, displayName } : null;
}

/** A count moves no stock. */
async function movedBeforeCancelling(trx: Db, cancelled: Task[]): Promise<NewEntry[]> {
  const tasks = byId(cancelled.filter(({ type }) => type !== 'count'));
  const totals = await findMoved(trx, [...tasks.keys()]);
  const lines = await selectEach(
    totals.map(({ taskId }) => taskId),
    (ids) => {
      const worked = trx
        .selectFrom('lines')
        .select(['id', 'taskId', 'sku', 'locationCode', 'destinationCode', 'confirmedQty'])
        .select(sql<number>`row_number() over (partition by "taskId" order by "lineNo")`.as('place'))
        .where('taskId', 'in', ids)
        .where('confirmedQty', '>', 0);
      return trx
        .selectFrom(worked.as('worked'))
        .selectAll()
        .where('place', '<=', LINES_SHOWN)
        .orderBy('place')
        .execute();
    },
  );
  const linesOf = groupBy(lines, ({ taskId }) => taskId);
  return totals.map((moved): NewEntry => {
    const task = tasks.get(moved.taskId)!;
    return {
      key: `cancelled ${task.id}`,
      kind: 'cancelled',
      message: `${describeMoved(moved, task.type)} before the task was cancelled`,
      task,
      member: holderOf(task),
      lines: linesOf.get(task.id)?.map((line) => attentionLine(line, line)),
    };
  });
}

/** The picker may have completed the task offline, and so never have heard that its list changed. */
async function pickedBeyondList(trx: Db, picks: Task[]): Promise<NewEntry[]> {
  const rows = await selectEach(idsOf(picks), (ids) =>
    trx
      .selectFrom('lines')
      .selectAll()
      .where('taskId', 'in', ids)
      .where('status', '=', 'over')
      .orderBy('lineNo')
      .execute(),
  );
  const linesOf = groupBy(rows.map(toLine), ({ taskId }) => taskId);
  return picks.flatMap((task): NewEntry[] => {
    const surplus = toPutBack({ ...task, lines: linesOf.get(task.id) ?? [] }).slice(0, LINES_SHOWN);
    const lines = surplus.map(({ line, quantity }) => attentionLine(line, { confirmedQty: quantity }));
    const message =
      'Completed with this much more than the changed list wants. If you put it back, reopen the task and correct it';
    return lines.length > 0
      ? [{ key: `surplus ${task.id}`, kind: 'surplus', message, task, member: holderOf(task), lines }]
      : [];
  });
}

/** Raises the stock that moved and is not wanted, for the tasks that these stored changes ended. */
export async function reportUnwantedStock(
  trx: Db,
  workspaceId: string,
  changes: TaskChange[],
): Promise<void> {
  const moved = changes.flatMap(({ before, after }) => (before.status === after.status ? [] : after));
  const cancelled = moved.filter(({ status }) => status === 'cancelled');
  const picks = moved.filter(
    ({ type, status, replannedAt }) => type === 'picking' && status === 'completed' && replannedAt,
  );
  const entries = [...(await movedBeforeCancelling(trx, cancelled)), ...(await pickedBeyondList(trx, picks))];
  const outdated = picks.map(({ id }) => `surplus ${id}`);
  await withdrawAttention(trx, outdated);
  await raiseAttention(trx, workspaceId, ...entries);
}
