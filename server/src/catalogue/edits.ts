import { codesNotIn } from '@warehouse/core/catalogue/codes';
import { mergeEdit } from '@warehouse/core/catalogue/merge-edit';
import { codeKey } from '@warehouse/core/model/fields';
import type { Link } from '@warehouse/core/model/task';
import { invalid, Refusal } from '@warehouse/core/wire/refusal';
import { deepEqual } from 'fast-equals';
import { insertRows } from '../database/bulk';
import { newId } from '../database/ids';
import type { Db } from '../database/tables';
import { refusalOf } from '../http/json';
import { CodeHolders } from './code-holders';
import { ITEMS } from './items';
import type { Kind, Stored } from './kind';
import { findByCodes, findByKeys, readRecord } from './queries';
import { removeRecord, saveRecords, type RecordChange } from './store';
import { tasksUsing } from './usage';

async function checkAndSave<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  { before, record }: RecordChange<Input>,
): Promise<Stored<Input>> {
  const { workspaceId } = record;
  const [twin] = (await findByKeys(trx, kind, workspaceId, [kind.keyOf(record)])).values();
  if (twin && twin.id !== record.id) {
    throw invalid(kind.codeField, `The ${kind.name} ${kind.codeOf(twin)} already exists`);
  }
  const holders = new CodeHolders(kind, workspaceId);
  await holders.load(
    trx,
    kind.codesOf(record).map(({ code }) => code),
  );
  const fault = holders.claim(record, before);
  if (fault) throw invalid(fault.path, fault.message);
  await saveRecords(trx, kind, workspaceId, [{ before, record }]);
  return record;
}

async function refuseIfUsed<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  record: Stored<Input>,
  consequence: string,
): Promise<void> {
  for await (const [user] of tasksUsing(trx, kind.name, [record.id], kind.keptBy)) {
    if (user)
      throw new Refusal(409, `${kind.codeOf(record)} is used by task ${user.reference}, so ${consequence}`);
  }
}

export function createRecord<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  input: Input,
): Promise<Stored<Input>> {
  return checkAndSave(trx, kind, { record: { id: newId(), workspaceId, ...input } });
}

export interface Edit<Input> {
  changes: Partial<Input>;
  /** The record as the editor opened it. What others have changed since is then kept. */
  base?: Input;
}

function applyEdit<Input extends object>(
  kind: Kind<Input>,
  stored: Stored<Input>,
  { changes, base }: Edit<Input>,
): Stored<Input> {
  if (!base) return { ...stored, ...changes };
  const { merged, conflicts } = mergeEdit(base, { ...base, ...changes }, stored);
  if (conflicts.length > 0) {
    throw new Refusal(409, `Someone else changed this ${kind.name} meanwhile: ${conflicts.join(', ')}`);
  }
  return { ...stored, ...merged };
}

/** After the commit, call `refreshTasks`. */
export async function updateRecord<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  id: string,
  edit: Edit<Input>,
): Promise<Stored<Input>> {
  const before = await readRecord(trx, kind, workspaceId, id);
  const record = applyEdit(kind, before, edit);
  if (deepEqual(before, record)) return before;
  if (codeKey(kind.clientOf(before)) !== codeKey(kind.clientOf(record))) {
    await refuseIfUsed(trx, kind, before, 'its client cannot change');
  }
  const removals = codesNotIn(kind.codesOf(before), kind.codesOf(record))
    .filter(({ field }) => field !== kind.codeField)
    .map(({ field, code }) => ({ recordId: id, field, barcode: code }));
  await insertRows(trx, 'removedBarcodes', removals);
  return checkAndSave(trx, kind, { before, record });
}

export async function deleteRecord<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  id: string,
): Promise<void> {
  const record = await readRecord(trx, kind, workspaceId, id);
  await refuseIfUsed(trx, kind, record, 'it cannot be deleted');
  await removeRecord(trx, kind, record);
}

/** Gives an item the barcode or pack that a supervisor approved. After the commit, call `refreshTasks`. */
export async function addLink(
  trx: Db,
  workspaceId: string,
  client: string,
  { sku, barcode, units }: Link,
): Promise<void> {
  const [item] = (await findByCodes(trx, ITEMS, workspaceId, [sku], client)).values();
  if (!item) throw invalid('sku', `The item ${sku} no longer exists`);
  const entry = units === 1 ? { barcodes: [barcode] } : { packs: [{ barcode, units }] };
  // Unlike a file, a supervisor's approval brings back a barcode that was once removed.
  const linked = ITEMS.schemas.input.safeParse(
    ITEMS.merge(item, entry, { overwrite: true, admits: () => true }),
  );
  if (linked.error) throw refusalOf(linked.error);
  await updateRecord(trx, ITEMS, workspaceId, item.id, { changes: linked.data });
}
