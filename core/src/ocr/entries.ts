import type { Topic } from './captions';
import { knownCode } from './catalogue';
import { keyOf, substanceOf } from './characters';
import { checkDigitOf } from './formats';
import { below, rightOf } from './layout';
import type { Cell } from './look';
import { looksLikeCode, phrasesOf, type Phrase } from './phrases';
import type { ReadContext } from './types';

/** A phrase, with what its own caption or one nearby says that its value is. */
export interface Entry extends Phrase {
  topic?: Topic;
}

/** How far under a caption its value may stand, in heights. A barcode often lies between them. */
const CAPTION_REACH = 5;
const LIST_REACH = 3;

function suits(entry: Entry | undefined, topic: Topic): entry is Entry & { value: Cell } {
  if (!entry?.value || entry.topic) return false;
  const { text } = entry.value;
  if (topic === 'quantity')
    return (
      /^[\dOIlSBZ][\dOIlSBZ,. ]{0,6}( ?[A-Za-z]{2,6})?$/.test(text) && (/\d/.test(text) || text.length <= 2)
    );
  return topic === 'other' || (looksLikeCode(text) && substanceOf(text) >= 2);
}

/** One caption can head a list of serials, across or down. */
function followList(from: Entry & { value: Cell }, entries: Entry[]): void {
  const length = substanceOf(from.value.text);
  for (const next of [rightOf(from, entries, 1.5), below(from, entries, LIST_REACH)]) {
    if (
      !suits(next, 'serial') ||
      !/\d/.test(next.value.text) ||
      /[a-z]{3}/.test(next.value.text) !== /[a-z]{3}/.test(from.value.text)
    )
      continue;
    // Text with spaces in it is rarely a serial, so it must match in length.
    const leeway = next.value.text.includes(' ') ? 0 : 0.7;
    if (Math.abs(Math.log(substanceOf(next.value.text) / length)) > leeway) continue;
    next.topic = 'serial';
    followList(next, entries);
  }
}

/** Finds the captions among cells in reading order, and gives each the value after it, beside it or under it. */
export function entriesOf(cells: readonly Cell[], context: ReadContext): Entry[] {
  const isWhole = (text: string): boolean =>
    !!(knownCode(keyOf(text), context) ?? checkDigitOf(keyOf(text), 'tracking')?.distinctive);
  const entries: Entry[] = cells
    .flatMap((cell) => phrasesOf(cell, isWhole))
    .map((phrase) => ({ ...phrase, topic: phrase.caption?.topic }));

  const captions = entries.filter(({ value }) => !value);
  const under = (caption: Entry): Entry | undefined => below(caption, entries, CAPTION_REACH);
  for (const caption of captions) {
    const topic = caption.topic!;
    const beside = rightOf(caption, entries);
    // In two columns, what stands beside a caption may be unrelated to it.
    const isFar = beside !== rightOf(caption, entries, 6);
    const value = (isFar ? [under(caption), beside] : [beside, under(caption)]).find((entry) =>
      suits(entry, topic),
    );
    if (value) value.topic = topic;
  }
  for (const entry of entries)
    if (entry.topic === 'serial' && entry.value && !entry.caption?.ai)
      followList({ ...entry, value: entry.value }, entries);
  return entries;
}
