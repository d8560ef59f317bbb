import { itemsNamed, locationsNamed } from '../catalogue/named';
import { itemKey, type Item, type Location } from '../model/catalogue';
import type { Task, TaskDetail } from '../model/task';
import { CodeIndex } from '../scan/code-index';
import type { SearchResults } from '../wire/lookups';
import { gradeOf, parseQuery, type Grade, type Query } from './query';
import { bestRecords, bestTasks, MANY_RECORDS, type Source, type TaskHit } from './ranking';
import { itemText, lineText, locationText, searchText, taskText } from './search-text';

/** What a device holds. */
export interface SearchedRecords {
  /** Every task that the member may see. */
  tasks: readonly Task[];
  /** Those of them that are held with their lines. */
  details: readonly TaskDetail[];
  /** The catalogue's items, and the index of its codes. */
  items: Iterable<Item>;
  codes: CodeIndex;
}

/** Records are replaced and never changed, so what is worked out from one stays true. */
function once<T extends object>(compute: (record: T) => string): (record: T) => string {
  const known = new WeakMap<T, string>();
  return (record) => {
    let value = known.get(record);
    if (value === undefined) known.set(record, (value = compute(record)));
    return value;
  };
}

const textOfItem = once<Item>(itemText);
const textOfLocation = once<Location>(locationText);
const textOfTask = once<Task>(taskText);
const textOfLine = once(lineText);

function taskHits(task: Task, detail: TaskDetail | undefined, query: Query, named: Set<string>): TaskHit[] {
  const { lines = [], items = [], locations = [] } = detail ?? {};
  // A finished task keeps codes that its items and locations may have lost since.
  const codes = new Set(lines.flatMap((line) => [line.sku, line.locationCode, line.destinationCode ?? '']));
  const texts: Record<Source, string[]> = {
    task: [textOfTask(task)],
    line: lines.map(textOfLine),
    record: [
      ...items.map(textOfItem),
      ...locations.map(textOfLocation),
      ...[...codes].map((code) => searchText([code])),
    ],
  };
  const hit = (source: Source, grade: Grade | null): TaskHit[] =>
    grade ? [{ id: task.id, source, grade }] : [];
  return [
    ...(Object.keys(texts) as Source[]).flatMap((source) =>
      texts[source].flatMap((text) => hit(source, gradeOf(text, query))),
    ),
    ...hit('record', [...items, ...locations].some(({ id }) => named.has(id)) ? 'name' : null),
  ];
}

function pick<T extends { id: string }>(records: readonly T[], ids: string[]): T[] {
  return ids.map((id) => records.find((record) => record.id === id)!);
}

function closestItems(items: Item[], query: Query, named: Set<string>): Item[] {
  const matches: { item: Item; id: string; grade: Grade; key: string }[] = [];
  for (const item of items) {
    const [{ id }, text] = [item, textOfItem(item)];
    if (matches.length >= MANY_RECORDS && !named.has(id) && !text.includes(query.whole)) continue;
    const grade = named.has(id) ? 'name' : gradeOf(text, query);
    if (grade) matches.push({ item, id, grade, key: itemKey(item) });
  }
  matches.sort((a, b) => (a.key < b.key ? -1 : 1));
  return pick(
    matches.map(({ item }) => item),
    bestRecords(matches),
  );
}

/** The search that the server does, over records in memory. */
export function searchRecords(
  { tasks, details, items, codes }: SearchedRecords,
  typed: string,
): SearchResults {
  const query = parseQuery(typed);
  if (query.words.length === 0) return { tasks: [], items: [] };

  // The catalogue may still be on its way, so the tasks' own records count too.
  const own = {
    items: details.flatMap((task) => task.items),
    locations: details.flatMap((task) => task.locations),
  };
  const index = new CodeIndex(own, codes);
  const namedItems = itemsNamed(index, query.reading);
  const named = new Set([...namedItems, ...locationsNamed(index, query.reading)].map(({ id }) => id));

  const detailOf = new Map(details.map((detail) => [detail.id, detail]));
  const inTote = ({ tote }: Task): boolean => tote !== null && searchText([tote]).startsWith(query.whole);
  const filledAt = (task: Task): number => (inTote(task) ? Date.parse(task.workedAt ?? task.createdAt) : 0);
  const newestFirst = [...tasks].sort((a, b) => filledAt(b) - filledAt(a) || b.number - a.number);
  const hits = newestFirst.flatMap((task) => taskHits(task, detailOf.get(task.id), query, named));

  return { tasks: pick(tasks, bestTasks(hits)), items: closestItems([...items, ...own.items], query, named) };
}
