import { expect, type Page } from '@playwright/test';
import type { TaskDetail } from '@warehouse/core/model/task';
import axe from 'axe-core';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
export const status = (page: Page) => page.getByTestId('loop-status').last();
export const chooseMode = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click();
export const openTab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name }).click();

interface Login {
  email: string;
  password: string;
}

export async function signIn(page: Page, { email, password }: Login) {
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Tasks' })).toBeVisible();
}

export async function openTask(page: Page, reference = 'SO-1001') {
  await page.getByRole('button').filter({ hasText: reference, hasNotText: 'Next:' }).click();
  await expect(page.getByRole('heading', { name: reference })).toBeVisible();
}

export async function startTask(page: Page, reference = 'SO-1001') {
  await openTask(page, reference);
  await button(page, /^(Start|Continue)$/).click();
  await expect(page.getByTestId('line-card')).toBeVisible();
}

/** Imports rows as one task, and opens its first line as the operator. */
export async function startNewTask(
  page: Page,
  workspace: { operator: Login; addTask(rows: object[]): Promise<TaskDetail> },
  rows: object[],
) {
  const task = await workspace.addTask(rows);
  await signIn(page, workspace.operator);
  await startTask(page, task.reference);
  return task;
}

/** Counts the touches on the page from now on. */
export async function countTouches(page: Page) {
  await page.evaluate("touches = 0; addEventListener('pointerdown', () => touches++, true)");
  return () => page.evaluate<number>('touches');
}

/** Sends each code as a scanner does: keystrokes, with Ctrl+] for GS1's separator, then Enter. */
export async function scan(page: Page, ...codes: string[]) {
  for (const code of codes) {
    for (const [index, field] of code.split('\x1d').entries()) {
      if (index > 0) await page.keyboard.press('Control+]');
      await page.keyboard.type(field);
    }
    await page.keyboard.press('Enter');
  }
}

/** Fails on a serious axe finding, in light or in dark. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
    const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(
      serious.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${colorScheme} ${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
      ),
    ).toEqual([]);
  }
}
