import { gradeOf, holdsWords, type Query } from '@warehouse/core/search/query';
import { bestRecords, type Hit } from '@warehouse/core/search/ranking';
import type { Kind } from '../catalogue/kind';
import { findAnyByCodes } from '../catalogue/queries';
import type { Db } from '../database/tables';
import type { CatalogueTexts } from './catalogue-texts';
import { byKey, type TextEntry } from './text-list';

/** Among more matches than this, only the exact ones are picked out. The rest stay in list order. */
const MAX_GRADED = 1_000;

/** The items, or the locations, that match a query. */
export interface RecordMatches {
  /** Those that have the query as a code, in any of the forms that a scan takes. */
  named: TextEntry[];
  /** The named ones, and those that have it as another whole value. */
  exact: TextEntry[];
  /** Every match, in list order. */
  all: TextEntry[];
}

export async function matchRecords<Input extends object>(
  db: Db,
  kind: Kind<Input>,
  { workspaceId, lists }: CatalogueTexts,
  query: Query,
): Promise<RecordMatches> {
  const list = lists[kind.name];
  const records = await findAnyByCodes(db, kind, workspaceId, query.reading.codes);
  const named = records.flatMap(({ id }) => list.get(id) ?? []).sort(byKey);
  const matching = list.matching(query);
  const inOtherForm = named.filter(({ text }) => !holdsWords(text, query));
  return {
    named,
    exact: [...new Set([...named, ...matching.filter(({ text }) => text.includes(query.whole))])],
    all: inOtherForm.length > 0 ? [...matching, ...inOtherForm].sort(byKey) : matching,
  };
}

/** The ids to show, the closest match first. */
export function closest({ named, exact, all }: RecordMatches, query: Query): string[] {
  const graded = [exact, all].flatMap((entries) => entries.slice(0, MAX_GRADED));
  return bestRecords([
    ...named.map(({ id }): Hit => ({ id, grade: 'name' })),
    ...graded.map(({ id, text }): Hit => ({ id, grade: gradeOf(text, query) ?? 'part' })),
  ]);
}
