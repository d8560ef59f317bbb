import type { Member } from '@warehouse/core/model/member';
import type { TaskDetail } from '@warehouse/core/model/task';
import type { CodeIndex } from '@warehouse/core/scan/code-index';
import type { TaskFilter } from '@warehouse/core/task/listing';
import type { SearchResults } from '@warehouse/core/wire/lookups';
import type { NewOperation } from '@warehouse/core/wire/operations';
import type { LostTask, QueuedOperation, Walk } from './store/records';
import type { TaskListState } from './sync/task-lists';

export type { LostTask, QueuedOperation, TaskListState, Walk };

export interface SyncStatus {
  online: boolean;
  /** Operations that are stored on the device and not yet on the server. */
  waiting: number;
  /** Operations that the server turned down, and that the member has not dismissed. */
  refused: number;
  storageError: string | null;
}

/** One member's tasks on this device: the queue, the cache, and their sync with the server. */
export interface Work {
  /**
   * Queues all of the operations, in order, or none. It resolves once they are stored on the device, and never
   * waits for the network. It rejects, with a message to show, when the rules refuse one or it does not fit.
   * Releasing a task first hands over its half-counted lines. Releasing or completing it removes its draft.
   */
  record(operations: readonly NewOperation[]): Promise<void>;
  claim(taskId: string): Promise<void>;
  release(taskId: string): Promise<void>;
  /** For a line that is added, or a call that must act only once. */
  newId(): string;

  /** A task's half-counted lines, or null. When the member loses the task, they are queued and this is null. */
  getDraft(taskId: string): unknown;
  /** Stores any JSON value, or removes the draft for null. Rejects when it cannot be stored. */
  saveDraft(taskId: string, draft: unknown): Promise<void>;
  /** Over all tasks. It changes with each scan, so `subscribe` does not report it. */
  countHalfCounted(): number;
  saveWalk(walk: Walk | null): Promise<void>;

  // Each of these gives the same object until it changes, which `subscribe` reports.
  /** The cached task with waiting operations applied. */
  getTask(taskId: string): TaskDetail | null;
  /** Why a task that is not cached could not be fetched. */
  getTaskError(taskId: string): string | null;
  getList(filter: TaskFilter): TaskListState;
  /** Its tasks stay cached. */
  getWalk(): Walk | null;
  getStatus(): SyncStatus;
  /** Waiting and refused operations, oldest first. */
  getQueue(): readonly QueuedOperation[];
  getLostTasks(): readonly LostTask[];
  subscribe(listener: () => void): () => void;

  getCachedTasks(): TaskDetail[];
  /** The whole catalogue's codes. Always the same index: it fills in the background, and changes without notice. */
  getCodes(): CodeIndex;

  /** Keeps a task fetched and up to date, until the result is called. */
  watchTask(taskId: string): () => void;
  /** Fetches a task now. It never rejects: see `getTaskError`. */
  retryTask(taskId: string): Promise<void>;
  watchList(filter: TaskFilter): () => void;
  loadMore(filter: TaskFilter): Promise<void>;
  searchCache(query: string): Promise<SearchResults>;

  /** Shows the result of an online call at once. */
  accept(task: TaskDetail): void;
  forget(taskId: string): void;
  /** Stops showing that a task was lost, and its refused operations. Waiting ones stay. */
  dismiss(taskId: string): Promise<void>;
  setMember(member: Member): void;
  /** Has a screen's error written to the server's log, at the next connection. */
  reportError(error: unknown, componentStack: string): void;

  /** Pushes and pulls now. It never rejects: a failure shows in the status. */
  refresh(): Promise<void>;
  /** Pushes and pulls by the clock. */
  resume(): void;
  /** Stops pulling while the app is out of sight. The queue is still pushed. */
  pause(): void;
  /** Stops at once, and resolves when the store will change no more. */
  close(): Promise<void>;
}
