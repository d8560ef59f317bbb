import type { Task } from '@warehouse/core/model/task';
import { compareListed } from '@warehouse/core/task/listing';
import type { MemberStore } from './member-store';
import { isSame } from './task-merging';

const LIST_ID = 'top';
const STORED_TASKS = 200;

/** The run of a header from the store, which anything that the server says replaces. */
export const STORED = -1;
/** The run of a header from the server that may have missed later changes. */
export const UNFOLLOWED = 0;

/**
 * The task headers that the device knows. A run is an unbroken stretch of following the server's changes.
 * A header that was asked for during the present run is current: every later change to it will arrive.
 */
export class TaskIndex {
  run = UNFOLLOWED;
  private readonly entries = new Map<string, { task: Task; run: number }>();
  private readonly deletedDrafts = new Set<string>();
  private unsaved = false;

  constructor(private readonly store: MemberStore) {}

  async load(): Promise<void> {
    for (const task of (await this.store.readAll('list')).get(LIST_ID) ?? []) this.note(task, STORED);
  }

  get(taskId: string): Task | undefined {
    return this.entries.get(taskId)?.task;
  }

  all(): Task[] {
    return [...this.entries.values()].map(({ task }) => task);
  }

  isCurrent(taskId: string): boolean {
    return this.entries.get(taskId)?.run === this.run;
  }

  /** Answers can overtake each other, so the higher revision stands. True when the header is news. */
  note(task: Task, run: number): boolean {
    if (task.status === 'draft' && this.deletedDrafts.has(task.id)) return false;
    const known = this.entries.get(task.id);
    const overrules = known?.run === STORED && run !== STORED;
    const stands = known && ((!overrules && known.task.revision > task.revision) || isSame(known.task, task));
    this.entries.set(task.id, { task: stands ? known.task : task, run: Math.max(run, known?.run ?? run) });
    return !stands;
  }

  /** Notes headers that no cached task carries, which are therefore worth saving. */
  noteListed(tasks: readonly Task[], run: number): void {
    for (const task of tasks) if (this.note(task, run)) this.unsaved = true;
  }

  drop(taskId: string): void {
    if (this.entries.delete(taskId)) this.unsaved = true;
  }

  /** Drops a task, and keeps a slow answer from bringing it back. */
  noteDeleted(taskId: string): void {
    this.deletedDrafts.add(taskId);
    this.drop(taskId);
  }

  /** For a server that went back to a backup, whose revisions are lower than those known here. */
  distrust(): void {
    for (const entry of this.entries.values()) entry.run = STORED;
    this.deletedDrafts.clear();
  }

  /** Stores the top of the list, to show at the next start. */
  async save(): Promise<void> {
    if (!this.unsaved) return;
    this.unsaved = false;
    await this.store.write('list', LIST_ID, this.all().sort(compareListed).slice(0, STORED_TASKS));
  }

  async evict(): Promise<boolean> {
    const stored = (await this.store.readAll('list')).size > 0;
    if (stored) await this.store.remove('list', [LIST_ID]);
    return stored;
  }
}
