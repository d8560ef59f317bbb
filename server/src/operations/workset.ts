import { byId } from '@warehouse/core/model/by-id';
import type { Actor } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { Findings } from '../attention/findings';
import { findRefusedLines } from '../attention/refused-lines';
import { reportUnwantedStock } from '../attention/unwanted-stock';
import { idsOf } from '../database/bulk';
import { isAmong } from '../database/engine';
import type { Db } from '../database/tables';
import { insertion, selectTogether } from '../database/together';
import { indexLines, indexTasks } from '../search/indexing';
import { findLastLineNos } from '../tasks/former-lines';
import { findKnown, findRecords, type NamedRecords } from '../tasks/new-lines';
import { findTasks } from '../tasks/queries';
import { toTask } from '../tasks/rows';
import { updateTasks } from '../tasks/store';
import { LineSet } from './line-set';
import { byReceiptKey } from './receipts';
import { lineIdsOf, type ReceivedOperation } from './received';
import { SerialRegister } from './serials';
import type { Receipt } from './tables';

/** All that some operations can read or change. It is loaded and stored with a fixed number of queries. */
export interface Workset {
  /** The senders who are still members, as they are now, by uid. */
  senders: Map<string, Actor>;
  /** By `receiptKey`. */
  receipts: Map<string, Receipt>;
  newReceipts: Receipt[];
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
  senderUids: string[] = [],
): Promise<Workset> {
  const confirmations = operations.filter((operation) => operation.kind === 'confirm');
  const additions = operations.filter((operation) => operation.kind === 'addLine');
  const completions = operations.filter((operation) => operation.kind === 'complete');
  const taskIdsOf = (named: { taskId?: string }[]): string[] => named.flatMap(({ taskId }) => taskId ?? []);
  const operationIds = operations.map(({ operationId }) => operationId);
  const lineIds = operations.flatMap(lineIdsOf);

  const rows = await selectTogether(trx, {
    senders: trx
      .selectFrom('members')
      .select(['uid', 'displayName', 'role'])
      .where(isAmong(trx, 'uid', senderUids))
      .where('active', '=', 1),
    receipts: trx
      .selectFrom('operations')
      .selectAll()
      .where(isAmong(trx, 'operationId', operationIds)),
    tasks: trx
      .selectFrom('tasks')
      .selectAll()
      .where(isAmong(trx, 'id', taskIdsOf(operations))),
    lines: trx
      .selectFrom('lines')
      .selectAll()
      .select((eb) =>
        eb.selectFrom('items').select('serialTracked').whereRef('items.id', '=', 'itemId').as('tracked'),
      )
      .where(isAmong(trx, 'id', lineIds)),
  });
  const lines = await LineSet.load(trx, lineIds, rows.lines);
  const tasks = byId(rows.tasks.filter((row) => row.workspaceId === workspaceId).map(toTask));
  const unnamed = taskIdsOf(lines.all()).filter((id) => !tasks.has(id));
  for (const task of await findTasks(trx, workspaceId, unnamed)) tasks.set(task.id, task);
  const replanned = lines.all().filter(({ taskId }) => tasks.get(taskId)?.replannedAt);
  await lines.loadFormerQuantities(trx, idsOf(replanned));
  return {
    senders: new Map(rows.senders.map((sender) => [sender.uid, sender])),
    receipts: byReceiptKey(rows.receipts),
    newReceipts: [],
    storedTasks: [...tasks.values()],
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
  const changes = work.storedTasks
    .map((before) => ({ before, after: work.tasks.get(before.id)! }))
    .filter(({ before, after }) => before !== after);
  const withNewTote = changes.flatMap(({ before, after }) => (before.tote === after.tote ? [] : after));
  const { writes, searched } = work.lines.changes();
  await updateTasks(trx, workspaceId, changes, ...writes, insertion('operations', work.newReceipts));
  await indexTasks(trx, withNewTote);
  await indexLines(trx, workspaceId, searched);
  await work.serials.save(trx);
  await work.findings.save(trx, workspaceId);
  await reportUnwantedStock(trx, workspaceId, changes);
}
