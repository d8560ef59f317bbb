import { button, expectAccessible, openTab, openTask, scan, shown, signIn, startTask } from './support/app';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const banner = (page) => button(page, /Offline|refused|waiting|Storage/);
const LINES = [1, 2, 3].map((n) => ({ sku: `SKU-${n}`, location: `A1-B${n}`, qty: '2' }));
const quantities = (workspace, { id }) =>
  expect.poll(async () => (await workspace.task(id)).lines.map(({ confirmedQty }) => confirmedQty));

async function pick(page, n) {
  await expect(page.getByTestId('lock-location')).toHaveText(`A1-B${n}`);
  await scan(page, `A1-B${n}`, `SKU-${n}`, `SKU-${n}`);
  await button(page, 'Confirm').click();
}

/** The operator has a task of three lines on screen, and the app is ready to start offline. */
async function begin(page, workspace) {
  const task = await workspace.addTask(LINES);
  await signIn(page, workspace.operator);
  await startTask(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await expect.poll(async () => (await workspace.task(task.id)).assigneeName).toBe('Operator 1');
  return workspace.task(task.id);
}

test('acceptance 9: lines confirmed offline are sent on reconnecting', async ({
  page,
  context,
  workspace,
}) => {
  const task = await begin(page, workspace);
  await expect(banner(page)).toHaveCount(0);
  await context.setOffline(true);
  await expect(banner(page)).toHaveAccessibleName('Offline');
  await pick(page, 1);
  await pick(page, 2);
  await expect(banner(page)).toHaveAccessibleName('Offline · 2 changes waiting');
  await quantities(workspace, task).toEqual([0, 0, 0]);
  await scan(page, 'A1-B3', 'SKU-3');
  await expect(button(page, 'Confirm')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await banner(page).click();
  await expect(shown(page, '2 of 2')).toHaveCount(2);
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  await quantities(workspace, task).toEqual([2, 2, 0]);
});

test('work survives a reload offline, and everything arrives once', async ({ page, context, workspace }) => {
  const task = await begin(page, workspace);
  await context.setOffline(true);
  await pick(page, 1);
  await pick(page, 2);
  await scan(page, 'A1-B3', 'SKU-3');
  await expect(page.getByTestId('counted')).toHaveText('1');

  await page.reload();
  await startTask(page);
  await expect(page.getByTestId('counted')).toHaveText('1');
  await scan(page, 'SKU-3');
  await button(page, 'Confirm').click();
  await button(page, 'Complete').click();
  await expect(banner(page)).toHaveAccessibleName('Offline · 4 changes waiting');

  await context.setOffline(false);
  await expect(banner(page)).toHaveCount(0);
  expect(await workspace.task(task.id)).toMatchObject({
    status: 'completed',
    revision: task.revision + 4,
    lines: LINES.map(() => ({ status: 'done', confirmedQty: 2, conflicts: [] })),
  });
});

test('two tabs share one queue', async ({ page, context, workspace }) => {
  const task = await begin(page, workspace);
  await context.setOffline(true);
  const other = await context.newPage();
  await other.goto('/');
  await pick(page, 1);
  await startTask(other);
  await pick(other, 2);
  for (const tab of [page, other])
    await expect(banner(tab)).toHaveAccessibleName('Offline · 2 changes waiting');

  await context.setOffline(false);
  for (const tab of [page, other]) await expect(banner(tab)).toHaveCount(0);
  await quantities(workspace, task).toEqual([2, 2, 0]);
  expect((await workspace.task(task.id)).revision).toBe(task.revision + 2);
});

test('refused work is shown with its quantities and reason until dismissed', async ({
  page,
  context,
  workspace,
}) => {
  const task = await begin(page, workspace);
  await context.setOffline(true);
  await pick(page, 1);
  await workspace.supervisor.call('PATCH', `/tasks/${task.id}`, { status: 'cancelled' });
  await context.setOffline(false);
  await expect(banner(page)).toHaveAccessibleName('SO-1001 is no longer yours · 1 change refused');

  await page.reload();
  await banner(page).click();
  for (const text of ['This task was cancelled', 'SKU-1', '2 of 2'])
    await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Dismiss').click();
  await expect(shown(page, 'SKU-1')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(banner(page)).toHaveCount(0);
});

test('the later confirmation wins, and the line keeps the other as a note', async ({
  page,
  context,
  workspace,
}) => {
  const task = await begin(page, workspace);
  await context.setOffline(true);
  const elsewhere = {
    operationId: 'other-phone',
    confirmedQty: 1,
    exceptionReason: 'damaged',
    updatedAt: new Date(),
  };
  await workspace.operator.call('POST', `/lines/${task.lines[0].id}/confirm`, elsewhere);
  await pick(page, 1);
  await context.setOffline(false);
  await quantities(workspace, task).toEqual([2, 0, 0]);
  await button(page, 'Back').click();
  await expect(page.getByTestId('line-row').first()).toContainText(/Conflict.*damaged/);
});

test('a 401 returns to sign-in, and the queue waits for its own member', async ({
  page,
  context,
  workspace,
}) => {
  const task = await begin(page, workspace);
  const { authorization } = (await page.waitForRequest(/since=/)).headers();
  await context.setOffline(true);
  await pick(page, 1);
  await fetch(new URL('/auth/logout', page.url()), { method: 'POST', headers: { authorization } });
  await context.setOffline(false);
  await expect(shown(page, 'You were signed out. 1 change is saved on this device')).toBeVisible();

  await signIn(page, workspace.supervisor);
  await openTask(page);
  await expect(banner(page)).toHaveCount(0);
  await quantities(workspace, task).toEqual([0, 0, 0]);

  await page.evaluate(() => localStorage.removeItem('session'));
  await signIn(page, workspace.operator);
  await quantities(workspace, task).toEqual([2, 0, 0]);
});

test('a Wi-Fi login page counts as offline, and loses nothing', async ({ page, context, workspace }) => {
  const task = await begin(page, workspace);
  await context.route(/\/(sync|tasks)/, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }),
  );
  await pick(page, 1);
  await expect(banner(page)).toHaveAccessibleName('Offline · 1 change waiting');
  await context.unrouteAll();
  await quantities(workspace, task).toEqual([2, 0, 0]);
});

test('full storage gives up the cache first, and says when a line cannot be saved', async ({
  page,
  context,
  workspace,
}) => {
  const task = await begin(page, workspace);
  const fillStorage = () =>
    page.evaluate(() => {
      for (let size = 2 ** 22; size >= 1; size /= 2) {
        try {
          localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
        } catch {}
      }
    });
  await context.setOffline(true);
  await fillStorage();
  await pick(page, 1);
  await expect(banner(page)).toHaveAccessibleName('Offline · Storage problem · 1 change waiting');

  await fillStorage();
  await pick(page, 2);
  await expect(shown(page, /Not saved/)).toBeVisible();
  await expect(page.getByTestId('counted')).toHaveText('2');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Confirm').click();
  await context.setOffline(false);
  await quantities(workspace, task).toEqual([2, 2, 0]);
  await expect(banner(page)).toHaveCount(0);
});

test('a supervisor sees progress within 5 seconds', async ({ page, workspace }) => {
  const task = await workspace.addTask(LINES);
  await page.clock.install();
  await signIn(page, workspace.supervisor);
  await openTask(page);
  await expect(page.getByTestId('line-row').first()).toContainText('Pending');

  // The page's own clock counts the seconds, so a slow machine cannot fail this.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.waitForTimeout(1_000);
  const confirmation = { operationId: 'picked', confirmedQty: 2, updatedAt: new Date() };
  await workspace.operator.call('POST', `/lines/${task.lines[0].id}/confirm`, confirmation);
  await page.clock.runFor(5_000);
  await expect(page.getByTestId('line-row').first()).toContainText('Done');
});

test('the catalogue is searched offline, after a restart', async ({ page, context, workspace }) => {
  await begin(page, workspace);
  const arrival = page.waitForResponse(
    async (answer) => /catalogue/.test(answer.url()) && /SPARE-9/.test(await answer.text()),
  );
  await workspace.supervisor.call('POST', '/items', { sku: 'SPARE-9', barcodes: ['4006381333931'] });
  await arrival;
  await context.setOffline(true);
  await expect(banner(page)).toBeVisible();
  await page.reload();
  await openTab(page, 'Search');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('4006381333931');
  await expect(shown(page, 'SPARE-9')).toBeVisible();
});
