import type { MemberStore } from './member-store';

const CLOCK_ID = 'offset';
const WORTH_STORING_MS = 1_000;

/** The server's time, as near as the device can tell it. */
export class ServerClock {
  private offset = 0;
  private storedOffset = 0;

  constructor(
    private readonly store: MemberStore,
    private readonly deviceNow: () => number,
  ) {}

  async load(): Promise<void> {
    this.offset = this.storedOffset = (await this.store.readAll('clock')).get(CLOCK_ID) ?? 0;
  }

  now(): string {
    return new Date(this.deviceNow() + this.offset).toISOString();
  }

  /**
   * Makes a call and learns from its answer. The server read its clock between the request and the answer,
   * so the offset moves only as far as that requires, and a slow answer cannot spoil a good estimate.
   */
  async timing<T extends { serverTime: string }>(call: () => Promise<T>): Promise<T> {
    const sentAt = this.deviceNow();
    const answer = await call();
    const serverTime = Date.parse(answer.serverTime);
    this.offset = Math.max(serverTime - this.deviceNow(), Math.min(this.offset, serverTime - sentAt));
    if (Math.abs(this.offset - this.storedOffset) >= WORTH_STORING_MS) {
      this.storedOffset = this.offset;
      await this.store.write('clock', CLOCK_ID, this.offset);
    }
    return answer;
  }
}
