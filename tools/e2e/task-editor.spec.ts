import { button, expectAccessible, openTab, openTask, scan, shown, signIn } from './support/app';
import { expect, test } from './support/test';

const input = (page, name) => page.getByRole('textbox', { name });
const chooseType = (page, name) => page.getByRole('radio', { name }).click();

async function newTask(page, { supervisor }, reference) {
  await signIn(page, supervisor);
  await openTab(page, 'Manage');
  await button(page, /^New task Enter/).click();
  await input(page, 'Reference').fill(reference);
}

async function addLine(page, fields) {
  await button(page, 'Add line').click();
  for (const [name, text] of Object.entries(fields)) await input(page, name).fill(text);
  await button(page, 'Done').click();
}

/** The server publishes the task, but its answer is lost. */
async function publishUnanswered(page) {
  await page.route('**/tasks', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const lost = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/tasks'));
  await button(page, 'Publish').click();
  await lost;
}

/** The one task of the workspace, once its detail screen shows. */
async function saved(page, workspace) {
  await expect(button(page, 'Task actions')).toBeVisible();
  const { tasks } = await workspace.supervisor.call('GET', '/task-list');
  expect(tasks).toHaveLength(1);
  return workspace.task(tasks[0].id);
}

test('a draft is saved, edited and published', async ({ page, workspace }) => {
  await newTask(page, workspace, 'SO-7');
  await expect(button(page, 'Publish')).toBeDisabled();
  await expectAccessible(page);
  await addLine(page, { SKU: '00123', Location: 'A3-B1', Quantity: '4' });
  await addLine(page, { SKU: 'NUT', Location: 'A2-B1', Quantity: '1' });
  await addLine(page, { SKU: 'BOLT', Location: 'A1-B1', Quantity: '2' });
  await expectAccessible(page);
  await button(page, 'Save draft').click();
  expect(await saved(page, workspace)).toMatchObject({ status: 'draft', reference: 'SO-7', lineCount: 3 });

  await button(page, 'Task actions').click();
  await expectAccessible(page);
  await button(page, 'Edit draft').click();
  await button(page, /00123/).click();
  await input(page, 'Quantity').fill('99999');
  await button(page, 'Done').click();
  await button(page, 'Delete line 2').click();
  await button(page, 'Delete line').click();
  await button(page, 'Save draft').click();
  await saved(page, workspace);
  await button(page, 'Publish').click();
  await expect(button(page, 'Start')).toBeVisible();
  expect(await saved(page, workspace)).toMatchObject({
    status: 'open',
    lines: [
      { lineNo: 2, sku: 'BOLT', expectedQty: 2 },
      { lineNo: 1, sku: '00123', expectedQty: 99999 },
    ],
  });
});

test('a scanner fills a put away line, and a barcode gives its SKU or code', async ({ page, workspace }) => {
  await workspace.supervisor.call('POST', '/items', {
    sku: 'PEN-BLUE',
    description: 'Blue marker pen',
    barcodes: ['4006381333931'],
  });
  await workspace.supervisor.call('POST', '/locations', { code: 'A1-B2', barcode: '000102' });
  await newTask(page, workspace, 'PA-1');
  await chooseType(page, 'Put away');
  await button(page, 'Add line').click();
  for (const [name, code] of Object.entries({
    SKU: ']C1010400638133393110LOT7',
    Location: 'DOCK',
    Destination: '000102',
  })) {
    await expect(input(page, name)).toBeFocused();
    await scan(page, code);
  }
  await expect(input(page, 'SKU')).toHaveValue('PEN-BLUE');
  await expect(input(page, 'Destination')).toHaveValue('A1-B2');
  await expectAccessible(page);
  await expect(shown(page, 'Blue marker pen')).toBeVisible();
  await input(page, 'Quantity').fill('6');
  await page.keyboard.press('Enter');
  await button(page, 'Publish').click();
  expect(await saved(page, workspace)).toMatchObject({
    type: 'putaway',
    status: 'open',
    lines: [{ sku: 'PEN-BLUE', locationCode: 'DOCK', destinationCode: 'A1-B2', expectedQty: 6 }],
  });
});

test('only a count can leave a quantity blank', async ({ page, workspace }) => {
  await newTask(page, workspace, 'CC-1');
  await chooseType(page, 'Count');
  await addLine(page, { SKU: 'NUT', Quantity: '0' });
  await addLine(page, { SKU: 'BOLT' });
  await expect(button(page, /BOLT/)).toContainText('Blind');
  await chooseType(page, 'Receiving');
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('Line 2: Quantity is required');
  await expectAccessible(page);
  await chooseType(page, 'Count');
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Publish').click();
  expect((await saved(page, workspace)).lines).toMatchObject([{ expectedQty: 0 }, { expectedQty: null }]);
});

test('bad input gets its error beside the field', async ({ page, workspace }) => {
  await workspace.addTask([{ sku: 'NUT', location: 'A1-B1', qty: '1' }]);
  await newTask(page, workspace, '  ');
  await addLine(page, { Quantity: '1' });
  await expect(page.getByRole('alert')).toHaveText('SKU is required');
  await input(page, 'SKU').fill('nut');
  for (const quantity of ['-1', '2.5', '100000', '1e3', '']) {
    await input(page, 'Quantity').fill('1');
    await expect(page.getByRole('alert')).toBeHidden();
    await input(page, 'Quantity').fill(quantity);
    await button(page, 'Done').click();
    await expect(page.getByRole('alert')).toHaveText('Quantity must be a whole number from 0 to 99,999');
  }
  await expectAccessible(page);
  await input(page, 'Quantity').fill('3');
  await button(page, 'Done').click();
  await button(page, 'Save draft').click();
  await expect(page.getByRole('alert')).toHaveText('Reference is required');
  await input(page, 'Reference').fill('so-1001');
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toHaveText('A task of this type already has the reference so-1001');
  await expect(page.getByTestId('draft-line')).toHaveCount(1);
});

test('typed work is not lost without a question', async ({ page, workspace }) => {
  let asked;
  page.on('dialog', (dialog) => dialog.dismiss().then(() => (asked = dialog.type())));
  await newTask(page, workspace, 'SO-8');
  await button(page, 'Add line').click();
  await input(page, 'SKU').fill('NUT');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(input(page, 'SKU')).toHaveValue('NUT');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();

  await button(page, 'Back').click();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await page.evaluate(() => location.reload());
  await expect.poll(() => asked).toBe('beforeunload');
  await expect(input(page, 'Reference')).toHaveValue('SO-8');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Manage' })).toBeVisible();
  await expectAccessible(page);
});

test('failed tries to publish keep the form and make one task', async ({ page, context, workspace }) => {
  await newTask(page, workspace, 'SO-9');
  await addLine(page, { SKU: 'NUT', Quantity: '1' });
  await context.setOffline(true);
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await context.setOffline(false);

  await publishUnanswered(page);
  await button(page, 'Publish').dblclick();
  expect(await saved(page, workspace)).toMatchObject({ status: 'open', lineCount: 1, assigneeUid: null });
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a change that comes after an unanswered Publish is not passed off as saved', async ({
  page,
  workspace,
}) => {
  await newTask(page, workspace, 'SO-9');
  await addLine(page, { SKU: 'NUT', Quantity: '1' });
  await publishUnanswered(page);
  await input(page, 'Reference').fill('SO-10');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Already published')).toBeVisible();
  await button(page, 'Open the task').click();
  expect(await saved(page, workspace)).toMatchObject({ status: 'open', reference: 'SO-9' });
});

test("a count hides its quantities, and takes its own client's item", async ({ page, workspace }) => {
  for (const [client, sku] of [
    ['Acme', 'SHIRT-A'],
    ['North', 'SHIRT-N'],
  ]) {
    await workspace.supervisor.call('POST', '/items', { client, sku, barcodes: ['4006381333931'] });
  }
  await newTask(page, workspace, 'CC-7');
  const hide = page.getByRole('switch', { name: 'Hide expected quantities' });
  await expect(hide).toBeHidden();
  await chooseType(page, 'Count');
  await hide.click();
  await expectAccessible(page);
  await button(page, 'Use North').click();
  await addLine(page, { SKU: '4006381333931', Quantity: '31' });
  await expect(page.getByTestId('draft-line')).toContainText('SHIRT-N');
  await button(page, 'Publish').click();
  const task = await saved(page, workspace);
  expect(task).toMatchObject({ client: 'North', lines: [{ sku: 'SHIRT-N', expectedQty: 31 }] });
  expect((await workspace.operator.call('GET', `/tasks/${task.id}`)).lines).toMatchObject([
    { expectedQty: null },
  ]);
});

test('a draft is deleted from its editor', async ({ page, workspace }) => {
  await workspace.supervisor.call('POST', '/tasks', { type: 'count', reference: 'CC-2' });
  await signIn(page, workspace.supervisor);
  await openTask(page, 'CC-2');
  await button(page, 'Edit draft').click();
  await input(page, 'Reference').fill('CC-3');
  await button(page, 'Delete').click();
  await button(page, 'Delete draft').click();
  await expect(shown(page, 'No tasks yet')).toBeVisible();
});
