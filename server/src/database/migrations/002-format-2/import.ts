import type { Upgrade } from './upgrade';

export async function upgradeImport({ run, text }: Upgrade): Promise<void> {
  const workspace = `"workspaceId" ${text} not null references workspaces (id) on delete cascade`;
  await run(
    `create table "fileLayouts" (
      id ${text} primary key, ${workspace}, headers ${text} not null,
      columns ${text} not null, separator ${text} not null, "usedAt" ${text} not null)`,
    `create table "fileRows" (
      "lineId" ${text} primary key references lines (id) on delete cascade, "layoutId" ${text} not null,
      "rowNo" integer not null, cells ${text} not null)`,
    `create table "waitingRows" (
      "importId" ${text} not null, "rowNo" integer not null, "createdAt" ${text} not null,
      "layoutId" ${text} not null, cells ${text} not null, primary key ("importId", "rowNo"))`,
    `create table "followUps" (
      id ${text} primary key references tasks (id) on delete cascade, taken ${text} not null)`,
    `create table "savedChoices" (id ${text} primary key, ${workspace}, choices ${text} not null)`,
    `create table "uploadParts" (
      id ${text} not null, part integer not null, ${workspace}, name ${text} not null,
      "createdAt" ${text} not null, content ${text} not null, primary key (id, part))`,
    `create table imports (
      id ${text} primary key, ${workspace}, "operationId" ${text} not null, member ${text} not null,
      "fileName" ${text}, "importedAt" ${text} not null, "sliceCount" integer not null,
      "storedCount" integer not null, unique ("workspaceId", "operationId"))`,
    `create index "importsByTime" on imports ("workspaceId", "importedAt")`,
    `create table "importSlices" (
      "importId" ${text} not null, place integer not null, "createdAt" ${text} not null, outcome ${text},
      work ${text}, primary key ("importId", place))`,
    `create index "importSlicesByTime" on "importSlices" ("createdAt")`,
  );
}
