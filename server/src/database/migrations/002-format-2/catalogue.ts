import { itemKey, naturalKey } from '@warehouse/core/model/catalogue';
import { lookupKeys } from '@warehouse/core/scan/lookup-keys';
import { lineText, taskText } from '@warehouse/core/search/search-text';
import { sql, type Kysely } from 'kysely';
import { chunks } from '../../bulk';
import type { Upgrade } from './upgrade';

type Row = Record<string, string>;

async function insert({ db }: Upgrade, table: string, rows: Row[]): Promise<void> {
  for (const some of chunks(rows))
    await (db as Kysely<Record<string, Row>>).insertInto(table).values(some).execute();
}

/** Reads a table a page at a time, in the order in which its rows were made. */
async function* pagesOf<T extends { id: string }>({ db }: Upgrade, select: string): AsyncGenerator<T[]> {
  for (let after = ''; ;) {
    const { rows } =
      await sql<T>`select * from (${sql.raw(select)}) as page where id > ${after} order by id limit 1000`.execute(
        db,
      );
    if (rows.length === 0) return;
    yield rows;
    after = rows.at(-1)!.id;
  }
}

function dropTextIndex({ engine }: Upgrade, table: string): string[] {
  if (engine === 'postgres') return [`drop index "${table}Index"`];
  const triggers = ['Added', 'Removed', 'Changed'].map((event) => `drop trigger "${table}${event}"`);
  return [...triggers, `drop table "${table}Trigrams"`, `drop table "${table}Index"`];
}

/** Its rows are replaced and never updated, so `seq` tells which was written last. */
function textTable({ engine, text, serial }: Upgrade, table: string, owner: string): string[] {
  const index = `"${table}Index"`;
  const create = `create table "${table}" (
    seq ${serial}, id ${text} not null unique references ${owner} (id) on delete cascade,
    "taskId" ${text} not null, "workspaceId" ${text} not null, "searchText" ${text} not null)`;
  if (engine === 'postgres') {
    // With `fastupdate`, every search would read through all the rows that wait to enter the index.
    return [
      create,
      `create index ${index} on "${table}" using gin ("searchText" gin_trgm_ops) with (fastupdate = off)`,
    ];
  }
  return [
    create,
    `create virtual table ${index} using fts5 (
      "searchText", content = '${table}', content_rowid = 'seq', columnsize = 0, tokenize = 'trigram case_sensitive 1')`,
    `create virtual table "${table}Trigrams" using fts5vocab (${index}, instance)`,
    `create trigger "${table}Added" after insert on "${table}" begin
      insert into ${index} (rowid, "searchText") values (new.seq, new."searchText"); end`,
    `create trigger "${table}Removed" after delete on "${table}" begin
      insert into ${index} (${index}, rowid, "searchText") values ('delete', old.seq, old."searchText"); end`,
  ];
}

function tables(upgrade: Upgrade): string[] {
  const { engine, text } = upgrade;
  const workspace = `"workspaceId" ${text} not null`;
  const change = `${workspace}, "changeSeq" bigint not null, kind ${text} not null, "recordId" ${text} not null`;
  return [
    ...['items', 'locations', 'tasks', 'taskContents'].flatMap((table) => dropTextIndex(upgrade, table)),
    ...['items', 'locations', 'tasks'].map((table) => `alter table ${table} drop column "searchText"`),
    `drop table "taskContents"`,
    ...textTable(upgrade, 'taskTexts', 'tasks'),
    ...textTable(upgrade, 'lineTexts', 'lines'),

    `alter table items add column client ${text} not null default ''`,
    `alter table items add column packs ${text} not null default '[]'`,
    `create index "itemsByClient" on items ("workspaceId", client) where client <> ''`,
    // What is already there takes distinct change numbers below zero, so that the tasks' cursors stay as they are.
    ...['items', 'locations'].flatMap((table, offset) => [
      `alter table ${table} add column "changeSeq" bigint not null default 0`,
      // A capital keeps each old key apart from the new ones, until `indexCodes` replaces it.
      `update ${table} set "changeSeq" = -3 * seq - ${offset}, key = 'X' || key`,
      `create index "${table}ByChange" on ${table} ("workspaceId", "changeSeq")`,
    ]),
    `create table codes (
      ${workspace}, key ${text} not null, "recordId" ${text} not null, primary key ("workspaceId", key, "recordId"))
      ${engine === 'sqlite' ? 'without rowid' : ''}`,
    `create table clashes (${workspace}, key ${text} not null, primary key ("workspaceId", key))`,
    `create table "removedBarcodes" ("recordId" ${text} not null, field ${text} not null, barcode ${text} not null)`,
    `create index "removedBarcodesByRecord" on "removedBarcodes" ("recordId")`,
    `create table "pendingEdits" (${change}, primary key ("workspaceId", "changeSeq"))`,
    `create table "formerCodes" (
      ${change}, code ${text} not null, deleted integer not null, primary key ("workspaceId", "changeSeq"))`,
  ];
}

async function indexCodes(upgrade: Upgrade): Promise<void> {
  type Coded = { id: string; workspaceId: string; code: string; barcodes?: string; barcode?: string };
  const kinds = [
    { table: 'items', columns: 'sku as code, barcodes', keyOf: (sku: string) => itemKey({ sku }) },
    { table: 'locations', columns: 'code, barcode', keyOf: naturalKey },
  ];
  for (const { table, columns, keyOf } of kinds) {
    for await (const records of pagesOf<Coded>(
      upgrade,
      `select id, "workspaceId", ${columns} from ${table}`,
    )) {
      const keys = records.map(({ id, code }) => sql`(${id}, ${keyOf(code)})`);
      await sql`
        with keyed (id, key) as (values ${sql.join(keys)})
        update ${sql.table(table)} set key = keyed.key from keyed where keyed.id = ${sql.table(table)}.id`.execute(
        upgrade.db,
      );
      const codes = records.flatMap(({ id, workspaceId, code, barcodes = '[]', barcode }) => {
        const all: string[] = [code, barcode, ...JSON.parse(barcodes)].filter(Boolean);
        return [...new Set(all.flatMap(lookupKeys))].map((key) => ({ workspaceId, key, recordId: id }));
      });
      await insert(upgrade, 'codes', codes);
    }
  }
  await upgrade.run(
    `insert into clashes select "workspaceId", key from codes group by "workspaceId", key having count(*) > 1`,
  );
}

/** Finished lines hold the codes that were renamed or deleted before such changes were recorded. */
function findFormerCodes(): string {
  const stale = [
    ['item', '"itemId"', 'sku', 'sku'],
    ['location', '"locationId"', '"locationCode"', 'code'],
    ['location', '"destinationId"', '"destinationCode"', 'code'],
  ].map(
    ([kind, link, copy, code]) => `
      select tasks."workspaceId", '${kind}' as kind, ${link} as id, lines.${copy} as code
      from lines join tasks on tasks.id = "taskId" left join ${kind}s as record on record.id = ${link}
      where ${link} is not null and lines.${copy} <> coalesce(record.${code}, '')`,
  );
  return `insert into "formerCodes"
    select "workspaceId", -3 * row_number() over () - 2, kind, id, code, 0 from (${stale.join(' union ')}) as stale`;
}

async function indexTexts(upgrade: Upgrade): Promise<void> {
  type Task = { id: string; workspaceId: string; reference: string };
  const { rows: tasks } =
    await sql<Task>`select id, "workspaceId", reference from tasks order by seq`.execute(upgrade.db);
  await insert(
    upgrade,
    'taskTexts',
    tasks.map(({ reference, ...task }) => ({
      ...task,
      taskId: task.id,
      searchText: taskText({ reference, tote: null, client: '', details: [] }),
    })),
  );

  type Line = { id: string; taskId: string; workspaceId: string; serials: string; capturedText: string };
  const select = `
    select lines.id, "taskId", "workspaceId", serials, "capturedText" from lines join tasks on tasks.id = "taskId"
    where serials <> '[]' or "capturedText" <> '[]'`;
  for await (const lines of pagesOf<Line>(upgrade, select)) {
    const rows = lines.map(({ serials, capturedText, ...line }) => {
      const values = { serials: JSON.parse(serials), capturedText: JSON.parse(capturedText) };
      return {
        ...line,
        searchText: lineText({ ...values, sku: '', added: false, lots: [], expectedLot: null }),
      };
    });
    await insert(upgrade, 'lineTexts', rows);
  }
}

export async function upgradeCatalogue(upgrade: Upgrade): Promise<void> {
  await upgrade.run(...tables(upgrade), findFormerCodes());
  await indexCodes(upgrade);
  await indexTexts(upgrade);
}
