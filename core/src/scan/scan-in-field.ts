import { MACHINE_MS_PER_KEY, MIN_SCAN_LENGTH, SUFFIX_WAIT_MS, suffixOf, type Suffix } from './wedge';

/** Some scanners end with both a carriage return and a line feed. */
const SECOND_SUFFIX_MS = 100;

/** The radio or a busy screen may hold up this share of a scan's keys. */
const MOST_SLOW_KEYS = 1 / 4;

interface Change {
  textBefore: string;
  keys: string;
  at: number;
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
  private allSelected = false;
  /** The changes since the last pause. */
  private changes: Change[] = [];
  private endedAt = -Infinity;

  /** A phone can report a whole scan as one change. */
  constructor({ batchesKeys }: { batchesKeys: boolean }) {
    this.batchesKeys = batchesKeys;
  }

  /** The app has put this text into the field. */
  holds(text: string): void {
    if (text !== this.text) this.allSelected = false;
    this.text = text;
  }

  /** Text that replaces all of the old may begin as the old did, so comparing the two would cut it short. */
  selects({ start, end }: { start: number; end: number }): void {
    this.allSelected = start === 0 && end === this.text.length;
  }

  /** Keys have changed the field's text. Gives the suffix, if they ended with one. */
  change(text: string, now: number): Suffix | undefined {
    const keys = this.allSelected ? text : insertion(this.text, text);
    const pasted = keys.length > 1 && !this.batchesKeys && !suffixOf(keys);
    if (!keys || pasted || this.hasPaused(now)) this.changes = [];
    if (keys && !pasted) this.changes.push({ textBefore: this.text, keys, at: now });
    this.holds(text);
    this.endedAt = -Infinity;
    return suffixOf(keys);
  }

  /** The scan that the suffix ends, with the text that the field had before it. Null after typing. */
  end(suffix: Suffix, now: number): { value: string; textBefore: string } | null {
    const changes = suffix !== 'none' && this.hasPaused(now) ? [] : this.changes;
    this.changes = [];
    const slow = changes.map(({ at }, index) => {
      const nextAt = changes[index + 1]?.at ?? (suffix === 'none' ? at : now);
      return nextAt - at > MACHINE_MS_PER_KEY;
    });
    // Two slow keys in a row were typed, so the scan can only be what follows them.
    const start = slow.findLastIndex((isSlow, index) => isSlow && slow[index - 1]) + 1;
    const [first, ...rest] = changes.slice(start);
    if (!first || slow.slice(start).filter(Boolean).length > (1 + rest.length) * MOST_SLOW_KEYS) return null;
    const keys = [first, ...rest].map((change) => change.keys).join('');
    // One change may also be words that were completed or dictated. A code has a digit and no space.
    const isCode =
      rest.length > 0 || suffixOf(keys) !== undefined || (/\d/.test(keys) && !keys.includes(' '));
    if (keys.length < MIN_SCAN_LENGTH || !isCode) return null;
    this.text = first.textBefore;
    this.endedAt = now;
    return { value: keys.trim(), textBefore: first.textBefore };
  }

  justEnded(now: number): boolean {
    return now - this.endedAt < SECOND_SUFFIX_MS;
  }

  private hasPaused(now: number): boolean {
    return now - (this.changes.at(-1)?.at ?? now) > SUFFIX_WAIT_MS;
  }
}
