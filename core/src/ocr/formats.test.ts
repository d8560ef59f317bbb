import { expect, test } from 'vitest';
import { checkDigitOf } from './formats';

const NUMBERS = [
  ['UPS', '1Z7R42XK0355182740'],
  ['UPS', 'K7315502689'],
  ['S10', 'RB731550262NL'],
  ['USPS', '9400117315502688419271'],
  ['USPS', '420303019205517315502688419276'],
  ['SSCC', '373155026884192734'],
  ['FedEx', '773155026883'],
  ['FedEx', '731550268841929'],
  ['FedEx', '9611020731550268841929'],
  ['FedEx', '1001731550260003030100773155026883'],
  ['DHL', '7315502681'],
  ['GTIN', '7315502688414', 'sku'],
  ['GTIN', '73155027', 'sku'],
  ['IMEI', '357315502688410', 'serial'],
];

test.each(NUMBERS)('%s %s passes, and fails with any other check digit', (name, code, field = 'tracking') => {
  const at = code.search(/\d\D*$/);
  const passing = [...'0123456789']
    .map((digit) => code.slice(0, at) + digit + code.slice(at + 1))
    .filter((other) => checkDigitOf(other, field)?.name === name);
  expect(passing).toEqual([code]);
});

test('a format vouches only in its own field', () => {
  for (const [, code, field = 'tracking'] of NUMBERS)
    expect(checkDigitOf(code, field === 'tracking' ? 'lot' : 'location')).toBeUndefined();
});
