import { Refusal } from '@warehouse/core/wire/refusal';
import { now } from '../clock';
import { selectEach } from '../database/bulk';
import type { Db } from '../database/tables';
import type { Receipt } from './tables';

/** Each member has operation ids of their own. */
export function receiptKey(uid: string, operationId: string): string {
  return `${uid} ${operationId}`;
}

export function reusedId(): Refusal {
  return new Refusal(409, 'This operationId was already used for another change');
}

export function newReceipt(
  uid: string,
  operationId: string,
  kind: Receipt['kind'],
  targetId: string,
): Receipt {
  return {
    uid,
    operationId,
    kind,
    targetId,
    refusalStatus: null,
    refusal: null,
    conflict: null,
    body: null,
    scanEvents: '[]',
    receivedAt: now(),
  };
}

/** By `receiptKey`. */
export async function findReceipts(db: Db, operationIds: string[]): Promise<Map<string, Receipt>> {
  const receipts = await selectEach(operationIds, (ids) =>
    db.selectFrom('operations').selectAll().where('operationId', 'in', ids).execute(),
  );
  return new Map(receipts.map((receipt) => [receiptKey(receipt.uid, receipt.operationId), receipt]));
}
