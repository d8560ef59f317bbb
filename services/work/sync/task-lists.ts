import type { Task } from '@warehouse/core/model/task';
import { compareListed, matchesFilter, type TaskFilter } from '@warehouse/core/task/listing';
import { messageOf } from '@warehouse/core/text/words';
import type { TaskPage } from '@warehouse/core/wire/task-lists';
import { shallowEqual } from 'fast-equals';
import type { ApiClient } from '@/services/api/api-client';
import type { LocalWork } from '../local-work';
import { noteSeen } from './history';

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

/** The same text for filters that mean the same. */
export function filterKey(filter: TaskFilter): string {
  const given = Object.entries(filter).filter(([, value]) => value !== undefined && value !== false);
  return JSON.stringify(Object.fromEntries(given.sort()));
}

/** The task lists on screen, read from the server a page at a time. */
export class TaskLists {
  private readonly listings = new Map<string, Listing>();

  constructor(
    private readonly local: LocalWork,
    private readonly api: ApiClient,
  ) {}

  /** The same object until it changes. Offline (with a `failure`), it lists all that the device knows. */
  state(filter: TaskFilter, failure: string | null): TaskListState {
    const listing = this.listing(filter);
    const { read, shown } = listing;
    const { version } = this.local;
    if (shown?.version === version) return shown.state;

    const hasMore = failure === null && Boolean(read?.next);
    const found = this.tasksUpTo(filter, hasMore ? read?.last : undefined);
    const tasks = shown && shallowEqual(shown.state.tasks, found) ? shown.state.tasks : found;
    const unknown = !read && tasks.length === 0;
    const error = unknown ? (listing.error ?? failure) : null;
    const state = { tasks, loading: unknown && error === null, error, hasMore };
    listing.shown = { version, state: shown && shallowEqual(shown.state, state) ? shown.state : state };
    return listing.shown.state;
  }

  /** Keeps a list's first page read, until the result is called. */
  watch(filter: TaskFilter): () => void {
    const listing = this.listing(filter);
    listing.watchers++;
    if (this.listing({}).read && this.needsPage(listing)) void this.readNext(listing);
    return () => void listing.watchers--;
  }

  async loadMore(filter: TaskFilter): Promise<void> {
    const listing = this.listing(filter);
    if (listing.read?.next) await this.readNext(listing);
  }

  async step(): Promise<void> {
    const due = [...this.listings.values()].filter(
      (listing) => listing.watchers > 0 && this.needsPage(listing),
    );
    await Promise.all(due.map((listing) => this.readNext(listing)));
  }

  /** Takes a page that was asked for during `run`. */
  addPage(filter: TaskFilter, { tasks, next, cursor }: TaskPage, run: number): void {
    if (run !== this.local.index.run) return;
    void noteSeen(this.local, [], cursor);
    this.local.index.noteListed(tasks, run);
    const listing = this.listing(filter);
    listing.read = { run, last: tasks.at(-1), next };
    listing.error = undefined;
    this.local.changed();
  }

  private listing(filter: TaskFilter): Listing {
    const key = filterKey(filter);
    const listing = this.listings.get(key) ?? { filter, watchers: 0 };
    this.listings.set(key, listing);
    return listing;
  }

  /** Known tasks past the last page are left out, as there are unknown ones before them. */
  private tasksUpTo(filter: TaskFilter, last: Task | undefined): Task[] {
    const { local } = this;
    return local
      .headers()
      .filter((task) => matchesFilter(task, filter, local.member.uid))
      .filter((task) => !last || local.isMyWork(task) || compareListed(task, last) <= 0)
      .sort((a, b) => Number(local.isMyWork(b)) - Number(local.isMyWork(a)) || compareListed(a, b));
  }

  private needsPage({ filter, read }: Listing): boolean {
    if (read?.run !== this.local.index.run) return true;
    return read.next !== null && this.tasksUpTo(filter, read.last).length < SCREENFUL;
  }

  private readNext(listing: Listing): Promise<void> {
    const { run } = this.local.index;
    return (listing.reading ??= this.api
      .listTasks(listing.filter, listing.read?.run === run ? listing.read.next : null)
      .then((page) => this.addPage(listing.filter, page, run))
      .catch((error: unknown) => {
        listing.error = messageOf(error);
        this.local.changed();
      })
      .finally(() => (listing.reading = undefined)));
  }
}
