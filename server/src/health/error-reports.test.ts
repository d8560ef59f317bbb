import { expect, test } from 'vitest';
import { httpClient } from '../../test/client';
import { databaseForTest, serverForTest, signUp } from '../../test/processes';

test('a member’s errors reach the log, each as one line, up to a limit', async () => {
  const server = await serverForTest(await databaseForTest());
  const member = await signUp(server.origin, 'Supervisor');
  const report = {
    message: 'Broken\n{"level":60}',
    stack: '',
    componentStack: '',
    at: new Date().toISOString(),
  };

  expect((await httpClient(server.origin).send('POST', '/errors', report)).status).toBe(401);
  expect((await member.send('POST', '/errors', { ...report, stack: 'x'.repeat(9_000) })).status).toBe(422);
  for (let count = 0; count < 30; count++) await member.post('/errors', report);
  await server.stop();

  const logged = server
    .output()
    .split('\n')
    .filter((line) => line.includes('Broken'));
  expect(logged).toHaveLength(20);
  expect(JSON.parse(logged[0])).toMatchObject({ uid: member.member.uid, appError: report });
});
