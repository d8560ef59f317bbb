import { codeKey } from '@warehouse/core/model/fields';
import { lookupKeys } from '@warehouse/core/scan/lookup-keys';
import { MAX_CLASHES, type Clash } from '@warehouse/core/wire/catalogue';
import { chunks, groupBy } from '../database/bulk';
import type { Db } from '../database/tables';
import { ITEMS } from './items';
import type { Kind, Stored } from './kind';
import { LOCATIONS } from './locations';
import { findAnyByCodes } from './queries';

async function findShared<Input extends object>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  keys: string[],
): Promise<{ code: string; records: Stored<Input>[] }[]> {
  const uses = (await findAnyByCodes(db, kind, workspaceId, keys)).flatMap((record) =>
    kind.codesOf(record).flatMap(({ code }) => lookupKeys(code).map((key) => ({ key, code, record }))),
  );
  const groups = groupBy(
    uses.filter(({ key }) => keys.includes(key)),
    ({ key, record }) => `${key}\0${codeKey(kind.clientOf(record))}`,
  );
  return [...groups.values()]
    .map((group) => ({
      code: group[0]!.code,
      records: [...new Set(group.map(({ record }) => record))].slice(0, MAX_CLASHES),
    }))
    .filter(({ records }) => records.length > 1);
}

/** No new clash can be stored, so only the codes that were shared at the upgrade to format 2 are looked at. */
export async function listClashes(db: Db, workspaceId: string): Promise<Clash[]> {
  const rows = await db
    .selectFrom('clashes')
    .select('key')
    .where('workspaceId', '=', workspaceId)
    .orderBy('key')
    .execute();
  const clashes: Clash[] = [];
  for (const keys of chunks(
    rows.map(({ key }) => key),
    MAX_CLASHES,
  )) {
    if (clashes.length >= MAX_CLASHES) break;
    for (const { code, records } of await findShared(db, ITEMS, workspaceId, keys)) {
      clashes.push({ code, items: records, locations: [] });
    }
    for (const { code, records } of await findShared(db, LOCATIONS, workspaceId, keys)) {
      clashes.push({ code, items: [], locations: records });
    }
  }
  return clashes.slice(0, MAX_CLASHES);
}
