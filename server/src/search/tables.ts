import type { Generated } from 'kysely';

/** The search text of the task or line with this id. `seq` rises with each row and keys the text index. */
export interface TextRow {
  seq: Generated<number>;
  id: string;
  taskId: string;
  workspaceId: string;
  searchText: string;
}

export interface SearchTables {
  taskTexts: TextRow;
  /** Only lines with a serial, a lot or captured text have a row. */
  lineTexts: TextRow;
}
