import {
  button,
  chooseMode,
  countTouches,
  expectAccessible,
  scan,
  startNewTask,
  startTask,
} from './support/app';
import { attachCamera } from './support/camera';
import {
  accept,
  goOffline,
  linePicture,
  message,
  paperPicture,
  recognised,
  review,
  row,
  shoot,
} from './support/ocr';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });
test.slow();

const IN_FRAME = { width: 0.72, y: 0.5 };

/** Opens a receipt after a reload with no network, though the text reader has never been used. */
async function receiveOffline(page, workspace, lines) {
  const camera = await attachCamera(page);
  const { id } = await startNewTask(
    page,
    workspace,
    lines.map((line) => ({ type: 'receiving', reference: 'PO-7', location: 'DOCK-1', ...line })),
  );
  const reconnect = await goOffline(page);
  await startTask(page, 'PO-7');
  return { camera, reconnect, storedLines: async () => (await workspace.task(id)).lines };
}

test('20 serials that are held up in turn take two touches', async ({ page, workspace }) => {
  const serials = Array.from({ length: 20 }, (_, index) => `KX${774_223 + 37 * index}`);
  const { camera, reconnect, storedLines } = await receiveOffline(page, workspace, [
    { sku: 'RT-4471', qty: '20', serialTracked: 'yes' },
  ]);
  await scan(page, 'DOCK-1', 'RT-4471');

  const touches = await countTouches(page);
  await chooseMode(page, 'OCR single line');
  for (const serial of serials) {
    await camera.show(await linePicture(`S/N: ${serial}`), IN_FRAME);
    await expect(button(page, `Edit ${serial}`)).toBeInViewport({ timeout: 60_000 });
  }
  await expectAccessible(page);
  await button(page, 'Accept 20').click();
  await expect(button(page.getByRole('dialog'), 'Confirm')).toBeVisible();
  expect(await touches()).toBe(2);

  await button(page.getByRole('dialog'), 'Confirm').click();
  await reconnect();
  await expect.poll(storedLines).toMatchObject([{ status: 'done', serials }]);
});

test('in a run of serials, a repeat is refused, a doubtful read stops, and each can be edited', async ({
  page,
  workspace,
}) => {
  const { camera, reconnect, storedLines } = await receiveOffline(page, workspace, [
    { sku: 'RT-4471', qty: '3', serialTracked: 'yes' },
  ]);
  await scan(page, 'DOCK-1', 'RT-4471');
  await chooseMode(page, 'OCR single line');
  for (const serial of ['KX774223', 'KX774224']) {
    await camera.show(await linePicture(serial), IN_FRAME);
    await expect(button(page, `Edit ${serial}`)).toBeVisible({ timeout: 60_000 });
  }
  await camera.show(await linePicture('KX774223'), IN_FRAME);
  await expect(message(page)).toContainText('KX774223 is already in the list', { timeout: 30_000 });

  await camera.show(await linePicture('KX7742259756342297'), { ...IN_FRAME, width: 1 });
  await expect(review(page)).toContainText('Check this', { timeout: 30_000 });
  await recognised(page).fill('KX774225');
  await accept(page);
  await button(page, 'Edit KX774224').click();
  await recognised(page).fill('kx774229');
  await button(page, 'Done').click();
  await button(page, 'Accept 3').dblclick();
  await button(page.getByRole('dialog'), 'Confirm').click();
  await reconnect();
  await expect.poll(storedLines).toMatchObject([{ serials: ['KX774223', 'kx774229', 'KX774225'] }]);
});

test('a delivery note of 12 rows, photographed askew, fills its 12 lines', async ({ page, workspace }) => {
  const goods = Array.from({ length: 12 }, (_, index) => ({
    sku: `${['CB', 'HD', 'RT'][index % 3]}-${2_211 + 137 * index}`,
    quantity: [24, 6, 120, 1, 48, 12][index % 6] + index,
    lot: `${4_411 + 73 * index}A`,
    expiry: `2038-${String(index + 1).padStart(2, '0')}-15`,
  }));
  // The list is in another order than the note, and expects more of one item than came.
  const listed = goods.toReversed();
  const { camera, reconnect, storedLines } = await receiveOffline(
    page,
    workspace,
    listed.map(({ sku, quantity }, index) => ({ sku, qty: String(quantity + (index === 0 ? 2 : 0)) })),
  );
  const note = [
    'DELIVERY NOTE 88213        Order PO-7',
    'Pos  Item     Lot    Expiry      Qty',
    ...goods.map(({ sku, lot, expiry, quantity }, index) =>
      [String(index + 1).padStart(3), sku, lot, expiry, String(quantity).padStart(3)].join('  '),
    ),
  ];
  await chooseMode(page, 'OCR multiple lines');
  await shoot(page, camera, paperPicture(note, -6), { width: 0.74 });
  await expect(review(page).getByRole('checkbox')).toHaveCount(12, { timeout: 90_000 });
  await expectAccessible(page);
  await row(page, '2 short of').getByRole('checkbox', { name: listed[0].sku, checked: false }).click();
  await button(page, 'Fill 12 lines').click();

  await button(page, 'Confirm').click();
  await button(page, /Not found/).click();
  await button(page, 'Menu').click();
  await button(page, /Summary/).click();
  await button(page, 'Confirm 11 lines as counted').click();
  await reconnect();
  await expect
    .poll(storedLines)
    .toMatchObject(listed.map(({ sku, ...lot }) => ({ sku, confirmedQty: lot.quantity, lots: [lot] })));
});
