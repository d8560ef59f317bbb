import { countOf, keyOf, substanceOf } from '../characters';
import { findDates } from './dates';

export interface Span {
  start: number;
  end: number;
}

export interface Word extends Span {
  word: string;
}

export function wordsOf(text: string, pattern = /\S+/g): Word[] {
  return [...text.matchAll(pattern)].map(({ 0: word, index }) => ({
    word,
    start: index,
    end: index + word.length,
  }));
}

const MEASURES =
  'kgs?|lbs?|m?g|gr|oz|[mc]?l|ltr|[mc]?m|ft|v(?:ac|dc)?|k?wh?|m?ah|[kmg]?hz|[gmt]b|[unp]f|ohms?|eur|usd|gbp|chf';
const COUNTS =
  'pcs?|pces?|pieces?|ea|each|units?|stk?|st[uü]e?ck|stuks?|uds?|unidades|unit[eé]s|pzs?|pezzi|szt';
const NUMBER = "[1-9]\\d{0,2}(?:(?:[,.] ?|['’ ])\\d{3}(?!\\d))+(?:[.,]\\d+)?|\\d+(?:[.,] ?\\d+)?";
const AMOUNT = `-?(?:${NUMBER})(?: ?[x×*] ?(?:${NUMBER})(?![\\d.,]| ?(?:${MEASURES})\\b))*`;

const MEASURE = new RegExp(`^[$€£]|^[\\d.,x/-]+ ?(?:(?:${MEASURES})\\b(?![-\\d])|[$€£%])`, 'i');
const LEADING_AMOUNT = new RegExp(
  `^(?:[a-z]{1,6}[.:]* |[x×(])?(${AMOUNT})(?=$|[ ,;)]|\\.(?!\\d)|/[a-z]|(?:x|${COUNTS}|${MEASURES})\\b)(?! ?(?:of|/) ?\\d)`,
  'i',
);
const COUNTED = new RegExp(`(?<![^ (:])(${AMOUNT}) ?(?!st\\b)(?:${COUNTS})\\b`, 'i');
const COUNT_UNIT = new RegExp(`^(?:x|${COUNTS})\\.?$`, 'i');

/** A weight, a size, a rating or a price. A long number before one letter is more often a code: 2647L. */
export const isMeasure = (text: string): boolean => MEASURE.test(text) && !/^[\d-]{4,}[A-Z]\b/.test(text);

export const isCountUnit = (word: string): boolean => COUNT_UNIT.test(word);

/** Letters that stand for digits in a number, such as the O of 1O, become digits. They keep their places. */
const withDigits = (text: string): string =>
  text.replace(
    /(?<![A-Za-z\d])[\dOoIlSBZ][\dOoIlSBZ,.]*?(?=$|[^A-Za-z\d,.]|[xX]|[pP][cC]|[eE][aA]|[sS][tT])/g,
    (run) => (/\d/.test(run) || (run === text && run.length <= 2) ? run.replace(/[a-z]/gi, '1') : run),
  );

function amountSpan(pattern: RegExp, text: string): Span | undefined {
  const match = pattern.exec(withDigits(text));
  if (!match) return undefined;
  const start = match.index + match[0].indexOf(match[1]!);
  return { start, end: start + match[1]!.length };
}

/** The number that a text starts with, or a product such as `2 x 12`. */
export const leadingAmount = (text: string): Span | undefined => amountSpan(LEADING_AMOUNT, text);

/** A number that its unit shows to be a count: `5000 PCS`. */
export const countedAmount = (text: string): Span | undefined => amountSpan(COUNTED, text);

export function isDate(text: string): boolean {
  return findDates(text).some(({ start, end }) => end - start >= text.trim().length - 1);
}

const CONTACT = /@|www\.|https?:|^\+\d|^\(\d{3}\) ?\d{3}|^\d\d?:\d\d|^([\dA-F]{2}[:-]){5}/i;
/** A state and its ZIP code, or a British or Dutch postcode. */
const POSTCODE = /\b[A-Z]{2},? \d{5}(-\d{4})?$|\b[A-Z]{1,2}\d\d? \d[A-Z]{2}$|^\d{4} [A-Z]{2}\b/;

/** True for text that could be a code, and false for words, dates, measures, prices and addresses. */
export function looksLikeCode(text: string): boolean {
  if (
    isMeasure(text) ||
    CONTACT.test(text) ||
    POSTCODE.test(text) ||
    /^\d{1,4}[.,]\d\d$/.test(text) ||
    isDate(text)
  )
    return false;
  if (!/\s/.test(text.trim())) return /\d/.test(text) || !/[a-z]{2}/.test(text);
  return (
    !/[a-z]{3}|(^| )[A-Z]{4,}( |$)|\d ?(KG|LBS?|HZ|([O0]F|of) ?\d+)$/.test(text) &&
    countOf(text, /\d/g) >= substanceOf(text) / 4
  );
}

/** The same for two reads of a code that differ only in look-alikes and punctuation. */
export function likenessKey(text: string): string {
  return keyOf(text)
    .replace(/[^A-Z\d]/g, '')
    .replace(/[OQ]/g, '0')
    .replace(/[IL]/g, '1');
}
