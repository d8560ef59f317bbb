import type { Member } from '@warehouse/core/model/member';
import type { SignedIn } from '@warehouse/core/wire/accounts';
import { createMember, setPassword, startSession } from '@warehouse/server/accounts/queries';
import { buildApp } from '@warehouse/server/app';
import { openSqlite } from '@warehouse/server/database/sqlite';
import type { AttentionRow } from '@warehouse/server/attention/tables';
import type { Receipt } from '@warehouse/server/operations/tables';
import { readSettings } from '@warehouse/server/settings';
import type { InjectOptions } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { Answer, Fetch } from '@/services/api/http-transport';
import { openBackups, type Backups } from './backups';

export const SERVER_URL = 'https://warehouse.example.com';
/** Members are made and signed in without passwords, whose hashing would take most of a run's time. */
const PASSWORD_HASH = 'none';

/** The real server on a database of its own, reached without a socket. */
export interface Warehouse {
  fetch: Fetch;
  /** A supervisor with a new workspace, or an operator in the given one. */
  addMember(displayName: string, workspaceId?: string): Promise<Member>;
  signIn(member: Member): Promise<SignedIn>;
  revokeTokens(member: Member): Promise<void>;
  /** The server's record of the operations that it received. */
  receipts(): Promise<Receipt[]>;
  /** Needs attention, with the entries that were settled. */
  attention(): Promise<AttentionRow[]>;
  backups: Backups;
  close(): Promise<void>;
}

export function answerOf(status: number, type: string, body: string): Answer {
  return {
    status,
    ok: status < 300,
    headers: new Headers({ 'content-type': type }),
    json: async () => JSON.parse(body),
    arrayBuffer: async () => new TextEncoder().encode(body).buffer,
  };
}

export async function openWarehouse(): Promise<Warehouse> {
  const engine = await openSqlite(':memory:');
  const app = await buildApp(engine, readSettings({ LOG_LEVEL: 'error' }));
  const { db } = engine;
  return {
    async fetch(url, { method, headers, body }) {
      const reply = await app.inject({
        method,
        url: url.slice(SERVER_URL.length),
        headers,
        body,
      } as InjectOptions);
      if (reply.statusCode >= 500) throw new Error(`The server failed on ${method} ${url}`);
      return answerOf(reply.statusCode, String(reply.headers['content-type']), reply.body);
    },
    addMember(displayName, workspaceId) {
      const signup = {
        displayName,
        email: `${randomUUID()}@example.com`,
        password: '',
        workspaceName: 'Simulation',
      };
      return createMember(db, signup, PASSWORD_HASH, workspaceId);
    },
    signIn: (member) => startSession(db, { member, passwordHash: PASSWORD_HASH }),
    revokeTokens: (member) => setPassword(db, member, PASSWORD_HASH),
    receipts: () => db.selectFrom('operations').selectAll().execute(),
    attention: () => db.selectFrom('attention').selectAll().execute(),
    backups: await openBackups(db),
    async close() {
      await app.close();
      await db.destroy();
    },
  };
}
