import { join } from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '@/package.json';

const ROOT = join(__dirname, '../..');

/** Bundles the server and core into one file, and gives its path. Only `dependencies` stay outside it. */
export async function buildServer(): Promise<string> {
  const outfile = join(ROOT, 'dist/server/cli.mjs');
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/cli.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
    logLevel: 'warning',
  });
  return outfile;
}
