import { button, expectAccessible, openTab, scan, shown, signIn } from './support/app';
import { attachCamera, barcodePicture } from './support/camera';
import { expect, test } from './support/test';

const input = (page, name) => page.getByRole('textbox', { name: new RegExp(`^${name}`) });
const showItems = (page) => page.getByRole('radio', { name: 'Items' }).click();

async function openCatalogue(page, { supervisor }) {
  await signIn(page, supervisor);
  await openTab(page, 'Manage');
  await button(page, /^Locations & Items/).click();
}

test('a location is created, edited and deleted', async ({ page, workspace }) => {
  await openCatalogue(page, workspace);
  await expect(shown(page, 'No locations yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New location').click();
  await input(page, 'Code').fill('A2-B4');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, /A2-B4 Aisle 2 · Bay 4/).click();
  await input(page, 'Barcode').fill('000204');
  await input(page, 'Zone order').fill('0');
  await input(page, 'Bay').fill('');
  await button(page, 'Save').click();
  await button(page, /A2-B4 Zone order 0 · Aisle 2 000204/).click();
  expect((await workspace.supervisor.call('GET', '/locations')).locations).toMatchObject([
    { code: 'A2-B4', barcode: '000204', zoneOrder: 0, aisle: 2, bay: null, level: null },
  ]);
  await button(page, 'Delete').click();
  await button(page, 'Delete location').click();
  await expect(shown(page, 'No locations yet')).toBeVisible();
});

test('an item is created with barcodes and serial tracking, edited and deleted', async ({
  page,
  workspace,
}) => {
  const camera = await attachCamera(page);
  await openCatalogue(page, workspace);
  await showItems(page);
  await button(page, 'Add the first item').click();
  await input(page, 'SKU').fill('00123');
  await input(page, 'Description').fill('Größe "M", blau');
  await page.getByRole('switch', { name: 'Serial tracked' }).click();
  await camera.show(await barcodePicture('4006381333931', 'ean13'));
  await button(page, 'Scan with the camera').first().click();
  await expect(input(page, 'Barcode 1')).toHaveValue('4006381333931');
  await button(page, 'Add barcode').click();
  await input(page, 'Barcode 2').fill(' 4006381333931');
  await button(page, 'Add barcode').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This barcode is already listed');
  await expectAccessible(page);
  await input(page, 'Barcode 2').fill('CASE-12');
  await button(page, 'Save').click();

  await button(page, 'Edit item').click();
  await button(page, 'Remove barcode 1').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'No task uses this item')).toBeVisible();
  expect((await workspace.supervisor.call('GET', '/items')).items).toMatchObject([
    { sku: '00123', description: 'Größe "M", blau', barcodes: ['CASE-12'], serialTracked: true },
  ]);
  await button(page, 'Back').click();
  await button(page, /00123.*CASE-12/).click();
  await button(page, 'Edit item').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete item').click();
  await expect(shown(page, 'No items yet')).toBeVisible();
});

test('a bad position and a duplicate get their error beside the field', async ({ page, workspace }) => {
  await workspace.addTask([{ sku: 'NUT', location: 'DOCK', qty: '1' }]);
  await openCatalogue(page, workspace);
  await button(page, 'New location').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Code is required');
  await input(page, 'Code').fill('dock');
  for (const aisle of ['-1', '2.5', '1000000', '1e3']) {
    await input(page, 'Aisle').fill(aisle);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Use a whole number from 0 to 999,999');
    await input(page, 'Aisle').fill('1');
    await expect(page.getByRole('alert')).toBeHidden();
  }
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The location DOCK already exists');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await showItems(page);
  await button(page, 'New item').click();
  await input(page, 'SKU').fill('nut ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The item NUT already exists');
});

test('what an open task uses cannot be deleted', async ({ page, workspace }) => {
  await workspace.addTask([{ sku: 'NUT', location: 'DOCK', qty: '1' }]);
  await openCatalogue(page, workspace);
  await button(page, /DOCK No position/).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete location').click();
  await expect(page.getByRole('alert')).toContainText('DOCK is used by task SO-1001');
  await expectAccessible(page);
  await button(page, 'Go back').click();
  await button(page, 'Back').click();
  await showItems(page);
  await button(page, /NUT/).click();
  await button(page, 'Edit item').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete item').click();
  await expect(page.getByRole('alert')).toContainText('NUT is used by task SO-1001');
});

test('a long list loads page by page, and can be searched', async ({ page, workspace }) => {
  await workspace.addTask(
    Array.from({ length: 230 }, (_, index) => ({
      sku: `SKU-${100 + index}`,
      location: `A1-B${100 + index}`,
      qty: '1',
    })),
  );
  await openCatalogue(page, workspace);
  await button(page, /A1-B100/).hover();
  await expectAccessible(page);
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(button(page, /A1-B329/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await page.getByRole('searchbox').fill('317');
  await expect(page.getByTestId('record').filter({ visible: true })).toHaveText([/A1-B317/]);
  await showItems(page);
  await expect(page.getByTestId('record')).toHaveText([/SKU-317/]);
});

test('offline, a save keeps its form and the list loads once the connection returns', async ({
  page,
  context,
  workspace,
}) => {
  await workspace.addTask([{ sku: 'NUT', location: 'DOCK', qty: '1' }]);
  await openCatalogue(page, workspace);
  await button(page, /DOCK/).click();
  await context.setOffline(true);
  await input(page, 'Code').fill('DOCK-2');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await expect(input(page, 'Code')).toHaveValue('DOCK-2');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await showItems(page);
  await expect(shown(page, 'Could not load')).toBeVisible();
  await expect(button(page, /^Offline/)).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(button(page, /NUT/)).toBeVisible();
});

test("a pack is scanned in with its units, and another item's barcode is refused", async ({
  page,
  workspace,
}) => {
  await workspace.supervisor.call('POST', '/items', { sku: 'TAPE', barcodes: ['036000291452'] });
  await openCatalogue(page, workspace);
  await showItems(page);
  await button(page, 'New item').click();
  await input(page, 'SKU').fill('PEN');
  await expect(input(page, 'Client')).toBeHidden();
  await input(page, 'Barcode 1').click();
  await scan(page, ']C1010400638133393110LOT7', '0036000291452');
  await button(page, 'Add pack').click();
  await expect(input(page, 'Pack 1 barcode')).toBeFocused();
  await scan(page, '14006381333938');
  await expect(input(page, 'Units in pack 1')).toBeFocused();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('A pack holds a whole number of units');
  await input(page, 'Units in pack 1').fill('12');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('0036000291452 already belongs to the item TAPE');
  await expectAccessible(page);
  await button(page, 'Remove barcode 2').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Case of 12')).toBeVisible();
  expect((await workspace.supervisor.call('GET', '/items?q=pen')).items).toMatchObject([
    { barcodes: ['04006381333931'], packs: [{ barcode: '14006381333938', units: 12 }] },
  ]);
});

test('an item that changed since it was opened keeps both changes, and asks where they meet', async ({
  page,
  workspace,
}) => {
  const { call } = workspace.supervisor;
  const { id } = await call('POST', '/items', { sku: 'PEN', description: 'Pen' });
  await openCatalogue(page, workspace);
  await showItems(page);
  await button(page, /PEN/).click();
  await button(page, 'Edit item').click();
  await call('PATCH', `/items/${id}`, { barcodes: ['NEWER'] });
  await input(page, 'Description').fill('Blue pen');
  await button(page, 'Save').click();
  await expect(shown(page, 'NEWER')).toBeVisible();

  await button(page, 'Edit item').click();
  await call('PATCH', `/items/${id}`, { description: 'Navy pen' });
  await input(page, 'Description').fill('Dark blue pen');
  await page.getByRole('switch', { name: 'Serial tracked' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, /Yours: Dark blue pen\s+Theirs: Navy pen/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep theirs').click();
  await expect(shown(page, 'No task uses this item')).toBeVisible();
  expect(await call('GET', `/items/${id}`)).toMatchObject({
    description: 'Navy pen',
    barcodes: ['NEWER'],
    serialTracked: true,
  });
});

test('a shared barcode is listed until it is removed', async ({ page, workspace }) => {
  const { call } = workspace.supervisor;
  const first = await call('POST', '/locations', { code: 'A1-B1', barcode: 'L-9' });
  const second = await call('POST', '/locations', { code: 'A1-B2' });
  // Only an upgraded database holds a clash, so this answer stands in for one.
  const clashes = [{ code: 'L-9', items: [], locations: [first, { ...second, barcode: 'L-9' }] }];
  await page.route('**/clashes', (route) => route.fulfill({ json: { clashes } }));
  await openCatalogue(page, workspace);
  await expectAccessible(page);
  await button(page, /1 shared barcode/).click();
  await expectAccessible(page);
  await button(page, 'A1-B1').click();
  await page.unrouteAll();
  await input(page, 'Barcode').fill('');
  await button(page, 'Save').click();
  await expect(button(page, /A1-B2/)).toBeVisible();
  await expect(button(page, /shared barcode/)).toBeHidden();
});
