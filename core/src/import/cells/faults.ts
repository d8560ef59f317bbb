import { clientSchema, itemInputSchema } from '../../model/catalogue';
import { code, MAX_CODE_LENGTH, text } from '../../model/fields';
import type { ImportField } from '../../wire/import';
import { FIELD_LABELS } from '../fields';

/** What is wrong with a row. */
export interface Fault {
  field: ImportField;
  message: string;
}

const TEXT_RULES = {
  reference: code('Reference'),
  client: clientSchema,
  sku: code('SKU'),
  location: code('Location'),
  destination: code('Destination'),
  lot: text('Lot', MAX_CODE_LENGTH),
  barcode: code('Barcode'),
  caseBarcode: code('Case barcode'),
  description: itemInputSchema.shape.description,
};
type TextField = keyof typeof TEXT_RULES;

/** A letter that was lost or cut in half, a control character, or UTF-8 that was saved again as Windows text. */
const GARBLED = /[\ufffd\ud800-\udfff\0-\x08\x0e-\x1c\x7f-\x9f]|[ÃÂ][¡-¿Ÿœ„]|â€|ï¿½/u;
/** A spreadsheet always writes the plus sign, so the code 8136E1 is not taken for this. */
const CUT_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR = /^(#(N\/A|DIV\/0!|[A-Z]+[!?])|#{3,})$/;
export const DIGITS_CUT = 'had its digits cut by a spreadsheet. Export it again with the column as text';

export function fault(field: ImportField, cell: string, problem: string): Fault {
  const shown = cell.length > 40 ? `${cell.slice(0, 40)}…` : cell;
  return { field, message: `${FIELD_LABELS[field]} ${cell ? `"${shown}" ` : ''}${problem}` };
}

export function textFault(field: TextField, cell: string): Fault | undefined {
  const message = TEXT_RULES[field].safeParse(cell).error?.issues[0]?.message;
  if (message) return { field, message };
  if (GARBLED.test(cell))
    return fault(field, cell, 'has garbled letters. Export the file again as CSV UTF-8');
  if (field === 'description') return undefined;
  if (/[\r\n]/.test(cell)) return fault(field, cell, 'runs over more than one line');
  if (FORMULA_ERROR.test(cell)) return fault(field, cell, "is a spreadsheet's error. Correct the cell");
  return CUT_NUMBER.test(cell) ? fault(field, cell, DIGITS_CUT) : undefined;
}

/** As `textFault`, for a cell that may be blank. */
export function optionalFault(field: TextField, cell: string): Fault | undefined {
  return cell ? textFault(field, cell) : undefined;
}
