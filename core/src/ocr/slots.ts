import { align } from './align';
import { keyOf, LOOK_ALIKES } from './characters';
import type { Slot, TextBox } from './types';

/** One read of some text, as what each of its places may hold. */
export interface Evidence {
  slots: readonly Slot[];
  /** True when the probabilities are the engine's own, and not only our table of look-alikes. */
  measured: boolean;
  /** The ends at which the text runs up to the edge of the picture, and so may go on outside it. */
  cut?: { start: boolean; end: boolean };
  /** The printed line that it is a part of, and how many of that line's characters come before it. */
  line?: Evidence & Pick<TextBox, 'text' | 'quad'>;
  offset?: number;
}

export interface Candidate {
  text: string;
  weight: number;
}

const NOTHING: Slot = { '': 1 };
/** An engine can be sure and wrong, so look-alikes keep this share of their usual odds. */
const DISTRUST = 0.03;
/** Its probabilities are raised to this power, since it is too sure of a typeface that it has not met. */
const TEMPER = 0.8;
/** What one read grants a character that only another read saw. */
const UNSEEN = 0.0005;
const BEAM = 32;
const NEGLIGIBLE = 1e-5;

export function likeliest(slot: Slot): string {
  return Object.keys(slot).reduce((best, other) => (slot[other]! > slot[best]! ? other : best));
}

export const spell = ({ slots }: Evidence): string => slots.map(likeliest).join('');

/** Sums the weights by character, under the likelier of its cases, and scales them to 1. */
function toSlot(weights: (readonly [string, number])[]): Slot {
  const total = weights.reduce((sum, [, weight]) => sum + weight, 0);
  const slot: Record<string, number> = {};
  for (const [character, weight] of weights.sort((a, b) => b[1] - a[1])) {
    const name = [character.toUpperCase(), character.toLowerCase()].find((form) => form in slot) ?? character;
    slot[name] = (slot[name] ?? 0) + weight / total;
  }
  return slot;
}

export function evidenceOf({ text, slots }: Pick<TextBox, 'text' | 'slots'>): Evidence {
  const withLookAlikes = (slot: Slot): Slot =>
    toSlot([
      ...Object.entries(slot).map(([character, p]) => [character, p ** TEMPER] as const),
      ...Object.entries(LOOK_ALIKES[likeliest(slot)] ?? {}).map(
        ([other, odds]) => [other, slots ? odds * DISTRUST : odds] as const,
      ),
    ]);
  return {
    slots: (slots ?? [...text].map((character) => ({ [character]: 1 }))).map(withLookAlikes),
    measured: !!slots,
  };
}

/** The part that spells the characters `from` up to `to` of its text. */
export function slice(evidence: Evidence, from: number, to: number): Evidence {
  let end = 0;
  const slots = evidence.slots.filter((slot) => {
    const start = end;
    end += likeliest(slot).length;
    return start >= from && end <= to;
  });
  const { cut, offset = 0 } = evidence;
  return {
    ...evidence,
    slots,
    offset: offset + from,
    cut: cut && { start: cut.start && from === 0, end: cut.end && to >= end },
  };
}

export function withoutSpaces(evidence: Evidence): Evidence {
  const slots = evidence.slots
    .map((slot) => toSlot(Object.entries(slot).map(([character, p]) => [character.trim(), p])))
    .filter((slot) => (slot[''] ?? 0) < 0.999);
  return { ...evidence, slots };
}

function mismatch(a: Slot = NOTHING, b: Slot = NOTHING): number {
  let shared = 0;
  for (const character in a) shared += Math.sqrt(a[character]! * (b[character] ?? 0));
  return 1.001 - shared;
}

/** What several reads say together. They share one picture and one engine, so each further read counts for less. */
export function pool(reads: readonly Evidence[]): readonly Slot[] {
  if (reads.length === 1) return reads[0]!.slots;
  const merge = (column: Slot[], power: number): Slot => {
    const chance = (slot: Slot, character: string): number =>
      Math.max(UNSEEN, slot[character.toUpperCase()] ?? slot[character.toLowerCase()] ?? 0);
    const characters = Object.keys(toSlot(column.flatMap((slot) => Object.entries(slot))));
    return toSlot(
      characters.map((character) => [
        character,
        column.reduce((p, slot) => p * chance(slot, character), 1) ** power,
      ]),
    );
  };
  let columns: Slot[][] = [];
  reads.forEach(({ slots }, count) => {
    const means = columns.map((column) => merge(column, 1 / count));
    const earlier = columns.values();
    columns = align(means, slots, mismatch).map(([mean, slot = NOTHING]) => [
      ...(mean ? earlier.next().value! : Array<Slot>(count).fill(NOTHING)),
      slot,
    ]);
  });
  return columns.map((column) => {
    const mean = toSlot(column.flatMap((slot) => Object.entries(slot)));
    const product = merge(column, reads.length ** (reads[0]!.measured ? -0.9 : -0.5));
    // A read that was outvoted still leaves a doubt.
    const outvoted = column
      .map(likeliest)
      .map((character) => [character, 0.3 * (mean[character] ?? 0)] as const);
    return new Set(column.map(likeliest)).size > 1
      ? toSlot([...Object.entries(product), ...outvoted])
      : product;
  });
}

/** Joins the candidates that are the same code, and puts the heaviest first. */
export function ranked(candidates: readonly Candidate[]): Candidate[] {
  const byKey = new Map<string, Candidate>();
  for (const { text, weight } of candidates) {
    const known = byKey.get(keyOf(text));
    if (known) known.weight += weight;
    else byKey.set(keyOf(text), { text, weight });
  }
  return [...byKey.values()].sort((a, b) => b.weight - a.weight);
}

/** The likeliest whole texts, each with its probability. */
export function spellings(slots: readonly Slot[]): Candidate[] {
  let beam: Candidate[] = [{ text: '', weight: 1 }];
  for (const slot of slots) {
    const longer = Object.entries(slot).flatMap(([character, p]) =>
      beam.map(({ text, weight }) => ({ text: text + character, weight: weight * p })),
    );
    const least = beam[0]!.weight * slot[likeliest(slot)]! * NEGLIGIBLE;
    beam = longer
      .filter(({ weight }) => weight >= least)
      .sort((a, b) => b.weight - a.weight)
      .slice(0, BEAM);
  }
  return ranked(beam);
}
