import { expect, test } from 'vitest';
import { dueReader, provenDateOrder } from './due';

test.each([
  ['2028-03-31', '2028-03-31T21:59:00Z'],
  ['2028-01-31 00:00:00', '2028-01-31T22:59:00Z'],
  ['20280331', '2028-03-31T21:59:00Z'],
  ['46843', '2028-03-31T21:59:00Z'],
  ['2028/3/31 14:30', '2028-03-31T12:30:00Z'],
  ['2028-03-31T00:00:00.000Z', '2028-03-31T00:00:00Z'],
  ['2028-03-31T14:30:00-03:30', '2028-03-31T18:00:00Z'],
  ['31.03.28 14:30', '2028-03-31T12:30:00Z'],
  ['3/31/2028 2:30 PM', '2028-03-31T12:30:00Z'],
  ['31-Mar-28', '2028-03-31T21:59:00Z'],
  ['Friday, March 31st, 2028 12:15 am', '2028-03-30T22:15:00Z'],
  ['2028-03-26 01:30', '2028-03-26T00:30:00Z'],
])('in Paris, %s is %s', (cell, time) => {
  expect(dueReader(undefined, 'Europe/Paris')(cell)).toEqual(new Date(time));
});

test.each(['2028-02-30', '13/13/2028', '2028-03-31 25:00', '14:30', '12.50', '31 Foo 2028'])(
  '%s is not a date',
  (cell) => {
    expect(dueReader('dayFirst', 'UTC')(cell)).toMatch('is not a date');
  },
);

test('a column proves its order only if its dates agree', () => {
  expect(provenDateOrder(['03/04/2028', '03/13/2028', '2028-03-30'])).toBe('monthFirst');
  expect(provenDateOrder(['03/04/2028', '2028-03-30'])).toBeUndefined();
  expect(provenDateOrder(['13/04/2028', '03/13/2028'])).toBeUndefined();
});
