import { Refusal } from '@warehouse/core/wire/refusal';
import { selectEach } from '../database/bulk';
import type { Db } from '../database/tables';
import type { TaskChange } from '../tasks/store';
import type { AttentionRow } from './tables';

/** A line with refused work that no supervisor has settled, and that nobody has confirmed since. */
export type RefusedLine = Pick<AttentionRow, 'taskId' | 'lineId' | 'uid'> & { sku: string | null };

export async function findRefusedLines(db: Db, taskIds: string[]): Promise<RefusedLine[]> {
  const rows = await selectEach(taskIds, (some) =>
    db
      .selectFrom('attention')
      .leftJoin('lines', (join) =>
        join.onRef('lines.id', '=', 'attention.lineId').onRef('lines.taskId', '=', 'attention.taskId'),
      )
      .select(['attention.taskId', 'lineId', 'uid', 'standingId', 'sku', 'operationId'])
      .where('attention.taskId', 'in', some)
      .where('settlement', 'is', null)
      .execute(),
  );
  return rows.filter(({ standingId, operationId }) => standingId === operationId);
}

/** A member cannot complete a task past a refused change of their own: it would end with a value that they replaced. */
export function completionRefusal(
  refused: readonly RefusedLine[],
  { before, after }: TaskChange,
  uid: string,
): Refusal | null {
  if (before.status === 'completed' || after.status !== 'completed') return null;
  const line = refused.find((own) => own.taskId === before.id && own.uid === uid);
  if (!line) return null;
  const what = `Your change to ${line.sku ?? 'a line'} was refused, so the task stays open`;
  return new Refusal(409, `${what}. Confirm that line again, or ask a supervisor to settle it`);
}
