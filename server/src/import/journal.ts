import { setImmediate } from 'node:timers/promises';
import { MAX_ROWS } from '@warehouse/core/model/fields';
import type { Member } from '@warehouse/core/model/member';
import type { ImportResult } from '@warehouse/core/wire/import';
import dayjs from 'dayjs';
import { refreshTasks } from '../catalogue/refresh-tasks';
import { slicesOf } from '../catalogue/slices';
import { now } from '../clock';
import { insertRows } from '../database/bulk';
import { newId } from '../database/ids';
import type { Db } from '../database/tables';
import { writeWorkspace } from '../database/transactions';
import type { Slice } from './slices';
import { storeSlice } from './store-slice';
import type { ImportRecord } from './tables';

// One transaction for a whole import would hold up every operator. So its slices are first written to this
// journal, and only then does its row in `imports` say that it is accepted. From there on it is stored to
// the end, a slice to a transaction: by this request, or after a crash by the next start of the server.

const KEPT_DAYS = 7;
const CHARACTERS_PER_WRITE = 500_000;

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

/** Also drops the slices of imports that were never accepted. */
async function forgetOldImports(db: Db, workspaceId: string): Promise<void> {
  const limit = dayjs().subtract(KEPT_DAYS, 'day').toISOString();
  await db
    .deleteFrom('imports')
    .where('workspaceId', '=', workspaceId)
    .where('importedAt', '<', limit)
    .execute();
  await db
    .deleteFrom('importSlices')
    .where('createdAt', '<', limit)
    .where('importId', 'not in', db.selectFrom('imports').select('id'))
    .execute();
}

/** Gives false when there was no slice left. Under the workspace's lock, each is stored by one server only. */
async function storeNextSlice(trx: Db, { id, member, sliceCount }: ImportRecord): Promise<boolean> {
  const { storedCount: place } = await trx
    .selectFrom('imports')
    .select('storedCount')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (place === sliceCount) return false;
  const key = { importId: id, place };
  const { work } = await trx
    .selectFrom('importSlices')
    .select('work')
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
  const outcome = JSON.stringify(await storeSlice(trx, JSON.parse(member), JSON.parse(work!)));
  await trx
    .updateTable('importSlices')
    .set({ work: null, outcome })
    .where((eb) => eb.and(key))
    .execute();
  await trx
    .updateTable('imports')
    .set({ storedCount: place + 1 })
    .where('id', '=', id)
    .execute();
  return true;
}

/** Gives the earlier import, when another server has accepted this operation meanwhile. */
export async function acceptImport(
  db: Db,
  member: Member,
  names: Pick<ImportRecord, 'operationId' | 'fileName'>,
  slices: Iterable<Slice>,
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
  function* rows() {
    for (const slice of slices) {
      yield {
        importId: record.id,
        place: record.sliceCount++,
        createdAt: record.importedAt,
        work: JSON.stringify(slice),
        outcome: null,
      };
    }
  }
  for (const some of slicesOf(rows(), ({ work }) => work.length, CHARACTERS_PER_WRITE)) {
    await writeWorkspace(db, workspaceId, (trx) => insertRows(trx, 'importSlices', some));
    await setImmediate();
  }
  return writeWorkspace(db, workspaceId, async (trx) => {
    const earlier = await findImport(trx, workspaceId, record.operationId);
    if (earlier) return earlier;
    await forgetOldImports(trx, workspaceId);
    await trx.insertInto('imports').values(record).execute();
    // With its first slice, so that an import which cannot be stored at all is not accepted either.
    await storeNextSlice(trx, record);
    return record;
  });
}

export async function finishImport(db: Db, record: ImportRecord): Promise<void> {
  do await setImmediate();
  while (await writeWorkspace(db, record.workspaceId, (trx) => storeNextSlice(trx, record)));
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
