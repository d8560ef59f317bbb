import { button, expectAccessible, openTab, scan, shown, signIn, startTask } from './support/app';
import { decodePicture } from './support/camera';
import { expect, test } from './support/test';

test.beforeEach(async ({ page, workspace }) => {
  await signIn(page, workspace.operator);
  await openTab(page, 'Settings');
  await button(page, /^Bluetooth scanner setup/).click();
  await expect(page.getByTestId('last-scan')).toHaveText('Scan the barcode above');
});

test('one scan off the screen sets up a scanner that sends ~ and no suffix', async ({ page, workspace }) => {
  const { id } = await workspace.addTask([{ sku: '4006381333931', location: '', qty: '1' }]);
  const text = await decodePicture(await page.screenshot());
  await page.keyboard.type(text.replace('\x1d', '~'));
  await expect(shown(page, 'No suffix came')).toBeVisible();
  await expect(shown(page, 'Separators arrive as ~')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await startTask(page);
  await page.keyboard.type('010400638133393110L7~21S1');
  await expect(page.getByTestId('counted')).toHaveText('1');
  await button(page, 'Confirm').click();
  await expect
    .poll(async () => (await workspace.task(id)).lines[0])
    .toMatchObject({ serials: ['S1'], lots: [{ lot: 'L7' }] });
});

test('dropped separators and a wrong keyboard layout are named', async ({ page }) => {
  await scan(page, 'Zq-#19');
  await expect(shown(page, 'Separators do not arrive')).toBeVisible();
  await scan(page, 'Yqß§19');
  await expect(page.getByRole('alert')).toContainText('Wrong keyboard layout');
});

test('any other barcode shows with its suffix, which can be made the setting', async ({ page }) => {
  await scan(page, 'A1-B1');
  await expect(page.getByTestId('last-scan')).toHaveText('A1-B1');
  await expect(shown(page, 'Its suffix is Enter')).toBeVisible();
  await expect(button(page, /as the suffix/)).toBeHidden();

  await page.keyboard.type('4006381333931');
  await page.keyboard.press('Tab');
  await expect(page.getByTestId('last-scan')).toHaveText('4006381333931');
  await button(page, 'Use Tab as the suffix').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Scan suffix Tab')).toBeVisible();
});
