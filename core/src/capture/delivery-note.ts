import type { InputOf } from '../loop/inputs';
import { viewLine, type LineView } from '../loop/line-view';
import { linesOfItem } from '../loop/walk';
import { codeKey } from '../model/fields';
import { isFinished, type Lot, type TaskLine } from '../model/line';
import { groupsOf } from '../ocr/page/groups';
import type { Label, LabelField, LabelValue } from '../ocr/page/types';
import { mergeLots } from '../task/lots';
import { rivalsOf, type Flag } from './label-review';
import { expiryIn, faultOf, needsCheck, needsOrder, rowsOf, textsOf, type LabelRow } from './label-rows';
import { objectionTo } from './line-capture';
import { unsureReading } from './marks';
import { skuOf } from './read-context';

/** Every row of a note has these, so that one that was not read can be typed. */
const NOTE_FIELDS = ['sku', 'quantity', 'lot', 'expiry'] as const satisfies LabelField[];

/** One row of a delivery note. Its values are ticked together. */
export interface NoteRow extends Record<(typeof NOTE_FIELDS)[number], LabelRow> {
  item: number;
  values: LabelRow[];
  ticked: boolean;
  /** The task's lines for its item. */
  lines: TaskLine[];
  flag?: Flag;
}

type Filled = { lineId: string; quantity: number; lots: Lot[]; serials: string[] };

function linesFor(view: LineView, code: string): TaskLine[] {
  const lines = linesOfItem(view.walk, view.task.client, skuOf(view, code.trim()) ?? code);
  const open = lines.filter((line) => !isFinished(line));
  return open.length > 0 ? open : lines;
}

/** A page is a delivery note when it lists several items, and the receipt has one of them. */
export function isDeliveryNote(view: LineView, { items }: Label): boolean {
  const codes = [...new Set(items.flat().flatMap(({ field, text }) => (field === 'sku' ? text : [])))];
  return (
    view.task.type === 'receiving' &&
    codes.length > 1 &&
    codes.some((code) => linesFor(view, code).length > 0)
  );
}

/** Where an item has several lines, each takes what it expects before any goes over. A line that lists the lot comes first. */
export function fillInput(view: LineView, rows: readonly NoteRow[]): InputOf<'fill'> {
  const filled = new Map<string, Filled>();
  for (const row of rows) {
    const [lot, expiry = null] = [row.lot.text.trim(), expiryIn(row.expiry.text)];
    const listsLot = ({ expectedLot }: TaskLine): number =>
      Number(codeKey(expectedLot ?? '') === codeKey(lot));
    const lines = [...row.lines].sort((a, b) => listsLot(b) - listsLot(a));
    const serials =
      lines[0] && viewLine(view, lines[0]).serialTracked ? textsOf(row.values, 'serial').filter(Boolean) : [];
    let left = serials.length || Number(row.quantity.text);
    for (const line of lines) {
      const before = filled.get(line.id) ?? { lineId: line.id, quantity: 0, lots: [], serials: [] };
      const room =
        line === lines.at(-1) ? left : Math.max(0, (line.expectedQty ?? Infinity) - before.quantity);
      const quantity = Math.min(left, room);
      if (quantity === 0) continue;
      left -= quantity;
      filled.set(line.id, {
        lineId: line.id,
        quantity: before.quantity + quantity,
        lots: lot || expiry ? mergeLots([...before.lots, { lot, expiry, quantity }]) : before.lots,
        serials: [...before.serials, ...serials.splice(0, quantity)],
      });
    }
  }
  return { type: 'fill', rows: [...filled.values()] };
}

const sum = (numbers: number[]): number => numbers.reduce((total, each) => total + each, 0);

function flagOf(view: LineView, row: NoteRow, rows: readonly NoteRow[]): Flag | undefined {
  const refused = (message: string): Flag => ({ kind: 'refused', message });
  const { lines, values, quantity, lot } = row;
  if (lines.length === 0) return refused(row.sku.text ? 'Not on the list' : 'No item was read');
  if (!quantity.text.trim()) return refused('No quantity was read');
  const fault = values
    .filter((value) => value.text.trim() && !needsOrder(value))
    .map(faultOf)
    .find(Boolean);
  if (fault) return refused(fault);
  if (Number(quantity.text) === 0) return refused('None delivered');
  const siblings = rows.filter((other) => other.lines[0] === lines[0] && !faultOf(other.quantity));
  const objection = objectionTo(view, fillInput(view, siblings));
  if (objection) return refused(objection.message);

  const borrowsCode = rows.find(({ sku }) => sku.reading.quad === row.sku.reading.quad) !== row;
  if (borrowsCode && !lot.reading.sure && row.sku.text === row.sku.reading.text)
    return { kind: 'difference', message: 'No SKU on this row' };
  const [, rival] = rivalsOf(view, row.sku);
  if (rival) return { kind: 'difference', message: `It may be ${rival}` };
  const listed = lines.flatMap(({ expectedLot }) => expectedLot ?? []);
  if (lot.text && listed.length === lines.length && !listed.map(codeKey).includes(codeKey(lot.text)))
    return { kind: 'difference', message: `The list has lot ${listed.join(', ')}` };
  const expected = sum(lines.map(({ expectedQty }) => expectedQty ?? NaN));
  const over = sum(siblings.map((sibling) => Number(sibling.quantity.text))) - expected;
  if (!over) return undefined;
  return {
    kind: 'difference',
    message: over > 0 ? `${over} over the ${expected} expected` : `${-over} short of ${expected}`,
  };
}

/** The note's rows as the operator has them, each matched to the task's lines. */
export function noteRows(view: LineView, all: readonly LabelRow[]): NoteRow[] {
  const rows = groupsOf(all, ({ item }) => item).map((values): NoteRow => {
    const [sku, quantity, lot, expiry] = values as [LabelRow, LabelRow, LabelRow, LabelRow];
    return {
      item: sku.item,
      ticked: sku.ticked,
      lines: linesFor(view, sku.text),
      values,
      sku,
      quantity,
      lot,
      expiry,
    };
  });
  return rows.map((row) => ({ ...row, flag: flagOf(view, row, rows) }));
}

/** The values to compare with the picture. A SKU and a quantity that are just what the list expects vouch for each other. */
export function doubtsIn({ values, flag, lines, sku, quantity }: NoteRow): LabelRow[] {
  const asListed = !flag && lines[0]?.expectedQty !== null;
  return values.filter((value) => {
    const isDoubtful = needsCheck(value) || (!value.reading.sure && value.text === value.reading.text);
    return value.text !== '' && isDoubtful && !(asListed && (value === quantity || value === sku));
  });
}

/** The values of a note. A row is ticked where it agrees with the list, and all its values are surely its own. */
export function noteValues(view: LineView, { items }: Label): LabelRow[] {
  const complete = items.map((values) => {
    const serials = values.filter(({ field }) => field === 'serial');
    const blank = (field: LabelField): LabelValue => {
      const text = field === 'quantity' && serials.length > 0 ? String(serials.length) : '';
      return { ...unsureReading(text), confident: true, field, sure: true, quad: values[0]!.quad };
    };
    return [
      ...NOTE_FIELDS.map((field) => values.find((value) => value.field === field) ?? blank(field)),
      ...serials,
    ];
  });
  return noteRows(view, rowsOf(complete)).flatMap(({ values, flag }) => {
    const ticked = !flag && values.every(({ reading }) => reading.sure);
    return values.map((value) => ({ ...value, ticked }));
  });
}
