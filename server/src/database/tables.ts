import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { AttentionTables } from '../attention/tables';
import type { CatalogueTables } from '../catalogue/tables';
import type { ExportTables } from '../export/tables';
import type { ImportTables } from '../import/tables';
import type { OperationTables } from '../operations/tables';
import type { PullTables } from '../pull/tables';
import type { SearchTables } from '../search/tables';
import type { TaskTables } from '../tasks/tables';
import type { WalkTables } from '../walks/tables';

// Both databases hold the same types: times are ISO text in UTC, flags are 0 or 1, and lists are JSON text.

interface WorkspaceRow {
  id: string;
  name: string;
  inviteCode: string;
  createdAt: string;
  /** The number of the latest change to a task, which is what a `since` cursor holds. */
  changeSeq: number;
  lastTaskNumber: number;
}

export interface Tables
  extends
    AccountTables,
    CatalogueTables,
    ExportTables,
    ImportTables,
    OperationTables,
    PullTables,
    SearchTables,
    TaskTables,
    AttentionTables,
    WalkTables {
  workspaces: WorkspaceRow;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
