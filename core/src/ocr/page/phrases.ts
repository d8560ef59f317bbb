import { knownCode } from '../catalogue';
import { keyOf, substanceOf } from '../characters';
import { checkDigitOf } from '../formats';
import type { Cell } from '../look';
import { partOfCell } from '../trim';
import type { Quad, ReadContext } from '../types';
import { findCaptions, type Caption } from './captions';
import { isGs1, leadingIdentifier } from './identifiers';
import { wordsOf } from './shapes';
import { listedCodes, valueSpans } from './value-spans';
import { WEIGHT, type Topic } from './vocabulary';

export interface PrintedCaption extends Omit<Caption, 'start' | 'end'> {
  text: string;
}

export const HEADER_ROW = -1;

/** A piece of a page: a caption, a value, or a value with the caption that announces it. */
export interface Entry {
  quad: Quad;
  /** The box of print that it was cut from. */
  cell?: Cell;
  caption?: PrintedCaption;
  value?: Cell;
  /** Mostly the caption's. A date after a lot is an expiry. */
  topic?: Topic;
  /** The layout leaves a doubt where the value ends, or that the caption is its own. */
  vague?: boolean;
  /** It is one of a list, in which a repeat is a duplicate and not a second print of one value. */
  listed?: boolean;
  /** The row of a table that it belongs to, counted over the page, or `HEADER_ROW`. */
  row?: number;
  /** The value as a barcode gives it. */
  decoded?: string;
  /** The print is so unlike its barcode that the barcode may be another value's. */
  disputed?: boolean;
  /** Only a barcode has it. */
  unprinted?: boolean;
}

export type ValueEntry = Entry & { value: Cell };

/** A value that no caption has claimed. */
export const isBare = (entry: Entry | undefined): entry is ValueEntry => !!entry?.value && !entry.caption;

function bareEntries(cell: Cell, from: number, to: number): Entry[] {
  const text = cell.text.slice(from, to);
  const codes = listedCodes(text);
  return (codes.length > 0 ? codes : wordsOf(text, /[^\s,;].*\S|\w/g))
    .filter(({ word }) => substanceOf(word) > 0)
    .map(({ start, end }) => partOfCell(cell, from + start, from + end))
    .map((value) => ({ quad: value.quad, value }));
}

/** A text as the value of a caption, then what is left of it. Empty when it holds no such value. */
export function announced(cell: Cell, caption: PrintedCaption, context: ReadContext): Entry[] {
  const spans = valueSpans(cell.text, caption.topic ?? 'other', context);
  const values = spans.map(({ start, end, topic, vague }): Entry => {
    const value = partOfCell(cell, start, end);
    return { quad: value.quad, caption, value, vague, topic: caption.topic && topic };
  });
  if (!spans[0]) return [];
  return [
    ...values,
    ...bareEntries(cell, 0, spans[0].start),
    ...bareEntries(cell, spans.at(-1)!.end, cell.text.length),
  ];
}

/** A code may have a caption's word in it: "BIN 12", "LOT: BB 2647". */
function captionsOutsideCodes(text: string, context: ReadContext): Caption[] {
  const isWhole = (rest: string): boolean =>
    !!(knownCode(rest, context) ?? checkDigitOf(keyOf(rest), 'tracking')?.distinctive);
  const captions = findCaptions(text);
  const inCode = captions.findIndex(
    ({ identifier }, at) => !identifier && isWhole(text.slice(captions[at - 1]?.end)),
  );
  return captions.slice(0, inCode < 0 ? undefined : inCode).filter(({ start, end }, at) => {
    const followsColon = captions[at - 1]?.end === start && /: *$/.test(text.slice(0, start));
    return !(followsColon && /^\w{1,3}[ .]*$/.test(text.slice(start, end)));
  });
}

function phrasesOf(cell: Cell, captions: Caption[], context: ReadContext): Entry[] {
  const { text } = cell;
  const captioned = captions.flatMap(({ start, end, ...meaning }, at): Entry[] => {
    const caption = { ...meaning, text: text.slice(start, end).trim() };
    const to = captions[at + 1]?.start ?? text.length;
    const [first, ...others] = announced(partOfCell(cell, end, to), caption, context);
    const { quad } = partOfCell(cell, start, end);
    if (first) return [{ ...first, quad: [quad[0], first.quad[1], first.quad[2], quad[3]] }, ...others];
    // A few more words are part of the caption, as in "Quantity per box". More of them make a sentence.
    const rest = text.slice(end, to);
    const isInitials = /^\w\w \p{L}{3}/u.test(text.slice(start, to)) && caption.text.length === 2;
    if (
      isInitials ||
      /\d/.test(rest) ||
      wordsOf(rest).length + (at === 0 && rest ? wordsOf(text.slice(0, start)).length : 0) > 3
    )
      return bareEntries(cell, start, to);
    const whole = partOfCell(cell, start, start + text.slice(start, to).trimEnd().length);
    return [
      {
        quad: whole.quad,
        caption: { ...caption, text: whole.text },
        topic: caption.topic,
        vague: /^\p{L}{3}/u.test(rest),
      },
    ];
  });
  return [...bareEntries(cell, 0, captions[0]?.start ?? text.length), ...captioned];
}

/** Parts each line into its captions and values. */
export function splitLines(cells: readonly Cell[], context: ReadContext): Entry[] {
  // "Q 12" may be anything. Several such lines, one of them like "1P 6ES7", are data identifiers with no brackets.
  const unbracketed = cells.map(({ text }): Caption | undefined => {
    const found = leadingIdentifier(text);
    const end = (found?.identifier.length ?? 0) + 1;
    return found && !isGs1(found.identifier) && /^( \S*\d|$)/.test(text.slice(end - 1))
      ? { ...found, weight: WEIGHT.sure, start: 0, end: Math.min(end, text.length) }
      : undefined;
  });
  const usesThem = unbracketed.some((caption) => /^1[PT]$/.test(caption?.identifier ?? ''));
  return cells.flatMap((cell, at) => {
    const leading = usesThem && unbracketed[at];
    const captions = captionsOutsideCodes(cell.text, context);
    return phrasesOf(
      cell,
      leading ? [leading, ...captions.filter(({ start }) => start >= leading.end)] : captions,
      context,
    ).map((entry) => ({ ...entry, cell }));
  });
}
