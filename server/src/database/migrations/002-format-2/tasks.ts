import type { Upgrade } from './upgrade';

export async function upgradeTasks({ run, text }: Upgrade): Promise<void> {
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
