import { expect, test } from 'vitest';
import { makeItem, makeTask } from '../../test/fixtures';
import { operationsToComplete, operationsToLeave } from './ending';
import { sharesOf } from './other-lines';
import { followTasks } from './resume';
import { because, CONFIRM, open, restart, standing, take, work } from './test/work';

/** A line is [stop, quantity]. Stop n is SKU-n at A1-Bn. */
const order = (number, lines, fields = {}) =>
  makeTask(
    lines.map(([stop, expectedQty]) => ({
      id: `${number}-${stop}`,
      sku: `SKU-${stop}`,
      locationCode: `A1-B${stop}`,
      expectedQty,
    })),
    { id: `order-${number}`, number, ...fields },
  );
const apart = () => [
  order(1, [
    [1, 1],
    [3, 1],
  ]),
  order(2, [[2, 1]]),
];
const together = () => [
  order(1, [[1, 2]]),
  order(2, [[1, 1]]),
  order(3, [[1, 2]], { dueAt: '2027-01-04T12:00:00Z' }),
];
const totes = ({ view }) => view.walk.tasks.map(({ tote }) => tote);

test('stops are in walking order across the orders, and without totes the next bin confirms', () => {
  expect(open(apart()).walk.lines.map(({ id }) => id)).toEqual(['1-1', '2-2', '1-3']);
  const outcome = work(apart(), 'A1-B1', 'SKU-1', 'A1-B2');
  expect([outcome.view.slot, outcome.feedback.detail]).toEqual([2, 'Confirmed 1 × SKU-1 in slot 1']);
});

test('totes are tied before the first stop, or each at its first line', () => {
  expect(totes(work(apart(), 'T-1', 'T-1', '(00)340123450000000017'))).toEqual([
    'T-1',
    '(00)340123450000000017',
  ]);
  const outcome = work(apart(), 'A1-B1', 'SKU-1', 'T-1', 'T-9', 'A1-B2', 'SKU-2', 'T-2');
  expect([totes(outcome), standing(outcome)]).toEqual([
    ['T-1', 'T-2'],
    ['done 1', 'done 1', 'pending 0'],
  ]);
});

test.each(['A7-B9', '5901234123457'])('%s becomes a tote only when the picker says so', (code) => {
  const refused = work(apart(), 'A1-B1', 'SKU-1', code);
  expect([refused.feedback.kind, ...totes(refused)]).toEqual(['wrong', null, null]);
  expect(totes(work(refused.view, take('use as tote')))).toEqual([code, null]);
});

test("only a slot's own tote confirms its line", () => {
  const counted = work(apart(), 'T-1', 'T-2', 'A1-B1', 'SKU-1').view;
  for (const code of ['T-2', 'T-9', 'A1-B2']) {
    const outcome = work(counted, code);
    expect([outcome.feedback.kind, outcome.operations]).toEqual(['wrong', []]);
  }
  expect(standing(work(counted, 't-1'))[0]).toBe('done 1');
});

test('the total of an item is taken at once, and the card stays on a slot until that is confirmed', () => {
  const taken = work(together(), 'A1-B1', ...Array(5).fill('SKU-1'));
  expect(sharesOf(taken.view).map(({ id }) => id)).toEqual(['3-1', '1-1', '2-1']);
  expect(taken.feedback.message).toBe('Item verified · 5 of 5 taken. Put 2 in slot 3');
  const put = work(taken.view, 'T-3', 'T-1', 'T-2');
  expect([standing(put), totes(put), put.opens]).toEqual([
    ['done 2', 'done 2', 'done 1'],
    ['T-1', 'T-2', 'T-3'],
    'summary',
  ]);
});

test('a bin that runs out serves the most urgent order first, and one reason covers the rest', () => {
  const { view } = work(together(), 'A1-B1', 'SKU-1', 'SKU-1', 'SKU-1', CONFIRM, because('not found: empty'));
  expect(view.walk.lines.map((line) => [line.id, line.confirmedQty, line.exceptionReason])).toEqual([
    ['3-1', 2, null],
    ['1-1', 1, 'not found: empty'],
    ['2-1', 0, 'not found: empty'],
  ]);
});

test("two clients' items with one SKU are not shares of each other", () => {
  const forClient = (number, client) =>
    order(number, [[1, 1]], {
      client,
      items: [makeItem('SKU-1', { id: client, client, barcodes: [client] })],
    });
  const outcome = work([forClient(1, 'ACME'), forClient(2, 'BOLT')], 'A1-B1', 'BOLT', 'ACME', 'BOLT');
  expect([standing(outcome), sharesOf(outcome.view).length]).toEqual([['done 1', 'pending 1'], 1]);
});

test('a walk survives a restart, and slots keep their numbers when an order drops out', () => {
  const view = restart(work(apart(), 'A1-B1', 'SKU-1', 'A1-B2', 'SKU-2').view);
  expect(view).toMatchObject({ slot: 2, step: 'tote', draft: { quantity: 1 } });
  expect(followTasks(view, view.walk.tasks.slice(1))).toMatchObject({ slot: 2, draft: { quantity: 1 } });
  expect(followTasks(view, view.walk.tasks.slice(0, 1))).toMatchObject({
    line: { id: '1-3' },
    step: 'location',
  });
});

test('leaving frees the untouched orders, and an order with a skipped line holds back no other', () => {
  const kinds = (operations) => operations.map(({ kind, taskId }) => `${kind} ${taskId}`);
  const begun = work(apart(), 'T-1', 'T-2', 'A1-B1', 'SKU-1').view;
  expect(kinds(operationsToLeave(begun))).toEqual(['tote order-2', 'release order-2']);
  const ended = work(begun, 'T-1', 'A1-B2', 'SKU-2', 'T-2', { type: 'skip' });
  expect([ended.opens, ...kinds(operationsToComplete(ended.view))]).toEqual(['summary', 'complete order-2']);
});
