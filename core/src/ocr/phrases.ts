import { findCaptions, type Caption } from './captions';
import { countOf, keyOf, substanceOf } from './characters';
import { checkDigitOf } from './formats';
import { partOf } from './geometry';
import type { Cell } from './look';
import { slice } from './slots';
import type { Quad } from './types';

/** A caption, a value, or a caption with its value. */
export interface Phrase {
  quad: Quad;
  caption?: Caption & { text: string };
  value?: Cell;
}

type Span = [start: number, end: number];

/** True for text that could be a code, and false for words, dates, measures and prices. */
export function looksLikeCode(text: string): boolean {
  const words = text.trim().split(/\s+/);
  if (
    /^(\d{4}([-/.])\d\d\2\d\d|\d\d?([-/.])\d\d?\3(20)?\d\d)$|^[$€£]|^[\d.,]+ ?(kg|lbs?|g|ml|mm|cm|oz)$/i.test(
      text,
    )
  )
    return false;
  if (words.length === 1) return /\d/.test(text) || !/[a-z]{2}/.test(text);
  return (
    !/[a-z]{3}|^[A-Z]{4,} |\d ?(KG|LBS?|HZ|(OF|of) ?\d+)$/.test(text) &&
    countOf(text, /\d/g) >= substanceOf(text) / 4
  );
}

/** Where the values lie in the text after a caption: one, or several in a list, and any words that trail. */
function valueSpans(text: string, caption?: Caption): Span[] {
  const words = [...text.matchAll(/(?:[^\s,;]|,(?=\d{1,3}\b))+/g)].map(({ 0: word, index }) => ({
    word,
    start: index,
    end: index + word.length,
  }));
  const last = words.at(-1);
  if (!last) return [];
  const { start } = words[0]!;
  // A stray space must not cut a code in two, so a list needs commas, or long codes of one length.
  const isList =
    words.every(({ word }) => word.length >= 6 && /\d/.test(word)) &&
    (/[,;]/.test(text) ||
      words.every(
        ({ word }) => word.length === last.word.length && word[0] === last.word[0] && word.length > 6,
      ));
  const isOneNumber = (['sku', 'tracking'] as const).some((field) => checkDigitOf(keyOf(text), field));
  if (isList && !isOneNumber && (!caption || caption.topic === 'serial'))
    return words.map((word) => [word.start, word.end]);
  if (!caption || caption.topic === 'other') return [[start, last.end]];

  const unit =
    caption.topic === 'quantity' &&
    /^(.*\d) ?(?:PCS?|EA|EACH|UNITS?|PIECES|STK?|X)\.?$/i.exec(text.trimEnd());
  if (unit) return [[start, unit[1]!.length]];
  const trailing = caption.topic === 'quantity' ? /^[A-Z]{2}/i : /^([A-Z]?[a-z]{3,}|[A-Z]{5,})$/;
  const cut = words.findIndex(
    ({ word }, at) => trailing.test(word) && /\d.*\w$|\d$/.test(words[at - 1]?.word ?? ''),
  );
  return cut < 0
    ? [[start, last.end]]
    : [
        [start, words[cut - 1]!.end],
        [words[cut]!.start, last.end],
      ];
}

/** Parts a line into its captions and values. `isWhole` protects a code that has a caption's word in it: "BIN 12". */
export function phrasesOf(cell: Cell, isWhole: (text: string) => boolean): Phrase[] {
  const { text } = cell;
  const quadOf = (start: number, end: number): Quad =>
    partOf(cell.quad, start / text.length, end / text.length);
  const captions = findCaptions(text);
  const inCode = captions.findIndex((_, at) => isWhole(text.slice(captions[at - 1]?.end)));
  if (inCode >= 0) captions.length = inCode;
  return [undefined, ...captions].flatMap((found, index): Phrase[] => {
    const from = found?.end ?? 0;
    const caption = found && {
      ...found,
      text: found.ai ? `(${found.ai})` : text.slice(found.start, from).trim(),
    };
    const phrases = valueSpans(text.slice(from, captions[index]?.start), found)
      .map(([start, end]): Span => [from + start, from + end])
      // One stray character after a caption is its # or colon, misread.
      .filter(
        (span) =>
          substanceOf(text.slice(...span)) >
          (!found || found.ai || found.topic === 'quantity' || caption?.text.endsWith(':') ? 0 : 1),
      )
      .map(([start, end], at): Phrase => {
        const value = { ...slice(cell, start, end), text: text.slice(start, end), quad: quadOf(start, end) };
        return caption && at === 0
          ? { quad: quadOf(caption.start, end), caption, value }
          : { quad: value.quad, value };
      });
    return caption && phrases.length === 0 ? [{ quad: quadOf(caption.start, from), caption }] : phrases;
  });
}
