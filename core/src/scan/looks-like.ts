import { openEnvelope } from './forms/iso-15434';
import { gtinForms } from './gtin';
import { hasLabelValues, type ScanReading } from './reading';

export type Lookalike = 'a product barcode' | 'a web address' | 'a MAC address';

const WEB_ADDRESS = /^([a-z][a-z\d+.-]*:\/\/|www\.)/i;
const PUNCTUATED_MAC = /^(MAC\W*)?([\dA-F]{2}([:-][\dA-F]{2}){5}|[\dA-F]{4}(\.[\dA-F]{4}){2})$/i;
/** Barcodes mostly leave out the colons. Twelve digits with no letter are more often a serial. */
const BARE_MAC = /^(MAC\W*)?(?!\d{12})[\dA-F]{12}$/i;

/** What a code on the serial step seems to be instead of a serial, so that the operator is asked first. */
export function looksLike(reading: ScanReading): Lookalike | null {
  const { text, codes, serial } = reading;
  if (serial !== undefined) return null;
  if (WEB_ADDRESS.test(text)) return 'a web address';
  if (PUNCTUATED_MAC.test(text) || BARE_MAC.test(text)) return 'a MAC address';
  const structured = hasLabelValues(reading) || openEnvelope(text) !== null;
  return structured || codes.some((code) => gtinForms(code).length > 0) ? 'a product barcode' : null;
}
