import type { Item, Location } from '@warehouse/core/model/catalogue';
import { codeKey } from '@warehouse/core/model/fields';
import type { TaskLine } from '@warehouse/core/model/line';
import type { Task } from '@warehouse/core/model/task';
import { newLine } from '@warehouse/core/task/add-line';
import type { LineInput } from '@warehouse/core/wire/tasks';
import { findNamed, findOrCreate } from '../catalogue/find-or-create';
import { ITEMS } from '../catalogue/items';
import { LOCATIONS } from '../catalogue/locations';
import { now } from '../clock';
import { groupBy, insertRows } from '../database/bulk';
import { newId } from '../database/ids';
import type { Db } from '../database/tables';
import { indexLines } from '../search/indexing';
import { toLineRow } from './rows';

interface Codes {
  skus: { client: string; sku: string }[];
  places: (string | null)[];
}

/** The records that some codes name. */
export interface NamedRecords {
  item(client: string, code: string): Item | undefined;
  location(code: string | null): Location | undefined;
}

/** Decides whether a code that the catalogue lacks is added to it. */
export type RecordFinder = typeof findOrCreate;

/** Leaves out a code that is unknown, or that two records share. */
export const findKnown: RecordFinder = async (...query) => {
  const named = [...(await findNamed(...query))];
  return new Map(named.flatMap(([key, [record, rival]]) => (record && !rival ? [[key, record]] : [])));
};

/** A record that was named by a barcode is then also found by its own code. */
function withOwnCodes<T>(found: Map<string, T>, codeOf: (record: T) => string): Map<string, T> {
  for (const record of [...found.values()]) found.set(codeKey(codeOf(record)), record);
  return found;
}

export async function findRecords(
  trx: Db,
  workspaceId: string,
  find: RecordFinder,
  { skus, places }: Codes,
): Promise<NamedRecords> {
  const items = new Map<string, Map<string, Item>>();
  for (const [client, own] of groupBy(skus, (named) => named.client)) {
    const codes = own.map(({ sku }) => sku);
    items.set(client, withOwnCodes(await find(trx, ITEMS, workspaceId, codes, client), ITEMS.codeOf));
  }
  const codes = places.flatMap((code) => code || []);
  const found =
    codes.length > 0 ? await find(trx, LOCATIONS, workspaceId, codes) : new Map<string, Location>();
  const locations = withOwnCodes(found, LOCATIONS.codeOf);
  return {
    item: (client, code) => items.get(client)?.get(codeKey(code)),
    location: (code) => (code ? locations.get(codeKey(code)) : undefined),
  };
}

export interface ListedLine {
  task: Pick<Task, 'id' | 'client'>;
  lineNo: number;
  input: LineInput;
}

export function codesOf(listed: { task: Pick<Task, 'client'>; input: LineInput }[]): Codes {
  return {
    skus: listed.map(({ task, input }) => ({ client: task.client, sku: input.sku })),
    places: listed.flatMap(({ input }) => [input.locationCode, input.destinationCode]),
  };
}

/** Stores lines from a list. A code takes the catalogue's spelling. */
export async function insertLines(
  trx: Db,
  workspaceId: string,
  listed: ListedLine[],
  find: RecordFinder = findOrCreate,
): Promise<TaskLine[]> {
  const records = await findRecords(trx, workspaceId, find, codesOf(listed));
  const updatedAt = now();
  const lines: TaskLine[] = [];
  const rows = listed.map(({ task, lineNo, input }) => {
    const item = records.item(task.client, input.sku);
    const location = records.location(input.locationCode);
    const destination = records.location(input.destinationCode);
    const line = newLine({ id: newId(), taskId: task.id, lineNo, updatedAt }, input);
    line.sku = item?.sku ?? line.sku;
    line.locationCode = location?.code ?? line.locationCode;
    line.destinationCode = destination?.code ?? line.destinationCode;
    lines.push(line);
    return toLineRow(line, {
      itemId: item?.id ?? '',
      locationId: location?.id ?? null,
      destinationId: destination?.id ?? null,
    });
  });
  await insertRows(trx, 'lines', rows);
  await indexLines(
    trx,
    workspaceId,
    lines.filter(({ expectedLot }) => expectedLot),
  );
  return lines;
}
