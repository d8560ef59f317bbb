import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { Settings } from '../settings';
import { withExistingDatabase } from './existing-database';

export async function backup(settings: Settings, file: string): Promise<void> {
  const target = resolve(file);
  if (existsSync(target)) throw new Error(`${target} already exists. Name a new file`);
  await withExistingDatabase(settings, async (engine) => {
    // Only a whole copy gets the backup's name.
    const partial = `${target}.partial`;
    await mkdir(dirname(target), { recursive: true });
    await writeFile(partial, '', { mode: 0o600 });
    try {
      await engine.backup(partial);
      await rename(partial, target);
    } finally {
      await rm(partial, { force: true });
    }
  });
  console.log(`Saved a backup as ${target}`);
}
