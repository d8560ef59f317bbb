import { expect, test } from 'vitest';
import { Wedge } from './wedge';

/** A phone's text field. It keeps its text until `clear` is called. */
function field() {
  const wedge = new Wedge({ clearsAtOnce: false });
  const entries = [];
  let text = '';
  let now = 0;
  return {
    entries,
    clear: () => (text = ''),
    wait: (ms) => (now += ms),
    type(keys, gap) {
      for (const key of keys) {
        now += gap;
        if (key === '\n') entries.push(wedge.end(now));
        else entries.push(...wedge.change((text = key === '\b' ? text.slice(0, -1) : text + key), now));
      }
    },
  };
}
const scanned = (value) => ({ value, typed: false });

test('the wait for a suffix runs from the last keystroke', () => {
  const { type, entries } = field();
  type(`${'x'.repeat(40)}\n${'y'.repeat(40)}\t`, 20);
  expect(entries).toEqual([scanned('x'.repeat(40)), { value: 'y'.repeat(40), suffix: 'tab' }]);
});

test('scans stay whole whether or not a clear takes effect', () => {
  const { type, clear, entries } = field();
  const codes = Array.from({ length: 100 }, (_, n) => ['A', 'A', 'SN1', 'SN10'][n % 4]);
  codes.forEach((code, n) => {
    type(`${code}\n`, 2);
    if (n % 3 === 0) clear();
  });
  expect(entries).toEqual(codes.map(scanned));
});

test('typing with pauses and corrections is one typed entry', () => {
  const { type, wait, entries } = field();
  type('A1-', 150);
  wait(900);
  type('V\bB12\n', 150);
  expect(entries).toEqual([{ value: 'A1-B12', typed: true }]);
});

test('stray keys do not spoil the next scan, and a second suffix is no scan', () => {
  const { type, wait, entries } = field();
  type('q', 100);
  wait(2_000);
  type('A1-B1\n\n', 5);
  expect(entries).toEqual([scanned('A1-B1'), null]);
});

test('a scan that stalls halfway is never cut short', () => {
  const { type, wait, entries } = field();
  type('SN-00', 5);
  wait(500);
  type('12345\n', 5);
  expect(entries.map(({ value }) => value)).toEqual(['SN-0012345']);
});

test('a scan over selected text keeps its first character', () => {
  const { type, wait, clear, entries } = field();
  type('0', 100);
  wait(2_000);
  clear();
  type('0036000291452\n', 5);
  expect(entries).toEqual([scanned('0036000291452')]);
});

test('Enter sent as a character ends a scan', () => {
  const wedge = new Wedge({ clearsAtOnce: false });
  expect(wedge.change('A1-B1\r\nNUT\nBO', 0).map(({ value }) => value)).toEqual(['A1-B1', 'NUT']);
  expect(wedge.pending).toBe('BO');
});

test('a pause ends what came at the pace of a machine, and leaves typing', () => {
  const afterPause = (gap) => {
    const wedge = new Wedge({ clearsAtOnce: true });
    for (let length = 1; length <= 5; length++) wedge.change('A1-B1'.slice(0, length), length * gap);
    return [wedge.endAtPause(), wedge.pending];
  };
  expect(afterPause(10)).toEqual(['A1-B1', '']);
  expect(afterPause(150)).toEqual([null, 'A1-B1']);
});
