import { expect, test } from 'vitest';
import { makeItem, makeTask, operator, otherOperator, supervisor } from '../../test/fixtures';
import { operationSchema } from '../wire/operations';
import { applyOperation } from './apply-operation';
import { withExpected } from './changed-list';
import { formatReason, parseReason } from './line-rules';
import { stampOperation } from './stamp-operation';
import { assignTask, moveTask } from './task-state';

const time = (minute) => `2027-01-04T09:${minute}:00.000Z`;
const NOW = time(50);

function apply(task, fields, actor = operator) {
  const operation = {
    kind: 'confirm',
    operationId: 'first',
    taskId: 'task',
    lineId: 'line-1',
    confirmedQty: 2,
    updatedAt: time(20),
    ...fields,
  };
  return applyOperation(task, operationSchema.parse(operation), actor, NOW);
}

test('the first confirmed line takes the lock and starts the task', () => {
  const task = apply(makeTask([{}, {}]));
  expect(task).toMatchObject({ status: 'in_progress', assigneeUid: operator.uid, finishedCount: 1 });
  expect(() => apply(task, { lineId: 'line-2' }, otherOperator)).toThrow('In progress by Operator 1');
  expect(() => apply(task, { kind: 'release' }, supervisor)).toThrow('In progress by Operator 1');
  expect(() => apply(task, { kind: 'complete' })).toThrow('1 line is not finished');
});

test('a short or an over needs a reason of its own kind', () => {
  const task = makeTask([{}]);
  expect(() => apply(task, { confirmedQty: 1 })).toThrow('damaged, not found, other');
  expect(() => apply(task, { confirmedQty: 3, exceptionReason: 'damaged' })).toThrow('extra stock');
  expect(apply(task, { confirmedQty: 3, exceptionReason: 'other: sealed' }).lines[0].status).toBe('over');
  expect(apply(task, { exceptionReason: 'damaged' }).lines[0]).toMatchObject({
    status: 'done',
    exceptionReason: null,
  });
});

test('serials are one a unit, and unique in the task', () => {
  const task = makeTask([{}, { serials: ['SN1'] }], { items: [makeItem('SKU-1', { serialTracked: true })] });
  expect(() => apply(task, { serials: ['SN2'] })).toThrow('one serial per unit');
  expect(() => apply(task, { serials: ['SN2', ' sn1'] })).toThrow('Serial sn1 is already in this task');
  expect(apply(task, { serials: ['SN2', 'SN10'] }).lines[0].status).toBe('done');
});

test('of two entries that did not see each other the later wins, and the other is noted', () => {
  const task = assignTask(apply(makeTask([{}])), otherOperator, supervisor);
  const rival = (minute) =>
    apply(
      task,
      { operationId: 'rival', confirmedQty: 1, exceptionReason: 'damaged', updatedAt: time(minute) },
      otherOperator,
    ).lines[0];
  expect(rival(30)).toMatchObject({
    confirmedQty: 1,
    conflicts: [{ confirmedQty: 2, enteredBy: 'Operator 1' }],
  });
  expect(rival(10)).toMatchObject({
    confirmedQty: 2,
    conflicts: [{ confirmedQty: 1, enteredBy: 'Operator 2' }],
  });
});

test('a future stamp is capped, and its correction is no conflict', () => {
  const task = apply(makeTask([{}]), { updatedAt: time(59) });
  expect(task.lines[0].updatedAt).toBe(NOW);
  const correction = {
    operationId: 'second',
    baseOperationId: 'first',
    baseUpdatedAt: time(59),
    confirmedQty: 0,
    exceptionReason: 'not found',
  };
  expect(apply(task, correction).lines[0]).toMatchObject({ confirmedQty: 0, conflicts: [] });
});

test('only a supervisor reopens, which clears the export mark', () => {
  const completed = { ...apply(apply(makeTask([{}])), { kind: 'complete' }), exportedAt: NOW };
  expect(() => apply(completed)).toThrow('This task is completed');
  expect(() => moveTask(completed, 'cancelled', supervisor, NOW)).toThrow('cannot be cancelled');
  expect(() => moveTask(completed, 'in_progress', operator, NOW)).toThrow('only by a supervisor');
  expect(moveTask(completed, 'in_progress', supervisor, NOW)).toMatchObject({
    completedAt: null,
    exportedAt: null,
  });
});

test('a stale skip never undoes a finished line, in either order of arrival', () => {
  const skip = { operationId: 'skip', skipped: true, confirmedQty: 1, updatedAt: time(40) };
  const expected = { status: 'done', confirmedQty: 2, conflicts: [{ confirmedQty: 1 }] };
  expect(apply(apply(makeTask([{}])), skip).lines[0]).toMatchObject(expected);
  expect(apply(apply(makeTask([{}]), skip)).lines[0]).toMatchObject(expected);
  expect(apply(apply(makeTask([{}])), { ...skip, confirmedQty: 0 }).lines[0].conflicts).toEqual([]);
});

test("a member can leave their own finished line for later, with its reason, but not another's", () => {
  const entry = { confirmedQty: 1, exceptionReason: 'damaged' };
  const task = apply(makeTask([{}]), entry);
  const skip = { ...entry, operationId: 'skip', baseOperationId: 'first', skipped: true };
  expect(apply(task, skip)).toMatchObject({
    finishedCount: 0,
    exceptionCount: 0,
    lines: [{ ...entry, status: 'skipped' }],
  });
  const reassigned = assignTask(task, otherOperator, supervisor);
  expect(apply(reassigned, skip, otherOperator).lines[0].status).toBe('short');
});

test('a stamped operation says what the device showed, and a bad one names its field', () => {
  const task = apply(makeTask([{}]));
  const stamp = (fields) => stampOperation(task, { taskId: 'task', ...fields }, 'second', NOW);
  expect(stamp({ kind: 'confirm', lineId: 'line-1', confirmedQty: 2 })).toMatchObject({
    baseOperationId: 'first',
    updatedAt: NOW,
    seen: { reference: 'SO-1001', sku: 'SKU-1', expectedQty: 2 },
  });
  expect(stamp({ kind: 'complete' })).toMatchObject({ completedAt: NOW });
  expect(() => stamp({ kind: 'confirm', lineId: 'line-1', confirmedQty: -1 })).toThrow('Quantity must be');
});

test('stock that goes back to the planned bin no longer shows another', () => {
  const moved = apply(makeTask([{ destinationCode: 'B1' }], { type: 'putaway' }), { destinationCode: 'B2' });
  const correct = (destinationCode) => apply(moved, { baseOperationId: 'first', destinationCode }).lines[0];
  expect(correct(null)).toMatchObject({ destinationCode: 'B2', plannedDestinationCode: 'B1' });
  expect(correct('B3')).toMatchObject({ destinationCode: 'B3', plannedDestinationCode: 'B1' });
  expect(correct('b1')).toMatchObject({ destinationCode: 'B1', plannedDestinationCode: null });
});

test('36 good, 8 crushed and 4 missing can be told apart in the reason, also after the list changes', () => {
  const reason = { words: 'damaged', note: 'crushed (pallet: 2)', damaged: 8 };
  const exceptionReason = formatReason(reason, 12);
  expect(exceptionReason).toBe('damaged: 8 damaged, 4 missing (crushed (pallet: 2))');
  expect(parseReason(exceptionReason)).toEqual(reason);
  expect(parseReason('other: 3 damaged')).toEqual({ words: 'other', note: '3 damaged', damaged: 0 });

  const [line] = apply(makeTask([{ expectedQty: 48 }], { type: 'receiving' }), {
    confirmedQty: 36,
    exceptionReason,
  }).lines;
  expect(withExpected('receiving', line, 44).exceptionReason).toBe(
    'damaged: 8 damaged (crushed (pallet: 2))',
  );
});

test('an entry made from a pending line is no correction, even when the stamps are equal', () => {
  const task = makeTask([{ updatedAt: NOW }]);
  const enter = (confirmedQty) =>
    stampOperation(
      task,
      { kind: 'confirm', taskId: 'task', lineId: 'line-1', confirmedQty, exceptionReason: 'other' },
      `${confirmedQty}`,
      NOW,
    );
  expect(apply(apply(task, enter(1)), enter(2)).lines[0].conflicts).toMatchObject([{ confirmedQty: 1 }]);
});
