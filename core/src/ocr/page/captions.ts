import { editDistance } from '../align';
import { bracketedIdentifier, isGs1 } from './identifiers';
import { isLabelField } from './types';
import {
  CAPTIONS,
  DATE_WORDS,
  NUMBER_WORDS,
  QUALIFIERS,
  SMALL_PRINT,
  WEIGHT,
  type Meaning,
} from './vocabulary';
import { wordFinder, wordKey, wordsIn, type WordFinder } from './word-list';

/** With no topic, it is a word that we do not know, and only its colon or its "No." shows a caption. */
export interface Caption extends Partial<Meaning> {
  start: number;
  end: number;
  identifier?: string;
}

const findTerms = wordFinder(
  CAPTIONS.flatMap(([meaning, list]) => wordsIn(list).map((word) => [word, { meaning, word }] as const)),
);
const finderOf = (list: string): WordFinder<string> => wordFinder(wordsIn(list).map((word) => [word, word]));
const [findQualifier, findNumberWord, findDateWord] = [
  finderOf(QUALIFIERS),
  finderOf(NUMBER_WORDS),
  finderOf(DATE_WORDS),
];

/** Where `pattern`, which must be anchored, ends if it stands at `from`. Otherwise `from`. */
const past = (pattern: RegExp, text: string, from: number): number =>
  from + (pattern.exec(text.slice(from))?.[0].length ?? 0);

/** A hyphen or a digit goes on with a code, as in SKU-1 or SN4471. */
const endsWord = (text: string, at: number): boolean => !/^[-_]?[\p{L}\d]/u.test(text.slice(at, at + 2));

function pastWord(find: WordFinder<string>, text: string, from: number): number {
  const start = past(/^[ .-]{0,3}/, text, from);
  // A small letter before a capital or a digit shows where a space was lost: "Serial NumberKX77".
  const ends = (end: number): boolean => endsWord(text, end) || /^[a-z][A-Z\d]/.test(text.slice(end - 1));
  return find(text, start).find(({ end }) => ends(end))?.end ?? from;
}

function pastNumberWord(text: string, from: number): number {
  return past(/^[ .-]*(#|N ?[°º"*]|N\.(?= ))/, text, pastWord(findNumberWord, text, from));
}

/** The longest caption of the vocabulary at `from`, with its "No." or "Date". */
function termAt(text: string, from: number, numberedBefore = false): Caption | undefined {
  for (const { term, end: wordEnd, exact } of findTerms(text, from)) {
    const { meaning, word } = term;
    const printed = text.slice(from, wordEnd);
    // "Lot1" and "SN2" are the first and the second of their kind.
    const numberEnd = pastNumberWord(text, past(/^ ?[1-9](?= ?:)|^[1-9](?= \w*\d\w{4})/, text, wordEnd));
    const isDated = meaning.topic === 'expiry' || meaning.topic === 'other';
    const end = isDated ? pastWord(findDateWord, text, numberEnd) : numberEnd;
    const numbered = numberedBefore || end > wordEnd;
    const marked = numbered || /^\.? ?[:=]/.test(text.slice(end)) || (word.length > 3 && text[end] === '.');
    if ((word.endsWith('#') && !numbered) || (word.endsWith(':') && !marked)) continue;
    if (!marked && (exact ? /^\d.$/.test(printed) : word.length < 6)) continue;
    // In so short a word, an I is not a misread L: "in" is no "L/N".
    if (printed.length <= 2 && word.includes('l') && !/l/i.test(printed)) continue;

    // No quantity, date or tracking number starts with such a word, and no code with S/N, so they need no space.
    const mayTouch = ['quantity', 'tracking', 'expiry'].includes(meaning.topic) && printed.length > 2;
    const touches =
      /^\w\/N$/i.test(printed) || (mayTouch && /^\d[^a-z]*$|^\d+ ?[a-z]{3}|^1Z/i.test(text.slice(end)));
    if (end > wordEnd || endsWord(text, end) || touches) return { ...meaning, start: from, end };
  }
  return undefined;
}

/** A caption with the words that lead up to it: "Customer part", "N° de série". */
function wordsAt(text: string, start: number): Caption | undefined {
  const afterNumber = pastNumberWord(text, start);
  const afterQualifier = pastWord(findQualifier, text, start);
  const plain = termAt(text, start);
  const numbered =
    afterNumber > start && termAt(text, past(/^[. ]*(d[eiuo] |d')?/i, text, afterNumber), true);
  const qualified = afterQualifier > start && termAt(text, past(/^\.? ?/, text, afterQualifier));
  const punctuated = ({ end }: Caption): boolean => /^\.? ?[:\d]/.test(text.slice(end));
  // In a table's header, "No. Item" and "Item Qty" are two columns each.
  const longer = [
    numbered && (/ d[eiuo']/i.test(text.slice(start, numbered.end)) || punctuated(numbered)) && numbered,
    qualified && (plain?.topic !== 'sku' || qualified.topic === 'sku' || punctuated(qualified)) && qualified,
  ].find((found) => found && found.end > (plain?.end ?? 0));
  return longer ? { ...longer, start } : plain;
}

/** Words and an identifier, in either order. Firms bend data identifiers, so clear words win over them. */
function captionAt(text: string, start: number): Caption | undefined {
  const before = bracketedIdentifier(text, start);
  const startsWord =
    /(^|[\s,;(|*]|[a-z.][/:])$/i.test(text.slice(Math.max(0, start - 2), start)) ||
    /^\/[a-z ./]{2,12}:/i.test(text.slice(start - 1));
  const words =
    before || startsWord ? wordsAt(text, before ? past(/^ */, text, before.end) : start) : undefined;
  if (!words) return before && { ...before, start };
  // The lot in "(10)LOT 7" starts with a caption's word.
  if (
    before &&
    isGs1(before.identifier) &&
    text[before.end] !== ' ' &&
    /^[^:]*\d/.test(text.slice(words.end))
  )
    return { ...before, start };

  const afterQualifier = pastWord(findQualifier, text, words.end);
  const after = before ? undefined : bracketedIdentifier(text, past(/^[ .:]*/, text, afterQualifier));
  const named =
    before ?? (after && (!isGs1(after.identifier) || after.topic === words.topic) ? after : undefined);
  if (!named) return words;
  const differ = words.topic !== named.topic && words.weight! >= WEIGHT.caption;
  // VDA's labels number their boxes, and "(10) Description" is no lot.
  if (differ && isGs1(named.identifier) && words.end - words.start > 4) return { ...words, start };
  const wordsWin = differ && !isGs1(named.identifier);
  return {
    ...(wordsWin && (isLabelField(words.topic) || !before) ? words : named),
    identifier: named.identifier,
    start,
    end: Math.max(words.end, named.end),
  };
}

function unknownCaptionAt(text: string, start: number): Caption | undefined {
  if (start > 0 && !/[\s)]/.test(text[start - 1]!)) return undefined;
  const end = past(/^\p{L}[\p{L}.-]+(?= ?:|#)|^\p{L}[\p{L}-]{2,} (No\.|Nr\.|Number\b)/iu, text, start);
  return end > start ? { start, end } : undefined;
}

const SMALL_CAPTIONS = wordsIn(SMALL_PRINT).map((words) => ({
  key: wordKey(words),
  meaning: termAt(words, 0),
}));

/** A line's opening words as the common caption that they are nearest to. "Port Number" is spelt well, and is none. */
function misreadCaption(text: string): Caption | undefined {
  const end = past(/^[\p{L} /]{9,22}\p{L}(?=\.?( ?:| \S*\d|$))/u, text, 0);
  const key = wordKey(text.slice(0, end));
  if (end === 0 || key.endsWith('NUMBER')) return undefined;
  const [nearest] = SMALL_CAPTIONS.map((each) => ({ ...each, slips: editDistance(each.key, key) })).sort(
    (a, b) => a.slips - b.slips,
  );
  return 4 * nearest!.slips <= key.length ? { ...nearest!.meaning, start: 0, end } : undefined;
}

/** One caption out of two that have no value between them: "Menge / Qty", "QTY/CTN", "LOT/EXP", "(1P) Codeno:". */
function joined(first: Caption, second: Caption, between: string): Caption | undefined {
  if (!/^[ .:]*[/&(]? *$/.test(between)) return undefined;
  const span = { start: first.start, end: second.end };
  if (!second.topic) return between.includes(':') ? undefined : { ...first, ...span };
  if (!/[/&(]/.test(between))
    return first.topic === 'sku' && second.weight === WEIGHT.hint ? { ...first, ...span } : undefined;
  const fields = [first, second].filter(({ topic }) => isLabelField(topic));
  const topics = [...new Set(fields.map(({ topic }) => topic))].sort().join();
  if (topics === 'expiry,lot' || topics === 'lot,serial')
    return { ...fields.find(({ topic }) => topic === 'lot'), ...span };
  const [strongest = first] = fields.sort((a, b) => b.weight! - a.weight!);
  return topics.includes(',') ? undefined : { ...strongest, ...span };
}

/** The captions in a line of text, from left to right, each with the punctuation after it. */
export function findCaptions(text: string): Caption[] {
  const captions: Caption[] = [];
  for (let at = 0; at < text.length; at++) {
    const found =
      text[at] === ' '
        ? undefined
        : (captionAt(text, at) ??
          (at === 0 ? misreadCaption(text) : undefined) ??
          unknownCaptionAt(text, at));
    if (!found) continue;
    const isUnit = found.topic === 'quantity' && found.weight === WEIGHT.sure && text[found.end] !== ':';
    if (isUnit && /\d ?$/.test(text.slice(0, at))) continue;
    const last = captions.at(-1);
    const both = last && joined(last, found, text.slice(last.end, at));
    if (both) captions.pop();
    captions.push(both ?? found);
    at = found.end - 1;
  }
  return captions.map((caption) => ({
    ...caption,
    start: /^\(?\d\d?[).] $/.test(text.slice(0, caption.start)) ? 0 : caption.start,
    end: past(/^(\(s\))?[ :;.,#=)]*(- )?/, text, caption.end),
  }));
}
