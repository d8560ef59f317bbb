import { byId } from '@warehouse/core/model/by-id';
import type { TaskLine } from '@warehouse/core/model/line';
import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { withProgress } from '@warehouse/core/task/progress';
import { replanLines, type Replanned, type WantedLine } from '@warehouse/core/task/replan-lines';
import { now } from '../clock';
import { chunks, groupBy, idsOf, insertRows, selectEach, updateRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { indexLines, indexTasks } from '../search/indexing';
import { asDropped, findDroppedLines, findLastLineNos, keepFormerLines } from './former-lines';
import { insertLines, type ListedLine } from './new-lines';
import { findTasks } from './queries';
import { inUtc, toLine, toLineRow } from './rows';
import { revised, revisedIfChanged, updateTasks, type TaskChange } from './store';
import type { LineRow } from './tables';

/** An unfinished task with its new list, or with a part of a long one. A field that is left out stays as it is. */
export interface NewPlan extends Partial<Pick<Task, 'dueAt' | 'details' | 'lostRows'>> {
  task: Pick<Task, 'id'>;
  lines: WantedLine[];
  /** The stored lines that are no longer wanted. One that is named neither here nor in `lines` stays as it is. */
  unwantedIds: string[];
  /** The lines are more of the list that the task was created from, and so are no change to it. */
  isFirstList?: boolean;
}

interface Fitted extends Replanned {
  plan: NewPlan;
  before: Task;
  stored: TaskLine[];
  /** Kept lines that differ from what is stored, or that come back after being dropped. */
  changed: TaskLine[];
  goneIds: string[];
}

function fit(plan: NewPlan, before: Task, rows: LineRow[], former: LineRow[]): Fitted {
  const stored = rows.map(toLine);
  const storedById = byId(stored);
  const dropped = former.map(asDropped);
  const { kept, ids } = replanLines(before.type, { stored, dropped }, plan.lines);
  const keptById = byId(kept);
  const changed = kept.filter((line) => line !== storedById.get(line.id));
  return {
    plan,
    before,
    stored,
    kept,
    ids,
    changed,
    goneIds: idsOf(stored).filter((id) => !keptById.has(id)),
  };
}

function changeOf({ plan, before, stored, kept, changed, goneIds }: Fitted, added: TaskLine[]): TaskChange {
  const { dueAt = before.dueAt, details = before.details, lostRows = before.lostRows } = plan;
  const task = { ...before, dueAt: inUtc(dueAt), details, lostRows };
  if (changed.length + goneIds.length + added.length === 0)
    return { before, after: revisedIfChanged(before, task) };
  return {
    before,
    after: revised({
      ...withProgress(task, stored, [...kept, ...added]),
      replannedAt: plan.isFirstList ? before.replannedAt : now(),
    }),
  };
}

/** The lines that plans name, the added lines that a new one can take over, and the rests that were split from either. */
async function findAffectedRows(trx: Db, plans: NewPlan[]): Promise<LineRow[]> {
  const lines = trx.selectFrom('lines').selectAll();
  const named = await selectEach(
    plans.flatMap((plan) => [...plan.lines.flatMap(({ id }) => id ?? []), ...plan.unwantedIds]),
    (ids) => lines.where('id', 'in', ids).execute(),
  );
  const added = await selectEach(
    plans.map(({ task }) => task.id),
    (ids) => lines.where('taskId', 'in', ids).where('added', '=', 1).orderBy('lineNo').execute(),
  );
  const rows = byId([...named, ...added]);
  return [...rows.values()].filter(({ splitFromId }) => !splitFromId || rows.has(splitFromId));
}

/** Gives tasks a changed list, keeping confirmed work. Gives the id of each line, in input order. */
export async function replanTasks(trx: Db, { workspaceId }: Member, plans: NewPlan[]): Promise<string[][]> {
  const taskIds = plans.map(({ task }) => task.id);
  const tasks = byId(await findTasks(trx, workspaceId, taskIds));
  const rows = await findAffectedRows(trx, plans);
  const former = await findDroppedLines(
    trx,
    plans.flatMap(({ task, lines }) => (lines.every(({ id }) => id) ? [] : task.id)),
  );
  const lastLineNos = await findLastLineNos(trx, taskIds);
  const rowsOf = groupBy(rows, ({ taskId }) => taskId);
  const formerOf = groupBy(former, ({ taskId }) => taskId);
  const fitted = plans.map((plan) => {
    const { id } = plan.task;
    return fit(plan, tasks.get(id)!, rowsOf.get(id) ?? [], formerOf.get(id) ?? []);
  });

  const [storedRows, formerRows] = [byId(rows), byId(former)];
  const changed = fitted.flatMap((task) => task.changed);
  const goneIds = fitted.flatMap((task) => task.goneIds);
  const returning = changed.filter(({ id }) => !storedRows.has(id));
  const updates = changed.flatMap((line) => {
    const before = storedRows.get(line.id);
    return before ? { before, after: toLineRow(line, before) } : [];
  });
  await keepFormerLines(
    trx,
    [...idsOf(changed), ...goneIds].flatMap((id) => storedRows.get(id) ?? []),
  );
  for (const ids of chunks(goneIds)) await trx.deleteFrom('lines').where('id', 'in', ids).execute();
  await updateRows(trx, 'lines', updates);
  await insertRows(
    trx,
    'lines',
    returning.map((line) => toLineRow(line, formerRows.get(line.id)!)),
  );
  await indexLines(trx, workspaceId, returning);

  const listed = fitted.flatMap(({ plan, before: task, ids }): ListedLine[] => {
    const last = lastLineNos.get(task.id) ?? 0;
    const inputs = plan.lines.filter((_, index) => ids[index] === null);
    return inputs.map((input, index) => ({ task, lineNo: last + index + 1, input }));
  });
  const addedTo = groupBy(await insertLines(trx, workspaceId, listed), ({ taskId }) => taskId);

  const changes = fitted
    .map((task) => changeOf(task, addedTo.get(task.before.id) ?? []))
    .filter(({ before, after }) => before !== after);
  if (changes.length > 0) await updateTasks(trx, workspaceId, changes);
  await indexTasks(
    trx,
    changes.map(({ after }) => after),
  );

  return fitted.map(({ before, ids }) => {
    const addedIds = idsOf(addedTo.get(before.id) ?? []).reverse();
    return ids.map((id) => id ?? addedIds.pop()!);
  });
}
