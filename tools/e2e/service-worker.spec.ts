import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServiceWorker } from '../scripts/build-service-worker';
import { button, scan, signIn, startTask } from './support/app';
import { test as base, expect } from './support/test';

/** Each test serves a copy of the web build, which it can change or take away. */
const test = base.extend({
  home: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const home = await mkdtemp(join(tmpdir(), 'warehouse-release-'));
      await provide(home);
      await rm(home, { recursive: true });
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ home }, provide) => {
      const { startServer } = await import('../../server/test/server-process');
      const server = await startServer({ DATA_DIR: join(home, 'data'), WEB_DIR: await copyBuild(home) });
      await provide(server.origin);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  webDir: async ({ home }, provide) => provide(await copyBuild(home)),
});
test.use({ serviceWorkers: 'allow' });

async function copyBuild(home) {
  const webDir = join(home, 'web');
  await rm(webDir, { recursive: true, force: true });
  await cp(process.env.WEB_DIR ?? 'dist/web', webDir, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });
  return webDir;
}

const filesIn = async (webDir, folder) =>
  (await readdir(join(webDir, folder))).map((name) => `/${folder}/${name}`);

async function untilKept(page, urls) {
  const kept = () =>
    page.evaluate((all) => Promise.all(all.map(async (url) => Boolean(await caches.match(url)))), urls);
  await expect.poll(kept, { timeout: 60_000 }).not.toContain(false);
}

test('the app starts cold with no network, with its decoder and OCR engine', async ({
  page,
  context,
  workspace,
  webDir,
}) => {
  const task = await workspace.addTask([{ sku: 'SKU-1', location: 'A1-B1', qty: '1' }]);
  await workspace.supervisor.call('PATCH', `/tasks/${task.id}`, {
    assigneeUid: workspace.operator.member.uid,
  });
  const [decoder, ocr] = [await filesIn(webDir, 'decoder'), await filesIn(webDir, 'ocr')];
  await signIn(page, workspace.operator);
  await untilKept(page, ocr);
  await page.waitForFunction((id) => Object.keys(localStorage).some((key) => key.endsWith(id)), task.id);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();
  await rm(webDir, { recursive: true });
  await context.setOffline(true);

  const cold = await context.newPage();
  await cold.goto('/');
  await startTask(cold);
  await scan(cold, 'A1-B1', 'SKU-1');
  await button(cold, 'Confirm').click();
  await button(cold, 'Complete').click();
  for (const url of [...decoder, ...ocr]) {
    expect(await cold.evaluate(async (file) => (await fetch(file)).status, url), url).toBe(200);
  }
  expect(await cold.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual([
    'loaded',
    'loaded',
  ]);

  await context.setOffline(false);
  await expect.poll(async () => (await workspace.task(task.id)).status).toBe('completed');
});

test('a new release waits for a lone tab to load, and keeps its work', async ({
  page,
  context,
  workspace,
  webDir,
}) => {
  await workspace.addTask([{ sku: 'SKU-1', location: 'A1-B1', qty: '2' }]);
  await signIn(page, workspace.operator);
  await untilKept(page, await filesIn(webDir, 'ocr'));
  await startTask(page);
  await scan(page, 'A1-B1', 'SKU-1');
  const oldCaches = await page.evaluate(() => caches.keys());

  const index = join(webDir, 'index.html');
  await writeFile(index, (await readFile(index, 'utf8')).replace('<body', '<body data-release="next"'));
  await writeFile(join(webDir, 'ocr', 'next.txt'), 'A new model');
  await buildServiceWorker(webDir);

  const other = await context.newPage();
  await other.goto('/');
  const isWaiting = () => other.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
  await expect.poll(isWaiting, { timeout: 60_000 }).toBe(true);
  await other.reload();
  await expect(other.getByRole('heading', { name: 'Tasks' })).toBeVisible();
  expect(await isWaiting()).toBe(true);
  await expect(page.getByTestId('counted')).toHaveText('1');
  await other.close();

  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await untilKept(page, ['/ocr/next.txt']);
  await expect.poll(() => page.evaluate(() => caches.keys())).toHaveLength(oldCaches.length);
  await startTask(page);
  await expect(page.getByTestId('counted')).toHaveText('1');
});

test('the app has a manifest, and asks the browser to keep its storage', async ({
  page,
  context,
  webDir: _,
}) => {
  await page.addInitScript('navigator.storage.persist = async () => (window.askedToKeep = true)');
  await page.goto('/');
  await expect.poll(() => page.evaluate('window.askedToKeep')).toBe(true);
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);
  for (const { src } of icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
});
