import type { Task } from '@warehouse/core/model/task';
import { messageOf } from '@warehouse/core/text/words';
import { Refusal } from '@warehouse/core/wire/refusal';
import { deepEqual } from 'fast-equals';
import type { ApiClient } from '@/services/api/api-client';
import { headerOf, OUTDATED } from '../cache/task-merging';
import type { LocalWork } from '../local-work';
import type { Restore } from './restore';
import { acceptTask, forgetTask } from './task-answers';

const AT_ONCE = 4;
/** How often a task that the member does not need is fetched for another's progress, or after a new run. */
const BACKGROUND_MS = 60_000;

/** Fetches whole tasks: those in use, the member's own, and cached ones that changed. */
export class TaskDownloads {
  private readonly running = new Map<string, Promise<void>>();
  private readonly errors = new Map<string, string>();
  private readonly triedAt = new Map<string, number>();

  constructor(
    private readonly local: LocalWork,
    private readonly api: ApiClient,
    private readonly restore: Restore,
    private readonly now: () => number,
  ) {}

  /** Why the last attempt to fetch a task failed. */
  errorOf(taskId: string): string | null {
    return this.errors.get(taskId) ?? null;
  }

  /** Keeps a task fetched and up to date, until the result is called. */
  watch(taskId: string): () => void {
    const { watched, cache, index } = this.local;
    watched.push(taskId);
    cache.touch(taskId);
    if (index.isGone(taskId) || this.isDue(taskId)) void this.fetch(taskId);
    return () => void watched.splice(watched.indexOf(taskId), 1);
  }

  retry(taskId: string): Promise<void> {
    this.errors.delete(taskId);
    this.local.changed();
    return this.fetch(taskId);
  }

  /** Fetches the few that are most due, and tells whether to go on at once. */
  async step(): Promise<boolean> {
    const { local } = this;
    const mine = local.index.all().filter((task) => local.isMyWork(task));
    const wanted = new Set([...local.inUse(), ...[...mine, ...local.cache.all()].map(({ id }) => id)]);
    const failedAt = (id: string): number => (this.errors.has(id) ? (this.triedAt.get(id) ?? 0) : 0);
    const due = [...wanted].filter((id) => this.isDue(id)).sort((a, b) => failedAt(a) - failedAt(b));
    const next = due.slice(0, AT_ONCE);
    await Promise.all(next.map((id) => this.fetch(id)));
    return due.length > next.length && !next.some((id) => this.errors.has(id));
  }

  private isDue(taskId: string): boolean {
    const { index, cache } = this.local;
    if (index.isGone(taskId)) return !this.errors.has(taskId);
    const [cached, latest] = [cache.get(taskId), index.get(taskId)];
    if (!cached || !latest) return true;
    // The answer to the waiting operations brings the copy up to date, without fetching it whole.
    if (this.local.hasWaiting(taskId)) return false;
    const isUpToDate = index.isCurrent(taskId) && deepEqual(headerOf(cached), latest);
    return !isUpToDate && !this.canWait(cached, latest);
  }

  private canWait(cached: Task, latest: Task): boolean {
    if (cached.revision === OUTDATED) return false;
    const heldBySame = latest.assigneeUid !== null && latest.assigneeUid === cached.assigneeUid;
    const hasLittleNews =
      latest.revision === cached.revision || (heldBySame && latest.status === cached.status);
    const recent = Math.abs(this.now() - (this.triedAt.get(cached.id) ?? 0)) < BACKGROUND_MS;
    return hasLittleNews && recent && !this.local.isNeeded(latest);
  }

  private fetch(taskId: string): Promise<void> {
    const running =
      this.running.get(taskId) ?? this.download(taskId).finally(() => this.running.delete(taskId));
    this.running.set(taskId, running);
    return running;
  }

  private async download(taskId: string): Promise<void> {
    const { local } = this;
    const { index, cache } = local;
    const [run, header, hadWaiting] = [index.run, index.get(taskId), local.hasWaiting(taskId)];
    const knownRevision = local.newestCopy(taskId)?.revision ?? 0;
    const wasGone = index.isGone(taskId);
    this.triedAt.set(taskId, this.now());
    try {
      const task = await this.api.getTask(taskId);
      // A revision never falls, unless the server has gone back to a backup.
      if (task.revision < knownRevision) return this.restore.begin();
      // Operations were answered meanwhile with no cached copy to take the answer, and this copy lacks them.
      const overtaken = (index.get(taskId) ?? task).revision > task.revision;
      if (overtaken && hadWaiting && !cache.get(taskId)) return await this.download(taskId);
      if (wasGone) index.noteBack(taskId);
      this.errors.delete(taskId);
      await acceptTask(local, task, run);
    } catch (error) {
      this.errors.set(taskId, messageOf(error));
      // If the pull has brought a newer header meanwhile, the task is back from hold.
      const isGone = error instanceof Refusal && error.status === 404 && index.get(taskId) === header;
      if (isGone) await forgetTask(local, taskId);
      else local.changed();
    }
  }
}
