import { takeTurns } from '@/services/storage/in-turn';
import type { MakeRoom, MemberStore } from './member-store';

/** Half-counted lines, by task. */
export class Drafts {
  private readonly drafts = new Map<string, unknown>();
  private readonly inTurn = takeTurns();
  private readonly nextWrites = new Map<string, Promise<boolean>>();

  constructor(
    private readonly store: MemberStore,
    private readonly makeRoom: MakeRoom,
  ) {}

  async load(): Promise<void> {
    for (const [taskId, draft] of await this.store.readAll('draft')) this.adopt(taskId, draft);
  }

  get(taskId: string): unknown {
    return this.drafts.get(taskId) ?? null;
  }

  /** Saves that come while a write is under way share the next write. False when it could not be stored. */
  save(taskId: string, draft: unknown): Promise<boolean> {
    this.adopt(taskId, draft);
    const write = this.nextWrites.get(taskId) ?? this.inTurn(() => this.writeLatest(taskId));
    this.nextWrites.set(taskId, write);
    return write;
  }

  adopt(taskId: string, draft: unknown): void {
    if (draft === null || draft === undefined) this.drafts.delete(taskId);
    else this.drafts.set(taskId, draft);
  }

  private async writeLatest(taskId: string): Promise<boolean> {
    this.nextWrites.delete(taskId);
    const draft = this.get(taskId);
    if (draft !== null) return this.store.write('draft', taskId, draft, this.makeRoom);
    await this.store.remove('draft', [taskId]);
    return true;
  }
}
