import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeLocation, makeTask, operator } from '../../test/fixtures';
import { planWalk } from './plan-walk';
import { nextTask } from './waiting';

const at = (aisle, bay, zoneOrder = null) =>
  makeLocation(`${zoneOrder}-${aisle}-${bay}`, { aisle, bay, zoneOrder });
const ordersAt = (...places) => places.map((own, id) => ({ id: String(id), places: [own].flat() }));
const plan = (orders, size) => planWalk(orders, { size, seed: 1 });

test('the most urgent order is walked with its neighbours', async () => {
  const orders = ordersAt(at(1, 5), at(9, 20), at(1, 6), at(9, 21), at(9, 22), at(1, 5));
  expect(await plan(orders, 3)).toEqual(['0', '2', '5']);
});

test('a neighbour is left for a later walk that goes there anyway', async () => {
  const orders = ordersAt(at(1, 20), at(1, 22), at(1, 40), at(1, 2));
  expect(await plan(orders, 2)).toEqual(['0', '3']);
});

test('the same aisle number in another zone is another place', async () => {
  const orders = ordersAt(at(1, 5, 1), at(1, 5, 2), at(1, 9, 2), at(1, 9, 1));
  expect(await plan(orders, 2)).toEqual(['0', '3']);
});

test('locations with no position stand in the order of their codes', async () => {
  const orders = ordersAt(...['B2', 'B10', 'B11', 'B1'].map((code) => makeLocation(code)));
  expect(await plan(orders, 2)).toEqual(['0', '3']);
});

test('any orders give a walk that has the first, and the same one for the same seed', async () => {
  const part = fc.option(fc.nat(40));
  const place = fc.record({
    code: fc.string(),
    zoneOrder: fc.option(fc.nat(2)),
    aisle: part,
    bay: part,
    level: part,
  });
  const lines = fc.oneof(fc.array(place, { maxLength: 2 }), fc.array(place, { maxLength: 80, size: 'max' }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(lines, { minLength: 1, maxLength: 70, size: 'max' }),
      fc.integer({ min: 1, max: 24 }),
      async (places, size) => {
        const orders = ordersAt(...places);
        const walk = await plan(orders, size);
        expect(walk[0]).toBe('0');
        expect(new Set(walk).size).toBe(walk.length);
        expect(walk.length).toBeLessThanOrEqual(size);
        expect(await plan(orders, size)).toEqual(walk);
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});

test('the next task is offered just after a completion: own work first, then the same kind', () => {
  const task = (id, fields) => makeTask([{}], { id, ...fields });
  const done = [
    task('done', { type: 'count', assigneeUid: operator.uid, completedAt: new Date(0).toISOString() }),
  ];
  const free = [task('pick'), task('count', { type: 'count' })];
  expect(nextTask(operator.uid, done, free, 1_000).id).toBe('count');
  expect(nextTask(operator.uid, done, [...free, task('own', { assigneeUid: operator.uid })], 1_000).id).toBe(
    'own',
  );
  expect(nextTask(operator.uid, done, free, 3_600_000)).toBeUndefined();
});
