import { expect } from 'vitest';
import { queuedExtra, queuedOperation, refusals, sync } from '../../test/queue';
import { importTask, queued, queuedConfirm, references } from '../../test/work';
import { test } from '../../test/workspace-test';

test('an added line takes the next number, ends over, and brings its item', async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor, { type: 'receiving' });
  const item = await supervisor.post('/items', { sku: 'NUT', barcodes: ['4006381333931'] });
  const answer = await sync(
    operator,
    queuedConfirm(task.lines[0]),
    ...queuedExtra(task, { sku: '4006381333931', locationCode: 'a1-b1' }, { confirmedQty: 3 }),
    queued('complete', task),
  );
  expect(answer.updates[0].items).toMatchObject([{ id: item.id }]);
  const stored = await supervisor.get(`/tasks/${task.id}`);
  expect(stored).toMatchObject({ status: 'completed', lineCount: 2, exceptionCount: 1, items: [{}, {}] });
  expect(stored.lines[1]).toMatchObject({
    lineNo: 2,
    sku: 'NUT',
    locationCode: 'A1-B1',
    expectedQty: 0,
    confirmedQty: 3,
    status: 'over',
    exceptionReason: 'extra stock',
  });
});

test('an unknown code becomes a line, and no item', async ({ supervisor, operator }) => {
  const task = await importTask(supervisor, { type: 'count' });
  await sync(operator, ...queuedExtra(task, { sku: 'X-77' }, { confirmedQty: 1 }));
  expect((await supervisor.get(`/tasks/${task.id}`)).lines[1]).toMatchObject({
    sku: 'X-77',
    confirmedQty: 1,
  });
  expect(await supervisor.get('/search?q=X-77')).toMatchObject({ tasks: [{ id: task.id }], items: [] });
});

test('an added line of a tracked item needs its serials', async ({ supervisor, operator }) => {
  const task = await importTask(supervisor, { type: 'receiving' });
  await supervisor.post('/items', { sku: 'PHONE', serialTracked: true });
  const answer = await sync(operator, ...queuedExtra(task, { sku: 'PHONE' }, { confirmedQty: 1 }));
  expect(refusals(answer)).toEqual([null, expect.stringContaining('one serial per unit')]);
});

test("a pick takes no added line, and no line takes another's id", async ({
  server,
  supervisor,
  operator,
}) => {
  const pick = await importTask(supervisor);
  const add = (task, lineId) => queuedOperation('addLine', task, { lineId, sku: 'BOLT' });
  expect(refusals(await sync(operator, add(pick, 'new')))).toEqual([
    'A line can be added only in receiving or a count',
  ]);

  const outsider = await server.addMember('Supervisor');
  const own = await importTask(outsider, { type: 'receiving' });
  expect(refusals(await sync(outsider, add(own, pick.lines[0].id)))).toEqual([
    'This lineId is already in use',
  ]);
  expect(await supervisor.get(`/tasks/${pick.id}`)).toEqual(pick);
});

test('when a bin is full, the rest becomes a line with the destination where it went', async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor, {
    type: 'putaway',
    location: 'DOCK',
    destination: 'A1-B1',
    qty: '10',
  });
  const spare = await supervisor.post('/locations', { code: 'A9-B9' });
  const [line] = task.lines;
  const nowhere = await sync(operator, queuedConfirm(line, { destinationCode: 'Z1' }));
  expect(refusals(nowhere)).toEqual(['Z1 is not a known location']);

  const split = { sku: line.sku, split: { fromId: line.id, quantity: 4 } };
  const [add, rest] = queuedExtra(task, split, { confirmedQty: 4, destinationCode: 'a9-b9' });
  const answer = await sync(
    operator,
    add,
    queuedConfirm(line, { confirmedQty: 6 }),
    rest,
    queued('complete', task),
  );
  expect(answer.updates[0].locations).toMatchObject([{ id: spare.id }]);
  const stored = await supervisor.get(`/tasks/${task.id}`);
  expect(stored.status).toBe('completed');
  expect(stored.locations.map(({ code }) => code)).toContain('A9-B9');
  expect(stored.lines).toMatchObject([
    { expectedQty: 6, status: 'done', destinationCode: 'A1-B1', plannedDestinationCode: null },
    {
      expectedQty: 4,
      status: 'done',
      locationCode: 'DOCK',
      destinationCode: 'A9-B9',
      plannedDestinationCode: 'A1-B1',
    },
  ]);
});

test('a tote, a serial, a lot and a tracking number each find their task', async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor, { qty: '1' });
  const entry = {
    serials: ['SN-4471'],
    lots: [{ lot: 'L2647A', quantity: 1 }],
    capturedText: ['tracking:1Z999'],
  };
  await sync(
    operator,
    queuedOperation('tote', task, { tote: 'TOTE-7' }),
    queuedConfirm(task.lines[0], entry),
  );
  for (const code of ['TOTE-7', 'sn-4471', 'L2647A', '1Z999']) {
    expect(references(await supervisor.get(`/search?q=${code}`)), code).toEqual(['SO-1001']);
  }
});
