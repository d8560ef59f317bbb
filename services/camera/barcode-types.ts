import type { BarcodeType } from 'expo-camera';

/** What the phone app decodes. */
export const BARCODE_TYPES: BarcodeType[] = [
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'itf14',
  'code128',
  'code39',
  'code93',
  'codabar',
  'qr',
  'datamatrix',
  'pdf417',
];
