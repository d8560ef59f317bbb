import { describe, expect, test } from 'vitest';
import { quantityQuestions } from '../questions';
import { SAMPLE_CSV } from '../sample';
import { importFile, tableOf } from '../test/import-file';
import { headerMeaning } from './headers';
import { guessKind } from './mapping';

const csv = (...rows) => rows.join('\n');

describe('files of real systems need only their type', () => {
  test.each([
    {
      system: 'Odoo',
      file: csv(
        'Order Reference,Customer / Reference,Order Lines / Product,location_id,Order Lines / Quantity',
        'S00021,C-7,[DESK-1] Corner desk,WH/Stock,20.0',
        ',,[LAMP-2] Lamp,WH/Stock,3.0',
      ),
      lines: ['S00021 DESK-1 WH/Stock 20', 'S00021 LAMP-2 WH/Stock 3'],
    },
    {
      system: 'ERPNext',
      file: csv(
        'Bulk Edit Item Locations',
        'Item,Warehouse,Qty (Warehouse),Qty,Sales Order',
        'item_code,warehouse,actual_qty,qty,sales_order',
        'The CSV format is case sensitive',
        '------',
        'BOLT,Stores,900,4,SAL-1',
      ),
      lines: ['SAL-1 BOLT Stores 4'],
    },
    {
      system: 'Business Central',
      file: csv(
        'Action Type,Source No.,Item No.,Location Code,Bin Code,Quantity,Qty. to Handle',
        'Take,101005,LS-75,WHITE,W-01-0001,10,4',
        'Place,101005,LS-75,WHITE,W-09-0001,10,4',
      ),
      lines: ['101005 LS-75 W-01-0001 4'],
    },
    {
      system: 'NetSuite',
      file: csv('Type,Item,Quantity,Quantity Remaining', 'Inventory Item,CABLE,10,6', 'Total - CABLE,,10,6'),
      lines: ['monday CABLE 6'],
    },
    {
      system: 'ShipHero',
      file: csv('PO Number,Vendor Sku,Sku,Quantity', 'PO-4,V-9,MUG,12'),
      lines: ['PO-4 MUG 12'],
    },
    {
      system: 'Zoho',
      file: csv('Reference#,SalesOrder Number,SKU,QuantityOrdered', 'web,SO-7,PEN,2.00'),
      lines: ['SO-7 PEN 2'],
    },
    {
      system: 'Cin7',
      file: csv('Product Code,Location,Bin,Quantity On Hand', 'CAP,Main,B2,31'),
      lines: ['monday CAP B2 31'],
    },
    {
      system: 'a data frame',
      file: csv(',ReferenceID,OrderNumber,SKU,PCS,Location', '0,55,9001,55,2,A0203101'),
      lines: ['9001 55 A0203101 2'],
    },
    {
      system: 'InvenTree',
      file: csv('Quantity,Reference,Received,Destination,SKU', '7,,0,,R-10K', '40,rush,0,3,R-22K'),
      lines: ['monday R-10K 7', 'monday R-22K 40'],
    },
  ])('$system', ({ file, lines }) => {
    expect(importFile(file).missing).toBe('Choose the type of task');
    expect(importFile(file, { type: 'picking' })).toMatchObject({ lines, errors: [], missing: undefined });
  });
});

test('a SAP list asks what 5.000 means', () => {
  const text =
    '\ufeff\tDelivery  \tMATNR   \tSource Storage Bin\t   MENGE\r\n\r\n\t0080001\t000042\t01-02-03\t   5.000\r\n';
  const file = Buffer.from(text, 'utf16le');
  expect(quantityQuestions(importFile(file).rows)).toMatchObject([
    { title: 'What is the quantity 5.000 in row 3?', options: [{ label: '5' }, { label: '5000' }] },
  ]);
  expect(importFile(file, { type: 'picking', decimalMark: '.' }).lines).toEqual([
    '0080001 000042 01-02-03 5',
  ]);
});

test("Odoo's product gives the description too", () => {
  const { plan } = importFile(csv('Product,Quantity', '[D-1] Desk [oak],1'), { type: 'count' });
  expect(plan.items).toMatchObject([{ sku: 'D-1', description: 'Desk [oak]' }]);
});

test('alley and cell columns place a location', () => {
  const { plan } = importFile(csv('SKU,PCS,Location,Alley_Number,Cellule', '5,1,A1103101,A11,3'), {
    type: 'picking',
  });
  expect(plan.locations).toMatchObject([{ aisle: 11, bay: 3 }]);
});

describe('Take and Place rows', () => {
  const file = csv(
    'Action Type,Source No.,Item No.,Bin Code,Qty. to Handle',
    'Take,P1,X,DOCK,10',
    'Place,P1,X,B1,6',
    'Place,P1,X,B2,4',
    'Take,P1,Y,DOCK,1',
    'Place,P1,Y,B3,1',
  );

  test('give a put away both its bins', () => {
    const { lines } = importFile(file, { type: 'putaway' });
    expect(lines).toEqual(['P1 X DOCK B1 6', 'P1 X DOCK B2 4', 'P1 Y DOCK B3 1']);
  });

  test('give receiving the bins that are filled', () => {
    expect(importFile(file, { type: 'receiving' })).toMatchObject({
      lines: ['P1 X B1 6', 'P1 X B2 4', 'P1 Y B3 1'],
      passedOver: [2, 5],
    });
  });
});

test.each([
  ['3770395.0', '399573.0'],
  ['3,770,395', '399,573'],
  ['3 770 395,00', '399 573,00'],
])('the codes %s and %s raise a question, and follow its answer', (order, sku) => {
  const file = csv('Order;SKU;Bin;Qty', `${order};${sku};1.0;4`, `${order};M8;1.1;2`);
  const read = (plainCodes) => importFile(file, { type: 'picking', plainCodes });
  expect(read(undefined).formattedCode).toEqual({ field: 'sku', written: sku, digits: '399573' });
  expect(read(true).lines).toEqual(['3770395 399573 1.0 4', '3770395 M8 1.1 2']);
  expect(read(false).lines).toEqual([`${order} ${sku} 1.0 4`, `${order} M8 1.1 2`]);
});

test.each(['399573', '002.638.50', '0 986 452 041', '1.10'])('the code %s raises no question', (sku) => {
  expect(importFile(csv('sku,qty', `${sku},1`)).formattedCode).toBeUndefined();
});

test('two quantity columns that disagree are left to be chosen', () => {
  const { missing } = importFile(csv('sku,qty,qty', 'X,1,2'), { type: 'picking' });
  expect(missing).toBe('Choose the quantity column');
});

test('a count needs no quantity column', () => {
  expect(importFile(csv('sku,bin', 'X,B1'), { type: 'count' }).lines).toEqual(['monday X B1 null']);
});

test('the sample needs no choice, and has a task of each type', () => {
  const { tasks, items, errors } = importFile(SAMPLE_CSV).plan;
  expect(tasks.map(({ type, lines }) => `${type} ${lines.length}`)).toEqual([
    'picking 10',
    'receiving 2',
    'putaway 2',
    'count 2',
  ]);
  expect(items.filter((item) => item.serialTracked)).toHaveLength(1);
  expect(errors).toEqual([]);
});

test.each([
  ['Physical QOH', 'qty'],
  ['currentQty', 'qty'],
  ['Order Lines/Products', 'sku'],
  ['product.code', 'sku'],
  ['line.quantity', 'qty'],
  ['Target Bin', 'destination'],
  ['Units per case', 'caseQty'],
  ['Batch No.', 'lot'],
  ['Ship By', 'due'],
  ['Customer', undefined],
  ['Vendor Sku', undefined],
])('the header %s is %s', (header, field) => expect(headerMeaning(header)?.field).toBe(field));

test.each([['1 2 3 1 2'], ['10 20 40 10'], ['000010 000020'], ['10000 20000'], ['1']])(
  'an Item column of %s numbers the lines, and is not the SKU',
  (numbers) => {
    const file = (header) => csv(header, ...numbers.split(' ').map((number) => `${number},BOLT,2`));
    expect(importFile(file('Item,Product,Qty')).columns.sku).toBe(1);
    expect(importFile(file('Item No.,Thing,Qty'), { type: 'picking' }).missing).toBe('Choose the SKU column');
    expect(importFile(file('SKU,Thing,Qty')).columns.sku).toBe(0);
  },
);

test('an Item column of other numbers is the SKU', () => {
  expect(importFile(csv('Item,Qty', '1001,1', '1002,1', '1003,4')).columns.sku).toBe(0);
});

test.each([
  ['SKU,Name,Barcode\nX,Bolt,123456789', 'items'],
  ['Bin,Pick Sequence\nA1,10', 'locations'],
  ['Code,Aisle,Bay\nP7,1,2', 'locations'],
  ['SKU,Barcode,Wanted\nX,123456789,4', 'tasks'],
  ['SKU,Bin\nX,A1', 'tasks'],
])('%j holds %s', (file, kind) => expect(guessKind(tableOf(file))).toBe(kind));
