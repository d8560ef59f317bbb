import type { Operation } from '@warehouse/core/wire/operations';
import type { MakeRoom, RecordStore } from '../store/record-store';
import type { QueuedOperation } from '../store/records';

const NONE: readonly QueuedOperation[] = [];

/** An operation that is ready to be queued. */
export type Stamped = Omit<QueuedOperation, 'sequence' | 'refusal'>;

interface Ordered {
  all: QueuedOperation[];
  waiting: QueuedOperation[];
  waitingByTask: Map<string, QueuedOperation[]>;
}

export function idOf({ operation }: { operation: Operation }): string {
  return operation.operationId;
}

/** Two tabs can take the same number at the same moment, and must still agree on the order. */
function compareQueued(a: QueuedOperation, b: QueuedOperation): number {
  return a.sequence - b.sequence || (idOf(a) < idOf(b) ? -1 : 1);
}

function append({ all, waiting, waitingByTask }: Ordered, queued: QueuedOperation): void {
  all.push(queued);
  if (queued.refusal !== null) return;
  waiting.push(queued);
  const ofTask = waitingByTask.get(queued.operation.taskId) ?? [];
  ofTask.push(queued);
  waitingByTask.set(queued.operation.taskId, ofTask);
}

/**
 * The operations that wait for the server, and those that it refused. Each is a record of its own, so no
 * write can damage another, and adding one costs the same however long the queue is.
 */
export class Queue {
  private readonly byId = new Map<string, QueuedOperation>();
  private ordered: Ordered | null = null;
  private snapshot: readonly QueuedOperation[] | null = null;

  constructor(
    private readonly store: RecordStore,
    private readonly makeRoom: MakeRoom,
  ) {}

  async load(): Promise<void> {
    for (const [id, queued] of await this.store.readAll('change')) this.adopt(id, queued);
  }

  /** Keeps up with what other tabs store, until the result is called. */
  watch(onChange: () => void): () => void {
    return this.store.watch('change', (id, queued) => {
      this.adopt(id, queued);
      onChange();
    });
  }

  get size(): number {
    return this.byId.size;
  }

  has(operationId: string): boolean {
    return this.byId.has(operationId);
  }

  /** Waiting and refused operations, oldest first. The same array until one of them changes. */
  all(): readonly QueuedOperation[] {
    return (this.snapshot ??= [...this.inOrder().all]);
  }

  waiting(): readonly QueuedOperation[] {
    return this.inOrder().waiting;
  }

  /** The same array, growing at its end, for as long as operations are only added. */
  waitingFor(taskId: string): readonly QueuedOperation[] {
    return this.inOrder().waitingByTask.get(taskId) ?? NONE;
  }

  /** Queues all of the operations, or none when one does not fit. A crash can leave just the first ones. */
  async add(operations: readonly Stamped[]): Promise<boolean> {
    const first = (this.inOrder().all.at(-1)?.sequence ?? 0) + 1;
    const added = operations.map((stamped, index) => ({
      ...stamped,
      sequence: first + index,
      refusal: null,
    }));
    for (const [index, queued] of added.entries()) {
      if (await this.store.write('change', idOf(queued), queued, this.makeRoom)) continue;
      await this.store.remove('change', added.slice(0, index).map(idOf).reverse());
      return false;
    }
    for (const queued of added) this.adopt(idOf(queued), queued);
    return true;
  }

  /** Keeps an operation with the server's refusal, for the member to see. */
  async setAside(refused: QueuedOperation): Promise<void> {
    // If this write fails, the operation is sent again after a restart, and is refused again.
    await this.store.write('change', idOf(refused), refused, this.makeRoom);
    this.adopt(idOf(refused), refused);
  }

  async remove(ids: readonly string[]): Promise<void> {
    await this.store.remove('change', ids);
    for (const id of ids) this.adopt(id, undefined);
  }

  /** Removes those of the operations that were refused. */
  dismiss(ids: readonly string[]): Promise<void> {
    return this.remove(ids.filter((id) => typeof this.byId.get(id)?.refusal === 'string'));
  }

  private inOrder(): Ordered {
    if (this.ordered) return this.ordered;
    const ordered: Ordered = { all: [], waiting: [], waitingByTask: new Map() };
    for (const queued of [...this.byId.values()].sort(compareQueued)) append(ordered, queued);
    return (this.ordered = ordered);
  }

  /** Takes on what the store now holds. */
  private adopt(id: string, queued: QueuedOperation | undefined): void {
    const last = this.ordered?.all.at(-1);
    const goesLast = queued && !this.byId.has(id) && (!last || compareQueued(last, queued) < 0);
    if (this.ordered && goesLast) append(this.ordered, queued);
    else this.ordered = null;
    if (queued) this.byId.set(id, queued);
    else this.byId.delete(id);
    this.snapshot = null;
  }
}
