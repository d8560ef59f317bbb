import type { Upgrade } from './upgrade';

export async function upgradePull({ run }: Upgrade): Promise<void> {
  await run();
}
