import { codeKey } from '@warehouse/core/model/fields';
import type { TaskLine } from '@warehouse/core/model/line';
import type { Task } from '@warehouse/core/model/task';
import { LIST_RANK } from '@warehouse/core/task/listing';
import type { LineRow, TaskRow } from './tables';

export function toTask(row: TaskRow): Task {
  return {
    id: row.id,
    workspaceId: row.workspaceId,
    type: row.type,
    reference: row.reference,
    status: row.status,
    assigneeUid: row.assigneeUid,
    assigneeName: row.assigneeName,
    createdBy: row.createdBy,
    createdAt: row.createdAt,
    startedAt: row.startedAt,
    completedAt: row.completedAt,
    exportedAt: row.exportedAt,
    source: row.source,
    number: row.number,
    revision: row.revision,
    lineCount: row.lineCount,
    finishedCount: row.finishedCount,
    lostRows: JSON.parse(row.lostRows),
    client: row.client,
    dueAt: row.dueAt,
    publishedAt: row.publishedAt,
    workedAt: row.workedAt,
    exceptionCount: row.exceptionCount,
    followsId: row.followsId,
    tote: row.tote,
    onHold: row.onHold === 1,
    hidesExpected: row.hidesExpected === 1,
    details: JSON.parse(row.details),
    links: JSON.parse(row.links),
    takenFrom: JSON.parse(row.takenFrom),
    replannedAt: row.replannedAt,
  };
}

export function toTaskRow(task: Task, changeSeq: number): TaskRow {
  return {
    referenceKey: codeKey(task.reference),
    listRank: LIST_RANK[task.status],
    changeSeq,
    ...task,
    lostRows: JSON.stringify(task.lostRows),
    details: JSON.stringify(task.details),
    links: JSON.stringify(task.links),
    takenFrom: JSON.stringify(task.takenFrom),
    onHold: Number(task.onHold),
    hidesExpected: Number(task.hidesExpected),
  };
}

export function toLine(row: LineRow): TaskLine {
  return {
    id: row.id,
    taskId: row.taskId,
    lineNo: row.lineNo,
    sku: row.sku,
    locationCode: row.locationCode,
    destinationCode: row.destinationCode,
    plannedDestinationCode: row.plannedDestinationCode,
    expectedLot: row.expectedLot,
    added: row.added === 1,
    splitFromId: row.splitFromId,
    expectedQty: row.expectedQty,
    confirmedQty: row.confirmedQty,
    status: row.status,
    exceptionReason: row.exceptionReason,
    serials: JSON.parse(row.serials),
    lots: JSON.parse(row.lots),
    containers: JSON.parse(row.containers),
    capturedText: JSON.parse(row.capturedText),
    scannedBy: row.scannedBy,
    scannedByName: row.scannedByName,
    updatedAt: row.updatedAt,
    operationId: row.operationId,
    conflicts: JSON.parse(row.conflicts),
  };
}

/** The item and the locations that a line's codes name. */
export type LineRecords = Pick<LineRow, 'itemId' | 'locationId' | 'destinationId'>;

export function toLineRow(line: TaskLine, { itemId, locationId, destinationId }: LineRecords): LineRow {
  return {
    itemId,
    locationId,
    destinationId,
    ...line,
    added: Number(line.added),
    serials: JSON.stringify(line.serials),
    lots: JSON.stringify(line.lots),
    containers: JSON.stringify(line.containers),
    capturedText: JSON.stringify(line.capturedText),
    conflicts: JSON.stringify(line.conflicts),
  };
}

/** Stored times are compared as text, so they must all be in one zone and form. */
export function inUtc(time: string | null): string | null {
  return time && new Date(time).toISOString();
}
