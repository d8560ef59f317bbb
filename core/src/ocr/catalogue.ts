import { codeKey } from '../model/fields';
import type { CodeIndex } from '../scan/code-index';
import { itemCodes, locationCodes } from '../scan/lookup-keys';
import { alignTexts } from './align';
import { keyOf } from './characters';
import type { CodeLookup, NearMatch, ReadContext } from './types';

/** A product number is also known in its other forms, and then keeps the one that is printed. */
const spelledAs = (text: string, codes: string[]): string =>
  codes.find((code) => codeKey(code) === codeKey(text)) ?? text;

export function itemLookup(index: CodeIndex, client?: string): CodeLookup {
  return (text) => {
    const match = index.findItem({ text, codes: [text] }, client);
    if (!match) return undefined;
    return spelledAs(text, (match.kind === 'clash' ? match.items : [match.item]).flatMap(itemCodes));
  };
}

export function locationLookup(index: CodeIndex): CodeLookup {
  return (text) => {
    const match = index.findLocation({ text, codes: [text] });
    if (!match) return undefined;
    return spelledAs(
      text,
      (match.kind === 'clash' ? match.locations : [match.location]).flatMap(locationCodes),
    );
  };
}

const expectedCode = (key: string, { expected }: ReadContext): string | undefined =>
  expected?.find((code) => keyOf(code) === key);

/** The known code that a text is, with its spaces or without them, in its own spelling. */
export function knownCode(text: string, context: ReadContext): string | undefined {
  const key = keyOf(text);
  return (
    expectedCode(key, context) ??
    context.lookUp?.(key) ??
    (text.includes(' ') ? context.lookUp?.(text) : undefined)
  );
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

/** Of the known codes that a read may be a misreading of, the one to suggest: the expected one, or else the first. */
export function nearMatchOf(key: string, codes: readonly string[], context: ReadContext): NearMatch | null {
  if (expectedCode(key, context)) return null;
  const text =
    codes.find((code) => expectedCode(keyOf(code), context)) ??
    (knownCode(key, context) ? undefined : codes[0]);
  if (!text) return null;
  const differing = alignTexts(text.toUpperCase(), key)
    .filter(([own]) => own)
    .flatMap(([own, read], index) => (own === read || own === ' ' ? [] : index));
  return { text, differing };
}
