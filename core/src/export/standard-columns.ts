import { capturedValues, joined, lotsOf, type Cell, type ResultLine, type Table } from './table';

type Columns = Record<string, (line: ResultLine) => Cell>;

const COLUMNS: Columns = {
  reference: (line) => line.reference,
  type: (line) => line.type,
  lineNo: (line) => line.lineNo,
  sku: (line) => line.sku,
  location: (line) => line.locationCode,
  destination: (line) => line.destinationCode,
  expected: (line) => line.expectedQty,
  confirmed: (line) => line.confirmedQty,
  status: (line) => line.status,
  reason: (line) => line.exceptionReason,
  serials: (line) => joined(line.serials),
  operator: (line) => line.scannedByName,
  completedAt: (line) => line.completedAt,
};

const CAPTURED: Columns = {
  lot: (line) => joined(lotsOf(line).map(({ lot }) => lot)),
  tracking: (line) => joined(capturedValues(line, 'tracking')),
};

const LOTS: Columns = {
  ...CAPTURED,
  expiry: (line) => joined(lotsOf(line).map(({ expiry }) => expiry)),
  lotQty: (line) => joined(lotsOf(line).map(({ quantity }) => quantity)),
};

interface Additions {
  /** Lot and tracking. */
  captured?: boolean;
  /** Lot, tracking, expiry and lotQty. */
  lots?: boolean;
  client?: boolean;
}

/** The spec's 13 columns, and after them those that are asked for. */
export function standardColumns({ captured, lots, client }: Additions = {}): Table {
  const columns: Columns = {
    ...COLUMNS,
    ...(captured && CAPTURED),
    ...(lots && LOTS),
    ...(client && { client: (line) => line.client }),
  };
  const cells = Object.values(columns);
  return {
    headers: Object.keys(columns),
    separator: ',',
    rowsOf: (line) => [cells.map((cell) => cell(line))],
  };
}
