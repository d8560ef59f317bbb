import { errorBodySchema, Refusal } from '@warehouse/core/wire/refusal';
import type { z } from 'zod';
import { Unreachable, type Connection } from './api-client';

const TIMEOUT_MS = 10_000;
export const FILE_TIMEOUT_MS = 120_000;

/** A record's id as a part of a path. */
export const id = encodeURIComponent;

export type Answer = Pick<Response, 'ok' | 'status' | 'headers' | 'json' | 'arrayBuffer'>;
export type Fetch = (url: string, init: RequestInit) => Promise<Answer>;

/** Takes what a call needs from a successful answer, or throws when the answer is not the server's. */
type Reader<T> = (answer: Answer) => Promise<T>;

interface CallOptions {
  query?: object;
  /** Bytes go as they are, and anything else as JSON. */
  body?: unknown;
  timeoutMs?: number;
}

export type Call = <T>(method: string, path: string, read: Reader<T>, options?: CallOptions) => Promise<T>;

function strangeAnswer(): Unreachable {
  return new Unreachable(
    'Something other than the warehouse server answered. Check its address, or sign in to the Wi-Fi',
  );
}

function hasType(answer: Answer, type: string): boolean {
  return answer.headers.get('content-type')?.startsWith(type) ?? false;
}

export function json<T>(schema: z.ZodType<T>): Reader<T> {
  return async (answer) => {
    const parsed = schema.safeParse(hasType(answer, 'application/json') ? await answer.json() : undefined);
    if (!parsed.success) throw strangeAnswer();
    return parsed.data;
  };
}

export async function nothing(answer: Answer): Promise<void> {
  if (answer.status !== 204 && !hasType(answer, 'application/json')) throw strangeAnswer();
}

/** Android's fetch can give a body that was cut short as if it were complete, so the size is checked. */
export function wholeFile(type: string, size: number): Reader<Uint8Array<ArrayBuffer>> {
  return async (answer) => {
    if (!hasType(answer, type)) throw strangeAnswer();
    const bytes = new Uint8Array(await answer.arrayBuffer());
    if (bytes.length !== size) throw new Unreachable('Only a part of the file arrived. Try again');
    return bytes;
  };
}

/** Only the server's own error body is a refusal: a proxy's 401 or 404 page says nothing of our work. */
async function refuse(answer: Answer): Promise<never> {
  if (answer.status >= 500) throw new Unreachable('The server has a problem. Try again in a moment');
  const { message, fields } = await json(errorBodySchema)(answer);
  throw new Refusal(answer.status, message, fields);
}

function queryString(query: object): string {
  const given = Object.entries(query).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  return given.length > 0 ? `?${new URLSearchParams(given)}` : '';
}

export function createTransport({ serverUrl, token, onUnauthorized }: Connection, send: Fetch): Call {
  return async (method, path, read, { query = {}, body, timeoutMs = TIMEOUT_MS } = {}) => {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    const isFile = body instanceof Uint8Array;
    try {
      const answer = await send(`${serverUrl}${path}${queryString(query)}`, {
        method,
        signal: timeout.signal,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && {
            'content-type': isFile ? 'application/octet-stream' : 'application/json',
          }),
        },
        body: isFile ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
      });
      return await (answer.ok ? read(answer) : refuse(answer));
    } catch (error) {
      if (error instanceof Refusal && error.status === 401) onUnauthorized?.();
      if (error instanceof Refusal || error instanceof Unreachable) throw error;
      throw new Unreachable(
        timeout.signal.aborted ? 'The server took too long to answer. Try again' : undefined,
        { cause: error },
      );
    } finally {
      clearTimeout(timer);
    }
  };
}
