import { expect, test } from 'vitest';
import { splitLongValues } from './split-long-values';
import { createMemoryStore } from './test/memory-store';

const LIMIT = 100;

test.each(['', 'short', 'x'.repeat(LIMIT), 'x'.repeat(450), `x${'📦'.repeat(200)}`, 'parts|["other"]'])(
  'a value reads back whole, from parts within the limit (%#)',
  async (value) => {
    const inner = createMemoryStore();
    await splitLongValues(inner, LIMIT).set('key', value);

    const restarted = splitLongValues(inner, LIMIT);
    expect(await restarted.get('key')).toBe(value);
    expect(await restarted.keys()).toEqual(['key']);
    expect([...inner.values.values()].every((text) => text.length <= LIMIT && text.isWellFormed())).toBe(
      true,
    );
    await restarted.remove(['key']);
    expect(inner.values.size).toBe(0);
  },
);

test.each([0, 1, 2, 3])(
  'a crash after %i writes leaves the old value, and the next write tidies up',
  async (writes) => {
    const inner = createMemoryStore();
    await splitLongValues(inner, LIMIT).set('key', 'a'.repeat(250));
    await new Promise((crash) => {
      let left = writes;
      const set = (key, value) => (left-- > 0 ? inner.set(key, value) : new Promise(crash));
      void splitLongValues({ ...inner, set }, LIMIT).set('key', 'b'.repeat(250));
    });

    const restarted = splitLongValues(inner, LIMIT);
    expect(await restarted.get('key')).toBe('a'.repeat(250));
    await restarted.set('key', 'short');
    expect([...inner.values]).toEqual([['key', 'short']]);
  },
);

test('a value that does not fit leaves no parts behind', async () => {
  const inner = Object.assign(createMemoryStore(), { capacity: 250 });
  await expect(splitLongValues(inner, LIMIT).set('key', 'x'.repeat(400))).rejects.toThrow();
  expect(inner.values.size).toBe(0);
});
