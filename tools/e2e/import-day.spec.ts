import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { choose } from './import-support';
import { button, expectAccessible, openTab, scan, shown, signIn } from './support/app';
import { expect, test } from './support/test';

const HEADER = 'Client,Order,SKU,Bin,Qty,Status';
const MORNING = `${HEADER}
North,1001,TSHIRT-M,A1-B1,2,Released
North,1001,CAP,A1-B2,1,Released
South,1001,TSHIRT-M,A1-B1,4,Released
North,1002,CAP,A1-B2,1,Released
South,1003,MUG,A2-B1,2,On Hold
South,1004,MUG,A2-B1,9,Released
North,1005,CAP,A1-B2,1,Released
North,1005,SOCK,A1-B3,2,Released`;
const NOON = `${HEADER}
North,1001,TSHIRT-M,A1-B1,2,Released
North,1001,SOCK,A1-B3,1,Released
South,1001,TSHIRT-M,A1-B1,1,Backorder
North,1002,CAP,A1-B2,1,Cancelled
South,1003,MUG,A2-B1,2,Released
South,1004,MUG,A2-B1,9,Released
North,1005,CAP,A1-B2,1,Released
North,1005,SOCK,A1-B3,5,Released
South,1006,MUG,A2-B1,1,Released`;

const tick = (page, name) => page.getByRole('checkbox', { name }).click();

async function openFromManage(page, name) {
  await page.goto('/');
  await openTab(page, 'Manage');
  await button(page, name).click();
}

async function exportRest(page) {
  await openFromManage(page, /^Export/);
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Export \d+ tasks/).click(),
  ]);
  return Papa.parse(await readFile(await file.path(), 'utf8'), { header: true, skipEmptyLines: true }).data;
}

test("across a day's files and exports, every picked unit stands once", async ({
  page,
  browser,
  server,
  workspace,
}) => {
  test.slow();
  const { supervisor } = workspace;
  const colleague = await workspace.addOperator('Operator 2');
  const tasks = async () => (await supervisor.call('GET', '/tasks')).tasks;
  const order = async (client, reference) =>
    (await tasks()).find((task) => task.client === client && task.reference === reference);
  async function pickElsewhere({ id }, missing = 0) {
    for (const line of (await workspace.task(id)).lines) {
      await colleague.call('POST', `/lines/${line.id}/confirm`, {
        operationId: randomUUID(),
        confirmedQty: line.expectedQty - missing,
        exceptionReason: missing ? 'not found' : null,
        updatedAt: new Date().toISOString(),
      });
    }
    await colleague.call('PATCH', `/tasks/${id}`, { status: 'completed' });
  }

  await signIn(page, supervisor);
  await openFromManage(page, /^Import/);
  await choose(page, MORNING, 'morning.csv');
  await page.getByRole('radio', { name: 'Picking' }).click();
  await button(page, 'Import 6 tasks').click();
  await expect(shown(page, '6 tasks created')).toBeVisible();

  await pickElsewhere(await order('South', '1001'), 1);
  await pickElsewhere(await order('North', '1005'));
  await supervisor.call('PATCH', `/tasks/${(await order('South', '1004')).id}`, { status: 'cancelled' });
  const exported = await exportRest(page);

  const floor = await browser.newContext({ baseURL: server });
  const phone = await floor.newPage();
  await signIn(phone, workspace.operator);
  await phone.getByRole('button').filter({ hasText: '1001' }).filter({ hasText: 'North' }).click();
  await button(phone, 'Start').click();
  await expect(phone.getByTestId('lock-location')).toHaveText('A1-B1');
  await floor.setOffline(true);
  await scan(phone, 'A1-B1', 'TSHIRT-M', 'TSHIRT-M');
  await button(phone, 'Confirm').click();
  await expect(phone.getByTestId('lock-location')).toHaveText('A1-B2');

  await openFromManage(page, /^Import/);
  await choose(page, NOON, 'noon.csv');
  await page.getByRole('radio', { name: /^Ready to work/ }).click();
  for (const summary of ['1 new picking task', '4 changed tasks', '1 cancelled task', '1 unchanged task']) {
    await expect(shown(page, summary)).toBeVisible();
  }
  await expect(button(page, 'Import 3 tasks')).toBeVisible();
  await tick(page, /SOCK at A1-B3: new line of 1\sCAP at A1-B2: no longer listed/);
  await tick(page, 'Follow up all 2 tasks');
  await expectAccessible(page);
  await button(page, 'Choose lines').last().click();
  await expect(page.getByRole('radio', { name: 'The other 3' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, 'Import 6 tasks').click();
  await expect(shown(page, '3 tasks created')).toBeVisible();
  await expectAccessible(page);

  await floor.setOffline(false);
  await button(phone, 'Understood').click();
  await expect(phone.getByTestId('lock-location')).toHaveText('A1-B3');
  await scan(phone, 'A1-B3', 'SOCK');
  await button(phone, 'Confirm').click();
  await button(phone, 'Complete').click();
  await expect.poll(async () => (await order('North', '1001')).status).toBe('completed');
  await floor.close();
  for (const task of await tasks()) if (task.status === 'open') await pickElsewhere(task);

  await button(page, 'Import another file').click();
  await choose(page, NOON, 'noon.csv');
  await expect(shown(page, '7 unchanged tasks')).toBeVisible();

  exported.push(...(await exportRest(page)));
  const units = {};
  for (const { client, reference, sku, confirmed } of exported) {
    const line = `${client} ${reference} ${sku}`;
    units[line] = (units[line] ?? 0) + Number(confirmed);
  }
  expect(units).toEqual({
    'North 1001 TSHIRT-M': 2,
    'North 1001 SOCK': 1,
    'South 1001 TSHIRT-M': 4,
    'South 1003 MUG': 2,
    'North 1005 CAP': 1,
    'North 1005 SOCK': 5,
    'South 1006 MUG': 1,
  });
});
