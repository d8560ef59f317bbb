import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { LIST_RANK } from '@warehouse/core/task/listing';
import type { ApiClient } from '@/services/api/api-client';
import type { LocalWork } from '../local-work';
import { handOverLost } from '../queue/lost-tasks';
import { noteSeen, seenCursors } from './history';
import { forgetTask } from './task-answers';
import type { TaskLists } from './task-lists';

/** After so many new tasks a new run begins, so that a device left on for weeks holds no history. */
const MAX_NEW_TASKS = 2_000;
const MINE = { mine: true };

function isOver({ status }: Task): boolean {
  return LIST_RANK[status] === LIST_RANK.completed;
}

interface Run {
  cursor: string;
  newTasks: number;
  /** `LocalWork.timesOutdated` when the run began. */
  timesOutdated: number;
}

/**
 * Pulls the changes to task headers by the server's cursor. At each start, and whenever it is far
 * behind, the device begins a new run from the top of the list, so it never reads through old changes.
 */
export class Pull {
  private run: Run | null = null;

  constructor(
    private readonly local: LocalWork,
    private readonly api: ApiClient,
    private readonly lists: TaskLists,
    private readonly onMember: (member: Member) => void,
  ) {}

  /** Reads what changed. False when it has to begin a new run first. */
  async step(): Promise<boolean> {
    const { local } = this;
    if (this.run?.timesOutdated !== local.timesOutdated) this.run = await this.beginRun();
    const { run } = this;
    const checked = seenCursors(local);
    const changes = await local.clock.timing(() => this.api.getChanges(run.cursor, checked));
    await noteSeen(local, checked, changes.cursor);
    this.onMember(changes.member);

    run.newTasks += changes.tasks.filter(({ id }) => !local.index.get(id)).length;
    if (changes.hasMore || run.newTasks > MAX_NEW_TASKS || run.timesOutdated !== local.timesOutdated) {
      this.run = null;
      return false;
    }
    for (const { id } of changes.tasks) local.index.noteBack(id);
    local.index.noteListed(changes.tasks, local.index.run);
    local.catalogue.isBehind ||= changes.catalogueChanged;
    if (changes.tasks.length > 0) local.changed();
    for (const taskId of changes.deletedIds) await forgetTask(local, taskId);
    await handOverLost(local);
    run.cursor = changes.cursor;
    return true;
  }

  private async beginRun(): Promise<Run> {
    const { index, catalogue, timesOutdated } = this.local;
    const top = await this.api.listTasks({});
    const run = index.beginRun();
    this.lists.addPage({}, top, run);
    if (top.next !== null) await this.readMyWork(run);
    await this.dropUnlisted();
    catalogue.isBehind = true;
    return { cursor: top.cursor, newTasks: 0, timesOutdated };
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
    const { local } = this;
    const unlisted = local.index.all().filter(({ id }) => {
      const cached = local.cache.get(id);
      const worthFetching = cached && (!isOver(cached) || local.isNeeded(cached));
      return !local.index.isCurrent(id) && !worthFetching;
    });
    for (const { id } of unlisted) local.index.drop(id);
    await local.showWhile(Promise.all(unlisted.map(({ id }) => local.cache.remove(id))));
  }
}
