import { queuedOperation } from '@/server/test/queue';
import { queuedConfirm } from '@/server/test/work';
import { button, expectAccessible, openTab, shown, signIn } from './support/app';
import { expect, test } from './support/test';

test('a supervisor applies and discards refused work, approves a barcode and clears the list', async ({
  page,
  workspace,
}) => {
  const { supervisor, operator } = workspace;
  const task = await workspace.addTask(
    ['NUT', 'BOLT', 'GLUE'].map((sku) => ({ type: 'receiving', sku, location: 'DOCK', qty: '2' })),
  );
  const [nut, bolt, glue] = task.lines;
  const send = (member, ...operations) => member.call('POST', '/sync', { operations });
  await send(supervisor, queuedConfirm(nut, { confirmedQty: 1, exceptionReason: 'not found' }));
  await send(operator, queuedConfirm(nut, { serials: ['SN-4471', 'SN-4472'] }), queuedConfirm(bolt));
  await send(
    supervisor,
    queuedOperation('link', task, { barcode: '14006381333938', sku: 'GLUE', units: 12 }),
    queuedConfirm(glue, { lots: [{ lot: 'L7', expiry: '2020-03-31', quantity: 2 }] }),
  );

  await signIn(page, supervisor);
  await openTab(page, /Manage/);
  await expect(button(page, /^Needs attention/)).toContainText('4');
  await button(page, /^Needs attention/).click();
  const card = page.getByTestId('attention-card').filter({ hasText: 'Refused work' });
  const sheet = page.getByRole('dialog');
  await expect(card).toContainText(/Operator 1.*In progress by Supervisor.*2 × NUT.*SN-4471, SN-4472/);
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: /BOLT/ }).click();
  await button(card, 'Apply').click();
  await expect(sheet).toContainText('It replaces 1 × NUT by Supervisor');
  await expectAccessible(page);
  await button(sheet, 'Apply').click();
  await expect(sheet).toBeHidden();
  await button(card, 'Discard').click();
  await button(sheet, 'Discard').click();
  await expect(shown(page, '2 to settle')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Approve').click();
  await button(sheet, 'Approve').click();
  await expect(shown(page, '1 to settle')).toBeVisible();
  await expect(shown(page, '2 × lot L7, expiry 31 Mar 2020')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'Nothing needs attention')).toBeVisible();

  const { lines, items } = await workspace.task(task.id);
  expect(lines).toMatchObject([{ confirmedQty: 2, scannedByName: 'Operator 1' }, { status: 'pending' }, {}]);
  expect(items.find(({ sku }) => sku === 'GLUE').packs).toEqual([{ barcode: '14006381333938', units: 12 }]);
});
