import { editDistance } from '../align';
import { knownCode } from '../catalogue';
import { countOf, keyOf, shapeOf } from '../characters';
import { checkDigitOf } from '../formats';
import { judge } from '../judge';
import type { Cell } from '../look';
import { codeIn, partOfCell } from '../trim';
import type { Entry, ValueEntry } from './phrases';
import { countedAmount, likenessKey, looksLikeCode, wordsOf } from './shapes';
import { isLabelField, type LabelField, type LabelRequest } from './types';
import { WEIGHT } from './vocabulary';

/** A reason to put a value in a field. Several claims may compete for one field. */
export interface Claim extends ValueEntry {
  field: LabelField;
  weight: number;
  /** The entry that it was made of. */
  source: Entry;
  /** A code of the catalogue, in its own spelling. */
  known?: string;
  /** It is not in the catalogue, but so like the item's code that it must be a SKU too. */
  kin?: boolean;
  /** The layout leaves a doubt which item it belongs to. */
  stray?: boolean;
}

export const textOf = ({ decoded, value }: ValueEntry): string => decoded ?? value.text;

export function claim(
  entry: ValueEntry,
  field: LabelField,
  weight: number,
  value: Cell = entry.value,
): Claim {
  return {
    ...entry,
    field,
    weight,
    source: entry,
    value,
    decoded: entry.unprinted && value !== entry.value ? value.text : entry.decoded,
  };
}

/** The code with its O and I read as digits, or with one of its look-alikes swapped. */
function twinsOf(key: string): string[] {
  const twins: Record<string, string> = { O: '0', '0': 'O', I: '1', '1': 'I' };
  const swapped = [...key].flatMap((character, at) =>
    twins[character] ? key.slice(0, at) + twins[character] + key.slice(at + 1) : [],
  );
  return [key.replace(/[OI]/g, (letter) => twins[letter]!), ...swapped];
}

function isKin(text: string, request: LabelRequest): boolean {
  const key = keyOf(text);
  const resembles = (code: string): boolean =>
    (shapeOf(code) === shapeOf(key) && /\W/.test(code)) ||
    (Math.abs(code.length - key.length) <= 2 &&
      editDistance(likenessKey(code), likenessKey(key)) <= Math.min(2, code.length / 4));
  return (
    (request.expected ?? []).map(keyOf).some(resembles) ||
    twinsOf(key).some((twin) => knownCode(twin, request))
  );
}

/** The item codes in a text that no caption calls one: known codes, and codes that look like the line's own. */
function itemClaims(entry: ValueEntry, request: LabelRequest): Claim[] {
  const whole = textOf(entry);
  const known = keyOf(whole).length > 3 && knownCode(whole, request);
  if (known) return [{ ...claim(entry, 'sku', WEIGHT.sure), known }];
  if (entry.topic === 'serial') return [];
  return wordsOf(entry.value.text, /[^\s()[\],;:#*]{4,}/g).flatMap(({ word, start, end }) => {
    // Among other words, a short number is more often a postcode, and a plain word is just a word.
    const isDistinct =
      /\d|\w[-_]\w/.test(word) &&
      (!/^\d{1,6}$/.test(word) || word === whole || (entry.row !== undefined && start === 0));
    if (!isDistinct) return [];
    const found = claim(
      entry,
      'sku',
      WEIGHT.sure,
      word === entry.value.text ? entry.value : partOfCell(entry.value, start, end),
    );
    const known = knownCode(word, request);
    if (known) return { ...found, known };
    return looksLikeCode(word) && isKin(word, request) ? { ...found, kin: true } : [];
  });
}

/** The field that a number shows by its check digit. One short number in ten passes by chance. */
function checkedClaim(entry: ValueEntry): Claim[] {
  const text = textOf(entry);
  if (keyOf(text).length < 8 || countOf(text, /\d/g) < 7 || /[a-z]{3}/.test(text)) return [];
  const passes = (['sku', 'tracking'] as const).flatMap((field) => {
    const value = entry.decoded ? entry.value : codeIn(entry.value, field, {});
    const key = keyOf(entry.decoded ?? judge([value], field, {}).text);
    const format = checkDigitOf(key, field);
    if (!format) return [];
    const asRead = key === keyOf(entry.decoded ?? value.text);
    const isParcels = field === 'tracking' && entry.decoded && key.length >= 12 && !checkDigitOf(key, 'sku');
    if (format.distinctive || isParcels || (asRead && key.length >= 18))
      return claim(entry, field, WEIGHT.caption, value);
    if (field === 'sku')
      return claim(entry, field, asRead && key.length > 8 ? WEIGHT.likely : WEIGHT.hint, value);
    // FedEx prints its twelve digits in fours, which no product number is.
    return asRead && key.length >= 12
      ? claim(entry, field, /^(\d{4} ){2}/.test(value.text) ? WEIGHT.likely + 0.5 : WEIGHT.hint, value)
      : [];
  });
  return passes.sort((a, b) => b.weight - a.weight).slice(0, 1);
}

function captionedClaim(entry: ValueEntry, field: LabelField, request: LabelRequest): Claim {
  const { caption, topic, decoded } = entry;
  const weight = caption!.topic === topic ? caption!.weight! : WEIGHT.sure;
  const isCode = !decoded && (field === 'sku' || field === 'tracking');
  const found = claim(entry, field, weight, isCode ? codeIn(entry.value, field, request) : entry.value);
  if (field === 'tracking' && checkDigitOf(keyOf(textOf(found)), field))
    return { ...found, vague: false, weight: weight + 1 };
  if (field !== 'sku') return found;
  const known = knownCode(textOf(found), request);
  return { ...found, known, kin: !known && isKin(textOf(found), request) };
}

/** What an entry may be, by its caption or else by its own form. */
export function claimsOf(entry: ValueEntry, request: LabelRequest): Claim[] {
  const { topic, value } = entry;
  const mayNameItem =
    !topic ||
    topic === 'description' ||
    topic === 'serial' ||
    (topic === 'other' && /^(order|bestell|\(\d*[PS]\))/i.test(entry.caption?.text ?? ''));
  const items =
    mayNameItem || (entry.row !== undefined && !entry.caption?.weight) ? itemClaims(entry, request) : [];
  // "Type" and "Product" announce all sorts of things, so what follows must look like a code.
  const isLoose =
    topic === 'sku' && entry.caption!.weight! < WEIGHT.sure && !/^(?=.*\d).{4}/.test(value.text);
  if (isLoose && !knownCode(value.text, request)) return [];
  if (isLabelField(topic)) return items.length > 0 ? items : [captionedClaim(entry, topic, request)];
  if (topic && topic !== 'total') return items;

  const amount = countedAmount(value.text);
  // "12 pcs" in a longer text, or under a caption that we do not know, may be what an inner pack holds.
  const isAlone =
    amount &&
    !entry.caption &&
    !/[a-z]{3}|\//i.test(value.text.slice(0, amount.start) + value.text.slice(amount.end).replace(/\w+/, ''));
  const counted = amount
    ? [
        claim(
          entry,
          'quantity',
          isAlone ? WEIGHT.sure : WEIGHT.likely,
          partOfCell(value, amount.start, amount.end),
        ),
      ]
    : [];
  const times = items.some(({ known }) => known) && /^\d+(?= ?[x×] )|(?<= [x×] ?)\d+$/.exec(value.text);
  const isBesideCode = times && value.text.length - times[0].length - items[0]!.value.text.length <= 3;
  if (times && (isBesideCode || times.index === 0))
    counted.push(
      claim(entry, 'quantity', WEIGHT.sure, partOfCell(value, times.index, times.index + times[0].length)),
    );
  return [
    ...(items.some(({ known }) => known) ? items : [...checkedClaim(entry), ...items].slice(0, 1)),
    ...counted,
  ];
}
