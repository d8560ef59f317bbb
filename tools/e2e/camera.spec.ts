import sharp from 'sharp';
import { button, expectAccessible, scan, signIn, startTask, status } from './support/app';
import { attachCamera, barcodePicture } from './support/camera';
import { expect, test } from './support/test';

const count = (page) => expect(page.getByTestId('camera-count'));
let camera;
let task;

/** Collects every message that shows from now on. */
async function recordMessages(page) {
  await status(page).evaluate((strip) => {
    window.messages = [];
    const options = { subtree: true, childList: true, characterData: true };
    new MutationObserver(() => window.messages.push(strip.textContent)).observe(strip, options);
  });
  return () => page.evaluate(() => window.messages.join('\n'));
}

/** Shows barcodes stacked on one label, inside the aiming frame. */
async function showLabel(...texts) {
  const strip = async (text) =>
    sharp(await barcodePicture(text))
      .resize(1000, 200, { fit: 'fill' })
      .toBuffer();
  const strips = await Promise.all(texts.map(strip));
  await camera.show(
    await sharp(strips, { join: { background: 'white' } })
      .png()
      .toBuffer(),
  );
}

test.beforeEach(async ({ page, workspace }) => {
  task = await workspace.addTask([
    { sku: '4006381333931', location: 'A1-B1', qty: '2' },
    { sku: 'TISSUES', barcode: '036000291452', location: 'A1-B2', qty: '1' },
    { sku: 'ROUTER', serialTracked: 'yes', location: 'A1-B3', qty: '3' },
  ]);
  camera = await attachCamera(page);
  await signIn(page, workspace.operator);
  await startTask(page);
  await button(page, 'Open camera').click();
  await camera.show(await barcodePicture('A1-B1'));
  await expect(status(page)).toContainText('Location verified');
});

test('acceptance 4: a different barcode is a red mismatch, and the line stays pending', async ({
  page,
  workspace,
}) => {
  await camera.show(await barcodePicture('5901234123457', 'ean13'));
  await expect(status(page)).toHaveText(/Wrong item.*Expected 4006381333931.*Scanned\s+5901234123457/);
  await expect(status(page)).toHaveCSS('background-color', 'rgb(190, 28, 20)');
  await count(page).toHaveText('0 / 2');
  expect((await workspace.task(task.id)).lines[0].status).toBe('pending');
  await expectAccessible(page);
});

test('a code counts once for each time in view, and a lingering label is no mismatch', async ({ page }) => {
  const messages = await recordMessages(page);
  await page.waitForTimeout(2_000);
  const item = await barcodePicture('4006381333931', 'ean13');
  await camera.show(item);
  await page.waitForTimeout(3_000);
  await count(page).toHaveText('1 / 2');
  await camera.clear();
  await page.waitForTimeout(2_000);
  await camera.show(item);
  await count(page).toHaveText('2 / 2');

  await camera.show(await barcodePicture('A1-B2'));
  await count(page).toHaveText('0 / 1');
  await camera.show(await barcodePicture('036000291452', 'upca'));
  await count(page).toHaveText('1 / 1');
  expect(await messages()).not.toContain('Wrong');
  await button(page.getByRole('dialog'), 'Confirm').click();
  await count(page).toHaveText('0 / 3');
});

test('the right code among wrong ones is one success, and no red flash', async ({ page }) => {
  const messages = await recordMessages(page);
  await showLabel('OTHER-1', '4006381333931', 'OTHER-2');
  await count(page).toHaveText('1 / 2');
  await page.waitForTimeout(2_000);
  expect(await messages()).not.toContain('Wrong');
  await count(page).toHaveText('1 / 2');
});

test('a GS1 DataMatrix fills lot and serial', async ({ page }) => {
  await camera.show(await barcodePicture('(01)04006381333931(10)L7(21)S1', 'gs1datamatrix'), { width: 0.5 });
  await count(page).toHaveText('1 / 2');
  await button(page, 'Close camera').click();
  await page.getByTestId('captured').click();
  await expect(button(page, 'Remove L7')).toBeVisible();
  await expect(button(page, 'Remove S1')).toBeVisible();
});

test('the camera stays open under a reason, and a scanner works beside it', async ({ page }) => {
  await camera.clear();
  await scan(page, '4006381333931');
  await count(page).toHaveText('1 / 2');
  await button(page.getByRole('dialog'), 'Confirm').click();
  await button(page, 'Not found').click();
  await count(page).toHaveText('0 / 1');
});

test('opening the camera again on the same carton counts nothing', async ({ page }) => {
  await camera.show(await barcodePicture('4006381333931', 'ean13'));
  await count(page).toHaveText('1 / 2');
  await button(page, 'Close camera').click();
  await page.waitForTimeout(2_000);
  await button(page, 'Open camera').click();
  await page.waitForTimeout(2_500);
  await count(page).toHaveText('1 / 2');
});

test("a wrong item beside the bin's label is a mismatch, and a code outside the frame is not read", async ({
  page,
}) => {
  await camera.show(await barcodePicture('4006381333931', 'qrcode'), { width: 0.2, y: 0.85 });
  await page.waitForTimeout(2_000);
  await count(page).toHaveText('0 / 2');
  await showLabel('A1-B1', 'TISSUES');
  await expect(status(page)).toContainText('Wrong item');
});

test('a label with SKU, serial, MAC and part barcodes gives one serial', async ({ page }) => {
  await camera.clear();
  await scan(page, '4006381333931', '4006381333931', 'A1-B2', 'TISSUES', 'A1-B3');
  await showLabel('ROUTER', 'KX774223', '001A2B3C4D5E', 'PN-8841');
  await expect(button(page, 'PN-8841')).toBeVisible();
  await button(page, 'KX774223').click();
  await page.waitForTimeout(2_000);
  await count(page).toHaveText('1 / 3');
});
