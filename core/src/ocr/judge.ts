import { alignTexts } from './align';
import { nearMatchOf, neighboursOf } from './catalogue';
import { keyOf, shapeOf, withLikelyCase } from './characters';
import { isListable, likenessTo, listedAs, plausibilityOf } from './plausibility';
import { repairsOf } from './repairs';
import { pool, ranked, spellings, withoutSpaces, type Candidate, type Evidence } from './slots';
import type { Field, ReadContext, Reading } from './types';

const CONFIDENT = 0.95;
/** How much likelier a known code is than an unknown one that looks like it. */
const LISTED_ODDS = 30;

/** Another reading with this share of the weight makes the places where it differs doubtful. */
const DOUBT = 0.015;

/** The chance that the truth is a text that no read hinted at. */
function unforeseen(reads: readonly Evidence[], likeliest: number): number {
  if (reads[0]!.measured) return (0.004 + 0.1 * (1 - likeliest)) / reads.length;
  return reads.length === 1 ? 0.6 : 0.04 / reads.length;
}

function candidatesOf(reads: readonly Evidence[], field: Field): Candidate[] {
  const texts = spellings(pool(reads.map(withoutSpaces)));
  return ranked([...texts, ...texts.slice(0, 4).flatMap((text) => repairsOf(text, field))]);
}

const TWINS: Record<string, string> = { '0': 'O', O: '0', I: '1' };

/** A code that is not all digits, with one O, one 0, or one I beside a digit swapped for its twin. */
function twinsOf(text: string): string[] {
  if (!/[A-Z]/i.test(text)) return [];
  return [...text.matchAll(/[0O]|(?<=\d)I|I(?=\d)/g)].map(
    ({ 0: found, index }) => text.slice(0, index) + TWINS[found] + text.slice(index + 1),
  );
}

function doubtfulPlaces(text: string, rivals: readonly string[]): number[] {
  const places = new Set<number>();
  for (const rival of rivals) {
    let at = 0;
    for (const [own, other] of alignTexts(text.toUpperCase(), rival.toUpperCase())) {
      if (own !== other && own !== ' ') places.add(Math.min(at, text.length - 1));
      if (own) at++;
    }
  }
  return [...places].sort((a, b) => a - b);
}

/** Weighs what one or more reads of a value saw against what its field is likely to hold. */
export function judge(reads: readonly Evidence[], field: Field, context: ReadContext): Reading {
  const candidates = candidatesOf(reads, field);
  const likeness = likenessTo((field === 'serial' && context.otherSerials) || [], keyOf(candidates[0]!.text));
  const options = candidates.map(({ text, weight: seen }) => {
    const key = keyOf(text);
    const listed = listedAs(key, field, context);
    const { odds, ...checks } = plausibilityOf(key, field);
    const merit = seen * odds * likeness(key);
    return {
      ...checks,
      key,
      text: listed ?? withLikelyCase(text),
      listed,
      seen,
      merit,
      weight: listed ? merit * LISTED_ODDS : merit,
    };
  });
  const asRead = options[0]!;

  // No guess makes or unmakes a known code. The one exception is a barcode's number, read as no number of its length.
  const mayReplace = ({ key, listed, vouchedBy }: typeof asRead): boolean =>
    !asRead.listed &&
    key !== '' &&
    (!asRead.vouchedBy || vouchedBy === asRead.vouchedBy) &&
    (!listed || (!!vouchedBy && key.length >= 12 && shapeOf(key) !== shapeOf(asRead.key)));
  const [first = asRead, second] = options
    .filter((option) => option === asRead || mayReplace(option))
    .sort((a, b) => b.merit - a.merit);
  const twoRepairsFit =
    !asRead.vouchedBy && first.vouchedBy && second?.vouchedBy && second.merit > first.merit / 2;
  const chosen = twoRepairsFit ? asRead : first;

  options.sort((a, b) => b.weight - a.weight);
  // One wrong text in ten passes a check digit, or is a neighbour in the catalogue.
  const filtered = chosen.vouchedBy || chosen.listed ? 0.1 : 1;
  const unknown = unforeseen(reads, asRead.seen) * asRead.seen * (chosen.weight / chosen.seen) * filtered;
  const total = options.reduce((sum, { weight }) => sum + weight, unknown);
  // One typeface's O or I is another's 0 or 1, so the picture alone never settles them.
  const twins =
    chosen.vouchedBy || chosen.listed
      ? []
      : twinsOf(chosen.text).filter((twin) => likeness(keyOf(twin)) >= likeness(chosen.key));
  const neighbours = isListable(field) && !chosen.listed ? neighboursOf(chosen.key, context) : [];
  const unsettled = twins.length > 0 || neighbours.length > 0 || (chosen.broken && !chosen.listed);
  const { cut } = reads[0]!;
  const cutPlaces = [...(cut?.start ? [0] : []), ...(cut?.end ? [chosen.text.length - 1] : [])];
  const confident = !unsettled && cutPlaces.length === 0 && chosen.weight >= CONFIDENT * total;

  const rivals = options.filter((option) => option !== chosen && option.key);
  const above = (share: number): string[] =>
    rivals.filter(({ weight }) => weight > share * total).map(({ text }) => text);
  const others = [
    ...new Set([...above(DOUBT), ...(neighbours.length <= 2 ? neighbours : []), ...above(1e-4), ...twins]),
  ];
  const known = field === 'sku' ? 'Known item' : 'Known location';
  return {
    text: chosen.text,
    confident,
    doubtful: confident
      ? []
      : [...new Set([...doubtfulPlaces(chosen.text, [...above(DOUBT), ...twins]), ...cutPlaces])],
    alternatives: (confident ? above(DOUBT) : others).slice(0, 3),
    vouchedBy: chosen.vouchedBy ?? (chosen.listed ? known : null),
    nearMatch: isListable(field) ? nearMatchOf(chosen.key, [...others, ...neighbours], context) : null,
  };
}
