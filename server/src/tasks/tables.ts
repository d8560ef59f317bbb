import type { TaskLine } from '@warehouse/core/model/line';
import type { Task } from '@warehouse/core/model/task';
import type { Searchable } from '../database/tables';

export interface TaskRow extends Omit<
  Task,
  'lostRows' | 'details' | 'links' | 'takenFrom' | 'onHold' | 'hidesExpected'
> {
  lostRows: string;
  details: string;
  links: string;
  takenFrom: string;
  onHold: number;
  hidesExpected: number;
  referenceKey: string;
  listRank: number;
  changeSeq: number;
  searchText: string;
}

/** A line keeps its codes as text, so that a finished task outlives a rename or a deletion. */
export interface LineRow extends Omit<
  TaskLine,
  'serials' | 'lots' | 'containers' | 'added' | 'capturedText' | 'conflicts'
> {
  itemId: string;
  locationId: string | null;
  destinationId: string | null;
  added: number;
  serials: string;
  lots: string;
  containers: string;
  capturedText: string;
  conflicts: string;
}

export interface TaskTables {
  /** Found by reference. */
  tasks: TaskRow & Searchable;
  lines: LineRow;
  deletedTasks: { workspaceId: string; changeSeq: number; id: string };
}
