import type { Operation } from '@warehouse/core/wire/operations';
import type { AttentionTables } from '../attention/tables';

/** What became of an operation. */
export interface Receipt {
  uid: string;
  operationId: string;
  kind: Operation['kind'] | 'saveDraft';
  /** The line that was confirmed or added, else the task. */
  targetId: string;
  refusalStatus: number | null;
  refusal: string | null;
  conflict: string | null;
  /** What was entered, as JSON. Null for a confirmation that was malformed, or stored in format 1. */
  body: string | null;
  scanEvents: string;
  receivedAt: string;
  /** Orders the receipts of one transaction, which share their time. */
  place: number;
}

export interface OperationTables extends AttentionTables {
  operations: Receipt;
  /** The serials that stand on each line, by `codeKey`. */
  lineSerials: { key: string; lineId: string };
}
