import { button, expectAccessible, scan, shown, startNewTask, status } from './support/app';
import { expect, test } from './support/test';

const line = (n, qty) => ({
  type: 'picking',
  reference: 'SO-1001',
  sku: `SKU-${n}`,
  location: `A1-B${n}`,
  qty,
});
const NEXT_PULL = { timeout: 30_000 };

test('Complete asks about a correction that was never confirmed', async ({ page, workspace }) => {
  const { id } = await startNewTask(page, workspace, [line(1, '5')]);
  await scan(page, 'A1-B1', 'SKU-1');
  for (const name of ['All 5', 'Confirm']) await button(page, name).click();
  await expect(button(page, 'Complete')).toBeVisible();
  for (const name of ['Back', /SKU-1/, 'Edit', 'One less', 'One less', 'Back', 'Continue', 'Complete']) {
    await button(page, name).click();
  }
  const question = page.getByRole('dialog');
  await expect(question).toContainText('Changed from 5 to 3');
  await expectAccessible(page);
  await button(question, 'Review').click();
  for (const name of ['Confirm', 'Not found', 'Complete']) await button(page, name).click();
  await expect
    .poll(() => workspace.task(id))
    .toMatchObject({ status: 'completed', lines: [{ confirmedQty: 3 }] });
});

test('a double tap on Confirm chooses no reason, and a note outlasts "Scan the item first"', async ({
  page,
  workspace,
}) => {
  const { id } = await startNewTask(page, workspace, [line(1, '5')]);
  await scan(page, 'A1-B1');
  await button(page, 'Confirm').dblclick({ delay: 100 });
  await page.getByLabel('Note').fill('wet carton');
  await button(page, 'Damaged').click();
  await expect(status(page)).toContainText('Scan the item first');
  await scan(page, 'SKU-1');
  await button(page, 'Confirm').click();
  await expect
    .poll(() => workspace.task(id))
    .toMatchObject({ lines: [{ confirmedQty: 0, exceptionReason: 'damaged: wet carton' }] });
});

test("a cancelled task's Summary says what to put back, and offers no Complete", async ({
  page,
  workspace,
}) => {
  const { id } = await startNewTask(page, workspace, [line(1, '1')]);
  await scan(page, 'A1-B1', 'SKU-1');
  await button(page, 'Confirm').click();
  await expect(button(page, 'Complete')).toBeVisible();
  await workspace.supervisor.call('PATCH', `/tasks/${id}`, { status: 'cancelled' });
  await expect(shown(page, 'This task was cancelled')).toBeVisible(NEXT_PULL);
  await expect(shown(page, '1 × SKU-1')).toBeVisible();
  await expect(button(page, 'Complete')).toHaveCount(0);
});

for (const [told, takeAway] of [
  [
    'A supervisor released this task',
    ({ supervisor }, id) => supervisor.call('PATCH', `/tasks/${id}`, { assigneeUid: null }),
  ],
  [
    'In progress by Supervisor',
    ({ supervisor }, id) => supervisor.call('PATCH', `/tasks/${id}`, { assigneeUid: supervisor.member.uid }),
  ],
  [
    'on hold',
    ({ supervisor }) =>
      supervisor.call('POST', '/import', { rows: [{ ...line(1, '5'), status: 'On Hold' }], update: true }),
  ],
]) {
  test(`a picker who loses a task is told why, and what they hold: ${told}`, async ({ page, workspace }) => {
    const { id } = await startNewTask(page, workspace, [line(1, '5')]);
    await scan(page, 'A1-B1', 'SKU-1', 'SKU-1');
    await expect.poll(async () => (await workspace.task(id)).assigneeUid).not.toBeNull();
    await takeAway(workspace, id);
    await expect(shown(page, told)).toBeVisible(NEXT_PULL);
    await expect(shown(page, '2 × SKU-1')).toBeVisible();
  });
}

test('a picker is told what a new file changed, and what to put back', async ({ page, workspace }) => {
  await startNewTask(page, workspace, [line(1, '5'), line(2, '1')]);
  await scan(page, 'A1-B1', 'SKU-1', 'SKU-1', 'SKU-1');
  await workspace.supervisor.call('POST', '/import', { rows: [line(1, '1'), line(3, '4')], update: true });
  const news = page.getByRole('dialog');
  await expect(news).toContainText(
    /Put back.*2 × SKU-1.*Now 1, was 5.*New: 4.*No longer on the list/,
    NEXT_PULL,
  );
  await expectAccessible(page);
  await button(page, 'Understood').click();
  await expect(page.getByTestId('expected')).toHaveText('1');
  await expect(page.getByTestId('counted')).toHaveText('3');
});
