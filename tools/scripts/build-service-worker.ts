import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { getManifest } from 'workbox-build';
import { SERVICE_WORKER_FILE, type Release } from '@/services/offline/messages';

const isOcr = ({ url }: { url: string }): boolean => url.startsWith('/ocr/');

/** With this a browser refuses any other answer for the file, such as a Wi-Fi sign-in page. */
function integrityOf(file: string): string {
  return `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`;
}

async function describeRelease(webDir: string): Promise<Release> {
  const { manifestEntries = [], warnings } = await getManifest({
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // Only Print labels draws barcodes, and it needs a connection anyway.
    globIgnores: ['**/*.{br,gz,map}', '**/bwip-js-*', 'metadata.json', SERVICE_WORKER_FILE],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  const files = manifestEntries
    .map(({ url, revision }) => ({ url: `/${url}`, revision }))
    .sort((a, b) => a.url.localeCompare(b.url));
  const ocr = files.filter(isOcr);
  const version = createHash('sha256').update(JSON.stringify(ocr)).digest('hex').slice(0, 16);
  const bytesByUrl = Object.fromEntries(ocr.map(({ url }) => [url, statSync(path.join(webDir, url)).size]));
  const shell = files
    .filter((file) => !isOcr(file))
    .map((file) => ({ ...file, integrity: integrityOf(path.join(webDir, file.url)) }));
  return { shell, ocr: { version, bytesByUrl } };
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
