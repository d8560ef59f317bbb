import type { Upgrade } from './upgrade';

export async function upgradeImport({ run, text }: Upgrade): Promise<void> {
  await run(
    `create table "fileLayouts" (
      id ${text} primary key, "workspaceId" ${text} not null references workspaces (id), headers ${text} not null,
      columns ${text} not null, separator ${text} not null, "usedAt" ${text} not null)`,
    `create table "fileRows" (
      "lineId" ${text} primary key references lines (id) on delete cascade, "layoutId" ${text} not null,
      "rowNo" integer not null, cells ${text} not null)`,
  );
}
