import { now } from '../clock';
import { chunks, insertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { digestOf } from './digest';
import type { FileReading } from './file/read-file';
import type { Review } from './review';
import type { FileLayoutRow, FileRow } from './tables';

// A file's own rows can come to 20 MB for a single task, which is too much for one transaction. So they wait
// in a table of their own, and each moves to its line when that line is stored.

export type OwnRow = Omit<FileRow, 'lineId'>;

export function layoutOf(workspaceId: string, { table, mapping }: FileReading): FileLayoutRow {
  const shape = {
    headers: JSON.stringify(table.headers),
    columns: JSON.stringify(mapping.columns),
    separator: table.separator,
  };
  return { id: digestOf(workspaceId, JSON.stringify(shape)), workspaceId, ...shape, usedAt: now() };
}

/** The rows of the tasks that the import has something to store for. */
export function* ownRowsOf(workspaceId: string, file: FileReading, { tasks }: Review): Generator<OwnRow> {
  const layoutId = layoutOf(workspaceId, file).id;
  const needed = new Set(
    tasks.flatMap(({ planned, outcome }) => (outcome ? [] : planned.lines.map(({ row }) => row))),
  );
  for (const { number, cells } of file.table.rows) {
    if (needed.has(number)) yield { layoutId, rowNo: number, cells: JSON.stringify(cells) };
  }
}

/** Moves an import's waiting rows to their lines, in place of any from an earlier file. */
export async function attachRows(
  trx: Db,
  importId: string,
  lineIdsByRow: Map<number, string>,
): Promise<void> {
  for (const numbers of chunks([...lineIdsByRow.keys()])) {
    const waiting = await trx
      .deleteFrom('waitingRows')
      .where('importId', '=', importId)
      .where('rowNo', 'in', numbers)
      .returning(['layoutId', 'rowNo', 'cells'])
      .execute();
    // Rows that came as JSON have none.
    if (waiting.length === 0) return;
    const rows = waiting.map((row) => ({ ...row, lineId: lineIdsByRow.get(row.rowNo)! }));
    await trx
      .deleteFrom('fileRows')
      .where(
        'lineId',
        'in',
        rows.map(({ lineId }) => lineId),
      )
      .execute();
    await insertRows(trx, 'fileRows', rows);
  }
}
