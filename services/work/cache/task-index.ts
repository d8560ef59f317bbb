import type { Task, TaskDetail } from '@warehouse/core/model/task';
import { compareListed } from '@warehouse/core/task/listing';
import { deepEqual } from 'fast-equals';
import type { RecordStore } from '../store/record-store';
import { headerOf, OUTDATED } from './task-merging';

const LIST_ID = 'top';
const STORED_TASKS = 200;

/** In place of a run, for a header that the device had stored. Whatever the server says replaces it. */
export const FROM_STORE = -1;
/** In place of a run, for a header from the server whose later changes the device may have missed. */
export const NO_RUN = 0;

/**
 * The task headers that the device knows. A run is an unbroken stretch of pulling the server's changes.
 * A header that was asked for during the present run is current: every later change to it will arrive.
 */
export class TaskIndex {
  run = NO_RUN;
  private readonly entries = new Map<string, { task: Task; run: number }>();
  private readonly gone = new Set<string>();
  private unsaved = false;

  constructor(private readonly store: RecordStore) {}

  async load(): Promise<void> {
    for (const task of (await this.store.read('list', LIST_ID)) ?? []) this.note(task, FROM_STORE);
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

  isGone(taskId: string): boolean {
    return this.gone.has(taskId);
  }

  beginRun(): number {
    this.gone.clear();
    return ++this.run;
  }

  /** Answers can overtake each other, so the higher revision stands. True when the header changed anything. */
  note(task: Task, run: number): boolean {
    if (this.gone.has(task.id)) return false;
    const known = this.entries.get(task.id);
    const overrules = known?.run === FROM_STORE && run !== FROM_STORE;
    if (known && !overrules && known.task.revision > task.revision) return false;
    const isSame = known && deepEqual(known.task, task);
    this.entries.set(task.id, { task: isSame ? known.task : task, run: Math.max(run, known?.run ?? run) });
    return !isSame;
  }

  /**
   * A whole task comes with no cursor, so a restore could undo it unnoticed. If it is ahead of the pull, it is
   * not current until the pull, or a second download, gives the same.
   */
  noteWhole(task: TaskDetail, run: number): void {
    const header = headerOf(task);
    if (this.note(header, run)) this.entries.set(task.id, { task: header, run: Math.min(run, NO_RUN) });
  }

  /** Notes headers that came without their lines. No cached task stores them, so the list has to be saved. */
  noteListed(tasks: readonly Task[], run: number): void {
    for (const task of tasks) if (this.note(task, run)) this.unsaved = true;
  }

  drop(taskId: string): void {
    if (this.entries.delete(taskId)) this.unsaved = true;
  }

  /** Drops a task that was deleted or hidden, and keeps a slow answer from bringing it back. */
  noteGone(taskId: string): void {
    this.gone.add(taskId);
    this.drop(taskId);
  }

  /** For a task that the server gave in answer to a request made after it was gone. */
  noteBack(taskId: string): void {
    this.gone.delete(taskId);
  }

  /** Lets whatever the server says next replace each header. */
  outdate(): void {
    for (const [id, { task }] of this.entries)
      this.entries.set(id, { task: { ...task, revision: OUTDATED }, run: FROM_STORE });
  }

  /** Stores the top of the list, to show at the next start. */
  async save(): Promise<void> {
    if (!this.unsaved) return;
    this.unsaved = false;
    const top = this.all().sort(compareListed).slice(0, STORED_TASKS);
    await this.store.write('list', LIST_ID, top, async () => false);
  }

  async evict(): Promise<boolean> {
    const ids = await this.store.ids('list');
    await this.store.remove('list', ids);
    return ids.length > 0;
  }
}
