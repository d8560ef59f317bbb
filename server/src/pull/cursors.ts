import { restored } from '@warehouse/core/wire/pull';
import DataLoader from 'dataloader';
import type { Db } from '../database/tables';
import type { PullTables } from './tables';

// A database that was restored from a backup gives out the same change numbers again, for other changes. So a
// cursor holds, after the number to go on from, the number and the random stamp of the latest change at the
// time. A database without that stamp has lost changes that the cursor's holder may have seen, however it was
// restored and however far it has come since.

type Stamp = PullTables['changeStamps'];

function latestStamp(db: Db, workspaceId: string): Promise<Stamp | undefined> {
  return db
    .selectFrom('changeStamps')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('changeSeq', 'desc')
    .limit(1)
    .executeTakeFirst();
}

async function latestChange(db: Db, workspaceId: string): Promise<number> {
  const { changeSeq } = await db
    .selectFrom('workspaces')
    .select('changeSeq')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return changeSeq;
}

function formatCursor(position: number, latest: Stamp | undefined): string {
  return latest ? `${position}.${latest.changeSeq}.${latest.stamp}` : String(position);
}

function stampsOf(workspaceId: string, cursors: readonly string[]): Stamp[] {
  return cursors.flatMap((cursor) => {
    const [, changeSeq, stamp] = cursor.split('.');
    return stamp === undefined ? [] : { workspaceId, changeSeq: Number(changeSeq), stamp };
  });
}

async function areKnown(db: Db, stamps: readonly Stamp[]): Promise<boolean[]> {
  if (stamps.length === 0) return [];
  const keyOf = ({ workspaceId, changeSeq, stamp }: Stamp): string => `${workspaceId} ${changeSeq} ${stamp}`;
  const rows = await db
    .selectFrom('changeStamps')
    .selectAll()
    .where('workspaceId', 'in', [...new Set(stamps.map(({ workspaceId }) => workspaceId))])
    .where('changeSeq', 'in', [...new Set(stamps.map(({ changeSeq }) => changeSeq))])
    .execute();
  const known = new Set(rows.map(keyOf));
  return stamps.map((stamp) => known.has(keyOf(stamp)));
}

/** The cursor that goes on after a change number. */
export async function cursorAt(db: Db, workspaceId: string, changeSeq: number): Promise<string> {
  return formatCursor(changeSeq, await latestStamp(db, workspaceId));
}

/** The cursor from which a device that has read everything goes on. */
export async function currentCursor(db: Db, workspaceId: string): Promise<string> {
  const latest = await latestStamp(db, workspaceId);
  return formatCursor(latest?.changeSeq ?? (await latestChange(db, workspaceId)), latest);
}

/** The change numbers of a cursor and of the workspace. Refuses when a restore undid it, or one in `seen`. */
export async function readCursor(
  db: Db,
  workspaceId: string,
  cursor: string,
  seen: readonly string[] = [],
): Promise<{ since: number; latest: number }> {
  const since = Number(cursor.split('.')[0]);
  const latest = await latestChange(db, workspaceId);
  const known = await areKnown(db, stampsOf(workspaceId, [cursor, ...seen]));
  if (since > latest || known.includes(false)) throw restored();
  return { since, latest };
}

/** Cursors for a busy route. Requests that come together share their queries. */
export interface History {
  /** Refuses when a restore undid one of the cursors. */
  check(workspaceId: string, seen: readonly string[]): Promise<void>;
  latest(workspaceId: string): Promise<string>;
}

export function createHistory(db: Db): History {
  const together = { cache: false, maxBatchSize: 500, batchScheduleFn: setImmediate };
  const known = new DataLoader<Stamp, boolean>((stamps) => areKnown(db, stamps), together);
  const cursors = new DataLoader<string, string>((workspaceIds) => {
    const read = new Map([...new Set(workspaceIds)].map((id) => [id, currentCursor(db, id)]));
    return Promise.all(workspaceIds.map((id) => read.get(id)!));
  }, together);
  return {
    async check(workspaceId, seen) {
      const found = await Promise.all(stampsOf(workspaceId, seen).map((stamp) => known.load(stamp)));
      if (found.includes(false)) throw restored();
    },
    latest: (workspaceId) => cursors.load(workspaceId),
  };
}
