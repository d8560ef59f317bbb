import { lookupKeys } from '@warehouse/core/scan/lookup-keys';
import { insertRows, upsertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { reserve } from '../database/transactions';
import type { CatalogueRow, Kind, Stored } from './kind';

// Every write to an item or a location is here, so that its codes stay indexed and it reaches the devices.

export interface RecordChange<Input> {
  /** Absent for a new record. */
  before?: Stored<Input>;
  record: Stored<Input>;
}

function keysOf<Input extends object>(kind: Kind<Input>, record?: Input): Set<string> {
  return new Set(record ? kind.codesOf(record).flatMap(({ code }) => lookupKeys(code)) : []);
}

async function deleteCodes(trx: Db, { id, workspaceId }: Stored<object>, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await trx
    .deleteFrom('codes')
    .where('workspaceId', '=', workspaceId)
    .where('key', 'in', keys)
    .where('recordId', '=', id)
    .execute();
}

async function noteFormerCode<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  record: Stored<Input>,
  deleted: boolean,
): Promise<void> {
  const { id: recordId, workspaceId } = record;
  const changeSeq = await reserve(trx, workspaceId, 'changeSeq', 1);
  await insertRows(trx, 'formerCodes', [
    {
      workspaceId,
      changeSeq,
      kind: kind.name,
      recordId,
      code: kind.codeOf(record),
      deleted: Number(deleted),
    },
  ]);
}

/** Stores new and edited records, each given once. After the commit, `refreshTasks` takes edits to the tasks. */
export async function saveRecords<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  changes: RecordChange<Input>[],
): Promise<void> {
  if (changes.length === 0) return;
  const first = await reserve(trx, workspaceId, 'changeSeq', changes.length);
  const rows = changes.map(({ record }, index) => kind.toRow(record, first + index));
  const columns = Object.keys(rows[0]!).filter((column) => column !== 'id') as (keyof CatalogueRow)[];
  await upsertRows(trx, kind.table, rows, columns);

  const codes = [];
  const edits = [];
  for (const [index, { before, record }] of changes.entries()) {
    const [had, has] = [keysOf(kind, before), keysOf(kind, record)];
    for (const key of has) if (!had.has(key)) codes.push({ workspaceId, key, recordId: record.id });
    if (!before) continue;
    edits.push({ workspaceId, changeSeq: first + index, kind: kind.name, recordId: record.id });
    await deleteCodes(
      trx,
      record,
      [...had].filter((key) => !has.has(key)),
    );
    if (kind.codeOf(before) !== kind.codeOf(record)) await noteFormerCode(trx, kind, before, false);
  }
  await insertRows(trx, 'codes', codes);
  await insertRows(trx, 'pendingEdits', edits);
}

export async function removeRecord<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  record: Stored<Input>,
): Promise<void> {
  await trx.deleteFrom(kind.table).where('id', '=', record.id).execute();
  await trx.deleteFrom('removedBarcodes').where('recordId', '=', record.id).execute();
  await deleteCodes(trx, record, [...keysOf(kind, record)]);
  await noteFormerCode(trx, kind, record, true);
}
