import type { Searchable } from '../database/tables';

export interface SearchTables {
  /** The text of a task's items and locations, under the task's id. */
  taskContents: Searchable;
}
