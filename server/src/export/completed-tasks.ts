import { codeKey } from '@warehouse/core/model/fields';
import type { Task } from '@warehouse/core/model/task';
import type { ExportChoice, ExportTask } from '@warehouse/core/wire/export';
import { sql, type Expression, type NotNull } from 'kysely';
import { chunks, idsOf } from '../database/bulk';
import type { Db } from '../database/tables';
import { giveWay } from '../give-way';
import { missing } from '../http/errors';
import { slicesOf } from '../slices';
import { findTasks } from '../tasks/queries';

const TASKS_A_QUERY = 1_000;

export type CompletedTask = Omit<ExportTask, 'hasCapturedText'> & Pick<Task, 'revision'>;

/** Runs of tasks that have about `lineCount` lines together. */
export function runsOfLines(tasks: readonly CompletedTask[], lineCount: number): CompletedTask[][] {
  return [...slicesOf(tasks, (task) => task.lineCount, lineCount)];
}

async function findCompleted(db: Db, workspaceId: string, choice: ExportChoice): Promise<CompletedTask[]> {
  let query = db
    .selectFrom('tasks')
    .leftJoin('exportedTasks as earlier', (join) =>
      join.onRef('earlier.id', '=', 'tasks.id').on('tasks.exportedAt', 'is', null),
    )
    .select(['tasks.id', 'type', 'reference', 'client', 'lineCount', 'tasks.exportedAt', 'tasks.completedAt'])
    .select(['number', 'revision', 'earlier.exportedAt as correctsExportAt'])
    .$narrowType<{ completedAt: NotNull }>()
    .where('workspaceId', '=', workspaceId)
    .where('tasks.completedAt', 'is not', null)
    .orderBy('tasks.completedAt')
    .orderBy('number')
    .limit(TASKS_A_QUERY);
  if (choice.to) query = query.where('tasks.completedAt', '<=', choice.to);
  if (choice.unexported) query = query.where('tasks.exportedAt', 'is', null);

  // By id, since a task that is reopened and completed again between two queries comes twice.
  const tasks = new Map<string, CompletedTask>();
  let last: Pick<Task, 'completedAt' | 'number'> | undefined = { completedAt: choice.from ?? '', number: 0 };
  while (last) {
    const afterLast: Expression<boolean> = sql`(tasks."completedAt", number) > (${last.completedAt}, ${last.number})`;
    const rows = await query.where(afterLast).execute();
    for (const { number: _, ...task } of rows) tasks.set(task.id, task);
    last = rows[TASKS_A_QUERY - 1];
    await giveWay();
  }
  return [...tasks.values()];
}

/** In the order in which they were completed. */
export async function chooseTasks(
  db: Db,
  workspaceId: string,
  choice: ExportChoice,
): Promise<CompletedTask[]> {
  const { taskIds, client } = choice;
  const left = new Set(taskIds);
  const chosen = (await findCompleted(db, workspaceId, choice)).filter(
    (task) => (!taskIds || left.delete(task.id)) && (!client || codeKey(task.client) === codeKey(client)),
  );
  for (const ids of chunks([...left])) {
    if ((await findTasks(db, workspaceId, ids)).length < ids.length) throw missing('task');
    await giveWay();
  }
  return chosen;
}

const LINES_WITH = {
  lots: sql<boolean>`(lots <> '[]' or "capturedText" like '%"lot:%' or "capturedText" like '%"tracking:%')`,
  serials: sql<boolean>`octet_length(serials) > 2`,
};

/** The ids of the tasks that have serials, or lots. An expiry or a tracking number counts with the lots. */
export async function tasksWith(
  db: Db,
  values: keyof typeof LINES_WITH,
  tasks: readonly CompletedTask[],
): Promise<Set<string>> {
  const found = new Set<string>();
  for (const run of runsOfLines(tasks, 2_000)) {
    const lines = db.selectFrom('lines').select('taskId').distinct().where('taskId', 'in', idsOf(run));
    for (const { taskId } of await lines.where(LINES_WITH[values]).execute()) found.add(taskId);
    await giveWay();
  }
  return found;
}

export type Revisions = [taskId: string, revision: number][];

/** The ids of those tasks that are still at these revisions. */
export async function findUnchanged(db: Db, revisions: Revisions): Promise<string[]> {
  const known = new Map(revisions);
  const rows = await db
    .selectFrom('tasks')
    .select(['id', 'revision'])
    .where('id', 'in', [...known.keys()])
    .execute();
  return idsOf(rows.filter(({ id, revision }) => known.get(id) === revision));
}
