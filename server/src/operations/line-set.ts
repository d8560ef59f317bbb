import type { TaskLine } from '@warehouse/core/model/line';
import { groupBy, insertRows, selectEach, updateRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { indexLines } from '../search/indexing';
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

  static async load(trx: Db, ids: string[]): Promise<LineSet> {
    const set = new LineSet();
    const rows = await selectEach(ids, (some) =>
      trx
        .selectFrom('lines')
        .selectAll()
        .select((eb) =>
          eb.selectFrom('items').select('serialTracked').whereRef('items.id', '=', 'itemId').as('tracked'),
        )
        .where('id', 'in', some)
        .execute(),
    );
    for (const row of rows) {
      set.held.set(row.id, { line: toLine(row), records: row, stored: row, dropped: false });
      if (row.tracked) set.serialTrackedItems.add(row.itemId);
    }
    for (const row of await findFormerLines(
      trx,
      'lineId',
      ids.filter((id) => !set.held.has(id)),
    )) {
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

  async save(trx: Db, workspaceId: string): Promise<void> {
    const added: LineRow[] = [];
    const updates: Record<'before' | 'after', LineRow>[] = [];
    const searched: TaskLine[] = [];
    for (const { line, records, stored: before } of this.changed.values()) {
      const after = toLineRow(line, records);
      if (before) updates.push({ before, after });
      else added.push(after);
      if (SEARCHED.some((column) => before?.[column] !== after[column])) searched.push(line);
    }
    await updateRows(trx, 'lines', updates);
    await insertRows(trx, 'lines', added);
    await indexLines(trx, workspaceId, searched);
  }
}
