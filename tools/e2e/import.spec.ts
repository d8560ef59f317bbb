import { button, expectAccessible, openTask, shown, signIn } from './support/app';
import { expect, test } from './support/test';

const HEADER = 'type,reference,sku,location,qty';
const ORDER = `${HEADER}\npicking,SO-1001,BOLT,A1-B3,5\npicking,SO-1001,NUT,A2-B1,2\npicking,SO-1001,PIN,A1-B1,1\n`;

const radio = (page, name) => page.getByRole('radio', { name });

async function choose(page, content, name = 'orders.csv') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function storedTasks({ supervisor, task }) {
  const { tasks } = await supervisor.call('GET', '/tasks');
  return Promise.all(tasks.map(({ id }) => task(id)));
}

async function importOne(page) {
  await button(page, 'Import 1 task').click();
  await expect(shown(page, '1 task created')).toBeVisible();
}

test.beforeEach(async ({ page, workspace }) => {
  await signIn(page, workspace.supervisor);
  await button(page, 'Import').first().click();
});

test('check 2: three good rows make one task, and the bad row is listed', async ({ page, workspace }) => {
  await expectAccessible(page);
  await choose(page, `${ORDER}picking,SO-1001,CLIP,A1-B2,abc\n`);
  await expect(shown(page, 'Quantity "abc" is not a number')).toBeVisible();
  await expectAccessible(page);
  await importOne(page);
  await expect(shown(page, '1 error')).toBeVisible();
  await expect(shown(page, 'Row 5')).toBeVisible();
  await expectAccessible(page);
  expect(await storedTasks(workspace)).toMatchObject([
    { reference: 'SO-1001', status: 'open', lineCount: 3, lostRows: [5] },
  ]);
  await button(page, 'View tasks').click();
  await openTask(page);
});

test('the sample imports in two taps', async ({ page }) => {
  await button(page, /Use the sample file/).click();
  await button(page, 'Import 4 tasks').click();
  await expect(shown(page, '1 new location with no position')).toBeVisible();
  await button(page, 'View tasks').click();
  await openTask(page, 'SAMPLE-PICK');
});

test('5,001 rows and a workbook are refused by name, and 5,000 rows go in', async ({ page, workspace }) => {
  const rows = Array.from({ length: 5001 }, (_, n) => `picking,SO-${n % 500},SKU-${n},A1-B${n % 40},1`);
  await choose(page, [HEADER, ...rows].join('\n'));
  await expect(page.getByRole('alert')).toContainText('at most 5,000 rows');
  await choose(page, 'PK\x03\x04\x14\0', 'orders.xlsx');
  await expect(page.getByRole('alert')).toContainText('Save it as CSV');
  expect(await storedTasks(workspace)).toEqual([]);

  await choose(page, [HEADER, ...rows.slice(1)].join('\n'));
  await expect(shown(page, /^SKU-\d+$/)).toHaveCount(20);
  await button(page, 'Import 500 tasks').click();
  await expect(shown(page, '5,000 lines, 5,000 new items, 40 new locations')).toBeVisible();
});

test('the same file twice doubles nothing, and a changed order is flagged', async ({ page, workspace }) => {
  await choose(page, ORDER);
  await importOne(page);
  const before = await storedTasks(workspace);
  for (const [content, flags] of [
    [ORDER, 0],
    [ORDER.replace(',5', ',6'), 1],
  ]) {
    await button(page, 'Import another file').click();
    await choose(page, content);
    await button(page, 'Import 1 task').click();
    await expect(shown(page, '1 task already here')).toBeVisible();
    await expect(shown(page, 'Lines differ')).toHaveCount(flags);
  }
  await expectAccessible(page);
  expect(await storedTasks(workspace)).toEqual(before);
});

test('Windows text from Excel asks what is unclear, and is stored as it was meant', async ({
  page,
  workspace,
}) => {
  const text = 'Wareneingang\r\n\r\nArtikel;Bezeichnung;Menge\r\n00123;"Größe ""M"", blau";5.000\r\n';
  await choose(page, Buffer.from(text, 'latin1'));
  await expect(button(page, 'Import')).toBeDisabled();
  await expectAccessible(page);
  await radio(page, /^Größe/).click();
  await radio(page, 'Receiving').click();
  await expect(button(page, 'Import')).toBeDisabled();
  await radio(page, /^5000/).click();
  await page.getByLabel('Reference for the whole file').fill('PO-7');
  await importOne(page);
  expect(await storedTasks(workspace)).toMatchObject([
    {
      type: 'receiving',
      reference: 'PO-7',
      lines: [{ sku: '00123', locationCode: '', expectedQty: 5000 }],
      items: [{ description: 'Größe "M", blau' }],
    },
  ]);
});

test('codes that were formatted as numbers are asked about', async ({ page, workspace }) => {
  await choose(page, `${HEADER}\npicking,3770395.0,399573.0,A1-B3,5.0\n`);
  await expect(button(page, 'Import')).toBeDisabled();
  await radio(page, /formatted as numbers/).click();
  await importOne(page);
  expect(await storedTasks(workspace)).toMatchObject([{ reference: '3770395', lines: [{ sku: '399573' }] }]);
});

test('chosen columns are remembered for the same headers', async ({ page, workspace }) => {
  await choose(page, 'Order,Thing,Qty\nSO-1,BOLT,2\n');
  await radio(page, 'Picking').click();
  await expect(shown(page, 'Choose the SKU column')).toBeVisible();
  await button(page, /^SKU/).click();
  await expectAccessible(page);
  await radio(page, /^Thing/).click();
  await importOne(page);

  await button(page, 'Import another file').click();
  await choose(page, 'Order,Thing,Qty\nSO-2,NUT,3\n');
  await expect(shown(page, 'Set up like the last file')).toBeVisible();
  await importOne(page);
  expect((await storedTasks(workspace))[1]).toMatchObject({ type: 'picking', lines: [{ sku: 'NUT' }] });
});

test('offline, the file stays ready until the connection is back', async ({ page, context }) => {
  await context.setOffline(true);
  await choose(page, ORDER);
  await button(page, 'Import 1 task').click();
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await context.setOffline(false);
  await importOne(page);
});
