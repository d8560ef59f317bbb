import type { Member } from '@warehouse/core/model/member';
import { isRestored } from '@warehouse/core/wire/pull';
import type { ApiClient } from '@/services/api/api-client';
import type { LocalWork } from '../local-work';
import { sendErrors } from './error-reports';
import { Pull } from './pull';
import { Push } from './push';
import { Restore } from './restore';
import { Schedule } from './schedule';
import { TaskDownloads } from './task-downloads';
import { TaskLists } from './task-lists';

export interface SyncOptions {
  api: ApiClient;
  now: () => number;
  /** Hears of the member as the server has them, with each pull. */
  onMember?: (member: Member) => void;
}

/** Pushes the queue and pulls changes. The two run apart, so that a long download never holds up a confirmation. */
export class Sync {
  readonly lists: TaskLists;
  readonly downloads: TaskDownloads;
  readonly pushing: Schedule = new Schedule(
    () => this.pushOnce(),
    () => this.reportConnection(this.pushing, this.pulling),
  );
  readonly pulling: Schedule = new Schedule(
    () => this.pullOnce(),
    () => this.reportConnection(this.pulling, this.pushing),
  );
  private readonly api: ApiClient;
  private readonly restore: Restore;
  private readonly push: Push;
  private readonly pull: Pull;

  constructor(
    private readonly local: LocalWork,
    { api, now, onMember = () => {} }: SyncOptions,
  ) {
    this.api = api;
    this.restore = new Restore(local, api);
    this.lists = new TaskLists(local, api);
    this.downloads = new TaskDownloads(local, api, this.restore, now);
    this.push = new Push(local, api, this.restore);
    this.pull = new Pull(local, api, this.lists, onMember);
  }

  isOnline(): boolean {
    return this.pushing.failure === null && this.pulling.failure === null;
  }

  /** Each of these two tells whether there is more to do at once. */
  private async pushOnce(): Promise<boolean> {
    if (this.local.store.isClosed || !this.push.hasWork()) return false;
    await this.push.step();
    return this.push.hasWork();
  }

  private async pullOnce(): Promise<boolean> {
    const { local, restore, pushing } = this;
    if (local.store.isClosed) return false;
    if (restore.isUnderWay) {
      // Until the server has the device's work again, its tasks would show picked lines as pending.
      await pushing.run();
      return !restore.isUnderWay;
    }
    try {
      if (!(await this.pull.step())) return true;
    } catch (error) {
      if (!isRestored(error)) throw error;
      restore.begin();
      return true;
    }
    // A large catalogue takes a while, and tasks must not wait for it.
    void local.catalogue.update((since) => this.api.getCatalogueChanges(since));
    const [more] = await Promise.all([
      this.downloads.step(),
      this.lists.step().then(() => local.index.save()),
    ]);
    // Losing a task queues its half-counted lines.
    if (this.push.hasWork() && pushing.failure === null) pushing.runSoon();
    await sendErrors(local, this.api);
    return more || restore.isUnderWay;
  }

  /** When one direction gets through again, the other need not wait for its next try. */
  private reportConnection(changed: Schedule, other: Schedule): void {
    this.local.changed();
    if (changed.failure === null && other.failure !== null) void other.run();
  }
}
