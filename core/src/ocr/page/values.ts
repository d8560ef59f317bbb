import { readQuantity } from '../../import/cells/quantity';
import type { DecimalMark } from '../../wire/import';
import { knownCode } from '../catalogue';
import { judge } from '../judge';
import type { Cell } from '../look';
import { pool, spellings } from '../slots';
import { partOfCell } from '../trim';
import type { Reading } from '../types';
import type { Choice } from './choose';
import type { Claim } from './claims';
import { dateOrderOf, findDates, possibleOrders, soundsAmerican, type DateMeanings } from './dates';
import { isGs1 } from './identifiers';
import { wordsOf } from './shapes';
import type { LabelField, LabelRequest, LabelValue } from './types';

export interface PageContext extends LabelRequest {
  /** All the print, which shows how the page writes dates and numbers. */
  lines: readonly string[];
  /** The reads of a value: its first, and further ones for as long as it is in doubt. */
  readsOf(value: Cell, field: LabelField, context: LabelRequest): Promise<Cell[]>;
}

/** A date is clear when this share of the ways to read its characters give it. */
const CLEAR_DATE = 0.95;

function certain(text: string, vouchedBy: string | null): Reading {
  return { text, confident: true, doubtful: [], alternatives: [], vouchedBy, nearMatch: null };
}

/** The decimal mark of the page's prices and weights. */
function decimalMarkOf(lines: readonly string[]): DecimalMark | undefined {
  const marks = (['.', ','] as const).filter((mark) =>
    lines.some((line) => /(?:^|[ $€£])\d+([.,])\d\d?(?: |$|kg)/i.exec(line)?.[1] === mark),
  );
  return marks.length === 1 ? marks[0] : undefined;
}

/** The whole numbers that a printed number may be. 1,200 can only be 1200, but 5.000 may be 5. */
function countsOf(printed: string, { caption }: Claim, { lines }: PageContext): number[] {
  const counts = (...marks: DecimalMark[]): number[] => [
    ...new Set(marks.map((mark) => readQuantity(printed, mark)).filter((count) => typeof count === 'number')),
  ];
  const possible = counts(',', '.');
  const mark = possible.length > 1 && decimalMarkOf(lines);
  if (mark) return counts(mark);
  return caption?.continental ? possible : possible.sort((a, b) => b - a);
}

function fromBarcode({ disputed, value }: Claim, text: string): Reading {
  return disputed
    ? { ...certain(text, null), confident: false, alternatives: [value.text] }
    : certain(text, 'Barcode');
}

async function quantityOf(claim: Claim, page: PageContext): Promise<Reading> {
  const { value, decoded } = claim;
  const factors: Reading[] = [];
  if (decoded) factors.push(fromBarcode(claim, decoded));
  for (const { start, end } of decoded ? [] : wordsOf(value.text, /[^x×* ]([^x×*]*[^x×* ])?/gi))
    factors.push(
      judge(await page.readsOf(partOfCell(value, start, end), 'quantity', page), 'quantity', page),
    );
  const counts = factors.map(({ text }) => countsOf(text, claim, page));
  if (counts.some(({ length }) => length === 0)) return { ...certain(value.text, null), confident: false };

  const text = String(counts.reduce((product, [count]) => product * count!, 1));
  // A print that starts with 0 may have lost its first digit.
  const isWhole = !!decoded || isGs1(claim.caption?.identifier) || !/^0\d/.test(factors[0]!.text);
  const confident =
    isWhole && factors.every((factor) => factor.confident) && counts.every(({ length }) => length === 1);
  const [only, another] = factors as [Reading, ...Reading[]];
  if (another) return { ...certain(text, null), confident };
  const others = [only.text, ...only.alternatives]
    .flatMap((printed) => countsOf(printed, claim, page))
    .map(String);
  const alternatives = [...new Set(others)].filter((other) => other !== text).slice(0, 3);
  return { ...only, text, confident, alternatives, doubtful: text === only.text ? only.doubtful : [] };
}

/** What a printed date can mean here: one day, unless nothing settles the order of its numbers. */
function meaningsOf(printed: string, { caption }: Claim, page: PageContext): DateMeanings {
  const { meanings = {} } = findDates(printed, true)[0] ?? {};
  const possible = possibleOrders(printed, meanings);
  const settled = [
    isGs1(caption?.identifier) ? ('ymd' as const) : undefined,
    dateOrderOf(page.lines),
    caption?.continental ? ('dmy' as const) : undefined,
    page.dateOrder,
  ].find((order) => order && meanings[order]);
  const orders = settled
    ? [settled]
    : soundsAmerican(page.lines)
      ? possible.sort((a, b) => Number(b === 'mdy') - Number(a === 'mdy'))
      : possible;
  const distinct = orders.filter(
    (order, at) => orders.findIndex((other) => meanings[other] === meanings[order]) === at,
  );
  return Object.fromEntries(distinct.map((order) => [order, meanings[order]]));
}

async function expiryOf(
  claim: Claim,
  page: PageContext,
): Promise<Reading & Pick<LabelValue, 'orders' | 'clearPrint'>> {
  const reads = claim.decoded ? [] : await page.readsOf(claim.value, 'expiry', page);
  const spelt = claim.decoded ? [{ text: claim.decoded, weight: 1 }] : spellings(pool(reads));
  const dates = new Map<string, { printed: string; weight: number }>();
  for (const { text, weight } of spelt) {
    const whole = findDates(text, true).find(({ start, end }) => end - start === text.trim().length);
    const key = JSON.stringify(whole?.meanings);
    if (key)
      dates.set(key, {
        printed: dates.get(key)?.printed ?? text,
        weight: weight + (dates.get(key)?.weight ?? 0),
      });
  }
  const ranked = [...dates.values()].sort((a, b) => b.weight - a.weight).slice(0, 3);
  const [meanings = {}, ...others] = ranked.map(({ printed }) => meaningsOf(printed, claim, page));
  const [text, ...otherOrders] = Object.values(meanings);
  if (!text) return { ...certain(claim.value.text, null), confident: false };

  const { measured, cut } = claim.value;
  const isChecked = !!claim.decoded || ((measured || reads.length > 1) && !cut?.end && !cut?.start);
  const isClear =
    isChecked && ranked[0]!.weight >= CLEAR_DATE * ranked.reduce((sum, { weight }) => sum + weight, 0.002);
  return {
    ...certain(text, claim.decoded ? 'Barcode' : null),
    confident: isClear && otherOrders.length === 0,
    alternatives: [...otherOrders, ...(isClear ? [] : others.flatMap((other) => Object.values(other)))].slice(
      0,
      3,
    ),
    ...(otherOrders.length > 0 && { orders: meanings, clearPrint: isClear }),
  };
}

async function codeOf(claims: Choice['claims'], page: PageContext): Promise<Reading> {
  const [{ field, value }] = claims;
  const exact = claims.find(({ decoded }) => decoded);
  if (exact) return fromBarcode(exact, exact.known ?? exact.decoded!);
  // A value that is printed twice has been read twice.
  const prints = claims.map((claim) => claim.value).filter(({ text }) => text.length === value.text.length);
  return judge(prints.length > 1 ? prints : await page.readsOf(value, field, page), field, page);
}

/** Settles the characters of a chosen value, and writes it as its field stores it. */
export async function valueOf({ claims, sure }: Choice, page: PageContext): Promise<LabelValue> {
  const [first] = claims;
  const { field } = first;
  const exact = claims.find(({ decoded }) => decoded) ?? first;
  const { quad } = (claims.find(({ unprinted }) => !unprinted) ?? first).value;
  if (field === 'quantity')
    return { ...(await quantityOf(exact, page)), field, quad, sure, ofPacks: first.caption?.ofPacks };
  if (field === 'expiry') return { ...(await expiryOf(exact, page)), field, quad, sure };
  const reading = await codeOf(claims, page);
  // A code that the catalogue lacks may be another item's, the maker's own number for this one, or a misread.
  return {
    ...reading,
    field,
    quad,
    sure: field === 'sku' ? !first.stray && !!knownCode(reading.text, page) : sure,
  };
}
