import type { Task } from '@warehouse/core/model/task';
import { compareListed, matchesFilter, type TaskFilter } from '@warehouse/core/task/listing';
import type { TaskPage } from '@warehouse/core/wire/task-lists';
import { messageOf } from '@warehouse/core/text/words';
import type { ApiClient } from '@/services/api/api-client';
import type { Replica } from './replica';
import { hasSameElements, isSame } from './task-merging';

/** A list that changes have thinned to fewer tasks than this takes its next page unasked. */
const SCREENFUL = 10;

export interface TaskListState {
  tasks: Task[];
  loading: boolean;
  /** Set only when there is nothing to show instead. */
  error: string | null;
  hasMore: boolean;
}

/** How far one filter's pages have been read. The tasks themselves are in the index. */
interface Listing {
  filter: TaskFilter;
  watchers: number;
  read?: { run: number; last: Task | undefined; next: string | null };
  reading?: Promise<void>;
  error?: string;
  shown?: { version: number; state: TaskListState };
}

/** The task lists on screen, read from the server a page at a time. */
export class TaskLists {
  private readonly listings = new Map<string, Listing>();

  constructor(
    private readonly replica: Replica,
    private readonly api: ApiClient,
  ) {}

  /** The same object until it changes. Offline (with a `failure`), it lists all that the device knows. */
  state(filter: TaskFilter, failure: string | null): TaskListState {
    const listing = this.listing(filter);
    const { read, shown } = listing;
    const { version } = this.replica;
    if (shown?.version === version) return shown.state;

    const found = this.tasksUpTo(filter, failure === null && read?.next ? read.last : undefined);
    const tasks = shown && hasSameElements(shown.state.tasks, found) ? shown.state.tasks : found;
    const unknown = !read && tasks.length === 0;
    const error = unknown ? (listing.error ?? failure) : null;
    const rest = {
      loading: unknown && error === null,
      error,
      hasMore: failure === null && Boolean(read?.next),
    };
    const unchanged = shown?.state.tasks === tasks && isSame({ ...shown.state, tasks: undefined }, rest);
    listing.shown = { version, state: unchanged ? shown.state : { tasks, ...rest } };
    return listing.shown.state;
  }

  /** Keeps a list's first page read, until the result is called. */
  watch(filter: TaskFilter): () => void {
    const listing = this.listing(filter);
    listing.watchers++;
    if (this.listing({}).read && this.isDue(listing)) void this.readNext(listing);
    return () => void listing.watchers--;
  }

  async loadMore(filter: TaskFilter): Promise<void> {
    const listing = this.listing(filter);
    if (listing.read?.next) await this.readNext(listing);
  }

  async step(): Promise<void> {
    const due = [...this.listings.values()].filter((listing) => listing.watchers > 0 && this.isDue(listing));
    await Promise.all(due.map((listing) => this.readNext(listing)));
  }

  /** Takes a page that was asked for during `run`. */
  addPage(filter: TaskFilter, { tasks, next }: TaskPage, run: number): void {
    if (run !== this.replica.index.run) return;
    this.replica.index.noteListed(tasks, run);
    Object.assign(this.listing(filter), { read: { run, last: tasks.at(-1), next }, error: undefined });
    this.replica.changed();
  }

  private listing(filter: TaskFilter): Listing {
    const key = [filter.type, filter.status, Boolean(filter.mine)].join();
    const listing = this.listings.get(key) ?? { filter, watchers: 0 };
    this.listings.set(key, listing);
    return listing;
  }

  /** Known tasks past the last page are left out, as there are unknown ones before them. */
  private tasksUpTo(filter: TaskFilter, last: Task | undefined): Task[] {
    const { replica } = this;
    return replica
      .headers()
      .filter((task) => matchesFilter(task, filter, replica.member.uid))
      .filter((task) => !last || replica.isMyWork(task) || compareListed(task, last) <= 0)
      .sort((a, b) => Number(replica.isMyWork(b)) - Number(replica.isMyWork(a)) || compareListed(a, b));
  }

  private isDue({ filter, read }: Listing): boolean {
    if (read?.run !== this.replica.index.run) return true;
    return read.next !== null && this.tasksUpTo(filter, read.last).length < SCREENFUL;
  }

  private readNext(listing: Listing): Promise<void> {
    const { run } = this.replica.index;
    return (listing.reading ??= this.api
      .listTasks(listing.filter, listing.read?.run === run ? listing.read.next : null)
      .then((page) => this.addPage(listing.filter, page, run))
      .catch((error: unknown) => {
        listing.error = messageOf(error);
        this.replica.changed();
      })
      .finally(() => (listing.reading = undefined)));
  }
}
