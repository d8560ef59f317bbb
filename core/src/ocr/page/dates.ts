import { expiryOf } from '../../scan/expiry';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a printed date means, as `2028-03-31`, in each order that gives a real day. */
export type DateMeanings = Partial<Record<DateOrder, string>>;

export interface PrintedDate {
  start: number;
  end: number;
  meanings: DateMeanings;
}

/** How the months start in the languages of the captions, then Canada's two-letter forms. */
const MONTHS = [
  'JAN|ENE|GEN|JA$',
  'FEB|FEV|FE$',
  'MAR|MRZ|MAA|MRT|MR$',
  'APR|AVR|ABR|AL$',
  'MAY|MAI|MAG|MEI|MAJ|MA$',
  'JUN|JUIN|GIU|JN$',
  'JUL|JUIL|LUG|JL$',
  'AUG|AOU|AGO|AU$',
  'SEP|SET|SE$',
  'OCT|OKT|OTT|OUT|OC$',
  'NOV|NO$',
  'DEC|DEZ|DIC|DE$',
].map((starts) => new RegExp(`^(${starts})`));

const monthOf = (name: string): number => MONTHS.findIndex((pattern) => pattern.test(name)) + 1;

/** Goods are never this far from their expiry, so another order of the numbers is meant. */
const MOST_YEARS_AWAY = 25;

function dateOf(year: string, month: string | number, day = '0'): string | undefined {
  const date = expiryOf(Number(year), Number(month), Number(day));
  return date && Math.abs(parseInt(date) - new Date().getFullYear()) <= MOST_YEARS_AWAY ? date : undefined;
}

type Spelling = readonly [pattern: string, read: (a: string, b: string, c: string) => DateMeanings];

const always = (date: string | undefined): DateMeanings => ({ dmy: date, mdy: date, ymd: date });
const anyOrder: Spelling[1] = (a, b, c) => ({
  dmy: Number(a) > 0 ? dateOf(c, b, a) : undefined,
  mdy: Number(b) > 0 ? dateOf(c, a, b) : undefined,
  ymd: a.length === 2 && c.length === 2 ? dateOf(a, b, c) : undefined,
});

const [GAP, LOOSE] = ['(?: ?[-/.,] ?| )', ' ?[-/.,]? ?'];
const [SHORT, YEAR, ANY_YEAR, NAME] = ['(\\d\\d?)', '(20\\d\\d)', '(20\\d\\d|\\d\\d)', '([A-Z]{3,10})'];

/** Fuller spellings come first, so that the end of a date is not taken for a month and year. */
const SPELLINGS: readonly Spelling[] = [
  [YEAR + GAP + SHORT + GAP + SHORT, (y, m, d) => always(dateOf(y, m, d))],
  [`${YEAR}${LOOSE}([A-Z]{2,10})${LOOSE}${SHORT}`, (y, m, d) => always(dateOf(y, monthOf(m), d))],
  [SHORT + LOOSE + NAME + LOOSE + ANY_YEAR, (d, m, y) => always(dateOf(y, monthOf(m), d))],
  [NAME + LOOSE + SHORT + GAP + ANY_YEAR, (m, d, y) => always(dateOf(y, monthOf(m), d))],
  [`${NAME}${LOOSE}(\\d\\d)${YEAR}`, (m, d, y) => always(dateOf(y, monthOf(m), d))],
  // Only countries that put the day first write points and a full year.
  [`${SHORT}\\. ?${SHORT}\\. ?${YEAR}`, (d, m, y) => always(dateOf(y, m, d))],
  [SHORT + GAP + SHORT + GAP + ANY_YEAR, anyOrder],
  [`(?<!\\b(?:29|3\\d) )${NAME}${LOOSE}${ANY_YEAR}`, (m, y) => always(dateOf(y, monthOf(m)))],
  [YEAR + LOOSE + NAME, (y, m) => always(dateOf(y, monthOf(m)))],
  [SHORT + GAP + YEAR, (m, y) => always(dateOf(y, m))],
  [YEAR + GAP + SHORT, (y, m) => always(dateOf(y, m))],
];

/** These could be any number, so they are dates only where a caption says so. */
const TERSE_SPELLINGS: readonly Spelling[] = [
  [`${YEAR}(\\d\\d)(\\d\\d)?`, (y, m, d) => always(dateOf(y, m, d))],
  [`(\\d\\d)${YEAR}`, (m, y) => always(dateOf(y, m))],
  [`(\\d\\d)${LOOSE}(\\d\\d)${LOOSE}${ANY_YEAR}`, anyOrder],
  [`${SHORT}${GAP}(\\d\\d)`, (m, y) => always(dateOf(y, m))],
  ['(\\d\\d)[-/.]?(\\d\\d)', (a, b) => always(dateOf(b, a) ?? dateOf(a, b))],
];

const compiled = (spellings: readonly Spelling[]): (readonly [RegExp, Spelling[1]])[] =>
  spellings.map(([pattern, read]) => [
    // Part of an impossible date, such as the 02/2028 of 31/02/2028, is no date.
    new RegExp(`(?<![A-Z\\d]|(?:^|[^A-Z\\d])(?:\\d\\d?|20\\d\\d)[-/.])${pattern}(?![A-Z\\d]|[-/.:]\\d)`, 'g'),
    read,
  ]);
const PLAIN = compiled(SPELLINGS);
const CAPTIONED = [...PLAIN, ...compiled(TERSE_SPELLINGS)];

const DIGITS: Record<string, string> = { O: '0', Q: '0', I: '1', L: '1', Z: '2', S: '5', B: '8' };

/** Capitals with no accents, and with misread digits and month names put right. Every character keeps its place. */
function tidied(text: string, captioned: boolean): string {
  const capitals = text.replace(/[a-zà-ÿ]/gi, (letter) => letter.normalize('NFD')[0]!.toUpperCase());
  const numbers = captioned ? /(?<![A-Z])[\dOQILZSB]+(?![A-Z])|\bO(?=\d)/g : /(?<![A-Z])[\dO]+(?![A-Z])/g;
  return capitals
    .replace(/0(?=[CK]T)|(?<=N)0(?=V)/g, 'O')
    .replace(numbers, (run) =>
      /\d/.test(run) || run.length > 1 ? run.replace(/\D/g, (letter) => DIGITS[letter]!) : run,
    );
}

/** The dates in a text, from left to right. `captioned` says that a date is expected there. */
export function findDates(text: string, captioned = false): PrintedDate[] {
  if (!/\d/.test(text)) return [];
  const tidy = tidied(text, captioned);
  const dates: PrintedDate[] = [];
  for (const [pattern, read] of captioned ? CAPTIONED : PLAIN) {
    for (let match = pattern.exec(tidy); match; match = pattern.exec(tidy)) {
      const [start, end] = [match.index, pattern.lastIndex];
      const meanings = read(match[1]!, match[2]!, match[3]!);
      const isFree = dates.every((date) => date.end <= start || date.start >= end);
      if (isFree && Object.values(meanings).some(Boolean)) dates.push({ start, end, meanings });
      else pattern.lastIndex = start + 1;
    }
  }
  return dates.sort((a, b) => a.start - b.start);
}

/** The orders that a date may be in. With separators, a short year comes first only where nothing else fits. */
export function possibleOrders(printed: string, meanings: DateMeanings): DateOrder[] {
  const orders = DATE_ORDERS.filter((order) => meanings[order]);
  return orders.length > 1 && /\W/.test(printed.trim()) ? orders.filter((order) => order !== 'ymd') : orders;
}

const LEGENDS: Record<DateOrder, RegExp> = {
  dmy: /\b(DD|TT|JJ|GG)\W?MM\W?(YY|JJ|AA)/i,
  mdy: /\bMM\W?DD\W?YY/i,
  ymd: /(YY\W?MM\W?DD|JJ\W?MM\W?(TT|DD)|AA\W?MM\W?(JJ|DD|GG))\b/i,
};

/** The order that a page shows: by a legend such as DD/MM/YY, or by dates that read one way only. */
export function dateOrderOf(lines: readonly string[]): DateOrder | undefined {
  const stated = DATE_ORDERS.filter((order) => lines.some((line) => LEGENDS[order].test(line)));
  const shown = lines.flatMap((line) =>
    findDates(line).flatMap(({ start, end, meanings }) => {
      const orders = possibleOrders(line.slice(start, end), meanings);
      return orders.length === 1 ? orders : [];
    }),
  );
  const [order, another] = new Set(stated.length > 0 ? stated : shown);
  return another ? undefined : order;
}

/** American wording makes month first the likelier order. It settles nothing. */
export function soundsAmerican(lines: readonly string[]): boolean {
  return lines.some((line) => /\b(BEST BY|USED BY|SELL BY|EXPIRATION|USA)\b|\d ?(LBS?|OZ)\b/i.test(line));
}
