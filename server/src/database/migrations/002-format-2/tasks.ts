import { codeKey } from '@warehouse/core/model/fields';
import { sql } from 'kysely';
import { chunks } from '../../bulk';
import type { Upgrade } from './upgrade';

async function addColumns({ run, text }: Upgrade): Promise<void> {
  await run(
    ...[
      `client ${text} not null default ''`,
      `"dueAt" ${text}`,
      `"publishedAt" ${text}`,
      `"workedAt" ${text}`,
      `"onHold" integer not null default 0`,
      `"hidesExpected" integer not null default 0`,
      `"exceptionCount" integer not null default 0`,
      `"followsId" ${text}`,
      `tote ${text}`,
      `details ${text} not null default '[]'`,
      `links ${text} not null default '[]'`,
      `"takenFrom" ${text} not null default '[]'`,
      `"replannedAt" ${text}`,
    ].map((column) => `alter table tasks add column ${column}`),
    ...[
      `lots ${text} not null default '[]'`,
      `containers ${text} not null default '[]'`,
      `"plannedDestinationCode" ${text}`,
      `"expectedLot" ${text}`,
      `added integer not null default 0`,
      `"splitFromId" ${text}`,
    ].map((column) => `alter table lines add column ${column}`),
    // Format 1 did not record publishing. A task made by hand that was cancelled unworked counts as a draft.
    `update tasks set
      "publishedAt" = case
        when status = 'draft' or (status = 'cancelled' and source = 'manual' and "startedAt" is null) then null
        else "createdAt" end,
      "workedAt" = (select max("updatedAt") from lines where "taskId" = tasks.id and lines.status <> 'pending'),
      "exceptionCount" = (select count(*) from lines where "taskId" = tasks.id and lines.status in ('short', 'over'))`,
  );
}

async function addTables({ run, text, serial, engine }: Upgrade): Promise<void> {
  await run(
    `alter table operations add column body ${text}`,
    `alter table operations add column place integer not null default 0`,
    `create index "operationsByTarget" on operations ("targetId")`,
    `create index "tasksByFollowed" on tasks ("followsId") where "followsId" is not null`,

    `create table "lineSerials" (key ${text} not null, "lineId" ${text} not null, primary key (key, "lineId"))
      ${engine === 'sqlite' ? 'without rowid' : ''}`,

    `create table "formerLines" (
      seq ${serial}, "lineId" ${text} not null, "taskId" ${text} not null references tasks (id) on delete cascade,
      "lineNo" integer not null, line ${text} not null)`,
    `create index "formerLinesByLine" on "formerLines" ("lineId")`,
    `create index "formerLinesByTask" on "formerLines" ("taskId", "lineNo")`,

    `create table attention (
      id ${text} primary key, "workspaceId" ${text} not null references workspaces (id) on delete cascade,
      key ${text} not null, "taskId" ${text}, "lineId" ${text}, uid ${text}, "standingId" ${text},
      entry ${text} not null, settlement ${text}, "settledBy" ${text}, "settledAt" ${text})`,
    `create index "attentionUnsettled" on attention ("workspaceId", id) where settlement is null`,
    `create index "attentionByKey" on attention (key)`,
    `create index "attentionByTask" on attention ("taskId") where settlement is null`,
  );
}

interface StoredLine {
  id: string;
  serials: string;
  conflicts: string;
}

/**
 * Indexes each line's serials, and gives its conflict notes their `lots`. A captured `lot:` stays captured text
 * alone: format 1 did not record how many units had it, and an entry in `lots` would have to guess.
 */
async function upgradeLines({ db }: Upgrade, after: string = ''): Promise<string | undefined> {
  const { rows } = await sql<StoredLine>`
    select id, serials, conflicts from lines
    where id > ${after} and (serials <> '[]' or conflicts <> '[]') order by id limit 200`.execute(db);
  for (const { id, serials, conflicts } of rows) {
    for (const keys of chunks((JSON.parse(serials) as string[]).map(codeKey))) {
      const values = sql.join(keys.map((key) => sql`(${key}, ${id})`));
      await sql`insert into "lineSerials" values ${values} on conflict do nothing`.execute(db);
    }
    if (conflicts === '[]') continue;
    const notes = (JSON.parse(conflicts) as object[]).map((note) => ({ ...note, lots: [] }));
    await sql`update lines set conflicts = ${JSON.stringify(notes)} where id = ${id}`.execute(db);
  }
  return rows.at(-1)?.id;
}

export async function upgradeTasks(upgrade: Upgrade): Promise<void> {
  await addColumns(upgrade);
  await addTables(upgrade);
  let last = await upgradeLines(upgrade);
  while (last) last = await upgradeLines(upgrade, last);
}
