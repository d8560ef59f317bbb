import {
  button,
  expectAccessible,
  openTab,
  scan,
  shown,
  signIn,
  startNewTask,
  startTask,
} from './support/app';
import { expect, test } from './support/test';

const SERIALS = [1, 2, 3, 4, 5, 6].map((n) => `KX77422${n}`);
const attention = ({ supervisor }) =>
  expect.poll(
    async () => (await supervisor.call('GET', '/attention')).entries.flatMap(({ lines }) => lines),
    { timeout: 20_000 },
  );

async function scanSixOfTen(page, workspace) {
  const task = await startNewTask(page, workspace, [
    { sku: 'PHONE', location: 'A1-B1', qty: '10', serialTracked: 'yes' },
  ]);
  await scan(page, 'A1-B1', 'PHONE', ...SERIALS);
  await expect(page.getByTestId('counted')).toHaveText('6');
  await expect.poll(async () => (await workspace.task(task.id)).assigneeName).toBe('Operator 1');
  return task;
}

test('the next holder of a released task goes on from its 6 serials', async ({ page, workspace }) => {
  const task = await scanSixOfTen(page, workspace);
  for (const name of ['Back', 'Task actions', /^Release/]) await button(page, name).click();
  await expect.poll(async () => (await workspace.task(task.id)).assigneeName).toBeNull();

  await page.evaluate(() => localStorage.clear());
  await signIn(page, await workspace.addOperator('Operator 2'));
  await startTask(page);
  await scan(page, 'A1-B1', 'PHONE', SERIALS[0], 'KX774227');
  await expect(page.getByTestId('counted')).toHaveText('7');
});

test('an operator whose task a supervisor releases is told, and the 6 serials reach Needs attention', async ({
  page,
  workspace,
}) => {
  const task = await scanSixOfTen(page, workspace);
  await workspace.supervisor.call('PATCH', `/tasks/${task.id}`, { assigneeUid: null });
  await attention(workspace).toMatchObject([{ quantity: 6, serials: SERIALS }]);
  expect((await workspace.task(task.id)).assigneeUid).toBeNull();

  await page.reload();
  await button(page, /SO-1001 is no longer yours/).click();
  for (const text of ['A supervisor released this task', '6 of 10'])
    await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);
});

test('a member who is removed while offline hands in their count', async ({ page, context, workspace }) => {
  await scanSixOfTen(page, workspace);
  await context.setOffline(true);
  await workspace.supervisor.call('DELETE', `/team/${workspace.operator.member.uid}`);
  await context.setOffline(false);
  await attention(workspace).toMatchObject([{ quantity: 6, serials: SERIALS }]);
  await expect(shown(page, 'You were removed from Main warehouse')).toBeVisible();
});

test('signing out with no signal ends the token at the next connection', async ({
  page,
  context,
  workspace,
}) => {
  await signIn(page, workspace.operator);
  const { authorization } = (await page.waitForRequest(/since=/)).headers();
  const tokenStatus = async () =>
    (await fetch(new URL('/me', page.url()), { headers: { authorization } })).status;
  await context.setOffline(true);
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await tokenStatus()).toBe(200);

  await context.setOffline(false);
  await expect.poll(tokenStatus, { timeout: 20_000 }).toBe(401);
});

test('a screen that throws shows a way back, keeps the count, and reports its error', async ({
  page,
  workspace,
}) => {
  await scanSixOfTen(page, workspace);
  await page.reload();
  await openTab(page, 'Settings');
  // The Sync screen formats a number as it is drawn.
  await page.evaluate(() => {
    const { get } = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        if (!sessionStorage.mended) throw new Error('Broken on purpose');
        return get.call(this);
      },
    });
  });
  const report = page.waitForResponse(/\/errors$/);
  await button(page, /^Sync/).click();
  await expect(shown(page, 'This screen stopped working')).toBeVisible();
  await page.evaluate(() => (sessionStorage.mended = 'yes'));
  await expectAccessible(page);
  expect([(await report).status(), (await report).request().postDataJSON().message]).toEqual([
    200,
    'Broken on purpose',
  ]);

  await button(page, 'Back to tasks').click();
  await startTask(page);
  await expect(page.getByTestId('counted')).toHaveText('6');
});
