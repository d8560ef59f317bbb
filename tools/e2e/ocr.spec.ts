import { button, chooseMode, expectAccessible, scan, signIn, startTask, status } from './support/app';
import { attachCamera, barcodePicture } from './support/camera';
import {
  accept,
  field,
  labelPicture,
  linePicture,
  message,
  read,
  recognised,
  review,
  shoot,
} from './support/ocr';
import { expect, test } from './support/test';

const count = (page) => expect(page.getByTestId('ocr-count'));
const confirm = (page) => button(page.getByRole('dialog'), 'Confirm').click();
let camera;
let storedLine;

test.beforeEach(async ({ page, workspace }) => {
  const task = await workspace.addTask([
    { sku: 'RT-4471', description: 'Router', location: 'A1-B1', qty: '3', serialTracked: 'yes' },
    { sku: 'RT-4472', location: 'A1-B2', qty: '1' },
  ]);
  storedLine = async () => (await workspace.task(task.id)).lines[0];
  camera = await attachCamera(page);
  await signIn(page, workspace.operator);
  await startTask(page);
});

async function openAtSerials(page) {
  await scan(page, 'A1-B1', 'RT-4471');
  await chooseMode(page, 'OCR single line');
}

test('acceptance 6: a printed serial is shown for editing, and accepting adds it to the serials', async ({
  page,
}) => {
  await openAtSerials(page);
  await expectAccessible(page);
  await read(page, camera, linePicture('S/N: KX7742H93'));
  await expect(recognised(page)).toHaveValue('KX7742H93');
  await expectAccessible(page);
  await accept(page);
  await count(page).toHaveText('1 of 3');

  await read(page, camera, linePicture('KX7742H93'));
  await button(page, 'Accept').click();
  await expect(review(page).getByRole('alert')).toContainText('Serial KX7742H93 is already in this task');
  await recognised(page).fill('KX7742H94');
  await accept(page);
  await count(page).toHaveText('2 of 3');

  await read(page, camera, linePicture('KX7742H97'));
  await expect(review(page).getByRole('heading')).toHaveText('Serial 3 of 3');
  await accept(page);
  await confirm(page);
  await expect
    .poll(storedLine)
    .toMatchObject({ status: 'done', serials: ['KX7742H93', 'KX7742H94', 'KX7742H97'] });
  await expect(field(page, 'Location')).toBeChecked();
});

test('the field follows the step, and a neighbouring SKU is not accepted', async ({ page }) => {
  await chooseMode(page, 'OCR single line');
  await read(page, camera, linePicture('A1-B1'));
  await accept(page);
  await expect(field(page, 'SKU')).toBeChecked();

  for (const neighbour of ['RT-4472', 'RT-4477']) {
    await read(page, camera, linePicture(neighbour));
    await button(page, 'Accept').click();
    await expect(recognised(page)).toHaveValue(neighbour);
    await expect(review(page).getByRole('alert')).toContainText('Wrong item. Expected RT-4471');
    await expect(review(page).getByRole('alert').getByTestId('mark')).toHaveText('1');
    await button(page, 'Retake').click();
    await expect(field(page, 'SKU')).toBeChecked();
  }
  await read(page, camera, linePicture('RT-4471'));
  await accept(page);
  await expect(field(page, 'Serial')).toBeChecked();
  await read(page, camera, linePicture('RT-4471'));
  await expect(review(page).getByRole('alert')).toContainText('not a serial');
});

test('the field can be changed before or after the shutter, at any step', async ({ page }) => {
  await chooseMode(page, 'OCR single line');
  await read(page, camera, linePicture('1Z999AA10123456784'));
  await field(page, 'Tracking').click();
  await expect(review(page)).toContainText('UPS check digit');
  await accept(page);
  await expect(field(page, 'Location')).toBeChecked();

  await field(page, 'Serial').click();
  await read(page, camera, linePicture('KX7742H93'));
  await accept(page);
  await expect(field(page, 'Serial')).toBeChecked();
  await scan(page, 'A1-B1');
  await expect(field(page, 'SKU')).toBeChecked();
  await button(page, 'Close camera').click();
  await page.getByTestId('captured').click();
  await expect(button(page, 'Remove 1Z999AA10123456784')).toBeVisible();
  await expect(button(page, 'Remove KX7742H93')).toBeVisible();
});

test('only what is inside the frame is read, at any shape of window', async ({ page }) => {
  await openAtSerials(page);
  await shoot(page, camera, linePicture('KX7742H93'), { y: 0.3 });
  await expect(message(page)).toContainText('Nothing readable, try again', { timeout: 60_000 });
  await page.setViewportSize({ width: 1280, height: 720 });
  await shoot(page, camera, linePicture('KX7742H93'), { width: 0.36 });
  await expect(recognised(page)).toHaveValue('KX7742H93');
});

test('a code that runs out of the frame is not passed as a sure read', async ({ page }) => {
  await openAtSerials(page);
  await shoot(page, camera, linePicture('HT4472239756342297'), { width: 1 });
  await expect(review(page)).toContainText('Check this', { timeout: 60_000 });
});

test('the review works in the room that a keyboard leaves, and asks before it drops typed text', async ({
  page,
}) => {
  await openAtSerials(page);
  await read(page, camera, linePicture('KX7742H93'));
  await page.setViewportSize({ width: 360, height: 340 });
  await recognised(page).fill('KX7742H99');
  for (const part of [review(page).getByRole('img').first(), recognised(page), button(page, 'Accept')])
    await expect(part).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Escape');
  await button(page, 'Go back').click();
  await expect(recognised(page)).toHaveValue('KX7742H99');
  await recognised(page).press('Enter');
  await count(page).toHaveText('1 of 3');
});

test('a picture is sent nowhere, and is gone after use', async ({ page }) => {
  await openAtSerials(page);
  let largestUpload = 0;
  page.context().on('request', (request) => {
    largestUpload = Math.max(largestUpload, request.postDataBuffer()?.length ?? 0);
  });
  await read(page, camera, linePicture('KX7742H93'));
  const src = await review(page).locator('img').getAttribute('src');
  const exists = () =>
    page.evaluate(
      (url) =>
        fetch(url).then(
          () => true,
          () => false,
        ),
      src,
    );
  expect(await exists()).toBe(true);
  await accept(page);
  await expect.poll(exists).toBe(false);
  expect(largestUpload).toBeLessThan(1_000);
});

test('when the engine does not load, the other modes work, and it can be tried again', async ({
  page,
  context,
}) => {
  await context.route('**/ocr/*.onnx', (route) => route.abort());
  await chooseMode(page, 'OCR single line');
  await expect(page.getByRole('alert')).toContainText('The text reader did not load');
  await expectAccessible(page);
  await button(page, 'Use another mode').click();
  await scan(page, 'A1-B1');
  await chooseMode(page, 'Camera barcode');
  await camera.show(await barcodePicture('RT-4471'));
  await expect(status(page)).toContainText('Item verified');
  await button(page, 'Close camera').click();

  await chooseMode(page, 'OCR multiple lines');
  await expect(button(page, 'Try again')).toBeVisible();
  await context.unrouteAll();
  await button(page, 'Try again').click();
  await read(page, camera, labelPicture(['Router', 'S/N: KX7742H93']));
  await accept(page);
  await count(page).toHaveText('1 of 3');
});
