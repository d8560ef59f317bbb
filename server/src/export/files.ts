import { createHash } from 'node:crypto';
import { BYTE_ORDER_MARK, csvText, safeForSpreadsheets } from '@warehouse/core/export/csv';
import type { Cell, Table } from '@warehouse/core/export/table';
import type { FileFormat } from '@warehouse/core/wire/export';
import type { Db } from '../database/tables';
import { giveWay } from '../give-way';
import type { CompletedTask } from './completed-tasks';
import { readResults } from './result-lines';
import type { ExportRow } from './tables';
import { writeWorkbook } from './workbook';

/** What one file is to hold. */
export interface FilePlan {
  tasks: CompletedTask[];
  table: Table;
  format: FileFormat;
  /** The layout whose imported rows the table needs. */
  layoutId: string | null;
}

type Contents = Pick<ExportRow, 'parts' | 'size' | 'asScannedParts' | 'asScannedSize'>;

interface Part {
  hash: string;
  size: number;
}

async function storePart(db: Db, bytes: Buffer): Promise<Part> {
  const hash = createHash('sha256').update(bytes).digest('base64url');
  await db
    .insertInto('exportParts')
    .values({ hash, bytes })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { hash, size: bytes.length };
}

function contentsOf(safe: Part[], asScanned: Part[]): Contents {
  const hashes = (parts: Part[]): string => JSON.stringify(parts.map(({ hash }) => hash));
  const size = (parts: Part[]): number => parts.reduce((sum, part) => sum + part.size, 0);
  return {
    parts: hashes(safe),
    size: size(safe),
    asScannedParts: hashes(asScanned),
    asScannedSize: hashes(safe) === hashes(asScanned) ? null : size(asScanned),
  };
}

async function* readRows(db: Db, { tasks, table, layoutId }: FilePlan): AsyncGenerator<Cell[][]> {
  yield [table.headers];
  for await (const lines of readResults(db, tasks, layoutId)) {
    yield lines.flatMap(table.rowsOf);
    await giveWay();
  }
}

async function storeCsv(db: Db, plan: FilePlan): Promise<Contents> {
  const safe: Part[] = [];
  const asScanned: Part[] = [];
  for await (const rows of readRows(db, plan)) {
    const start = safe.length === 0 ? BYTE_ORDER_MARK : '';
    const store = (cells: Cell[][]): Promise<Part> =>
      storePart(db, Buffer.from(start + csvText(cells, plan.table.separator)));
    const safeRows = rows.map(safeForSpreadsheets);
    const part = await store(safeRows);
    const differs = safeRows.some((row, index) => row.some((cell, column) => cell !== rows[index]![column]));
    safe.push(part);
    asScanned.push(differs ? await store(rows) : part);
  }
  return contentsOf(safe, asScanned);
}

async function storeWorkbook(db: Db, plan: FilePlan): Promise<Contents> {
  const batches: Cell[][][] = [];
  for await (const rows of readRows(db, plan)) batches.push(rows);
  const parts = [await storePart(db, await writeWorkbook(batches.flat()))];
  return contentsOf(parts, parts);
}

export function storeFile(db: Db, plan: FilePlan): Promise<Contents> {
  return plan.format === 'csv' ? storeCsv(db, plan) : storeWorkbook(db, plan);
}

export async function* readFile(db: Db, hashes: string): AsyncGenerator<Buffer> {
  for (const hash of JSON.parse(hashes) as string[]) {
    const part = await db
      .selectFrom('exportParts')
      .select('bytes')
      .where('hash', '=', hash)
      .executeTakeFirstOrThrow();
    yield part.bytes;
  }
}
