import { isSerialTaken } from '../loop/counted-once';
import type { LineView } from '../loop/line-view';
import { tryInput } from '../loop/loop';
import type { Feedback } from '../loop/outcome';
import { codeKey } from '../model/fields';
import { LABEL_FIELDS, type Label, type LabelValue } from '../ocr/page/types';
import { faultOf, labelInput, needsOrder, rowsOf, type LabelRow } from './label-rows';
import { objectionTo, serialsWanted } from './line-capture';
import { rivalCodes, skuOf } from './read-context';

export interface Flag {
  /** A difference from the list can be accepted. The others cannot. */
  kind: 'duplicate' | 'difference' | 'refused';
  message: string;
}

const isLinesItem = (view: LineView, code: string): boolean =>
  codeKey(skuOf(view, code) ?? code) === codeKey(view.line.sku);

/** A label that names another known item is that item's. Its SKU cannot be left out to take the values for this one. */
export function isFixed(view: LineView, { reading, text }: LabelRow): boolean {
  return (
    reading.field === 'sku' &&
    reading.confident &&
    text === reading.text &&
    !!skuOf(view, text) &&
    !isLinesItem(view, text)
  );
}

/** A SKU that the picture cannot tell from another item's verifies nothing until the operator says which it is. */
export function rivalsOf(view: LineView, { field, reading, text }: LabelRow): string[] {
  return field === 'sku' && text === reading.text ? rivalCodes(view, field, reading) : [];
}

const isOpenQuestion = (view: LineView, row: LabelRow): boolean =>
  needsOrder(row) || rivalsOf(view, row).length > 0;

/** What speaks against each row, by its id, given the ticked rows above it. */
export function flagRows(view: LineView, rows: readonly LabelRow[]): Map<number, Flag> {
  const serials = new Set<string>();
  const filled = new Set<string>();

  function flag(row: LabelRow): Flag | undefined {
    const { field, item, ticked, text } = row;
    if (!field || isOpenQuestion(view, row)) return undefined;
    const serial = field === 'serial' && codeKey(text);
    if (serial && isSerialTaken(view, text)) return { kind: 'duplicate', message: 'Already in this task' };
    if (serial && serials.has(serial)) return { kind: 'duplicate', message: 'Listed twice' };
    const alone = labelInput([{ ...row, ticked: true }], view.line.id);
    const message =
      faultOf(row) ?? (serial || field === 'sku' ? objectionTo(view, alone)?.message : undefined);
    if (message) return { kind: 'refused', message };
    if (filled.has(`${item} ${field}`))
      return { kind: 'refused', message: `Only one value can be the ${field}` };
    if (ticked && ['quantity', 'lot', 'expiry'].includes(field)) filled.add(`${item} ${field}`);
    if (!serial) return undefined;
    const surplus = serials.size >= serialsWanted(view);
    if (ticked) serials.add(serial);
    return surplus
      ? { kind: 'difference', message: `Over the ${view.line.expectedQty} expected` }
      : undefined;
  }

  const flags = new Map<number, Flag>();
  for (const row of rows) {
    const found = flag(row);
    if (found) flags.set(row.id, found);
  }
  return flags;
}

/**
 * The rows of a label, ticked where the field is sure and nothing speaks against it. Of several items, only the line's
 * own are listed. A wrong SKU stays ticked, as does the serial of a carton that was read before, so that two taps
 * never count the wrong goods.
 */
export function labelRows(view: LineView, { items, tracking, rest }: Label): LabelRow[] {
  const codeOf = (values: LabelValue[]): string | undefined =>
    values.find(({ field }) => field === 'sku')?.text;
  const own = items.filter((values) => isLinesItem(view, codeOf(values) ?? ''));
  const named = items.filter(codeOf);
  const [first = [], ...others] = own.length > 0 ? own : named.length > 0 ? named.slice(0, 1) : items;
  // Several blocks or rows that name no item may be anyone's.
  const isAnyones = named.length === 0 && items.length > 1 && !view.serialTracked;
  const inOrder = (values: LabelValue[]): LabelValue[] =>
    LABEL_FIELDS.flatMap((field) => values.filter((value) => value.field === field));
  const rows = rowsOf(
    [tracking ? [...first, tracking] : first, ...others].map(inOrder),
    items.length > 1 ? [] : rest,
  );

  const flags = flagRows(view, rows);
  const isRepeat = ({ item }: LabelRow): boolean =>
    rows.every(
      (row) => row.item !== item || row.field !== 'serial' || flags.get(row.id)?.kind === 'duplicate',
    );
  const stands = (row: LabelRow): boolean =>
    row.field === 'sku' ||
    (row.ticked && !isAnyones && (!flags.has(row.id) || (row.field === 'serial' && isRepeat(row))));
  return rows.map((row) => ({ ...row, ticked: stands(row) }));
}

/** What Accept would lead to: why the loop would refuse it, or what the operator should know first. */
export function foresee(
  view: LineView,
  rows: readonly LabelRow[],
  flags: Map<number, Flag>,
): { refusal?: Feedback; caution?: string } {
  const ticked = rows.filter((row) => row.ticked);
  if (ticked.length === 0 || ticked.some((row) => isOpenQuestion(view, row))) return {};
  const fault = ticked.find(({ id, field }) => field !== 'sku' && flags.get(id)?.kind === 'refused');
  if (fault) return { refusal: { kind: 'wrong', message: flags.get(fault.id)!.message } };

  const { feedback, view: after } = tryInput(view, labelInput(rows, view.line.id));
  if (feedback?.kind === 'wrong') return { refusal: feedback };
  if (!isLinesItem(view, after.line.sku))
    return { caution: `This is ${after.line.sku}, not ${view.line.sku}. It goes on its own line` };
  const has = (...fields: LabelRow['field'][]): boolean => ticked.some(({ field }) => fields.includes(field));
  if (has('sku') && !has('quantity') && !view.serialTracked && rows.some(({ field }) => field === 'quantity'))
    return { caution: 'The quantity is not ticked' };
  return !has('sku') && has('quantity', 'lot') && view.unverified
    ? { caution: `No item was read. Check that this is ${view.line.sku}` }
    : {};
}
