import type { Upgrade } from './upgrade';

export async function upgradeWalks({ run, text }: Upgrade): Promise<void> {
  await run(
    `create table "walkTasks" (
      uid ${text} not null, "operationId" ${text} not null, slot integer not null, "taskId" ${text} not null,
      primary key (uid, "operationId", slot))`,
    `create index "walkTasksByTask" on "walkTasks" ("taskId", uid)`,
    `create index "tasksToPick" on tasks ("workspaceId", (coalesce("dueAt", '~')), "publishedAt", number)
      where type = 'picking' and status in ('open', 'in_progress')`,
  );
}
