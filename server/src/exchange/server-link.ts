import { errorBodySchema, Refusal } from '@warehouse/core/wire/refusal';

const TIMEOUT_MS = 300_000;

/** A POST of JSON or of a file, or with no body a GET. It rejects with a Refusal only for the server's own 4xx. */
export type CallServer = (path: string, body?: object) => Promise<Response>;

export function linkTo(serverUrl: string, token: string): CallServer {
  return async (path, body) => {
    const isFile = body instanceof Uint8Array;
    const answer = await fetch(new URL(path, serverUrl), {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': isFile ? 'application/octet-stream' : 'application/json',
      },
      body: isFile ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch((cause: unknown) => {
      throw new Error(`The server at ${serverUrl} cannot be reached`, { cause });
    });
    if (answer.ok) return answer;
    const { data } = errorBodySchema.safeParse(await answer.json().catch(() => null));
    if (data && answer.status < 500) throw new Refusal(answer.status, data.message);
    throw new Error(`The server at ${serverUrl} answered ${answer.status}`);
  };
}
