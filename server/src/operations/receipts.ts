import type { ConflictNote } from '@warehouse/core/model/line';
import { Refusal } from '@warehouse/core/wire/refusal';
import type { Db } from '../database/tables';
import { targetOf, type ReceivedOperation } from './received';
import type { Receipt } from './tables';

export interface Outcome {
  refusal: Refusal | null;
  conflict: ConflictNote | null;
}

/** Saving a draft is no queued operation, but it too must happen once. */
type Identified = ReceivedOperation | { kind: 'saveDraft'; operationId: string; taskId: string };

/** Each member has operation ids of their own. */
export function receiptKey(uid: string, operationId: string): string {
  return `${uid} ${operationId}`;
}

/** Refused work is kept whole, so that a supervisor can apply it. Of the rest, a line's history needs only the entry. */
function bodyOf(operation: Identified, { refusal }: Outcome): object | null {
  if (operation.kind === 'addLine') return refusal && operation;
  if (operation.kind !== 'confirm' || operation.fault) return null;
  if (refusal) return { ...operation, scanEvents: [] };
  const { confirmedQty, exceptionReason, serials, lots, destinationCode, capturedText, skipped, updatedAt } =
    operation;
  return { confirmedQty, exceptionReason, serials, lots, destinationCode, capturedText, skipped, updatedAt };
}

export function receiptFor(
  uid: string,
  operation: Identified,
  outcome: Outcome,
  receivedAt: string,
  place: number = 0,
): Receipt {
  const { refusal, conflict } = outcome;
  const body = bodyOf(operation, outcome);
  return {
    uid,
    operationId: operation.operationId,
    kind: operation.kind,
    targetId: targetOf(operation),
    refusalStatus: refusal?.status ?? null,
    refusal: refusal?.message ?? null,
    conflict: conflict && JSON.stringify(conflict),
    body: body && JSON.stringify(body),
    scanEvents: JSON.stringify(operation.kind === 'confirm' ? operation.scanEvents : []),
    receivedAt,
    place,
  };
}

/** What an operation that arrives again came to the first time. */
export function replay(
  { kind, targetId, refusalStatus, refusal, conflict }: Receipt,
  operation: Identified,
): Outcome {
  if (kind !== operation.kind || targetId !== targetOf(operation)) {
    return {
      refusal: new Refusal(409, 'This operationId was already used for another change'),
      conflict: null,
    };
  }
  return {
    refusal: refusalStatus && refusal ? new Refusal(refusalStatus, refusal) : null,
    conflict: conflict ? JSON.parse(conflict) : null,
  };
}

export function byReceiptKey(receipts: Receipt[]): Map<string, Receipt> {
  return new Map(receipts.map((receipt) => [receiptKey(receipt.uid, receipt.operationId), receipt]));
}

export function findReceipt(db: Db, uid: string, operationId: string): Promise<Receipt | undefined> {
  return db
    .selectFrom('operations')
    .selectAll()
    .where('operationId', '=', operationId)
    .where('uid', '=', uid)
    .executeTakeFirst();
}
