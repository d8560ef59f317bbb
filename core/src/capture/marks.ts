import type { Reading } from '../ocr/types';

/** For each character of `text`, where it stands in `source`, or -1 if it differs. Case does not count. */
function origins(text: string, source: string): number[] {
  const same = (here: number, there: number): boolean =>
    text[here]?.toLowerCase() === source[there]?.toLowerCase();
  const positions = Array.from({ length: text.length }, (_, index) => index);
  const shift = source.length - text.length;
  if (shift === 0) return positions.map((index) => (same(index, index) ? index : -1));

  let start = 0;
  while (start < text.length && same(start, start)) start++;
  let end = text.length;
  while (end > start && end + shift > start && same(end - 1, end - 1 + shift)) end--;
  return positions.map((index) => (index < start ? index : index >= end ? index + shift : -1));
}

/** The positions in `text` that set it apart from `other`. */
export function differences(text: string, other: string): number[] {
  return origins(text, other).flatMap((origin, index) => (origin < 0 ? [index] : []));
}

/** The doubtful characters that an edit has left standing, by their positions in the edited text. */
export function remainingDoubts(reading: Reading, text: string): number[] {
  return origins(text, reading.text).flatMap((origin, index) =>
    reading.doubtful.includes(origin) ? [index] : [],
  );
}

/** What one tap can put in place of `text`. The first reading takes the place of the choice that is in use. */
export function choicesFor(reading: Reading, text: string): string[] {
  // A code that was read with confidence is what the label says, however close a known code may be.
  const near = reading.nearMatch && !reading.confident ? [reading.nearMatch.text] : [];
  const choices = [...new Set([...near, ...reading.alternatives])].slice(0, 3);
  return choices.map((choice) => (choice === text ? reading.text : choice));
}

/** Text that nothing vouches for. */
export function unsureReading(text: string): Reading {
  return { text, confident: false, doubtful: [], alternatives: [], vouchedBy: null, nearMatch: null };
}

/** Text that the operator has picked by looking at the label. */
export function checkedReading(text: string): Reading {
  return { ...unsureReading(text), confident: true, vouchedBy: 'Checked' };
}
