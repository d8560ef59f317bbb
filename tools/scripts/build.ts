// Builds dist/. With --if-stale, only when a source is newer than the last build.
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './build-server';
import { buildWeb } from './build-web';

const FOLDERS = [
  'app',
  'assets',
  'components',
  'constants',
  'context',
  'core/src',
  'hooks',
  'public',
  'tools/scripts',
  'server/src',
  'services',
];
const FILES = ['index.ts', 'app.json', 'package.json'];

function changedAt(path: string): number {
  return statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function isStale(): boolean {
  const builtAt = Math.min(changedAt('dist/web/index.html'), changedAt('dist/server/cli.mjs'));
  const inFolders = FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((name) => join(folder, String(name))),
  );
  return [...FILES, ...inFolders].some((path) => changedAt(path) > builtAt);
}

async function build(): Promise<void> {
  await buildServer();
  await buildWeb('dist/web');
}

if (!process.argv.includes('--if-stale') || isStale()) void build();
