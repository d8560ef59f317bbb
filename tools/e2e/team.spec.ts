import { button, expectAccessible, openTab, shown, signIn } from './support/app';
import { expect, test } from './support/test';

const inviteCode = async ({ supervisor }) => (await supervisor.call('GET', '/team')).inviteCode;

test.beforeEach(async ({ page, workspace }) => {
  await signIn(page, workspace.supervisor);
  await openTab(page, 'Manage');
});

test('shows the members with their roles, and renews the invite code', async ({ page, workspace }) => {
  await button(page, /^Team/).click();
  const before = await inviteCode(workspace);
  await expect(page.getByTestId('invite-code')).toHaveText(before);
  await expect(page.getByTestId('member')).toHaveText([
    /\.com.*SupervisorYou/,
    /Operator 1.*\.com.*Operator/,
  ]);
  await expectAccessible(page);
  await button(page, 'Renew code').click();
  await expectAccessible(page);
  await button(page, 'Renew').click();
  await expect(page.getByTestId('invite-code')).not.toHaveText(before);
  await expect(page.getByTestId('invite-code')).toHaveText(await inviteCode(workspace));
});

test('removing a member frees their tasks and renews the code', async ({ page, workspace }) => {
  const { id } = await workspace.addTask([{ sku: 'NUT', location: 'A1-B1', qty: '1' }]);
  await workspace.operator.call('POST', `/tasks/${id}/claim`, {});
  const before = await inviteCode(workspace);
  await button(page, /^Team/).click();
  await button(page, 'Manage Operator 1').click();
  await expectAccessible(page);
  await button(page, 'Remove').click();
  await expect(shown(page, 'goes to Needs attention')).toBeVisible();
  await button(page, 'Remove').click();
  await expect(shown(page, 'No operators yet')).toBeVisible();
  await expect(page.getByTestId('invite-code')).not.toHaveText(before);
  await expect(workspace.operator.call('GET', '/me')).rejects.toThrow('401');
  await button(page, 'Back').click();
  await openTab(page, 'Tasks');
  await expect(button(page, /SO-1001/)).toContainText('Unassigned');
});

test('a member who joins appears, and can be made a supervisor or signed out', async ({
  page,
  workspace,
}) => {
  await button(page, /^Team/).click();
  await expect(page.getByTestId('member')).toHaveCount(2);
  const joined = await workspace.addOperator('Operator 2');
  const choose = async (action, result) => {
    await button(page, 'Manage Operator 2').click();
    await button(page, action).click();
    await button(page.getByRole('dialog', { name: `${action}?` }), action).click();
    await expect(shown(page, result)).toBeVisible();
  };
  await choose('Make supervisor', 'Operator 2 is now a supervisor');
  expect((await joined.call('GET', '/me')).member.role).toBe('supervisor');
  await choose('Sign out of every device', 'Operator 2 is signed out');
  await expect(joined.call('GET', '/me')).rejects.toThrow('401');
});

test('shows that it is loading, then a failure, and tries again', async ({ page }) => {
  const held = [];
  await page.route('**/team', (route) => void held.push(route));
  // The Task List has already read the team.
  await page.reload();
  await openTab(page, 'Manage');
  await button(page, /^Team/).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expectAccessible(page);
  await held[0].abort();
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByTestId('member')).toHaveCount(2);
});
