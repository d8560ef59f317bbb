import type { Member } from '@warehouse/core/model/member';
import type { Task, TaskDetail } from '@warehouse/core/model/task';
import { isWorkable } from '@warehouse/core/task/task-state';
import pLimit from 'p-limit';
import type { KeyValueStore } from '@/services/storage/key-value-store';
import { CatalogueCache } from './cache/catalogue-cache';
import { TaskCache } from './cache/task-cache';
import { FROM_STORE, TaskIndex } from './cache/task-index';
import { TaskViews } from './cache/task-views';
import { Queue } from './queue/queue';
import { evictOldestSent, SentLog } from './queue/sent-log';
import { RecordStore } from './store/record-store';
import { ownerOf, type Walk } from './store/records';
import { StoredMap } from './store/stored-map';
import { ServerClock } from './sync/server-clock';

const NOT_SAVED =
  'Not saved: this device has no storage left. Reconnect to send what waits, or free some space';
const NOT_CACHED = 'Storage is full. Your work is saved, but keep the app open until you are back online';
const UNREADABLE = 'Some work on this device cannot be read by this version of the app. Update the app';
const WALK_ID = 'current';

/** What the device gives to every member's work. */
export interface Device {
  store: KeyValueStore;
  /** For the catalogue and the log of sent work, which are large and are not needed to start. */
  bulkStore: KeyValueStore;
  /** The device's own clock, which may be wrong. */
  now: () => number;
  newId: () => string;
  /** Resolves when the app has nothing more urgent to do. */
  whenIdle?: () => Promise<void>;
}

export interface LocalWorkOptions extends Device {
  serverUrl: string;
  member: Member;
}

/** All that the device holds for one member. It never touches the network. */
export class LocalWork {
  member: Member;
  /** Rises with every change, so that what is derived from this can be kept until then. */
  version = 0;
  timesOutdated = 0;
  readonly newId: () => string;
  readonly store: RecordStore;
  readonly clock: ServerClock;
  readonly queue: Queue;
  readonly sent: SentLog;
  /** Half-counted lines, by task. */
  readonly drafts: StoredMap<'draft'>;
  readonly lost: StoredMap<'lost'>;
  /** The cursors of the latest answers. A server that does not know them all was restored from a backup. */
  readonly seen: StoredMap<'seen'>;
  readonly errors: StoredMap<'error'>;
  readonly cache: TaskCache;
  readonly index: TaskIndex;
  readonly catalogue: CatalogueCache;
  /** The ids of the tasks on screen, once for each screen. */
  readonly watched: string[] = [];
  /** Operations are queued through this, so that each is checked against, and based on, the one before it. */
  readonly oneAtATime = pLimit(1);
  private readonly walks: StoredMap<'walk'>;
  private readonly taskViews = new TaskViews();
  private readonly listeners = new Set<() => void>();
  private stopWatching: (() => void)[] = [];
  /** The length of the queue when the last save failed. Once it is shorter, there is room again. */
  private fullAt = Infinity;

  constructor({ store, bulkStore, serverUrl, member, now, newId, whenIdle }: LocalWorkOptions) {
    const owner = ownerOf(serverUrl, member.uid);
    const isNeeded = (task: Task): boolean => this.isNeeded(task);
    const makeRoom = async (): Promise<boolean> =>
      (await this.cache.evict((task) => !isNeeded(task))) ||
      (await this.index.evict()) ||
      (await evictOldestSent(store)) ||
      (await this.cache.evict(({ id }) => !this.drafts.get(id))) ||
      this.cache.evict();
    this.member = member;
    this.newId = newId;
    this.store = new RecordStore(store, owner);
    this.clock = new ServerClock(this.store, now, makeRoom);
    this.queue = new Queue(this.store, makeRoom);
    this.sent = new SentLog(bulkStore, owner, newId);
    this.drafts = new StoredMap(this.store, 'draft', makeRoom);
    this.lost = new StoredMap(this.store, 'lost', makeRoom);
    this.seen = new StoredMap(this.store, 'seen', makeRoom);
    this.errors = new StoredMap(this.store, 'error');
    this.walks = new StoredMap(this.store, 'walk', makeRoom);
    this.cache = new TaskCache({ store: this.store, now, newId, isNeeded });
    this.index = new TaskIndex(this.store);
    this.catalogue = new CatalogueCache(bulkStore, serverUrl, member.workspaceId, whenIdle);
  }

  /** Reads what the first screen needs, and from then on keeps up with what other tabs store. */
  async open(): Promise<void> {
    const { store, clock, queue, drafts, lost, seen, errors, walks, cache, index, changed } = this;
    this.stopWatching = [
      ...[drafts, seen].map((part) => part.watch()),
      ...[queue, lost, walks].map((part) => part.watch(changed)),
      store.watch('restore', () => this.outdate()),
      store.watch('task', (id, record) => {
        cache.adoptTask(id, record);
        if (record) index.noteWhole(record.detail, FROM_STORE);
        changed();
      }),
      store.watch('update', (id, update) => {
        cache.adoptUpdate(id, update);
        if (update) index.note(update.task, FROM_STORE);
        changed();
      }),
    ];
    await Promise.all(
      [clock, queue, drafts, lost, seen, errors, walks, cache, index].map((part) => part.load()),
    );
    for (const task of cache.all()) index.noteWhole(task, FROM_STORE);
  }

  /** Resolves when the operations made so far are stored, and the stores will change no more. */
  async close(): Promise<void> {
    for (const stop of this.stopWatching) stop();
    await this.oneAtATime(() => this.drafts.settled());
    await Promise.all([this.store, this.sent, this.catalogue].map((part) => part.close()));
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  changed = (): void => {
    this.version++;
    this.taskViews.keepOnly((taskId) => this.cache.get(taskId) !== undefined);
    for (const listener of this.listeners) listener();
  };

  /** Shows a change that is in memory already, and again once it is stored, as that can fail. */
  async showWhile(storing: Promise<unknown>): Promise<void> {
    this.changed();
    await storing;
    this.changed();
  }

  /** Has all that the device knows of tasks fetched again. It stays in use until then. */
  outdate(): void {
    this.timesOutdated++;
    this.cache.outdate();
    this.index.outdate();
    this.changed();
  }

  /** The cached task with waiting operations applied. It is the same object until it changes. */
  view(taskId: string): TaskDetail | null {
    const base = !this.index.isGone(taskId) && this.cache.get(taskId);
    return base ? this.taskViews.get(base, this.queue.waitingFor(taskId), this.member) : null;
  }

  /** The views of those of the tasks that are cached. */
  views(taskIds: Iterable<string>): TaskDetail[] {
    return [...taskIds].flatMap((taskId) => this.view(taskId) ?? []);
  }

  /** The latest that the server has said of a task, be it a header or the whole task. */
  newestCopy(taskId: string): Task | undefined {
    const [header, whole] = [this.index.get(taskId), this.cache.get(taskId)];
    return header && header.revision >= (whole?.revision ?? -Infinity) ? header : whole;
  }

  /** Every known task, with waiting operations applied. */
  headers(): Task[] {
    return this.index.all().map((task) => (this.hasWaiting(task.id) && this.view(task.id)) || task);
  }

  walk(): Walk | null {
    return this.walks.get(WALK_ID) ?? null;
  }

  async saveWalk(walk: Walk | null): Promise<void> {
    this.reportSave(await this.walks.set(WALK_ID, walk ?? undefined));
  }

  hasWaiting(taskId: string): boolean {
    return this.queue.waitingFor(taskId).length > 0;
  }

  isMyWork(task: Task): boolean {
    return task.assigneeUid === this.member.uid && isWorkable(task);
  }

  /** The tasks that are on screen, on the cart or half counted. */
  inUse(): string[] {
    return [...this.watched, ...(this.walk()?.taskIds ?? []), ...this.drafts.ids()];
  }

  isNeeded(task: Task): boolean {
    return this.isMyWork(task) || this.hasWaiting(task.id) || this.inUse().includes(task.id);
  }

  storageError(): string | null {
    if (this.queue.size >= this.fullAt) return NOT_SAVED;
    if (this.store.hasUnreadableWork) return UNREADABLE;
    return this.cache.lacksRoom() ? NOT_CACHED : null;
  }

  /** Shows the outcome of storing something that the member did, and throws when it did not fit. */
  reportSave(stored: boolean): void {
    this.fullAt = stored ? Infinity : this.queue.size;
    this.changed();
    if (!stored) throw new Error(NOT_SAVED);
  }
}
