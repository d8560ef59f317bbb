import { alignTexts } from './align';
import { nearMatchOf, neighboursOf } from './catalogue';
import { keyOf, withDigitTwins } from './characters';
import { isListable } from './plausibility';
import type { Evidence } from './slots';
import type { Field, ReadContext, Reading } from './types';
import { weigh, type Weighing } from './weigh';

/** The share of the weight that a confident reading holds. */
const CONFIDENT = 0.92;
/** Another reading with this share of the weight makes the places where it differs doubtful. */
const DOUBT = 0.015;
/** Another known code is offered only if the picture fits it at least this well, against the text as read. */
const RESEMBLANCE = 0.008;

function doubtfulPlaces(text: string, rivals: readonly string[]): number[] {
  const places = new Set<number>();
  for (const rival of rivals) {
    let at = 0;
    for (const [own, other] of alignTexts(text.toUpperCase(), rival.toUpperCase())) {
      if (own !== other && own !== ' ') places.add(Math.min(at, text.length - 1));
      if (own) at++;
    }
  }
  return [...places];
}

/** What is left of a code without the differences that an engine overlooks however sharp the print is. */
const skeletonOf = (code: string): string =>
  keyOf(code)
    .replace(/[^A-Z\d]/g, '')
    .replace(/(.)\1+/g, '$1');

interface KnownRivals {
  /** No picture of this frame rules them out: they differ only in twins, or past its edge. */
  hidden: string[];
  /** Those, and the ones that this picture resembles. A code that clearly differs is not one, however close. */
  offered: string[];
}

/** The other known codes that the print may really be. */
function knownRivals({ chosen, rivals }: Weighing, neighbours: string[], { cut }: Evidence): KnownRivals {
  const { key } = chosen;
  const isHidden = (other: string): boolean =>
    withDigitTwins(other) === withDigitTwins(key) ||
    (!!cut?.end && other.startsWith(key.slice(0, -1))) ||
    (!!cut?.start && other.endsWith(key.slice(1)));
  const hidden = [...neighbours, ...rivals.flatMap(({ listed }) => listed ?? [])].filter((code) =>
    isHidden(keyOf(code)),
  );
  const alike = rivals
    .filter(({ listed, seen }) => listed && seen > RESEMBLANCE * chosen.seen)
    .map(({ text }) => text);
  const slips = chosen.listed ? [] : neighbours.filter((code) => skeletonOf(code) === skeletonOf(key));
  return { hidden, offered: [...new Set([...alike, ...hidden, ...slips])] };
}

/** Weighs what one or more reads of a value saw against what its field is likely to hold. */
export function judge(reads: readonly Evidence[], field: Field, context: ReadContext): Reading {
  const weighing = weigh(reads, field, context);
  const { chosen, rivals, total } = weighing;
  const { cut } = reads[0]!;
  const neighbours = isListable(field) ? neighboursOf(chosen.key, context) : [];
  const known = knownRivals(weighing, neighbours, reads[0]!);
  const cutPlaces = [...(cut?.start ? [0] : []), ...(cut?.end ? [chosen.text.length - 1] : [])];
  const isAmbiguous = known.hidden.length > 0 || cutPlaces.length > 0;
  const isSuspect = !chosen.listed && (neighbours.length > 0 || chosen.broken);
  const confident = !isAmbiguous && !isSuspect && chosen.weight >= CONFIDENT * total;

  const above = (share: number): string[] =>
    rivals
      .filter(
        ({ weight, listed, text }) => weight > share * total && (!listed || known.offered.includes(text)),
      )
      .map(({ text }) => text);
  const likely = above(DOUBT);
  const others = [...new Set([...likely, ...known.offered, ...above(1e-4)])];
  const badge = field === 'sku' ? 'Known item' : 'Known location';
  const places = [...doubtfulPlaces(chosen.text, [...likely, ...known.hidden]), ...cutPlaces];
  return {
    text: chosen.text,
    confident,
    doubtful: confident ? [] : [...new Set(places)].sort((a, b) => a - b),
    alternatives: (confident ? likely : others).slice(0, 3),
    vouchedBy: isAmbiguous ? null : (chosen.vouchedBy ?? (chosen.listed ? badge : null)),
    nearMatch: confident ? null : nearMatchOf(chosen.key, known.offered, context),
  };
}
