import type { Upgrade } from './upgrade';

const WHEN_RAISED = `after update of "changeSeq" on workspaces
  for each row when (new."changeSeq" > old."changeSeq")`;

// A trigger stamps every kind of change, with no further round trip while the workspace is locked.
const TRIGGER = {
  sqlite: [
    `create trigger "stampChange" ${WHEN_RAISED} begin
      insert into "changeStamps" values (new.id, new."changeSeq", lower(hex(randomblob(6))));
    end`,
  ],
  postgres: [
    `create function "stampChange"() returns trigger language plpgsql as $$ begin
      insert into "changeStamps" values (new.id, new."changeSeq", left(md5(random()::text), 12));
      return null;
    end $$`,
    `create trigger "stampChange" ${WHEN_RAISED} execute function "stampChange"()`,
  ],
};

export async function upgradePull({ run, text, engine }: Upgrade): Promise<void> {
  await run(
    `create table "changeStamps" (
      "workspaceId" ${text} not null references workspaces (id) on delete cascade, "changeSeq" bigint not null,
      stamp ${text} not null, primary key ("workspaceId", "changeSeq")) ${engine === 'sqlite' ? 'without rowid' : ''}`,
    ...TRIGGER[engine],
  );
}
