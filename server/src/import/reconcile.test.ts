import { expect } from 'vitest';
import { confirm, finish, importTask, row, times } from '../../test/work';
import { test } from '../../test/workspace-test';

/** `A5` is a line of 5 of the item A. */
const lines = (text, cells = {}) =>
  text.split(' ').map((line) => ({ sku: line[0], qty: line.slice(1), ...cells }));
const send = (supervisor, rows, options = {}) =>
  supervisor.post('/import', { rows: rows.map(row), ...options });

async function listOf(supervisor, id) {
  const task = await supervisor.get(`/tasks/${id}`);
  return task.lines
    .map((line) => `${line.sku}${line.expectedQty}${line.confirmedQty ? `=${line.confirmedQty}` : ''}`)
    .join(' ');
}

test('an open task is updated only when asked, and keeps what was picked', async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor, ...lines('A5 B2 C1 D1'));
  for (const line of task.lines.slice(0, 2)) await confirm(operator, line);
  const noon = lines('A7 C1 E3');
  expect((await send(supervisor, noon)).existing).toMatchObject([{ differs: true, changes: [] }]);
  expect(await listOf(supervisor, task.id)).toBe('A5=5 B2=2 C1 D1');
  expect((await send(supervisor, noon, { update: [1] })).existing).toMatchObject([
    { differs: false, changes: ['updated'] },
  ]);
  expect(await listOf(supervisor, task.id)).toBe('A7=5 B0=2 C1 E3');
});

test('an update does not drop the line of a row that has an error', async ({ supervisor }) => {
  const task = await importTask(supervisor, ...lines('A5 B2'));
  await send(supervisor, lines('A6 Bx'), { update: true });
  expect(await listOf(supervisor, task.id)).toBe('A6 B2');
});

test('a cancelled task stays cancelled until it is asked back', async ({ supervisor }) => {
  const task = await importTask(supervisor, ...lines('A5'));
  await supervisor.patch(`/tasks/${task.id}`, { status: 'cancelled' });
  expect(await send(supervisor, lines('A5'), { update: true, followUp: true })).toMatchObject({
    taskIds: [],
    existing: [{ id: task.id, status: 'cancelled', differs: false }],
  });
  expect((await send(supervisor, lines('A5'), { restore: true })).taskIds).toHaveLength(1);
  expect((await send(supervisor, lines('A5'), { restore: true })).taskIds).toEqual([]);
});

test('statuses hold, release, drop and cancel with no approval', async ({ supervisor, operator }) => {
  const { id } = await importTask(supervisor, ...lines('A5 B2', { status: 'On Hold' }));
  const claim = async () => (await operator.send('POST', `/tasks/${id}/claim`, {})).status;
  await send(supervisor, lines('A5 B2'));
  expect(await claim()).not.toBe(200);
  await send(supervisor, [
    ...lines('A5', { status: 'Released' }),
    ...lines('B2', { status: 'Cancelled', location: '' }),
  ]);
  expect(await claim()).toBe(200);
  expect(await listOf(supervisor, id)).toBe('A5');

  const result = await send(supervisor, [
    { status: 'cancelled' },
    { status: 'cancelled', reference: 'SO-2' },
  ]);
  expect(result).toMatchObject({ taskIds: [], newItems: 0, existing: [{ changes: ['cancelled'] }] });
  expect((await supervisor.get(`/tasks/${id}`)).status).toBe('cancelled');
});

test.for([
  ['a backorder', 'B2', 'B2'],
  ['a line that was not found, released again', 'C4', 'C4'],
  ['a second truck', 'A3 D1', 'A3 D1'],
  ['the whole order with more on it', 'A5 B9 C4 D1', 'B6 C4 D1'],
])('%s follows up a completed task', async ([, file, followUp], { supervisor, operator }) => {
  const task = await importTask(supervisor, ...lines('A5 B5 C4'));
  for (const [at, confirmedQty] of [5, 3, 0].entries()) {
    await confirm(operator, task.lines[at], {
      confirmedQty,
      ...(at > 0 && { exceptionReason: 'not found' }),
    });
  }
  await operator.patch(`/tasks/${task.id}`, { status: 'completed' });

  expect(await send(supervisor, lines(file), { update: true })).toMatchObject({
    taskIds: [],
    existing: [{ differs: true }],
  });
  const all = { update: true, followUp: true };
  const [id] = (await send(supervisor, lines(file), all)).taskIds;
  expect(await supervisor.get(`/tasks/${id}`)).toMatchObject({
    reference: task.reference,
    followsId: task.id,
  });
  for (const again of [file, 'A5 B5 C4']) {
    expect(await send(supervisor, lines(again), all)).toMatchObject({
      taskIds: [],
      existing: [{ changes: [] }],
    });
  }
  expect(await listOf(supervisor, id)).toBe(followUp);

  await finish(operator, await supervisor.get(`/tasks/${id}`));
  expect((await send(supervisor, lines(file), all)).taskIds).toEqual([]);
});

test('a follow-up takes the rows that are accepted, and an update leaves the others out', async ({
  supervisor,
  operator,
}) => {
  await finish(operator, await importTask(supervisor, ...lines('A5 B2')));
  expect((await send(supervisor, lines('A5 B2'), { followUp: true })).taskIds).toEqual([]);
  const [id] = (await send(supervisor, lines('A5 B2'), { followUp: [{ row: 2 }] })).taskIds;
  expect(await listOf(supervisor, id)).toBe('B2');
  await send(supervisor, lines('A5 B2 C1'), { update: true });
  expect(await listOf(supervisor, id)).toBe('B2 C1');
});

test(
  'a long list is stored whole and in order, and so is its update',
  { timeout: 30_000 },
  async ({ supervisor }) => {
    const list = (from, qty) => times(2_100, (n) => ({ type: 'count', sku: `S${from + n}`, qty }));
    const inWords = (rows) => rows.map(({ sku, qty }) => sku + qty).join(' ');
    const task = await importTask(supervisor, ...list(0, '1'));
    expect(task).toMatchObject({ lineCount: 2_100, replannedAt: null });
    expect(await listOf(supervisor, task.id)).toBe(inWords(list(0, '1')));
    await send(supervisor, list(1_100, '2'), { update: true });
    expect(await listOf(supervisor, task.id)).toBe(inWords(list(1_100, '2')));
    expect((await supervisor.get(`/tasks/${task.id}`)).lineCount).toBe(2_100);
  },
);
