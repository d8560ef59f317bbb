import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { gradeOf, parseQuery, type Grade, type Query } from '@warehouse/core/search/query';
import { bestRecords, bestTasks, type Hit, type TaskHit } from '@warehouse/core/search/ranking';
import { MAX_RESULTS, type SearchResults } from '@warehouse/core/wire/lookups';
import { sql, type SqlBool } from 'kysely';
import { ITEMS } from '../catalogue/items';
import { findByIds, idsWithCodes } from '../catalogue/queries';
import type { Engine, FoundText } from '../database/engine';
import { findTasks } from '../tasks/queries';
import { taskFor, visibleTo } from '../tasks/visibility';
import { catalogueTexts, type CatalogueTexts } from './catalogue-texts';
import { findWanted, tasksByRecord, type Wanted } from './tasks-by-record';

const TEXT_TABLES = { task: 'taskTexts', line: 'lineTexts' } as const;

async function textHits(
  { findText }: Engine,
  member: Member,
  source: keyof typeof TEXT_TABLES,
  query: Query,
): Promise<TaskHit[]> {
  const scope = { table: TEXT_TABLES[source], workspaceId: member.workspaceId, limit: MAX_RESULTS };
  const findable = sql<SqlBool>`(select ${visibleTo(member)} from tasks where tasks.id = found."taskId")`;

  /** One task can have any number of matching lines, so this reads on past the tasks that it has. */
  async function find(terms: string[], earlier: FoundText[] = []): Promise<FoundText[]> {
    const known = [...new Set(earlier.map(({ taskId }) => taskId))];
    if (known.length >= MAX_RESULTS) return earlier;
    const where =
      known.length > 0 ? sql<SqlBool>`found."taskId" not in (${sql.join(known)}) and ${findable}` : findable;
    const rows = await findText({ ...scope, terms, where });
    return rows.length < MAX_RESULTS ? [...earlier, ...rows] : find(terms, [...earlier, ...rows]);
  }

  const partial = await find(query.words);
  // Once partial matches fill the results, an older exact one may be missing from them.
  const values = partial.length < MAX_RESULTS ? query.labelled : [query.whole, ...query.labelled];
  const exact = await Promise.all(values.map((value) => find([value])));
  return [...exact.flat(), ...partial].map(({ taskId, searchText }) => ({
    id: taskId,
    source,
    grade: gradeOf(searchText, query) ?? 'part',
  }));
}

function closestItems({ lists }: CatalogueTexts, exact: Wanted, partial: Wanted, query: Query): string[] {
  const matches = [...exact.first.item, ...partial.first.item];
  return bestRecords([
    ...exact.ids.filter((id) => lists.item.get(id)).map((id): Hit => ({ id, grade: 'name' })),
    ...matches.map(({ id, text }): Hit => ({ id, grade: gradeOf(text, query) ?? 'part' })),
  ]);
}

export async function search(engine: Engine, member: Member, typed: string): Promise<SearchResults> {
  const query = parseQuery(typed);
  if (query.words.length === 0) return { tasks: [], items: [] };
  const { db } = engine;
  const { workspaceId } = member;

  const [texts, namedIds, ...found] = await Promise.all([
    catalogueTexts(db, workspaceId),
    idsWithCodes(db, workspaceId, query.reading.codes),
    textHits(engine, member, 'task', query),
    textHits(engine, member, 'line', query),
  ]);
  const hits = found.flat();

  const tasks = new Map<string, Task>();
  async function addUsers(wanted: Wanted, grade: Grade): Promise<void> {
    for (const task of await tasksByRecord(db, member, texts, wanted)) {
      tasks.set(task.id, task);
      hits.push({ id: task.id, source: 'record', grade });
    }
  }
  const [exact, partial] = [findWanted(texts, [query.whole], namedIds), findWanted(texts, query.words)];
  await addUsers(exact, 'value');
  // These rank last, so they are looked for only when there is room for them.
  if (bestTasks(hits).length < MAX_RESULTS) await addUsers(partial, 'part');

  const taskIds = bestTasks(hits);
  const [others, items] = await Promise.all([
    findTasks(
      db,
      workspaceId,
      taskIds.filter((id) => !tasks.has(id)),
    ),
    findByIds(db, ITEMS, workspaceId, closestItems(texts, exact, partial, query)),
  ]);
  for (const task of others) tasks.set(task.id, task);
  return { tasks: taskIds.flatMap((id) => tasks.get(id) ?? []).map((task) => taskFor(member, task)), items };
}
