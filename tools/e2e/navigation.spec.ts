import { button, scan, shown, signIn, startTask } from './support/app';
import { expect, test } from './support/test';

test("the browser's Back leaves one screen at a time, and keeps a half-counted line", async ({
  page,
  workspace,
}) => {
  await workspace.addTask([{ sku: 'BOLT', location: 'A1-B1', qty: '3' }]);
  await signIn(page, workspace.operator);
  await startTask(page);
  await scan(page, 'A1-B1', 'BOLT', 'BOLT');
  await expect(page.getByTestId('counted')).toHaveText('2');

  await page.goBack();
  await expect(button(page, 'Start')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Tasks' })).toBeVisible();
  await startTask(page);
  await expect(page.getByTestId('counted')).toHaveText('2');
});

test("the browser's Back asks before typed text is lost", async ({ page, workspace }) => {
  await signIn(page, workspace.supervisor);
  await button(page, 'New task').first().click();
  await page.getByLabel('Reference').fill('PO-7');
  await page.evaluate(() => history.back());
  await expect(shown(page, /Discard/).first()).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByLabel('Reference')).toHaveValue('PO-7');
});
