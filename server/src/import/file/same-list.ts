import type { PlannedTask } from '@warehouse/core/import/plan-import';
import { cameFrom } from '@warehouse/core/import/reconcile/reconcile';
import { MAX_CODE_LENGTH } from '@warehouse/core/model/fields';
import type { Task } from '@warehouse/core/model/task';
import { ITEMS } from '../../catalogue/items';
import { findByCodes } from '../../catalogue/queries';
import type { Db } from '../../database/tables';
import { giveWay } from '../../give-way';
import { toTask } from '../../tasks/rows';
import { findEarlierTasks, withLists } from '../earlier-tasks';

// A file with no order column goes by its name, which does not say whether the list is new.

/** What browsers and file managers add to the name of a second download or a copy. */
const COPY_MARK = /^copy of | ?\(\d+\)$|( -)? copy( ?\(?\d+\)?)?$/gi;
const MAX_LOOKALIKES = 20;

export interface EarlierList {
  /** The reference of the task that this file may be the list of. */
  earlier: string;
  /** A free reference, for when it is a new list. */
  fresh: string;
  hasSameLines: boolean;
}

/** The newest tasks that have a list's first item, and about as many lines. */
async function findLookalikes(
  db: Db,
  workspaceId: string,
  { type, client, lines }: PlannedTask,
): Promise<Task[]> {
  const [item] = (await findByCodes(db, ITEMS, workspaceId, [lines[0]!.sku], client)).values();
  if (!item) return [];
  const rows = await db
    .selectFrom('tasks')
    .selectAll()
    .where('id', 'in', db.selectFrom('lines').select('taskId').where('itemId', '=', item.id))
    .where((eb) => eb.and({ type, source: 'import' }))
    .where((eb) => eb.between('lineCount', lines.length, lines.length * 2 + 5))
    .orderBy('number', 'desc')
    .limit(MAX_LOOKALIKES)
    .execute();
  return rows.map(toTask);
}

async function findSameLines(db: Db, tasks: Task[], planned: PlannedTask): Promise<Task | undefined> {
  for (const task of tasks) {
    const [earlier] = (await withLists(db, [[task]])).flat();
    if (cameFrom(earlier!, planned)) return task;
    await giveWay();
  }
  return undefined;
}

/** `picklist`, then `picklist #2`, `picklist #3` and so on. Gives the first that is free, and the one before it. */
async function nextReference(
  db: Db,
  workspaceId: string,
  planned: PlannedTask,
): Promise<{ fresh: string; last?: string }> {
  const nth = (count: number): string =>
    count === 1 ? planned.reference : `${planned.reference.slice(0, MAX_CODE_LENGTH - 8)} #${count}`;
  for (let first = 1; ; first += 100) {
    const candidates = Array.from({ length: 100 }, (_, at) => ({ ...planned, reference: nth(first + at) }));
    const freeAt = (await findEarlierTasks(db, workspaceId, candidates)).findIndex(
      (tasks) => tasks.length === 0,
    );
    const count = first + freeAt;
    if (freeAt >= 0) return { fresh: nth(count), last: count > 1 ? nth(count - 1) : undefined };
  }
}

/** Undefined when there is nothing to ask: the list is plainly new, or it is here under this very name. */
export async function findEarlierList(
  db: Db,
  workspaceId: string,
  planned: PlannedTask,
): Promise<EarlierList | undefined> {
  const original = { ...planned, reference: planned.reference.replace(COPY_MARK, '') };
  const [sameName = [], originals = []] = await findEarlierTasks(db, workspaceId, [planned, original]);
  if (await findSameLines(db, sameName, planned)) return undefined;
  const twin = await findSameLines(db, await findLookalikes(db, workspaceId, planned), planned);
  const { fresh, last } = await nextReference(db, workspaceId, planned);
  const earlier = twin?.reference ?? last ?? originals[0]?.reference;
  return earlier ? { earlier, fresh, hasSameLines: Boolean(twin) } : undefined;
}
