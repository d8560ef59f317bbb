import bwip from 'bwip-js/node';
import { expect, test } from 'vitest';
import { checkScanner, SETUP_BARS } from './scanner-check';

test('the bars are the set-up text', () => {
  expect(bwip.raw({ bcid: 'code128', text: 'Zq-#^FNC119', parsefnc: true })[0].sbs.join('')).toBe(SETUP_BARS);
});

test.each([
  ['Zq-#\x1d19', 'right', '\x1d'],
  [']C0Zq-#19', 'right', null],
  ['Zq-#~19', 'right', '~'],
  ['Zq-#<GS>19', 'right', '<GS>'],
  ['Zq-#-19', 'right', null],
  ['Zq-#002919', 'right', null],
  ['zQ-#\x1d19', 'wrongCase', '\x1d'],
  ['Yqß§19', 'wrong', null],
  ['Wa)3&ç', 'wrong', null],
  ['Zq-£\x1d19', 'wrong', null],
  ['Zq+#19', 'wrong', null],
  ['Яй-№19', 'wrong', null],
])('%j shows a %s layout and the separator %j', (scan, layout, separator) => {
  expect(checkScanner(scan)).toEqual({ layout, separator });
});

test('another barcode shows nothing', () => {
  expect(['4006381333931', 'WA-1020', 'WASHER'].map(checkScanner)).toEqual([null, null, null]);
});
