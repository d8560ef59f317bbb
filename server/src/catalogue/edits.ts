import { invalid, Refusal } from '@warehouse/core/wire/refusal';
import { upsertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { indexTaskContents } from '../search/task-contents';
import { touchTasks, UNFINISHED } from '../tasks/store';
import type { CatalogueRow, Kind, Stored } from './kind';
import { findByCodes, insertRecords, readRecord } from './queries';
import { findUsers, refreshLineCodes } from './usage';

async function refuseTwin<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  record: Input & { id?: string; workspaceId: string },
): Promise<void> {
  const [twin] = (await findByCodes(trx, kind, record.workspaceId, [kind.codeOf(record)])).values();
  if (twin && twin.id !== record.id) {
    throw invalid(kind.codeField, `The ${kind.name} ${kind.codeOf(twin)} already exists`);
  }
}

export async function createRecord<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  input: Input,
): Promise<Stored<Input>> {
  await refuseTwin(trx, kind, { workspaceId, ...input });
  const [record] = await insertRecords(trx, kind, workspaceId, [input]);
  return record!;
}

/** Unfinished tasks follow the edits. Finished ones keep the codes that they were worked with. */
export async function saveEdits<Input extends object>(
  trx: Db,
  { table, links, toRow }: Kind<Input>,
  workspaceId: string,
  edits: { before: Stored<Input>; after: Stored<Input> }[],
): Promise<void> {
  const rows = edits.map(({ after }) => toRow(after));
  const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== 'id') as (keyof CatalogueRow)[];
  await upsertRows(trx, table, rows, columns);

  const users = await findUsers(
    trx,
    links,
    rows.map(({ id }) => id),
  );
  const unfinished = users.filter(({ status }) => UNFINISHED.includes(status)).map(({ id }) => id);
  await touchTasks(trx, workspaceId, unfinished);
  await refreshLineCodes(trx, unfinished);
  if (edits.some(({ before }, index) => toRow(before).searchText !== rows[index]?.searchText)) {
    await indexTaskContents(
      trx,
      workspaceId,
      users.map(({ id }) => id),
    );
  }
}

export async function updateRecord<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  id: string,
  changes: Partial<Input>,
): Promise<Stored<Input>> {
  const before = await readRecord(trx, kind, workspaceId, id);
  const after = { ...before, ...changes };
  await refuseTwin(trx, kind, after);
  await saveEdits(trx, kind, workspaceId, [{ before, after }]);
  return after;
}

export async function deleteRecord<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  id: string,
): Promise<void> {
  const record = await readRecord(trx, kind, workspaceId, id);
  const user = (await findUsers(trx, kind.links, [id])).find(({ status }) => kind.keptBy.includes(status));
  if (user)
    throw new Refusal(
      409,
      `${kind.codeOf(record)} is used by task ${user.reference}, so it cannot be deleted`,
    );
  await trx.deleteFrom(kind.table).where('id', '=', id).execute();
}
