import type { TaskDetail } from '@warehouse/core/model/task';
import { isWorkable } from '@warehouse/core/task/task-state';
import type { TaskUpdate } from '@warehouse/core/wire/operations';
import pLimit from 'p-limit';
import type { RecordStore } from '../store/record-store';
import type { Records } from '../store/records';
import { OUTDATED, reuseUnchanged, withUpdate } from './task-merging';

/** Limits on the tasks that were only looked at. Those that the member needs are kept besides. */
const MAX_SPARE_TASKS = 100;
const MAX_SPARE_LINES = 5_000;
/** The updates that are stored beside a task before it is written whole again. */
const MAX_UPDATES = 100;

interface Entry {
  detail: TaskDetail;
  usedAt: number;
  /** The updates since the task was stored whole, by record id. `detail` includes them. */
  updates: Map<string, TaskUpdate>;
  /** False when the task is in memory alone, for lack of room. */
  stored: boolean;
}

interface CacheOptions {
  store: RecordStore;
  now: () => number;
  newId: () => string;
  /** Whether the member has work on a task, or has it on screen. */
  isNeeded: (task: TaskDetail) => boolean;
}

function inOrder(updates: Iterable<[string, TaskUpdate]>): [string, TaskUpdate][] {
  return [...updates].sort(([, a], [, b]) => a.task.revision - b.task.revision);
}

/**
 * Whole tasks as the server last gave them. The answer to a confirmation is stored as a small update beside
 * its task, so that a long task is not written again for each line.
 */
export class TaskCache {
  private readonly entries = new Map<string, Entry>();
  private readonly oneAtATime = pLimit(1);

  constructor(private readonly options: CacheOptions) {}

  async load(): Promise<void> {
    const { store } = this.options;
    const [tasks, updates] = await Promise.all([store.readAll('task'), store.readAll('update')]);
    for (const [id, record] of tasks) this.adoptTask(id, record);
    for (const [id, update] of inOrder(updates)) this.adoptUpdate(id, update);
    const strays = [...updates].filter(([, { task }]) => !tasks.has(task.id)).map(([id]) => id);
    await store.remove('update', strays).catch(() => {});
  }

  get(taskId: string): TaskDetail | undefined {
    return this.entries.get(taskId)?.detail;
  }

  all(): TaskDetail[] {
    return [...this.entries.values()].map(({ detail }) => detail);
  }

  /** Whether a task that the member needs would be missing after a restart. */
  lacksRoom(): boolean {
    return this.unstored().length > 0;
  }

  touch(taskId: string): void {
    const entry = this.entries.get(taskId);
    if (entry) entry.usedAt = this.options.now();
  }

  /** Takes a whole task at once, and resolves when it is stored. A copy older than the cached one is ignored. */
  async put(task: TaskDetail): Promise<void> {
    const known = this.entries.get(task.id);
    if (known && task.revision < known.detail.revision) return;
    // The answer to a confirmation can overtake a download that does not have it yet.
    const updates = inOrder(known?.updates ?? []).map(([, update]) => update);
    const detail = reuseUnchanged(known?.detail, updates.reduce(withUpdate, task));
    if (known?.stored && detail === known.detail) return;

    const entry = known ?? { detail, usedAt: this.options.now(), updates: new Map(), stored: true };
    entry.detail = detail;
    this.entries.set(task.id, entry);
    await this.oneAtATime(async () => {
      await this.writeWhole(entry);
      if (!known) await this.trim();
    });
  }

  /** Has every task fetched again, whatever the server's revision. Until then they can still be worked on. */
  outdate(): void {
    for (const entry of this.entries.values()) {
      entry.detail = { ...entry.detail, revision: OUTDATED };
      entry.updates.forEach((update, id) =>
        entry.updates.set(id, { ...update, task: { ...update.task, revision: OUTDATED } }),
      );
    }
  }

  async storeAll(): Promise<void> {
    for (const entry of [...this.entries.values()]) await this.oneAtATime(() => this.writeWhole(entry));
  }

  /** Once this resolves, the store holds the task with this update, or does not hold the task. */
  async update(update: TaskUpdate): Promise<void> {
    const id = this.options.newId();
    const entry = this.entries.get(update.task.id);
    const isNew = entry !== undefined && update.task.revision > entry.detail.revision;
    if (isNew) this.adoptUpdate(id, update);
    await this.oneAtATime(async () => {
      if (!isNew || !entry.stored) return;
      if (!(await this.options.store.write('update', id, update, () => this.evictFor(entry)))) {
        await this.unstore(entry);
      } else if (entry.updates.size > MAX_UPDATES || !isWorkable(entry.detail)) {
        await this.writeWhole(entry);
      }
    });
  }

  async remove(taskId: string): Promise<void> {
    const entry = this.entries.get(taskId);
    this.entries.delete(taskId);
    if (entry) await this.oneAtATime(() => this.unstore(entry));
  }

  /** Frees the room of the least useful task. It stays in memory, so that work on it can go on. */
  async evict(mayGo: (task: TaskDetail) => boolean = () => true): Promise<boolean> {
    const victim = this.byUse().findLast(({ stored, detail }) => stored && mayGo(detail));
    if (victim) await this.unstore(victim);
    return victim !== undefined;
  }

  /** Tries again to store the needed tasks that found no room. */
  async storeMissing(): Promise<void> {
    for (const entry of this.unstored()) await this.oneAtATime(() => this.writeWhole(entry));
  }

  /** Takes on a task that is in the store, or no longer is. */
  adoptTask(taskId: string, record: Records['task'] | undefined): void {
    const entry = this.entries.get(taskId);
    if (!entry) {
      if (record) this.entries.set(taskId, { ...record, updates: new Map(), stored: true });
      return;
    }
    const updates = inOrder(entry.updates).map(([, update]) => update);
    const detail = record && updates.reduce(withUpdate, record.detail);
    entry.stored = detail !== undefined && detail.revision >= entry.detail.revision;
    if (detail && entry.stored) entry.detail = reuseUnchanged(entry.detail, detail);
  }

  adoptUpdate(id: string, update: TaskUpdate | undefined): void {
    if (!update) return this.entries.forEach(({ updates }) => updates.delete(id));
    const entry = this.entries.get(update.task.id);
    if (!entry) return;
    entry.updates.set(id, update);
    entry.detail = withUpdate(entry.detail, update);
  }

  private unstored(): Entry[] {
    return [...this.entries.values()].filter(
      ({ stored, detail }) => !stored && this.options.isNeeded(detail),
    );
  }

  /** Needed tasks first, then unfinished ones, and the last used first among those. */
  private byUse(): Entry[] {
    const worth = ({ detail }: Entry): number =>
      this.options.isNeeded(detail) ? 2 : Number(isWorkable(detail));
    return [...this.entries.values()].sort((a, b) => worth(b) - worth(a) || b.usedAt - a.usedAt);
  }

  private evictFor({ detail }: Entry): Promise<boolean> {
    return this.evict((other) => other.id !== detail.id && !this.options.isNeeded(other));
  }

  private async writeWhole(entry: Entry): Promise<void> {
    const { detail, usedAt } = entry;
    if (this.entries.get(detail.id) !== entry) return;
    entry.stored = await this.options.store.write('task', detail.id, { detail, usedAt }, () =>
      this.evictFor(entry),
    );
    // An outdated copy would show confirmed lines as pending after a restart, and they would be picked twice.
    if (!entry.stored) return this.unstore(entry);
    const included = [...entry.updates].filter(([, { task }]) => task.revision <= detail.revision);
    await this.removeUpdates(entry, included);
  }

  private async unstore(entry: Entry): Promise<void> {
    entry.stored = false;
    const updateIds = [...entry.updates.keys()];
    await this.options.store.remove('task', [entry.detail.id]);
    // The updates stay in memory, for a download that they have overtaken.
    await this.options.store.remove('update', updateIds);
  }

  private removeUpdates(entry: Entry, updates: [string, TaskUpdate][]): Promise<void> {
    const ids = updates.map(([id]) => id);
    for (const id of ids) entry.updates.delete(id);
    return this.options.store.remove('update', ids);
  }

  private async trim(): Promise<void> {
    let lines = 0;
    const surplus = this.byUse()
      .filter(({ detail }) => !this.options.isNeeded(detail))
      .filter(
        ({ detail }, index) => (lines += detail.lineCount) > MAX_SPARE_LINES || index >= MAX_SPARE_TASKS,
      );
    for (const { detail } of surplus) this.entries.delete(detail.id);
    for (const entry of surplus) await this.unstore(entry);
  }
}
