import { setImmediate } from 'node:timers/promises';
import { resultsHeader, resultsRows, type ResultLine } from '@warehouse/core/export/results-csv';
import { LIST_RANK } from '@warehouse/core/task/listing';
import type { ExportRequest, ExportTask, ExportTasksQuery } from '@warehouse/core/wire/export';
import type { NotNull } from 'kysely';
import { now } from '../clock';
import { chunks, groupBy, selectEach } from '../database/bulk';
import type { Db } from '../database/tables';
import { readSnapshot, writeWorkspace } from '../database/transactions';
import { missing } from '../http/errors';
import { findTasks } from '../tasks/queries';
import { touchTasks } from '../tasks/store';

type Chosen = Omit<ExportTask, 'hasCapturedText'>;

function completedTasks(db: Db, workspaceId: string, { from, to }: ExportRequest) {
  let query = db
    .selectFrom('tasks')
    .select(['id', 'type', 'reference', 'lineCount', 'exportedAt', 'completedAt'])
    .$narrowType<{ completedAt: NotNull }>()
    .where('workspaceId', '=', workspaceId)
    .where('listRank', '=', LIST_RANK.completed)
    .where('status', '=', 'completed');
  if (from) query = query.where('completedAt', '>=', from);
  return to ? query.where('completedAt', '<=', to) : query;
}

export async function listCompleted(
  db: Db,
  workspaceId: string,
  range: ExportTasksQuery,
): Promise<ExportTask[]> {
  const query = completedTasks(db, workspaceId, range)
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('lines')
          .select('lineNo')
          .whereRef('taskId', '=', 'tasks.id')
          .where('capturedText', '<>', '[]'),
      ).as('hasCapturedText'),
    )
    .orderBy('completedAt', 'desc')
    .orderBy('number', 'desc');
  const rows = await (range.unexported ? query.where('exportedAt', 'is', null) : query).execute();
  return rows.map((row) => ({ ...row, hasCapturedText: Boolean(row.hasCapturedText) }));
}

async function choose(db: Db, workspaceId: string, request: ExportRequest): Promise<Chosen[]> {
  const inRange = await completedTasks(db, workspaceId, request)
    .orderBy('completedAt')
    .orderBy('number')
    .execute();
  if (!request.taskIds) return inRange;
  const left = new Set(request.taskIds);
  const chosen = inRange.filter(({ id }) => left.delete(id));
  if ((await findTasks(db, workspaceId, left)).length < left.size) throw missing('task');
  return chosen;
}

/** Leaves out the tasks that were reopened since they were chosen. */
async function stillCompleted(db: Db, tasks: Chosen[]): Promise<Chosen[]> {
  const rows = await selectEach(
    tasks.map(({ id }) => id),
    (ids) => db.selectFrom('tasks').select(['id', 'completedAt']).where('id', 'in', ids).execute(),
  );
  const completedAt = new Map(rows.map((row) => [row.id, row.completedAt]));
  return tasks.filter((task) => completedAt.get(task.id) === task.completedAt);
}

async function readResults(trx: Db, chosen: Chosen[]): Promise<ResultLine[]> {
  const tasks = await stillCompleted(trx, chosen);
  const rows = await selectEach(
    tasks.map(({ id }) => id),
    (ids) =>
      trx
        .selectFrom('lines')
        .select(['taskId', 'lineNo', 'sku', 'locationCode', 'destinationCode', 'expectedQty', 'confirmedQty'])
        .select(['status', 'exceptionReason', 'serials', 'capturedText', 'scannedByName'])
        .where('taskId', 'in', ids)
        .orderBy('taskId')
        .orderBy('lineNo')
        .execute(),
  );
  const lines = groupBy(rows, ({ taskId }) => taskId);
  return tasks.flatMap(({ id, reference, type, completedAt }) =>
    (lines.get(id) ?? []).map((row) =>
      Object.assign(row, {
        reference,
        type,
        completedAt,
        serials: JSON.parse(row.serials),
        capturedText: JSON.parse(row.capturedText),
      }),
    ),
  );
}

/** Reads in parts and takes the lock only to mark the tasks, so that a long export never holds up the floor. */
export async function exportResults(db: Db, workspaceId: string, request: ExportRequest): Promise<Buffer[]> {
  const tasks = await choose(db, workspaceId, request);
  const parts = [Buffer.from(resultsHeader(request.captured))];
  for (const some of chunks(tasks, 100)) {
    const lines = await readSnapshot(db, (trx) => readResults(trx, some));
    parts.push(Buffer.from(resultsRows(lines, request.captured)));
    await setImmediate();
  }
  await writeWorkspace(db, workspaceId, async (trx) => {
    const ids = (await stillCompleted(trx, tasks)).map(({ id }) => id);
    await touchTasks(trx, workspaceId, ids, { exportedAt: now() });
  });
  return parts;
}
