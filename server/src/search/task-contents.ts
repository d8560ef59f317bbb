import type { Db } from '../database/tables';
import { findTasks } from '../tasks/queries';
import { indexTasks } from './indexing';

export async function indexTaskContents(trx: Db, workspaceId: string, taskIds: string[]): Promise<void> {
  await indexTasks(
    trx,
    (await findTasks(trx, workspaceId, taskIds)).sort((a, b) => a.number - b.number),
  );
}
