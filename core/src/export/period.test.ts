import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { instantsOf, lastDays } from './period';

beforeEach(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterEach(() => void vi.unstubAllEnvs().useRealTimers());

test('a local day keeps its ends when the clocks change', () => {
  expect(instantsOf({ from: '2027-03-28', to: '2027-03-28' })).toEqual({
    from: '2027-03-27T23:00:00.000Z',
    to: '2027-03-28T21:59:59.999Z',
  });
});

test('the last days end on the local today', () => {
  vi.setSystemTime('2027-01-06T23:30:00Z');
  expect(lastDays(7)).toEqual({ from: '2027-01-01', to: '2027-01-07' });
});
