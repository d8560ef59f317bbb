import { byId } from '@warehouse/core/model/by-id';
import { naturalKey } from '@warehouse/core/model/catalogue';
import { codeKey } from '@warehouse/core/model/fields';
import { lookupKeys } from '@warehouse/core/scan/lookup-keys';
import { sql } from 'kysely';
import { isAmong } from '../database/engine';
import type { Db } from '../database/tables';
import { missing } from '../http/errors';
import type { Kind, Stored } from './kind';

/** In the order of `ids`. */
export async function findByIds<Input extends object>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  ids: string[],
): Promise<Stored<Input>[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom(kind.table)
    .selectAll()
    .where(isAmong(db, 'id', ids))
    .execute();
  const found = byId(rows.filter((row) => row.workspaceId === workspaceId).map(kind.fromRow));
  return [...new Set(ids)].flatMap((id) => found.get(id) ?? []);
}

/** The records with these keys, as `keyOf` gives them, by key. */
export async function findByKeys<Input extends object>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  keys: string[],
): Promise<Map<string, Stored<Input>>> {
  if (keys.length === 0) return new Map();
  const rows = await db
    .selectFrom(kind.table)
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where(isAmong(db, 'key', keys))
    .execute();
  return new Map(rows.map((row) => [row.key, kind.fromRow(row)]));
}

/** A client's items with these SKUs, or the locations with these codes, by `codeKey`. */
export async function findByCodes<Input extends object>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  codes: string[],
  client: string = '',
): Promise<Map<string, Stored<Input>>> {
  const keys = [...new Set(codes)].map((code) => kind.keyOf({ [kind.codeField]: code, client } as Input));
  const records = await findByKeys(db, kind, workspaceId, keys);
  return new Map([...records.values()].map((record) => [codeKey(kind.codeOf(record)), record]));
}

/** The items, of any client, and the locations that have one of these codes, in any form and in any field. */
export async function idsWithCodes(db: Db, workspaceId: string, codes: string[]): Promise<string[]> {
  if (codes.length === 0) return [];
  const rows = await db
    .selectFrom('codes')
    .select('recordId')
    .where('workspaceId', '=', workspaceId)
    .where(isAmong(db, 'key', codes.flatMap(lookupKeys)))
    .execute();
  return rows.map(({ recordId }) => recordId);
}

export async function findAnyByCodes<Input extends object>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  codes: string[],
): Promise<Stored<Input>[]> {
  return findByIds(db, kind, workspaceId, await idsWithCodes(db, workspaceId, codes));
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

/** Each client that has items, in one spelling. */
export async function listClients(db: Db, workspaceId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('items')
    .select('client')
    .distinct()
    .where('workspaceId', '=', workspaceId)
    .where('client', '<>', sql.lit(''))
    .execute();
  const clients = new Map(rows.map(({ client }) => [naturalKey(client), client]));
  return [...clients.keys()].sort().map((key) => clients.get(key)!);
}
