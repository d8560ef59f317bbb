import { alignTexts, editDistance } from './align';
import { keyOf } from './characters';
import type { NearMatch, ReadContext } from './types';

const indexes = new WeakMap<readonly string[], Map<string, string>>();
const NONE: readonly string[] = [];

function indexOf(codes = NONE): Map<string, string> {
  const index = indexes.get(codes) ?? new Map(codes.map((code) => [keyOf(code), code]));
  indexes.set(codes, index);
  return index;
}

/** The known code that has this key, in its own spelling. */
export function knownCode(key: string, { expected, catalogue }: ReadContext): string | undefined {
  return indexOf(expected).get(key) ?? indexOf(catalogue).get(key);
}

/** The known codes that are one character away. Trying each edit costs the same in a catalogue of any size. */
export function neighboursOf(key: string, context: ReadContext): string[] {
  const found = new Set<string>();
  for (let at = 0; at <= key.length; at++) {
    for (const character of ['', ...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-./_']) {
      for (const rest of [key.slice(at), key.slice(at + 1)]) {
        const edited = key.slice(0, at) + character + rest;
        const code = edited !== key && knownCode(edited, context);
        if (code) found.add(code);
      }
    }
  }
  return [...found];
}

/** The known code that a read may stand for: an expected one that is close, or else the first of `others`. */
export function nearMatchOf(key: string, others: readonly string[], context: ReadContext): NearMatch | null {
  if (indexOf(context.expected).has(key)) return null;
  const isClose = (code: string): boolean => editDistance(keyOf(code), key) <= Math.min(2, key.length / 3);
  const listed = knownCode(key, context) ? [] : others.filter((other) => knownCode(keyOf(other), context));
  const text = [...(context.expected ?? []), ...listed].find(isClose);
  if (!text) return null;
  const differing = alignTexts(text.toUpperCase(), key)
    .filter(([own]) => own)
    .flatMap(([own, read], index) => (own === read || own === ' ' ? [] : index));
  return { text, differing };
}
