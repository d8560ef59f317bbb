import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { localNames } from './addresses';
import { authoritySchema, createAuthority, type Authority } from './certificates';

/** Makes the authority on the first start. It is never replaced unasked, since every phone trusts this one. */
export async function loadAuthority(dataDir: string): Promise<Authority> {
  const file = join(dataDir, 'lan-authority.json');
  if (!existsSync(file)) {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    const authority = JSON.stringify(await createAuthority(localNames()), null, 2);
    await writeFile(file, authority, { flag: 'wx', mode: 0o600, flush: true });
  }
  const stored = await readFile(file, 'utf8');
  try {
    return authoritySchema.parse(JSON.parse(stored));
  } catch (cause) {
    throw new Error(`${file} is damaged. Restore it, or delete it and set each phone up again`, { cause });
  }
}
