import { ownColumns } from '@warehouse/core/export/own-columns';
import { standardColumns } from '@warehouse/core/export/standard-columns';
import type { Table } from '@warehouse/core/export/table';
import type { CsvRequest, ExportSetup } from '@warehouse/core/wire/export';
import { groupBy, idsOf } from '../database/bulk';
import type { Db } from '../database/tables';
import { giveWay } from '../give-way';
import { runsOfLines, tasksWith, type CompletedTask } from './completed-tasks';
import type { FilePlan } from './files';

/** A workbook is built in memory, so a longer export becomes several. */
const LINES_A_WORKBOOK = 20_000;

export function mixesClients(tasks: readonly CompletedTask[]): boolean {
  return tasks.some(({ client }) => client !== tasks[0]?.client);
}

/** One CSV file in the standard columns, even of no tasks. */
export function planCsv(tasks: CompletedTask[], { captured, lots }: CsvRequest): FilePlan[] {
  return [
    {
      tasks,
      table: standardColumns({ captured, lots, client: mixesClients(tasks) }),
      format: 'csv',
      layoutId: null,
    },
  ];
}

/** The layout of each task that came from one of these, by the task's id. */
async function findLayouts(
  db: Db,
  tasks: CompletedTask[],
  layoutIds: string[],
): Promise<Map<string, string>> {
  const layouts = new Map<string, string>();
  for (const run of layoutIds.length > 0 ? runsOfLines(tasks, 2_000) : []) {
    const rows = await db
      .selectFrom('lines')
      .innerJoin('fileRows', 'lineId', 'lines.id')
      .select(['lines.taskId', 'layoutId'])
      .distinct()
      .where('lines.taskId', 'in', idsOf(run))
      .execute();
    for (const { taskId, layoutId } of rows) if (layoutIds.includes(layoutId)) layouts.set(taskId, layoutId);
    await giveWay();
  }
  return layouts;
}

async function tableFor(
  db: Db,
  setup: ExportSetup,
  tasks: CompletedTask[],
  layoutId: string | null,
): Promise<Table> {
  const lots = (await tasksWith(db, 'lots', tasks)).size > 0;
  const layout = setup.layouts.find(({ id }) => id === layoutId);
  if (!layout) return standardColumns({ lots: lots && setup.lots, client: mixesClients(tasks) });
  const serial = (await tasksWith(db, 'serials', tasks)).size > 0;
  return ownColumns(layout, setup.ownColumns[layout.id]!, {
    quantity: true,
    lot: lots,
    expiry: lots,
    serial,
  });
}

/** A file for each set of columns that the workspace's settings give these tasks. */
export async function planFiles(
  db: Db,
  setup: ExportSetup,
  tasks: CompletedTask[],
  byClient = false,
): Promise<FilePlan[]> {
  const { format } = setup;
  const layouts = await findLayouts(db, tasks, Object.keys(setup.ownColumns));
  const plans: FilePlan[] = [];
  for (const group of groupBy(
    tasks,
    ({ id, client }) => `${layouts.get(id)} ${byClient && client}`,
  ).values()) {
    const layoutId = layouts.get(group[0]!.id) ?? null;
    const table = await tableFor(db, setup, group, layoutId);
    const files = format === 'xlsx' ? runsOfLines(group, LINES_A_WORKBOOK) : [group];
    plans.push(...files.map((some) => ({ tasks: some, table, format, layoutId })));
  }
  return plans;
}
