import type { ImportRow } from '../../wire/import';
import type { Mapping } from './mapping';

const CODE_FIELDS = ['sku', 'reference', 'location', 'destination', 'lot', 'client'] as const;
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}(?:[.,'’\s]\d{3})+)(?:[.,]00?)?$/;
const DIGITS_AND_MARKS = /^[\d.,'’\s]+$/;

export interface FormattedCode {
  field: (typeof CODE_FIELDS)[number];
  written: string;
  digits: string;
}

/** `399573` for `399573.0` or `399,573`. Any other text stays as it is. */
export function withoutNumberFormat(cell: string): string {
  return WHOLE_NUMBER.exec(cell)?.[1]?.replace(/\D/g, '') ?? cell;
}

/** An example from each column of codes that a spreadsheet may have formatted as numbers. */
export function findFormattedCodes(rows: readonly ImportRow[], { columns }: Mapping): FormattedCode[] {
  return CODE_FIELDS.filter((field) => columns[field] !== undefined).flatMap((field) => {
    const numeric = rows.map((row) => row[field] ?? '').filter((cell) => DIGITS_AND_MARKS.test(cell));
    const written = numeric.find((cell) => /\D/.test(cell));
    // Beside a code such as 1.1, the code 1.0 is no number.
    if (!written || !numeric.every((cell) => WHOLE_NUMBER.test(cell))) return [];
    return { field, written, digits: withoutNumberFormat(written) };
  });
}
