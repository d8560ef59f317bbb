import { expect, test } from 'vitest';
import { makeItem, makeLocation, makeTask } from '../../test/fixtures';
import { isSameUnit, judgeCode } from './camera';
import { answer, goTo, MINUS, open, standing, typed, work } from './test/work';

const items = [
  makeItem('SKU-1', {
    serialTracked: true,
    barcodes: ['4006381333931'],
    packs: [{ barcode: 'CASE', units: 6 }],
  }),
  makeItem('SKU-2', { serialTracked: true }),
];
const catalogue = { items: [makeItem('ELSE')], locations: [makeLocation('Z9-B9')] };
const onSerialStep = (type = 'picking') =>
  work(open(makeTask([{ expectedQty: 3 }, {}], { items, type }), { catalogue }), 'A1-B1', 'SKU-1').view;
const serials = (...inputs) => work(onSerialStep(), ...inputs).view.draft.serials;

test('a serial-tracked line counts its serials, in any form', () => {
  const { draft } = work(onSerialStep(), 'CASE', 'SN1', '010400638133393121SN2', ']C121SN3', 'sn1').view;
  expect(draft).toMatchObject({ quantity: 3, serials: ['SN1', 'SN2', 'SN3'] });
  expect(serials('SN1', 'SN10', MINUS)).toEqual(['SN1']);
  expect(work(onSerialStep(), typed(2)).feedback.message).toBe('This item is counted by its serials');
});

test.each(['A1-B1', 'A1-B2', 'Z9-B9', 'SKU-2', 'ELSE'])(
  '%s, which the workspace knows, is no serial',
  (code) => {
    const { feedback, view } = work(onSerialStep(), code);
    expect([feedback.kind, view.draft.serials]).toEqual(['wrong', []]);
  },
);

test.each(['036000291452', 'https://example.com/help', '00:1A:2B:3C:4D:5E'])('%s asks first', (code) => {
  expect(work(onSerialStep(), code).feedback.kind).toBe('ask');
  expect(serials(code, 'SN1')).toEqual(['SN1']);
  expect(serials(code, answer(0))).toEqual([code]);
});

test('a serial on another, half-counted line is a duplicate', () => {
  const outcome = work(onSerialStep(), 'SN1', goTo('line-2'), 'A1-B2', 'SKU-2', 'sn1');
  expect(outcome.feedback.message).toBe('Serial sn1 is already in this task');
  expect(standing(outcome)).toEqual(['pending 1', 'pending 0']);
});

test("a carton's lot goes to the serials after it, and a unit's lot to the serial before it", () => {
  const lots = (...scans) =>
    work(onSerialStep('receiving'), ...scans).view.draft.tally.map(({ serial, lot }) => `${serial} ${lot}`);
  const carton = (lot) => `(01)04006381333931(10)${lot}`;
  expect(lots(carton('A'), 'S1', 'S2', carton('B'), 'S3')).toEqual(['S1 A', 'S2 A', 'S3 B']);
  expect(lots('S1', '(10)A', 'S2', '(10)B')).toEqual(['S1 A', 'S2 B']);
});

test('the camera is told which codes could be the serial, and the operator chooses among them', () => {
  const view = onSerialStep();
  const codes = ['SKU-1', 'SN1', 'PART-77', '001A2B3C4D5E', 'A1-B1', 'ELSE'];
  expect(codes.map((code) => judgeCode(view, code))).toEqual([
    'expected',
    'serial',
    'serial',
    'wrong',
    'idle',
    'wrong',
  ]);
  const chosen = work(view, { type: 'serialsInView', values: ['PART-77', 'SN1'] }, answer(1)).view;
  expect([chosen.draft.serials, judgeCode(chosen, 'PART-77')]).toEqual([['SN1'], 'wrong']);
  expect(isSameUnit(view, 'SKU-1', '4006381333931')).toBe(true);
  expect(isSameUnit(view, '010400638133393121A', '010400638133393121B')).toBe(false);
});

test("a delivery note's serials follow the same rules", () => {
  const fill = (...listed) => ({
    type: 'fill',
    rows: [{ lineId: 'line-2', quantity: listed.length, lots: [], serials: listed }],
  });
  const filled = (...inputs) => standing(work(onSerialStep('receiving'), 'SN1', ...inputs))[1];
  expect(filled(fill('A', 'B'), fill('A', 'B'))).toBe('pending 2');
  for (const bad of ['a', 'sn1', 'ELSE', 'Z9-B9']) expect(filled(fill('A', bad))).toBe('pending 0');
});

test('a known code is no serial when it is typed or read either', () => {
  expect(
    serials({ type: 'readings', mode: 'manual', readings: [{ text: 'ELSE', codes: [], serial: 'ELSE' }] }),
  ).toEqual([]);
});

test('a serial that only has the shape of GS1 data is never cut short unasked', () => {
  expect(serials('2100457')).toEqual(['2100457']);
  expect(serials('1123010521A56')).toEqual([]);
  expect(serials('1123010521A56', answer(1))).toEqual(['1123010521A56']);
});

test("another product's serial is refused, in one barcode or in two", () => {
  expect(serials('(01)00036000291452(21)X1')).toEqual([]);
  expect(serials('(01)00036000291452', '(21)X1')).toEqual([]);
  expect(serials('SN1', '(00)340123450000000017', 'SN2')).toEqual(['SN1', 'SN2']);
});
