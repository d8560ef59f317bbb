import { button, expectAccessible, openTab, openTask, scan, shown, signIn } from './support/app';
import { attachCamera, barcodePicture } from './support/camera';
import { expect, test } from './support/test';

const field = (page) => page.getByRole('searchbox');
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test.beforeEach(async ({ workspace }) => {
  await workspace.addTask([
    {
      sku: 'PEN-BLUE',
      description: 'Blue marker pen',
      barcode: '4006381333931',
      location: 'A1-B1',
      qty: '5',
    },
    {
      reference: 'SO-2002',
      sku: 'TAPE-48',
      description: 'Packing tape',
      barcode: '036000291452',
      location: 'C7-B2',
      qty: '2',
    },
  ]);
});

async function openSearch(page, member) {
  await signIn(page, member);
  await openTab(page, 'Search');
  await expect(field(page)).toBeFocused();
}

test('acceptance check 10: a part of a reference finds the task, which opens', async ({
  page,
  workspace,
}) => {
  await openSearch(page, workspace.operator);
  await expectAccessible(page);
  await page.keyboard.type('1001');
  await expect(heading(page, '1 task')).toBeVisible();
  await openTask(page, 'SO-1001');
  await expect(button(page, 'Start')).toBeVisible();
});

test('finds by SKU, barcode, description and location, in any case', async ({ page, workspace }) => {
  await openSearch(page, workspace.operator);
  for (const [text, found, other] of [
    ['pen-bl', /SO-1001/, /SO-2002/],
    ['0002914', /SO-2002/, /SO-1001/],
    ['  MARKER ', /SO-1001/, /SO-2002/],
    ['c7-b', /SO-2002/, /SO-1001/],
  ]) {
    await field(page).fill(text);
    await expect(button(page, found)).toBeVisible();
    await expect(button(page, other)).toBeHidden();
  }
  await field(page).fill('%"<b>');
  await expect(shown(page, 'Nothing found')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Clear search').click();
  await expect(shown(page, 'Find a task or an item')).toBeVisible();
});

test('an item shows its barcodes and tasks, and an operator cannot edit it', async ({ page, workspace }) => {
  await openSearch(page, workspace.operator);
  await field(page).fill('marker');
  await expect(heading(page, '1 item')).toBeVisible();
  await expectAccessible(page);
  await button(page, /PEN-BLUE/).click();
  await expect(heading(page, 'Used by')).toBeVisible();
  await expect(shown(page, '4006381333931')).toBeVisible();
  await expect(button(page, 'Edit item')).toBeHidden();
  await expectAccessible(page);
  await openTask(page, 'SO-1001');
});

test('results show a change after going back to them', async ({ page, workspace }) => {
  await openSearch(page, workspace.supervisor);
  await field(page).fill('tape');
  await button(page, /TAPE-48/).click();
  await button(page, 'Edit item').click();
  await page.getByLabel('Description').fill('Brown tape');
  await button(page, 'Save').click();
  await expect(heading(page, 'Used by')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /TAPE-48/)).toContainText('Brown tape');
});

test('each scan replaces the last, and finds its item in any form', async ({ page, workspace }) => {
  await openSearch(page, workspace.operator);
  for (const [code, suffix, item] of [
    ['4006381333931', 'Enter', /PEN-BLUE/],
    ['0036000291452', 'Tab', /TAPE-48/],
    [']C1010400638133393110LOT7', 'Enter', /PEN-BLUE/],
    ['00036000291452', 'Enter', /TAPE-48/],
  ]) {
    await page.keyboard.type(code);
    await page.keyboard.press(suffix);
    await expect(field(page)).toHaveValue(code);
    await expect(button(page, item)).toBeVisible();
  }
  await button(page, /TAPE-48/).click();
  await button(page, 'Back').click();
  await heading(page, 'Search').click();
  await scan(page, 'C7-B2', 'A1-B1');
  await expect(field(page)).toHaveValue('A1-B1');
  await expect(button(page, /SO-1001/)).toBeVisible();

  // A tap ends the selection. Some scanners are slow, and some send the whole code at once.
  await field(page).click();
  await scan(page, 'A1-B1');
  await expect(field(page)).toHaveValue('A1-B1');
  await page.keyboard.type('C7-B2', { delay: 120 });
  await page.keyboard.press('Enter');
  await page.keyboard.insertText('PEN-BLUE');
  await page.keyboard.press('Enter');
  await expect(field(page)).toHaveValue('PEN-BLUE');
});

test('the camera fills the field and closes', async ({ page, workspace }) => {
  const camera = await attachCamera(page);
  await openSearch(page, workspace.operator);
  await field(page).fill('tape');
  await button(page, 'Scan with the camera').click();
  await expect(heading(page, 'Scan a barcode')).toBeVisible();
  await expectAccessible(page);
  await camera.show(await barcodePicture('(01)04006381333931(10)L7', 'gs1datamatrix'), { width: 0.4 });
  await expect(button(page, /PEN-BLUE/)).toBeVisible();
  await expect(heading(page, 'Scan a barcode')).toBeHidden();
});

test('with no camera it says so, and typing still works', async ({ page, workspace }) => {
  await openSearch(page, workspace.operator);
  await button(page, 'Scan with the camera').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await field(page).fill('2002');
  await expect(button(page, /SO-2002/)).toBeVisible();
});

test('offline it searches the cache and says so, until the connection returns', async ({
  page,
  context,
  workspace,
}) => {
  const [bin] = (await workspace.supervisor.call('GET', '/locations?q=A1-B1')).locations;
  await workspace.supervisor.call('PATCH', `/locations/${bin.id}`, { barcode: 'BIN-0001' });
  await signIn(page, workspace.operator);
  await openTask(page, 'SO-1001');
  await button(page, 'Back').click();
  await openTab(page, 'Search');
  await context.setOffline(true);
  await field(page).fill('04006381333931');
  await expect(shown(page, 'Only the tasks saved on this device')).toBeVisible();
  await expectAccessible(page);
  await button(page, /PEN-BLUE/).click();
  await expect(heading(page, 'Used by')).toBeVisible();
  await expect(button(page, /SO-1001/)).toBeVisible();
  await button(page, 'Back').click();

  await field(page).fill('BIN-0001');
  await expect(button(page, /PEN-BLUE/)).toBeHidden();
  await expect(button(page, /SO-1001/)).toBeVisible();

  await field(page).fill('tape packing');
  await expect(button(page, /TAPE-48/)).toBeVisible();
  await expect(button(page, /SO-2002/)).toBeHidden();
  await context.setOffline(false);
  await expect(button(page, /SO-2002/)).toBeVisible();
  await expect(shown(page, 'Only the tasks saved on this device')).toBeHidden();
});
