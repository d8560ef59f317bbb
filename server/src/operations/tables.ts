import type { Operation } from '@warehouse/core/wire/operations';

/** What became of an operation, with the scans that came with it. */
export interface OperationRow {
  uid: string;
  operationId: string;
  kind: Operation['kind'];
  /** The line of a confirmation, else the task. */
  targetId: string;
  refusalStatus: number | null;
  refusal: string | null;
  conflict: string | null;
  scanEvents: string;
  receivedAt: string;
}

export interface OperationTables {
  operations: OperationRow;
}
