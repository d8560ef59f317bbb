import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings';
import type { Engine } from './engine';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'warehouse.sqlite');
}

/** Opens the database that the settings name, and brings it up to this release's format. */
export function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Engine> {
  if (databaseUrl) return openPostgres(databaseUrl);
  const file = sqliteFile(dataDir);
  // Only the server's own user may read the data. SQLite gives its journal files the mode of this one.
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return openSqlite(file);
}
