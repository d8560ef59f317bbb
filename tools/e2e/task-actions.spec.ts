import { entry } from '@/server/test/work';
import { button, expectAccessible, openTask, shown, signIn } from './support/app';
import { expect, test } from './support/test';

const LINES = [{ sku: 'NUT', location: 'A1-B1', qty: '1' }];

const confirm = (member, line, fields = {}) =>
  member.call('POST', `/lines/${line.id}/confirm`, entry(line, fields));

async function act(page, name) {
  await button(page, 'Task actions').click();
  await button(page.getByRole('dialog'), name).click();
}

test('a supervisor assigns, releases and cancels a task', async ({ page, context, workspace }) => {
  const { id } = await workspace.addTask(LINES);
  await signIn(page, workspace.supervisor);
  await openTask(page);
  await act(page, 'Assign');
  await expect(page.getByRole('radio', { name: 'Unassigned' })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Operator 1' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await workspace.task(id)).assigneeName).toBe('Operator 1');

  await act(page, /^Release/);
  await expect(shown(page, 'Operator 1 holds this task')).toBeVisible();
  await button(page, 'Release').click();
  await expect(shown(page, 'Unassigned')).toBeVisible();

  await act(page, 'Cancel task');
  await expect(shown(page, 'This cannot be undone')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Cancel task').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await expectAccessible(page);
  await context.setOffline(false);
  await button(page, 'Cancel task').click();
  await expect(shown(page, 'Cancelled')).toBeVisible();
  await expect(button(page, 'Task actions')).toBeHidden();
  expect(await workspace.task(id)).toMatchObject({ status: 'cancelled', assigneeUid: null });
});

test('a supervisor who reopens an exported task is warned, and can correct it', async ({
  page,
  workspace,
}) => {
  const { supervisor, operator } = workspace;
  const { id, lines } = await workspace.addTask(LINES);
  const at = new Date().toISOString();
  const scanEvents = [
    { value: 'BOLT', mode: 'bluetooth', result: 'mismatch', at },
    { value: 'NUT', mode: 'manual', result: 'match', at },
  ];
  await confirm(operator, lines[0], { scanEvents });
  await operator.call('PATCH', `/tasks/${id}`, { status: 'completed' });
  await supervisor.call('GET', '/export');
  await signIn(page, supervisor);
  await openTask(page);
  await act(page, 'Reopen');
  await expect(shown(page, 'Its next export corrects that file')).toBeVisible();
  await expectAccessible(page);
  expect((await workspace.task(id)).exportedAt).not.toBeNull();
  await button(page, 'Reopen').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await workspace.task(id)).toMatchObject({ status: 'in_progress', exportedAt: null });

  await page.getByTestId('line-row').click();
  await expect(page.getByTestId('history-event')).toContainText(
    /Confirmed 1.*Operator 1.*BOLT.*Mismatch.*NUT.*Typed/,
  );
  await expectAccessible(page);
  await button(page, 'Correct this line').click();
  await expect(page.getByTestId('line-card')).toBeVisible();
  await expect.poll(async () => (await workspace.task(id)).assigneeName).toBe('Supervisor');
});

test('the holder releases a task offline, and has no other action', async ({ page, context, workspace }) => {
  const { id } = await workspace.addTask(LINES);
  await workspace.operator.call('POST', `/tasks/${id}/claim`, {});
  await signIn(page, workspace.operator);
  await openTask(page);
  await context.setOffline(true);
  await act(page, /^Release/);
  await expect(shown(page, 'Unassigned')).toBeVisible();
  await expect(button(page, 'Task actions')).toBeHidden();
  await context.setOffline(false);
  await expect.poll(async () => (await workspace.task(id)).assigneeUid).toBeNull();
});

test('an empty draft cannot be published, and can be deleted', async ({ page, workspace }) => {
  await workspace.supervisor.call('POST', '/tasks', { type: 'picking', reference: 'SO-1001' });
  await signIn(page, workspace.supervisor);
  await openTask(page);
  await act(page, 'Publish');
  await expect(page.getByRole('alert')).toContainText('Add a line before publishing');
  await button(page, 'Delete draft').click();
  await expect(shown(page, 'Delete this draft?')).toBeVisible();
  await button(page, 'Delete draft').click();
  await expect(shown(page, 'No tasks yet')).toBeVisible();
});

test('cancelling says what has moved, and then what to put back', async ({ page, workspace }) => {
  const { lines } = await workspace.addTask([{ ...LINES[0], qty: '12' }]);
  await confirm(workspace.operator, lines[0], { lots: [{ lot: 'L7', expiry: '2099-03-31', quantity: 12 }] });
  await signIn(page, workspace.supervisor);
  await openTask(page);
  await expect(shown(page, '12 × lot L7, expiry 31 Mar 2099')).toBeVisible();
  await act(page, 'Cancel task');
  await expect(shown(page, '12 units on 1 line were picked already')).toBeVisible();
  await button(page, 'Cancel task').click();
  await expect(shown(page, 'Put back 12 × NUT at A1-B1')).toBeVisible();
  await expectAccessible(page);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("a due time is in the supervisor's own zone", async ({ page, workspace }) => {
    const { id } = await workspace.addTask(LINES);
    await signIn(page, workspace.supervisor);
    await openTask(page);
    await act(page, 'Due time');
    await page.getByLabel('Day').fill('2099-01-04');
    await page.getByLabel('Time', { exact: true }).fill('17:30');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(shown(page, /Due 4 Jan.*17:30/)).toBeVisible();
    expect((await workspace.task(id)).dueAt).toBe('2099-01-04T22:30:00.000Z');
  });
});

test('a count hides its quantities, and its recount shows the supervisor both results', async ({
  page,
  workspace,
}) => {
  const { operator } = workspace;
  const rows = ['NUT', 'BOLT'].map((sku) => ({ type: 'count', sku, location: 'A1-B1', qty: '40' }));
  const { id, lines } = await workspace.addTask(rows);
  await signIn(page, workspace.supervisor);
  await openTask(page);
  await act(page, /^Hide expected quantities/);
  await expect(shown(page, 'Hidden from operators')).toBeVisible();

  await confirm(operator, lines[0], { confirmedQty: 31 });
  await confirm(operator, lines[1]);
  await operator.call('PATCH', `/tasks/${id}`, { status: 'completed' });
  await expect(shown(page, /^Completed$/)).toBeVisible({ timeout: 30_000 });
  await act(page, /^Recount/);
  await button(page, 'Recount').click();
  await expect(shown(page, 'Earlier count: 31, by Operator 1')).toBeVisible();

  const { tasks } = await operator.call('GET', `/tasks/${id}/follow-ups`);
  await confirm(operator, (await workspace.task(tasks[0].id)).lines[0], { confirmedQty: 39 });
  await button(page, /^Earlier count/).click();
  await expect(shown(page, 'Recount: 39, by Operator 1')).toBeVisible();
  await expectAccessible(page);
});
