import type { DateOrder } from '../../wire/import';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME =
  /(?:t|,? +(?:at )?)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?([ap]m)? ?(?:(z|utc|gmt)|([+-]\d\d):?(\d\d)?)?$/;
const MINUTE = 60_000;
const DAY = 1_440 * MINUTE;
/** A spreadsheet counts days from here. One that lost its date format shows the count, such as 46396. */
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/** The start of a day, as if in UTC. Undefined for a day that no calendar has. */
function dayOf(year: number, month: number, day: number): number | undefined {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  const isReal = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isReal && date.getUTCFullYear() >= 1970 ? date.getTime() : undefined;
}

function readDay(text: string, order: DateOrder): number | undefined {
  if (/^[45]\d{4}$/.test(text)) return SPREADSHEET_EPOCH + Number(text) * DAY;
  const parts = text
    .replace(WEEKDAY, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .match(/[a-z]+|\d+/g);
  if (parts?.length !== 3 || parts.some((part) => /\d{5}/.test(part))) return undefined;
  const monthAt = parts.findIndex((part) => /[a-z]/.test(part));
  const [a, b, c] = parts.map((part, at) =>
    at === monthAt ? MONTHS.indexOf(part.slice(0, 3)) + 1 : Number(part),
  ) as [number, number, number];
  if (parts[0].length === 4) return dayOf(a, b, c);
  if (monthAt === 2) return undefined;
  return monthAt === 0 || (monthAt < 0 && order === 'monthFirst') ? dayOf(c, a, b) : dayOf(c, b, a);
}

interface WrittenTime {
  /** What the clock shows, as if in UTC. */
  clock: number;
  /** From UTC, where the cell gives it. */
  offset?: number;
}

function offsetOf(hours = '0', minutes = '0'): number {
  return (Number(hours) * 60 + Number(minutes) * (hours.startsWith('-') ? -1 : 1)) * MINUTE;
}

/** A date with no time is due by the end of its day. */
function readTime(cell: string, order: DateOrder): WrittenTime | undefined {
  if (cell.length > 60) return undefined;
  const text = cell.toLowerCase().replace(/\s/g, ' ');
  const time = TIME.exec(text);
  const day = readDay(text.slice(0, time?.index), order);
  const [, hours = '0', minutes = '0', seconds = '0', half, utc, offsetHours, offsetMinutes] = time ?? [];
  if (day === undefined || Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59)
    return undefined;
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  const sinceMidnight = (hour * 60 + Number(minutes)) * MINUTE + Number(seconds) * 1_000;
  if (utc || offsetHours) return { clock: day + sinceMidnight, offset: offsetOf(offsetHours, offsetMinutes) };
  // Databases and spreadsheets write a plain date as its midnight.
  return { clock: day + (sinceMidnight || DAY - MINUTE) };
}

export function isDate(cell: string): boolean {
  return Boolean(readTime(cell, 'dayFirst') ?? readTime(cell, 'monthFirst'));
}

/** The order that a column proves, by holding dates such as `30/01/2028` that read one way only. */
export function provenDateOrder(cells: Iterable<string>): DateOrder | undefined {
  const proven = new Set<DateOrder>();
  for (const cell of cells) {
    const dayFirst = readTime(cell, 'dayFirst');
    if (!dayFirst !== !readTime(cell, 'monthFirst')) proven.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}

const inWords = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** The days that a cell such as `03/04/2028` can mean, in words, or null when it has one meaning. */
export function twoDates(cell: string): Record<DateOrder, string> | null {
  const dayFirst = readTime(cell, 'dayFirst')?.clock;
  const monthFirst = readTime(cell, 'monthFirst')?.clock;
  if (dayFirst === undefined || monthFirst === undefined || dayFirst === monthFirst) return null;
  return { dayFirst: inWords.format(dayFirst), monthFirst: inWords.format(monthFirst) };
}

/** Gives the time in a cell, or the end of a sentence that says what is wrong with it. */
export function dueReader(
  order: DateOrder | undefined,
  timeZone: string | undefined,
): (cell: string) => Date | string {
  const zone = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const offsetAt = (time: number): number => {
    const [, hours, minutes] = /GMT([+-]\d\d):(\d\d)/.exec(zone.format(time)) ?? [];
    return offsetOf(hours, minutes);
  };
  return (cell) => {
    const dates = order ? null : twoDates(cell);
    if (dates) return `can mean ${dates.dayFirst} or ${dates.monthFirst}. Write it year first`;
    const time =
      readTime(cell, order ?? 'dayFirst') ??
      readTime(cell, order === 'monthFirst' ? 'dayFirst' : 'monthFirst');
    if (!time) return 'is not a date. Write it as 2028-03-31 or 2028-03-31 14:30';
    // The offset is looked up twice, since the clocks may change between the first estimate and the time itself.
    return new Date(time.clock - (time.offset ?? offsetAt(time.clock - offsetAt(time.clock))));
  };
}
