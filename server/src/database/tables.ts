import type { Item, Location } from '@warehouse/core/model/catalogue';
import type { TaskLine } from '@warehouse/core/model/line';
import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import type { Operation } from '@warehouse/core/wire/operations';
import type { Generated, Kysely } from 'kysely';

// Both databases hold the same types: times are ISO text in UTC, flags are 0 or 1, and lists are JSON text.

/** A record that search can find. `seq` rises with each new row and keys the text index. */
interface Searchable {
  seq: Generated<number>;
  id: string;
  workspaceId: string;
  searchText: string;
}

interface WorkspaceRow {
  id: string;
  name: string;
  inviteCode: string;
  createdAt: string;
  /** The number of the latest change to a task, which is what a `since` cursor holds. */
  changeSeq: number;
  lastTaskNumber: number;
}

export interface MemberRow extends Omit<Member, 'active'> {
  active: number;
  passwordHash: string;
  createdAt: string;
}

export interface ItemRow extends Omit<Item, 'barcodes' | 'serialTracked'> {
  key: string;
  barcodes: string;
  serialTracked: number;
  searchText: string;
}

export interface LocationRow extends Location {
  key: string;
  searchText: string;
}

export interface TaskRow extends Omit<Task, 'lostRows'> {
  lostRows: string;
  referenceKey: string;
  listRank: number;
  changeSeq: number;
  searchText: string;
}

/** A line keeps its codes as text, so that a finished task outlives a rename or a deletion. */
export interface LineRow extends Omit<TaskLine, 'serials' | 'capturedText' | 'conflicts'> {
  itemId: string;
  locationId: string | null;
  destinationId: string | null;
  serials: string;
  capturedText: string;
  conflicts: string;
}

/** What became of an operation, with the scans that came with it. */
export interface OperationRow {
  uid: string;
  operationId: string;
  kind: Operation['kind'];
  /** The line of a confirmation, else the task. */
  targetId: string;
  refusalStatus: number | null;
  refusal: string | null;
  conflict: string | null;
  scanEvents: string;
  receivedAt: string;
}

export interface Tables {
  workspaces: WorkspaceRow;
  members: MemberRow;
  tokens: { hash: string; uid: string; createdAt: string };
  items: ItemRow & Searchable;
  locations: LocationRow & Searchable;
  /** Found by reference. */
  tasks: TaskRow & Searchable;
  /** The text of a task's items and locations, under the task's id. */
  taskContents: Searchable;
  lines: LineRow;
  deletedTasks: { workspaceId: string; changeSeq: number; id: string };
  operations: OperationRow;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
