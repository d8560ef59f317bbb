/** A code that is not seen for this long has left the view. Cameras report a held code up to 800 ms apart. */
const LEFT_VIEW_MS = 1_100;
/** How long a code may wait for its turn, on a camera that is busy reporting another. */
const TURN_MS = 5_000;
/** The time that a camera needs to focus after it starts. */
const FOCUS_MS = 600;
/** For the rest of a longer gap between two calls, the camera was closed or the app was busy, and saw nothing. */
const LONGEST_STEP_MS = 150;
/** How long a serial or an unexpected code waits for the rest of its label. */
const WAIT_FOR_OTHERS_MS = 400;
/** Added to every wait where the codes of one label come in different frames. */
const WAIT_FOR_TURNS_MS = 200;
const SAME_FRAME_MS = 50;

/**
 * - `expected`: what this step asks for.
 * - `serial`: could be the serial.
 * - `accepted`: would be taken, but leads away from this step.
 * - `idle`: right, but does nothing, such as the label of the verified bin.
 */
export type Verdict = 'expected' | 'serial' | 'accepted' | 'wrong' | 'idle';

export interface CodeJudge {
  judge(value: string): Verdict;
  /** True for two barcodes that may be on one box, such as its SKU and its EAN. */
  isSameUnit(a: string, b: string): boolean;
}

/** A code to act on, or the possible serials that the operator must choose from. */
export type CameraScan = { code: string } | { serials: string[] };

interface Sighting {
  value: string;
  firstAt: number;
  lastAt: number;
  /** `passed` codes were idle, were reported as wrong, or stood beside a better one. */
  state: 'waiting' | 'taken' | 'passed';
}

/** Turns a camera's stream of sightings into scans: one for each time in view, and the expected code first. */
export class CodesInView {
  private readonly sightings = new Map<string, Sighting>();
  private takesTurns = false;
  /** Runs only while the camera watches. All other times are read from it. */
  private clock = 0;
  private calledAt = -Infinity;
  private reportedAt = -Infinity;
  private focusedAt = 0;

  /** The camera has been opened. Android's reports one code a frame, so the codes in its view take turns. */
  resume({ takesTurns }: { takesTurns: boolean }): void {
    this.takesTurns = takesTurns;
    for (const { value } of this.inState('waiting')) this.sightings.delete(value);
    this.focusedAt = this.clock + FOCUS_MS;
  }

  /** A code outside the aiming frame is not read, but it has used up a turn. */
  see(value: string, now: number, inFrame = true): void {
    this.advance(now);
    const { clock } = this;
    this.reportedAt = clock;
    if (!inFrame) return;
    const sighting = this.sightings.get(value);
    if (sighting) sighting.lastAt = clock;
    else this.sightings.set(value, { value, firstAt: clock, lastAt: clock, state: 'waiting' });
  }

  /** Lets time pass, and forgets the codes that have left the view. */
  advance(now: number): void {
    this.clock += Math.min(now - this.calledAt, LONGEST_STEP_MS);
    this.calledAt = now;
    const busy = this.takesTurns && this.clock - this.reportedAt <= LEFT_VIEW_MS;
    for (const { value, lastAt } of this.sightings.values()) {
      const absence = this.clock - Math.max(lastAt, this.focusedAt);
      if (absence > (busy ? TURN_MS : LEFT_VIEW_MS)) this.sightings.delete(value);
    }
  }

  /** To be asked many times a second. It gives one scan at a time, since each changes what is expected next. */
  next(now: number, { judge, isSameUnit }: CodeJudge): CameraScan | null {
    this.advance(now);
    const taken = this.inState('taken');
    for (const sighting of this.inState('waiting')) {
      if (taken.some(({ value }) => isSameUnit(value, sighting.value))) sighting.state = 'taken';
    }
    // Of two barcodes on one box, the longer says more: the case, the lot or the expiry.
    const waiting = this.inState('waiting').sort((a, b) => b.value.length - a.value.length);
    const verdicts = waiting.map(({ value }) => judge(value));
    const judged = (verdict: Verdict): Sighting[] =>
      waiting.filter((_, index) => verdicts[index] === verdict);
    for (const sighting of judged('idle')) sighting.state = 'passed';

    const [expected] = judged('expected');
    if (expected) return this.hasWaited(judged('expected'), 0) ? this.take(expected) : null;

    const serials = judged('serial');
    const others = [...serials, ...judged('accepted'), ...judged('wrong')];
    const [best] = others;
    if (!best || !this.hasWaited([best], WAIT_FOR_OTHERS_MS)) return null;
    const since = best.firstAt - (this.takesTurns ? LEFT_VIEW_MS : SAME_FRAME_MS);
    const besideTaken = taken.some(({ value, lastAt }) => lastAt >= since && judge(value) !== 'idle');
    if (besideTaken && serials.length === 0) {
      // They count only if they are seen again once the taken code has gone.
      for (const { value } of others) this.sightings.delete(value);
      return null;
    }
    const scan = judged('wrong').includes(best) ? { code: best.value } : this.take(best);
    for (const sighting of others) if (sighting.state === 'waiting') sighting.state = 'passed';
    for (const sighting of serials) sighting.state = 'taken';
    return serials.length > 1 || besideTaken ? { serials: serials.map(({ value }) => value) } : scan;
  }

  /** A code that was wrong is judged afresh after this one: an item is right once its bin is verified. */
  private take(sighting: Sighting): CameraScan {
    for (const { value } of this.inState('passed')) this.sightings.delete(value);
    sighting.state = 'taken';
    return { code: sighting.value };
  }

  private hasWaited(sightings: Sighting[], wait: number): boolean {
    const due = this.clock - wait - (this.takesTurns ? WAIT_FOR_TURNS_MS : 0);
    return sightings.some(({ firstAt }) => firstAt <= due);
  }

  private inState(state: Sighting['state']): Sighting[] {
    return [...this.sightings.values()].filter((sighting) => sighting.state === state);
  }
}
