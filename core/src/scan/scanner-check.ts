import { readScan } from './read-scan';
import type { ScannerProfile } from './scanner-profile';

/** Keys that the common keyboard layouts put in different places. */
const KEYS = 'Zq-#';
const DIGITS = '19';

/** The widths of the bars and spaces of the set-up barcode: Code 128 for the keys, a separator and the digits. */
export const SETUP_BARS = '2112143123111211421221321212234111311232213211223222112331112';

/** How the keys begin on QWERTY and QWERTZ, on AZERTY, and in another alphabet. */
const IN_ANY_LAYOUT = /^([zy]q|wa[^-\w]|[^\0-\x7f]).{3,}/is;
/** A lot or a serial can hold these, so they cannot mark the end of one. */
const LABEL_TEXT = /^(\w+|[!"%&'()*+,\-./:;<=>?])$/;

export interface ScannerCheck extends ScannerProfile {
  layout: 'right' | 'wrongCase' | 'wrong';
}

/** What a scan of the set-up barcode shows about the scanner. Null for any other barcode. */
export function checkScanner(scan: string): ScannerCheck | null {
  const { text } = readScan(scan);
  if (!IN_ANY_LAYOUT.test(text)) return null;
  const keys = text.slice(0, KEYS.length);
  if (keys.toLowerCase() !== KEYS.toLowerCase() || !text.endsWith(DIGITS))
    return { layout: 'wrong', separator: null };
  const between = text.slice(KEYS.length, -DIGITS.length);
  return {
    layout: keys === KEYS ? 'right' : 'wrongCase',
    separator: between === '' || LABEL_TEXT.test(between) ? null : between,
  };
}
