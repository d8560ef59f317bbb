import type { Item, Location } from '@warehouse/core/model/catalogue';
import type { TaskLine } from '@warehouse/core/model/line';
import type { Member } from '@warehouse/core/model/member';
import type { Task, TaskDetail } from '@warehouse/core/model/task';
import { workingOrder } from '@warehouse/core/task/working-order';
import { ITEMS } from '../catalogue/items';
import { LOCATIONS } from '../catalogue/locations';
import { findByIds } from '../catalogue/queries';
import type { Db } from '../database/tables';
import { giveWay } from '../give-way';
import { slicesOf } from '../slices';
import { findLineRows } from './queries';
import { toLine } from './rows';
import type { LineRow } from './tables';
import { lineFor, taskFor } from './visibility';

const CHARACTERS_PER_SLICE = 300_000;
const CHARACTERS_PER_LINE = 200;

export interface StoredTask {
  task: Task;
  rows: LineRow[];
  items: Item[];
  locations: Location[];
}

export async function readWhole(trx: Db, task: Task): Promise<StoredTask> {
  const rows = await findLineRows(trx, [task.id]);
  const itemIds = rows.map((row) => row.itemId);
  const locationIds = rows
    .flatMap((row) => [row.locationId, row.destinationId])
    .filter((used) => used !== null);
  const items = await findByIds(trx, ITEMS, task.workspaceId, itemIds);
  const locations = await findByIds(trx, LOCATIONS, task.workspaceId, locationIds);
  return { task, rows, items, locations };
}

/** The whole task, as the member may see it. It can hold a million serials, so call this after the transaction. */
export async function detailFor(
  member: Member,
  { task, rows, items, locations }: StoredTask,
): Promise<TaskDetail> {
  const sizeOf = (row: LineRow): number =>
    CHARACTERS_PER_LINE + row.serials.length + row.containers.length + row.conflicts.length;
  const lines: TaskLine[] = [];
  for (const slice of slicesOf(rows, sizeOf, CHARACTERS_PER_SLICE)) {
    if (slice.length < rows.length) await giveWay();
    for (const row of slice) lines.push(lineFor(member, task, toLine(row)));
  }
  return { ...taskFor(member, task), lines: workingOrder(task.type, lines, locations), items, locations };
}
