import type { Upgrade } from './upgrade';

export async function upgradeLists({ run }: Upgrade): Promise<void> {
  await run(
    `drop index "tasksAsListed"`,
    `create index "tasksAsListed" on tasks (
      "workspaceId", "listRank", (coalesce(case when "listRank" < 2 then "dueAt" end, '~')), number desc,
      status, type, "assigneeUid")`,
    `create index "linesByFinisher" on lines ("scannedBy", "updatedAt")
      where status in ('done', 'short', 'over')`,
    `create index "linesThatDiffer" on lines ("scannedBy", "updatedAt", status) where status in ('short', 'over')`,
    `create index "linesNotFound" on lines ("locationId", "itemId", "updatedAt")
      where lower("exceptionReason") like 'not found%'`,
  );
}
