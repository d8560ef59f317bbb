import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '@/package.json';

const ROOT = join(__dirname, '../..');
export const BUILT_SERVER = join(ROOT, 'dist/server/cli.mjs');

/** Bundles the server and core. Only `dependencies` stay outside it. */
export async function buildServer(): Promise<void> {
  const outdir = dirname(BUILT_SERVER);
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/cli.ts'],
    outdir,
    outExtension: { '.js': '.mjs' },
    // Otherwise the libraries of what is imported only when needed, such as --lan's, would load at every start.
    splitting: true,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
    logLevel: 'warning',
  });
}
