import { expect, test } from 'vitest';
import { makeItem, makeTask } from '../../test/fixtures';
import { withExpected } from '../task/changed-list';
import { halfCounts } from './half-counts';
import { unreadChange } from './list-changes';
import { followTasks } from './resume';
import { CONFIRM, NOW, open, restart, standing, stored, work } from './test/work';

const format1 = (draft) => ({
  version: 1,
  lineId: 'line-2',
  standingAt: null,
  drafts: {
    'line-2': {
      base: null,
      verified: { location: true, item: true, destination: false },
      quantity: 2,
      serials: [],
      capturedText: [],
      scanEvents: [{ value: 'SKU-2', mode: 'camera', result: 'match', at: NOW }],
      ...draft,
    },
  },
});
const confirmed = (draft, task = makeTask([{}, {}])) =>
  work(open(task, { stored: { task: format1(draft) } }), CONFIRM).view.task.lines[1];

test('a half-counted line in format 1 opens whole, and its one lot becomes the lot of its units', () => {
  expect(confirmed({ serials: ['S1'], capturedText: ['lot:L7', 'tracking:1Z'] })).toMatchObject({
    status: 'done',
    serials: ['S1'],
    lots: [{ lot: 'L7', expiry: null, quantity: 2 }],
    capturedText: ['tracking:1Z', 'lot:L7'],
  });
  const tracked = makeTask([{}, {}], { items: [makeItem('SKU-2', { serialTracked: true })] });
  expect(confirmed({ quantity: 0, serials: ['S1', 'S2'] }, tracked)).toMatchObject({
    status: 'done',
    confirmedQty: 2,
  });
});

test('what format 1 did not tie to units stays as text, with no guess at quantities', () => {
  expect(confirmed({ serials: ['S1', 'S2', 'S3'], capturedText: ['lot:A', 'lot:B'] })).toMatchObject({
    serials: ['S1', 'S2'],
    lots: [],
    capturedText: ['lot:A', 'lot:B', 'serial:S3'],
  });
});

test('a draft in format 1 is over once its line has been confirmed', () => {
  const task = makeTask([{}, { status: 'done', operationId: 'op' }]);
  expect(open(task, { stored: { task: format1({}) } }).line.id).toBe('line-1');
  expect(halfCounts(task, format1({}))).toEqual([]);
});

test('half-counted lines are handed over as skips, from either format', () => {
  const task = makeTask([{}, {}]);
  const handOver = (...inputs) => halfCounts(task, stored(work(task, ...inputs).view).task);
  expect(handOver('A1-B1', 'WRONG')).toEqual([]);
  expect(handOver('A1-B1', 'SKU-1')).toMatchObject([{ lineId: 'line-1', confirmedQty: 1, skipped: true }]);
  expect(handOver('A1-B1', { type: 'lot', lot: 'L7' })).toMatchObject([{ capturedText: ['lot:L7'] }]);
  expect(halfCounts(task, format1({}))).toMatchObject([{ lineId: 'line-2', confirmedQty: 2, skipped: true }]);
});

/** Line 1 is confirmed and line 2 half-counted, when an import lowers the first and replaces the second. */
function replanned(type) {
  const { view } = work(makeTask([{}, {}], { type }), 'A1-B1', 'SKU-1', 'SKU-1', 'A1-B2', 'SKU-2');
  const lines = [withExpected(type, view.task.lines[0], 1), makeTask([{}, {}, {}]).lines[2]];
  return { view, task: { ...view.task, lines, replannedAt: NOW } };
}
const READ = { type: 'acknowledge', taskId: 'task' };

test('a picker is told what an import changed and what to put back, until they have read it', () => {
  const { view, task } = replanned('picking');
  const live = followTasks(view, [task]);
  expect(live.line.id).toBe('line-3');
  expect(unreadChange(live).lines.map(({ sku, from, to }) => [sku, from, to])).toEqual([
    ['SKU-1', 2, 1],
    ['SKU-3', undefined, 2],
    ['SKU-2', 2, undefined],
  ]);
  for (const told of [live, restart(live), open(task, { stored: stored(view) })]) {
    expect(unreadChange(told).unwanted).toMatchObject([
      { sku: 'SKU-1', locationCode: 'A1-B1', quantity: 1 },
      { sku: 'SKU-2', locationCode: 'A1-B2', quantity: 1 },
    ]);
    expect(unreadChange(restart(work(told, READ).view))).toBeNull();
  }
});

test('in receiving, a count whose line an import removed becomes an added line', () => {
  const { view, task } = replanned('receiving');
  expect(standing(work(followTasks(view, [task]), READ, { type: 'confirmReady' }))).toEqual([
    'over 2',
    'pending 0',
    'over 1',
  ]);
});
