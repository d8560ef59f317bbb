type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type Transport = (request: {
  method: Method;
  url: string;
  headers: Record<string, string>;
  body?: string;
}) => Promise<{ status: number; type: string; text: string }>;

export type Client = ReturnType<typeof createClient>;

/** `send` gives any answer. `get`, `post` and the rest give the body of a success, and throw otherwise. */
export function createClient(transport: Transport, token?: string) {
  async function send(method: Method, url: string, payload?: unknown) {
    const headers: Record<string, string> = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (payload !== undefined) headers['content-type'] = 'application/json';
    const { status, type, text } = await transport({ method, url, headers, body: JSON.stringify(payload) });
    return { status, body: type.includes('json') ? JSON.parse(text) : text };
  }
  const succeed = (method: Method) => async (url: string, payload?: unknown) => {
    const { status, body } = await send(method, url, payload);
    if (status !== 200) throw new Error(`${method} ${url} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };
  return {
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}

export function httpClient(origin: string, token?: string): Client {
  return createClient(async ({ url, ...request }) => {
    const response = await fetch(origin + url, request);
    return {
      status: response.status,
      type: response.headers.get('content-type') ?? '',
      text: await response.text(),
    };
  }, token);
}
