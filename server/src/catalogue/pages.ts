import { parseQuery } from '@warehouse/core/search/query';
import type { Db } from '../database/tables';
import { catalogueTexts } from '../search/catalogue-texts';
import type { Kind, Stored } from './kind';
import { findByIds, idsWithCodes } from './queries';

const PAGE_SIZE = 100;

interface Page<Input> {
  records: Stored<Input>[];
  next: string | null;
}

/** A page of the items or locations that match `q`, or of all, in the natural order of their codes. */
export async function readPage<Input extends object>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  { q, after }: { q: string; after: string },
): Promise<Page<Input>> {
  const nextOf = (rows: { key: string }[]): string | null =>
    rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1]!.key : null;
  const query = parseQuery(q);
  if (query.words.length === 0) {
    const rows = await db
      .selectFrom(kind.table)
      .selectAll()
      .where('workspaceId', '=', workspaceId)
      .where('key', '>', after)
      .orderBy('key')
      .limit(PAGE_SIZE + 1)
      .execute();
    return { records: rows.slice(0, PAGE_SIZE).map(kind.fromRow), next: nextOf(rows) };
  }

  const [{ lists }, namedIds] = await Promise.all([
    catalogueTexts(db, workspaceId),
    idsWithCodes(db, workspaceId, query.reading.codes),
  ]);
  const list = lists[kind.name];
  const named = namedIds.flatMap((id) => list.get(id) ?? []).filter(({ key }) => key > after);
  const entries = [...new Set([...named, ...list.matching(query.words, PAGE_SIZE + 1, after)])];
  entries.sort((a, b) => (a.key < b.key ? -1 : 1));
  const ids = entries.slice(0, PAGE_SIZE).map(({ id }) => id);
  return { records: await findByIds(db, kind, workspaceId, ids), next: nextOf(entries) };
}
