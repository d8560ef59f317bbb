import { RESULT_FIELDS, type FileLayout, type Placement, type ResultField } from '../wire/export';
import { joined, lotsOf, type Cell, type ResultLine, type Table } from './table';

/** What one row says of a line's result. */
type Result = Record<ResultField, string | number>;

const NEW_HEADERS: Record<ResultField, string> = {
  quantity: 'confirmed',
  lot: 'lot',
  expiry: 'expiry',
  serial: 'serial',
};

/** The results go where the file had its quantity and lot, and the rest in new columns. */
export function suggestedPlacement({ columns }: FileLayout): Placement {
  return {
    quantity: columns.qty ?? 'new',
    lot: columns.lot ?? 'new',
    expiry: 'new',
    serial: 'new',
    rowEach: false,
  };
}

function wholeResult(line: ResultLine): Result {
  const lots = lotsOf(line);
  return {
    quantity: line.confirmedQty,
    lot: joined(lots.map(({ lot }) => lot)),
    expiry: joined(lots.map(({ expiry }) => expiry)),
    serial: joined(line.serials),
  };
}

/** A result for each serial, or else for each lot, and one more for any units that have neither. */
function splitResult(line: ResultLine): Result[] {
  const whole = wholeResult(line);
  // A line does not record which of its lots a serial came from, so each serial's row names them all.
  const parts =
    line.serials.length > 0
      ? line.serials.map((serial) => ({ ...whole, serial, quantity: 1 }))
      : line.lots.map(({ lot, expiry, quantity }) => ({ lot, expiry: expiry ?? '', serial: '', quantity }));
  const rest = parts.reduce((left, { quantity }) => left - quantity, line.confirmedQty);
  if (parts.length === 0 || rest < 0) return [whole];
  const unnamed = line.serials.length > 0 ? { ...whole, serial: '' } : { lot: '', expiry: '', serial: '' };
  return rest > 0 ? [...parts, { ...unnamed, quantity: rest }] : parts;
}

/** The line's own row. One that an operator added has none, and gets its codes in the file's columns. */
function listedRow({ headers, columns }: FileLayout, line: ResultLine): Cell[] {
  const { cells, type, reference, client, sku, locationCode: location, destinationCode: destination } = line;
  const row: Cell[] = headers.map((_, index) => cells?.[index] ?? '');
  const moved = line.plannedDestinationCode === null ? {} : { destination, qty: line.expectedQty };
  const codes = cells
    ? moved
    : { type, reference, client, sku, location, destination, qty: line.expectedQty };
  for (const [field, code] of Object.entries(codes)) {
    const column = columns[field];
    if (column !== undefined) row[column] = code;
  }
  return row;
}

/** An imported file's columns with the results filled in. A new column is added only for fields that are `used`. */
export function ownColumns(
  layout: FileLayout,
  placement: Placement,
  used: Record<ResultField, boolean>,
): Table {
  const headers = [...layout.headers];
  const targets = RESULT_FIELDS.flatMap((field) => {
    const column = placement[field];
    if (column === 'new') return used[field] ? { field, column: headers.push(NEW_HEADERS[field]) - 1 } : [];
    return column === null ? [] : { field, column };
  });
  return {
    headers,
    separator: layout.separator,
    rowsOf(line) {
      const listed = listedRow(layout, line);
      return (placement.rowEach ? splitResult(line) : [wholeResult(line)]).map((result) => {
        const row = [...listed];
        // Where nothing was recorded, the file's own value stays, such as the lot that it asked for.
        for (const { field, column } of targets)
          row[column] = result[field] === '' ? (row[column] ?? '') : result[field];
        return row;
      });
    },
  };
}
