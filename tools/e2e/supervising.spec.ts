import { randomUUID } from 'node:crypto';
import { button, expectAccessible, openTab, scan, shown, signIn, startTask } from './support/app';
import { expect, test } from './support/test';

const orders = (count, cells = (_n) => ({})) =>
  Array.from({ length: count }, (_, n) => ({
    reference: `SO-${1001 + n}`,
    sku: 'BOLT',
    location: 'A1-B1',
    qty: '1',
    ...cells(n),
  }));
const cards = (page) => page.getByRole('button').filter({ hasText: /SO-\d+.*line/ });

function reportEmpty({ operator }, { lines: [line] }) {
  const entry = { confirmedQty: 0, exceptionReason: 'not found', updatedAt: new Date().toISOString() };
  return operator.call('POST', `/lines/${line.id}/confirm`, { ...entry, operationId: randomUUID() });
}

test("a laptop shows 15 tasks, and all of one client's are assigned in a few clicks", async ({
  page,
  workspace,
}) => {
  await page.setViewportSize({ width: 1366, height: 768 });
  await workspace.addTask(orders(160, (n) => ({ client: n % 2 ? 'Acme' : 'Bolt Co' })));
  await signIn(page, workspace.supervisor);
  await expect(cards(page).filter({ hasText: 'SO-1146' })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await button(page, 'Client').click();
  await page.getByRole('radio', { name: 'Acme' }).click();
  await button(page, 'Select').click();
  await button(page, 'Select all that match').click();
  await expect(shown(page, '80 selected')).toBeVisible();
  await page.getByRole('checkbox', { name: /SO-1160/ }).click();
  await expectAccessible(page);
  await button(page, 'Assign').click();
  await button(page, /Operator 1/).click();
  await expect(button(page, 'Select')).toBeVisible();
  const { taskIds } = await workspace.supervisor.call(
    'GET',
    `/task-list/ids?assignee=${workspace.operator.member.uid}`,
  );
  expect(taskIds).toHaveLength(79);
});

test('Today leads to the shorts, and to the picks that go to an empty bin', async ({ page, workspace }) => {
  const late = { due: new Date(Date.now() - 3_600_000).toISOString(), sku: 'NUT' };
  await reportEmpty(workspace, await workspace.addTask(orders(4, (n) => (n === 1 ? late : {}))));
  await signIn(page, workspace.supervisor);
  await expect(cards(page).nth(1)).toContainText('Late');
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Has exceptions' }).click();
  await expect(cards(page)).toHaveText([/SO-1001/]);

  await openTab(page, 'Manage');
  await expectAccessible(page);
  await button(page, /^Today/).click();
  await expect(button(page, '3 Waiting')).toBeVisible();
  await expect(button(page, '1 Late')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Shorts and overs.*1 line short/).click();
  await expect(shown(page, 'Short: 0 of 1 · not found')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, /Empty bins.*2 open picks/).click();
  await expect(cards(page)).toHaveCount(2);
  await button(page, 'Select').click();
  await button(page, 'Select all that match').click();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await expectAccessible(page);
  await button(page, 'Cancel 2 tasks').click();
  await expect(shown(page, 'No tasks here')).toBeVisible();
});

test('after a task, the next is one tap away', async ({ page, workspace }) => {
  await workspace.addTask(orders(2));
  await signIn(page, workspace.operator);
  await startTask(page, 'SO-1002');
  await scan(page, 'A1-B1', 'BOLT');
  await button(page, 'Confirm').click();
  await button(page, 'Complete').click();
  await expectAccessible(page);
  await button(page, 'Next: SO-1001').click();
  await expect(page.getByRole('heading', { name: 'SO-1001' })).toBeVisible();
  await expect(page.getByTestId('line-card')).toBeVisible();
});

test("the cart's size is remembered, and with no signal a walk is planned from the device", async ({
  page,
  context,
  workspace,
}) => {
  const { supervisor, operator } = workspace;
  await workspace.addTask(orders(3));
  const { taskIds } = await supervisor.call('GET', '/task-list/ids');
  await supervisor.call('PATCH', '/tasks', { taskIds, assigneeUid: operator.member.uid });
  const cached = Promise.all(taskIds.map((id) => page.waitForResponse(`**/tasks/${id}`)));
  await signIn(page, operator);
  await cached;
  await button(page, 'Cart of 9').click();
  await expectAccessible(page);
  await button(page, '2 orders').click();
  await expect(button(page, 'Cart of 2')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Cart of 2')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Start walk').click();
  await expect(page.getByTestId('line-card')).toContainText('A1-B1');
  await expectAccessible(page);
});
