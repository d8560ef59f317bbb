import type { Upgrade } from './upgrade';

export async function upgradeAccounts({ run }: Upgrade): Promise<void> {
  await run();
}
