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
  /** Undefined for a line that is new, or that comes back after being dropped. */
  stored?: LineRow;
  /** An import took the line out of its task. Work that arrives for it brings it back. */
  dropped: boolean;
}

const SEARCHED = ['serials', 'lots', 'capturedText'] as const;

/** The lines that some operations name, from any workspace: the caller checks each against its task. */
export class LineSet {
  private readonly held = new Map<string, HeldLine>();
  private readonly changed = new Map<string, HeldLine>();
  private former = new Map<string, LineRow[]>();
  readonly serialTrackedItems = new Set<string>();

  /** `rows` are those of the `ids` that are stored, each with whether its item is serial tracked. */
  static async load(
    trx: Db,
    ids: string[],
    rows: (LineRow & { tracked: number | null })[],
  ): Promise<LineSet> {
    const set = new LineSet();
    for (const row of rows) {
      set.held.set(row.id, { line: toLine(row), records: row, stored: row, dropped: false });
      if (row.tracked) set.serialTrackedItems.add(row.itemId);
    }
    const absent = ids.filter((id) => !set.held.has(id));
    for (const row of await findFormerLines(trx, 'lineId', absent)) {
      set.held.set(row.id, { line: asDropped(row), records: row, dropped: true });
    }
    return set;
  }

  all(): TaskLine[] {
    return [...this.held.values()].map(({ line }) => line);
  }

  get(id: string): HeldLine | undefined {
    return this.held.get(id);
  }

  async loadFormerQuantities(trx: Db, ids: string[]): Promise<void> {
    this.former = groupBy(await findFormerLines(trx, 'lineId', ids), ({ id }) => id);
  }

  /** The quantities that the list gave a line before, the latest first. */
  formerQuantities(id: string): (number | null)[] {
    return this.former.get(id)?.map(({ expectedQty }) => expectedQty) ?? [];
  }

  put(line: TaskLine, records: LineRecords): void {
    const held = { line, records, stored: this.held.get(line.id)?.stored, dropped: false };
    this.held.set(line.id, held);
    this.changed.set(line.id, held);
  }

  /** What stores the changes, and the lines that search has to index again. */
  changes(): { writes: Write[]; searched: TaskLine[] } {
    const added: LineRow[] = [];
    const updates: Record<'before' | 'after', LineRow>[] = [];
    const searched: TaskLine[] = [];
    for (const { line, records, stored: before } of this.changed.values()) {
      const after = toLineRow(line, records);
      if (before) updates.push({ before, after });
      else added.push(after);
      if (SEARCHED.some((column) => before?.[column] !== after[column])) searched.push(line);
    }
    return { writes: [update('lines', updates), insertion('lines', added)], searched };
  }
}
