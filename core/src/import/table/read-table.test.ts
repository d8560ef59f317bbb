import { describe, expect, test } from 'vitest';
import { alphabetChoices } from './alphabets';
import { checkFileSize } from '../../wire/import';
import { importFile, tableOf } from '../test/import-file';

const HEADER = 'type,reference,sku,location,qty,description';
const saved = (separator) =>
  [
    HEADER.split(','),
    ['picking', 'SO-1', '00123', 'A1-B3', '5', '"Größe ""M"", blau"'],
    ['putaway', 'PA-1', '8136E1', 'DOCK', '20', 'Café'],
  ]
    .map((cells) => `${cells.join(separator)}\n`)
    .join('');
const CLEAN = saved(',');

test('a clean file', () => {
  const { lines, plan } = importFile(CLEAN);
  expect(lines).toEqual(['SO-1 00123 A1-B3 5', 'PA-1 8136E1 DOCK 20']);
  expect(plan.items[0].description).toBe('Größe "M", blau');
});

test.each(
  Object.entries({
    semicolons: saved(';'),
    tabs: saved('\t'),
    bars: saved('|'),
    'a separator hint': `sep=;\n${saved(';')}`,
    'a byte order mark': `\ufeff${CLEAN}`,
    'Unicode text': Buffer.from(`\ufeff${saved('\t')}`, 'utf16le'),
    'big-endian UTF-16': Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16(),
    CRLF: CLEAN.replaceAll('\n', '\r\n'),
    'mixed line ends': CLEAN.replace('\n', '\r').replace('\n', '\r\n'),
    'title rows': `Pick list, Monday, early, dock 2, all, final, v2\nWarehouse:;Main;Order:;all\n\n${saved(';')}`,
    'empty rows': CLEAN.replaceAll('\n', '\n\n,,,,,\n'),
    'a ruled line and units': CLEAN.replace('\n', '\n---,---,---,---,---,---\n,,,,(pcs),\n'),
    'a footer': `${CLEAN}Total,,,,25,\n,,Total,,25,\nPrinted on Monday\n`,
    'the header on every page': CLEAN.replace('putaway', `${HEADER}\nputaway`),
    'other spellings': CLEAN.replace(HEADER, HEADER.toUpperCase())
      .replace('picking', 'PICK')
      .replace('putaway', 'Put away'),
    'full-width digits': CLEAN.replace('00123', '００１２３').replace('20', '２０'),
    'guarded text': CLEAN.replace('00123', '="00123"').replace('8136E1', "'8136E1"),
    'another column order': CLEAN.replace(/^(\w+),(.*)$/gm, '$2,$1'),
    'trailing separators': CLEAN.replace('Café', 'Café,,'),
  }),
)('a file with %s gives the clean result', (_, content) => {
  const { lines, plan } = importFile(CLEAN);
  expect(importFile(content)).toMatchObject({ lines, plan: { items: plan.items, errors: [] } });
});

test('errors have the row numbers that a spreadsheet shows', () => {
  const { errors } = importFile(`Title\n\n${HEADER}\npick,A,X,,1,"two\nlines"\n\npick,A,X,,abc,\n`);
  expect(errors).toMatchObject([{ row: 6 }]);
});

test('a file with no header keeps its first row', () => {
  const { lines } = importFile('X;4\nY;2\n', { type: 'count', columns: { sku: 0, qty: 1 } });
  expect(lines).toEqual(['monday X 4', 'monday Y 2']);
});

test('headers in an unknown language are found under a title, and left to be chosen', () => {
  const content = 'Keräilylista\ntuote;määrä\nX;4\nY;2,0\n';
  expect(importFile(content).columns).toEqual({});
  expect(importFile(content, { type: 'count', columns: { sku: 0, qty: 1 } })).toMatchObject({
    lines: ['monday X 4', 'monday Y 2'],
    errors: [],
  });
});

describe('Windows text', () => {
  const western = Buffer.from(CLEAN, 'latin1');

  test('is never planned garbled, and is clean once its alphabet is chosen', () => {
    expect(importFile(western)).toMatchObject({ lines: [] });
    const [{ encoding, sample }] = alphabetChoices(western);
    expect(sample).toMatch('Größe');
    expect(importFile(western, { encoding }).plan).toEqual(importFile(CLEAN).plan);
  });

  test('has choices that all look different', () => {
    const choices = alphabetChoices(Buffer.from('sku,description\nX,Kr\xf3j\nY,\xa3\xf3d\xbf\n', 'latin1'));
    expect(choices).toContainEqual({
      encoding: 'windows-1250',
      name: 'Central European',
      sample: 'Krój, Łódż',
    });
    expect(new Set(choices.map(({ sample }) => sample)).size).toBe(choices.length);
  });
});

test.each(['\n', '\r\n', '\r'])('a long file with %j is read whole, wherever its pieces end', (end) => {
  const notes = Array.from({ length: 9_000 }, (_, n) => `line one\n"${'x'.repeat(n % 53)}", two`);
  const { rows } = tableOf(
    `sku,qty,note\n${notes.map((note, n) => `S${n},1,"${note.replaceAll('"', '""')}"`).join(end)}`,
  );
  expect(rows.map(({ cells }) => cells[2])).toEqual(notes);
  expect(rows.at(-1).number).toBe(9_001);
});

test.each([
  ['longer than 100,000 characters', `${CLEAN}${','.repeat(200_000)}x`],
  ['Save it as CSV,', Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
  ['not CSV text', '%PDF-1.7\n'],
  ['not CSV text', '<html><table></table></html>'],
  ['not CSV text', Buffer.from(CLEAN, 'utf16le')],
  ['is empty', ' \n\n'],
  ['no rows', `${HEADER}\n`],
  ['Row 3 has a stray quotation mark', CLEAN.replace('Café', '"Café')],
  ['Row 3 has more cells than row 1', CLEAN.replace(',20,', ',2,5,')],
  ['at most 500 columns', `${HEADER}${',x'.repeat(500)}\n1`],
])('refuses with "%s"', (message, content) => expect(() => importFile(content)).toThrow(message));

test('a huge file is refused by its size', () => expect(() => checkFileSize(20_000_001)).toThrow('20 MB'));
