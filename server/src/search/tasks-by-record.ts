import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { holdsAll } from '@warehouse/core/search/query';
import { MANY_RECORDS } from '@warehouse/core/search/ranking';
import { MAX_RESULTS } from '@warehouse/core/wire/lookups';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { KindName } from '../catalogue/kind';
import { LINE_LINKS, newestLines, type LineLink } from '../catalogue/usage';
import { idsOf } from '../database/bulk';
import { isAmong } from '../database/engine';
import type { Db } from '../database/tables';
import { giveWay } from '../give-way';
import { findTasks } from '../tasks/queries';
import { canSee } from '../tasks/visibility';
import type { CatalogueTexts } from './catalogue-texts';
import type { TextEntry } from './text-list';

/** How many of the newest lines are read before turning to lookups after all. */
const NEWEST_LINES = 10_000;
const FIRST_PAGE = 100;

/** The items and locations whose search texts hold all of `terms`, and those with one of `ids`. */
export interface Wanted {
  terms: string[];
  ids: string[];
  /** The first few hundred whose texts match, in list order. */
  first: Record<KindName, TextEntry[]>;
}

export function findWanted({ lists }: CatalogueTexts, terms: string[], ids: string[] = []): Wanted {
  const [item, location] = [
    lists.item.matching(terms, MANY_RECORDS),
    lists.location.matching(terms, MANY_RECORDS),
  ];
  return { terms, ids, first: { item, location } };
}

interface LineFilter {
  where: Expression<SqlBool>;
  /** A further test of each line's record, for at most `NEWEST_LINES` lines. */
  uses?: (recordId: string) => boolean;
}

function* filtersFor(
  db: Db,
  { lists, formerCodes }: CatalogueTexts,
  { kind, link, copy }: LineLink,
  { terms, ids, first }: Wanted,
): Generator<LineFilter> {
  const list = lists[kind];
  let records = first[kind];
  if (records.length === MANY_RECORDS) {
    // So many are wanted that reading the newest lines is likely quicker than looking theirs up.
    yield { where: sql`true`, uses: (id) => holdsAll(list.get(id)?.text ?? '', terms) };
  }
  while (records.length === MANY_RECORDS) {
    yield { where: isAmong(db, link, idsOf(records)) };
    records = list.matching(terms, MANY_RECORDS, records.at(-1)!.key);
  }
  const rest = new Set([...idsOf(records), ...ids.filter((id) => list.get(id))]);
  if (rest.size > 0) yield { where: isAmong(db, link, [...rest]) };

  const former = formerCodes.filter((code) => code.kind === kind && holdsAll(code.text, terms));
  if (former.length === 0) return;
  const [recordIds, codes] = [former.map(({ recordId }) => recordId), former.map(({ code }) => code)];
  yield { where: sql`${isAmong(db, link, recordIds)} and ${isAmong(db, copy, codes)}` };
}

/** The ids of the tasks with a line that passes the filter, the newest first. */
async function* newestTaskIds(db: Db, link: LineLink, { where, uses }: LineFilter): AsyncGenerator<string[]> {
  let read = 0;
  for await (const lines of newestLines(db, link, where, uses ? 4 * FIRST_PAGE : FIRST_PAGE)) {
    yield lines.filter(({ recordId }) => !uses || uses(recordId ?? '')).map(({ taskId }) => taskId);
    read += lines.length;
    if (uses && read >= NEWEST_LINES) return;
  }
}

async function collect(
  db: Db,
  member: Member,
  link: LineLink,
  filters: Iterable<LineFilter>,
): Promise<Task[]> {
  const seen = new Set<string>();
  const unread: string[] = [];
  const found: Task[] = [];
  async function readSome(): Promise<void> {
    const tasks = await findTasks(db, member.workspaceId, unread.splice(0, MAX_RESULTS));
    found.push(...tasks.filter((task) => canSee(member, task)));
  }
  for (const filter of filters) {
    for await (const taskIds of newestTaskIds(db, link, filter)) {
      for (const id of taskIds) {
        if (seen.has(id)) continue;
        seen.add(id);
        if (unread.push(id) === MAX_RESULTS) await readSome();
        if (found.length >= MAX_RESULTS) return found;
      }
    }
    await giveWay();
  }
  await readSome();
  return found;
}

/** The newest tasks that use any of the records, or that were finished with a code that matches. */
export async function tasksByRecord(
  db: Db,
  member: Member,
  texts: CatalogueTexts,
  wanted: Wanted,
): Promise<Task[]> {
  const searches = LINE_LINKS.map((link) => collect(db, member, link, filtersFor(db, texts, link, wanted)));
  return (await Promise.all(searches)).flat().sort((a, b) => b.number - a.number);
}
