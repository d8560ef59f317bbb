import type { TaskLine } from '@warehouse/core/model/line';
import { newLine } from '@warehouse/core/task/add-line';
import { insertRows, selectEach } from '../database/bulk';
import type { Db } from '../database/tables';
import { toLine, toLineRow } from './rows';
import type { LineRow } from './tables';

/** Remembers what the list said of lines that are about to change or go, without what was entered on them. */
export function keepFormerLines(trx: Db, rows: LineRow[]): Promise<void> {
  const former = rows.map((row) => ({
    lineId: row.id,
    taskId: row.taskId,
    lineNo: row.lineNo,
    line: JSON.stringify(toLineRow(newLine(row, row), row)),
  }));
  return insertRows(trx, 'formerLines', former);
}

/** A line stands once for each time that it changed, the latest first. */
export async function findFormerLines(db: Db, ids: string[]): Promise<LineRow[]> {
  const rows = await selectEach(ids, (some) =>
    db.selectFrom('formerLines').select('line').where('lineId', 'in', some).orderBy('seq', 'desc').execute(),
  );
  return rows.map(({ line }): LineRow => JSON.parse(line));
}

/** The lines that these tasks once had and have no longer, the latest first. */
export async function findDroppedLines(db: Db, taskIds: string[]): Promise<LineRow[]> {
  const rows = await selectEach(taskIds, (some) =>
    db
      .selectFrom('formerLines')
      .leftJoin('lines', 'lines.id', 'formerLines.lineId')
      .select('line')
      .where('formerLines.taskId', 'in', some)
      .where('lines.id', 'is', null)
      .orderBy('formerLines.seq', 'desc')
      .execute(),
  );
  return rows.map(({ line }): LineRow => JSON.parse(line));
}

/** A dropped line as it comes back into its task: no longer on the list, with nothing expected. */
export function asDropped(row: LineRow): TaskLine {
  return { ...toLine(row), added: true, expectedQty: 0 };
}

/** The highest line number that each task has ever given out, so that none is used twice. */
export async function findLastLineNos(db: Db, taskIds: string[]): Promise<Map<string, number>> {
  const last = new Map<string, number>();
  for (const table of ['lines', 'formerLines'] as const) {
    const rows = await selectEach(taskIds, (some) =>
      db
        .selectFrom(table)
        .select(({ fn }) => ['taskId', fn.max('lineNo').as('lineNo')])
        .where('taskId', 'in', some)
        .groupBy('taskId')
        .execute(),
    );
    for (const { taskId, lineNo } of rows) last.set(taskId, Math.max(lineNo, last.get(taskId) ?? 0));
  }
  return last;
}
