import Papa from 'papaparse';
import { button, countTouches, scan, signIn, startTask, status } from './app';
import { expect, test } from './test';

/** Reads the card as a picker does, once it shows the line at this position. */
async function readCard(page, position) {
  await expect(page.getByTestId('line-position')).toContainText(`Line ${position} of`);
  const text = (testId) => page.getByTestId(testId).textContent();
  const locked = await page.getByTestId('lock').isVisible();
  return {
    location: locked ? [await text('lock-location')] : [],
    sku: await text('line-sku'),
    quantity: Number(await text('expected')),
  };
}

const toteOnCard = async (page) => `TOTE${(await page.getByTestId('slot').textContent()).replace(/\D/g, '')}`;
const reference = (page) => page.getByRole('heading').textContent();

/** The export's rows once so many tasks are completed, without the time of completion. */
async function exportedRows({ supervisor }, taskCount) {
  const rows = async () =>
    Papa.parse((await supervisor.call('GET', '/export')).trim(), { header: true }).data;
  await expect
    .poll(async () => new Set((await rows()).map((row) => row.reference)).size, { timeout: 30_000 })
    .toBe(taskCount);
  return (await rows()).map(({ completedAt, ...row }) => row);
}

/** Picks a copy of each order on its own, and checks that the walk gave the same rows. */
async function expectSameAsAlone(page, workspace, rows, shortAt?) {
  const references = [...new Set(rows.map((row) => row.reference))];
  const walked = await exportedRows(workspace, references.length);
  for (const original of references) {
    const copy = rows
      .filter((row) => row.reference === original)
      .map((row) => ({ ...row, reference: `${original} alone` }));
    await workspace.addTask(copy);
    await page.reload();
    await startTask(page, `${original} alone`);
    for (let position = 1; position <= copy.length; position++) {
      const { location, sku, quantity } = await readCard(page, position);
      const isShort = shortAt?.sku === sku;
      await scan(page, ...location, ...Array(isShort ? 0 : quantity).fill(sku));
      for (const name of ['Confirm', ...(isShort ? ['Not found'] : [])]) await button(page, name).click();
    }
    await button(page, 'Complete').click();
    await expect(page.getByRole('heading', { name: 'Tasks' })).toBeVisible();
  }
  const alone = (await exportedRows(workspace, references.length * 2)).filter((row) =>
    row.reference.endsWith(' alone'),
  );
  const sorted = (list) => list.map((row) => JSON.stringify(row).replace(' alone', '')).sort();
  expect(walked).toHaveLength(rows.length);
  expect(sorted(walked)).toEqual(sorted(alone));
}

async function startWalk(page, workspace, rows) {
  await workspace.addTask(rows);
  await signIn(page, workspace.operator);
  const touches = await countTouches(page);
  await button(page, /^Start walk/).click();
  await expect(page.getByTestId('line-position')).toHaveText(`Line 1 of ${rows.length}`);
  await page.context().setOffline(true);
  return touches;
}

/** Two walks of nine orders, given as import rows, with a scanner, totes and no signal. */
export function testWalksOf(rows) {
  test('nine orders are picked with two touches, and export as if picked alone', async ({
    page,
    workspace,
  }) => {
    test.slow();
    const touches = await startWalk(page, workspace, rows);
    for (let position = 1; position <= rows.length; position++) {
      const { location, sku, quantity } = await readCard(page, position);
      await scan(page, ...location, ...Array(quantity).fill(sku), await toteOnCard(page));
    }
    await button(page, 'Complete').click();
    await expect(page.getByRole('heading', { name: 'Tasks' })).toBeVisible();
    expect(await touches()).toBe(2);
    await page.context().setOffline(false);
    await expectSameAsAlone(page, workspace, rows);
  });

  test('a walk goes on past an empty bin, a wrong tote and a skipped line', async ({ page, workspace }) => {
    test.slow();
    await startWalk(page, workspace, rows);
    await scan(page, ...Array.from({ length: 9 }, (_, index) => `TOTE${index + 1}`));

    const empty = await readCard(page, 1);
    await scan(page, ...empty.location);
    for (const name of ['Short/Exception', 'Not found']) await button(page, name).click();
    const first = 1 + rows.filter(({ sku }) => sku === empty.sku).length;
    for (let position = first; position < rows.length; position++) {
      const { location, sku, quantity } = await readCard(page, position);
      const tote = await toteOnCard(page);
      await scan(page, ...location, ...Array(quantity).fill(sku));
      if (position === first) {
        await scan(page, tote === 'TOTE1' ? 'TOTE2' : 'TOTE1');
        await expect(status(page)).toContainText(new RegExp(`Wrong tote.*Expected ${tote}`));
      }
      await scan(page, tote);
    }
    await readCard(page, rows.length);
    const skipped = await reference(page);
    for (const name of ['Short/Exception', /^Skip for now/, 'Complete']) await button(page, name).click();
    await expect(page.getByRole('heading', { name: 'Tasks' })).toBeVisible();
    await page.context().setOffline(false);
    await expectSameAsAlone(
      page,
      workspace,
      rows.filter((row) => row.reference !== skipped),
      empty,
    );
  });
}
