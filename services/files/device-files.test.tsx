import picker from 'expo-document-picker/build/ExpoDocumentPicker';
import { File, Paths } from 'expo-file-system';
import sharing from 'expo-sharing/build/SharingNativeModule';
import { deliverFile } from './device-files';
import { pickFile } from './pick-file';

// Only the native halves are replaced. The file system's is the in-memory one that its package ships.
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));

function offer(bytes) {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write(bytes);
  picker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'orders.csv', uri: copy.uri }],
  });
  return copy;
}

test('a picked file is read as bytes, and its copy is removed', async () => {
  const copy = offer(Buffer.from('\ufeffsku\tqty\nGröße\t1', 'utf16le'));
  const { name, bytes } = await pickFile();
  expect(picker.getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: true }),
  );
  expect(name).toBe('orders.csv');
  expect(Buffer.from(bytes).toString('utf16le')).toBe('\ufeffsku\tqty\nGröße\t1');
  expect(copy.exists).toBe(false);
});

test('a huge file is refused, and its copy is removed', async () => {
  const copy = offer(new Uint8Array(20_000_001));
  await expect(pickFile()).rejects.toThrow('20 MB');
  expect(copy.exists).toBe(false);
});

test('closing the picker gives no file', async () => {
  picker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('results are shared as a CSV file, byte for byte', async () => {
  const bytes = [0xef, 0xbb, 0xbf, 0x61];
  await deliverFile('results.csv', 'csv', Uint8Array.from(bytes));
  const [uri, options] = sharing.shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/results\.csv$/);
  expect(options.mimeType).toBe('text/csv');
  expect([...(await new File(uri).bytes())]).toEqual(bytes);
});
