import { mergeItem, mergeLocation } from '../../catalogue/merge-entry';
import { type ItemInput, itemInputSchema, itemKey, type LocationInput } from '../../model/catalogue';
import { codeKey } from '../../model/fields';
import type { CellRules, ImportRow } from '../../wire/import';
import type { Choices } from '../../wire/import-preview';
import { mapRows } from '../columns/map-rows';
import { columnsFor, type Mapping, missingChoice } from '../columns/mapping';
import { planImport } from '../plan-import';
import { positionFromCode } from '../position';
import { typesIn } from '../questions';
import type { Steps } from '../steps';
import { decodeText } from '../table/alphabets';
import { readTable } from '../table/read-table';

const FILL_GAPS = { overwrite: false, admits: () => true };

export function finish<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Some rows' tasks and errors, and the items and locations that they make in an empty workspace. */
export function planRows(rows: ImportRow[], rules?: CellRules) {
  const plan = finish(planImport(rows, rules));
  const items = new Map<string, ItemInput>();
  for (const { entry } of plan.items) {
    items.set(
      itemKey(entry),
      mergeItem(items.get(itemKey(entry)) ?? itemInputSchema.parse(entry), entry, FILL_GAPS),
    );
  }
  const locations = new Map<string, LocationInput>();
  for (const { entry } of plan.locations) {
    const known = locations.get(codeKey(entry.code)) ?? {
      barcode: '',
      ...positionFromCode(entry.code),
      ...entry,
    };
    locations.set(codeKey(entry.code), mergeLocation(known, entry, FILL_GAPS));
  }
  return { ...plan, items: [...items.values()], locations: [...locations.values()] };
}

export function tableOf(content: string | Uint8Array, { encoding }: Choices = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return finish(readTable(decodeText(bytes, encoding), 100_000));
}

/** Reads a file of tasks by its headers and a supervisor's choices. */
export function importFile(content: string | Uint8Array, choices: Choices = {}) {
  const table = tableOf(content, choices);
  const columns = columnsFor(table, 'tasks', choices.columns);
  const mapping: Mapping = { ...choices, kind: 'tasks', reference: 'monday', columns };
  const mapped = finish(mapRows(table, mapping));
  const plan = planRows(mapped.rows, choices);
  const lines = plan.tasks.flatMap((task) =>
    task.lines.map(({ sku, locationCode, destinationCode, expectedQty }) =>
      [task.reference, sku, locationCode, destinationCode, String(expectedQty)].filter(Boolean).join(' '),
    ),
  );
  return {
    ...mapped,
    columns,
    missing: missingChoice(mapping, typesIn(mapped.rows)),
    plan,
    lines,
    errors: plan.errors,
  };
}
