import { hasStraySmallLetter, keyOf, shapeOf, twinsOf } from './characters';
import { likenessTo, listedAs, plausibilityOf, type Plausibility } from './plausibility';
import { repairsOf } from './repairs';
import { pool, ranked, spell, spellings, withoutSpaces, type Candidate, type Evidence } from './slots';
import type { Field, ReadContext } from './types';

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
  /** The chosen text with an O or I for a digit, or the reverse, where nothing but the picture tells them apart. */
  openTwins: string[];
}

/** How much likelier a known code is than an unknown one that looks like it. */
const LISTED_ODDS = 30;

/** The chance that the truth is a text that no read hinted at. */
function unforeseen(reads: readonly Evidence[], likeliest: number): number {
  if (reads[0]!.measured) return (0.004 + 0.1 * (1 - likeliest)) / reads.length;
  return reads.length === 1 ? 0.6 : 0.04 / reads.length;
}

function candidatesOf(reads: readonly Evidence[], field: Field): Candidate[] {
  const texts = spellings(pool(reads.map(withoutSpaces)));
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
  const twins = isBacked || !/[A-Z]/.test(chosen.key) ? [] : twinsOf(chosen.text, /[0O]|(?<=\d)I|I(?=\d)/g);
  return {
    chosen,
    rivals: options.filter((option) => option !== chosen && option.key).sort((a, b) => b.weight - a.weight),
    total: options.reduce((sum, { weight }) => sum + weight, unknown),
    openTwins: twins.filter((twin) => likeness(keyOf(twin)) >= likeness(chosen.key)),
  };
}
