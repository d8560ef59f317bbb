import { z } from 'zod';
import { codeKey } from '../model/fields';
import type { Lot } from '../model/line';
import { mergeLots } from '../task/lots';

export const lotMarkSchema = z.object({ lot: z.string().optional(), expiry: z.string().optional() });
/** A lot, an expiry, both or neither. */
export type LotMark = z.infer<typeof lotMarkSchema>;

export const unitsSchema = lotMarkSchema.extend({
  quantity: z.int(),
  serial: z.string().optional(),
  container: z.string().optional(),
});
/** Units that were counted together. With a serial, there is exactly one. */
export type Units = z.infer<typeof unitsSchema>;

/**
 * What was counted on a line, oldest first. The quantity, serials and lots are all read from it,
 * so they cannot disagree.
 */
export type Tally = Units[];

export interface Totals {
  quantity: number;
  serials: string[];
  lots: Lot[];
  containers: string[];
}

export function quantityOf(tally: Tally): number {
  return tally.reduce((sum, { quantity }) => sum + quantity, 0);
}

export function totalsOf(tally: Tally): Totals {
  return {
    quantity: quantityOf(tally),
    serials: tally.flatMap(({ serial }) => serial ?? []),
    lots: mergeLots(tally.map(({ lot = '', expiry = null, quantity }) => ({ lot, expiry, quantity }))),
    containers: tally.flatMap(({ container }) => container ?? []),
  };
}

/** Only the values that are present, so that spreading a mark blanks nothing. */
export function lotMarkOf({ lot, expiry }: { lot?: string; expiry?: string | null }): LotMark {
  return { ...(lot && { lot }), ...(expiry && { expiry }) };
}

export function isMarked({ lot, expiry }: LotMark): boolean {
  return Boolean(lot || expiry);
}

export function isSameLot(a: LotMark, b: LotMark): boolean {
  return codeKey(a.lot ?? '') === codeKey(b.lot ?? '') && a.expiry === b.expiry;
}

export function add(tally: Tally, units: Units): Tally {
  const { quantity, serial, container } = units;
  if (serial && quantity > 1) {
    return [...tally, { ...units, quantity: 1 }, { ...lotMarkOf(units), quantity: quantity - 1 }];
  }
  if (serial || container) return [...tally, units];
  if (quantity === 0) return tally;
  const last = tally.at(-1);
  return last && !last.serial && isSameLot(last, units)
    ? [...tally.slice(0, -1), { ...last, quantity: last.quantity + quantity }]
    : [...tally, units];
}

/** The oldest units, and the rest. A container stays with its oldest unit. */
export function split(tally: Tally, quantity: number): [Tally, Tally] {
  const [first, rest]: [Tally, Tally] = [[], []];
  let room = quantity;
  for (const units of tally) {
    if (room <= 0) rest.push(units);
    else first.push(units.quantity > room ? { ...units, quantity: room } : units);
    if (room > 0 && units.quantity > room)
      rest.push({ ...lotMarkOf(units), quantity: units.quantity - room });
    room -= units.quantity;
  }
  return [first, rest];
}

/**
 * Gives values to counted units, up to `most` of those that `fits` picks.
 * The second result is the number of units that got them.
 */
export function mark(
  tally: Tally,
  values: Omit<Units, 'quantity'>,
  most: number,
  fits: (units: Units) => boolean,
): [Tally, number] {
  let marked = 0;
  const result = tally.flatMap((units) => {
    if (units.quantity === 0 || !fits(units)) return units;
    const [taken, rest] = split([units], most - marked);
    marked += quantityOf(taken);
    return [...taken.map((part) => ({ ...part, ...values })), ...rest];
  });
  return [result, marked];
}

/** Whether the units say nothing against a lot and an expiry. */
export function agrees(units: LotMark, lotMark: LotMark): boolean {
  return isSameLot({ ...lotMarkOf(lotMark), ...lotMarkOf(units) }, { ...units, ...lotMarkOf(lotMark) });
}

/** Gives a lot or an expiry to units that lack it. An expiry alone goes to one lot only: the newest. */
export function markLot(tally: Tally, lotMark: LotMark, most: number = Infinity): [Tally, number] {
  const values = lotMarkOf(lotMark);
  const lacking = tally.filter(
    (units) => units.quantity > 0 && agrees(units, values) && !isSameLot(units, { ...units, ...values }),
  );
  const model = lacking.findLast(isMarked) ?? lacking.at(-1);
  return model ? mark(tally, values, most, (units) => isSameLot(units, model)) : [tally, 0];
}
