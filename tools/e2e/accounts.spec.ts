import { button, expectAccessible, openTab, shown } from './support/app';
import { attachCamera, barcodePicture } from './support/camera';
import { expect, newEmail, PASSWORD, test } from './support/test';

async function fillAccount(page, way, email = newEmail()) {
  await page.goto('/');
  await page.getByRole('radio', { name: way }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
}

test('acceptance 1: a new workspace makes a supervisor with no tasks', async ({ page }) => {
  await fillAccount(page, 'Create workspace');
  await button(page, 'Create workspace').click();
  await expect(shown(page, 'Workspace name is required')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Workspace name').fill('Main warehouse');
  await button(page, 'Create workspace').click();
  await expect(shown(page, 'No tasks yet')).toBeVisible();
  await expect(button(page, 'Import')).toBeVisible();
  await expect(button(page, 'New task')).toBeVisible();
  await expectAccessible(page);
});

test('a wrong invite code is named, and the right one makes an operator', async ({ page, workspace }) => {
  await fillAccount(page, 'Join');
  await page.getByLabel('Invite code').fill('WRONG123');
  await button(page, 'Join workspace').click();
  await expect(page.getByRole('alert')).toContainText(/invite code/i);
  const { inviteCode, members } = await workspace.supervisor.call('GET', '/team');
  expect(members).toHaveLength(2);

  await page.getByLabel('Invite code').fill(inviteCode.toLowerCase());
  await button(page, 'Join workspace').click();
  await expect(shown(page, 'No tasks yet')).toBeVisible();
  await expect(button(page, 'Import')).toHaveCount(0);
});

test('a wrong password is refused, and a sign-in outlasts a reload', async ({ page, workspace }) => {
  await fillAccount(page, 'Sign in', workspace.operator.email);
  await page.getByLabel('Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);

  await page.getByLabel('Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(shown(page, 'No tasks yet')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'No tasks yet')).toBeVisible();
});

test('a workspace made by mistake can be left, and the invite scanned on Sign in', async ({
  page,
  server,
  workspace,
}) => {
  const camera = await attachCamera(page);
  const email = newEmail();
  await fillAccount(page, 'Create workspace', email);
  await button(page, 'Show').click();
  await expect(page.getByLabel('Password')).toHaveJSProperty('type', 'text');
  await page.getByLabel('Workspace name').fill('Mine');
  await button(page, 'Create workspace').click();
  await openTab(page, 'Settings');
  await button(page, /^Leave this workspace/).click();
  await button(page, 'Leave').click();

  const { inviteCode } = await workspace.supervisor.call('GET', '/team');
  await camera.show(await barcodePicture(`${server}/#invite=${inviteCode}`, 'qrcode'), { y: 0.5 });
  await button(page, 'Scan an invite').click();
  await expect(page.getByLabel('Invite code')).toHaveValue(inviteCode);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill('another password');
  await button(page, 'Join workspace').click();
  await openTab(page, 'Settings');
  await expect(shown(page, 'Main warehouse')).toBeVisible();
});
