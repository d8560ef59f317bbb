import { Refusal } from '@warehouse/core/wire/refusal';
import { MAX_BODY_BYTES } from './api';
import { tooLarge } from './errors';

// Well above what any request within the stated limits holds.
const MAX_DEPTH = 16;
const MAX_CONTAINERS = 150_000;
const MAX_FIELDS = 5_000;

const [QUOTE, BACKSLASH, COLON, OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] = Buffer.from('"\\:[{]}');

/**
 * Parsing JSON costs time and memory for each list and object, so a few megabytes of brackets would stop the
 * server for seconds. Counting them first is quick. Whether the text is JSON at all is left to the parser.
 */
export function shapeRefusal(body: Buffer): Refusal | null {
  // A route that also takes files has a higher limit of its own.
  if (body.length > MAX_BODY_BYTES) return tooLarge(MAX_BODY_BYTES);
  const fields = new Uint32Array(MAX_DEPTH + 1);
  let depth = 0;
  let containers = 0;
  for (let at = 0; at < body.length; at++) {
    const byte = body[at];
    if (byte === QUOTE) {
      for (at++; at < body.length && body[at] !== QUOTE; at++) if (body[at] === BACKSLASH) at++;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (++depth > MAX_DEPTH) return new Refusal(413, `JSON can be nested at most ${MAX_DEPTH} deep`);
      if (++containers > MAX_CONTAINERS)
        return new Refusal(413, 'A request can hold at most 150,000 lists and objects');
      fields[depth] = 0;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth--;
    } else if (byte === COLON && ++fields[depth]! > MAX_FIELDS) {
      return new Refusal(413, 'An object can have at most 5,000 fields');
    }
  }
  return null;
}
