import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import Papa from 'papaparse';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FROM_SOURCE, runCommand } from '../../test/server-process';
import { createTestApp } from '../../test/test-app';
import { finish, times } from '../../test/work';

const KILLS = Number(process.env.KILLS ?? 6);
const HEADER = 'type,reference,sku,location,qty\n';
const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 50 });

async function setUp() {
  const server = await createTestApp();
  onTestFinished(server.close);
  const hooks = { onAnswer: () => {} };
  server.app.addHook(
    'onSend',
    async (request) => void (request.headers['user-agent'] === 'node' && hooks.onAnswer()),
  );
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const [inDir, outDir] = times(2, () => mkdtempSync(join(tmpdir(), 'warehouse-exchange-')));
  onTestFinished(() => [inDir, outDir].forEach((dir) => rmSync(dir, { recursive: true })));
  const { supervisor, operator } = await server.addWorkspace();
  const args = ['exchange', '--in', inDir, '--out', outDir, '--server', origin, '--settle', '0.02'];

  function start() {
    const child = spawn(process.execPath, [...FROM_SOURCE, ...args], {
      env: { TOKEN: supervisor.token },
      stdio: 'ignore',
    });
    const closed = once(child, 'close');
    const kill = async () => void (child.kill('SIGKILL'), await closed);
    onTestFinished(kill);
    return { kill, closed };
  }
  const openTasks = async () =>
    Promise.all(
      (await supervisor.get('/task-list/ids?status=open')).taskIds.map((id) =>
        supervisor.get(`/tasks/${id}`),
      ),
    );

  /** As a WMS does: reads each results file, and takes it away. */
  const results = [];
  function collect() {
    for (const path of readdirSync(outDir).flatMap((name) =>
      name.endsWith('.csv') ? join(outDir, name) : [],
    )) {
      results.push(...Papa.parse(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: true }).data);
      rmSync(path);
    }
    return results.map((row) => [row.reference, row.sku, row.confirmed].join()).sort();
  }
  return { supervisor, operator, hooks, inDir, args, start, openTasks, collect };
}

test(
  'killed at random points, it loses and doubles nothing',
  { timeout: 30_000 + KILLS * 20_000 },
  async () => {
    const { supervisor, operator, hooks, inDir, start, openTasks, collect } = await setUp();
    const random = xoroshiro128plus(7);
    const work = async () => {
      for (const task of await openTasks()) await finish(operator, task);
      return collect();
    };
    for (let round = 0; round < KILLS; round++) {
      writeFileSync(join(inDir, `orders-${round}.csv`), `${HEADER}picking,SO-${round},+BOLT,A1-B1,12\n`);
      const { kill, closed } = start();
      // Around a call is where a crash can do harm: before its answer arrives, or while the answer is written down.
      let answersLeft = uniformInt(random, 1, 5 + round);
      const delayMs = uniformInt(random, 0, 12);
      hooks.onAnswer = () =>
        --answersLeft === 0 && (delayMs < 4 ? kill() : setTimeout(delayMs - 4).then(kill));
      await closed;
      await work();
    }
    start();
    await eventually(async () =>
      expect(await work()).toEqual(times(KILLS, (n) => `SO-${n},+BOLT,12`).sort()),
    );
    expect((await supervisor.get('/task-list/ids')).taskIds).toHaveLength(KILLS);
    expect(await supervisor.get('/attention/count')).toEqual({ count: 0 });
  },
);

test('a file whose writer paused, even within a row, ends as the whole file says', async () => {
  const { inDir, start, openTasks } = await setUp();
  const orders = async () =>
    (await openTasks()).flatMap((task) =>
      task.lines.map((line) => `${task.reference} ${line.sku} ${line.expectedQty}`),
    );
  const path = join(inDir, 'orders.csv');
  writeFileSync(join(inDir, 'other.csv.part'), `${HEADER}picking,SO-9,BOLT,A1-B1,1\n`);
  writeFileSync(path, `${HEADER}picking,SO-1,BOLT,A1-B1,1`);
  start();
  await eventually(async () => expect(await orders()).toEqual(['SO-1 BOLT 1']));
  appendFileSync(path, '2\npicking,SO-1,NUT,A1-B2,3\n');
  await eventually(async () => expect(await orders()).toEqual(['SO-1 BOLT 12', 'SO-1 NUT 3']));
});

test('a file that raises a question or loses a row is set aside, and needs attention', async () => {
  const { supervisor, inDir, start, openTasks } = await setUp();
  writeFileSync(join(inDir, 'strange.csv'), 'one,two\nfoo,bar\n');
  writeFileSync(
    join(inDir, 'flawed.csv'),
    `${HEADER}picking,SO-1,BOLT,A1-B1,1\npicking,SO-1,NUT,A1-B1,abc\n`,
  );
  start();
  await eventually(() => {
    const kept = readdirSync(join(inDir, 'set-aside'), { recursive: true }).map(
      (path) => path.split(/[/\\]/)[1],
    );
    expect(kept.filter(Boolean).sort()).toEqual([
      'flawed.csv',
      'flawed.csv.reason.txt',
      'strange.csv',
      'strange.csv.reason.txt',
    ]);
  });
  expect(await supervisor.get('/attention/count')).toEqual({ count: 2 });
  expect(await openTasks()).toHaveLength(1);
});

test("an operator's token stops it with the reason", async () => {
  const { operator, args } = await setUp();
  expect(await runCommand(args, { TOKEN: operator.token })).toMatchObject({
    ok: false,
    output: expect.stringContaining("supervisor's token"),
  });
});
