import type { Actor } from '@warehouse/core/model/member';
import type { TaskDetail } from '@warehouse/core/model/task';
import type { TaskFilter } from '@warehouse/core/task/listing';
import type { SearchResults } from '@warehouse/core/wire/lookups';
import type { LineEntry } from '@warehouse/core/wire/operations';
import type { Change } from './records';
import type { TaskListState } from './task-lists';

export interface SyncStatus {
  online: boolean;
  /** Changes that are stored on the device and not yet on the server. */
  waiting: number;
  /** Changes that the server turned down, and that the member has not dismissed. */
  refused: number;
  storageError: string | null;
}

/** One member's tasks on this device: the cache, the queue, and their exchange with the server. */
export interface Work {
  // These resolve once the change is stored on the device, and never wait for the network. They reject,
  // with a message to show, when the rules refuse the change or it cannot be stored.
  claim(taskId: string): Promise<void>;
  release(taskId: string): Promise<void>;
  confirm(taskId: string, lineId: string, entry: LineEntry): Promise<void>;
  complete(taskId: string): Promise<void>;

  /** A task's half-counted lines, or null. */
  loadDraft(taskId: string): Promise<unknown>;
  /** Stores any JSON value, or removes the draft for null. Rejects when it cannot be stored. */
  saveDraft(taskId: string, draft: unknown): Promise<void>;

  // Each of these gives the same object until it changes, which `subscribe` reports.
  /** The cached task with queued work applied. */
  getTask(taskId: string): TaskDetail | null;
  /** Why a task that is not cached could not be fetched. */
  getTaskError(taskId: string): string | null;
  getList(filter: TaskFilter): TaskListState;
  getStatus(): SyncStatus;
  /** Waiting and refused changes, oldest first. */
  getChanges(): readonly Change[];
  subscribe(listener: () => void): () => void;

  /** Keeps a task fetched and up to date, until the result is called. */
  watchTask(taskId: string): () => void;
  retryTask(taskId: string): Promise<void>;
  watchList(filter: TaskFilter): () => void;
  loadMore(filter: TaskFilter): Promise<void>;
  searchCache(query: string): Promise<SearchResults>;

  /** Shows the result of an online call at once. */
  accept(task: TaskDetail): void;
  forget(taskId: string): void;
  /** Discards refused changes. Waiting ones cannot be discarded. */
  dismiss(operationIds: readonly string[]): Promise<void>;
  setMember(member: Actor): void;

  /** Sends what waits and reads what changed, now. It never rejects: a failure shows in the status. */
  refresh(): Promise<void>;
  /** Exchanges with the server by the clock. */
  resume(): void;
  /** Stops asking for changes while the app is out of sight. Queued work is still sent. */
  pause(): void;
  /** Stops at once, and resolves when the store will change no more. */
  close(): Promise<void>;
}
