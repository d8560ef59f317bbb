import { taskTypeOf } from '@warehouse/core/import/cells/words';
import { columnByValues, type Columns } from '@warehouse/core/import/columns/mapping';
import { FIELDS_OF } from '@warehouse/core/import/fields';
import type { Table } from '@warehouse/core/import/table/read-table';
import { codeKey, MAX_CODE_LENGTH } from '@warehouse/core/model/fields';
import type { Choices, FileKind } from '@warehouse/core/wire/import-preview';
import { ITEMS } from '../../catalogue/items';
import type { Kind } from '../../catalogue/kind';
import { LOCATIONS } from '../../catalogue/locations';
import { findAnyByCodes } from '../../catalogue/queries';
import type { Db } from '../../database/tables';

const SAMPLED_CELLS = 1_500;

/** Finds by their values the columns that no header named: one of known SKUs is the SKU, and so on. */
export async function columnsByValues(
  db: Db,
  workspaceId: string,
  table: Table,
  { kind, named, chosen = {} }: { kind: FileKind; named: Columns; chosen: Choices['columns'] },
): Promise<Columns> {
  const sample = { ...table, rows: table.rows.slice(0, Math.ceil(SAMPLED_CELLS / table.headers.length)) };

  async function knownAs<Input extends object>(records: Kind<Input>): Promise<(key: string) => boolean> {
    const cells = sample.rows.flatMap((row) =>
      row.cells.filter((cell) => cell && cell.length <= MAX_CODE_LENGTH),
    );
    const known = await findAnyByCodes(db, records, workspaceId, cells);
    const keys = new Set(known.map((record) => codeKey(records.codeOf(record))));
    return (key) => keys.has(key);
  }

  const tests = {
    type: async () => taskTypeOf,
    sku: () => knownAs(ITEMS),
    location: () => knownAs(LOCATIONS),
  };
  const found: Columns = {};
  for (const field of ['type', 'sku', 'location'] as const) {
    if (field in named || field in chosen || !FIELDS_OF[kind].includes(field)) continue;
    const column = columnByValues(sample, { ...named, ...found }, await tests[field]());
    if (column !== undefined) found[field] = column;
  }
  return found;
}
