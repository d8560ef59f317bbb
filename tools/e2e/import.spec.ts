import writeWorkbook from 'write-excel-file/node';
import { choose } from './import-support';
import { button, expectAccessible, openTask, shown, signIn } from './support/app';
import { expect, test } from './support/test';

const HEADER = 'type,reference,sku,location,qty';
const ORDER = `${HEADER}\npicking,SO-1001,BOLT,A1-B3,5\npicking,SO-1001,NUT,A2-B1,2\npicking,SO-1001,PIN,A1-B1,1\n`;

const radio = (page, name) => page.getByRole('radio', { name });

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

test('5,001 rows and a broken workbook are refused by name, and 5,000 rows go in', async ({
  page,
  workspace,
}) => {
  const rows = Array.from({ length: 5001 }, (_, n) => `picking,SO-${n % 500},SKU-${n},A1-B${n % 40},1`);
  await choose(page, [HEADER, ...rows].join('\n'));
  await expect(page.getByRole('alert')).toContainText('at most 5,000 rows');
  await choose(page, 'PK\x03\x04\x14\0', 'orders.xlsx');
  await expect(page.getByRole('alert')).toContainText('cannot be read as an .xlsx workbook');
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
  for (const [content, summary, flags] of [
    [ORDER, '1 unchanged task', 0],
    [ORDER.replace(',5', ',6'), '1 changed task', 1],
  ]) {
    await button(page, 'Import another file').click();
    await choose(page, content);
    await expect(shown(page, summary)).toBeVisible();
    await button(page, 'Import').click();
    await expect(shown(page, '1 task already here')).toBeVisible();
    await expect(shown(page, /^Differs$/)).toHaveCount(flags);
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
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Send orders.csv again').click();
  await importOne(page);
});

test('a lost answer and then a double tap import once, with the true result', async ({ page, workspace }) => {
  await choose(page, ORDER);
  await page.context().route('**/import', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Import 1 task').click();
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await button(page, 'Import 1 task').dblclick({ delay: 60 });
  await expect(shown(page, '1 task created')).toBeVisible();
  expect(await storedTasks(workspace)).toHaveLength(1);
});

test('columns that this device remembered in format 1 still apply', async ({ page }) => {
  const value = [{ headers: 'order\nthing\nqty', choices: { type: 'picking', columns: { sku: 1 } } }];
  await page.evaluate(
    (stored) => localStorage.setItem('files/import-choices', stored),
    JSON.stringify({ format: 1, value }),
  );
  await choose(page, 'Order,Thing,Qty\nSO-1,BOLT,2\n');
  await importOne(page);
});

test('a workbook asks for its sheet, and a chosen column shows on the task', async ({ page }) => {
  const data = [
    [...HEADER.split(','), 'Customer'],
    ['picking', 'SO-1001', '00123', 'A1-B3', 5, 'Corner shop'],
  ];
  await choose(
    page,
    await writeWorkbook([
      { sheet: 'Notes', data: [['Read me']] },
      { sheet: 'Orders', data },
    ]).toBuffer(),
    'day.xlsx',
  );
  await radio(page, /^Orders/).click();
  await button(page, /^Show on the task/).click();
  await page.getByRole('checkbox', { name: /^Customer/ }).click();
  await button(page, 'Done').click();
  await importOne(page);
  await button(page, 'View tasks').click();
  await openTask(page);
  await expect(shown(page, 'Corner shop')).toBeVisible();
  await expect(shown(page, '00123')).toBeVisible();
});

test('an item list shows what it changes', async ({ page, workspace }) => {
  await workspace.addTask([{ sku: 'BOLT', description: 'Bolt', qty: '1' }]);
  await choose(
    page,
    'Code,Name,EAN,Weight\nBOLT,Hex bolt,4006381333931,20\nNUT,Nut,,5\n',
    'items.csv',
    /^Item list/,
  );
  await expect(shown(page, 'Description: Bolt → Hex bolt')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 2 items').click();
  await expect(shown(page, '1 new item, 1 changed item')).toBeVisible();
});
