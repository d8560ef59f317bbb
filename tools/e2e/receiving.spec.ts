import { withGs1CheckDigit } from '@warehouse/core/scan/gtin';
import fc from 'fast-check';
import { button, countTouches, expectAccessible, scan, shown, startNewTask, status } from './support/app';
import { expect, test } from './support/test';

const GS = '\x1d';
const EAN = '4006381333931';
const receipt = (row) => ({ type: 'receiving', reference: 'PO-1', location: '', ...row });
const caps = (qty) => receipt({ sku: 'CAP-220', barcode: EAN, qty });
const counted = (page) => expect(page.getByTestId('counted'));
const storedLines = (workspace, { id }) =>
  expect.poll(async () => (await workspace.task(id)).lines, { timeout: 30_000 });

/** Line n of the receipt, with the labels of its goods. A label is one barcode, or several stacked ones. */
function goods(n) {
  const ean = withGs1CheckDigit(`4006381${String(n).padStart(5, '0')}`);
  const carton = withGs1CheckDigit(`1${ean.slice(0, -1)}`);
  const lot = (name, quantity, expiry = null) => ({ lot: `${name}${n}`, quantity, expiry });
  const [qty, labels, lots] = [
    [2, [[ean], [`PART-${n}`]], []],
    [13, [[carton], [ean]], []],
    [
      17,
      [[`]C1020${ean}172803313712${GS}10A${n}`], [`]C1020${ean}17290200375${GS}10B${n}`]],
      [lot('A', 12, '2028-03-31'), lot('B', 5, '2029-02-28')],
    ],
    [6, [[`]C1020${ean}`, `]C1376${GS}10C${n}`]], [lot('C', 6)]],
    [24, [[`]C1372${GS}10D${n}`, `]C102${carton}`]], [lot('D', 24)]],
  ][n % 5];
  const row = receipt({
    sku: `PART-${n}`,
    barcode: ean,
    caseBarcode: carton,
    caseQty: '12',
    qty: String(qty),
  });
  return { row, labels, result: { status: 'done', confirmedQty: qty, lots: expect.arrayContaining(lots) } };
}

test('a 30-line receipt is worked offline from a shuffled heap, with no touch until the last Confirm', async ({
  page,
  context,
  workspace,
}) => {
  const lines = Array.from({ length: 30 }, (_, n) => goods(n));
  await workspace.addTask([{ sku: 'STRAY', barcode: '5901234123457', location: '', qty: '1' }]);
  const task = await startNewTask(
    page,
    workspace,
    lines.map(({ row }) => row),
  );
  await context.setOffline(true);
  const touches = await countTouches(page);

  const labels = lines.flatMap((line) => line.labels);
  const [heap] = fc.sample(fc.shuffledSubarray(labels, { minLength: labels.length }), {
    seed: 1,
    numRuns: 1,
  });
  await scan(page, ...heap.slice(0, 20).flat(), '5901234123457');
  await expect(status(page)).toContainText('Wrong item');
  await expectAccessible(page);
  await button(page, 'Add line').click();
  await expect(page.getByTestId('line-sku')).toHaveText('STRAY');
  await button(page, 'Confirm').click();
  await scan(page, ...heap.slice(20).flat());
  await button(page, 'Confirm').click();
  await expect(page.getByTestId('total-done')).toHaveText('30');
  expect(await touches()).toBe(3);

  await button(page, 'Complete').click();
  await context.setOffline(false);
  const added = { sku: 'STRAY', lineNo: 31, expectedQty: 0, confirmedQty: 1, exceptionReason: 'extra stock' };
  await storedLines(workspace, task).toMatchObject([...lines.map(({ result }) => result), added]);
});

test('the loop asks about a new case, a lost separator, expired stock and an unknown code', async ({
  page,
  workspace,
}) => {
  const task = await startNewTask(page, workspace, [caps('15')]);
  await scan(page, '24006381333935');
  await expect(shown(page, 'How many in this case?')).toBeVisible();
  for (const key of ['6', 'Set']) await button(page, key).click();
  await counted(page).toHaveText('6');
  await scan(page, '24006381333935', '010400638133393110L721S1');
  await counted(page).toHaveText('13');
  await expectAccessible(page);
  await button(page, 'Lot L7, serial S1').click();
  await scan(page, '(01)04006381333931(17)200131(10)OLD');
  await button(page, 'Count it anyway').click();
  await scan(page, 'MAKER-77');
  for (const name of ['Link barcode', 'Set', 'Confirm']) await button(page, name).click();
  const lots = [
    { lot: 'L7', quantity: 1 },
    { lot: 'OLD', quantity: 1, expiry: '2020-01-31' },
  ];
  await storedLines(workspace, task).toMatchObject([{ status: 'done', serials: ['S1'], lots }]);

  await expect(button(page, 'Complete')).toBeVisible();
  await scan(page, EAN);
  await expect(status(page)).toContainText('Correcting CAP-220 · 16 of 15');
});

test('lots and expiries are typed, and damage says how many', async ({ page, workspace }) => {
  const task = await startNewTask(page, workspace, [caps('48')]);
  await scan(page, EAN);
  await button(page, 'Menu').click();
  await button(page, 'Serials, lot and tracking').click();
  const enter = async (values) => {
    for (const [name, text] of Object.entries(values)) await page.getByRole('textbox', { name }).fill(text);
    await button(page, 'Add').click();
  };
  await enter({ Value: 'A', Units: '30', Month: '13', Year: '2090' });
  await expect(page.getByRole('alert')).toHaveText('No such date');
  await enter({ Month: '2' });
  await expect(button(page, 'Remove A')).toBeVisible();
  await enter({ Value: 'B', Units: '6' });
  await expect(button(page, 'Remove B')).toBeVisible();
  await expectAccessible(page);
  for (const name of ['Close', 'Confirm']) await button(page, name).click();
  await page.getByLabel('Note').fill('crushed');
  for (const name of ['Damaged', '8']) await button(page, name).click();
  await expect(shown(page, '36 good, 8 damaged, 4 missing')).toBeVisible();
  await button(page, 'Set').click();
  const lots = [
    { lot: 'A', quantity: 30, expiry: '2090-02-28' },
    { lot: 'B', quantity: 6, expiry: null },
  ];
  await storedLines(workspace, task).toMatchObject([
    { exceptionReason: 'damaged: 8 damaged, 4 missing (crushed)', lots },
  ]);
});

test('a scan with the keypad open is a scan, and what was typed there stands', async ({
  page,
  workspace,
}) => {
  await startNewTask(page, workspace, [caps('48')]);
  for (const name of [/^Counted/, '1', '2']) await button(page, name).click();
  await scan(page, EAN);
  await expect(status(page)).toContainText('Item verified · 12 of 48');
  await button(page, /^Counted/).click();
  await expect(page.getByLabel('Quantity')).toBeVisible();
  await scan(page, '4711');
  await expect(status(page)).toContainText('Wrong item');
  await scan(page, EAN);
  await counted(page).toHaveText('13');
  await scan(
    page,
    `[)>\x1e06${GS}1PCAP-220${GS}Q20${GS}1T7731\x1e\x04`,
    'https://example.com/01/04006381333931/10/L7',
  );
  await expect(status(page)).toContainText('34 of 48 · lot L7');
});
