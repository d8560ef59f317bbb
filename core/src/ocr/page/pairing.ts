import { substanceOf } from '../characters';
import { centreOf, directionOf, distance, dot, downFrom, heightOf, mapQuad, minus } from '../geometry';
import { below, rightOf } from '../layout';
import type { ReadContext } from '../types';
import { announced, isBare, type Entry } from './phrases';
import { looksLikeCode } from './shapes';
import { isLabelField } from './types';

/** How far under a caption its value may stand, in heights. A barcode often lies between them. */
const CAPTION_REACH = 9;
/** A value that is further from its caption than this cost is suggested, but not ticked. */
const NEAR = 3.2;
const LIST_REACH = 3;

interface Pair {
  caption: Entry;
  value: Entry;
  cost: number;
}

/** The entries beside and under a caption that has no value in its own line. */
function pairsFor(caption: Entry, entries: readonly Entry[]): Pair[] {
  const { quad } = caption;
  const unit = (other: Entry): number => Math.max(heightOf(quad), heightOf(other.quad));
  const pairs: Pair[] = [];
  const beside = rightOf(caption, entries);
  if (beside) {
    const gap = distance(quad[1], beside.quad[0]) / unit(beside);
    pairs.push({
      caption,
      value: beside,
      cost: 0.4 + gap * (caption.caption!.text.endsWith(':') ? 0.07 : 0.14),
    });
  }
  // Values that are stamped onto a printed form often miss their captions' lines.
  for (const shift of isLabelField(caption.topic) ? [0.7, -0.7] : []) {
    const down = downFrom(directionOf(quad));
    const moved = mapQuad(quad, ({ x, y }) => ({
      x: x + shift * heightOf(quad) * down.x,
      y: y + shift * heightOf(quad) * down.y,
    }));
    const value = rightOf({ quad: moved }, entries, 4);
    if (value && !beside) pairs.push({ caption, value, cost: NEAR - shift });
  }
  const next = below(caption, entries, CAPTION_REACH);
  // A caption may have a second line, in another language.
  const isSecondLine =
    next && (next.value ? isBare(next) && !/\d/.test(next.value.text) : next.topic === caption.topic);
  for (const under of [next, isSecondLine ? below(next, entries, LIST_REACH) : undefined]) {
    if (!under) continue;
    const drop = dot(minus(centreOf(under.quad), centreOf(quad)), downFrom(directionOf(quad))) / unit(under);
    pairs.push({ caption, value: under, cost: 0.6 + 0.5 * drop + (under === next ? 0 : 2) });
  }
  return isLabelField(caption.topic)
    ? pairs
    : pairs.map((pair) => ({ ...pair, cost: pair.cost + 0.3 })).filter(({ cost }) => cost < 2);
}

/** Gives each lone caption the value beside or under it. The closest pairs of the page are made first. */
export function pairCaptions(entries: readonly Entry[], context: ReadContext): Entry[] {
  const pairs = entries
    .filter(({ value, row }) => !value && row === undefined)
    .flatMap((caption) => pairsFor(caption, entries))
    .sort((a, b) => a.cost - b.cost);
  const served = new Set<Entry>();
  const taken = new Map<Entry, Entry[]>();
  for (const { caption, value, cost } of pairs) {
    if (served.has(caption) || taken.has(value)) continue;
    // "Quantity" over "(30) 12" has found its value, which needs no second caption.
    if (value.value && value.topic && value.topic === caption.topic) served.add(caption);
    const found = isBare(value) ? announced(value.value, caption.caption!, context) : [];
    if (!found[0]) continue;
    // A number that starts a line of words, such as a street's, is not what the caption announces.
    const isPart =
      isLabelField(caption.topic) && found.some((rest) => isBare(rest) && substanceOf(rest.value.text) > 6);
    if (isPart && cost > NEAR) continue;
    const vague = found[0].vague || caption.vague || isPart || cost > NEAR;
    served.add(caption);
    taken.set(
      value,
      found.with(0, { ...found[0], vague }).map((entry) => ({ ...value, ...entry })),
    );
  }
  return entries.flatMap((entry) => taken.get(entry) ?? entry);
}

/** One caption can head a list of serials, across or down. */
export function followLists(entries: readonly Entry[]): Entry[] {
  const followed = entries.map((entry) => ({ ...entry }));
  const heads = followed.filter(
    ({ topic, value, caption }) =>
      (topic === 'serial' || topic === 'imei') && value && caption?.identifier !== '21',
  );
  for (const from of heads) {
    const { text } = from.value!;
    for (const next of [rightOf(from, followed, from.listed ? 8 : 1.5), below(from, followed, LIST_REACH)]) {
      if (!isBare(next) || !looksLikeCode(next.value.text) || !/\d/.test(next.value.text)) continue;
      if (/[a-z]{3}/.test(next.value.text) !== /[a-z]{3}/.test(text)) continue;
      const stretch = Math.abs(Math.log(substanceOf(next.value.text) / substanceOf(text)));
      // Under "S/N: 4471" may stand any code, so there it must match in length, as must text with spaces in it.
      const isInline = distance(from.quad[0], from.value!.quad[0]) > 1;
      if (stretch > (isInline || next.value.text.includes(' ') ? 0 : 0.7)) continue;
      from.listed = true;
      heads.push(
        Object.assign(next, { caption: from.caption, topic: from.topic, vague: from.vague, listed: true }),
      );
    }
  }
  return followed;
}
