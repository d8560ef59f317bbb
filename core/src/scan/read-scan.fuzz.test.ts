import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CodeIndex } from './code-index';
import { withGs1CheckDigit } from './gtin';
import { looksLike } from './looks-like';
import { readScan } from './read-scan';
import { labelValues } from './reading';
import { CAMERA } from './scanner-profile';

const RUNS = { seed: 9, numRuns: 1_000 };

const textOf = (characters, minLength, maxLength = minLength) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength, maxLength, size: 'max' });
const numbered = (length) => textOf('0123456789', length - 1).map(withGs1CheckDigit);
const word = textOf('0123456789ABXYZabz-./%&+', 1, 20);

const labels = fc.record(
  {
    gtin: numbered(14),
    units: fc.integer({ min: 1, max: 99_999 }),
    lot: word,
    serial: word,
    expiry: fc
      .date({ min: new Date('2020-01-01'), max: new Date('2060-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
  },
  { requiredKeys: ['gtin'], noNullPrototype: true },
);
const orders = fc.shuffledSubarray(['units', 'lot', 'serial', 'expiry'], { minLength: 4 });

const GS1 = { gtin: '01', units: '30', lot: '10', serial: '21', expiry: '17' };
const FORMAT_06 = { gtin: '1P', units: 'Q', lot: '1T', serial: 'S', expiry: '14D' };

function fieldsOf(label, order, identifiers = GS1) {
  const date = label.expiry?.replaceAll('-', '').slice(identifiers === GS1 ? 2 : 0);
  return ['gtin', ...order]
    .filter((name) => name in label)
    .map((name) => [identifiers[name], name === 'expiry' ? date : label[name]]);
}

function elementString(fields, separator) {
  const needsSeparator = (id, index) => index < fields.length - 1 && id !== '01' && id !== '17';
  return fields
    .map(([id, value], index) => id + value + (needsSeparator(id, index) ? separator : ''))
    .join('');
}

function inEveryForm(label, order) {
  const fields = fieldsOf(label, order);
  const query = fields.slice(1).map(([id, value]) => `${id}=${encodeURIComponent(value)}`);
  const message = (format, data) =>
    `[)>\x1e${format}\x1d${data.map((field) => field.join('')).join('\x1d')}\x1e\x04`;
  return [
    elementString(fields, '\x1d'),
    `]C1${elementString(fields, '\x1d')}`,
    fields.map(([id, value]) => `(${id})${value}`).join(' '),
    `https://example.com/01/${label.gtin}?${query.join('&')}`,
    message('05', fields),
    message('06', fieldsOf(label, order, FORMAT_06)),
  ];
}

test('what is read from a label is what went in, in every form', () => {
  fc.assert(
    fc.property(labels, orders, (label, order) => {
      const { gtin, ...values } = label;
      for (const scan of inEveryForm(label, order)) {
        const reading = readScan(scan, CAMERA);
        expect([reading.codes.at(-1), labelValues(reading)]).toEqual([gtin, values]);
      }
    }),
    RUNS,
  );
});

test('with its separators dropped, a label gives its own values or asks, and never another value', () => {
  fc.assert(
    fc.property(labels, orders, (label, order) => {
      const { gtin, ...values } = label;
      const { codes, choices, ...reading } = readScan(elementString(fieldsOf(label, order), ''));
      expect(codes).toContain(gtin);
      if (!choices) return void expect(labelValues(reading)).toEqual(values);
      expect(values).toMatchObject(labelValues({ ...reading, units: reading.units || undefined }));
      // A full list may have left the true reading out.
      if (choices.length < 6) expect(choices.map(labelValues)).toContainEqual(values);
    }),
    RUNS,
  );
});

test('any text has a reading', () => {
  const pieces = [
    ...'0123479AQPS()%/?&=\x1d\x1e\x04 \ud800',
    ']C1',
    '[)>',
    '06',
    '(10)',
    'http://a/01/',
    '0104006381333931',
  ];
  const index = new CodeIndex();
  const long = [
    '9'.repeat(7_000),
    `]C1${'91'.repeat(300)}`,
    `http://${'a/01/12345678'.repeat(500)}/`,
    '(10)'.repeat(250_000),
  ];
  fc.assert(
    fc.property(textOf(pieces, 0, 80), (scan) => {
      const reading = readScan(scan);
      looksLike(reading);
      expect(scan).toContain(reading.text);
      expect(index.find(reading).kind).toBeOneOf(['part', 'unknown']);
    }),
    { ...RUNS, numRuns: 3_000, examples: long.map((scan) => [scan]) },
  );
});
