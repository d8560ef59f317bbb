import { onTestFinished } from 'vitest';
import { httpClient } from './client';
import { startServer } from './server-process';
import { PASSWORD } from './test-app';
import { createTestDatabase } from './test-database';

/** The settings of a database that lasts as long as the running test. */
export async function databaseForTest() {
  const database = await createTestDatabase();
  onTestFinished(() => database.remove());
  return database.env;
}

export async function serverForTest(env: Record<string, string>) {
  const server = await startServer(env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export async function signUp(origin: string, displayName: string, inviteCode?: string) {
  const email = `${displayName.replace(' ', '').toLowerCase()}@example.com`;
  const workspace = inviteCode ? { inviteCode } : { workspaceName: 'Main' };
  const signedIn = await httpClient(origin).post('/auth/signup', {
    email,
    password: PASSWORD,
    displayName,
    ...workspace,
  });
  return { ...signedIn, ...httpClient(origin, signedIn.token) };
}
