import type { Task } from '@warehouse/core/model/task';
import { Refusal } from '@warehouse/core/wire/refusal';
import { messageOf } from '@warehouse/core/text/words';
import type { ApiClient } from '@/services/api/api-client';
import type { Replica } from './replica';

const AT_ONCE = 4;
/** How often someone else's progress is fetched for a task that is not on screen. */
const BACKGROUND_MS = 60_000;

/** Fetches whole tasks: those on screen, the member's own, and cached ones that changed. */
export class TaskDownloads {
  private readonly running = new Map<string, Promise<void>>();
  private readonly errors = new Map<string, string>();
  private readonly triedAt = new Map<string, number>();

  constructor(
    private readonly replica: Replica,
    private readonly api: ApiClient,
    private readonly now: () => number,
  ) {}

  /** Why the last attempt to fetch a task failed. */
  errorOf(taskId: string): string | null {
    return this.errors.get(taskId) ?? null;
  }

  /** Keeps a task fetched and up to date, until the result is called. */
  watch(taskId: string): () => void {
    const { watched, cache } = this.replica;
    watched.push(taskId);
    cache.touch(taskId);
    if (this.isDue(taskId)) void this.fetch(taskId);
    return () => void watched.splice(watched.indexOf(taskId), 1);
  }

  retry(taskId: string): Promise<void> {
    this.errors.delete(taskId);
    this.replica.changed();
    return this.fetch(taskId);
  }

  /** Fetches the few that are most due, and tells whether to go on at once. */
  async step(): Promise<boolean> {
    const { watched, index, cache } = this.replica;
    const mine = index.all().filter((task) => this.replica.isMyWork(task));
    const wanted = new Set([...watched, ...[...mine, ...cache.all()].map(({ id }) => id)]);
    const failedAt = (id: string): number => (this.errors.has(id) ? (this.triedAt.get(id) ?? 0) : 0);
    const due = [...wanted].filter((id) => this.isDue(id)).sort((a, b) => failedAt(a) - failedAt(b));
    const next = due.slice(0, AT_ONCE);
    await Promise.all(next.map((id) => this.fetch(id)));
    return due.length > next.length && !next.some((id) => this.errors.has(id));
  }

  private isDue(taskId: string): boolean {
    const { index, cache } = this.replica;
    const [cached, latest] = [cache.get(taskId), index.get(taskId)];
    if (!cached || !latest) return true;
    // The answer to the waiting changes brings the copy up to date, without fetching it whole.
    if (this.replica.hasWaiting(taskId)) return false;
    if (!index.isCurrent(taskId)) return true;
    return cached.revision !== latest.revision && !this.canWait(cached, latest);
  }

  private canWait(cached: Task, latest: Task): boolean {
    const heldBySame = latest.assigneeUid !== null && latest.assigneeUid === cached.assigneeUid;
    const recent = Math.abs(this.now() - (this.triedAt.get(cached.id) ?? 0)) < BACKGROUND_MS;
    return heldBySame && latest.status === cached.status && recent && !this.replica.isNeeded(latest);
  }

  private fetch(taskId: string): Promise<void> {
    const running =
      this.running.get(taskId) ?? this.download(taskId).finally(() => this.running.delete(taskId));
    this.running.set(taskId, running);
    return running;
  }

  private async download(taskId: string): Promise<void> {
    const { replica } = this;
    const [run, cached] = [replica.index.run, replica.cache.get(taskId)];
    const [header, hadWaiting] = [replica.index.get(taskId), replica.hasWaiting(taskId)];
    this.triedAt.set(taskId, this.now());
    try {
      const task = await this.api.getTask(taskId);
      const latest = replica.index.get(taskId) ?? task;
      const overtaken = latest !== header && latest.revision > task.revision;
      // No cached copy took the answer to the changes that were sent meanwhile, and this one lacks them.
      if (overtaken && hadWaiting && !replica.cache.get(taskId)) return await this.download(taskId);
      this.errors.delete(taskId);
      await replica.accept(task, run, cached);
    } catch (error) {
      this.errors.set(taskId, messageOf(error));
      if (error instanceof Refusal && error.status === 404) await replica.forget(taskId);
      else replica.changed();
    }
  }
}
