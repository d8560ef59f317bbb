import type { Upgrade } from './upgrade';

export async function upgradeCatalogue({ run, text }: Upgrade): Promise<void> {
  await run(
    `alter table items add column client ${text} not null default ''`,
    `alter table items add column packs ${text} not null default '[]'`,
  );
}
