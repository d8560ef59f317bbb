import { expect } from 'vitest';
import { confirm, draft, finish, importTask, times } from '../../test/work';
import { test } from '../../test/workspace-test';

test('a picking task comes in walking order, with its items and locations', async ({ supervisor }) => {
  const task = await importTask(
    supervisor,
    ...['', 'A1-B3', 'A2-B1', 'A2-B4', 'A1-B1'].map((location) => ({ location })),
  );
  expect(task.lines.map((line) => line.locationCode)).toEqual(['A1-B1', 'A1-B3', 'A2-B4', 'A2-B1', '']);
  expect([task.items.length, task.locations.length]).toEqual([1, 4]);
});

test('a draft is edited, published, and then fixed', async ({ supervisor, operator }) => {
  const { id, status, source } = await supervisor.post('/tasks', draft());
  expect([status, source]).toEqual(['draft', 'manual']);

  const lines = [
    { sku: 'bolt', locationCode: 'DOCK', destinationCode: 'A3-B7', expectedQty: 2 },
    { sku: 'NUT', locationCode: 'dock', destinationCode: 'a1-b1', expectedQty: 3 },
  ];
  const edited = await supervisor.put(`/tasks/${id}`, { type: 'putaway', reference: 'PA-1', lines });
  expect(edited).toMatchObject({ type: 'putaway', reference: 'PA-1', lineCount: 2, revision: 2 });
  expect(edited.lines).toMatchObject([{ sku: 'BOLT' }, { locationCode: 'DOCK', destinationCode: 'A1-B1' }]);
  expect(edited.locations).toContainEqual(expect.objectContaining({ code: 'A3-B7', aisle: 3, bay: 7 }));

  await supervisor.patch(`/tasks/${id}`, { status: 'open', assigneeUid: operator.member.uid });
  expect(await operator.get(`/tasks/${id}`)).toMatchObject({ status: 'open', assigneeName: 'Operator 1' });
  expect((await supervisor.send('PUT', `/tasks/${id}`, draft())).status).toBe(409);
  expect((await supervisor.send('DELETE', `/tasks/${id}`)).status).toBe(409);
});

test('a bad draft names its field', async ({ supervisor }) => {
  await importTask(supervisor);
  for (const [field, change] of [
    ['reference', { reference: 'so-1001' }],
    ['reference', { reference: 'a\0b' }],
    ['type', { type: 'packing' }],
    ['lines.0.expectedQty', { lines: [{ sku: 'BOLT', expectedQty: 2.5 }] }],
  ]) {
    const { status, body } = await supervisor.send('POST', '/tasks', draft(change));
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
});

test('a change of two fields is made whole or not at all', async ({ supervisor, operator }) => {
  const empty = await supervisor.post('/tasks', draft({ lines: [] }));
  const answer = await supervisor.send('PATCH', `/tasks/${empty.id}`, {
    status: 'open',
    assigneeUid: operator.member.uid,
  });
  expect(answer.status).toBe(422);
  expect(await supervisor.get(`/tasks/${empty.id}`)).toEqual(empty);
});

test('of 20 claims at once, one wins and the others are told who', async ({ server, supervisor }) => {
  const task = await importTask(supervisor);
  const operators = await Promise.all(times(20, (n) => server.addMember(`Operator ${n}`, task.workspaceId)));
  const answers = await Promise.all(operators.map((one) => one.send('POST', `/tasks/${task.id}/claim`, {})));
  const { assigneeName } = await supervisor.get(`/tasks/${task.id}`);
  expect(answers.filter(({ status }) => status !== 200)).toEqual(
    times(19, () => ({ status: 409, body: { message: `In progress by ${assigneeName}` } })),
  );
});

test('the holder releases a task, and a supervisor reassigns it', async ({ supervisor, operator, other }) => {
  const path = `/tasks/${(await importTask(supervisor)).id}`;
  const claimed = await operator.post(`${path}/claim`);
  expect(await operator.post(`${path}/claim`)).toEqual(claimed);
  expect((await other.send('PATCH', path, { assigneeUid: null })).status).toBe(409);
  expect((await operator.send('PATCH', path, { assigneeUid: other.member.uid })).status).toBe(403);
  expect((await operator.send('PATCH', path, { status: 'cancelled' })).status).toBe(403);

  expect((await supervisor.patch(path, { assigneeUid: other.member.uid })).assigneeName).toBe('Operator 2');
  expect((await other.patch(path, { assigneeUid: null })).assigneeUid).toBeNull();
});

test('a task is completed only when every line is finished', async ({ supervisor, operator }) => {
  const { id, lines } = await importTask(supervisor, {}, { sku: 'NUT' });
  const complete = () => operator.send('PATCH', `/tasks/${id}`, { status: 'completed' });
  await confirm(operator, lines[0]);
  expect(await complete()).toEqual({ status: 409, body: { message: '1 line is not finished' } });
  await confirm(operator, lines[1]);
  expect((await operator.get(`/tasks/${id}`)).status).toBe('in_progress');
  expect((await complete()).body).toMatchObject({ status: 'completed', completedAt: expect.any(String) });
});

test('a supervisor reopens a task, which clears its export', async ({ supervisor, operator, other }) => {
  const path = `/tasks/${(await finish(operator, await importTask(supervisor))).id}`;
  await supervisor.get('/export');
  expect((await operator.send('PATCH', path, { status: 'in_progress' })).status).toBe(403);
  const reopened = await supervisor.patch(path, { status: 'in_progress', assigneeUid: other.member.uid });
  expect(reopened).toMatchObject({ completedAt: null, exportedAt: null, assigneeName: 'Operator 2' });
  expect((await confirm(other, reopened.lines[0])).status).toBe(200);
});

test('a supervisor who reopens a task can correct it', async ({ supervisor, operator }) => {
  const path = `/tasks/${(await finish(operator, await importTask(supervisor))).id}`;
  const { lines } = await supervisor.patch(path, { status: 'in_progress' });
  const { body } = await confirm(supervisor, lines[0], { confirmedQty: 4, exceptionReason: 'damaged' });
  expect(body).toMatchObject({ line: { confirmedQty: 4 }, conflict: null });
  expect((await supervisor.patch(path, { status: 'completed' })).status).toBe('completed');
});

test('saving or publishing twice gives one task, as it truly stands', async ({ supervisor, operator }) => {
  const save = (fields) => supervisor.post('/tasks', draft({ operationId: 'editor-1', ...fields }));
  const { id } = await save({ lines: [] });
  const answers = await Promise.all(times(3, () => save({ publish: true })));
  expect(answers).toMatchObject(times(3, () => ({ id, status: 'open', lineCount: 1 })));
  await confirm(operator, answers[0].lines[0]);
  expect(await save({ publish: true })).toMatchObject({ id, status: 'in_progress', finishedCount: 1 });
  expect((await supervisor.get('/tasks')).tasks).toHaveLength(1);
});

test('two clients can use one reference and one SKU', async ({ supervisor }) => {
  const first = await supervisor.post('/tasks', draft({ client: 'North' }));
  const second = await supervisor.post('/tasks', draft({ client: 'South' }));
  expect([first.items, second.items]).toMatchObject([[{ client: 'North' }], [{ client: 'South' }]]);
  expect((await supervisor.send('POST', '/tasks', draft({ client: 'north' }))).status).toBe(422);
  expect((await supervisor.put(`/tasks/${first.id}`, draft())).client).toBe('North');
});

test('only a supervisor sets a due time, which is stored in UTC', async ({ supervisor, operator }) => {
  const path = `/tasks/${(await importTask(supervisor)).id}`;
  const due = { dueAt: '2030-01-04T17:00:00+01:00' };
  expect((await operator.send('PATCH', path, due)).status).toBe(403);
  expect((await supervisor.patch(path, due)).dueAt).toBe('2030-01-04T16:00:00.000Z');
  expect((await supervisor.patch(path, { dueAt: null })).dueAt).toBeNull();
  expect((await supervisor.send('PATCH', path, { hidesExpected: true })).status).toBe(422);
});

async function sightings(member, task) {
  const paths = [`/tasks/${task.id}`, '/tasks', '/task-list', `/search?q=${task.reference}`];
  const answers = await Promise.all(paths.map((path) => member.send('GET', path)));
  return answers.filter(({ body }) => JSON.stringify(body).includes(task.reference)).length;
}

test('a cancelled draft stays hidden from operators', async ({ supervisor, operator }) => {
  const task = await supervisor.post('/tasks', draft());
  await supervisor.patch(`/tasks/${task.id}`, { status: 'cancelled' });
  expect([await sightings(operator, task), await sightings(supervisor, task)]).toEqual([0, 4]);
});

test('a task on hold cannot be worked, and of the operators only its holder sees it', async ({
  supervisor,
  operator,
  other,
}) => {
  const task = await importTask(supervisor);
  const path = `/tasks/${task.id}`;
  await operator.post(`${path}/claim`);
  await supervisor.patch(path, { onHold: true });
  expect([await sightings(operator, task), await sightings(other, task)]).toEqual([4, 0]);
  expect(await confirm(operator, task.lines[0])).toEqual({
    status: 409,
    body: { message: 'This task is on hold' },
  });

  await operator.patch(path, { assigneeUid: null });
  expect((await other.send('POST', `${path}/claim`)).status).toBe(409);
  await supervisor.patch(path, { onHold: false });
  expect((await confirm(other, task.lines[0])).status).toBe(200);
});

test('a long draft adds its items, and one that is refused adds none', async ({ supervisor }) => {
  const long = (prefix) =>
    draft({ client: 'North', lines: times(450, (n) => ({ sku: `${prefix}-${n}`, expectedQty: 1 })) });
  const { items } = await supervisor.post('/tasks', long('KEPT'));
  expect(items.filter(({ client }) => client === 'North')).toHaveLength(450);
  expect((await supervisor.send('POST', '/tasks', long('TWIN'))).status).toBe(422);
  expect((await supervisor.get('/items?q=TWIN')).items).toEqual([]);
});
