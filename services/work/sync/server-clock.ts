import type { MakeRoom, RecordStore } from '../store/record-store';

const CLOCK_ID = 'offset';
const WORTH_STORING_MS = 1_000;

export interface ClockReading {
  /** These two are by the device's clock. */
  sentAt: number;
  answeredAt: number;
  serverTime: string;
}

/** The server's time, as near as the device can tell it. */
export class ServerClock {
  private offset = 0;
  private storedOffset = 0;

  constructor(
    private readonly store: RecordStore,
    private readonly deviceNow: () => number,
    private readonly makeRoom: MakeRoom,
  ) {}

  async load(): Promise<void> {
    this.offset = this.storedOffset = (await this.store.readAll('clock')).get(CLOCK_ID) ?? 0;
  }

  now(): string {
    return new Date(this.deviceNow() + this.offset).toISOString();
  }

  /** Makes a call, and learns from its answer. */
  async timing<T extends { serverTime: string }>(call: () => Promise<T>): Promise<T> {
    const sentAt = this.deviceNow();
    const answer = await call();
    await this.learn({ sentAt, answeredAt: this.deviceNow(), serverTime: answer.serverTime });
    return answer;
  }

  /**
   * The server read its clock between the request and the answer. The offset moves only as far as that requires, so
   * a slow answer cannot spoil a good estimate.
   */
  async learn({ sentAt, answeredAt, serverTime }: ClockReading): Promise<void> {
    const time = Date.parse(serverTime);
    this.offset = Math.max(time - answeredAt, Math.min(this.offset, time - sentAt));
    if (Math.abs(this.offset - this.storedOffset) < WORTH_STORING_MS) return;
    if (await this.store.write('clock', CLOCK_ID, this.offset, this.makeRoom))
      this.storedOffset = this.offset;
  }
}
