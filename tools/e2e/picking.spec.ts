import {
  button,
  chooseMode,
  expectAccessible,
  openTask,
  scan,
  shown,
  signIn,
  startNewTask as start,
  status,
} from './support/app';
import { expect, test } from './support/test';

const line = (n, qty = '2') => ({ sku: `SKU-${n}`, location: `A1-B${n}`, qty });
const results = (workspace, { id }) =>
  expect.poll(async () =>
    (await workspace.task(id)).lines.map((l) => [l.status, l.confirmedQty, l.exceptionReason]),
  );

test('acceptance 3: lines stand in walking order', async ({ page, workspace }) => {
  await workspace.addTask(
    ['', 'A1-B3', 'A2-B1', 'A2-B4', 'A1-B1'].map((location, n) => ({ ...line(n), location })),
  );
  await signIn(page, workspace.operator);
  await expectAccessible(page);
  await openTask(page);
  await expect(page.getByTestId('line-place')).toHaveText(['A1-B1', 'A1-B3', 'A2-B4', 'A2-B1']);
  await expect(page.getByTestId('line-row').last()).toContainText('No location');
  await expectAccessible(page);
});

test('acceptance 5: a short pick needs a reason', async ({ page, workspace }) => {
  const task = await start(page, workspace, [line(1, '5')]);
  await expectAccessible(page);
  await scan(page, 'A1-B1', 'SKU-1');
  await button(page, 'One more').click({ clickCount: 2 });
  await expectAccessible(page);
  await button(page, 'Confirm').click();
  await expect(shown(page, 'A reason is required')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await results(workspace, task).toEqual([['pending', 0, null]]);

  await button(page, 'Confirm').click();
  await button(page, 'Damaged').click();
  await expect(page.getByTestId('total-short')).toHaveText('1');
  await results(workspace, task).toEqual([['short', 3, 'damaged']]);
  await expectAccessible(page);
});

test('a clean pick of 10 lines needs no touch until the last Confirm', async ({ page, workspace }) => {
  const lines = Array.from({ length: 10 }, (_, n) => line(n + 1));
  lines[4].location = lines[3].location;
  const task = await start(page, workspace, lines);
  for (const [n, { location, sku }] of lines.entries())
    await scan(page, ...(n === 4 ? [] : [location]), sku, sku);
  await button(page, 'Confirm').click();
  await expect(page.getByTestId('total-done')).toHaveText('10');
  await button(page, 'Complete').click();
  await expect(shown(page, 'Completed')).toBeVisible();
  await expect.poll(async () => (await workspace.task(task.id)).status).toBe('completed');
  await results(workspace, task).toEqual(lines.map(() => ['done', 2, null]));
});

test('a quantity out of range is named, and the count stays', async ({ page, workspace }) => {
  await start(page, workspace, [line(1, '24')]);
  await scan(page, 'A1-B1', 'SKU-1');
  for (const quantity of ['-1', '2.5', '100000']) {
    await button(page, /^Counted/).click();
    await page.getByLabel('Quantity').fill(quantity);
    await button(page, 'Set').click();
    await expect(page.getByRole('alert')).toHaveText('Quantity must be a whole number from 0 to 99,999');
    await button(page, 'Close').click();
    await expect(page.getByTestId('counted')).toHaveText('1');
  }
  await button(page, /^Counted/).click();
  await expectAccessible(page);
  for (const key of ['1', '9', 'Delete digit', '2', 'Set']) await button(page, key).click();
  await expect(page.getByTestId('counted')).toHaveText('12');
  await button(page, 'All 24').click();
  await expect(page.getByTestId('counted')).toHaveText('24');
});

test('skip, not found, over with a note, and a correction', async ({ page, workspace }) => {
  const task = await start(page, workspace, [line(1), line(2), line(3)]);
  await button(page, 'Short/Exception').click();
  await button(page, /^Skip for now/).click();

  await scan(page, 'A1-B2');
  await button(page, 'Short/Exception').click();
  await button(page, 'Not found').click();

  await scan(page, 'A1-B3', 'SKU-3', 'SKU-3', 'SKU-3');
  await button(page, 'Confirm').click();
  await button(page, 'Other').click();
  await button(page, 'Save and confirm').click();
  await expect(page.getByRole('alert')).toHaveText('A note is required for Other');
  await page.getByLabel('What happened?').fill('sealed pack');
  await button(page, 'Save and confirm').click();

  await button(page, 'Menu').click();
  await button(page, 'Summary').click();
  await expect(shown(page, '1 line to finish')).toBeVisible();
  await expect(button(page, 'Complete')).toHaveCount(0);
  await button(page, 'Continue').click();
  await expect(page.getByTestId('lock-location')).toHaveText('A1-B1');
  await scan(page, 'A1-B1', 'SKU-1', 'SKU-1');
  await button(page, 'Confirm').click();
  await results(workspace, task).toEqual([
    ['done', 2, null],
    ['short', 0, 'not found'],
    ['over', 3, 'other: sealed pack'],
  ]);

  await button(page, /SKU-3/).click();
  await expectAccessible(page);
  for (const name of ['Edit', 'One less', 'Confirm']) await button(page, name).click();
  await results(workspace, task).toEqual([
    ['done', 2, null],
    ['short', 0, 'not found'],
    ['done', 2, null],
  ]);
});

test('the deck swipes, and the dock reaches any line', async ({ page, workspace }) => {
  await start(
    page,
    workspace,
    Array.from({ length: 25 }, (_, n) => line(n + 1)),
  );
  await page.mouse.move(300, 110);
  await page.mouse.down();
  await page.mouse.move(80, 110, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByTestId('lock-location')).toHaveText('A1-B2');

  await button(page, /^Line 2 of 25/).click();
  await button(page, 'Later lines').click();
  await page.getByRole('radio', { name: /A1-B24/ }).click();
  await expect(page.getByTestId('lock-location')).toHaveText('A1-B24');
});

test('acceptance 12: with the camera denied, its modes are off and typing works', async ({
  page,
  workspace,
  server,
}) => {
  const browser = await page.context().newCDPSession(page);
  const { browserContextId } = (await browser.send('Target.getTargetInfo')).targetInfo;
  await browser.send('Browser.setPermission', {
    permission: { name: 'camera' },
    setting: 'denied',
    origin: server,
    browserContextId,
  });
  const description = 'Work gloves with a nitrile coating, size L, in packs of twelve pairs';
  const task = await start(page, workspace, [{ ...line(1, '1'), description }]);
  for (const name of ['Camera barcode', 'OCR single line', 'OCR multiple lines']) {
    await expect(page.getByRole('radio', { name })).toBeDisabled();
  }
  await button(page, 'Open settings').click();
  await expect(shown(page, /allow the camera for this site/)).toBeVisible();
  await button(page, 'Close').click();

  await chooseMode(page, 'Manual');
  for (const code of [' a1-b1 ', 'sku-1']) {
    await page.getByRole('textbox', { name: 'Code' }).fill(code);
    await button(page, 'Submit code').click();
  }
  await expect(status(page)).toContainText('Item verified');
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible({ timeout: 20_000 });
  await expect(button(page, 'Confirm')).toBeInViewport({ ratio: 1 });
  await page.context().setOffline(false);
  await button(page, 'Confirm').click();
  await results(workspace, task).toEqual([['done', 1, null]]);
});

test('a task that someone else holds is read-only', async ({ page, workspace }) => {
  const task = await workspace.addTask([line(1)]);
  await workspace.operator.call('POST', `/tasks/${task.id}/claim`, {});
  await signIn(page, await workspace.addOperator('Operator 2'));
  await openTask(page);
  await expect(shown(page, 'In progress by Operator 1')).toBeVisible();
  await expect(button(page, 'Start')).toHaveCount(0);
});

test('the list filters by type, status and mine, with my work on top', async ({ page, workspace }) => {
  const mine = await workspace.addTask([line(1), { ...line(2), type: 'count', reference: 'CC-7' }]);
  await workspace.operator.call('POST', `/tasks/${mine.id}/claim`, {});
  await signIn(page, workspace.operator);
  const cards = page.getByRole('button').filter({ hasText: '1 line' });
  await expect(cards).toHaveText([/SO-1001/, /CC-7/]);
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await expect(cards).toHaveText([/SO-1001/]);
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await button(page, 'Type').click();
  await page.getByRole('radio', { name: 'Count' }).click();
  await expect(cards).toHaveText([/CC-7/]);
  await button(page, 'Status').click();
  await page.getByRole('radio', { name: 'Completed' }).click();
  await button(page, 'Clear filters').click();
  await expect(cards).toHaveCount(2);
});
