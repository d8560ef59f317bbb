import type { TaskLine } from '@warehouse/core/model/line';
import type { Task } from '@warehouse/core/model/task';
import { lineText, taskText, type LineValues } from '@warehouse/core/search/search-text';
import type { Insertable } from 'kysely';
import { chunks, insertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import type { SearchTables, TextRow } from './tables';

// A task's items and locations are not indexed with it. Search finds those records first, and then the lines
// that use them, so that editing a record never means indexing its tasks again.

async function replaceTexts(trx: Db, table: keyof SearchTables, rows: Insertable<TextRow>[]): Promise<void> {
  for (const ids of chunks(rows.map(({ id }) => id)))
    await trx.deleteFrom(table).where('id', 'in', ids).execute();
  await insertRows(
    trx,
    table,
    rows.filter(({ searchText }) => searchText !== ''),
  );
}

/**
 * Call this after storing tasks that are new, or whose reference, client, details or tote changed. They then
 * come first among equal matches, which is how a tote finds the order that is in it now.
 */
export function indexTasks(trx: Db, tasks: Task[]): Promise<void> {
  const rows = tasks.map((task) => ({
    id: task.id,
    taskId: task.id,
    workspaceId: task.workspaceId,
    searchText: taskText(task),
  }));
  return replaceTexts(trx, 'taskTexts', rows);
}

/** Call this after storing added lines, and lines whose serials, lots, expected lot or captured text changed. */
export function indexLines(
  trx: Db,
  workspaceId: string,
  lines: (LineValues & Pick<TaskLine, 'id' | 'taskId'>)[],
): Promise<void> {
  const rows = lines.map((line) => ({
    id: line.id,
    taskId: line.taskId,
    workspaceId,
    searchText: lineText(line),
  }));
  return replaceTexts(trx, 'lineTexts', rows);
}
