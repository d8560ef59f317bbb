import { readCode } from '@warehouse/core/catalogue/named';
import { codeKey } from '@warehouse/core/model/fields';
import { invalid } from '@warehouse/core/wire/refusal';
import { sql } from 'kysely';
import type { Db } from '../database/tables';
import type { Kind, Stored } from './kind';
import { LOCATIONS } from './locations';
import { mergeSlice } from './merge';
import { findAnyByCodes, findByCodes } from './queries';
import { LINE_LINKS } from './usage';

/**
 * The records that each code names, by the code's key: the one that has it as SKU or code, or else those that
 * have it as a barcode, in any form that a scan takes. More than one is a clash.
 */
export async function findNamed<Input extends object>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  codes: string[],
  client: string = '',
): Promise<Map<string, Stored<Input>[]>> {
  const records = await findByCodes(db, kind, workspaceId, codes, client);
  const scans = [...new Set(codes)]
    .filter((code) => !records.has(codeKey(code)))
    .map((code) => ({ code, reading: readCode(code) }));
  const scanned = scans.flatMap(({ reading }) => reading.codes);
  const find = kind.finderOf(await findAnyByCodes(db, kind, workspaceId, scanned), client);
  const named = new Map(scans.map(({ code, reading }) => [codeKey(code), find(reading)]));
  for (const [key, record] of records) named.set(key, [record]);
  return named;
}

/** The one record that each code names, by the code's key. An unknown code is added, in its first spelling. */
export async function findOrCreate<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  codes: string[],
  client: string = '',
): Promise<Map<string, Stored<Input>>> {
  const named = await findNamed(trx, kind, workspaceId, codes, client);
  const records = new Map<string, Stored<Input>>();
  const lacking: Input[] = [];
  for (const code of new Set(codes)) {
    const found = named.get(codeKey(code))!;
    if (found.length > 1) {
      throw invalid(
        kind.codeField,
        `${code} is shared by ${found.map(kind.codeOf).join(' and ')}. Name one of them`,
      );
    }
    if (found[0]) records.set(codeKey(code), found[0]);
    else lacking.push(kind.fromCode(code, client));
  }
  for (const merged of await mergeSlice(trx, kind, workspaceId, lacking)) {
    if (merged.outcome === 'refused') throw invalid(merged.field, merged.message);
    records.set(codeKey(kind.codeOf(merged.record)), merged.record);
  }
  return records;
}

/** Finds again by code, or creates again, the locations that were deleted while a task was finished. */
export async function relinkLocations(trx: Db, workspaceId: string, taskId: string): Promise<void> {
  for (const { link, copy } of LINE_LINKS.filter(({ kind }) => kind === 'location')) {
    const orphans = await trx
      .selectFrom('lines')
      .leftJoin('locations', 'locations.id', link)
      .select(['lines.id', sql.ref<string>(copy).as('code')])
      .where('taskId', '=', taskId)
      .where(link, 'is not', null)
      .where('locations.id', 'is', null)
      .execute();
    const locations = await findOrCreate(
      trx,
      LOCATIONS,
      workspaceId,
      orphans.map(({ code }) => code),
    );
    for (const { id, code } of orphans) {
      await trx
        .updateTable('lines')
        .set(link, locations.get(codeKey(code))!.id)
        .where('id', '=', id)
        .execute();
    }
  }
}
