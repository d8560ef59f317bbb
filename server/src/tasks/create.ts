import type { Item, Location } from '@warehouse/core/model/catalogue';
import { codeKey } from '@warehouse/core/model/fields';
import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import type { LineInput, TaskInput } from '@warehouse/core/wire/tasks';
import { findOrCreate } from '../catalogue/queries';
import { now } from '../clock';
import { insertRows } from '../database/bulk';
import { newId } from '../database/ids';
import type { Db } from '../database/tables';
import type { LineRow } from './tables';
import { reserve } from '../database/transactions';
import { ITEMS } from '../catalogue/items';
import { LOCATIONS } from '../catalogue/locations';
import { indexTaskContents } from '../search/task-contents';
import { saveTasks } from './store';

/** The SKU of each line, and the locations and destinations that the lines name. */
export function codesOf(tasks: { lines: LineInput[] }[]): { skus: string[]; places: string[] } {
  const lines = tasks.flatMap((task) => task.lines);
  return {
    skus: lines.map(({ sku }) => sku),
    places: lines.flatMap((line) => [line.locationCode, line.destinationCode ?? '']).filter(Boolean),
  };
}

/** The records that some lines name, by their codes' keys. */
interface Catalogue {
  items: Map<string, Item>;
  locations: Map<string, Location>;
}

/** Adds the codes that the catalogue lacks. */
export async function catalogueFor(trx: Db, workspaceId: string, task: TaskInput): Promise<Catalogue> {
  const { skus, places } = codesOf([task]);
  return {
    items: await findOrCreate(trx, ITEMS, workspaceId, skus),
    locations: await findOrCreate(trx, LOCATIONS, workspaceId, places),
  };
}

/** Gives tasks their lines. A code takes the catalogue's spelling. */
export async function addLines(
  trx: Db,
  workspaceId: string,
  tasks: { id: string; lines: LineInput[] }[],
  { items, locations }: Catalogue,
): Promise<void> {
  const updatedAt = now();

  function toRow(taskId: string, line: LineInput, lineNo: number): LineRow {
    const item = items.get(codeKey(line.sku))!;
    const location = locations.get(codeKey(line.locationCode));
    const destination = locations.get(codeKey(line.destinationCode ?? ''));
    return {
      id: newId(),
      taskId,
      lineNo,
      itemId: item.id,
      sku: item.sku,
      locationId: location?.id ?? null,
      locationCode: location?.code ?? '',
      destinationId: destination?.id ?? null,
      destinationCode: destination?.code ?? null,
      expectedQty: line.expectedQty,
      plannedDestinationCode: null,
      expectedLot: line.expectedLot ?? null,
      added: 0,
      splitFromId: null,
      confirmedQty: 0,
      lots: '[]',
      containers: '[]',
      status: 'pending',
      exceptionReason: null,
      serials: '[]',
      capturedText: '[]',
      scannedBy: null,
      scannedByName: null,
      updatedAt,
      operationId: null,
      conflicts: '[]',
    };
  }

  const rows = tasks.flatMap(({ id, lines }) => lines.map((line, index) => toRow(id, line, index + 1)));
  await insertRows(trx, 'lines', rows);
  await indexTaskContents(
    trx,
    workspaceId,
    tasks.map(({ id }) => id),
  );
}

/** Imported tasks are open, and tasks made by hand are drafts. Gives their ids. */
export async function createTasks(
  trx: Db,
  { uid, workspaceId }: Member,
  source: Task['source'],
  inputs: (TaskInput & { lostRows?: number[] })[],
  catalogue: Catalogue,
): Promise<string[]> {
  const firstNumber = await reserve(trx, workspaceId, 'lastTaskNumber', inputs.length);
  const createdAt = now();
  const identified = inputs.map((input) => ({ id: newId(), ...input }));
  const tasks = identified.map(({ id, type, reference, lines, lostRows = [], ...input }, index): Task => ({
    id,
    workspaceId,
    type,
    reference,
    status: source === 'import' ? 'open' : 'draft',
    assigneeUid: null,
    assigneeName: null,
    createdBy: uid,
    createdAt,
    startedAt: null,
    completedAt: null,
    exportedAt: null,
    source,
    number: firstNumber + index,
    revision: 1,
    lineCount: lines.length,
    finishedCount: 0,
    lostRows,
    client: input.client ?? '',
    dueAt: input.dueAt ?? null,
    publishedAt: source === 'import' ? createdAt : null,
    workedAt: null,
    onHold: false,
    hidesExpected: input.hidesExpected ?? false,
    exceptionCount: 0,
    followsId: null,
    tote: null,
    details: [],
    links: [],
    takenFrom: [],
    replannedAt: null,
  }));
  await saveTasks(trx, workspaceId, tasks);
  await addLines(trx, workspaceId, identified, catalogue);
  return tasks.map(({ id }) => id);
}
