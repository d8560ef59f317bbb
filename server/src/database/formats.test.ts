import { expect, test } from 'vitest';
import { fixture, openFormat1 } from '../../test/format-1';
import { confirm, importTask, references } from '../../test/work';

test('a format 1 database opens whole, and work goes on in it', async () => {
  const { server, supervisor } = await openFormat1();
  const { operatorToken, batch, results, answers } = JSON.parse(fixture('answers.json'));
  const operator = server.client(operatorToken);

  expect((await operator.post('/sync', batch)).results).toMatchObject(results);
  for (const [path, answer] of Object.entries(answers)) {
    expect({ answer: await supervisor.get(path) }, path).toMatchObject({ answer });
  }
  const task = await importTask(supervisor, { reference: 'SO-NEW' });
  expect((await confirm(operator, task.lines[0])).status).toBe(200);
  expect(references(await supervisor.get(`/tasks?since=${answers['/tasks'].cursor}`))).toContain('SO-NEW');
});

test("a later release's database is refused with the reason", async () => {
  const later = "insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z');";
  await expect(openFormat1(later)).rejects.toThrow('written by a newer release');
});
