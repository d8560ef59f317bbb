/** A code that is not seen for this long has left the view. Cameras report a held code up to 800 ms apart. */
const LEFT_VIEW_MS = 1_100;
/** How long a wrong code waits for a right one. Frames on the web are 300 ms apart. */
const WAIT_FOR_MATCH_MS = 400;

interface Sighting {
  value: string;
  firstAt: number;
  lastAt: number;
  state: 'waiting' | 'matched' | 'reported';
}

/** Turns a camera's stream of sightings into scans: one for each time in view, and a match before the rest. */
export class CameraGate {
  private readonly inView = new Map<string, Sighting>();
  private readonly identify: (value: string) => string;

  /** Codes with the same identity are one code. */
  constructor(identify: (value: string) => string) {
    this.identify = identify;
  }

  /** True when the code is to be taken now. One that was wrong can become right, as an item does after its bin. */
  see(value: string, now: number, isMatch: (value: string) => boolean): boolean {
    this.forgetGone(now);
    const identity = this.identify(value);
    const sighting = this.inView.get(identity) ?? { value, firstAt: now, lastAt: now, state: 'waiting' };
    sighting.lastAt = now;
    this.inView.set(identity, sighting);
    if (sighting.state === 'matched' || !isMatch(value)) return false;
    sighting.state = 'matched';
    return true;
  }

  /** A wrong code with no match seen around it, once. To be asked several times a second. */
  dueMismatch(now: number): string | null {
    this.forgetGone(now);
    const matches = [...this.inView.values()].filter(({ state }) => state === 'matched');
    const matchSeenAt = Math.max(...matches.map(({ lastAt }) => lastAt));
    for (const [identity, sighting] of this.inView) {
      if (sighting.state !== 'waiting' || now - sighting.firstAt < WAIT_FOR_MATCH_MS) continue;
      if (matches.length === 0) {
        sighting.state = 'reported';
        return sighting.value;
      }
      // It counts only if it is seen again after the match has gone.
      if (sighting.lastAt - matchSeenAt < WAIT_FOR_MATCH_MS) this.inView.delete(identity);
    }
    return null;
  }

  private forgetGone(now: number): void {
    for (const [identity, { lastAt }] of this.inView)
      if (now - lastAt > LEFT_VIEW_MS) this.inView.delete(identity);
  }
}
