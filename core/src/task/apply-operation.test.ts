import { expect, test } from 'vitest';
import { makeItem, makeTask, operator, otherOperator, supervisor } from '../../test/fixtures';
import { operationSchema } from '../wire/operations';
import { applyOperation } from './apply-operation';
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
