import { KEEP_OCR, SERVICE_WORKER_FILE, TAKE_OVER } from './messages';

const CHECK_INTERVAL_MS = 15 * 60_000;
/** The browser asks for the tab's icon just after the page loads. */
const ICON_WAIT_MS = 500;
const SWITCH_WAIT_MS = 1_500;

function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/**
 * Switches to a downloaded release as the page opens. The app waits meanwhile, since any request would wake
 * the old worker, which then stays in charge. Once someone is using the page, it is left alone.
 */
async function switchToNewRelease(): Promise<void> {
  const known = await navigator.serviceWorker.getRegistration();
  if (!known?.active || !known.waiting) return;
  const inUse = new AbortController();
  const { signal } = inUse;
  for (const type of ['keydown', 'pointerdown'])
    window.addEventListener(type, () => inUse.abort(), { capture: true, signal });
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload(), { signal });
  await pause(ICON_WAIT_MS);
  known.waiting?.postMessage(TAKE_OVER);
  await pause(SWITCH_WAIT_MS);
}

/** Downloads what is missing: the app itself, the OCR engine, or a new release. */
async function download(): Promise<void> {
  await navigator.serviceWorker.register(`/${SERVICE_WORKER_FILE}`);
  const registration = await navigator.serviceWorker.ready;
  // A busy worker could not hand over to the release that waits.
  if (!registration.waiting) registration.active?.postMessage(KEEP_OCR);
  await registration.update();
}

function keepDownloading(): void {
  const tryDownload = (): void => void download().catch(() => {});
  tryDownload();
  window.addEventListener('online', tryDownload);
  setInterval(tryDownload, CHECK_INTERVAL_MS);
}

/** Starts the app, and lets it start with no network. Browsers allow that on HTTPS and on localhost only. */
export function registerOffline(startApp: () => void): void {
  // Otherwise a browser that is short of room may clear the site's storage, and a waiting queue with it.
  navigator.storage?.persist?.().catch(() => {});
  if (!('serviceWorker' in navigator) || __DEV__) return startApp();
  void switchToNewRelease().then(startApp, startApp).finally(keepDownloading);
}
