import fc from 'fast-check';
import { expect, test } from 'vitest';
import { itemInputSchema, itemKey, naturalKey } from './catalogue';
import { codeKey } from './fields';

test('items have the same key just when their client and SKU are the same', () => {
  const code = fc.string({ unit: fc.constantFrom(...'001aAbcC '), maxLength: 5 });
  const items = fc.sample(fc.record({ sku: code, client: code.map((text) => text.trim()) }), {
    seed: 1,
    numRuns: 20_000,
  });
  const plainKey = ({ sku, client }) => `${codeKey(sku)}|${codeKey(client)}`;
  const distinct = (keyOf) => new Set(items.map(keyOf)).size;
  expect(distinct(itemKey)).toBe(distinct(plainKey));
  expect(distinct((item) => `${itemKey(item)}|${plainKey(item)}`)).toBe(distinct(plainKey));
});

test('keys sort by the value of each number, however long', () => {
  const keys = ['0', '007', '8', '10', '9'.repeat(40), '1'.repeat(100), 'B2', 'B2-1', 'b10'].map(naturalKey);
  expect([...keys].sort()).toEqual(keys);
});

test('text that a database would store as other text is refused', () => {
  for (const sku of ['A\ud83d', '\ude00A', '\ude00\ud83d', 'A\0']) {
    expect(itemInputSchema.safeParse({ sku }).error.issues[0].message).toBe(
      'SKU holds a character that cannot be stored',
    );
  }
  expect(itemInputSchema.parse({ sku: 'A😀' }).sku).toBe('A😀');
});
