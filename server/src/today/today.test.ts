import { expect } from 'vitest';
import { confirm, finish, importTask, queuedConfirm, references, times } from '../../test/work';
import { test } from '../../test/workspace-test';

const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
const day = `dayStart=${hoursAgo(8)}`;
const notFound = { confirmedQty: 0, exceptionReason: 'not found' };

test('each total is the length of the list that it opens', async ({
  server,
  supervisor,
  operator,
  other,
}) => {
  await finish(operator, await importTask(supervisor, { reference: 'SHORT' }), notFound);
  await importTask(supervisor, { reference: 'SAME-BIN' });
  await importTask(supervisor, { reference: 'LATE', sku: 'NUT', due: hoursAgo(1) });
  await importTask(supervisor, { reference: 'HELD', sku: 'NUT', status: 'On Hold' });
  const idle = await importTask(supervisor, ...['NUT', 'PIN'].map((sku) => ({ reference: 'IDLE', sku })));
  await confirm(operator, idle.lines[0], { confirmedQty: 6, exceptionReason: 'pack size' });
  await server.db.updateTable('tasks').set('workedAt', hoursAgo(1)).where('id', '=', idle.id).execute();

  const lists = {
    waiting: ['LATE', 'SAME-BIN'],
    inProgress: ['IDLE'],
    done: ['SHORT'],
    late: ['LATE'],
    idle: ['IDLE'],
    onHold: ['HELD'],
    toEmptyBin: ['SAME-BIN'],
  };
  const today = await supervisor.get(`/today?${day}`);
  for (const [group, expected] of Object.entries(lists)) {
    expect(references(await supervisor.get(`/task-list?group=${group}&${day}`)), group).toEqual(expected);
    expect(today.tasks[group], group).toBe(expected.length);
  }
  expect(today).toMatchObject({
    shortCount: 1,
    overCount: 1,
    lastFile: { importedAt: expect.any(String) },
    operators: [
      { uid: operator.member.uid, lineCount: 2, activeAt: expect.any(String) },
      { uid: other.member.uid, lineCount: 0, activeAt: null },
    ],
  });
  expect(references(await supervisor.get(`/task-list?workedBy=${operator.member.uid}&${day}`))).toEqual([
    'IDLE',
    'SHORT',
  ]);
  expect(await supervisor.get(`/today?dayStart=${hoursAgo(-1)}`)).toMatchObject({
    tasks: { done: 0, toEmptyBin: 0 },
    shortCount: 0,
  });
});

test("the day's exceptions page through every line, and only this workspace's", async ({
  server,
  supervisor,
  operator,
}) => {
  const { lines } = await importTask(supervisor, ...times(130, (n) => ({ sku: `SKU-${n}` })));
  await operator.post('/sync', { operations: lines.map((line) => queuedConfirm(line, notFound)) });
  const first = await supervisor.get(`/today/exceptions?${day}`);
  const second = await supervisor.get(`/today/exceptions?${day}&after=${first.next}`);
  expect([...first.lines, ...second.lines].map(({ id }) => id).sort()).toEqual(
    lines.map(({ id }) => id).sort(),
  );
  expect(second.next).toBeNull();
  const stranger = await server.addMember('Supervisor');
  expect((await stranger.get(`/today/exceptions?${day}`)).lines).toEqual([]);
  expect(await stranger.get(`/today?${day}`)).toMatchObject({ shortCount: 0, operators: [], lastFile: null });
});
