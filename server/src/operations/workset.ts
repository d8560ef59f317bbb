import type { Task } from '@warehouse/core/model/task';
import { Findings } from '../attention/findings';
import { findRefusedLines } from '../attention/refused-lines';
import { byId, idsOf } from '../database/bulk';
import type { Db } from '../database/tables';
import { indexTasks } from '../search/indexing';
import { findLastLineNos } from '../tasks/former-lines';
import { findKnown, findRecords, type NamedRecords } from '../tasks/new-lines';
import { findTasks } from '../tasks/queries';
import { updateTasks } from '../tasks/store';
import { LineSet } from './line-set';
import { lineIdsOf, type ReceivedOperation } from './received';
import { SerialRegister } from './serials';

/** All that some operations can read or change. It is loaded and stored with a fixed number of queries. */
export interface Workset {
  storedTasks: Task[];
  tasks: Map<string, Task>;
  lines: LineSet;
  /** For the tasks that gain a line. */
  lastLineNos: Map<string, number>;
  /** The items and locations that added lines and changed destinations name. */
  records: NamedRecords;
  serials: SerialRegister;
  findings: Findings;
}

export async function loadWorkset(
  trx: Db,
  workspaceId: string,
  operations: ReceivedOperation[],
): Promise<Workset> {
  const confirmations = operations.filter((operation) => operation.kind === 'confirm');
  const additions = operations.filter((operation) => operation.kind === 'addLine');
  const completions = operations.filter((operation) => operation.kind === 'complete');
  const taskIdsOf = (named: { taskId?: string }[]): string[] => named.flatMap(({ taskId }) => taskId ?? []);

  const lines = await LineSet.load(trx, operations.flatMap(lineIdsOf));
  const storedTasks = await findTasks(trx, workspaceId, taskIdsOf([...operations, ...lines.all()]));
  const tasks = byId(storedTasks);
  await lines.loadFormerQuantities(
    trx,
    idsOf(lines.all().filter(({ taskId }) => tasks.get(taskId)?.replannedAt)),
  );
  return {
    storedTasks,
    tasks,
    lines,
    lastLineNos: await findLastLineNos(trx, taskIdsOf(additions)),
    records: await findRecords(trx, workspaceId, findKnown, {
      skus: additions.map(({ taskId, sku }) => ({ client: tasks.get(taskId)?.client ?? '', sku })),
      places: [
        ...additions.map((added) => added.locationCode),
        ...confirmations.map((entry) => entry.destinationCode),
      ],
    }),
    serials: await SerialRegister.load(
      trx,
      workspaceId,
      confirmations.flatMap(({ serials }) => serials),
    ),
    findings: new Findings(await findRefusedLines(trx, taskIdsOf(completions))),
  };
}

export async function saveWorkset(trx: Db, workspaceId: string, work: Workset): Promise<void> {
  const tasks = work.storedTasks.map((before) => ({ before, after: work.tasks.get(before.id)! }));
  await updateTasks(
    trx,
    workspaceId,
    tasks.filter(({ before, after }) => before !== after),
  );
  await indexTasks(
    trx,
    tasks.flatMap(({ before, after }) => (before.tote === after.tote ? [] : after)),
  );
  await work.lines.save(trx, workspaceId);
  await work.serials.save(trx);
  await work.findings.save(trx, workspaceId);
}
