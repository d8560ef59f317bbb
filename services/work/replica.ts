import type { Actor } from '@warehouse/core/model/member';
import type { Task, TaskDetail } from '@warehouse/core/model/task';
import { isWorkable } from '@warehouse/core/task/task-state';
import type { Operation } from '@warehouse/core/wire/operations';
import type { KeyValueStore } from '@/services/storage/key-value-store';
import { Drafts } from './drafts';
import { MemberStore } from './member-store';
import { Queue } from './queue';
import { ownerOf, type TaskUpdate } from './records';
import { ServerClock } from './server-clock';
import { TaskCache } from './task-cache';
import { STORED, TaskIndex, UNFOLLOWED } from './task-index';
import { headerOf, reuseUnchanged, withOperations } from './task-merging';

export interface ReplicaOptions {
  store: KeyValueStore;
  serverUrl: string;
  member: Actor;
  /** The device's own clock, which may be wrong. */
  now: () => number;
  newId: () => string;
}

/** A cached task with the queued operations that were applied to it. */
interface View {
  base: TaskDetail;
  operations: readonly Operation[];
  task: TaskDetail;
}

/** All that the device holds for one member. It never touches the network. */
export class Replica {
  member: Actor;
  /** Rises with every change, so that what is derived from the replica can be kept until then. */
  version = 0;
  readonly store: MemberStore;
  readonly clock: ServerClock;
  readonly queue: Queue;
  readonly drafts: Drafts;
  readonly cache: TaskCache;
  readonly index: TaskIndex;
  /** The ids of the tasks on screen, once for each screen. */
  readonly watched: string[] = [];
  private readonly views = new Map<string, View>();
  private readonly listeners = new Set<() => void>();

  constructor({ store, serverUrl, member, now, newId }: ReplicaOptions) {
    const isNeeded = (task: Task): boolean => this.isNeeded(task);
    const makeRoomForWork = async (): Promise<boolean> =>
      (await this.cache.evict((task) => !isNeeded(task))) || (await this.index.evict()) || this.cache.evict();
    this.member = member;
    this.store = new MemberStore(store, ownerOf(serverUrl, member.uid));
    this.clock = new ServerClock(this.store, now);
    this.queue = new Queue(this.store, makeRoomForWork);
    this.drafts = new Drafts(this.store, makeRoomForWork);
    this.cache = new TaskCache({ store: this.store, now, newId, isNeeded });
    this.index = new TaskIndex(this.store);
  }

  async load(): Promise<void> {
    await Promise.all(
      [this.clock, this.queue, this.drafts, this.cache, this.index].map((part) => part.load()),
    );
    for (const task of this.cache.all()) this.index.note(headerOf(task), STORED);
  }

  /** Keeps up with what other tabs store, until the result is called. */
  followOtherTabs(): () => void {
    const { store, queue, drafts, cache, index } = this;
    const stops = [
      store.watch('draft', (id, draft) => drafts.adopt(id, draft)),
      store.watch('change', (id, change) => {
        queue.adopt(id, change);
        this.changed();
      }),
      store.watch('task', (id, record) => {
        cache.adoptTask(id, record);
        if (record) index.note(headerOf(record.detail), STORED);
        this.changed();
      }),
      store.watch('update', (id, update) => {
        cache.adoptUpdate(id, update);
        if (update) index.note(update.task, STORED);
        this.changed();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  changed(): void {
    this.version++;
    for (const taskId of this.views.keys()) if (!this.cache.get(taskId)) this.views.delete(taskId);
    for (const listener of this.listeners) listener();
  }

  /** The cached task with queued work applied. It is the same object until it changes. */
  view(taskId: string): TaskDetail | null {
    const base = this.cache.get(taskId);
    if (!base) return null;
    const operations = this.queue.waitingFor(taskId);
    const last = this.views.get(taskId);
    if (last?.base === base && last.operations === operations) return last.task;

    const grew = last?.base === base && last.operations.every((known, index) => known === operations[index]);
    const [from, toApply] = grew ? [last.task, operations.slice(last.operations.length)] : [base, operations];
    const task = reuseUnchanged(last?.task, withOperations(from, toApply, this.member, this.clock.now()));
    this.views.set(taskId, { base, operations, task });
    return task;
  }

  /** Every known task, with queued work applied. */
  headers(): Task[] {
    return this.index.all().map((task) => (this.hasWaiting(task.id) && this.view(task.id)) || task);
  }

  hasWaiting(taskId: string): boolean {
    return this.queue.waitingFor(taskId).length > 0;
  }

  isMyWork(task: Task): boolean {
    return task.assigneeUid === this.member.uid && isWorkable(task);
  }

  isNeeded(task: Task): boolean {
    const halfCounted = isWorkable(task) && this.drafts.get(task.id) !== null;
    return this.isMyWork(task) || halfCounted || this.hasWaiting(task.id) || this.watched.includes(task.id);
  }

  /** Takes a whole task from the server. It shows at once, and the result resolves when it is stored. */
  accept(task: TaskDetail, run: number = this.index.run, replaces?: TaskDetail): Promise<void> {
    this.index.note(headerOf(task), run);
    return this.index.get(task.id) ? this.showWhile(this.cache.put(task, replaces)) : Promise.resolve();
  }

  acceptUpdate(update: TaskUpdate): Promise<void> {
    this.index.note(update.task, UNFOLLOWED);
    return this.cache.update(update);
  }

  /** For a task that the server no longer has. */
  forget(taskId: string): Promise<void> {
    this.index.noteDeleted(taskId);
    return this.showWhile(this.cache.remove(taskId));
  }

  private async showWhile(storing: Promise<void>): Promise<void> {
    this.changed();
    await storing;
    this.changed();
  }
}
