import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import path from 'node:path';
import { getManifest } from 'workbox-build';
import { SERVICE_WORKER_FILE, type Release } from '@/services/offline/messages';

const isOcr = ({ url }: { url: string }): boolean => url.startsWith('/ocr/');

async function describeRelease(webDir: string): Promise<Release> {
  const { manifestEntries = [], warnings } = await getManifest({
    globDirectory: webDir,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.{br,gz,map}', 'metadata.json', SERVICE_WORKER_FILE],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  const files = manifestEntries
    .map(({ url, revision }) => ({ url: `/${url}`, revision }))
    .sort((a, b) => a.url.localeCompare(b.url));
  const ocr = files.filter(isOcr);
  const version = createHash('sha256').update(JSON.stringify(ocr)).digest('hex').slice(0, 16);
  return { shell: files.filter((file) => !isOcr(file)), ocr: { version, urls: ocr.map(({ url }) => url) } };
}

/** Writes the service worker into a finished web build. It lists the build's files, so it comes last. */
export async function buildServiceWorker(webDir: string): Promise<void> {
  await build({
    entryPoints: ['services/offline/service-worker.ts'],
    outfile: path.join(webDir, SERVICE_WORKER_FILE),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      RELEASE: JSON.stringify(await describeRelease(webDir)),
      'process.env.NODE_ENV': '"production"',
    },
  });
}
