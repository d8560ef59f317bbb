import type { Member } from '@warehouse/core/model/member';
import { MAX_RESULTS, type SearchResults } from '@warehouse/core/wire/lookups';
import { sql, type SqlBool } from 'kysely';
import { findByIds } from '../catalogue/queries';
import { byId } from '../database/bulk';
import type { Engine, TextQuery } from '../database/engine';
import { ITEMS } from '../catalogue/items';
import { findTasks, seesDrafts } from '../tasks/queries';
import { termsOf } from './text';

type Pass = Pick<TextQuery, 'table' | 'term'>;

const PUBLISHED = sql<SqlBool>`(select status from tasks where tasks.id = found.id) <> 'draft'`;

/** Fills the results from each pass in turn, so that a weak match never crowds out a better one. */
async function collect<T extends { id: string }>(
  passes: Pass[],
  find: (pass: Pass) => Promise<string[]>,
  load: (ids: string[]) => Promise<T[]>,
): Promise<T[]> {
  const found = new Set<string>();
  for (const pass of passes) {
    if (found.size < MAX_RESULTS) for (const id of await find(pass)) found.add(id);
  }
  const ids = [...found].slice(0, MAX_RESULTS);
  const records = byId(await load(ids));
  return ids.flatMap((id) => records.get(id) ?? []);
}

/** Whole matches come first, a task's reference comes before its contents, and newer comes before older. */
export async function search(
  { db, findText }: Engine,
  member: Member,
  query: string,
): Promise<SearchResults> {
  const { part, whole, products } = termsOf(query);
  if (!part) return { tasks: [], items: [] };
  const { workspaceId } = member;
  const scope = { workspaceId, limit: MAX_RESULTS };
  const where = seesDrafts(member) ? undefined : PUBLISHED;
  const within = (table: Pass['table'], terms: string[]): Pass[] => terms.map((term) => ({ table, term }));

  const [tasks, items] = await Promise.all([
    collect(
      [...within('tasks', [whole, part]), ...within('taskContents', [...products, part])],
      (pass) => findText({ ...scope, ...pass, where }),
      (ids) => findTasks(db, workspaceId, ids),
    ),
    collect(
      within('items', [whole, ...products, part]),
      (pass) => findText({ ...scope, ...pass }),
      (ids) => findByIds(db, ITEMS, workspaceId, ids),
    ),
  ]);
  return { tasks, items };
}
