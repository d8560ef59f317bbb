import type { Upgrade } from './upgrade';

export async function upgradeExport({ run, engine, text, serial }: Upgrade): Promise<void> {
  await run(
    `create table exports (
      seq ${serial}, id ${text} not null unique, "workspaceId" ${text} not null, "operationId" ${text} not null,
      "fileNo" integer not null, "createdAt" ${text} not null, "createdBy" ${text} not null, format ${text} not null,
      client ${text} not null, "taskCount" integer not null, corrections ${text} not null, size bigint not null,
      "asScannedSize" bigint, parts ${text} not null, "asScannedParts" ${text} not null, unmarked ${text},
      unique ("workspaceId", "operationId", "fileNo"))`,
    `create index "exportsAsListed" on exports ("workspaceId", seq)`,
    `create index "exportsUnmarked" on exports ("workspaceId") where unmarked is not null`,
    `create table "exportParts" (hash ${text} primary key, bytes ${engine === 'sqlite' ? 'blob' : 'bytea'} not null)`,
    `create table "exportedTasks" (id ${text} primary key, "exportedAt" ${text} not null)`,
    `insert into "exportedTasks" select id, "exportedAt" from tasks where "exportedAt" is not null`,
    `create table "exportSettings" ("workspaceId" ${text} primary key, settings ${text} not null)`,
    `create index "tasksByCompletion" on tasks ("workspaceId", "completedAt", number) where "completedAt" is not null`,
    `create index "tasksToExport" on tasks ("workspaceId", "completedAt", number)
      where "completedAt" is not null and "exportedAt" is null`,
  );
}
