/** How long after the last keystroke a scanner's suffix may come. */
export const SUFFIX_WAIT_MS = 300;
/** No hand keeps up this pace. */
export const MACHINE_MS_PER_KEY = 60;
/** Fewer keys do not show a pace. */
export const MIN_SCAN_LENGTH = 3;
/** A shorter pause may be a radio stall inside one scan, so the text before it is kept. */
const STRAY_AFTER_MS = 1_000;

export const SUFFIXES = ['enter', 'tab', 'none'] as const;
/** What a scanner sends after each code. */
export type Suffix = (typeof SUFFIXES)[number];

/** The suffix at the end of some text, from a scanner that sends it as a character and not as a key. */
export function suffixOf(text: string): Suffix | undefined {
  if (text.endsWith('\t')) return 'tab';
  return /[\r\n]$/.test(text) ? 'enter' : undefined;
}

function isMachinePace(keys: string, duration: number): boolean {
  return keys.length >= MIN_SCAN_LENGTH && duration <= (keys.length - 1) * MACHINE_MS_PER_KEY;
}

export interface WedgeEntry {
  value: string;
  /** True when it was typed, and not sent by a scanner. */
  typed: boolean;
}

/**
 * Cuts the text of a field that a scanner types into, into scans. The caller clears the field after each one.
 * A phone drops a clear that the next keystroke overtakes, so text that was taken may still stand in front.
 */
export class Wedge {
  private readonly clearsAtOnce: boolean;
  private text = '';
  private taken = '';
  private burstFrom = 0;
  private burstAt = 0;
  private lastKeyAt = -Infinity;
  private followsStray = false;

  constructor({ clearsAtOnce }: { clearsAtOnce: boolean }) {
    this.clearsAtOnce = clearsAtOnce;
  }

  /** Text that no suffix has ended yet. */
  get pending(): string {
    return this.text.slice(this.taken.length);
  }

  /** The field now holds `text`. Gives the scans that a suffix character ended. */
  change(text: string, now: number): { value: string; suffix: Suffix }[] {
    if (text.length <= this.taken.length || !text.startsWith(this.taken)) this.reset();
    const appended = text.length > this.text.length && text.startsWith(this.text);
    if (!appended || !this.inBurst(now)) {
      // An edit is no part of a scan, but one character in place of all the text was typed over a selection.
      const afterEdit = text.length === 1 ? 0 : text.length;
      this.burstFrom = appended ? this.text.length : afterEdit;
      this.burstAt = now;
      this.followsStray = appended && now - this.lastKeyAt >= STRAY_AFTER_MS;
    }
    this.text = text;
    this.lastKeyAt = now;

    const pieces = this.pending.split(/(?<=[\t\r\n])/);
    const ended = pieces.flatMap((piece) => {
      const suffix = suffixOf(piece);
      return suffix ? [{ piece, suffix }] : [];
    });
    if (ended.length === 0) return [];
    this.taken += ended.map(({ piece }) => piece).join('');
    this.burstFrom = this.taken.length;
    return ended
      .map(({ piece, suffix }) => ({ value: piece.slice(0, -1), suffix }))
      .filter(({ value }) => value);
  }

  inBurst(now: number): boolean {
    return this.pending !== '' && now - this.lastKeyAt <= SUFFIX_WAIT_MS;
  }

  /** A suffix came, or the text was submitted by hand. A scan leaves behind whatever was typed before it. */
  end(now: number): WedgeEntry | null {
    const burst = this.text.slice(this.burstFrom);
    const machinePace = isMachinePace(burst, this.lastKeyAt - this.burstAt);
    const scanned = this.inBurst(now) && (burst === this.pending || (machinePace && this.followsStray));
    const value = scanned ? burst : this.pending;
    this.text = this.taken = this.clearsAtOnce ? '' : this.text;
    return value.trim() ? { value, typed: !scanned } : null;
  }

  /** The keys have stopped, and this scanner sends no suffix. Typed text stays pending. */
  endAtPause(): string | null {
    const scanned =
      this.pending && isMachinePace(this.text.slice(this.burstFrom), this.lastKeyAt - this.burstAt);
    return scanned ? (this.end(this.lastKeyAt)?.value ?? null) : null;
  }

  /** The field is known to be empty. */
  reset(): void {
    this.text = this.taken = '';
  }
}
