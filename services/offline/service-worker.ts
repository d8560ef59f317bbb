import { cleanupOutdatedCaches, PrecacheFallbackPlugin, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';
import { KEEP_OCR, TAKE_OVER, type Release } from './messages';

interface WorkerEvent {
  data?: unknown;
  waitUntil(job: Promise<unknown>): void;
}

// TypeScript's worker library cannot share a program with its DOM library, which the app needs.
declare const self: {
  registration: ServiceWorkerRegistration;
  clients: { claim(): Promise<void>; matchAll(options: object): Promise<unknown[]> };
  skipWaiting(): Promise<void>;
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
};
declare const RELEASE: Release;

const OCR_PREFIX = 'ocr-';
const OCR_CACHE = OCR_PREFIX + RELEASE.ocr.version;

/** A Wi-Fi sign-in page or a proxy can answer 200 with something else, which must not be kept as the file. */
async function isOcrFile({ url }: Request, response: Response): Promise<boolean> {
  return (
    response.ok && (await response.clone().blob()).size === RELEASE.ocr.bytesByUrl[new URL(url).pathname]
  );
}

precacheAndRoute(RELEASE.shell, { ignoreURLParametersMatching: [/./] });
cleanupOutdatedCaches();
registerRoute(
  ({ url }) => url.pathname in RELEASE.ocr.bytesByUrl,
  new CacheFirst({
    cacheName: OCR_CACHE,
    plugins: [
      {
        cacheWillUpdate: async ({ request, response }) =>
          (await isOcrFile(request, response)) ? response : null,
      },
    ],
  }),
);
registerRoute(
  new NavigationRoute(
    new NetworkOnly({ plugins: [new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })] }),
  ),
);

/** A file at a time, so that a lost connection costs one file. The page asks again later. */
async function keepOcr(): Promise<void> {
  const cache = await caches.open(OCR_CACHE);
  for (const url of Object.keys(RELEASE.ocr.bytesByUrl)) {
    if (await cache.match(url)) continue;
    const request = new Request(url, { cache: 'no-store', priority: 'low' });
    await fetch(request)
      .then(async (response) => (await isOcrFile(request, response)) && cache.put(url, response))
      .catch(() => {});
  }
}

async function dropOldOcr(): Promise<void> {
  const old = (await caches.keys()).filter((name) => name.startsWith(OCR_PREFIX) && name !== OCR_CACHE);
  await Promise.all(old.map((name) => caches.delete(name)));
}

/** Another tab may be in the middle of a task, and needs its own release's files. */
async function takeOverIfAlone(): Promise<void> {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (tabs.length <= 1) await self.skipWaiting();
}

// The first install is ready without the OCR engine. An update waits for it, since it removes the old one.
self.addEventListener('install', (event) => {
  if (self.registration.active) event.waitUntil(keepOcr());
});
self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([self.clients.claim(), dropOldOcr()])),
);
self.addEventListener('message', (event) => {
  if (event.data === TAKE_OVER) event.waitUntil(takeOverIfAlone());
  if (event.data === KEEP_OCR) event.waitUntil(navigator.locks.request(OCR_CACHE, keepOcr));
});
