import { codeKey } from '@warehouse/core/model/fields';
import { insertRows, selectEach } from '../database/bulk';
import { holdsText, type Engine } from '../database/engine';
import { newId } from '../database/ids';
import type { Db } from '../database/tables';
import { missing } from '../http/errors';
import { termsOf } from '../search/text';
import type { Kind, Stored } from './kind';

const PAGE_SIZE = 100;
/** Up to this many matches are sorted. With more, walking the list in order finds a page sooner. */
const FEW_MATCHES = 500;

export async function findByIds<Input extends object>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  ids: string[],
): Promise<Stored<Input>[]> {
  const rows = await selectEach(ids, (some) =>
    db.selectFrom(kind.table).selectAll().where('id', 'in', some).execute(),
  );
  return rows.filter((row) => row.workspaceId === workspaceId).map(kind.fromRow);
}

export function byCodeKey<Input extends object>(
  kind: Kind<Input>,
  records: Stored<Input>[],
): Map<string, Stored<Input>> {
  return new Map(records.map((record) => [codeKey(kind.codeOf(record)), record]));
}

/** The records that have these codes, by their codes' keys. */
export async function findByCodes<Input extends object>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  codes: string[],
): Promise<Map<string, Stored<Input>>> {
  const rows = await selectEach(codes.map(codeKey), (keys) =>
    db
      .selectFrom(kind.table)
      .selectAll()
      .where('workspaceId', '=', workspaceId)
      .where('key', 'in', keys)
      .execute(),
  );
  return byCodeKey(kind, rows.map(kind.fromRow));
}

export async function insertRecords<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  inputs: Input[],
): Promise<Stored<Input>[]> {
  const records = inputs.map((input) => ({ id: newId(), workspaceId, ...input }));
  await insertRows(trx, kind.table, records.map(kind.toRow));
  return records;
}

/** As `findByCodes`, after adding the codes that the catalogue lacks, each in its first spelling. */
export async function findOrCreate<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  codes: string[],
): Promise<Map<string, Stored<Input>>> {
  const records = await findByCodes(trx, kind, workspaceId, codes);
  const lacking = new Map<string, Input>();
  for (const code of codes) {
    const key = codeKey(code);
    if (!records.has(key) && !lacking.has(key)) lacking.set(key, kind.fromCode(code));
  }
  const added = await insertRecords(trx, kind, workspaceId, [...lacking.values()]);
  return byCodeKey(kind, [...records.values(), ...added]);
}

export async function readRecord<Input extends object>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  id: string,
): Promise<Stored<Input>> {
  const [record] = await findByIds(db, kind, workspaceId, [id]);
  if (!record) throw missing(kind.name);
  return record;
}

export async function readPage<Input extends object>(
  { db, findText }: Engine,
  { table, fromRow }: Kind<Input>,
  workspaceId: string,
  { q, after }: { q: string; after: string },
): Promise<{ records: Stored<Input>[]; next: string | null }> {
  const following = db.selectFrom(table).selectAll().where('key', '>', after);
  let query = following.where('workspaceId', '=', workspaceId);
  const { part, products } = termsOf(q);
  if (part) {
    const terms = [part, ...products];
    const found = terms.map((term) => findText({ table, term, workspaceId, limit: FEW_MATCHES }));
    const ids = (await Promise.all(found)).flat();
    if (ids.length === 0) return { records: [], next: null };
    query =
      ids.length < FEW_MATCHES
        ? following.where('id', 'in', ids)
        : query.where((eb) => eb.or(terms.map((term) => holdsText(term))));
  }
  const rows = await query
    .orderBy('key')
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows.splice(PAGE_SIZE).length > 0 ? rows.at(-1) : undefined;
  return { records: rows.map(fromRow), next: last?.key ?? null };
}
