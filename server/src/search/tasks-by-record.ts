import { setImmediate } from 'node:timers/promises';
import type { Member } from '@warehouse/core/model/member';
import { MAX_RESULTS } from '@warehouse/core/wire/lookups';
import { sql, type Expression, type SqlBool } from 'kysely';
import { LINE_LINKS, type KindName, type LineLink } from '../catalogue/kind';
import { chunks } from '../database/bulk';
import type { Engine } from '../database/engine';
import { visibleTo } from '../tasks/visibility';
import type { CatalogueTexts } from './catalogue-texts';
import type { TextEntry } from './text-list';

/** Up to this many records, their lines are looked up. With more, reading the newest lines is quicker. */
const FEW_RECORDS = 1_000;
/** How many of the newest lines are read before turning to lookups after all. */
const NEWEST_LINES = 10_000;
const FIRST_PAGE = 400;
const LARGEST_PAGE = 3_200;

/** Some of a workspace's items and locations. */
export interface Wanted {
  records: Record<KindName, TextEntry[]>;
  /** True for the search text of a wanted record. */
  matches(text: string): boolean;
}

interface FoundTask {
  id: string;
  number: number;
}

interface LineFilter {
  where: Expression<SqlBool>;
  /** A further test of each line's record, for at most `NEWEST_LINES` lines. */
  uses?: (recordId: string) => boolean;
}

/** The ids of the tasks with a line that passes the filter, the newest first. */
async function* newestTaskIds(
  { db, lineOrder }: Engine,
  { link }: LineLink,
  { where, uses }: LineFilter,
): AsyncGenerator<string[]> {
  const order = sql.ref<string | number>(lineOrder);
  const lines = db
    .selectFrom('lines')
    .select(['taskId', link, order.as('place')])
    .where(where)
    .orderBy(order, 'desc');
  let following = lines;
  for (
    let size = FIRST_PAGE, read = 0;
    !uses || read < NEWEST_LINES;
    size = Math.min(size * 2, LARGEST_PAGE)
  ) {
    const rows = await following.limit(size).execute();
    yield rows.filter((row) => !uses || uses(row[link]!)).map(({ taskId }) => taskId);
    if (rows.length < size) return;
    following = lines.where(order, '<', rows.at(-1)!.place);
    read += size;
    await setImmediate();
  }
}

function* filtersFor(
  texts: CatalogueTexts,
  kind: KindName,
  { link, copy }: LineLink,
  wanted: Wanted,
): Generator<LineFilter> {
  const among = (column: string, values: string[]): Expression<SqlBool> =>
    sql`${sql.ref(column)} in (${sql.join(values)})`;
  const records = wanted.records[kind];
  if (records.length > FEW_RECORDS) {
    const uses = (id: string): boolean => wanted.matches(texts.lists[kind].get(id)?.text ?? '');
    yield { where: sql`true`, uses };
  }
  for (const some of chunks(records, FEW_RECORDS))
    yield {
      where: among(
        link,
        some.map(({ id }) => id),
      ),
    };

  const former = texts.formerCodes.filter((code) => code.kind === kind && wanted.matches(code.text));
  for (const some of chunks(former)) {
    const [ids, codes] = [some.map(({ recordId }) => recordId), some.map(({ code }) => code)];
    yield { where: sql`${among(link, ids)} and ${among(copy, codes)}` };
  }
}

async function collect(
  engine: Engine,
  member: Member,
  link: LineLink,
  filters: Iterable<LineFilter>,
): Promise<FoundTask[]> {
  const seen = new Set<string>();
  const found: FoundTask[] = [];
  for (const filter of filters) {
    for await (const taskIds of newestTaskIds(engine, link, filter)) {
      for (const ids of chunks(
        [...new Set(taskIds)].filter((id) => !seen.has(id)),
        MAX_RESULTS,
      )) {
        for (const id of ids) seen.add(id);
        const tasks = engine.db.selectFrom('tasks').select(['id', 'number']).where('id', 'in', ids);
        found.push(...(await tasks.where(visibleTo(member)).execute()));
        if (found.length >= MAX_RESULTS) return found;
      }
    }
  }
  return found;
}

/** The ids of the newest tasks that use any of the records, or that were finished with a matching code. */
export async function tasksByRecord(
  engine: Engine,
  member: Member,
  texts: CatalogueTexts,
  wanted: Wanted,
): Promise<string[]> {
  const searches = (Object.keys(LINE_LINKS) as KindName[]).flatMap((kind) =>
    LINE_LINKS[kind].map((link) => collect(engine, member, link, filtersFor(texts, kind, link, wanted))),
  );
  return (await Promise.all(searches))
    .flat()
    .sort((a, b) => b.number - a.number)
    .map(({ id }) => id);
}
