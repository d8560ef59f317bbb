import { expect, test } from 'vitest';
import { fieldOfStep, lineInput, objectionTo, openFields } from './line-capture';
import { labelRequest, lineRequest } from './read-context';
import { after, TRACKED, viewOf } from './test/views';

test('the field follows a serial-tracked put away to its end', () => {
  let view = viewOf([{ destinationCode: 'D4' }], { ...TRACKED, type: 'putaway' });
  const fields = ['A1-B1', 'SKU-1', 'S1', 'S2', 'D4'].map((text) => {
    const field = fieldOfStep(view);
    expect(openFields(view)).toEqual(expect.arrayContaining([field, 'serial', 'lot', 'tracking']));
    view = after(view, lineInput(field, text));
    return field;
  });
  expect(fields).toEqual(['location', 'sku', 'serial', 'serial', 'destination']);
  expect(view).toMatchObject({ unverified: undefined, draft: { serials: ['S1', 'S2'] } });
});

test('a misread SKU is a wrong item, also while serials are due', () => {
  const view = after(viewOf([{}], TRACKED), lineInput('location', 'A1-B1'), lineInput('sku', 'SKU-1'));
  expect(objectionTo(view, lineInput('sku', 'SKU-I')).message).toBe('Wrong item');
});

test("the reader is told the codes of its field, and this item's serials alone", () => {
  const start = viewOf([{}, { serials: ['B1'] }, { sku: 'sku-1', serials: ['A1'] }], TRACKED);
  const view = after(start, lineInput('serial', 'A2'));
  expect(lineRequest(view, 'serial').otherSerials.sort()).toEqual(['A1', 'A2']);
  expect(lineRequest(view, 'location').expected).toEqual(['A1-B1']);
  expect(['a1-b3', 'SKU-2'].map(lineRequest(view, 'location').lookUp)).toEqual(['A1-B3', undefined]);
  expect(labelRequest(view)).toMatchObject({ expected: ['SKU-1'], serialTracked: true });
  expect(['a1-b3', 'sku-2'].map(labelRequest(view).lookUp)).toEqual([undefined, 'SKU-2']);
});
