import { expect, test } from 'vitest';
import { CodesInView } from './codes-in-view';

/**
 * A camera at 10 frames a second, over a loop that wants the bin first. A code's first word says what it is,
 * and codes that start with "item" are on one box.
 */
function camera({ takesTurns = false, atBin = true } = {}) {
  const inView = new CodesInView();
  const scans = [];
  let now = 0;
  const rules = {
    judge(value) {
      if (value === 'bin') return atBin ? 'idle' : 'expected';
      if (!atBin || (value.startsWith('serial') && scans.includes(value))) return 'wrong';
      return (
        { item: 'expected', lot: 'expected', serial: 'serial', next: 'accepted' }[value.split(' ')[0]] ??
        'wrong'
      );
    },
    isSameUnit: (a, b) => a.startsWith('item') && b.startsWith('item'),
  };
  inView.resume({ takesTurns });
  const self = {
    scans,
    show(duration, ...values) {
      for (const end = now + duration; now < end; now += 100) {
        values.forEach((value, index) => inView.see(value, now + index, !value.endsWith('outside')));
        const scan = inView.next(now + 10, rules);
        if (scan) scans.push(scan.code ?? scan.serials);
        atBin ||= scan?.code === 'bin';
      }
      return self;
    },
    reopen() {
      now += 30_000;
      inView.resume({ takesTurns });
      return self;
    },
  };
  return self;
}

test('a code counts once, and again after it has left the view', () => {
  expect(camera().show(3_000, 'item').show(500).show(500, 'item').scans).toEqual(['item']);
  expect(camera().show(500, 'item').show(1_500).show(100, 'item').scans).toEqual(['item', 'item']);
});

test('a code outside the frame is not read', () => {
  expect(camera().show(2_000, 'item outside', 'wrong outside').scans).toEqual([]);
});

test('closing the camera is not leaving the view', () => {
  const reopened = camera().show(500, 'item').show(600).reopen().show(1_400).show(1_000, 'item');
  expect(reopened.scans).toEqual(['item']);
  expect(reopened.show(1_500).show(100, 'item').scans).toEqual(['item', 'item']);
});

test('two barcodes of one box count once, by the one that says more', () => {
  expect(camera().show(2_000, 'item', 'item with lot').scans).toEqual(['item with lot']);
  const inTurns = camera({ takesTurns: true }).show(100, 'item').show(500, 'item with lot');
  expect(inTurns.scans).toEqual(['item with lot']);
});

test('all the parts of a label are handed over, and none of its other codes', () => {
  expect(camera().show(2_000, 'lot', 'wrong', 'item', 'next').show(2_000).scans).toEqual(['item', 'lot']);
  expect(camera().show(100, 'item', 'wrong').show(2_000).scans).toEqual(['item']);
  expect(camera().show(200, 'wrong').show(100, 'item').show(2_000).scans).toEqual(['item']);
});

test('a wrong label is reported once, also beside the bin', () => {
  expect(camera().show(3_000, 'wrong', 'wrong too').scans).toEqual(['wrong too']);
  expect(camera().show(500, 'item').show(1_000, 'wrong').scans).toEqual(['item', 'wrong']);
  expect(camera({ atBin: false }).show(3_000, 'bin', 'wrong').scans).toEqual(['bin', 'wrong']);
});

test('an item that was shown too early counts after its bin', () => {
  const { scans } = camera({ atBin: false }).show(1_000, 'item').show(1_000, 'item', 'bin');
  expect(scans).toEqual(['item', 'bin', 'item']);
});

test("another line's code comes before a wrong one", () => {
  expect(camera().show(2_000, 'wrong and longer', 'next').scans).toEqual(['next']);
});

test('one possible serial is taken, and the operator chooses among several', () => {
  expect(camera().show(600, 'serial 1', 'wrong').show(600, 'serial 2').scans).toEqual([
    'serial 1',
    'serial 2',
  ]);
  expect(camera().show(200, 'item', 'serial 1').show(2_000, 'serial 1', 'serial 2').scans).toEqual([
    'item',
    ['serial 1', 'serial 2'],
  ]);
  const late = camera().show(1_000, 'serial 1').show(2_000, 'serial 1', 'serial 2');
  expect(late.scans).toEqual(['serial 1', ['serial 2']]);
});

test('codes that take turns have not left the view', () => {
  const android = camera({ takesTurns: true });
  for (const other of ['bin', 'wrong outside', 'bin']) android.show(500, 'item').show(3_000, other);
  expect(android.show(500, 'item').scans).toEqual(['item']);
  expect(android.show(1_500).show(500, 'item').scans).toEqual(['item', 'item']);
});
