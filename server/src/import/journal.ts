import { MAX_ROWS } from '@warehouse/core/model/fields';
import type { Member } from '@warehouse/core/model/member';
import type { ImportResult } from '@warehouse/core/wire/import';
import dayjs from 'dayjs';
import { refreshTasks } from '../catalogue/refresh-tasks';
import { now } from '../clock';
import { insertRows } from '../database/bulk';
import { newId } from '../database/ids';
import type { Db, Tables } from '../database/tables';
import { writeWorkspace } from '../database/transactions';
import { giveWay } from '../give-way';
import { slicesOf } from '../slices';
import type { OwnRow } from './file-rows';
import type { Slice } from './slices';
import { storeSlice } from './store-slice';
import type { ImportRecord } from './tables';

// One transaction for a whole import would hold up every operator. So its slices are first written to this
// journal, and only then does its row in `imports` say that it is accepted. From there on it is stored to
// the end, a slice to a transaction: by this request, or after a crash by the next start of the server.

const KEPT_DAYS = 7;
/** An import that is unfinished for this long keeps failing, and no longer holds later ones back. */
const STUCK_MINUTES = 5;
const CHARACTERS_PER_WRITE = 500_000;
/** Writing a row at all takes as long as writing this many characters. */
const ROW_OVERHEAD = 200;

export function findImport(
  db: Db,
  workspaceId: string,
  operationId: string,
): Promise<ImportRecord | undefined> {
  return db
    .selectFrom('imports')
    .selectAll()
    .where((eb) => eb.and({ workspaceId, operationId }))
    .executeTakeFirst();
}

/** The imports that a crash or an error cut short, oldest first. */
export function findUnfinished(db: Db, workspaceId?: string): Promise<ImportRecord[]> {
  const unfinished = db
    .selectFrom('imports')
    .selectAll()
    .whereRef('storedCount', '<', 'sliceCount')
    .orderBy('importedAt');
  return (workspaceId ? unfinished.where('workspaceId', '=', workspaceId) : unfinished).execute();
}

/** Also drops what was written for imports that were never accepted, and the rows that no line took. */
async function forgetOldImports(db: Db, workspaceId: string): Promise<void> {
  const limit = dayjs().subtract(KEPT_DAYS, 'day').toISOString();
  await db
    .deleteFrom('imports')
    .where('workspaceId', '=', workspaceId)
    .where('importedAt', '<', limit)
    .execute();
  for (const table of ['importSlices', 'waitingRows'] as const) {
    await db
      .deleteFrom(table)
      .where('createdAt', '<', limit)
      .where('importId', 'not in', db.selectFrom('imports').select('id'))
      .execute();
  }
}

function sliceRow({ id, importedAt }: ImportRecord, place: number, slice: Slice): Tables['importSlices'] {
  return { importId: id, place, createdAt: importedAt, work: JSON.stringify(slice), outcome: null };
}

/** Gives whether more are left. Under the workspace's lock, each slice is stored by one server only. */
async function storeNextSlice(trx: Db, id: string): Promise<boolean> {
  const record = await trx.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const { storedCount, sliceCount } = record;
  if (storedCount === sliceCount) return false;
  const key = { importId: id, place: storedCount };
  const { work } = await trx
    .selectFrom('importSlices')
    .select('work')
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
  const { outcome, later } = await storeSlice(trx, JSON.parse(record.member), id, JSON.parse(work!));
  await trx
    .updateTable('importSlices')
    .set({ work: null, outcome: JSON.stringify(outcome) })
    .where((eb) => eb.and(key))
    .execute();
  await insertRows(
    trx,
    'importSlices',
    later.map((slice, at) => sliceRow(record, sliceCount + at, slice)),
  );
  const counts = { storedCount: storedCount + 1, sliceCount: sliceCount + later.length };
  await trx.updateTable('imports').set(counts).where('id', '=', id).execute();
  return counts.storedCount < counts.sliceCount;
}

/** Gives the earlier import, when another server has accepted this operation meanwhile. */
export async function acceptImport(
  db: Db,
  member: Member,
  names: Pick<ImportRecord, 'operationId' | 'fileName'>,
  slices: Iterable<Slice>,
  ownRows: Iterable<OwnRow> = [],
): Promise<ImportRecord> {
  const { workspaceId } = member;
  const record = {
    id: newId(),
    workspaceId,
    ...names,
    member: JSON.stringify(member),
    importedAt: now(),
    sliceCount: 0,
    storedCount: 0,
  };
  function* rows(): Generator<Tables['importSlices']> {
    for (const slice of slices) yield sliceRow(record, record.sliceCount++, slice);
  }
  for (const some of slicesOf(rows(), ({ work }) => work!.length, CHARACTERS_PER_WRITE)) {
    await writeWorkspace(db, workspaceId, (trx) => insertRows(trx, 'importSlices', some));
    await giveWay();
  }
  for (const some of slicesOf(ownRows, ({ cells }) => cells.length + ROW_OVERHEAD, CHARACTERS_PER_WRITE)) {
    const waiting = some.map((row) => ({ importId: record.id, createdAt: record.importedAt, ...row }));
    await writeWorkspace(db, workspaceId, (trx) => insertRows(trx, 'waitingRows', waiting));
    await giveWay();
  }
  for (;;) {
    const next = await writeWorkspace(db, workspaceId, async (trx) => {
      // The slices of two imports must not mix, so one that another server is storing is finished first.
      const running = (await findUnfinished(trx, workspaceId)).find(
        ({ importedAt }) => dayjs().diff(importedAt, 'minute') < STUCK_MINUTES,
      );
      const other = (await findImport(trx, workspaceId, record.operationId)) ?? running;
      if (other) return other;
      await forgetOldImports(trx, workspaceId);
      await trx.insertInto('imports').values(record).execute();
      // With its first slice, so that an import which cannot be stored at all is not accepted either.
      await storeNextSlice(trx, record.id);
      return record;
    });
    if (next.operationId === record.operationId) return next;
    await finishImport(db, next);
  }
}

export async function finishImport(db: Db, record: ImportRecord): Promise<void> {
  do await giveWay();
  while (await writeWorkspace(db, record.workspaceId, (trx) => storeNextSlice(trx, record.id)));
  await refreshTasks(db, record.workspaceId);
}

export async function readResult(db: Db, { id }: ImportRecord): Promise<ImportResult> {
  const rows = await db
    .selectFrom('importSlices')
    .select('outcome')
    .where('importId', '=', id)
    .orderBy('place')
    .execute();
  const parts: Partial<ImportResult>[] = rows.flatMap(({ outcome }) => JSON.parse(outcome!));
  const total = (count: Exclude<keyof ImportResult, 'taskIds' | 'existing' | 'errors'>): number =>
    parts.reduce((sum, part) => sum + (part[count] ?? 0), 0);
  return {
    taskIds: parts.flatMap(({ taskIds = [] }) => taskIds),
    lineCount: total('lineCount'),
    existing: parts.flatMap(({ existing = [] }) => existing),
    errors: parts
      .flatMap(({ errors = [] }) => errors)
      .sort((a, b) => a.row - b.row)
      .slice(0, MAX_ROWS),
    errorCount: total('errorCount'),
    newItems: total('newItems'),
    changedItems: total('changedItems'),
    newLocations: total('newLocations'),
    changedLocations: total('changedLocations'),
    unpositionedLocations: total('unpositionedLocations'),
  };
}
