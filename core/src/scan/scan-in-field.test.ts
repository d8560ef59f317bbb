import { expect, test } from 'vitest';
import { ScanInField } from './scan-in-field';

/** A field in which `|` stands for the caret, and brackets for the selection. */
function field(start, batchesKeys = false) {
  const watch = new ScanInField({ batchesKeys });
  let [head, tail] = start.split(/\||\[.*]/);
  let now = 0;
  const text = start.replace(/[|[\]]/g, '');
  watch.holds(text);
  watch.selects({ start: head.length, end: text.length - tail.length });
  const self = {
    type(keys, gap) {
      for (const key of keys) watch.change((head += key) + tail, (now += gap));
      return self;
    },
    wait: (ms) => ((now += ms), self),
    end: (suffix = 'enter') => watch.end(suffix, now + 5),
  };
  return self;
}

test.each(['|', '12|', '1|2', '|12', '[12]', 'wet [box] lid'])('a scan into %j leaves its text', (start) => {
  expect(field(start).type('1212-A', 10).end()).toEqual({
    value: '1212-A',
    textBefore: start.replace(/[|[\]]/g, ''),
  });
});

test('what was typed just before a scan stays, and a stall does not cut the scan', () => {
  const scan = field('|').type('12', 150).wait(150).type('4006', 5).wait(250).type('381333931', 5).end();
  expect(scan).toEqual({ value: '4006381333931', textBefore: '12' });
  expect(field('|').type('A', 5).wait(200).type('1-B1', 5).end()?.value).toBe('A1-B1');
});

test('typing, a paste and a completed word are no scans', () => {
  expect(field('|').type('wet carton', 80).end()).toBeNull();
  expect(field('|').type('12', 20).end()).toBeNull();
  expect(field('|').type(['L-2647'], 0).end()).toBeNull();
  expect(field('|', true).type(['2 are wet'], 0).end('none')).toBeNull();
  expect(field('wet c|', true).type(['arton'], 0).end()).toBeNull();
  expect(field('|').type('L-2647', 5).wait(400).end()).toBeNull();
});

test('a scan can come all at once, end with a character, or have no suffix', () => {
  expect(field('|', true).type(['L-2647'], 0).end()?.value).toBe('L-2647');
  expect(field('[L-1000]', true).type(['L-2647'], 0).end()?.value).toBe('L-2647');
  expect(field('|').type(['NUT\r'], 0).end()?.value).toBe('NUT');
  expect(field('|').type('L-2647', 5).wait(400).end('none')?.value).toBe('L-2647');
});
