import type { LoopInput } from '../loop/loop';
import { typedQuantitySchema } from '../model/fields';
import type { ScanMode } from '../model/line';
import { checkDigitOf } from '../ocr/formats';
import { findDates, possibleOrders, type DateOrder } from '../ocr/page/dates';
import type { LabelField, LabelValue, Print } from '../ocr/page/types';
import { labelValues, type ScanReading } from '../scan/reading';
import { groupsOf } from '../ocr/page/groups';
import type { Reading } from '../ocr/types';
import { unsureReading } from './marks';

/** One value of a label, as the operator has it. Only a row with a field can be ticked. */
export interface LabelRow {
  id: number;
  /** Which of the picture's items it belongs to. */
  item: number;
  reading: Reading & Print & Partial<LabelValue>;
  text: string;
  field: LabelField | null;
  ticked: boolean;
}

export function rowsOf(items: readonly (readonly LabelValue[])[], rest: readonly Print[] = []): LabelRow[] {
  const values = items.flatMap((readings, item) =>
    readings.map((reading) => ({ item, reading, field: reading.field, ticked: reading.sure })),
  );
  const others = rest.map(({ text, quad }) => ({
    item: 0,
    reading: { ...unsureReading(text), quad },
    field: null,
    ticked: false,
  }));
  return [...values, ...others].map((row, id) => ({ ...row, id, text: row.reading.text }));
}

export function needsCheck({ field, reading, text }: LabelRow): boolean {
  return field !== null && !reading.confident && text === reading.text;
}

/** An expiry such as 03/04/28, whose order the operator has not given yet. */
export function needsOrder({ field, reading, text }: LabelRow): boolean {
  return field === 'expiry' && !!reading.orders && text === reading.text;
}

export function withDateOrder(rows: readonly LabelRow[], order: DateOrder): LabelRow[] {
  return rows.map((row) => {
    const { orders = {}, ...reading } = row.reading;
    const text = needsOrder(row) && orders[order];
    if (!text) return row;
    const alternatives = Object.values(orders).filter((date) => date !== text);
    return { ...row, text, reading: { ...reading, text, alternatives, confident: !!reading.clearPrint } };
  });
}

/** The day that a read or typed expiry means, if it can mean only one. */
export function expiryIn(text: string): string | undefined {
  const { meanings = {} } = findDates(text, true)[0] ?? {};
  const [date, another] = new Set(possibleOrders(text, meanings).map((order) => meanings[order]));
  return another ? undefined : date;
}

/** Why a row's text cannot go into its field. */
export function faultOf(row: LabelRow): string | undefined {
  const { field, text } = row;
  if (text.trim() === '') return 'There is no text to accept';
  if (field === 'quantity') return typedQuantitySchema.safeParse(text).error?.issues[0]?.message;
  if (needsOrder(row)) return 'Choose which date is meant';
  return field === 'expiry' && !expiryIn(text) ? 'Use a date such as 2028-03-31' : undefined;
}

export function textsOf(rows: readonly LabelRow[], wanted: LabelField): string[] {
  return rows.filter(({ field }) => field === wanted).map(({ text }) => text.trim());
}

const ssccIn = (text: string): string | undefined =>
  checkDigitOf(text, 'tracking')?.name === 'SSCC' ? text.slice(-18) : undefined;

/** What a barcode with one item's values would give. Each serial after the first is a unit of its own. */
function readingsOf(rows: readonly LabelRow[]): ScanReading[] {
  const first = (field: LabelField): string | undefined => textsOf(rows, field)[0];
  const codes = textsOf(rows, 'sku');
  const [serial, ...more] = textsOf(rows, 'serial');
  const lotMark = labelValues({ lot: first('lot'), expiry: expiryIn(first('expiry') ?? '') });
  const quantity = rows.find(({ field }) => field === 'quantity');
  const count = quantity && Math.max(Number(quantity.text) - more.length, serial ? 1 : 0);
  const counts = codes.length > 0 || quantity || serial;
  const values = labelValues({
    ...lotMark,
    serial,
    [quantity?.reading.ofPacks ? 'packCount' : 'units']: count,
    // A pallet's number alone counts nothing, so it must not use up that pallet's one count.
    container: counts ? textsOf(rows, 'tracking').map(ssccIn).find(Boolean) : undefined,
  });
  return [
    { text: codes[0] ?? serial ?? rows[0]!.text, codes, ...values },
    ...more.map((text) => ({ text, codes: [], serial: text, ...lotMark })),
  ];
}

export function labelInput(
  rows: readonly LabelRow[],
  lineId: string,
  mode: ScanMode = 'ocr_multi',
): LoopInput {
  const ticked = rows.filter(({ ticked, field }) => ticked && field);
  return {
    type: 'readings',
    mode,
    lineId,
    readings: groupsOf(ticked, ({ item }) => item).flatMap(readingsOf),
    captured: textsOf(ticked, 'tracking').map((value) => ({ field: 'tracking', value })),
  };
}
