import { test as base, expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export { expect };
export const PASSWORD = 'a long password';
export const newEmail = () => `${randomUUID()}@example.com`;

async function signUp(url, fields) {
  const account = { email: newEmail(), password: PASSWORD, token: '', member: null, call };
  /** Calls the API as this member, and fails the test on a refusal. */
  async function call(method, path, body?) {
    const headers = {
      authorization: `Bearer ${account.token}`,
      ...(body && { 'content-type': 'application/json' }),
    };
    const response = await fetch(url + path, { method, headers, body: body && JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
  }
  return Object.assign(
    account,
    await call('POST', '/auth/signup', { email: account.email, password: PASSWORD, ...fields }),
  );
}

export const test = base.extend({
  /** The address of a real server, on a database of its own. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const dataDir = await mkdtemp(join(tmpdir(), 'warehouse-e2e-'));
      const env = {
        WEB_DIR: 'dist/web',
        ...process.env,
        PORT: '0',
        HOST: '127.0.0.1',
        DATA_DIR: dataDir,
        DATABASE_URL: undefined,
      };
      const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts'], {
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const url = await new Promise((resolve, reject) => {
        server.stdout.on('data', (chunk) => {
          const address = /http:\/\/[\w.]+:\d+/.exec(String(chunk));
          if (address) resolve(address[0]);
        });
        server.on('exit', () => reject(new Error('The server did not start')));
      });
      await provide(url);
      server.kill();
      await once(server, 'exit');
      await rm(dataDir, { recursive: true });
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server),

  /** Every test also checks that the app throws nothing and asks no other host for anything. */
  context: async ({ context, server }, provide) => {
    const faults = [];
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== new URL(server).hostname) faults.push(request.url());
    });
    await provide(context);
    expect(faults).toEqual([]);
  },

  /** A new workspace with a supervisor and an operator. */
  workspace: async ({ server }, provide) => {
    const supervisor = await signUp(server, { workspaceName: 'Main warehouse', displayName: 'Supervisor' });
    const addOperator = async (displayName) => {
      const { inviteCode } = await supervisor.call('GET', '/team');
      return signUp(server, { inviteCode, displayName });
    };
    const task = (id) => supervisor.call('GET', `/tasks/${id}`);
    /** Imports rows, of picking task SO-1001 unless they say otherwise, and gives the first task. */
    const addTask = async (lines) => {
      const rows = lines.map((line) => ({ type: 'picking', reference: 'SO-1001', ...line }));
      const { taskIds, errors } = await supervisor.call('POST', '/import', { rows });
      expect(errors).toEqual([]);
      return task(taskIds[0]);
    };
    await provide({ supervisor, operator: await addOperator('Operator 1'), addOperator, addTask, task });
  },
});
