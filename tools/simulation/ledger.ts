import type { BatchResult, LineEntry, Operation, OperationOf } from '@warehouse/core/wire/operations';
import assert from 'node:assert/strict';
import type { Fetch } from '@/services/api/http-transport';
import type { Device } from './app';

/** What an operator confirmed, or half counted, on a line. */
export interface Entry {
  /** Travels with the units as captured text, so that they can be found wherever they end up. */
  mark: string;
  device: Device;
  uid: string;
  taskId: string;
  lineId: string;
  entered: Pick<LineEntry, 'confirmedQty' | 'serials'>;
  enteredAt: number;
  isHalfCount: boolean;
  /** `unanswered` stays when the app is killed first: the entry may then be stored or not. */
  outcome: 'unanswered' | 'saved' | 'rejected';
  /** The operator went on to change or discard this half count. */
  withdrawn?: boolean;
  /** Set when it reaches the server. `order` is that of the first time. */
  arrival?: { order: number; at: number; operation: OperationOf<'confirm'> };
  /** A restore took it off the server after it had arrived. */
  undone?: boolean;
}

/** What really happened, kept apart from both the app and the server so that it can judge them. */
export class Ledger {
  readonly entries: Entry[] = [];
  readonly dismissed = new Set<string>();
  /** The tasks whose state or holder the supervisor has changed. */
  readonly supervised = new Set<string>();
  /** The server's refusal of each operation that it has, or null. */
  private verdicts = new Map<string, string | null>();
  private backedUp = new Map<string, string | null>();
  private arrivals = 0;

  /** How many operations the server has. */
  get operationCount(): number {
    return this.verdicts.size;
  }

  add(fields: Omit<Entry, 'mark' | 'outcome' | 'enteredAt'>): Entry {
    const mark = `tracking:E${this.entries.length}`;
    const entry: Entry = { ...fields, mark, outcome: 'unanswered', enteredAt: Date.now() };
    this.entries.push(entry);
    return entry;
  }

  /** Undefined while the server does not have the entry. */
  refusalOf({ arrival }: Entry): string | null | undefined {
    return arrival && this.verdicts.get(arrival.operation.operationId);
  }

  noteBackup(): void {
    this.backedUp = new Map(this.verdicts);
  }

  noteRestore(): void {
    this.verdicts = new Map(this.backedUp);
    for (const entry of this.entries) entry.undone ||= entry.arrival && this.refusalOf(entry) === undefined;
  }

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
      const entry = this.entries.find(({ mark }) => operation.capturedText.includes(mark))!;
      const { order = ++this.arrivals, operation: earlier = operation } = entry.arrival ?? {};
      assert.equal(earlier.operationId, operationId, `${entry.mark} arrived under two ids`);
      entry.arrival = { order, at: Date.now(), operation };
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
