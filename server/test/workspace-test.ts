import { test as base } from 'vitest';
import { createTestApp, type TestApp, type TestMember } from './test-app';

interface Fixtures {
  server: TestApp;
  supervisor: TestMember;
  operator: TestMember;
  other: TestMember;
}

/** A file shares one server, and each test has a workspace of its own. */
export const test = base.extend<Fixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await createTestApp({ checksAnswers: true });
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  supervisor: async ({ server }, provide) => provide(await server.addMember('Supervisor')),
  operator: async ({ server, supervisor }, provide) =>
    provide(await server.addMember('Operator 1', supervisor.member.workspaceId)),
  other: async ({ server, supervisor }, provide) =>
    provide(await server.addMember('Operator 2', supervisor.member.workspaceId)),
});
