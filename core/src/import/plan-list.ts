import type { CellRules, ImportRow } from '../wire/import';
import { provenDecimalMark } from './cells/quantity';
import { readItem, readLocation } from './cells/read-records';
import { type ImportPlan, quantityCells } from './plan-import';
import type { Steps } from './steps';

/** What the rows of an item list or a location list say. */
export function* planList(
  kind: 'items' | 'locations',
  rows: readonly ImportRow[],
  rules: CellRules,
): Steps<ImportPlan> {
  const mark = rules.decimalMark ?? provenDecimalMark(quantityCells(rows));
  const plan: ImportPlan = { tasks: [], items: [], locations: [], errors: [] };
  for (const [index, cells] of rows.entries()) {
    const row = cells.row ?? index + 1;
    const entry = kind === 'items' ? readItem(cells, cells.client?.trim() ?? '', mark) : readLocation(cells);
    if ('message' in entry) plan.errors.push({ row, ...entry });
    else if ('sku' in entry) plan.items.push({ row, entry });
    else plan.locations.push({ row, entry });
    yield;
  }
  return plan;
}
