import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeTask, operator } from '../../test/fixtures';
import { applyOperation } from './apply-operation';
import { reasonRefusal } from './line-rules';
import { replanLines } from './replan-lines';
import { stampOperation } from './stamp-operation';

const NOW = '2027-01-04T09:00:00.000Z';
const SKUS = ['SKU-1', 'SKU-2', 'SKU-3'];
const quantity = fc.integer({ min: 1, max: 6 });
const events = fc.array(
  fc.oneof(
    fc.record({ place: fc.nat(), confirmedQty: quantity, skipped: fc.boolean() }),
    fc.record({ place: fc.nat(), rest: quantity }),
    fc.record({
      list: fc.dictionary(fc.constantFrom(...SKUS), quantity, { minKeys: 1, noNullPrototype: true }),
    }),
  ),
  { maxLength: 12, size: 'max' },
);

const confirmedUnits = (lines) =>
  lines
    .filter((line) => line.confirmedQty > 0)
    .map((line) => `${line.id} ${line.confirmedQty}`)
    .sort();

function listOf(lines) {
  const total = ({ id }) =>
    lines.reduce((sum, line) => sum + (line.id === id || line.splitFromId === id ? line.expectedQty : 0), 0);
  return Object.fromEntries(lines.filter(({ added }) => !added).map((line) => [line.sku, total(line)]));
}

function work(task, { place, rest, ...entry }, id) {
  const line = task.lines[place % task.lines.length];
  const operation = rest
    ? { kind: 'addLine', lineId: id, sku: line.sku, split: { fromId: line.id, quantity: rest } }
    : { kind: 'confirm', lineId: line.id, exceptionReason: 'other', ...entry };
  return applyOperation(
    task,
    stampOperation(task, { taskId: task.id, ...operation }, id, NOW),
    operator,
    NOW,
  );
}

test('whatever was done, a changed list keeps every confirmed unit, and reads back as it was given', () => {
  const first = makeTask([{}, {}, {}], { type: 'putaway' });
  function replan(stored, list) {
    const dropped = first.lines
      .filter(({ id }) => !stored.some((line) => line.id === id))
      .map((line) => ({ ...line, added: true, expectedQty: 0 }));
    const wanted = first.lines
      .filter(({ sku }) => sku in list)
      .map((line) => ({
        ...line,
        expectedQty: list[line.sku],
        id: line.sku in listOf(stored) ? line.id : undefined,
      }));
    return replanLines('putaway', { stored, dropped }, wanted).kept;
  }

  const property = fc.property(events, (steps) => {
    let task = first;
    for (const [index, { list, ...step }] of steps.entries()) {
      if (!list) {
        task = work(task, step, `operation-${index}`);
        continue;
      }
      const lines = replan(task.lines, list);
      expect(confirmedUnits(lines)).toEqual(confirmedUnits(task.lines));
      expect(listOf(lines)).toEqual(list);
      expect(replan(lines, list)).toEqual(lines);
      for (const line of lines.filter(({ status }) => ['done', 'short', 'over'].includes(status))) {
        expect(reasonRefusal(line, line)).toBeNull();
      }
      task = { ...task, lines };
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
