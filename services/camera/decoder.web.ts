const overrides = { locateFile: (file: string): string => `/decoder/${file}` };

/**
 * Gives expo-camera a decoder that our own server serves. Left alone, it would take one from a CDN, or a
 * browser's own, which may know no formats at all.
 */
export async function loadDecoder(): Promise<unknown> {
  const { BarcodeDetector, prepareZXingModule, purgeZXingModule } = await import('barcode-detector/ponyfill');
  Object.assign(globalThis, { BarcodeDetector });
  return prepareZXingModule({ overrides, fireImmediately: true }).catch((failure: unknown) => {
    purgeZXingModule();
    throw failure;
  });
}
