import type { Item, ItemInput, Location, LocationInput } from '@warehouse/core/model/catalogue';
import type { Task, TaskDetail } from '@warehouse/core/model/task';
import type { TaskFilter } from '@warehouse/core/task/listing';
import type {
  Account,
  Login,
  PasswordChange,
  Profile,
  SignedIn,
  Signup,
  Team,
} from '@warehouse/core/wire/accounts';
import type {
  ExportRequest,
  ExportTasks,
  ExportTasksQuery,
  ImportRequest,
  ImportResult,
} from '@warehouse/core/wire/files';
import type { ItemPage, LocationPage, SearchResults } from '@warehouse/core/wire/lookups';
import type { BatchResult, Operation } from '@warehouse/core/wire/operations';
import type { TaskChanges, TaskInput, TaskPage, TaskPatch } from '@warehouse/core/wire/tasks';

export interface CatalogueQuery {
  q?: string;
  after?: string | null;
}

/** The server, as the app sees it. Each call rejects with a `Refusal` or with `Unreachable`. */
export interface ApiClient {
  signUp(signup: Signup): Promise<SignedIn>;
  signIn(login: Login): Promise<SignedIn>;
  signOut(): Promise<void>;
  getAccount(): Promise<Account>;
  updateProfile(profile: Profile): Promise<Account>;
  changePassword(change: PasswordChange): Promise<void>;

  getTeam(): Promise<Team>;
  renewInviteCode(): Promise<Team>;
  removeMember(uid: string): Promise<void>;

  listTasks(filter: TaskFilter, after?: string | null): Promise<TaskPage>;
  getChanges(since: string): Promise<TaskChanges>;
  getTask(taskId: string): Promise<TaskDetail>;
  createTask(input: TaskInput): Promise<TaskDetail>;
  replaceTask(taskId: string, input: TaskInput): Promise<TaskDetail>;
  patchTask(taskId: string, patch: TaskPatch): Promise<TaskDetail>;
  deleteTask(taskId: string): Promise<void>;
  /** Claims and confirmations reach the server this way alone, from the queue. */
  sync(operations: Operation[]): Promise<BatchResult>;
  search(q: string): Promise<SearchResults>;

  listItems(query: CatalogueQuery): Promise<ItemPage>;
  listItemTasks(itemId: string): Promise<Task[]>;
  createItem(input: ItemInput): Promise<Item>;
  updateItem(itemId: string, input: ItemInput): Promise<Item>;
  deleteItem(itemId: string): Promise<void>;

  listLocations(query: CatalogueQuery): Promise<LocationPage>;
  createLocation(input: LocationInput): Promise<Location>;
  updateLocation(locationId: string, input: LocationInput): Promise<Location>;
  deleteLocation(locationId: string): Promise<void>;

  importRows(request: ImportRequest): Promise<ImportResult>;
  listExportTasks(query: ExportTasksQuery): Promise<ExportTasks>;
  /** The CSV file as bytes, since reading it as text would drop a byte order mark. */
  exportResults(request: ExportRequest): Promise<Uint8Array<ArrayBuffer>>;
}

export interface Connection {
  serverUrl: string;
  token?: string;
  /** Called when the server no longer takes the token. */
  onUnauthorized?: () => void;
}

export type ApiFactory = (connection: Connection) => ApiClient;

/** No usable answer came, so the server may or may not have acted on the request. */
export class Unreachable extends Error {
  constructor(message = 'The server cannot be reached. Check the connection and try again') {
    super(message);
    this.name = 'Unreachable';
  }
}
