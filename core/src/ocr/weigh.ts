import { agree } from './agreement';
import { hasStraySmallLetter, keyOf, shapeOf, TWINS } from './characters';
import { likenessTo, listedAs, plausibilityOf, type Plausibility } from './plausibility';
import { repairsOf } from './repairs';
import {
  likeliest,
  pool,
  ranked,
  spell,
  spellings,
  withoutSpaces,
  type Candidate,
  type Evidence,
} from './slots';
import type { Field, ReadContext, Slot } from './types';

/** One text that a value may be. */
export interface Option extends Candidate, Omit<Plausibility, 'odds'> {
  key: string;
  /** The known code that it is. */
  listed: string | undefined;
  /** How well the picture fits it. `merit` adds how likely it is to be printed, and `weight` whether it is known. */
  seen: number;
  merit: number;
}

export interface Weighing {
  chosen: Option;
  /** Heaviest first. */
  rivals: Option[];
  /** The weight of all options, and of the texts that no read hinted at. */
  total: number;
}

/** How much likelier a known code is than an unknown one that looks like it. */
const LISTED_ODDS = 30;
const TOLD_APART = 0.02;

/** The chance that the truth is a text that no read hinted at. */
function unforeseen(reads: readonly Evidence[], fit: number): number {
  if (reads[0]!.measured) return (0.004 + 0.1 * (1 - fit)) / reads.length;
  return reads.length === 1 ? 0.6 : 0.04 / reads.length;
}

/**
 * Without probabilities, an O or an I is always in doubt. But when every look gives both twins in the same places,
 * the engine sees a difference between them in this print. One O beside a run of zeros shows nothing of the kind.
 */
function withTwinsToldApart(slots: readonly Slot[], reads: readonly Evidence[]): readonly Slot[] {
  const code = spell(reads[0]!);
  if (reads[0]!.measured || !agree(reads) || /O00|0O0|00O/.test(code)) return slots;
  return slots.map((slot) => {
    const own = likeliest(slot);
    const twin = TWINS[own];
    if (!twin || !code.includes(twin)) return slot;
    const doubt = slot[twin] ?? 0;
    return { ...slot, [own]: slot[own]! + (1 - TOLD_APART) * doubt, [twin]: TOLD_APART * doubt };
  });
}

function candidatesOf(reads: readonly Evidence[], field: Field): Candidate[] {
  const texts = spellings(withTwinsToldApart(pool(reads.map(withoutSpaces)), reads));
  return ranked([...texts, ...texts.slice(0, 4).flatMap((text) => repairsOf(text, field))]);
}

/** No guess makes or unmakes a known code. The one exception is a barcode's number, read as no number of its length. */
function choose(options: Option[]): Option {
  const asRead = options[0]!;
  const mayReplace = ({ key, listed, vouchedBy }: Option): boolean =>
    !asRead.listed &&
    key !== '' &&
    (!asRead.vouchedBy || vouchedBy === asRead.vouchedBy) &&
    (!listed || (!!vouchedBy && key.length >= 12 && shapeOf(key) !== shapeOf(asRead.key)));
  const [first = asRead, second] = options
    .filter((option) => option === asRead || mayReplace(option))
    .sort((a, b) => b.merit - a.merit);
  const twoRepairsFit =
    !asRead.vouchedBy && first.vouchedBy && second?.vouchedBy && second.merit > first.merit / 2;
  return twoRepairsFit ? asRead : first;
}

export function weigh(reads: readonly Evidence[], field: Field, context: ReadContext): Weighing {
  const candidates = candidatesOf(reads, field);
  const likeness = likenessTo((field === 'serial' && context.otherSerials) || [], keyOf(candidates[0]!.text));
  const printed = reads.map(spell);
  const options = candidates.map(({ text, weight: seen }): Option => {
    const key = keyOf(text);
    // A known code may have spaces in it, which the candidates have lost.
    const listed = listedAs(printed.find((read) => keyOf(read) === key) ?? key, field, context);
    const { odds, ...checks } = plausibilityOf(key, field);
    const merit = seen * odds * likeness(key) * (hasStraySmallLetter(text) ? 0.2 : 1);
    return {
      ...checks,
      key,
      text: listed ?? text,
      listed,
      seen,
      merit,
      weight: listed ? merit * LISTED_ODDS : merit,
    };
  });
  const chosen = choose(options);
  const isBacked = chosen.vouchedBy || chosen.listed;
  // One wrong text in ten passes a check digit, or is a neighbour in the catalogue.
  const unknown =
    unforeseen(reads, options[0]!.seen) *
    options[0]!.seen *
    (chosen.weight / chosen.seen) *
    (isBacked ? 0.1 : 1);
  return {
    chosen,
    rivals: options.filter((option) => option !== chosen && option.key).sort((a, b) => b.weight - a.weight),
    total: options.reduce((sum, { weight }) => sum + weight, unknown),
  };
}
