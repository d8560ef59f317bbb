import { codeKey } from '@warehouse/core/model/fields';
import type { ConflictNote, Lot, TaskLine } from '@warehouse/core/model/line';
import type { Actor } from '@warehouse/core/model/member';
import type { Link, Task } from '@warehouse/core/model/task';
import { unitsInLots } from '@warehouse/core/task/lots';
import { counted } from '@warehouse/core/text/words';
import type { Confirmation } from '@warehouse/core/wire/operations';
import type { Refusal } from '@warehouse/core/wire/refusal';
import { deepEqual } from 'fast-equals';
import type { Db } from '../database/tables';
import { receiptKey } from '../operations/receipts';
import type { Repeat } from '../operations/serials';
import type { RefusedLine } from './refused-lines';
import { attentionLine, raiseAttention, withdrawAttention, type NewEntry } from './store';

export function refusedKey(uid: string, operationId: string): string {
  return `refused ${receiptKey(uid, operationId)}`;
}

function expiredLots({ lots, updatedAt }: TaskLine): Lot[] {
  return lots.filter(({ expiry }) => expiry !== null && expiry < updatedAt.slice(0, 10));
}

interface RefusedWork {
  member: Actor;
  confirmation: Confirmation & { lineId: string };
  refusal: Refusal;
  /** Undefined where the server does not have them, as after a restore. */
  task: Task | undefined;
  line: TaskLine | undefined;
}

/** What the operations of one transaction bring to the supervisors' attention. */
export class Findings {
  private readonly raised = new Map<string, NewEntry>();
  private readonly withdrawn = new Set<string>();

  constructor(public refusedLines: RefusedLine[]) {}

  private withdraw(key: string): void {
    this.raised.delete(key);
    this.withdrawn.add(key);
  }

  private raise(entry: NewEntry): void {
    this.withdraw(entry.key);
    this.raised.set(entry.key, entry);
  }

  /** A correction stands in place of the refused work that it was based on, so the units are not there twice. */
  corrected({ uid }: Actor, { baseOperationId }: Confirmation, line: TaskLine | undefined): void {
    if (baseOperationId && baseOperationId !== line?.operationId)
      this.withdraw(refusedKey(uid, baseOperationId));
  }

  refused({ member, confirmation, refusal, task, line }: RefusedWork): void {
    const { operationId, lineId, seen, skipped, confirmedQty, capturedText } = confirmation;
    if (skipped && confirmedQty === 0 && capturedText.length === 0) return;
    const { sku = '', locationCode = '' } = line ?? seen ?? {};
    const where = { taskId: task?.id ?? null, lineId, uid: member.uid };
    this.refusedLines.push({ ...where, sku: sku || null });
    this.raise({
      key: refusedKey(member.uid, operationId),
      kind: 'refused',
      message: refusal.message,
      task: task ?? (seen && { ...seen, id: null }),
      member,
      operationId,
      lines: [attentionLine(line ?? { id: lineId, sku, locationCode, destinationCode: null }, confirmation)],
      refused: { ...where, standingId: line?.operationId ?? null },
    });
  }

  confirmed(task: Task, member: Actor, before: TaskLine, line: TaskLine): void {
    if (line.operationId === before.operationId) return;
    this.refusedLines = this.refusedLines.filter(({ lineId }) => lineId !== line.id);

    const lots = expiredLots(line);
    if (deepEqual(lots, expiredLots(before))) return;
    const key = `expired ${line.id}`;
    if (lots.length === 0) return this.withdraw(key);
    const confirmedQty = unitsInLots(lots);
    const message = `${member.displayName} accepted ${counted(confirmedQty, 'unit')} past the expiry date`;
    this.raise({
      key,
      kind: 'expired',
      message,
      task,
      member,
      lines: [attentionLine(line, { confirmedQty, lots })],
    });
  }

  conflict(task: Task, line: TaskLine, note: ConflictNote, operationId: string): void {
    this.raise({
      key: `conflict ${line.id} ${operationId}`,
      kind: 'conflict',
      message: `${note.enteredBy} entered ${note.confirmedQty}, but ${line.confirmedQty} by ${line.scannedByName} stands`,
      task,
      lines: [attentionLine(line, note)],
    });
  }

  repeated(task: Task, member: Actor, line: TaskLine, { reference, serials }: Repeat): void {
    const [verb, between] = task.type === 'picking' ? ['picked', 'received'] : ['received', 'picked'];
    this.raise({
      key: `serial ${line.id} ${line.operationId} ${reference}`,
      kind: 'serial',
      message: `Also ${verb} on ${reference}, and not ${between} in between`,
      task,
      member,
      lines: [attentionLine(line, { confirmedQty: serials.length, serials })],
    });
  }

  linked(task: Task, member: Actor, { barcode, sku, units }: Link): void {
    const message = `${barcode} was linked to ${units > 1 ? `a case of ${units} of ` : ''}${sku}`;
    const key = `link ${task.id} ${codeKey(barcode)}`;
    this.raise({ key, kind: 'link', message, task, member, link: { barcode, sku, units } });
  }

  async save(trx: Db, workspaceId: string): Promise<void> {
    await withdrawAttention(trx, [...this.withdrawn]);
    await raiseAttention(trx, workspaceId, ...this.raised.values());
  }
}
