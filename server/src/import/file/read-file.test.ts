import { expect } from 'vitest';
import { importTask } from '../../../test/work';
import { desk, test } from '../test/files';

const labels = ({ options }) => options.map(({ label }) => label);

test('what is unclear is asked once, and a program can then send such files', async ({
  files,
  supervisor,
}) => {
  const file = (order) =>
    Buffer.from(
      `Order;Thing;Qty;Status;Due;Empfänger\n${order};X;2;Welle 3;03/04/2028 10:00;Müller\n`,
      'latin1',
    );
  expect(await files.send(file('SO-1'))).toMatchObject({
    status: 422,
    message: expect.stringContaining('type of task'),
  });
  const { questions } = await files.preview(file('SO-1'));
  expect(questions.map(({ title }) => title)).toEqual([
    'The file is not UTF-8. Which spelling is right?',
    'Which day is 03/04/2028 10:00 in row 2?',
    'What does the status "Welle 3" mean?',
  ]);
  const answers = Object.assign({}, ...questions.map(({ options }) => options[0].choices));
  await files.confirm(file('SO-1'), {
    ...answers,
    type: 'picking',
    columns: { sku: 1 },
    shown: [5],
    timeZone: 'Europe/Berlin',
  });

  const { taskIds } = await files.send(file('SO-2'));
  expect(await supervisor.get(`/tasks/${taskIds[0]}`)).toMatchObject({
    type: 'picking',
    dueAt: '2028-04-03T08:00:00.000Z',
    details: [{ name: 'Empfänger', value: 'Müller' }],
  });
  expect((await supervisor.get('/search?q=muller')).tasks).toHaveLength(2);
  expect(await files.preview(file('SO-3'))).toMatchObject({
    remembered: true,
    questions: [],
    obstacle: null,
  });
});

test("a device's choices from format 1 are taken over, and overwrite none", async ({ files, supervisor }) => {
  const handOver = (type) =>
    supervisor.post('/import/choices', {
      entries: [{ headers: 'order\nthing\nqty', choices: { type, columns: { sku: 1 } } }],
    });
  await handOver('receiving');
  await handOver('picking');
  expect((await files.preview('Order,Thing,Qty\nPO-1,X,2')).effects.tasks).toMatchObject([
    { type: 'receiving' },
  ]);
});

test('each line keeps its own row, also after an update', async ({ files, server, supervisor }) => {
  const file = (qty) => `Type;Order;SKU;Qty;Note\npick;SO-1;007;${qty};a, b\n`;
  const { taskIds } = await files.send(file(2));
  await files.send(file(3), { update: 'true' });
  const [line] = (await supervisor.get(`/tasks/${taskIds[0]}`)).lines;
  const stored = server.db.selectFrom('fileRows').innerJoin('fileLayouts', 'id', 'layoutId').selectAll();
  expect(await stored.where('lineId', '=', line.id).execute()).toMatchObject([
    {
      rowNo: 2,
      cells: '["pick","SO-1","007","3","a, b"]',
      separator: ';',
      columns: '{"type":0,"reference":1,"sku":2,"qty":3}',
    },
  ]);
});

test('the preview says what is new, changed, cancelled and unchanged, and stores nothing', async ({
  files,
  supervisor,
}) => {
  const file = (...rows) => ['type,order,sku,qty,status', ...rows.map((row) => `pick,${row}`)].join('\n');
  await files.send(file('1,A,5,', '1,B,1,', '2,A,1,', '3,A,1,'));
  const { tasks } = await supervisor.get('/tasks');
  const { effects } = await files.preview(file('1,A,4,', '1,C,2,', '2,A,1,Cancelled', '3,A,1,', '4,A,1,'));
  expect(effects.tasks).toMatchObject([
    {
      change: 'changed',
      offer: 'update',
      automatic: false,
      differences: ['A: 5 → 4', 'C: new line of 2', 'B: no longer listed'],
    },
    { change: 'cancelled', automatic: true },
    { change: 'unchanged', automatic: false },
    { change: 'new', automatic: true },
  ]);
  expect(await supervisor.get('/tasks')).toMatchObject({ tasks });
});

test('a count with no known quantity column asks before it is blind', async ({ files }) => {
  const file = 'SKU,Bin,Bestand\nX,A1,40\n';
  const { questions, effects } = await files.preview(file, { type: 'count' });
  expect([labels(questions[0]), effects]).toEqual([['Bestand', 'None: a blind count'], null]);
  const units = async ({ choices }) =>
    (await files.preview(file, { type: 'count', ...choices })).effects.totals.units;
  expect([await units(questions[0].options[0]), await units(questions[0].options[1])]).toEqual([40, 0]);
});

test('a put away with no known destination column asks for it', async ({ files }) => {
  const file = (header) => `Type,Order,SKU,Bin,Qty,${header}\nput away,P1,X,DOCK,4,A1\n`;
  expect(await files.preview(file('Target Bin'))).toMatchObject({
    questions: [],
    rows: [{ destination: 'A1' }],
  });
  expect((await files.send(file('Goes to'))).message).toMatch('Which column has the destination?');
});

test('columns of known SKUs, known locations and task types are found with any header', async ({
  files,
  supervisor,
}) => {
  await importTask(supervisor, { sku: 'BOLT' }, { sku: 'NUT', location: 'A2' }, { sku: '1' }, { sku: '2' });
  const { columns } = await files.preview(
    'Item,Job,Where,What,Qty\n1,PICK,a2,bolt,4\n2,PICK,A1-B1,NUT,1\n3,PICK,A2,NEW,1',
  );
  expect(columns).toEqual({ type: 1, location: 2, sku: 3, qty: 4 });
});

test('a file with no order column asks whether it is an earlier list', async ({ files, supervisor }) => {
  const [monday, tuesday] = ['SKU,Bin,Qty\nX,A1,2\nY,A2,1\n', 'SKU,Bin,Qty\nZ,A1,9\n'];
  await files.confirm(monday, { name: 'picklist.csv', type: 'picking' });
  expect(await files.send(monday, { name: 'picklist.csv' })).toMatchObject({ status: 200, taskIds: [] });
  for (const [content, name] of [
    [monday, 'picklist (1).csv'],
    [monday, 'other.csv'],
    [tuesday, 'picklist.csv'],
    [tuesday, 'picklist (2).csv'],
  ]) {
    expect((await files.send(content, { name })).message).toMatch('Is this the same list as picklist?');
  }
  expect((await files.confirm(monday, { name: 'picklist (1).csv', sameList: true })).taskIds).toEqual([]);
  const { taskIds } = await files.confirm(tuesday, { name: 'picklist.csv', sameList: false });
  expect(await supervisor.get(`/tasks/${taskIds[0]}`)).toMatchObject({
    reference: 'picklist #2',
    lines: [{ sku: 'Z' }],
  });
});

test('a new client column asks before it doubles an order', async ({ files, supervisor }) => {
  await importTask(supervisor);
  const file = 'Type,Client,Order,SKU,Bin,Qty\npick,North,SO-1001,BOLT,A1-B1,5\n';
  expect((await files.send(file)).message).toMatch('SO-1001 is here already, with no client');
  const [same] = (await files.preview(file)).questions[0].options;
  expect(await files.confirm(file, same.choices)).toMatchObject({
    taskIds: [],
    existing: [{ differs: false }],
  });
});

test('uploads and imports are closed to operators and to other workspaces', async ({
  files,
  server,
  supervisor,
  operator,
}) => {
  const id = await files.upload('type,order,sku,qty\npick,1,A,1');
  await supervisor.post(`/uploads/${id}/import`, {});
  for (const [member, status] of [
    [operator, 403],
    [await server.addMember('Supervisor'), 404],
  ]) {
    expect((await member.send('POST', `/uploads/${id}/preview`, {})).status).toBe(status);
    expect((await member.send('POST', `/uploads/${id}/import`, {})).status).toBe(status);
    expect((await member.send('GET', `/imports/${id}`)).status).toBe(status);
  }
  expect((await desk(server, operator).send('a,b')).status).toBe(403);
});
