import type { Upgrade } from './upgrade';

export async function upgradeAccounts({ run, text }: Upgrade): Promise<void> {
  await run(`alter table members add column "removedAt" ${text}`);
}
