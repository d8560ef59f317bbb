import type { TestApp, TestMember } from '../../../test/test-app';
import { test as base } from '../../../test/workspace-test';

type Content = string | Buffer;

/** A supervisor's ways to send a file. */
export function desk(server: TestApp, supervisor: TestMember) {
  async function post(url: string, content: Content, query: Record<string, string>) {
    const headers = {
      authorization: `Bearer ${supervisor.token}`,
      'content-type': 'application/octet-stream',
    };
    const answer = await server.app.inject({
      method: 'POST',
      url,
      query,
      headers,
      body: Buffer.from(content),
    });
    return { status: answer.statusCode, ...answer.json() };
  }
  const upload = async (content: Content, name = 'orders.csv'): Promise<string> =>
    (await post('/uploads', content, { name })).id;
  return {
    upload,
    /** As a program does. */
    send: (content: Content, query = {}) => post('/import', content, { name: 'orders.csv', ...query }),
    /** As the Import screen does. */
    preview: async (content: Content, { name = undefined, ...choices } = {}) =>
      supervisor.post(`/uploads/${await upload(content, name)}/preview`, choices),
    confirm: async (content: Content, { name = undefined, ...choices } = {}, approvals = {}) =>
      supervisor.post(`/uploads/${await upload(content, name)}/import`, { choices, ...approvals }),
  };
}

export const test = base.extend<{ files: ReturnType<typeof desk> }>({
  files: ({ server, supervisor }, provide) => provide(desk(server, supervisor)),
});
