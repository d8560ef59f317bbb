import { isMachinePace, SUFFIX_WAIT_MS, suffixOf, type Suffix } from './wedge';

/** A longer wait between the first keys shows a hand. Later in a scan it is a stall of the radio. */
const MAX_OPENING_GAP_MS = 100;
/** Some scanners end with both a carriage return and a line feed. */
const SECOND_SUFFIX_MS = 100;

interface Burst {
  textBefore: string;
  keys: string;
  changes: number;
  firstAt: number;
  lastAt: number;
}

/** What was put into `before`, at the caret or over a selection, to give `after`. */
function insertion(before: string, after: string): string {
  if (after.length === 1) return after;
  let start = 0;
  while (start < before.length && before[start] === after[start]) start++;
  let kept = 0;
  while (kept < Math.min(before.length, after.length) - start && before.at(-1 - kept) === after.at(-1 - kept))
    kept++;
  return after.slice(start, after.length - kept);
}

/** Tells a scan from typing, by its pace, in a field that holds text of its own, such as a note or a quantity. */
export class ScanInField {
  private readonly batchesKeys: boolean;
  private text = '';
  private burst: Burst | null = null;
  private endedAt = -Infinity;

  /** A phone can report a whole scan as one change. */
  constructor({ batchesKeys }: { batchesKeys: boolean }) {
    this.batchesKeys = batchesKeys;
  }

  /** The app has put this text into the field. */
  holds(text: string): void {
    this.text = text;
  }

  /** Keys have changed the field's text. Gives the suffix, if they ended with one. */
  change(text: string, now: number): Suffix | undefined {
    const keys = insertion(this.text, text);
    const begun = { textBefore: this.text, keys: '', changes: 0, firstAt: now };
    const burst = this.burst && this.continues(this.burst, now) ? this.burst : begun;
    const pasted = keys.length > 1 && !this.batchesKeys && !suffixOf(keys);
    this.burst =
      keys && !pasted ? { ...burst, keys: burst.keys + keys, changes: burst.changes + 1, lastAt: now } : null;
    this.text = text;
    this.endedAt = -Infinity;
    return suffixOf(keys);
  }

  /** The scan that the suffix ends, with the text that the field had before it. Null after typing. */
  end(suffix: Suffix, now: number): { value: string; textBefore: string } | null {
    const { burst } = this;
    this.burst = null;
    if (!burst) return null;
    const { keys, textBefore, changes, firstAt, lastAt } = burst;
    // One change may also be a word that the keyboard completed. Words have no digits.
    const keyed = changes > 1 || suffixOf(keys) !== undefined || /\d/.test(keys);
    const endAt = suffix === 'none' ? lastAt : now;
    if (!keyed || endAt - lastAt > SUFFIX_WAIT_MS || !isMachinePace(keys, endAt - firstAt)) return null;
    this.text = textBefore;
    this.endedAt = now;
    return { value: keys.trim(), textBefore };
  }

  justEnded(now: number): boolean {
    return now - this.endedAt < SECOND_SUFFIX_MS;
  }

  private continues({ keys, firstAt, lastAt }: Burst, now: number): boolean {
    return now - lastAt <= (isMachinePace(keys, lastAt - firstAt) ? SUFFIX_WAIT_MS : MAX_OPENING_GAP_MS);
  }
}
