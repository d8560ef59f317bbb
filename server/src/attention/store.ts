import type { TaskLine } from '@warehouse/core/model/line';
import { mergeLots } from '@warehouse/core/task/lots';
import type { AttentionEntry, AttentionLine, AttentionPage } from '@warehouse/core/wire/attention';
import type { LineEntry } from '@warehouse/core/wire/operations';
import type { SelectQueryBuilder } from 'kysely';
import { now } from '../clock';
import { chunks, insertRows } from '../database/bulk';
import { newId } from '../database/ids';
import type { Db, Tables } from '../database/tables';
import type { AttentionRow } from './tables';

const PAGE_SIZE = 50;

export interface NewEntry
  extends
    Pick<AttentionEntry, 'kind' | 'message'>,
    Partial<Pick<AttentionEntry, 'task' | 'member' | 'operationId' | 'lines' | 'link'>> {
  key: string;
  refused?: Pick<AttentionRow, 'taskId' | 'lineId' | 'uid' | 'standingId'>;
}

export function attentionLine(
  line: Pick<TaskLine, 'id' | 'sku' | 'locationCode' | 'destinationCode'>,
  entered: Pick<LineEntry, 'confirmedQty'> & Partial<LineEntry>,
): AttentionLine {
  return {
    lineId: line.id,
    sku: line.sku,
    locationCode: line.locationCode,
    destinationCode: entered.destinationCode ?? line.destinationCode,
    quantity: entered.confirmedQty,
    halfCounted: entered.skipped ?? false,
    exceptionReason: entered.exceptionReason ?? null,
    serials: entered.serials ?? [],
    lots: mergeLots(entered.lots ?? []),
  };
}

function toRow(workspaceId: string, given: NewEntry): AttentionRow {
  const { key, kind, message, task, member, operationId = null, lines = [], link = null } = given;
  const entry: AttentionEntry = {
    id: newId(),
    kind,
    createdAt: now(),
    message,
    task: task ? { id: task.id, type: task.type, reference: task.reference, client: task.client } : null,
    member: member ? { uid: member.uid, displayName: member.displayName } : null,
    operationId,
    lines,
    link,
  };
  return {
    id: entry.id,
    workspaceId,
    key,
    ...(given.refused ?? { taskId: null, lineId: null, uid: null, standingId: null }),
    entry: JSON.stringify(entry),
    settlement: null,
    settledBy: null,
    settledAt: null,
  };
}

export function raiseAttention(trx: Db, workspaceId: string, ...entries: NewEntry[]): Promise<void> {
  return insertRows(
    trx,
    'attention',
    entries.map((entry) => toRow(workspaceId, entry)),
  );
}

/** Takes back unsettled entries that a correction has made untrue. */
export async function withdrawAttention(trx: Db, keys: string[]): Promise<void> {
  for (const some of chunks(keys)) {
    await trx.deleteFrom('attention').where('key', 'in', some).where('settlement', 'is', null).execute();
  }
}

function unsettled(db: Db, workspaceId: string): SelectQueryBuilder<Tables, 'attention', object> {
  return db.selectFrom('attention').where('workspaceId', '=', workspaceId).where('settlement', 'is', null);
}

export function countAttention(db: Db, workspaceId: string): Promise<{ count: number }> {
  return unsettled(db, workspaceId)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
}

export async function readAttention(db: Db, workspaceId: string, after: string = ''): Promise<AttentionPage> {
  const rows = await unsettled(db, workspaceId)
    .select(['id', 'entry'])
    .where('id', '>', after)
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows.splice(PAGE_SIZE).length > 0 ? rows.at(-1) : undefined;
  const entries = rows.map(({ entry }): AttentionEntry => JSON.parse(entry));
  return { ...(await countAttention(db, workspaceId)), entries, next: last?.id ?? null };
}
