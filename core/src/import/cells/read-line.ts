import type { TaskType } from '../../model/task';
import type { DecimalMark, ImportRow } from '../../wire/import';
import type { LineInput } from '../../wire/tasks';
import { type Fault, fault, optionalFault } from './faults';
import { readQuantity } from './quantity';
import { valueIn } from './read-records';

/** A row's line, unchecked and with no quantity. */
export function codesIn(row: ImportRow, type: TaskType): LineInput {
  return {
    sku: row.sku?.trim() ?? '',
    locationCode: row.location?.trim() ?? '',
    destinationCode: (type === 'putaway' && row.destination?.trim()) || null,
    expectedLot: valueIn(row.lot) || null,
    expectedQty: null,
  };
}

/** The line in a row of a task, or the first thing that is wrong with it. `readItem` judges the SKU. */
export function readLine(row: ImportRow, type: TaskType, mark: DecimalMark | undefined): LineInput | Fault {
  const codes = codesIn(row, type);
  const found =
    optionalFault('location', codes.locationCode) ??
    optionalFault('destination', codes.destinationCode ?? '') ??
    optionalFault('lot', codes.expectedLot ?? '');
  if (found) return found;
  const qty = row.qty?.trim() ?? '';
  if (!qty && type !== 'count') return fault('qty', '', 'is required. Only a count can leave it blank');
  const expectedQty = qty ? readQuantity(qty, mark) : null;
  return typeof expectedQty === 'string' ? fault('qty', qty, expectedQty) : { ...codes, expectedQty };
}
