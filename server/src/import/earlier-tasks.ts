import { byId } from '@warehouse/core/model/by-id';
import { taskKey, type PlannedTask } from '@warehouse/core/import/plan-import';
import type { EarlierTask } from '@warehouse/core/import/reconcile/follow-up';
import { listedLines } from '@warehouse/core/import/reconcile/lines';
import { codeKey } from '@warehouse/core/model/fields';
import type { Task } from '@warehouse/core/model/task';
import { groupBy, idsOf, selectEach } from '../database/bulk';
import type { Db } from '../database/tables';
import { toTask } from '../tasks/rows';

/** A weekly count may use one reference for years. Its tasks beyond this many lines are too old to matter. */
const MAX_EARLIER_LINES = 10_000;

function newest(tasks: Task[]): Task[] {
  let lines = 0;
  return tasks
    .sort((a, b) => b.number - a.number)
    .filter(({ lineCount }) => (lines += lineCount) <= MAX_EARLIER_LINES);
}

/** For each of a file's tasks, the stored ones with its type, reference and client, newest first. */
export async function findEarlierTasks(
  db: Db,
  workspaceId: string,
  planned: PlannedTask[],
): Promise<Task[][]> {
  const rows = await selectEach(
    planned.map(({ reference }) => codeKey(reference)),
    (keys) =>
      db
        .selectFrom('tasks')
        .selectAll()
        .where('workspaceId', '=', workspaceId)
        .where('referenceKey', 'in', keys)
        .execute(),
  );
  // A recount has its count's reference, but no file ever listed its lines.
  const tasks = rows.map(toTask).filter(({ source, followsId }) => source === 'import' || !followsId);
  const byKey = groupBy(tasks, taskKey);
  return planned.map((task) => newest(byKey.get(taskKey(task)) ?? []));
}

/** Reads the tasks' lines, so keep their total small. */
export async function withLists(db: Db, groups: Task[][]): Promise<EarlierTask[][]> {
  const tasks = groups.flat();
  const rows = await selectEach(idsOf(tasks), (ids) =>
    db
      .selectFrom('lines')
      .select(['id', 'taskId', 'sku', 'locationCode', 'destinationCode', 'plannedDestinationCode'])
      .select(['expectedLot', 'expectedQty', 'confirmedQty', 'added', 'splitFromId'])
      .where('taskId', 'in', ids)
      .orderBy('taskId')
      .orderBy('lineNo')
      .execute(),
  );
  const linesOf = groupBy(
    rows.map((row) => ({ ...row, added: row.added === 1 })),
    ({ taskId }) => taskId,
  );
  const followUps = byId(
    await selectEach(idsOf(tasks.filter(({ followsId }) => followsId)), (ids) =>
      db.selectFrom('followUps').selectAll().where('id', 'in', ids).execute(),
    ),
  );
  return groups.map((group) =>
    group.map((task) => {
      const taken = followUps.get(task.id)?.taken;
      const lines = linesOf.get(task.id) ?? [];
      const added = lines.filter((line) => line.added && !line.splitFromId);
      return { task, listed: listedLines(lines), added, taken: taken && JSON.parse(taken) };
    }),
  );
}
