import { expect, test } from 'vitest';
import { importFile } from '../test/import-file';

const csv = (...rows) => rows.join('\n');

test('a reference on a row of its own heads the lines under it', () => {
  const { lines } = importFile(
    csv('Order,SKU,Qty', 'SO-1,,', ',X,1', 'Total,,1', 'SO-2,,', ',Y,2', 'Page 2', '-----', ',Z,3'),
    {
      type: 'picking',
    },
  );
  expect(lines).toEqual(['SO-1 X 1', 'SO-2 Y 2', 'SO-2 Z 3']);
});

test('a missing first reference is an error, and does not merge the orders', () => {
  const { lines, errors } = importFile(csv('type,reference,sku,qty', 'pick,,X,1', 'pick,SO-2,Y,1'));
  expect(lines).toEqual(['SO-2 Y 1']);
  expect(errors).toMatchObject([{ row: 2, field: 'reference' }]);
});

test('a product called Total is a line, and a line with no SKU is an error', () => {
  const file = csv('Order,SKU,Qty,Customer', 'A,TOTAL 5W30,4,', 'A,,2,Total Tools');
  expect(importFile(file, { type: 'picking' })).toMatchObject({
    lines: ['A TOTAL 5W30 4'],
    errors: [{ row: 3, field: 'sku' }],
  });
});

test('a total row that adds up numeric SKUs makes no task', () => {
  const file = csv('Order,SKU,Qty', 'A,4001,4', 'A,4002,2', 'Total,8003,6');
  expect(importFile(file, { type: 'picking' })).toMatchObject({
    lines: ['A 4001 4', 'A 4002 2'],
    passedOver: [4],
  });
});

test.each(['Total Tools Ltd', 'Total', 'Total - Energies', 'Sum Corp', 'Garage Total'])(
  'the rows of a supplier called %s are lines',
  (supplier) => {
    const file = csv(
      'Supplier,PO,SKU,Qty',
      `${supplier},71,4001,4`,
      `${supplier},71,4001,4`,
      `${supplier},72,,3`,
    );
    expect(importFile(file, { type: 'receiving' })).toMatchObject({
      lines: ['71 4001 4', '71 4001 4'],
      errors: [{ row: 4, field: 'sku' }],
      passedOver: [],
    });
  },
);

test('a supplier called Total Tools can head its lines', () => {
  const file = csv('Order,SKU,Qty', 'Acme,,', ',X,1', 'Total Tools Ltd,,', ',Y,2');
  expect(importFile(file, { type: 'receiving' }).lines).toEqual(['Acme X 1', 'Total Tools Ltd Y 2']);
});

test.each([
  'Total,,,6',
  'SO-1 Total,,,6',
  'Total for SO-1,,,',
  'SO-1,Subtotal,,6',
  'Total of the day,,,6',
  'Total lines: 2',
  '*,,,6',
])('the row %s is a total', (total) => {
  const file = csv('Order,SKU,Bin,Qty', 'SO-1,X,A,4', 'SO-1,Y,B,2', total);
  expect(importFile(file, { type: 'picking' })).toMatchObject({ passedOver: [4], errors: [] });
});
