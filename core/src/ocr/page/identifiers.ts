import { identifierAt } from '../../scan/forms/gs1-identifiers';
import { WEIGHT, type Meaning, type Topic } from './vocabulary';

/** A field's name as barcodes give it: GS1's `(10)`, or a data identifier such as `(1T)`. */
export interface Identifier extends Meaning {
  identifier: string;
}

const TOPICS: readonly (readonly [Topic, RegExp])[] = [
  ['tracking', /^(00|401|402|[1-6]?J)$/],
  ['sku', /^(01|02|240|241|1?P|30P)$/],
  ['lot', /^(10|1T)$/],
  ['expiry', /^(15|17|14D)$/],
  ['serial', /^(21|S)$/],
  ['quantity', /^(30|37|Q)$/],
];

export const isGs1 = (identifier = ''): boolean => /^\d+$/.test(identifier);

export function meaningOf(identifier: string): Identifier {
  const [topic = 'other'] = TOPICS.find(([, pattern]) => pattern.test(identifier)) ?? [];
  // A best-before date (15) stands in only where there is no expiry (17).
  const weight = isGs1(identifier) && identifier !== '15' ? WEIGHT.preferred : WEIGHT.caption;
  return { topic, weight, identifier, ofPacks: identifier === '37' };
}

const BRACKETED = /^[({[<] ?([\dOIl] ?[\dOIl]{1,3}|[\dIl]{0,2}[A-Z]) ?[)}\]>]|^\((10|21)(?=[A-Z])/;
/** At the start of a line the first bracket is often lost, or read as a C. */
const HALF_BRACKETED = /^C?([\dOIl]{2,4}|\d{1,2}[A-Z]|Q)\)/;
const PHONE_NUMBER = /^\(\d{3}\) ?\d{3}[- ]\d{4}\b/;

/** The identifier that is printed in brackets at `from`. */
export function bracketedIdentifier(text: string, from: number): (Identifier & { end: number }) | undefined {
  const rest = text.slice(from);
  const match = BRACKETED.exec(rest) ?? (from === 0 ? HALF_BRACKETED.exec(rest) : null);
  if (!match || PHONE_NUMBER.test(rest)) return undefined;
  const printed = match[1] ?? match[2]!;
  const identifier =
    printed === 'O' ? 'Q' : printed.replace(/O/g, '0').replace(/[Il]/g, '1').replace(' ', '');
  if (isGs1(identifier) && identifierAt(identifier)?.identifier !== identifier) return undefined;
  return { ...meaningOf(identifier), end: from + match[0].length };
}

/** The identifier that a barcode, or the line printed under it, may start with. */
export function leadingIdentifier(text: string): Identifier | undefined {
  const [identifier] =
    /^(30P|1[PTSVK]|1[04]D|9D|4L|2L|[34]S|[1-6]?J|[PQSKV]|10|21|24[01]|3[07])/.exec(text) ?? [];
  return identifier ? meaningOf(identifier) : undefined;
}
