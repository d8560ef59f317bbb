import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { describeMoved } from '@warehouse/core/task/moved';
import { sql } from 'kysely';
import { byId, groupBy, selectEach } from '../database/bulk';
import type { Db } from '../database/tables';
import { findMoved } from '../tasks/queries';
import { attentionLine, raiseAttention, type NewEntry } from './store';

/** The task itself shows the rest. */
const LINES_SHOWN = 20;

/** Raises the stock that had moved for tasks that were just cancelled. A count moves none. */
export async function reportCancelled(trx: Db, { workspaceId }: Member, cancelled: Task[]): Promise<void> {
  const tasks = byId(cancelled.filter(({ type }) => type !== 'count'));
  const totals = await findMoved(trx, [...tasks.keys()]);
  const lines = await selectEach(
    totals.map(({ taskId }) => taskId),
    (ids) => {
      const worked = trx
        .selectFrom('lines')
        .select(['id', 'taskId', 'sku', 'locationCode', 'confirmedQty'])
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
  const entries = totals.map((moved): NewEntry => {
    const task = tasks.get(moved.taskId)!;
    const { id, type, assigneeUid: uid, assigneeName: displayName } = task;
    return {
      key: `cancelled ${id}`,
      kind: 'cancelled',
      message: `${describeMoved(moved, type)} before the task was cancelled`,
      task,
      member: uid && displayName ? { uid, displayName } : null,
      lines: linesOf.get(id)?.map((line) => attentionLine(line, line)),
    };
  });
  await raiseAttention(trx, workspaceId, ...entries);
}
