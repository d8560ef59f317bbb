import { expect, test } from 'vitest';
import { unsureReading } from './marks';
import { verdictOn, withSerial } from './serial-run';
import { after, TRACKED, viewOf } from './test/views';

const clear = (text) => ({ ...unsureReading(text), confident: true });
const view = after(viewOf([{ expectedQty: 9 }], TRACKED), 'A1-B1', 'SKU-1', 'KX774200');
const run = withSerial([], clear('KX774201'));

test.each([
  ['the next of the series', clear('KX774202'), { text: 'KX774201', taken: true }, 'add'],
  ['the label that is still in the frame', clear('KX774201'), { text: 'KX774201', taken: true }, 'ignore'],
  ['a worse read of that label', unsureReading('KX7742O1'), { text: 'KX774201', taken: true }, 'ignore'],
  ['a clear read after a Retake', clear('KX774202'), { text: 'KX774202', taken: false }, 'add'],
  ['one of the list', clear('kx774201'), undefined, 'refuse'],
  ['one of the line', clear('KX774200'), undefined, 'refuse'],
  ["another item's SKU", clear('SKU-2'), undefined, 'refuse'],
  ['a doubtful read', unsureReading('KX774202'), undefined, 'review'],
  ['a code unlike the others', clear('4006381333931'), undefined, 'review'],
])('%s', (_, reading, last, kind) => {
  expect(verdictOn(view, run, reading, last).kind).toBe(kind);
});
