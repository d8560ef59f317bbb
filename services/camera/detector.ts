import type { BarcodeDetector, BarcodeFormat } from 'barcode-detector/ponyfill';

const FORMATS: BarcodeFormat[] = [
  'ean_13',
  'ean_8',
  'upc_a',
  'upc_e',
  'itf',
  'code_128',
  'code_39',
  'code_93',
  'codabar',
  'qr_code',
  'data_matrix',
  'pdf417',
];

const overrides = { locateFile: (file: string): string => `/decoder/${file}` };

/** The web app's barcode decoder, from our own server. A browser's own may know no formats at all. */
export async function loadDetector(): Promise<BarcodeDetector> {
  const ponyfill = await import('barcode-detector/ponyfill');
  await ponyfill.prepareZXingModule({ overrides, fireImmediately: true }).catch((failure: unknown) => {
    // The library would otherwise remember the failure, and never try again.
    ponyfill.purgeZXingModule();
    throw failure;
  });
  return new ponyfill.BarcodeDetector({ formats: FORMATS });
}
