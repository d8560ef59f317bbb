import type { ExportPage, PastExport } from '@warehouse/core/wire/export';
import type { Db } from '../database/tables';
import { missing } from '../http/errors';
import type { ExportRow } from './tables';

const PAGE_SIZE = 50;

export function toPastExport(row: ExportRow): PastExport {
  const { id, createdAt, createdBy, format, client, taskCount, size, asScannedSize } = row;
  const corrections = JSON.parse(row.corrections);
  return { id, createdAt, createdBy, format, client, taskCount, corrections, size, asScannedSize };
}

export async function readExport(db: Db, workspaceId: string, id: string): Promise<ExportRow> {
  const row = await db.selectFrom('exports').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.workspaceId !== workspaceId) throw missing('export');
  return row;
}

export async function readExportPage(db: Db, workspaceId: string, after?: number): Promise<ExportPage> {
  const all = db.selectFrom('exports').selectAll().where('workspaceId', '=', workspaceId);
  const rows = await (after ? all.where('seq', '<', after) : all)
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows.splice(PAGE_SIZE).length > 0 ? rows.at(-1) : undefined;
  return { exports: rows.map(toPastExport), next: last ? String(last.seq) : null };
}
