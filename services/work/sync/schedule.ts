import { messageOf } from '@warehouse/core/text/words';

const INTERVAL_MS = 2_000;
/** Leaving a dead spot raises no event on the device, so the longest wait stays short. */
const RETRY_MS = [500, 1_000, 2_000];
const LONGEST_RETRY_MS = 4_000;
/** Long enough for a slow phone to draw the next screen first. */
const SOON_MS = 150;

/** Runs a job that uses the network, one run at a time: on request, and by the clock once started. */
export class Schedule {
  /** Why the last run failed. */
  failure: string | null = null;
  private failures = 0;
  private running: Promise<void> | null = null;
  private wanted = false;
  private started = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    /** Resolves to true when there is more to do at once. */
    private readonly step: () => Promise<boolean>,
    private readonly onFailureChange: () => void,
  ) {}

  start(): void {
    this.started = true;
    void this.run();
  }

  stop(): void {
    this.started = false;
    clearTimeout(this.timer);
  }

  /** Resolves after a run that began after this call, whether or not that run failed. */
  run(): Promise<void> {
    this.wanted = true;
    return (this.running ??= this.runWhileWanted());
  }

  /** Runs after the screen has had time to redraw, or at once if the schedule is not started. */
  runSoon(): void {
    if (this.started) setTimeout(() => void this.run(), SOON_MS);
    else void this.run();
  }

  private async runWhileWanted(): Promise<void> {
    clearTimeout(this.timer);
    while (this.wanted) {
      this.wanted = false;
      try {
        if (await this.step()) this.wanted = true;
        this.report(null);
      } catch (error) {
        this.report(messageOf(error));
      }
    }
    this.running = null;
    const delay = this.failure === null ? INTERVAL_MS : (RETRY_MS[this.failures - 1] ?? LONGEST_RETRY_MS);
    if (this.started) this.timer = setTimeout(() => void this.run(), delay);
  }

  private report(failure: string | null): void {
    this.failures = failure === null ? 0 : this.failures + 1;
    if (failure === this.failure) return;
    this.failure = failure;
    this.onFailureChange();
  }
}
