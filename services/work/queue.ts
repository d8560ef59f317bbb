import type { Operation } from '@warehouse/core/wire/operations';
import type { MakeRoom, MemberStore } from './member-store';
import type { Change } from './records';

const NONE: readonly Operation[] = [];

interface Arranged {
  all: Change[];
  waiting: Operation[];
  byTask: Map<string, Operation[]>;
}

/** Two tabs can take the same number at the same moment, and must still agree on the order. */
function compareChanges(a: Change, b: Change): number {
  return a.sequence - b.sequence || (a.operation.operationId < b.operation.operationId ? -1 : 1);
}

function arrange(changes: Map<string, Change>): Arranged {
  const all = [...changes.values()].sort(compareChanges);
  const waiting = all.filter(({ refusal }) => refusal === null).map(({ operation }) => operation);
  const byTask = new Map<string, Operation[]>(waiting.map(({ taskId }) => [taskId, []]));
  for (const operation of waiting) byTask.get(operation.taskId)?.push(operation);
  return { all, waiting, byTask };
}

/** The changes that the server has not applied. Each is a record of its own, so no write can damage another. */
export class Queue {
  private readonly changes = new Map<string, Change>();
  private arranged: Arranged | null = null;

  constructor(
    private readonly store: MemberStore,
    private readonly makeRoom: MakeRoom,
  ) {}

  async load(): Promise<void> {
    for (const [id, change] of await this.store.readAll('change')) this.adopt(id, change);
  }

  /** Waiting and refused changes, oldest first. The same array until one of them changes. */
  all(): readonly Change[] {
    return (this.arranged ??= arrange(this.changes)).all;
  }

  waiting(): readonly Operation[] {
    return (this.arranged ??= arrange(this.changes)).waiting;
  }

  waitingFor(taskId: string): readonly Operation[] {
    return (this.arranged ??= arrange(this.changes)).byTask.get(taskId) ?? NONE;
  }

  /** False when the change could not be stored, in which case it is not queued either. */
  async add(fields: Omit<Change, 'sequence' | 'refusal'>): Promise<boolean> {
    const change = { ...fields, sequence: (this.all().at(-1)?.sequence ?? 0) + 1, refusal: null };
    const id = change.operation.operationId;
    const stored = await this.store.write('change', id, change, this.makeRoom);
    if (stored) this.adopt(id, change);
    return stored;
  }

  async setAside(id: string, refusal: string): Promise<void> {
    const change = this.changes.get(id);
    if (!change) return;
    // If this write fails, the change is sent again after a restart, and is refused again.
    await this.store.write('change', id, { ...change, refusal }, this.makeRoom);
    this.adopt(id, { ...change, refusal });
  }

  async remove(ids: readonly string[]): Promise<void> {
    await this.store.remove('change', ids);
    for (const id of ids) this.adopt(id, undefined);
  }

  dismiss(ids: readonly string[]): Promise<void> {
    return this.remove(ids.filter((id) => typeof this.changes.get(id)?.refusal === 'string'));
  }

  /** Takes on what the store now holds. */
  adopt(id: string, change: Change | undefined): void {
    if (change) this.changes.set(id, change);
    else this.changes.delete(id);
    this.arranged = null;
  }
}
