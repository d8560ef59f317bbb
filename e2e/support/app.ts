import axe from 'axe-core';
import { expect, PASSWORD } from './test';

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const status = (page) => page.getByTestId('loop-status').last();
export const chooseMode = (page, name) => page.getByRole('radio', { name }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function signIn(page, { email }) {
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Tasks' })).toBeVisible();
}

export async function openTask(page, reference = 'SO-1001') {
  await page.getByRole('button').filter({ hasText: reference }).click();
  await expect(page.getByRole('heading', { name: reference })).toBeVisible();
}

export async function startTask(page, reference = 'SO-1001') {
  await openTask(page, reference);
  await button(page, /^(Start|Continue)$/).click();
  await expect(page.getByTestId('line-card')).toBeVisible();
}

/** Sends each code as a scanner does: keystrokes, then Enter. */
export async function scan(page, ...codes) {
  for (const code of codes) {
    await page.keyboard.type(code);
    await page.keyboard.press('Enter');
  }
}

/** Fails on a serious axe finding, in light or in dark. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
    const { violations } = await page.evaluate(() => window.axe.run());
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(
      serious.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${colorScheme} ${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
      ),
    ).toEqual([]);
  }
}
