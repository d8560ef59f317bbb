import { button, expectAccessible, openTask, shown, signIn } from './support/app';
import { expect, test } from './support/test';

const LINES = [{ sku: 'NUT', location: 'A1-B1', qty: '1' }];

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

test('reopening warns that it clears the export mark', async ({ page, workspace }) => {
  const { supervisor, operator } = workspace;
  const { id, lines } = await workspace.addTask(LINES);
  await operator.call('POST', `/tasks/${id}/claim`, {});
  await operator.call('POST', `/lines/${lines[0].id}/confirm`, {
    operationId: id,
    confirmedQty: 1,
    updatedAt: new Date().toISOString(),
    baseUpdatedAt: lines[0].updatedAt,
  });
  await operator.call('PATCH', `/tasks/${id}`, { status: 'completed' });
  await supervisor.call('GET', '/export');
  await signIn(page, supervisor);
  await openTask(page);
  await act(page, 'Reopen');
  await expect(shown(page, 'reopening clears that mark')).toBeVisible();
  await expectAccessible(page);
  expect((await workspace.task(id)).exportedAt).not.toBeNull();
  await button(page, 'Reopen').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await workspace.task(id)).toMatchObject({ status: 'in_progress', exportedAt: null });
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
