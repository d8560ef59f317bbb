import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { button, expectAccessible, openTab, shown, signIn } from './support/app';
import { expect, test } from './support/test';

const SCALE = 3;
const PIXELS_PER_MM = 96 / 25.4;
test.use({ deviceScaleFactor: SCALE });
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/** In millimetres, across and down: the paper, the first label's corner, a label, and one label to the next. */
const TEMPLATES = {
  L7160: { paper: [210, 297], corner: [7.2, 15.15], label: [63.5, 38.1], pitch: [66.04, 38.1], grid: [3, 7] },
  L7163: {
    paper: [210, 297],
    corner: [4.65, 15.15],
    label: [99.1, 38.1],
    pitch: [101.6, 38.1],
    grid: [2, 7],
  },
  5160: {
    paper: [215.9, 279.4],
    corner: [4.76, 12.7],
    label: [66.68, 25.4],
    pitch: [69.85, 25.4],
    grid: [3, 10],
  },
  5163: {
    paper: [215.9, 279.4],
    corner: [3.97, 12.7],
    label: [101.6, 50.8],
    pitch: [106.36, 50.8],
    grid: [2, 5],
  },
};

const choose = (page, name) => page.getByRole('radio', { name }).click();

async function openLabels(page, { supervisor }) {
  await page.addInitScript(() => (window.print = () => console.log('printing')));
  await signIn(page, supervisor);
  await openTab(page, 'Manage');
  await button(page, /^Print labels Barcodes/).click();
}

/** Prints, and gives what can be decoded within each of the template's labels, over all pages. */
async function printOn(page, sheet) {
  const { paper, corner, label, pitch, grid } = TEMPLATES[sheet];
  await choose(page, `Avery ${sheet}`);
  const printing = page.waitForEvent('console', (message) => message.text() === 'printing');
  await button(page, 'Print').click();
  await printing;

  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  const pages = [...pdf.matchAll(/MediaBox \[0 0 (\S+) (\S+)\]/g)].map(([, ...size]) =>
    size.map((points) => (Number(points) * 25.4) / 72),
  );
  const sheets = await page.locator('.label-sheet').all();
  expect(pages).toEqual(sheets.map(() => paper.map((length) => expect.closeTo(length, 0))));

  const screen = page.viewportSize();
  await page.emulateMedia({ media: 'print' });
  const [width, height] = paper.map((length) => Math.round(length * PIXELS_PER_MM));
  await page.setViewportSize({ width, height });
  const places = [];
  for (const [pageNo, element] of sheets.entries()) {
    for (const { text, position } of await readBarcodes(await element.screenshot(), {
      formats: ['Code128', 'QRCode'],
      tryRotate: false,
      tryInvert: false,
    })) {
      const [column, row] = ['x', 'y'].map((axis, n) => {
        const [from, to] = [position.topLeft, position.bottomRight].map(
          (point) => point[axis] / SCALE / PIXELS_PER_MM - corner[n],
        );
        const step = Math.floor(from / pitch[n]);
        expect(from - step * pitch[n], text).toBeGreaterThan(2);
        expect(to - step * pitch[n], text).toBeLessThan(label[n] - 2);
        return step;
      });
      places[(pageNo * grid[1] + row) * grid[0] + column] = text;
    }
  }
  await page.emulateMedia({ media: null });
  await page.setViewportSize(screen);
  return [...places];
}

test('location labels decode, each within its place, on every kind of sheet', async ({ page, workspace }) => {
  test.slow();
  const codes = Array.from({ length: 31 }, (_, index) => `A1-B${index + 1}`);
  await workspace.addTask([...codes, 'DOCK'].map((location) => ({ sku: 'NUT', location, qty: '1' })));
  await openLabels(page, workspace);
  await page.getByRole('searchbox').fill('a1-');
  await button(page, 'Select all that match').click();
  await expectAccessible(page);
  await button(page, 'Print 31 labels').click();
  await expectAccessible(page);
  for (const sheet of Object.keys(TEMPLATES)) expect(await printOn(page, sheet), sheet).toEqual(codes);
});

test('item labels hold long and foreign codes, and their text stays text', async ({ page, workspace }) => {
  const markup = '</p><img src=x><style>*{display:none}</style> &amp;';
  const skus = ['<b>"A"&^FNC1', 'Größe-箱', 'LONG-'.repeat(20), 'PEN'];
  for (const sku of [...skus, 'UNWANTED']) {
    await workspace.supervisor.call('POST', '/items', {
      sku,
      description: markup,
      barcodes: sku === 'PEN' ? ['4006381333931'] : [],
    });
  }
  await openLabels(page, workspace);
  await choose(page, 'Items');
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', { name: 'UNWANTED', checked: true }).click();
  await button(page, 'Print 4 labels').click();
  expect(await printOn(page, '5160')).toEqual([...skus.slice(0, 3), '4006381333931']);
  await expect(page.locator('.label b')).toHaveText(skus);
  await expect(page.locator('.label p')).toHaveText(skus.map(() => markup));
});

test('tote labels are numbered, repeated, and go on from a used sheet', async ({ page, workspace }) => {
  await openLabels(page, workspace);
  await choose(page, 'Totes');
  await page.getByLabel('How many').fill('2001');
  await expect(page.getByRole('alert')).toHaveText('Use a number from 1 to 2,000');
  await page.getByLabel('How many').fill('2');
  await page.getByLabel('First number').fill('9');
  await expect(shown(page, 'TOTE-009 to TOTE-010')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Print 2 labels').click();
  await page.getByLabel('Copies of each').fill('2');
  await page.getByLabel('Start at label').fill('13');
  expect(await printOn(page, 'L7163')).toEqual([
    ...Array(12),
    'TOTE-009',
    'TOTE-009',
    'TOTE-010',
    'TOTE-010',
  ]);
});
