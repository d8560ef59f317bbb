import { KEEP_OCR, SERVICE_WORKER_FILE, TAKE_OVER } from './messages';

const CHECK_INTERVAL_MS = 15 * 60_000;

/** Switches to a downloaded release as the page opens. Once someone is using the page, it is left alone. */
function switchTo(release: ServiceWorker): void {
  const inUse = new AbortController();
  const { signal } = inUse;
  for (const type of ['keydown', 'pointerdown'])
    window.addEventListener(type, () => inUse.abort(), { capture: true, signal });
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload(), { signal });
  release.postMessage(TAKE_OVER);
}

/** Downloads what is missing: the app itself, the OCR engine, or a new release. */
async function download(): Promise<void> {
  await navigator.serviceWorker.register(`/${SERVICE_WORKER_FILE}`);
  const registration = await navigator.serviceWorker.ready;
  // A busy worker could not hand over to the release that waits.
  if (!registration.waiting) registration.active?.postMessage(KEEP_OCR);
  await registration.update();
}

/** Lets the app start with no network. Browsers allow that on HTTPS and on localhost only. */
export function registerOffline(): void {
  if (!('serviceWorker' in navigator) || __DEV__) return;
  const tryDownload = (): void => void download().catch(() => {});
  navigator.serviceWorker
    .getRegistration()
    .then((known) => known?.active && known.waiting && switchTo(known.waiting))
    .then(tryDownload, tryDownload);
  window.addEventListener('online', tryDownload);
  setInterval(tryDownload, CHECK_INTERVAL_MS);
}
