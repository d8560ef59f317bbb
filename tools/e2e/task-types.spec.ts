import { button, scan, signIn, startTask, status } from './support/app';
import { expect, test } from './support/test';

/** Imports a task, works it with `walk`, completes it, and gives its lines as the server has them. */
async function journey(page, workspace, type, rows, walk) {
  const { id } = await workspace.addTask(rows.map((row) => ({ type, reference: 'JOB-1', ...row })));
  await signIn(page, workspace.operator);
  await startTask(page, 'JOB-1');
  await walk();
  await button(page, 'Complete').click();
  await expect.poll(async () => (await workspace.task(id)).status).toBe('completed');
  return (await workspace.task(id)).lines;
}

test('receiving takes one serial per unit, and no serial twice', async ({ page, workspace }) => {
  const rows = [
    { sku: 'DRILL', location: '', qty: '2', serialTracked: 'yes' },
    { sku: 'BIT', location: '', qty: '100' },
  ];
  const lines = await journey(page, workspace, 'receiving', rows, async () => {
    await scan(page, 'DRILL', 'SN1', 'sn1');
    await expect(status(page)).toContainText('Serial sn1 is already in this task');
    await scan(page, 'SN99');
    await page.getByTestId('captured').click();
    await button(page, 'Remove SN99').click();
    await page.getByRole('textbox', { name: 'Value' }).fill('SN10');
    await button(page, 'Add').click();
    await button(page, 'Close').click();
    await scan(page, 'BIT');
    await button(page, 'All 100').click();
    await button(page, 'Confirm').click();
  });
  expect(lines).toMatchObject([
    { status: 'done', confirmedQty: 2, serials: ['SN1', 'SN10'] },
    { status: 'done', confirmedQty: 100 },
  ]);
});

test('put away needs its destination scanned', async ({ page, workspace }) => {
  const rows = [{ sku: 'BIT', location: 'DOCK', destination: 'A3-B2', qty: '1' }];
  const lines = await journey(page, workspace, 'putaway', rows, async () => {
    await scan(page, 'DOCK', 'BIT');
    await button(page, 'Confirm').click();
    await expect(status(page)).toContainText('Scan the destination first');
    await scan(page, 'A3-B1');
    await expect(status(page)).toContainText('Expected A3-B2');
    await scan(page, 'A3-B2');
    await button(page, 'Confirm').click();
  });
  expect(lines).toMatchObject([{ status: 'done', confirmedQty: 1 }]);
});

test('a blind count shows no figure and asks no reason, even for an empty bin', async ({
  page,
  workspace,
}) => {
  const rows = [
    { sku: 'BIT', location: 'A2-B1', qty: '' },
    { sku: 'SAW', location: 'A1-B1', qty: '' },
    { sku: 'AXE', location: 'A3-B1', qty: '1' },
  ];
  const lines = await journey(page, workspace, 'count', rows, async () => {
    await scan(page, 'A2-B1', 'BIT', 'BIT', 'BIT');
    await expect(page.getByTestId('expected')).toHaveCount(0);
    await button(page, 'Confirm').click();
    await scan(page, 'A1-B1');
    await button(page, 'Confirm').click();
    await scan(page, 'A3-B1', 'AXE');
    await expect(page.getByTestId('expected')).toHaveText('1');
    await expect(button(page, /^All/)).toHaveCount(0);
    await button(page, 'Confirm').click();
  });
  expect(lines.map((line) => [line.status, line.confirmedQty])).toEqual([
    ['done', 3],
    ['done', 0],
    ['done', 1],
  ]);
});

test('blind lines are counted with no hands, and confirmed together on the Summary', async ({
  page,
  workspace,
}) => {
  const rows = ['BIT', 'SAW', 'AXE'].map((sku, n) => ({ sku, location: `A1-B${n}`, qty: '' }));
  const lines = await journey(page, workspace, 'count', rows, async () => {
    await scan(page, 'A1-B2', 'AXE', 'AXE', 'A1-B0');
    await expect(status(page)).toContainText('AXE still needs Confirm: 2 counted');
    await scan(page, 'BIT', 'A1-B1', 'SAW');
    await button(page, 'Confirm').click();
    await expect(page.getByTestId('unconfirmed')).toHaveCount(2);
    await expect(button(page, 'Complete')).toHaveCount(0);
    await button(page, 'Confirm 2 lines as counted').click();
  });
  expect(lines.map((line) => line.confirmedQty)).toEqual([1, 1, 2]);
});

test('a full bin takes a part, and the rest goes to another', async ({ page, workspace }) => {
  await workspace.supervisor.call('POST', '/locations', { code: 'SPARE' });
  const rows = [{ sku: 'BIT', location: 'DOCK', destination: 'A3-B2', qty: '10' }];
  const lines = await journey(page, workspace, 'putaway', rows, async () => {
    await scan(page, 'DOCK', 'BIT', 'A3-B2');
    for (const name of ['All 10', 'Short/Exception', /^Bin full/, '4', 'Set'])
      await button(page, name).click();
    await expect(status(page)).toContainText('Scan another bin for the other 6');
    await scan(page, 'SPARE');
    await button(page, 'Confirm').click();
  });
  expect(lines).toMatchObject([
    { confirmedQty: 4, destinationCode: 'A3-B2' },
    { confirmedQty: 6, destinationCode: 'SPARE', plannedDestinationCode: 'A3-B2', added: true },
  ]);
});

test('a count that hides its quantities is worked as blind, and the server finds the difference', async ({
  page,
  workspace,
}) => {
  const { id } = await workspace.addTask([{ type: 'count', sku: 'BIT', location: 'A1-B1', qty: '7' }]);
  await workspace.supervisor.call('PATCH', `/tasks/${id}`, { hidesExpected: true });
  await signIn(page, workspace.operator);
  await startTask(page);
  await scan(page, 'A1-B1', 'BIT');
  await expect(status(page)).toContainText('1 counted');
  for (const name of ['Confirm', 'Complete']) await button(page, name).click();
  await expect
    .poll(() => workspace.task(id))
    .toMatchObject({ status: 'completed', lines: [{ status: 'short', confirmedQty: 1 }] });
});
