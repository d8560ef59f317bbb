/** How long after the last keystroke a scanner's suffix may come. */
export const SUFFIX_WAIT_MS = 300;
/** No hand keeps up this pace. */
const MACHINE_MS_PER_KEY = 60;
/** A shorter pause may be a radio stall inside one scan, so the text before it is kept. */
const STRAY_AFTER_MS = 1_000;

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

  /** The field now holds `text`. Gives the scans that a tab character ended. */
  change(text: string, now: number): WedgeEntry[] {
    if (text.length <= this.taken.length || !text.startsWith(this.taken)) this.text = this.taken = '';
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

    const ended = this.pending.split('\t').slice(0, -1);
    if (ended.length === 0) return [];
    this.taken = text.slice(0, text.lastIndexOf('\t') + 1);
    this.burstFrom = this.taken.length;
    return ended.filter(Boolean).map((value) => ({ value, typed: false }));
  }

  inBurst(now: number): boolean {
    return this.pending !== '' && now - this.lastKeyAt <= SUFFIX_WAIT_MS;
  }

  /** A suffix came, or the text was submitted by hand. A scan leaves behind whatever was typed before it. */
  end(now: number): WedgeEntry | null {
    const burst = this.text.slice(this.burstFrom);
    const machinePace = burst.length > 2 && now - this.burstAt <= burst.length * MACHINE_MS_PER_KEY;
    const scanned = this.inBurst(now) && (burst === this.pending || (machinePace && this.followsStray));
    const value = scanned ? burst : this.pending;
    this.text = this.taken = this.clearsAtOnce ? '' : this.text;
    return value.trim() ? { value, typed: !scanned } : null;
  }
}
