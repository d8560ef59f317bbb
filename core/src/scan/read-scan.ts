import { expiryOfDigits } from './expiry';
import { gs1Contents, type Contents } from './forms/contents';
import { readDigitalLink } from './forms/digital-link';
import { possibleDivisions, readBracketed, readElementString, type Division } from './forms/element-string';
import { isDate, isNumberedKey, type Gs1Field } from './forms/gs1-identifiers';
import { dataIdentifierContents, openEnvelope } from './forms/iso-15434';
import { gtinForms } from './gtin';
import { hasLabelValues, LABEL_VALUES, labelValues, type ScanReading } from './reading';
import { GROUP_SEPARATOR, UNKNOWN_SCANNER, type ScannerProfile } from './scanner-profile';

/** A symbology identifier such as `]C1`, and the separator that some scanners send for a leading FNC1. */
const PREFIX = new RegExp(`^(\\][A-Za-z]\\d)?${GROUP_SEPARATOR}?`);
/** The identifiers of GS1-128, DataBar, DataMatrix, QR Code and DotCode. */
const GS1_PREFIX = /^\](C1|e0|d2|Q3|J1)/;
/** The most that a QR code holds. */
const MAX_SCAN_LENGTH = 7_089;
const MAX_CHOICES = 6;

function withContents(plain: ScanReading, { codes, ...values }: Contents): ScanReading {
  return { ...plain, ...values, codes: [...plain.codes, ...codes] };
}

/** Divisions into fields that we use come first, since those are the fields that cartons carry. */
function unusedFields({ fields }: Division): number {
  const { codes, ...values } = gs1Contents(fields);
  return fields.length - codes.length - Object.keys(values).length;
}

/** Keeps the values that stand however the data is divided, and leaves the rest to the operator. */
function withChoices(plain: ScanReading, undivided: ScanReading, divisions: Division[]): ScanReading {
  const readings = divisions
    .map((division) => ({ ...division, unused: unusedFields(division) }))
    .sort((a, b) => a.unused - b.unused)
    .map(({ fields }) => withContents(plain, gs1Contents(fields)));
  const choices = [...new Map(readings.map((reading) => [JSON.stringify(reading), reading])).values()];
  const agreed = LABEL_VALUES.filter((name) => choices.every((choice) => choice[name] === undivided[name]));
  return {
    ...plain,
    codes: undivided.codes,
    ...labelValues(Object.fromEntries(agreed.map((name) => [name, undivided[name]]))),
    ...(!(agreed.includes('units') && agreed.includes('packCount')) && { units: 0 }),
    choices: choices.slice(0, MAX_CHOICES),
  };
}

/** A check digit, or a real date before a field that we use, seldom opens a code that is not GS1 data. */
function opensAsGs1([first, ...rest]: Gs1Field[]): boolean {
  if (!first) return false;
  const [identifier, value] = first;
  if (isNumberedKey(identifier)) return true;
  return isDate(identifier) && expiryOfDigits(value) !== undefined && hasLabelValues(gs1Contents(rest));
}

function readGs1(plain: ScanReading, data: string, marked: boolean, separatorsArrive: boolean): ScanReading {
  const { fields, whole } = readElementString(data);
  const divisions = separatorsArrive ? [] : possibleDivisions(data);
  const doubtful = divisions.some(({ dropped }) => dropped > 0);
  const undivided = withContents(plain, gs1Contents(fields));
  const reading = doubtful ? withChoices(plain, undivided, divisions) : undivided;
  if (marked || ['01', '02'].includes(fields[0]?.[0] ?? '')) return reading;
  if (!whole && !doubtful) return plain;
  if (opensAsGs1(divisions[0]?.fields ?? fields)) return { ...reading, unmarked: true };
  // (240) and (241) may still name the item: a catalogue that has the very code settles that.
  return { ...plain, codes: reading.codes, ...((doubtful || hasLabelValues(reading)) && { ifGs1: reading }) };
}

/** Parses what a scanner, the camera or a keyboard gave. Any text has a reading, if only as a plain code. */
export function readScan(scan: string, { separator }: ScannerProfile = UNKNOWN_SCANNER): ScanReading {
  const sent = scan.trim();
  const text = sent.replace(PREFIX, '').trim();
  // The whole text is tried first, since a SKU may look like anything, even like a prefix.
  const plain = { text, codes: [...new Set([sent, text])].filter(Boolean) };
  if (text.length > MAX_SCAN_LENGTH) return plain;

  const linked = readDigitalLink(text);
  if (linked) return withContents(plain, gs1Contents(linked));
  if (text.startsWith('(')) return withContents(plain, gs1Contents(readBracketed(text)));

  const data = separator ? text.replaceAll(separator, GROUP_SEPARATOR) : text;
  const separated = sent.includes(GROUP_SEPARATOR) || data.includes(GROUP_SEPARATOR);
  const separatorsArrive = separated || separator !== null;
  const envelope = openEnvelope(data);
  if (envelope?.format === '06') return withContents(plain, dataIdentifierContents(envelope.data));
  if (envelope) return readGs1(plain, envelope.data, true, separatorsArrive);

  const marked = separated || GS1_PREFIX.test(sent);
  // A plain GTIN comes first: 4006381333931 would also parse as application identifier 400.
  if (!marked && gtinForms(text).length > 0) return plain;
  return readGs1(plain, data, marked, separatorsArrive);
}
