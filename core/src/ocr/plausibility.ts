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

/** Letters and digits come in runs, and few other marks come at all. */
function naturalness(key: string): number {
  return (
    0.7 ** countOf(key, /\d(?=[A-Z])|[A-Z](?=\d)/g) *
    0.8 ** countOf(key, /[OI]/g) *
    0.02 ** countOf(key, /[^A-Z\d./_-]|^[./_-]|[./_-](?![A-Z\d])/g)
  );
}

/** Serials of one item share a shape, and mostly a start. */
function likeness(key: string, others: readonly string[]): number {
  const peers = others
    .slice(-RECENT_SERIALS)
    .map(keyOf)
    .filter((other) => other.length === key.length);
  if (peers.length === 0) return 1;
  const shapes = peers.map(shapeOf);
  const strays = [...shapeOf(key)].filter((kind, at) => shapes.every((shape) => shape[at] !== kind)).length;
  // Serials that mix letters and digits at random have no shape to go by.
  const regular = new Set(shapes).size <= Math.ceil(peers.length / 2);
  const strength = regular ? Math.min(60, 12 * peers.length) : 1.5;
  return strength ** Math.max(0, 3 - strays);
}

export function plausibilityOf(key: string, field: Field, { otherSerials = [] }: ReadContext): Plausibility {
  if (field === 'quantity') {
    const whole = /^\d+$/.test(key);
    return { odds: whole ? 1 : 0.001, vouchedBy: null, broken: !whole };
  }
  const formats = formatsShapedLike(key, field);
  const format = formats.find((shaped) => shaped.holds(key));
  const distinctive = formats.some((shaped) => shaped.distinctive);
  const odds =
    (distinctive ? 20 : naturalness(key)) *
    (format ? 300 : 1) *
    (field === 'serial' ? likeness(key, otherSerials) : 1);
  return {
    odds,
    vouchedBy: format ? `${format.name} check digit` : null,
    broken: !format && formats.length > 0,
  };
}

/** The known code with this key, for a field that has known codes. */
export function listedAs(key: string, field: Field, context: ReadContext): string | undefined {
  return isListable(field) ? knownCode(key, context) : undefined;
}

export const isListable = (field: Field): boolean =>
  field === 'sku' || field === 'location' || field === 'destination';
