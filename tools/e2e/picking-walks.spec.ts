import { button, expectAccessible, scan, shown, signIn, status } from './support/app';
import { expect, test } from './support/test';
import { testWalksOf } from './support/walks';

/** Nine orders over six bins, so that some share a stop. Every third has a second line. */
const rows = Array.from({ length: 9 }, (_, order) =>
  [(order * 5) % 6, ...(order % 3 === 0 ? [(order + 2) % 6] : [])].map((bin) => ({
    reference: `SO-${order + 1}`,
    sku: `SKU-${bin}`,
    location: `A${1 + (bin % 3)}-B${bin + 1}`,
    qty: String(1 + (order % 2)),
  })),
).flat();

testWalksOf(rows);

async function startWalkOfThree(page, workspace) {
  const tasks = [];
  for (const n of [1, 2, 3]) {
    tasks.push(
      await workspace.addTask([{ reference: `SO-${n}`, sku: `SKU-${n}`, location: `A1-B${n}`, qty: '2' }]),
    );
  }
  await signIn(page, workspace.operator);
  await button(page, /^Start walk/).click();
  await expect(page.getByTestId('line-card')).toBeVisible();
  await scan(page, 'A1-B1', 'SKU-1', 'SKU-1', 'A1-B2', 'SKU-2');
  await expect(status(page)).toContainText('1 of 2');
  return tasks;
}

test('a walk survives a restart, and leaving it frees the untouched orders', async ({ page, workspace }) => {
  const tasks = await startWalkOfThree(page, workspace);
  await expectAccessible(page);
  await page.reload();
  await button(page, /^Continue walk/).click();
  await expect(page.getByTestId('line-sku')).toHaveText('SKU-2');
  await expect(page.getByTestId('counted')).toHaveText('1');
  await button(page, 'Back').click();
  await button(page, /^Leave the walk/).click();
  await expect(page.getByRole('heading', { name: 'Tasks' })).toBeVisible();
  const holders = () => Promise.all(tasks.map(async ({ id }) => (await workspace.task(id)).assigneeName));
  await expect.poll(holders).toEqual(['Operator 1', 'Operator 1', null]);
});

test('a cancelled order drops out of the walk, with what to put back', async ({ page, workspace }) => {
  const [first] = await startWalkOfThree(page, workspace);
  await workspace.supervisor.call('PATCH', `/tasks/${first.id}`, { status: 'cancelled' });
  await expect(page.getByRole('dialog')).toContainText(/drops out.*SO-1.*Put back.*2 × SKU-1.*A1-B1/, {
    timeout: 30_000,
  });
  await button(page, 'Understood').click();
  await expect(shown(page, 'Walk · 2 orders')).toBeVisible();
  await expect(page.getByTestId('counted')).toHaveText('1');
});
