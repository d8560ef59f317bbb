import { knownCode } from '../catalogue';
import { keyOf, substanceOf } from '../characters';
import { checkDigitOf } from '../formats';
import type { ReadContext } from '../types';
import { findDates } from './dates';
import { countedAmount, isDate, isMeasure, leadingAmount, wordsOf, type Span, type Word } from './shapes';
import type { Topic } from './vocabulary';

export interface ValueSpan extends Span {
  topic: Topic;
  /** The print does not show where the value ends, or that it is a count. */
  vague?: boolean;
}

const CODE_WORD = /[^\s,;()[\]]*[^\s,;()[\]:*"']/g;

/** Several codes in one line. A stray space must not cut a code in two, so they need commas, or one length. */
export function listedCodes(text: string): Word[] {
  const words = wordsOf(text, CODE_WORD).filter(({ word }) => substanceOf(word) > 0);
  const first = words[0]?.word ?? '';
  const isList =
    words.length > 1 &&
    words.every(({ word }) => word.length >= 4 && /\d/.test(word)) &&
    (/[,;]| \/ /.test(text) || words.every(({ word }) => word.length === first.length && word.length > 6));
  return isList && !checkDigitOf(keyOf(text), 'sku') ? words : [];
}

/** The most words from the start that make a known code, or a long number whose check digit holds. */
function vouchedEnd(text: string, words: Word[], topic: Topic, context: ReadContext): number | undefined {
  if (topic !== 'sku' && topic !== 'tracking') return undefined;
  return words.findLast(({ end }, at) => {
    const code = text.slice(words[0]!.start, end);
    if (topic === 'sku' && knownCode(code, context)) return true;
    const format = checkDigitOf(keyOf(code), topic);
    // One number in ten passes by chance, so a short one must not cut off the groups that follow it.
    return (
      format && (format.distinctive || format.name === 'SSCC' || !/^\d+$/.test(words[at + 1]?.word ?? ''))
    );
  })?.end;
}

/** The code that a text starts with. Printers group codes with spaces, and engines add some of their own. */
function leadingCode(text: string, topic: Topic, context: ReadContext): ValueSpan[] {
  const words = wordsOf(text, CODE_WORD);
  while (words[0] && substanceOf(words[0].word) === 0) words.shift();
  if (!words[0]) return [];
  const { start } = words[0];
  const vouched = vouchedEnd(text, words, topic, context);
  if (vouched) return [{ topic, start, end: vouched }];

  let { end } = words[0];
  let vague = false;
  for (const [at, next] of words.slice(1).entries()) {
    const [code, rest] = [text.slice(start, end), text.slice(next.start)];
    const isGroup = topic === 'tracking' && /^([A-Z\d]{1,4}|\w*\d\w*)$/.test(next.word);
    if (text.slice(end, next.start) !== ' ' && !(isGroup && text[end] === ' ')) break;
    if (!isGroup && (isMeasure(rest) || countedAmount(rest)?.start === 0 || findDates(rest)[0]?.start === 0))
      break;
    const isBroken = /[-./_]$/.test(code) || /^[-./_]/.test(next.word);
    const hasDigit = /\d/.test(next.word);
    const isShort = /^[A-Z]{1,2}$/.test(next.word) && at === words.length - 2;
    if (/[a-z]{3}/.test(next.word) || (!isGroup && !isBroken && !hasDigit)) {
      vague ||= isShort;
      break;
    }
    if (!isGroup && !isBroken) {
      vague = true;
      if (code.length >= 10 || (words[at]!.word.length >= 5 && next.word.length >= 5)) break;
    }
    end = next.end;
  }
  const code = text.slice(start, end).replace(/[ ./-]+$/, '');
  const isWords =
    /^[A-Za-z][a-z]{2,}\b(?![-_.]?\d)|^[A-Z]{4,} /.test(code) ||
    (!/\d/.test(code) && (words.length > 1 || /[a-z]/.test(code)));
  const isOther = topic !== 'lot' && (isDate(code) || isMeasure(text.slice(start)));
  if (isWords || isOther || substanceOf(code) < 2) return [];
  // Capitals alone may be a code, or the rest of a sentence.
  return [{ topic, start, end: start + code.length, vague: vague || !/[\d-]/.test(code) }];
}

/** A lot often has its expiry beside it. A date that stands alone is the lot itself. */
function lotAndExpiry(text: string, context: ReadContext): ValueSpan[] {
  const date = findDates(text, / \d\d\/\d\d$/.test(text)).findLast(
    ({ start, end }) => /(^|[ /,;|])$/.test(text.slice(0, start)) && /^($|[ /,;|])/.test(text.slice(end)),
  );
  if (!date) return leadingCode(text, 'lot', context);
  const around = date.start > 0 ? text.slice(0, date.start) : text.slice(date.end + 1).padStart(text.length);
  const lot = leadingCode(around, 'lot', context);
  const { start, end } = date;
  return lot.length > 0 ? [...lot, { topic: 'expiry', start, end }] : [{ topic: 'lot', start: 0, end }];
}

/** Where the values lie in a text that a caption announces. None if the text is not of that kind. */
export function valueSpans(text: string, topic: Topic, context: ReadContext): ValueSpan[] {
  switch (topic) {
    case 'quantity': {
      const amount =
        findDates(text)[0]?.start === 0 ? undefined : (leadingAmount(text) ?? countedAmount(text));
      if (!amount) return [];
      // In "2 12" and "2 boxes of 12", the first number is not the whole story.
      const vague =
        isMeasure(text.slice(amount.start)) ||
        /^ (\d+$|\D{1,12}\b(of|x|[aà@]) ?\d)/i.test(text.slice(amount.end));
      return [{ ...amount, topic, vague }];
    }
    case 'expiry': {
      // Of two dates, the first is when the goods were made.
      const date = findDates(text)[1] ?? findDates(text, true)[0];
      return date ? [{ topic, start: date.start, end: date.end }] : [];
    }
    case 'lot':
      return lotAndExpiry(text, context).sort((a, b) => a.start - b.start);
    case 'serial':
    case 'imei': {
      const codes = listedCodes(text).map(({ start, end }) => ({ topic, start, end }));
      return codes.length > 0 ? codes : leadingCode(text, topic, context);
    }
    case 'sku':
    case 'tracking':
      return leadingCode(text, topic, context);
    default:
      return wordsOf(text, /\S.*\S|\w/g).map(({ start, end }) => ({ topic, start, end }));
  }
}
