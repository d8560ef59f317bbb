import { button, chooseMode, expectAccessible, scan, signIn, startTask } from './support/app';
import { attachCamera } from './support/camera';
import { accept, field, labelPicture, message, read, recognised, review, row, shoot } from './support/ocr';
import { expect, test } from './support/test';

let camera;

/** Opens a receiving line at its item step. Gives a function that fetches the server's copy of the line. */
async function receive(page, workspace, line = {}) {
  const task = await workspace.addTask([
    { type: 'receiving', reference: 'PO-7', sku: 'RT-4471', location: 'DOCK-1', qty: '24', ...line },
  ]);
  camera = await attachCamera(page);
  await signIn(page, workspace.operator);
  await startTask(page, 'PO-7');
  await scan(page, 'DOCK-1');
  return async () => (await workspace.task(task.id)).lines[0];
}

test('acceptance 7: one of three lines is mapped to tracking, and is saved in capturedText', async ({
  page,
  workspace,
}) => {
  const storedLine = await receive(page, workspace, { qty: '1' });
  await scan(page, 'RT-4471');
  await chooseMode(page, 'OCR multiple lines');
  await read(page, camera, labelPicture(['Northern Freight', 'NF-7734-2296', 'Keep dry']));
  await expect(review(page).getByRole('checkbox')).toHaveCount(3);
  await row(page, 'NF-7734-2296').getByRole('button').click();
  await field(page, 'Tracking').click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await accept(page);
  await expect(page.getByTestId('captured')).toContainText('NF-7734-2296');
  await button(page, 'Confirm').click();
  await expect.poll(storedLine).toMatchObject({ capturedText: ['tracking:NF-7734-2296'] });
});

test('a clean label takes two taps, and its values can be removed before they sync', async ({
  page,
  workspace,
}) => {
  const storedLine = await receive(page, workspace);
  await chooseMode(page, 'OCR multiple lines');
  await read(page, camera, labelPicture(['SKU: RT-4471', 'LOT: 2647A', 'QTY: 24', '1Z999AA10123456784']));
  await expectAccessible(page);
  await accept(page);
  await page.getByTestId('captured').click();
  await button(page, 'Remove 2647A').click();
  await button(page, 'Close').click();
  await button(page, 'Confirm').click();
  await expect.poll(storedLine).toMatchObject({
    status: 'done',
    confirmedQty: 24,
    capturedText: ['tracking:1Z999AA10123456784'],
  });
});

test('a value of a turned label is edited and remapped', async ({ page, workspace }) => {
  await receive(page, workspace);
  await chooseMode(page, 'OCR multiple lines');
  await read(
    page,
    camera,
    labelPicture(['', 'Northern Freight', 'LOT: 2647A', 'QTY: 24', 'Keep dry', '', ''], {
      width: 460,
      skew: 90,
    }),
  );
  await row(page, 'Quantity').getByRole('checkbox').click();
  await row(page, '2647A').getByRole('button').click();
  await field(page, 'Tracking').click();
  await button(page, 'Done').click();
  await page.keyboard.press('Escape');
  await button(page, 'Go back').click();
  await row(page, '2647A').getByRole('button').click();
  await recognised(page).fill('2647-b');
  await button(page, 'Done').click();
  await accept(page);
  await expect(page.getByTestId('captured')).toHaveText(/^[Tt]racking\s*2647-b$/);
});

test("neither a blank label nor another item's goes in", async ({ page, workspace }) => {
  await receive(page, workspace);
  await chooseMode(page, 'OCR multiple lines');
  await shoot(page, camera, labelPicture(['', '', '']));
  await expect(message(page)).toContainText('Nothing readable, try again', { timeout: 60_000 });
  await read(page, camera, labelPicture(['SKU: RT-4477', 'LOT: 2647A', 'QTY: 24']));
  await button(page, 'Accept 3').click();
  await expect(review(page).getByRole('alert')).toContainText('Wrong item. Expected RT-4471');
  await button(page, 'Retake').click();
  await button(page, 'Close camera').click();
  await expect(page.getByTestId('captured')).toBeHidden();
});

test('a sheet of 20 serials goes in at once, without its duplicates and surplus', async ({
  page,
  workspace,
}) => {
  const serials = Array.from({ length: 19 }, (_, index) => `KX${774_223 + 37 * index}`);
  const sheet = serials.toSpliced(7, 0, serials[2]);
  const storedLine = await receive(page, workspace, { qty: '17', serialTracked: 'yes' });
  await scan(page, 'RT-4471', serials[0]);
  await chooseMode(page, 'OCR multiple lines');
  await read(
    page,
    camera,
    labelPicture(Array.from({ length: 10 }, (_, line) => sheet.slice(2 * line, 2 * line + 2))),
  );
  await expect(review(page).getByRole('checkbox')).toHaveCount(20);
  await expect(row(page, 'Already in this task')).toContainText(serials[0]);
  await expect(row(page, 'Listed twice')).toContainText(serials[2]);
  await expect(row(page, 'Over the 17 expected')).toHaveCount(2);
  const surplus = (await row(page, 'Over the 17 expected').allTextContents()).join();
  await expect(button(page, 'Accept 16')).toBeInViewport();
  await expectAccessible(page);
  await accept(page);
  await button(page, 'Confirm').click();
  await expect
    .poll(async () => (await storedLine()).serials.sort())
    .toEqual(serials.filter((serial) => !surplus.includes(serial)));
});

test('cartons add up, a date is asked about once, and a carton that was read is a duplicate', async ({
  page,
  workspace,
}) => {
  const storedLine = await receive(page, workspace);
  const carton = (lot, expiry, sscc) =>
    labelPicture(['RT-4471', `LOT/EXP: ${lot} ${expiry}`, 'QTY: 2 x 6', `SSCC ${sscc}`], { width: 700 });
  await chooseMode(page, 'OCR multiple lines');
  await read(page, camera, carton('2647A', '03/04/38', '340428650449381148'));
  await expect(button(page, /^Accept/)).toBeDisabled();
  await button(page, '3 Apr 2038').click();
  for (const name of ['SKU', 'Quantity', 'Lot', 'Expiry', 'Tracking'])
    await expect(row(page, name)).toBeInViewport();
  await accept(page);

  await read(page, camera, carton('2647A', '03/04/38', '340428650449381148'));
  await expect(review(page).getByRole('alert')).toContainText('already counted');
  await button(page, 'Retake').click();
  await read(page, camera, carton('2648A', '05/06/38', '154137875071392636'));
  await expect(button(page, /^Accept/)).toBeEnabled();
  await button(page, /^Accept/).dblclick();
  await expect(button(page, 'Confirm')).toBeVisible();
  expect((await storedLine()).status).toBe('pending');
  await button(page, 'Confirm').click();
  await expect.poll(storedLine).toMatchObject({
    confirmedQty: 24,
    lots: [
      { lot: '2647A', expiry: '2038-04-03', quantity: 12 },
      { lot: '2648A', expiry: '2038-06-05', quantity: 12 },
    ],
  });
});

test('a SKU with a look-alike verifies nothing until the operator says which it is', async ({
  page,
  workspace,
}) => {
  await workspace.addTask([{ reference: 'SO-9', sku: 'BX-1O50', location: 'A1-B1', qty: '1' }]);
  await receive(page, workspace, { sku: 'BX-1050' });
  await chooseMode(page, 'OCR multiple lines');
  await read(page, camera, labelPicture(['SKU: BX-1O50', 'QTY: 24']));
  await expect(button(page, /^Accept/)).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'It says BX-1O50').click();
  await expect(review(page).getByRole('alert')).toContainText('Expected BX-1050');
  await scan(page, 'BX-1050');
  await expect(message(page)).toContainText('1 of 24');
});
