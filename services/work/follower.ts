import { LIST_RANK } from '@warehouse/core/task/listing';
import { Refusal } from '@warehouse/core/wire/refusal';
import type { Task } from '@warehouse/core/model/task';
import type { ApiClient } from '@/services/api/api-client';
import type { Replica } from './replica';
import type { TaskLists } from './task-lists';

/** After so many new tasks a new run begins, so that a device left on for weeks holds no history. */
const MAX_NEW_TASKS = 2_000;
const MINE = { mine: true };

function isOver({ status }: Task): boolean {
  return LIST_RANK[status] === LIST_RANK.completed;
}

/**
 * Follows the server's changes by its cursor. The cursor is never stored: at each start, and whenever it is
 * more than a page behind, the device begins a new run from the top of the list.
 */
export class Follower {
  private cursor: string | null = null;
  private newTasks = 0;

  constructor(
    private readonly replica: Replica,
    private readonly api: ApiClient,
    private readonly lists: TaskLists,
  ) {}

  /** Reads what changed, and tells whether to go on at once. */
  async step(): Promise<boolean> {
    const since = (this.cursor ??= await this.beginRun());
    try {
      this.cursor = await this.readChanges(since);
    } catch (error) {
      if (error instanceof Refusal && error.status === 422) {
        // The server does not know the cursor, so it was restored from a backup.
        this.replica.index.distrust();
        this.cursor = null;
      }
      throw error;
    }
    return this.cursor === null;
  }

  private async readChanges(since: string): Promise<string | null> {
    const { index, clock } = this.replica;
    const { tasks, deletedIds, cursor, hasMore } = await clock.timing(() => this.api.getChanges(since));
    this.newTasks += tasks.filter(({ id }) => !index.get(id)).length;
    if (hasMore || this.newTasks > MAX_NEW_TASKS) return null;
    index.noteListed(tasks, index.run);
    if (tasks.length > 0) this.replica.changed();
    for (const taskId of deletedIds) await this.replica.forget(taskId);
    return cursor;
  }

  private async beginRun(): Promise<string> {
    const top = await this.api.listTasks({});
    const run = ++this.replica.index.run;
    this.newTasks = 0;
    this.lists.addPage({}, top, run);
    if (top.next !== null) await this.readMyWork(run);
    await this.dropUnlisted();
    return top.cursor;
  }

  private async readMyWork(run: number): Promise<void> {
    let after: string | null = null;
    do {
      const page = await this.api.listTasks(MINE, after);
      this.lists.addPage(MINE, page, run);
      after = page.tasks.some(isOver) ? null : page.next;
    } while (after !== null);
  }

  /** What the new run did not list may be out of date. Cached work stays, to be fetched again. */
  private async dropUnlisted(): Promise<void> {
    const { index, cache, drafts } = this.replica;
    const unlisted = index.all().filter((task) => {
      const worthFetching = cache.get(task.id) && (!isOver(task) || this.replica.isNeeded(task));
      return !index.isCurrent(task.id) && !worthFetching;
    });
    const spent = unlisted.filter((task) => isOver(task) && drafts.get(task.id) !== null);
    for (const { id } of unlisted) index.drop(id);
    await Promise.all([
      ...unlisted.map(({ id }) => cache.remove(id)),
      ...spent.map(({ id }) => drafts.save(id, null)),
    ]);
    this.replica.changed();
  }
}
