import type { BatchResult, LineEntry, Operation } from '@warehouse/core/wire/operations';
import assert from 'node:assert/strict';
import type { Fetch } from '@/services/api/http-transport';
import type { Device } from './app';

/** A confirmation as its operator saw it. Its place in the ledger travels as the value of its scan event. */
export interface Entry {
  device: Device;
  uid: string;
  taskId: string;
  lineId: string;
  entered: LineEntry;
  /** `unanswered` stays when the app is killed first: the change may then be stored or not. */
  outcome: 'unanswered' | 'saved' | 'rejected';
  /** Set when it first reaches the server. */
  arrival?: { order: number; operationId: string; updatedAt: string; refusal: string | null };
}

/** What really happened, kept apart from both the app and the server so that it can judge them. */
export class Ledger {
  readonly entries: Entry[] = [];
  readonly dismissed = new Set<string>();
  private readonly verdicts = new Map<string, string | null>();

  /** Notes every batch that reaches the server. */
  observing(server: Fetch): Fetch {
    return async (url, init) => {
      const answer = await server(url, init);
      if (url.endsWith('/sync') && answer.ok)
        this.noteBatch(JSON.parse(String(init.body)).operations, await answer.json());
      return answer;
    };
  }

  private noteBatch(operations: Operation[], { results, updates }: BatchResult): void {
    const applied: Operation[] = [];
    operations.forEach((operation, index) => {
      const { operationId, refusal } = results[index]!;
      if (this.verdicts.has(operationId)) {
        return assert.equal(refusal, this.verdicts.get(operationId), 'A repeat got another verdict');
      }
      this.verdicts.set(operationId, refusal);
      if (refusal === null) applied.push(operation);
      if (operation.kind !== 'confirm') return;
      const entry = this.entries[Number(operation.scanEvents[0]?.value)]!;
      assert.equal(entry.arrival, undefined, 'One confirmation arrived under two ids');
      entry.arrival = { order: this.verdicts.size, operationId, updatedAt: operation.updatedAt, refusal };
    });

    for (const { task, baseRevision } of updates) {
      const news = applied.filter(({ taskId }) => taskId === task.id);
      const changes = task.revision - baseRevision;
      assert.ok(changes <= news.length, 'A repeated or refused operation changed a task');
      assert.ok(
        changes >= news.filter(({ kind }) => kind === 'confirm').length,
        'A confirmation had no effect',
      );
    }
  }
}
