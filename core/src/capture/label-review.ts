import type { LineView } from '../loop/line-view';
import type { LoopInput } from '../loop/loop';
import { codeKey } from '../model/fields';
import type { LabelField, LabelLine } from '../ocr/page/types';
import type { Quad, Reading } from '../ocr/types';
import { matchesProduct } from '../scan/matching';
import { serialFacts } from '../task/line-rules';
import { objectionTo, serialsWanted } from './line-capture';
import { unsureReading } from './marks';
import { itemCatalogue } from './read-context';

/** One value of a label, as the operator has it. Only a row with a field can be ticked. */
export interface LabelRow {
  id: number;
  quad: Quad;
  reading: Reading;
  /** The reader gave it a field. */
  suggested: boolean;
  text: string;
  field: LabelField | null;
  ticked: boolean;
}

export interface Flag {
  /** A surplus serial can be accepted, and makes the line over. */
  kind: 'duplicate' | 'surplus' | 'refused';
  message: string;
}

export function labelInput(rows: readonly LabelRow[]): LoopInput {
  const values = rows.flatMap(({ ticked, field, text }) => (ticked && field ? [{ field, value: text }] : []));
  return { type: 'capture', values, mode: 'ocr_multi' };
}

export function needsCheck({ field, reading, text }: LabelRow): boolean {
  return field !== null && !reading.confident && text === reading.text;
}

/** What speaks against each row, by its id, given the ticked rows above it. */
export function flagRows(view: LineView, rows: readonly LabelRow[]): Map<number, Flag> {
  const { task, line, draft } = view;
  const inTask = new Set([...serialFacts(task, line).otherSerials, ...draft.serials].map(codeKey));
  const taken = new Set<string>();

  function flag(row: LabelRow): Flag | undefined {
    const serial = row.field === 'serial' && codeKey(row.text);
    if (serial && inTask.has(serial)) return { kind: 'duplicate', message: 'Already in this task' };
    if (serial && taken.has(serial)) return { kind: 'duplicate', message: 'Twice on this label' };
    const objection = row.field && objectionTo(view, labelInput([{ ...row, ticked: true }]));
    if (objection) return { kind: 'refused', message: objection.message };
    if (!serial) return undefined;
    const surplus = taken.size >= serialsWanted(view);
    if (row.ticked) taken.add(serial);
    return surplus ? { kind: 'surplus', message: `Over the ${line.expectedQty} expected` } : undefined;
  }

  const flags = new Map<number, Flag>();
  for (const row of rows) {
    const found = flag(row);
    if (found) flags.set(row.id, found);
  }
  return flags;
}

/**
 * The rows of a label, ticked where the mapping is sure and nothing speaks against it.
 * A wrong SKU stays ticked, so that two taps never put another item's label on the line.
 */
export function labelRows(view: LineView, lines: readonly LabelLine[]): LabelRow[] {
  const rows = lines
    .flatMap(({ text, quad, values }) =>
      (values.length > 0 ? values : [{ ...unsureReading(text), field: null, sure: false }]).map((value) => ({
        ...value,
        quad,
      })),
    )
    .map(({ quad, field, sure, ...reading }, id): LabelRow => {
      const suggested = field !== null;
      return { id, quad, reading, suggested, text: reading.text, field, ticked: sure && suggested };
    });

  const ticked = (field: LabelField): string[] =>
    rows.filter((row) => row.ticked && row.field === field).map(({ text }) => text);
  const namesItem = ticked('sku').some((sku) => matchesProduct(sku, view.codes.item));
  const flags = flagRows(view, rows);
  const stands = ({ id, field, text }: LabelRow): boolean => {
    // Beside the right SKU, a code that the task does not know is the maker's own number for the item.
    if (field === 'sku') return !namesItem || matchesProduct(text, itemCatalogue(view.task.items));
    return !flags.has(id) && (field !== 'quantity' || new Set(ticked('quantity')).size === 1);
  };
  return rows.map((row) => ({ ...row, ticked: row.ticked && stands(row) }));
}
