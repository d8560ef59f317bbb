import { type ItemInput, itemInputSchema, MAX_BARCODES } from '../model/catalogue';
import { code, MAX_CODE_LENGTH, text } from '../model/fields';
import type { TaskType } from '../model/task';
import type { DecimalMark, ImportField, ImportRow } from '../wire/import';
import { type LineInput, lineInputSchema, taskInputSchema } from '../wire/tasks';
import { FIELD_LABELS } from './fields';
import { withoutNumberFormat } from './formatted-codes';
import { readQuantity } from './quantity';
import { yesOrNo } from './words';

interface Fault {
  field: ImportField;
  message: string;
}

const TEXT_RULES = {
  reference: taskInputSchema.shape.reference,
  sku: lineInputSchema.shape.sku,
  location: lineInputSchema.shape.locationCode,
  destination: text('Destination', MAX_CODE_LENGTH),
  barcode: code('Barcode'),
  description: itemInputSchema.shape.description,
};

/** A letter that was lost, a control character, or UTF-8 that a program saved again as Windows text. */
const GARBLED = /[\ufffd\0-\x08\x0e-\x1c\x7f-\x9f]|[ÃÂ][¡-¿Ÿœ„]|â€|ï¿½/;
/** A spreadsheet always writes the plus sign, so the code 8136E1 is not taken for this. */
const CUT_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;
const DIGITS_CUT = 'had its digits cut by a spreadsheet. Export it again with the column as text';

function fault(field: ImportField, cell: string, problem: string): Fault {
  const shown = cell.length > 40 ? `${cell.slice(0, 40)}…` : cell;
  return { field, message: `${FIELD_LABELS[field]} ${cell ? `"${shown}" ` : ''}${problem}` };
}

function textFault(field: keyof typeof TEXT_RULES, cell: string): Fault | undefined {
  const message = TEXT_RULES[field].safeParse(cell).error?.issues[0]?.message;
  if (message) return { field, message };
  if (GARBLED.test(cell))
    return fault(field, cell, 'has garbled letters. Export the file again as CSV UTF-8');
  if (field === 'description') return undefined;
  if (/[\r\n]/.test(cell)) return fault(field, cell, 'runs over more than one line');
  return CUT_NUMBER.test(cell) ? fault(field, cell, DIGITS_CUT) : undefined;
}

/** A product number that was formatted as a number, `4,006,381,333,931` or `4006381333931.0`, would never scan. */
function plainBarcode(cell: string): string {
  const digits = withoutNumberFormat(cell);
  return digits.length >= 8 ? digits : cell;
}

function readItem(row: ImportRow): ItemInput | Fault {
  const sku = row.sku?.trim() ?? '';
  const description = row.description?.trim().replace(/[\r\n\t]+/g, ' ') ?? '';
  const barcodes = (row.barcode ?? '')
    .split('|')
    .map((barcode) => plainBarcode(barcode.trim()))
    .filter(Boolean);
  if (barcodes.length > MAX_BARCODES) return fault('barcode', '', `can list at most ${MAX_BARCODES} codes`);
  const found =
    textFault('sku', sku) ??
    textFault('description', description) ??
    barcodes.map((barcode) => textFault('barcode', barcode)).find(Boolean);
  if (found) return found;
  const tracking = row.serialTracked ?? '';
  const serialTracked = yesOrNo(tracking);
  if (serialTracked === undefined) return fault('serialTracked', tracking, 'must be yes or no');
  return { sku, description, barcodes, client: '', packs: [], serialTracked };
}

/** The line and the item in a row of a task, or the first thing that is wrong with the row. */
export function readRow(
  row: ImportRow,
  { type, reference }: { type: TaskType | undefined; reference: string },
  mark: DecimalMark | undefined,
): { type: TaskType; line: LineInput; item: ItemInput } | Fault {
  if (!type) return fault('type', row.type?.trim() ?? '', 'must be receiving, put away, count or picking');
  const locationCode = row.location?.trim() ?? '';
  const destination = type === 'putaway' ? (row.destination?.trim() ?? '') : '';
  const found =
    textFault('reference', reference) ??
    textFault('location', locationCode) ??
    textFault('destination', destination);
  if (found) return found;
  const item = readItem(row);
  if ('message' in item) return item;

  const qty = row.qty?.trim() ?? '';
  if (!qty && type !== 'count') return fault('qty', '', 'is required. Only a count can leave it blank');
  if (CUT_NUMBER.test(qty)) return fault('qty', qty, DIGITS_CUT);
  const expectedQty = qty ? readQuantity(qty, mark) : null;
  if (typeof expectedQty === 'string') return fault('qty', qty, expectedQty);
  return {
    type,
    item,
    line: { sku: item.sku, locationCode, destinationCode: destination || null, expectedQty },
  };
}
