import type { Db } from '../database/tables';
import { writeWorkspace } from '../database/transactions';
import { giveWay } from '../give-way';
import { slicesOf } from '../slices';
import { touchTasks, UNFINISHED } from '../tasks/store';
import type { KindName } from './kind';
import { refreshLineCodes, tasksUsing } from './usage';

const EDITS_AT_ONCE = 250;
const LINES_PER_SLICE = 2_500;
/** Revising a task costs about as much as checking this many of its lines. */
const TASK_WEIGHT = 8;

async function refreshUsers(db: Db, workspaceId: string, kind: KindName, recordIds: string[]): Promise<void> {
  for await (const users of tasksUsing(db, kind, recordIds, UNFINISHED)) {
    for (const slice of slicesOf(users, ({ lineCount }) => lineCount + TASK_WEIGHT, LINES_PER_SLICE)) {
      await writeWorkspace(db, workspaceId, async (trx) => {
        // One that was finished since it was listed keeps the codes that it was worked with.
        const tasks = await trx
          .selectFrom('tasks')
          .select('id')
          .where(
            'id',
            'in',
            slice.map(({ id }) => id),
          )
          .where('status', 'in', UNFINISHED)
          .execute();
        const ids = tasks.map(({ id }) => id);
        await refreshLineCodes(trx, ids);
        await touchTasks(trx, workspaceId, ids);
      });
      await giveWay();
    }
  }
}

/**
 * Gives unfinished tasks the new codes of the items and locations that were edited, and a new revision so
 * that devices fetch them again. Any number of tasks can use one record, so this runs after the edit's own
 * transaction, in short ones. An edit stays listed until it is through, and so survives a crash.
 */
export async function refreshTasks(db: Db, workspaceId: string): Promise<void> {
  for (;;) {
    const edits = await db
      .selectFrom('pendingEdits')
      .selectAll()
      .where('workspaceId', '=', workspaceId)
      .orderBy('changeSeq')
      .limit(EDITS_AT_ONCE)
      .execute();
    const last = edits.at(-1);
    if (!last) return;
    for (const kind of ['item', 'location'] as const) {
      const ids = edits.filter((edit) => edit.kind === kind).map(({ recordId }) => recordId);
      if (ids.length > 0) await refreshUsers(db, workspaceId, kind, ids);
    }
    await writeWorkspace(db, workspaceId, (trx) =>
      trx
        .deleteFrom('pendingEdits')
        .where('workspaceId', '=', workspaceId)
        .where('changeSeq', '<=', last.changeSeq)
        .execute(),
    );
    await giveWay();
  }
}

/** Finishes what a server that stopped in the middle of `refreshTasks` left. */
export async function refreshAllWorkspaces(db: Db): Promise<void> {
  const waiting = await db.selectFrom('pendingEdits').select('workspaceId').distinct().execute();
  for (const { workspaceId } of waiting) await refreshTasks(db, workspaceId);
}
