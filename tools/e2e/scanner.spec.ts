import { button, chooseMode, scan, signIn, startTask, status } from './support/app';
import { attachCamera } from './support/camera';
import { expect, test } from './support/test';

const LONG = 'ABCDEFGHIJ0123456789-abcdefghij 01234567';
const counted = (page) => expect(page.getByTestId('counted'));
let task;

test.beforeEach(async ({ page, workspace }) => {
  task = await workspace.addTask([{ sku: '4006381333931', barcode: LONG, location: 'A1-B1', qty: '100' }]);
  await attachCamera(page);
  await signIn(page, workspace.operator);
  await startTask(page);
  await chooseMode(page, 'Bluetooth scanner');
});

test('acceptance 8: a scanned location confirms its step', async ({ page }) => {
  await scan(page, 'A1-B2');
  await expect(status(page)).toHaveText(/Wrong location.*Expected A1-B1.*Scanned\s+A1-B2/);
  await expect(page.getByTestId('lock')).toBeVisible();
  await scan(page, 'A1-B1');
  await expect(status(page)).toContainText('Location verified');
  await expect(page.getByTestId('lock')).toHaveCount(0);
});

test('40 characters 20 ms apart are one scan, with Enter or Tab', async ({ page }) => {
  await scan(page, 'A1-B1');
  for (const suffix of ['Enter', 'Tab']) {
    await page.keyboard.type(LONG, { delay: 20 });
    await page.keyboard.press(suffix);
  }
  await counted(page).toHaveText('2');
});

test('100 scans back to back are 100 whole scans', async ({ page }) => {
  await scan(page, 'A1-B1');
  await page.keyboard.type('4006381333931\n'.repeat(100), { delay: 2 });
  await counted(page).toHaveText('100');
});

test('a scan arrives after a tap and under a sheet, and its Enter presses nothing', async ({ page }) => {
  await scan(page, 'A1-B1', LONG);
  await button(page, 'One more').click();
  await scan(page, LONG);
  await counted(page).toHaveText('3');

  await button(page, 'Short/Exception').click();
  await button(page, 'Damaged').focus();
  await scan(page, LONG, LONG);
  await counted(page).toHaveText('5');
});

test('a scan is never typed into the keypad, and is not lost under the camera', async ({ page }) => {
  await scan(page, 'A1-B1');
  await page.getByTestId('counted').click();
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toBeFocused();
  await scan(page, '4006381333931');
  await counted(page).toHaveText('1');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await chooseMode(page, /^Camera/);
  await expect(button(page, 'Close camera')).toBeVisible();
  await scan(page, LONG, LONG);
  await expect(page.getByTestId('camera-count')).toHaveText('3 / 100');
});

test('Enter sent as a character ends a scan', async ({ page }) => {
  for (const code of ['A1-B1\r\n', `${LONG}\n`, `${LONG}\n`]) await page.keyboard.insertText(code);
  await scan(page, LONG);
  await counted(page).toHaveText('3');
});

test('text with no suffix stays in view, and spoils no later scan', async ({ page }) => {
  await page.keyboard.type('A1-B1');
  await expect(page.getByRole('textbox', { name: 'Code' })).toHaveValue('A1-B1');
  await expect(page.getByTestId('lock')).toBeVisible();
  await button(page, 'Submit code').click();
  await expect(page.getByTestId('lock')).toHaveCount(0);

  await page.keyboard.type('xy');
  await expect(button(page, 'Submit code')).toBeVisible();
  await page.waitForTimeout(1_000);
  await scan(page, LONG);
  await counted(page).toHaveText('1');
});

test('GS1 scans match by their product number, and fill lot and serial', async ({ page, workspace }) => {
  await scan(page, 'A1-B1', ']C10104006381333931');
  await page.keyboard.press('Control+]');
  await scan(page, '0104006381333931');
  await page.keyboard.type(']d201040063813339311727123110L7');
  await page.keyboard.press('Control+]');
  await scan(page, '21S1');
  await button(page, 'Confirm').click();
  await button(page, 'Not found').click();
  await expect
    .poll(async () => (await workspace.task(task.id)).lines[0])
    .toMatchObject({ confirmedQty: 3, serials: ['S1'], capturedText: ['lot:L7'] });
});

test('control characters that come as Ctrl keys end the fields of a distributor label', async ({ page }) => {
  await scan(page, 'A1-B1');
  for (const [text, key] of [
    ['[)>', '^'],
    ['06', ']'],
    ['1P4006381333931', ']'],
    ['Q20', '6'],
    ['', 'd'],
  ]) {
    await page.keyboard.type(text);
    await page.keyboard.press(`Control+${key}`);
  }
  await page.keyboard.press('Enter');
  await counted(page).toHaveText('20');
});
