import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { button, expectAccessible, openTab, shown, signIn } from './support/app';
import { expect, test } from './support/test';

const LINE = { sku: 'BOLT', location: 'A1-B1', qty: '2' };

/** Imports a task, and has the operator finish it. `entries` change what is confirmed for a SKU. */
async function completeTask({ addTask, operator }, rows, entries = {}) {
  const task = await addTask(rows.map((row) => ({ ...LINE, ...row })));
  await operator.call('POST', `/tasks/${task.id}/claim`, {});
  for (const line of task.lines) {
    await operator.call('POST', `/lines/${line.id}/confirm`, {
      operationId: randomUUID(),
      confirmedQty: line.expectedQty,
      updatedAt: new Date().toISOString(),
      baseUpdatedAt: line.updatedAt,
      ...entries[line.sku],
    });
  }
  return operator.call('PATCH', `/tasks/${task.id}`, { status: 'completed' });
}

async function openExport(page) {
  await openTab(page, 'Manage');
  await button(page, /^Export/).click();
}

async function download(page, label) {
  const started = page.waitForEvent('download');
  await button(page, label).click();
  const file = await started;
  expect(file.suggestedFilename()).toMatch(/^results-[\d-]+(as-scanned)?\.csv$/);
  const text = await readFile(await file.path(), 'utf8');
  expect(text).toMatch(/^\ufeff/);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test.beforeEach(({ page, workspace }) => signIn(page, workspace.supervisor));

test('check 11: the file has one row a line, and the task is marked as exported', async ({
  page,
  workspace,
}) => {
  const task = await completeTask(workspace, [{}, { sku: 'NUT', qty: '5' }], {
    NUT: { confirmedQty: 3, exceptionReason: 'damaged' },
  });
  const other = await completeTask(workspace, [{ reference: 'SO-1002' }]);
  await openExport(page);
  await page.getByRole('checkbox', { name: /SO-1002/ }).click();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expectAccessible(page);

  const rows = await download(page, 'Export 1 task');
  expect(rows.map((row) => Object.values(row).join())).toEqual([
    `SO-1001,picking,1,BOLT,A1-B1,,2,2,done,,,Operator 1,${task.completedAt}`,
    `SO-1001,picking,2,NUT,A1-B1,,5,3,short,damaged,,Operator 1,${task.completedAt}`,
  ]);
  expect((await workspace.task(task.id)).exportedAt).not.toBeNull();
  expect((await workspace.task(other.id)).exportedAt).toBeNull();
  await expectAccessible(page);

  await button(page, 'Back to the list').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('radio', { name: 'By date' }).click();
  await expect(page.getByRole('checkbox', { name: /SO-1001.*Exported/ })).not.toBeChecked();
  await button(page, 'Select all').click();
  await expect(shown(page, 'Includes 1 task exported before')).toBeVisible();
  await expectAccessible(page);
  expect(await download(page, 'Export 2 tasks')).toHaveLength(3);
});

test('awkward values read back, run no formula, and lots come with nothing touched', async ({
  page,
  workspace,
}) => {
  await completeTask(
    workspace,
    [
      { sku: '00123' },
      { sku: '=1+1' },
      { sku: 'Größe "M", blau' },
      { sku: 'DRILL', qty: '3', serialTracked: 'yes' },
    ],
    { DRILL: { serials: ['S1', 'S2', 'S3'], capturedText: ['lot:L7', 'tracking:1Z999AA10123456784'] } },
  );
  await openExport(page);
  await expect(page.getByRole('switch', { name: /Add lot and tracking/ })).toBeChecked();
  await expectAccessible(page);
  expect(await download(page, 'Export 1 task')).toMatchObject([
    { sku: '00123' },
    { sku: "'=1+1" },
    { sku: 'Größe "M", blau' },
    { serials: 'S1|S2|S3', lot: 'L7', tracking: '1Z999AA10123456784' },
  ]);
  await expectAccessible(page);
  expect((await download(page, 'Download as scanned'))[1].sku).toBe('=1+1');
});

test("results go back in the imported file's own columns, and stay under Past exports", async ({
  page,
  server,
  workspace,
}) => {
  const { supervisor } = workspace;
  const answer = await fetch(`${server}/import?name=orders.csv&type=picking`, {
    method: 'POST',
    headers: { authorization: `Bearer ${supervisor.token}`, 'content-type': 'text/csv' },
    body: 'Order;SKU;Bin;Qty;Note\nSO-7;00123;A1-B1;5;ring first\n',
  });
  const { taskIds } = await answer.json();
  await completeTask({ ...workspace, addTask: () => workspace.task(taskIds[0]) }, [], {
    '00123': { confirmedQty: 3, exceptionReason: 'damaged' },
  });
  await openExport(page);
  await button(page, 'Layout').click();
  await page.getByRole('switch', { name: /own columns/ }).click();
  await button(page, /Confirmed quantity/).click();
  await page.getByRole('radio', { name: 'A new column' }).click();
  await expectAccessible(page);
  await button(page, 'Back').click();
  const rows = [{ Order: 'SO-7', SKU: '00123', Bin: 'A1-B1', Qty: '5', Note: 'ring first', confirmed: '3' }];
  expect(await download(page, 'Export 1 task')).toEqual(rows);

  await button(page, 'Back to the list').click();
  await button(page, 'Past exports').click();
  expect(await download(page, 'Download')).toEqual(rows);
  await expectAccessible(page);
});

// At any hour, one of these two is on another day than UTC.
for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("the dates are the supervisor's own days", async ({ page, workspace }) => {
      const { completedAt } = await completeTask(workspace, [{}]);
      const day = (shift) =>
        new Date(Date.parse(completedAt) + shift * 86_400_000).toLocaleDateString('sv', {
          timeZone: timezoneId,
        });
      await openExport(page);
      await page.getByRole('radio', { name: 'By date' }).click();
      await page.getByLabel('Completed to').fill(day(-1));
      await expect(shown(page, 'No task was completed on these days')).toBeVisible();
      await page.getByLabel('Completed from').fill(day(0));
      await expect(shown(page, 'The last day is before the first')).toBeVisible();
      await page.getByLabel('Completed to').fill(day(0));
      await expect(button(page, 'Export 1 task')).toBeVisible();
    });
  });
}

test.describe('with a poor connection', () => {
  test('the list says that it cannot load, and recovers', async ({ page }) => {
    await page.route('**/export/tasks*', (route) => route.abort());
    await openExport(page);
    await expect(shown(page, 'Could not load')).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expect(shown(page, 'Nothing to export')).toBeVisible();
    await expectAccessible(page);
  });

  test('a file whose answer was lost can be fetched again', async ({ page, workspace }) => {
    await completeTask(workspace, [{}]);
    await openExport(page);
    await page.route('**/exports', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, 'Export 1 task').click();
    expect(await download(page, 'Try again')).toMatchObject([{ sku: 'BOLT' }]);
  });
});
