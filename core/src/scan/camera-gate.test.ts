import { expect, test } from 'vitest';
import { makeItem } from '../../test/fixtures';
import { cameraIdentity } from '../loop/camera-identity';
import { CameraGate } from './camera-gate';

/** What comes through when each code is in view from one time to another, at 10 frames a second. */
function watch(...spans) {
  const gate = new CameraGate(cameraIdentity([makeItem('right', { barcodes: ['right too'] })]));
  const taken = [];
  for (let now = 0; now < 10_000; now += 100) {
    for (const [value, from, to = from] of spans) {
      if (now >= from && now <= to && gate.see(value, now, (code) => code.startsWith('right')))
        taken.push(value);
    }
    taken.push(gate.dueMismatch(now));
  }
  return taken.filter(Boolean);
}

test('a code counts once, and again after it has left the view', () => {
  expect(watch(['right', 0, 3_000])).toEqual(['right']);
  expect(watch(['right', 0, 500], ['right', 1_000, 1_500], ['right', 3_000])).toEqual(['right', 'right']);
});

test('two barcodes of one item count one unit', () => {
  expect(watch(['right', 0, 2_000], ['right too', 200, 2_000])).toEqual(['right']);
});

test('a match beats the codes around it', () => {
  expect(watch(['wrong', 0], ['right', 100], ['also wrong', 200])).toEqual(['right']);
  expect(watch(['wrong', 0, 3_000], ['right', 300, 3_000])).toEqual(['right']);
});

test('a wrong code by itself is reported once', () => {
  expect(watch(['wrong', 0, 3_000])).toEqual(['wrong']);
  expect(watch(['wrong', 0])).toEqual(['wrong']);
  expect(watch(['right', 0, 500], ['wrong', 600, 3_000])).toEqual(['right', 'wrong']);
});
