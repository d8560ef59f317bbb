import { withDetails } from '@warehouse/core/import/details';
import { type ImportPlan, planImport, type PlannedTask } from '@warehouse/core/import/plan-import';
import { planList } from '@warehouse/core/import/plan-list';
import { outcomeOf, previewOf } from '@warehouse/core/import/reconcile/describe';
import { changesAnything, decide } from '@warehouse/core/import/reconcile/reconcile';
import type { Approvals, CellRules, ExistingTask, ImportRow } from '@warehouse/core/wire/import';
import type { TaskPreview } from '@warehouse/core/wire/import-preview';
import { ITEMS } from '../catalogue/items';
import { LOCATIONS } from '../catalogue/locations';
import { chunks } from '../database/bulk';
import type { Db } from '../database/tables';
import { giveWay } from '../give-way';
import { slicesOf } from '../slices';
import { checkRecords } from './check-records';
import { findEarlierTasks, withLists } from './earlier-tasks';
import type { FileReading } from './file/read-file';
import { paced } from './paced';

const LINES_READ_AT_ONCE = 2_000;

export interface ReviewedTask {
  planned: PlannedTask;
  /** Those of the stored tasks that it is held against. */
  storedLines: number;
  preview: TaskPreview;
  /** The result, for a task that the import leaves alone. Null when there is something to store. */
  outcome: ExistingTask[] | null;
  /** The file's rows that become lines. */
  usedRows: number[];
}

/** What an import would do, found without changing anything. It has only the items and locations to store. */
export interface Review extends Omit<ImportPlan, 'tasks'> {
  tasks: ReviewedTask[];
  /** A list's values replace ours. A file of tasks only fills gaps. */
  overwrite: boolean;
}

async function reviewTasks(
  db: Db,
  workspaceId: string,
  tasks: PlannedTask[],
  approvals: Approvals,
): Promise<ReviewedTask[]> {
  const reviewed: ReviewedTask[] = [];
  for (const some of chunks(tasks)) {
    const weighed = (await findEarlierTasks(db, workspaceId, some)).map((earlier, at) => ({
      earlier,
      planned: some[at]!,
      storedLines: earlier.reduce((sum, { lineCount }) => sum + lineCount, 0),
    }));
    for (const slice of slicesOf(weighed, ({ storedLines }) => storedLines, LINES_READ_AT_ONCE)) {
      const lists = await withLists(
        db,
        slice.map(({ earlier }) => earlier),
      );
      slice.forEach(({ planned, storedLines }, at) => {
        const decision = decide(planned, lists[at]!, approvals);
        reviewed.push({
          planned,
          storedLines,
          preview: previewOf(decision),
          outcome: changesAnything(decision) ? null : outcomeOf(decision),
          usedRows: (decision.create ?? decision.update)?.lines.flatMap(({ row }) => row ?? []) ?? [],
        });
      });
      await giveWay();
    }
  }
  return reviewed;
}

export async function reviewRows(
  db: Db,
  workspaceId: string,
  { rows, rules, file }: { rows: ImportRow[]; rules: CellRules; file?: FileReading },
  approvals: Approvals,
): Promise<Review> {
  let plan = await paced(planImport(rows, rules));
  const locations = await checkRecords(db, LOCATIONS, workspaceId, plan.locations);
  const refused = new Map(locations.errors.map((error) => [error.row, error]));
  const items = await checkRecords(
    db,
    ITEMS,
    workspaceId,
    plan.items.filter(({ row }) => !refused.has(row)),
  );
  for (const error of items.errors) refused.set(error.row, error);
  if (refused.size > 0) plan = await paced(planImport(rows, rules, refused));

  const tasks = await reviewTasks(
    db,
    workspaceId,
    file?.mapping.shown ? withDetails(plan.tasks, file.table, file.mapping.shown) : plan.tasks,
    approvals,
  );
  const used = new Set(tasks.flatMap(({ usedRows }) => usedRows));
  return {
    tasks,
    items: items.toStore(used, refused),
    locations: locations.toStore(used, refused),
    errors: plan.errors,
    overwrite: false,
  };
}

/** A list needs no check beforehand: no task depends on its rows, and storing one reports its clash. */
export async function reviewFile(
  db: Db,
  workspaceId: string,
  file: FileReading,
  approvals: Approvals,
): Promise<Review> {
  const { rows, mapping } = file;
  if (mapping.kind === 'tasks') return reviewRows(db, workspaceId, { rows, rules: mapping, file }, approvals);
  return { ...(await paced(planList(mapping.kind, rows, mapping))), tasks: [], overwrite: true };
}
