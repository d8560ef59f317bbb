import { button, openTab, scan, signIn, startTask } from './support/app';
import { expect, test } from './support/test';

test.use({ hasTouch: true });

/** Two touches, the second a little off the first. */
async function doubleTap(page, target) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(150);
  await page.touchscreen.tap(x + width / 2 + 8, y + height / 2 - 6);
}

test('a double tap confirms one blind line, and counts two on the stepper', async ({ page, workspace }) => {
  const blind = ['NUT', 'BOLT'].map((sku) => ({ type: 'count', sku, location: '', qty: '' }));
  const { id } = await workspace.addTask(blind);
  await signIn(page, workspace.operator);
  await startTask(page);
  await scan(page, 'NUT');
  await doubleTap(page, button(page, 'One more'));
  await expect(page.getByTestId('counted')).toHaveText('3');
  await doubleTap(page, button(page, 'Confirm'));
  await scan(page, 'BOLT');
  await expect(page.getByTestId('counted')).toHaveText('1');
  await button(page, 'Confirm').dblclick();
  await expect(button(page, 'Complete')).toBeVisible();
  await expect
    .poll(() => workspace.task(id))
    .toMatchObject({ status: 'in_progress', lines: [{ confirmedQty: 3 }, { confirmedQty: 1 }] });
});

test('the second half neither closes nor answers the sheet that the first opened', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.operator);
  await openTab(page, 'Settings');
  for (const row of [/^Default scan mode/, /^Change name/]) {
    await doubleTap(page, button(page, row));
    await page.waitForTimeout(500);
    await button(page.getByRole('dialog'), 'Close').tap();
  }
  await expect(button(page, /^Default scan mode Camera/)).toBeVisible();
});
