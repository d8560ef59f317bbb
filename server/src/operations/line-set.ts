import { byId } from '@warehouse/core/model/by-id';
import type { TaskLine } from '@warehouse/core/model/line';
import { groupBy } from '../database/bulk';
import type { Db } from '../database/tables';
import { insertion, update, type Write } from '../database/together';
import { asDropped, findFormerLines } from '../tasks/former-lines';
import { toLine, toLineRow, type LineRecords } from '../tasks/rows';
import type { LineRow } from '../tasks/tables';

/** A line that an operation names, as it stands in this transaction. */
export interface HeldLine {
  line: TaskLine;
  records: LineRecords;
  /** An import took the line out of its task. Work that arrives for it brings it back. */
  dropped: boolean;
}

const SEARCHED = ['serials', 'lots', 'capturedText'] as const;

/** The lines that some operations name, from any workspace: the caller checks each against its task. */
export class LineSet {
  private readonly held = new Map<string, HeldLine>();
  private readonly changed = new Map<string, HeldLine>();
  private former = new Map<string, LineRow[]>();

  private constructor(
    private readonly stored: Map<string, LineRow>,
    private readonly dropped: Map<string, LineRow>,
    readonly serialTrackedItems: Set<string>,
  ) {}

  /** `rows` are those of the `ids` that are stored, each with whether its item is serial tracked. */
  static async load(
    trx: Db,
    ids: string[],
    rows: (LineRow & { tracked: number | null })[],
  ): Promise<LineSet> {
    const stored = byId(rows);
    const absent = ids.filter((id) => !stored.has(id));
    const tracked = rows.flatMap((row) => (row.tracked ? row.itemId : []));
    return new LineSet(stored, byId(await findFormerLines(trx, absent)), new Set(tracked));
  }

  all(): Pick<TaskLine, 'id' | 'taskId'>[] {
    return [...this.stored.values(), ...this.dropped.values()];
  }

  /** Parses a row only now, since a transaction may have no time left for it. */
  get(id: string): HeldLine | undefined {
    if (!this.held.has(id)) {
      const [stored, dropped] = [this.stored.get(id), this.dropped.get(id)];
      if (stored) this.held.set(id, { line: toLine(stored), records: stored, dropped: false });
      if (dropped) this.held.set(id, { line: asDropped(dropped), records: dropped, dropped: true });
    }
    return this.held.get(id);
  }

  async loadFormerQuantities(trx: Db, ids: string[]): Promise<void> {
    this.former = groupBy(await findFormerLines(trx, ids), ({ id }) => id);
  }

  /** The quantities that the list gave a line before, the latest first. */
  formerQuantities(id: string): (number | null)[] {
    return this.former.get(id)?.map(({ expectedQty }) => expectedQty) ?? [];
  }

  put(line: TaskLine, records: LineRecords): void {
    const held = { line, records, dropped: false };
    this.held.set(line.id, held);
    this.changed.set(line.id, held);
  }

  /** What stores the changes, and the lines that search has to index again. */
  changes(): { writes: Write[]; searched: TaskLine[] } {
    const added: LineRow[] = [];
    const updates: Record<'before' | 'after', LineRow>[] = [];
    const searched: TaskLine[] = [];
    for (const { line, records } of this.changed.values()) {
      const before = this.stored.get(line.id);
      const after = toLineRow(line, records);
      if (before) updates.push({ before, after });
      else added.push(after);
      if (SEARCHED.some((column) => before?.[column] !== after[column])) searched.push(line);
    }
    return { writes: [update('lines', updates), insertion('lines', added)], searched };
  }
}
