import type { AccountCalls } from './calls/accounts';
import type { AttentionCalls } from './calls/attention';
import type { CatalogueCalls } from './calls/catalogue';
import type { ExportCalls } from './calls/export';
import type { ImportCalls } from './calls/import';
import type { SyncCalls } from './calls/sync';
import type { TaskListCalls } from './calls/task-lists';
import type { TaskCalls } from './calls/tasks';
import type { WalkCalls } from './calls/walks';

/** The server, as the app sees it. Each call rejects with a `Refusal` or with `Unreachable`. */
export type ApiClient = AccountCalls &
  WalkCalls &
  AttentionCalls &
  CatalogueCalls &
  ExportCalls &
  ImportCalls &
  SyncCalls &
  TaskListCalls &
  TaskCalls;

export interface Connection {
  serverUrl: string;
  token?: string;
  /** Called when the server no longer takes the token. */
  onUnauthorized?: () => void;
}

export type ApiFactory = (connection: Connection) => ApiClient;

/** No usable answer came, so the server may or may not have acted on the request. */
export class Unreachable extends Error {
  constructor(
    message = 'The server cannot be reached. Check the connection and try again',
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'Unreachable';
  }
}
