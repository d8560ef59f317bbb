import { button, expectAccessible, openTab, scan, shown, signIn, startTask } from './support/app';
import { expect, PASSWORD, test } from './support/test';

const LINES = [{ sku: 'NUT', location: 'A1-B1', qty: '1' }];

async function openSettings(page, member) {
  await signIn(page, member);
  await openTab(page, 'Settings');
}

test('a member changes their name', async ({ page, context, workspace }) => {
  await openSettings(page, workspace.operator);
  await expect(page.getByRole('tab', { name: 'Manage' })).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Change name').click();
  await page.getByLabel('Your name').fill(' ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Name is required');
  await page.getByLabel('Your name').fill('Night shift');
  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await expectAccessible(page);
  await context.setOffline(false);
  await button(page, 'Save').click();
  await expect(page.getByTestId('member')).toContainText('NSNight shift');
  expect((await workspace.operator.call('GET', '/me')).member.displayName).toBe('Night shift');
});

test('a member changes their password, and signs in with it', async ({ page, workspace }) => {
  const next = 'another password';
  const change = async (...texts) => {
    for (const [index, label] of ['Current password', 'New password', 'New password again'].entries()) {
      await page.getByLabel(label, { exact: true }).fill(texts[index]);
    }
    await button(page, 'Save').click();
  };
  await openSettings(page, workspace.operator);
  await button(page, 'Change password').click();
  await change(PASSWORD, 'short', 'short');
  await expect(page.getByRole('alert')).toHaveText('A password needs at least 8 characters');
  await change(PASSWORD, next, 'another passwort');
  await expect(page.getByRole('alert')).toHaveText('The two passwords differ');
  await change('not my password', next, next);
  await expect(page.getByRole('alert')).toHaveText('This is not your current password');
  await expectAccessible(page);
  await change(PASSWORD, next, next);
  await button(page, 'Done').click();

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await page.getByLabel('Email').fill(workspace.operator.email);
  await page.getByLabel('Password').fill(next);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Tasks' })).toBeVisible();
});

test('choices apply, and survive a restart', async ({ page, workspace }) => {
  await workspace.addTask(LINES);
  await openSettings(page, workspace.operator);
  await page.getByRole('switch', { name: 'Sound' }).click();
  for (const [row, choice] of [
    [/^Default scan mode/, 'Manual'],
    [/^Scan suffix/, 'Tab'],
    [/^Appearance/, 'Dark'],
  ]) {
    await button(page, row).click();
    await expectAccessible(page);
    await page.getByRole('radio', { name: choice }).click();
  }
  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(page.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  await expect(button(page, 'Scan suffix Tab')).toBeVisible();
  await openTab(page, 'Tasks');
  await startTask(page);
  await expect(page.getByRole('radio', { name: 'Manual' })).toBeChecked();
});

test('signing out names waiting work and half counts, and loses neither', async ({ page, workspace }) => {
  const { id } = await workspace.addTask(LINES);
  await signIn(page, workspace.operator);
  await page.route('**/sync', (route) => route.abort());
  await startTask(page);
  await scan(page, 'A1-B1', 'NUT');
  await expect(page.getByTestId('counted')).toHaveText('1');
  await page.reload();
  await openTab(page, 'Settings');
  await button(page, 'Sync 1 change to send').click();
  await expect(page.getByRole('heading', { name: 'Sync' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, /1 change not sent yet.*1 half-counted line will wait/)).toBeVisible();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('Email')).toBeVisible();
  await page.unrouteAll();
  await signIn(page, workspace.operator);
  await expect.poll(async () => (await workspace.task(id)).assigneeName).toBe('Operator 1');
  await startTask(page);
  await expect(page.getByTestId('counted')).toHaveText('1');
});
