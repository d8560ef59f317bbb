import type { TaskLine } from '@warehouse/core/model/line';
import type { TaskDetail } from '@warehouse/core/model/task';
import { applyOperation } from '@warehouse/core/task/apply-operation';
import { operationSchema, type LineEntry } from '@warehouse/core/wire/operations';
import { invalid, Refusal } from '@warehouse/core/wire/refusal';
import { takeTurns } from '@/services/storage/in-turn';
import type { Replica } from './replica';

const NOT_SAVED =
  'Not saved: this device has no storage left. Reconnect to send what waits, or free some space';
const NOT_CACHED = 'Storage is full. Your work is saved, but keep the app open until you are back online';
const UNREADABLE = 'Some work on this device cannot be read by this version of the app. Update the app';

export type Intent =
  { kind: 'claim' | 'release' | 'complete' } | ({ kind: 'confirm'; lineId: string } & LineEntry);

function changesNothing(before: TaskDetail, after: TaskDetail): boolean {
  return (
    before.lines === after.lines && before.status === after.status && before.assigneeUid === after.assigneeUid
  );
}

function stampsFor(line: TaskLine | undefined, now: string): object {
  return { updatedAt: now, baseUpdatedAt: line?.updatedAt, baseOperationId: line?.operationId };
}

/** Checks what the member does against the shared rules, and stores it. */
export class Recorder {
  private readonly inTurn = takeTurns();
  /** The length of the queue when the last save failed. Once it is shorter, there is room again. */
  private fullAt = Infinity;

  constructor(
    private readonly replica: Replica,
    private readonly newId: () => string,
  ) {}

  storageError(): string | null {
    if (this.replica.queue.all().length >= this.fullAt) return NOT_SAVED;
    if (this.replica.store.hasUnreadableWork) return UNREADABLE;
    return this.replica.cache.lacksRoom() ? NOT_CACHED : null;
  }

  /** In turn, so that each change is checked against, and based on, the one before it. */
  record(taskId: string, intent: Intent): Promise<void> {
    return this.inTurn(async () => {
      const { replica } = this;
      const task = replica.view(taskId);
      if (!task) throw new Refusal(404, 'This task is not on this device. Open it once while online');
      const line = intent.kind === 'confirm' ? task.lines.find(({ id }) => id === intent.lineId) : undefined;
      const now = replica.clock.now();

      const parsed = operationSchema.safeParse({
        ...intent,
        ...stampsFor(line, now),
        taskId,
        operationId: this.newId(),
      });
      if (!parsed.success) {
        const [issue] = parsed.error.issues;
        throw invalid(issue?.path.join('.') ?? '', issue?.message ?? parsed.error.message);
      }
      if (changesNothing(task, applyOperation(task, parsed.data, replica.member, now))) return;

      const stored = await replica.queue.add({
        operation: parsed.data,
        madeAt: now,
        task: { type: task.type, reference: task.reference },
        line: line ? { sku: line.sku, locationCode: line.locationCode, expectedQty: line.expectedQty } : null,
      });
      this.report(stored);
    });
  }

  async saveDraft(taskId: string, draft: unknown): Promise<void> {
    const stored = await this.replica.drafts.save(taskId, draft);
    // Every scan saves a draft, and screens need to hear of it only when storage is in trouble.
    if (!stored || this.storageError() !== null) this.report(stored);
  }

  /** Resolves once every change made so far is stored or rejected. */
  settled(): Promise<void> {
    return this.inTurn(async () => {});
  }

  private report(stored: boolean): void {
    this.fullAt = stored ? Infinity : this.replica.queue.all().length;
    this.replica.changed();
    if (!stored) throw new Error(NOT_SAVED);
  }
}
