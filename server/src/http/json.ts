import { JSONParser } from '@streamparser/json';
import { Refusal } from '@warehouse/core/wire/refusal';
import { errorCodes, type FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { giveWay } from '../give-way';
import { shapeRefusal } from './json-limits';

const MAX_FIELD_ERRORS = 100;
const LONG_BODY_BYTES = 2_000_000;
const BYTES_A_SLICE = 100_000;

export function refusalOf({ issues }: z.ZodError): Refusal {
  const fields = new Map<string, string>();
  for (const { path, message } of issues.slice(0, MAX_FIELD_ERRORS)) {
    const field = path.join('.') || 'body';
    // The schemas' own messages name their field. Zod's stock ones do not.
    const named = /^(Invalid|Too (big|small))/.test(message) ? `${field}: ${message}` : message;
    if (!fields.has(field)) fields.set(field, named);
  }
  const [first = 'The request is not valid'] = fields.values();
  return new Refusal(422, first, Object.fromEntries(fields));
}

/** `JSON.parse` is several times quicker, but holds up every other request until it is done. */
async function parseInSlices(body: Buffer): Promise<unknown> {
  let parsed: unknown;
  const parser = new JSONParser({ paths: ['$'] });
  parser.onValue = ({ value }) => void (parsed = value);
  try {
    for (let at = 0; at < body.length; at += BYTES_A_SLICE) {
      parser.write(body.subarray(at, at + BYTES_A_SLICE));
      await giveWay();
    }
    if (!parser.isEnded) parser.end();
  } catch {
    throw new errorCodes.FST_ERR_CTP_INVALID_JSON_BODY();
  }
  return parsed;
}

/** Requests are JSON, checked by each route's zod schemas. */
export function speakJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    // Many clients name the type on every call, with or without a body.
    if (body.length === 0) return done(null, {});
    const refusal = shapeRefusal(body);
    if (refusal) return done(refusal);
    return body.length > LONG_BODY_BYTES ? parseInSlices(body) : parse(request, body.toString(), done);
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error: refusalOf(error) } : { value: data };
  });
  // Response schemas type the handlers and describe the API. The tests check answers against them.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
}
