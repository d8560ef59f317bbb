import { printAsync } from 'expo-print';
import { printPages } from './print-pages';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const A4 = { width: 210, height: 297 };

test("a phone is given the paper's size in points", async () => {
  await printPages('<p>Größe</p>', A4);
  expect(printAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('<p>Größe</p>'),
    width: 595,
    height: 842,
  });
});

test("closing iOS's dialog is no failure, and a printer's fault is", async () => {
  const failWith = (code) =>
    jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  failWith('ERR_PRINT_INCOMPLETE');
  await expect(printPages('', A4)).resolves.toBeUndefined();
  failWith('ERR_PRINTING_JOB_FAILED');
  await expect(printPages('', A4)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
