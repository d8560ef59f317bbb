import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import type { Confirmation, Operation } from '@warehouse/core/wire/operations';
import { byId, insertRows, selectEach, upsertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import type { LineRow } from '../tasks/tables';
import type { OperationRow } from './tables';
import { findTasks } from '../tasks/queries';
import { saveTasks } from '../tasks/store';
import { findMembers } from '../team/queries';

/** A queued operation, or a confirmation that names its line alone. */
export type Step = Operation | (Confirmation & { kind: 'confirm'; lineId: string; taskId?: undefined });

/** The operations of one request. */
export interface Submission {
  member: Member;
  steps: Step[];
  /** A device sets refused work aside, so a late duplicate of it must be refused too. */
  remembersRefusals: boolean;
}

/** All that some submissions can read or change, loaded and stored with a fixed number of queries. */
export interface Workset {
  members: Map<string, Member>;
  tasks: Map<string, Task>;
  /** The named lines, and the lines whose serials they must not repeat. */
  lines: Map<string, LineRow>;
  serialTrackedItems: Set<string>;
  /** By `receiptKey`. */
  receipts: Map<string, OperationRow>;
  unsaved: { tasks: Map<string, Task>; lines: Map<string, LineRow>; receipts: OperationRow[] };
}

export function receiptKey(uid: string, operationId: string): string {
  return `${uid} ${operationId}`;
}

export async function loadWorkset(trx: Db, workspaceId: string, submissions: Submission[]): Promise<Workset> {
  const steps = submissions.flatMap((submission) => submission.steps);
  const confirmations = steps.filter((step) => step.kind === 'confirm');
  const uids = new Set(submissions.map(({ member }) => member.uid));

  const members = await findMembers(trx, workspaceId, [...uids]);
  const receipts = await selectEach(
    steps.map(({ operationId }) => operationId),
    (ids) => trx.selectFrom('operations').selectAll().where('operationId', 'in', ids).execute(),
  );
  const named = await selectEach(
    confirmations.map(({ lineId }) => lineId),
    (ids) => trx.selectFrom('lines').selectAll().where('id', 'in', ids).execute(),
  );
  const lines = byId(named);
  const withSerials = await selectEach(
    confirmations.flatMap(({ lineId, serials }) => (serials.length > 0 && lines.get(lineId)?.taskId) || []),
    (ids) =>
      trx.selectFrom('lines').selectAll().where('taskId', 'in', ids).where('serials', '<>', '[]').execute(),
  );
  for (const line of withSerials) lines.set(line.id, line);
  const tracked = await selectEach(
    named.map(({ itemId }) => itemId),
    (ids) =>
      trx.selectFrom('items').select('id').where('id', 'in', ids).where('serialTracked', '=', 1).execute(),
  );
  const tasks = await findTasks(
    trx,
    workspaceId,
    [...steps, ...named].flatMap(({ taskId }) => taskId ?? []),
  );

  return {
    members: new Map(members.map((member) => [member.uid, member])),
    tasks: byId(tasks),
    lines,
    serialTrackedItems: new Set(tracked.map(({ id }) => id)),
    receipts: new Map(receipts.map((receipt) => [receiptKey(receipt.uid, receipt.operationId), receipt])),
    unsaved: { tasks: new Map(), lines: new Map(), receipts: [] },
  };
}

const ENTERED: (keyof LineRow)[] = [
  'confirmedQty',
  'status',
  'exceptionReason',
  'serials',
  'lots',
  'containers',
  'capturedText',
  'scannedBy',
  'scannedByName',
  'updatedAt',
  'operationId',
  'conflicts',
];

export async function saveWorkset(trx: Db, workspaceId: string, { unsaved }: Workset): Promise<void> {
  await saveTasks(trx, workspaceId, [...unsaved.tasks.values()]);
  await upsertRows(trx, 'lines', [...unsaved.lines.values()], ENTERED);
  await insertRows(trx, 'operations', unsaved.receipts);
}
