import { expiryOfDigits } from '../expiry';
import { labelValues } from '../reading';
import { END_OF_TRANSMISSION, GROUP_SEPARATOR, RECORD_SEPARATOR } from '../scanner-profile';
import { present, wholeNumber, type Contents } from './contents';

/** Scanners drop the control characters of the header, and some distributors print a `>` before it. */
const HEADER = new RegExp(`^>?\\[\\)>${RECORD_SEPARATOR}?(0[56])`);

interface Envelope {
  /** 05 holds GS1 fields, and 06 holds data identifiers such as `1P`. */
  format: string;
  data: string;
}

/** The first record of an ISO 15434 message, `[)>␞06␝1PCAP-220␝Q20␞␄`. */
export function openEnvelope(text: string): Envelope | null {
  const [header, format] = HEADER.exec(text) ?? [];
  if (!header || !format) return null;
  const [data = ''] = text.slice(header.length).replace(END_OF_TRANSMISSION, '').split(RECORD_SEPARATOR, 1);
  return { format, data };
}

/** Format 06. No field has a set length, so without separators nothing can be read. */
export function dataIdentifierContents(data: string): Contents {
  const fields = data.split(GROUP_SEPARATOR).slice(1);
  const value = (identifier: string): string | undefined =>
    fields
      .find((field) => field.startsWith(identifier))
      ?.slice(identifier.length)
      .trim() || undefined;
  return {
    codes: present([value('1P'), value('P')]),
    ...labelValues({
      units: wholeNumber(value('Q')),
      lot: value('1T'),
      expiry: expiryOfDigits(value('14D')),
      serial: value('S'),
    }),
  };
}
