import type { Member } from '@warehouse/core/model/member';
import { gradeOf, holdsWords, parseQuery, type Query } from '@warehouse/core/search/query';
import { bestTasks, type TaskHit } from '@warehouse/core/search/ranking';
import { MAX_RESULTS, type SearchResults } from '@warehouse/core/wire/lookups';
import { sql, type SqlBool } from 'kysely';
import { ITEMS } from '../catalogue/items';
import { LOCATIONS } from '../catalogue/locations';
import { findByIds } from '../catalogue/queries';
import { byId } from '../database/bulk';
import type { Engine, FoundText } from '../database/engine';
import { findTasks } from '../tasks/queries';
import { taskFor, visibleTo } from '../tasks/visibility';
import { catalogueTexts } from './catalogue-texts';
import { closest, matchRecords } from './match-records';
import { tasksByRecord } from './tasks-by-record';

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
  const values = partial.length < MAX_RESULTS ? query.labelled : [query.whole, ...query.labelled];
  const exact = await Promise.all(values.map((value) => find([value])));
  return [...exact.flat(), ...partial].map(({ taskId, searchText }) => ({
    id: taskId,
    source,
    grade: gradeOf(searchText, query) ?? 'part',
  }));
}

export async function search(engine: Engine, member: Member, typed: string): Promise<SearchResults> {
  const query = parseQuery(typed);
  if (query.words.length === 0) return { tasks: [], items: [] };
  const { db } = engine;
  const { workspaceId } = member;

  const texts = await catalogueTexts(db, workspaceId);
  const [items, locations, ...found] = await Promise.all([
    matchRecords(db, ITEMS, texts, query),
    matchRecords(db, LOCATIONS, texts, query),
    textHits(engine, member, 'task', query),
    textHits(engine, member, 'line', query),
  ]);
  const hits = found.flat();

  const exact = await tasksByRecord(engine, member, texts, {
    records: { item: items.exact, location: locations.exact },
    matches: (text) => text.includes(query.whole),
  });
  hits.push(...exact.map((id): TaskHit => ({ id, source: 'record', grade: 'value' })));
  // These rank last, so they are looked for only when there is room for them.
  if (bestTasks(hits).length < MAX_RESULTS) {
    const partial = await tasksByRecord(engine, member, texts, {
      records: { item: items.all, location: locations.all },
      matches: (text) => holdsWords(text, query),
    });
    hits.push(...partial.map((id): TaskHit => ({ id, source: 'record', grade: 'part' })));
  }

  const taskIds = bestTasks(hits);
  const [tasks, closestItems] = await Promise.all([
    findTasks(db, workspaceId, taskIds).then(byId),
    findByIds(db, ITEMS, workspaceId, closest(items, query)),
  ]);
  return {
    tasks: taskIds.flatMap((id) => tasks.get(id) ?? []).map((task) => taskFor(member, task)),
    items: closestItems,
  };
}
