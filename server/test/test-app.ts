import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';
import { createMember, startSession } from '../src/accounts/queries';
import { hashPassword } from '../src/accounts/secrets';
import { buildApp } from '../src/app';
import { openDatabase } from '../src/database/open';
import { openSqlite } from '../src/database/sqlite';
import { readSettings } from '../src/settings';
import { createClient, type Client, type Transport } from './client';
import { createTestDatabase } from './test-database';

export const PASSWORD = 'correct horse';
const passwordHash = hashPassword(PASSWORD);

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
export type TestMember = Awaited<ReturnType<TestApp['addMember']>>;

/** An answer holds what its route's schema promises, and nothing more. */
async function checkAnswer(request: FastifyRequest, reply: FastifyReply, answer: unknown) {
  const schemas = request.routeOptions.schema?.response as Record<number, ZodType> | undefined;
  const schema = schemas?.[reply.statusCode];
  if (schema) deepStrictEqual(answer, schema.parse(answer));
  return answer;
}

/** The real app on a database of its own, called without a socket. `inMemory` is SQLite with no file. */
export async function createTestApp({ inMemory = false, checksAnswers = false, env = {} } = {}) {
  const database = inMemory ? undefined : await createTestDatabase();
  const settings = readSettings({ LOG_LEVEL: 'error', WEB_DIR: randomUUID(), ...database?.env, ...env });
  const engine = await (inMemory ? openSqlite(':memory:') : openDatabase(settings));
  const app = await buildApp(engine, settings);
  if (checksAnswers) app.addHook('preSerialization', checkAnswer);

  const transport: Transport = async (request) => {
    const { statusCode, headers, body } = await app.inject(request);
    return { status: statusCode, type: String(headers['content-type']), text: body };
  };
  const client = (token?: string): Client => createClient(transport, token);

  /** A signed-in operator of a workspace, or without one the supervisor of a new workspace. */
  async function addMember(displayName: string, workspaceId?: string) {
    const signup = {
      email: `${randomUUID()}@example.com`,
      password: PASSWORD,
      displayName,
      workspaceName: 'Main',
    };
    const member = await createMember(engine.db, signup, await passwordHash, workspaceId);
    const signedIn = await startSession(engine.db, { member, passwordHash: await passwordHash });
    return { ...signedIn, ...client(signedIn.token) };
  }

  return {
    app,
    db: engine.db,
    client,
    addMember,
    async addWorkspace() {
      const supervisor = await addMember('Supervisor');
      const operator = await addMember('Operator 1', supervisor.member.workspaceId);
      const other = await addMember('Operator 2', supervisor.member.workspaceId);
      return { supervisor, operator, other };
    },
    async close() {
      await app.close();
      await engine.db.destroy();
      await database?.remove();
    },
  };
}
