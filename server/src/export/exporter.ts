import type { Member } from '@warehouse/core/model/member';
import type { ExportChoice } from '@warehouse/core/wire/export';
import pLimit from 'p-limit';
import { now } from '../clock';
import { chunks } from '../database/bulk';
import { newId } from '../database/ids';
import type { Db } from '../database/tables';
import { writeWorkspace } from '../database/transactions';
import { giveWay } from '../give-way';
import { touchTasks } from '../tasks/store';
import { chooseTasks, findUnchanged, type CompletedTask, type Revisions } from './completed-tasks';
import { storeFile, type FilePlan } from './files';
import { mixesClients } from './plan-files';
import type { ExportRow } from './tables';

type Planner = (tasks: CompletedTask[]) => FilePlan[] | Promise<FilePlan[]>;
type Exporter = (member: Member, choice: ExportChoice, plan: Planner) => Promise<ExportRow[]>;

function revisionsOf(tasks: CompletedTask[]): Revisions {
  return tasks.map(({ id, revision }) => [id, revision]);
}

/** Sets `exportedAt` on the tasks of stored files. It also finishes what a server that stopped left undone. */
async function markTasks(db: Db, workspaceId: string): Promise<void> {
  const files = await db
    .selectFrom('exports')
    .select(['id', 'createdAt as exportedAt', 'unmarked'])
    .where('workspaceId', '=', workspaceId)
    .where('unmarked', 'is not', null)
    .execute();
  for (const { id, exportedAt, unmarked } of files) {
    for (const revisions of chunks(JSON.parse(unmarked!) as Revisions)) {
      await writeWorkspace(db, workspaceId, async (trx) => {
        const ids = await findUnchanged(trx, revisions);
        await touchTasks(trx, workspaceId, ids, { exportedAt });
        await trx
          .insertInto('exportedTasks')
          .values(revisions.map(([taskId]) => ({ id: taskId, exportedAt })))
          .onConflict((conflict) => conflict.column('id').doUpdateSet({ exportedAt }))
          .execute();
      });
      await giveWay();
    }
    await db.updateTable('exports').set('unmarked', null).where('id', '=', id).execute();
  }
}

async function anyChanged(db: Db, tasks: CompletedTask[]): Promise<boolean> {
  for (const revisions of chunks(revisionsOf(tasks))) {
    if ((await findUnchanged(db, revisions)).length < revisions.length) return true;
    await giveWay();
  }
  return false;
}

async function writeFiles(
  db: Db,
  member: Member,
  choice: ExportChoice & { operationId: string },
  plan: Planner,
): Promise<ExportRow[]> {
  const { workspaceId, displayName } = member;
  const chosen = await chooseTasks(db, workspaceId, choice);
  const rows: ExportRow[] = [];
  for (const file of await plan(chosen)) {
    const { tasks, format } = file;
    rows.push({
      ...(await storeFile(db, file)),
      id: newId(),
      workspaceId,
      operationId: choice.operationId,
      fileNo: rows.length,
      createdAt: now(),
      createdBy: displayName,
      format,
      client: mixesClients(tasks) ? '' : (tasks[0]?.client ?? ''),
      taskCount: tasks.length,
      corrections: JSON.stringify(tasks.flatMap((task) => (task.correctsExportAt ? task.reference : []))),
      unmarked: JSON.stringify(revisionsOf(tasks)),
    });
  }
  // The lines were read with no lock, so a task that was reopened meanwhile may stand half corrected.
  return (await anyChanged(db, chosen)) ? writeFiles(db, member, choice, plan) : rows;
}

/**
 * Files are stored whole before any task is marked, so a marked task is always in a file that can be downloaded.
 * Exports run one at a time, so that two of them never take the same unexported task.
 */
export function createExporter(db: Db): Exporter {
  const oneAtATime = pLimit(1);
  return (member, { operationId = newId(), ...choice }, plan) =>
    oneAtATime(async () => {
      const { workspaceId } = member;
      await markTasks(db, workspaceId);
      const earlier = await db
        .selectFrom('exports')
        .selectAll()
        .where('workspaceId', '=', workspaceId)
        .where('operationId', '=', operationId)
        .orderBy('fileNo')
        .execute();
      if (earlier.length > 0) return earlier;

      const rows = await writeFiles(db, member, { ...choice, operationId }, plan);
      if (rows.some(({ taskCount }) => taskCount > 0)) {
        await db.insertInto('exports').values(rows).execute();
        await markTasks(db, workspaceId);
      }
      return rows;
    });
}
