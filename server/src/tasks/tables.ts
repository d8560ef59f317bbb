import type { TaskLine } from '@warehouse/core/model/line';
import type { Task } from '@warehouse/core/model/task';
import type { Generated } from 'kysely';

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
}

/** A line keeps its codes as text, so that a finished task outlives a rename or a deletion. */
export interface LineRow extends Omit<
  TaskLine,
  'serials' | 'lots' | 'containers' | 'added' | 'capturedText' | 'conflicts'
> {
  /** Empty on a line that was added for a code that the catalogue does not know. */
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
  tasks: TaskRow & { seq: Generated<number> };
  lines: LineRow;
  /** A line's row, as JSON, from before an import changed its quantity or dropped it. A device may still show it. */
  formerLines: { seq: Generated<number>; lineId: string; taskId: string; lineNo: number; line: string };
  deletedTasks: { workspaceId: string; changeSeq: number; id: string };
}
