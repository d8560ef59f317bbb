import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { test } from '../test/files';

const HEADER = ['Type', 'Order', 'SKU', 'Qty', 'Barcode', 'Due'];
const workbook = (sheets) =>
  writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

test("a workbook's codes stay as its sheet shows them, and its rows keep their numbers", async ({
  files,
}) => {
  const due = { value: new Date('2028-04-03T14:30Z'), format: 'dd/mm/yyyy hh:mm' };
  const file = await workbook({
    Orders: [
      ['Pick list'],
      [],
      HEADER,
      ['pick', 3770395, '00123', 5, 4006381333931, due],
      ['pick', 3770395, { value: 42, format: '000000' }, 0.1 * 30],
      ['pick', 3770395, 12345678901234567000, 1],
    ],
    Empty: [],
  });
  expect(await files.preview(file)).toMatchObject({
    questions: [],
    rows: [
      { row: 4, reference: '3770395', sku: '00123', barcode: '4006381333931', due: '2028-04-03 14:30:00' },
      { sku: '000042', qty: '3' },
      {},
    ],
    effects: { errors: [{ row: 6, message: expect.stringContaining('digits cut') }] },
  });
});

test('a cell with an error does not pass for a blank, which would continue the order above', async ({
  files,
}) => {
  const parts = unzipSync(
    await workbook({ Orders: [HEADER, ['pick', 'SO-1', 'X', 1], ['pick', 777, 'Y', 1]] }),
  );
  const path = 'xl/worksheets/sheet1.xml';
  parts[path] = strToU8(strFromU8(parts[path]).replace('><v>777<', ' t="e"><v>#REF!<'));
  expect(await files.send(Buffer.from(zipSync(parts)))).toMatchObject({
    lineCount: 1,
    errors: [{ row: 3, field: 'reference' }],
  });
});

test('a workbook with several sheets asks which, once', { timeout: 30_000 }, async ({ files }) => {
  const file = (order) => workbook({ Notes: [['Read me']], Orders: [HEADER, ['pick', order, 'X', 1]] });
  expect((await files.send(await file('SO-1'))).message).toMatch('Which sheet');
  await files.confirm(await file('SO-1'), { sheet: 'Orders' });
  expect(await files.send(await file('SO-2'))).toMatchObject({ lineCount: 1 });
});

test(
  'a workbook that is too large unpacked, or is broken, is refused by its cause',
  { timeout: 60_000 },
  async ({ files }) => {
    const file = await workbook({ Orders: [HEADER] });
    const withSheet = (xml) =>
      Buffer.from(zipSync({ ...unzipSync(file), 'xl/worksheets/sheet1.xml': xml }, { level: 1 }));
    const farCell =
      '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
    expect((await files.send(withSheet(new Uint8Array(51_000_000)))).message).toMatch(
      'unpacks to over 50 MB',
    );
    expect((await files.send(withSheet(strToU8(farCell)))).message).toMatch('over 100,000 rows');
    expect((await files.send(file.subarray(0, 900))).message).toMatch('cannot be read as an .xlsx workbook');
  },
);
