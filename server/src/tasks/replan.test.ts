import { toPutBack } from '@warehouse/core/task/changed-list';
import { expect } from 'vitest';
import { refusals, sync } from '../../test/queue';
import { confirm, finish, importTask, queued, queuedConfirm } from '../../test/work';
import { test as base } from '../../test/workspace-test';
import { writeWorkspace } from '../database/transactions';
import { replanTasks } from './replan';

const test = base.extend({
  /** Gives a task the list `{ SKU: quantity }`, pairing its lines by SKU. */
  replan: ({ server, supervisor }, provide) =>
    provide(async ({ id, workspaceId }, list) => {
      const task = await supervisor.get(`/tasks/${id}`);
      const lines = Object.entries(list).map(([sku, expectedQty]) => ({
        id: task.lines.find((line) => line.sku === sku && !line.added)?.id,
        sku,
        expectedQty,
        locationCode: 'A1-B1',
        destinationCode: null,
      }));
      const unwantedIds = task.lines.filter(({ sku }) => !(sku in list)).map((line) => line.id);
      const [ids] = await writeWorkspace(server.db, workspaceId, (trx) =>
        replanTasks(trx, supervisor.member, [{ task, lines, unwantedIds }]),
      );
      const after = await supervisor.get(`/tasks/${id}`);
      expect(ids.map((lineId) => after.lines.find((line) => line.id === lineId).sku)).toEqual(
        Object.keys(list),
      );
      expect(after.lineCount).toBe(after.lines.length);
      return after;
    }),
});

const summary = ({ lines }) =>
  lines.map((line) => `${line.lineNo} ${line.sku} ${line.confirmedQty}/${line.expectedQty} ${line.status}`);
const putBack = (task) => toPutBack(task).map(({ line, quantity }) => `${quantity} ${line.sku}`);
const order = (supervisor, skus) => importTask(supervisor, ...[...skus].map((sku) => ({ sku })));

test('a changed list keeps confirmed work, and lists what to put back', async ({
  supervisor,
  operator,
  replan,
}) => {
  const task = await order(supervisor, 'ABCDE');
  for (const line of task.lines.slice(0, 4)) await confirm(operator, line);
  const list = { A: 5, B: 8, C: 3, F: 1 };
  const changed = await replan(task, list);
  expect(summary(changed)).toEqual([
    '1 A 5/5 done',
    '2 B 5/8 pending',
    '3 C 5/3 over',
    '4 D 5/0 over',
    '6 F 0/1 pending',
  ]);
  expect(putBack(changed)).toEqual(['2 C', '5 D']);
  expect(changed).toMatchObject({
    assigneeName: 'Operator 1',
    finishedCount: 3,
    exceptionCount: 2,
    replannedAt: expect.any(String),
  });
  expect(await replan(task, list)).toEqual(changed);

  const restored = await replan(task, { A: 5, B: 5, C: 5, D: 5, E: 5 });
  expect(summary(restored)).toEqual([
    '1 A 5/5 done',
    '2 B 5/5 done',
    '3 C 5/5 done',
    '4 D 5/5 done',
    '5 E 0/5 pending',
  ]);
  expect(restored.lines.map(({ exceptionReason }) => exceptionReason).filter(Boolean)).toEqual([]);
});

test.for([
  ['says what it showed', (task, line) => ({ seen: { ...task, ...line, lines: undefined } })],
  ['does not', () => ({})],
])(
  'offline work on a list that changed stands once, from a device that %s',
  async ([, stamps], { supervisor, operator, replan }) => {
    const task = await order(supervisor, 'ABCD');
    await replan(task, { A: 8, B: 3, D: 2 });
    const entries = [{}, {}, {}, { confirmedQty: 4, exceptionReason: 'not found' }];
    const queue = task.lines.map((line, index) =>
      queuedConfirm(line, { ...stamps(task, line), ...entries[index] }),
    );
    expect(refusals(await sync(operator, ...queue, queued('complete', task)))).toEqual([
      null,
      null,
      null,
      null,
      '1 line is not finished',
    ]);
    await sync(operator, ...queue);

    const stored = await operator.get(`/tasks/${task.id}`);
    expect(summary(stored)).toEqual(['1 A 5/8 pending', '2 B 5/3 over', '3 C 5/0 over', '4 D 4/2 over']);
    expect(putBack(stored)).toEqual(['2 B', '5 C', '2 D']);
    expect(stored).toMatchObject({ lineCount: 4, finishedCount: 3, exceptionCount: 3 });
    expect(await supervisor.get('/attention/count')).toEqual({ count: 0 });
  },
);

test('a pick that was completed offline beyond its changed list needs attention until it is corrected', async ({
  supervisor,
  operator,
  replan,
}) => {
  const task = await order(supervisor, 'A');
  await replan(task, { A: 3 });
  await sync(operator, queuedConfirm(task.lines[0]), queued('complete', task));
  expect((await supervisor.get('/attention')).entries).toMatchObject([
    { kind: 'surplus', lines: [{ sku: 'A', quantity: 2 }] },
  ]);
  await finish(supervisor, await supervisor.patch(`/tasks/${task.id}`, { status: 'in_progress' }));
  expect(await supervisor.get('/attention/count')).toEqual({ count: 0 });
});

test('a dropped line that was only skipped offline stays dropped', async ({
  supervisor,
  operator,
  replan,
}) => {
  const task = await order(supervisor, 'AB');
  const changed = await replan(task, { A: 5 });
  const answer = await sync(operator, queuedConfirm(task.lines[1], { confirmedQty: 0, skipped: true }));
  expect([refusals(answer), answer.updates[0].lines]).toEqual([[null], []]);
  expect(await supervisor.get(`/tasks/${task.id}`)).toEqual(changed);
});
