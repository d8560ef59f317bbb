import { knownCode } from './catalogue';
import { countOf, keyOf, shapeOf } from './characters';
import { formatsShapedLike } from './formats';
import type { Field, ReadContext } from './types';

/** What speaks for a code apart from the picture. */
export interface Plausibility {
  /** How much likelier it is to be printed than just any string. */
  odds: number;
  vouchedBy: string | null;
  /** It has the shape of a format, and a wrong check digit. */
  broken: boolean;
}

const RECENT_SERIALS = 30;
/** A serial that strays from the others' shape in more places is of another series. */
const MAX_STRAYS = 3;

/** Many codes are a number, alone or after a few letters. In the others, letters and digits come in runs, with few other marks. */
function naturalness(key: string): number {
  if (/^\d+$/.test(key)) return 5;
  if (/^[A-HJ-NP-Z]{1,4}-?\d{5,}$/.test(key)) return 3;
  return (
    0.8 ** countOf(key, /\d(?=[A-Z])|[A-Z](?=\d)/g) *
    0.75 ** countOf(key, /\d[OI]|[OI](?=\d)/g) *
    0.02 ** countOf(key, /[^A-Z\d./_-]|^[./_-]|[./_-](?![A-Z\d])/g)
  );
}

/** Gives the odds by which a reading fits the item's other serials better than the text that was `read`. */
export function likenessTo(others: readonly string[], read: string): (key: string) => number {
  const recent = others.slice(-RECENT_SERIALS).map(keyOf);
  const peersOf = ({ length }: string): string[] => recent.filter((other) => other.length === length);
  const peers = peersOf(read);
  const shapes = [...new Set(peers.map(shapeOf))];
  const constant = [...read].map((_, at) => peers.every((peer) => peer[at] === peers[0]![at]));
  const strays = (text: string): number =>
    [...shapeOf(text)].reduce((sum, kind, at) => {
      if (shapes.every((shape) => shape[at] !== kind)) return sum + 1;
      return kind === 'A' && constant[at] && text[at] !== peers[0]![at] ? sum + 0.5 : sum;
    }, 0);
  const asRead = strays(read);
  const isKin = (peer: string): boolean =>
    3 * [...read].filter((character, at) => character === peer[at]).length >= read.length;
  // Serials that mix letters and digits at random have no shape to go by.
  const isSeries = peers.some(isKin) && shapes.length <= Math.ceil(peers.length / 2) && asRead <= MAX_STRAYS;
  return (key) => {
    if (key.length !== read.length)
      return Math.min(5, 1 + peersOf(key).length) / Math.min(5, 1 + peers.length);
    return isSeries ? Math.min(80, 20 * peers.length) ** (asRead - strays(key)) : 1;
  };
}

export function plausibilityOf(key: string, field: Field): Plausibility {
  if (field === 'quantity') {
    const isNumber = /^\d+([.,']\d+)*$/.test(key);
    return { odds: /^[\d.,'-]+$/.test(key) ? 1 : 0.001, vouchedBy: null, broken: !isNumber };
  }
  const formats = formatsShapedLike(key, field);
  const format = formats.find((shaped) => shaped.holds(key));
  const isUsual = formats.some(({ distinctive, usual }) => distinctive && (usual?.test(key) ?? true));
  // Other numbers have the length of a GTIN or an IMEI too, so passing counts for less where the shape is common.
  const odds = isUsual ? (format ? 6000 : 20) : naturalness(key) * (format ? 40 : 1);
  return {
    odds,
    vouchedBy: format ? `${format.name} check digit` : null,
    broken: !format && formats.length > 0,
  };
}

/** The known code that a text is, for a field that has known codes. */
export function listedAs(text: string, field: Field, context: ReadContext): string | undefined {
  return isListable(field) ? knownCode(text, context) : undefined;
}

export const isListable = (field: Field): boolean =>
  field === 'sku' || field === 'location' || field === 'destination';
