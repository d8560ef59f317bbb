import { codeKey } from '../../model/fields';
import type { ImportRow } from '../../wire/import';
import { filledCells, type TableRow } from '../table/parse-rows';
import { withoutNumberFormat } from './formatted-codes';
import { headerMeaning } from './headers';

const TOTAL = '(?:(?:grand|sub|overall|order|page|report)[ -]?)?(?:totals?|sum|summe|gesamt)';
const COUNTED = '(?: (?:qty|quantity|units|pcs|pieces|lines|rows|items|orders))?';
const TOTAL_ALONE = new RegExp(`^(?:${TOTAL}${COUNTED}:?|\\*+)$`, 'i');
/** `Total SO-1` and `SO-1 Total`. A supplier such as `Total Tools Ltd` has this form too. */
const TOTAL_OF = new RegExp(`^${TOTAL}:? (?:- |for |of )?(.+)$|^(.+) ${TOTAL}$`, 'i');
const RULE_OR_UNIT = /^([-=_$€£%]+|\(\D*\)|\[\D*\])$/;
const NUMBER = /^[\d.,'’\s$€£+-]+$/;

function numberIn(cell = ''): number {
  return cell ? Number(withoutNumberFormat(cell)) : NaN;
}

/**
 * Tells a file's lines from the rows that belong to the report around them: totals, ruled lines, units, notes
 * and the header of a later page. Give it the rows in order, since a total is known by what stands above it.
 */
export class ReportRows {
  private readonly headers: readonly string[];
  private lineAbove: readonly string[] = [];
  /** Of the lines since the last total, and of all lines. A spreadsheet also adds up SKUs that are numbers. */
  private sums = [
    { sku: 0, qty: 0 },
    { sku: 0, qty: 0 },
  ];

  constructor(headers: readonly string[]) {
    this.headers = headers;
  }

  isLine(source: TableRow, row: ImportRow): boolean {
    const filled = filledCells(source);
    if (this.isTotal(filled, row)) {
      this.sums[0] = { sku: 0, qty: 0 };
      return false;
    }
    if (this.isDecoration(source, filled, row)) return false;
    this.lineAbove = filled;
    for (const sum of this.sums) {
      sum.sku += numberIn(row.sku) || 0;
      sum.qty += numberIn(row.qty) || 0;
    }
    return true;
  }

  /** Whether a cell on a row of its own can be the reference of the lines under it. */
  canHead(cell: string): boolean {
    return !RULE_OR_UNIT.test(cell) && !/^page \d/i.test(cell) && !this.namesTotal(cell);
  }

  private namesTotal(cell: string): boolean {
    const [, after, before] = TOTAL_OF.exec(cell) ?? [];
    const subject = codeKey(after ?? before ?? '');
    return (
      TOTAL_ALONE.test(cell) ||
      NUMBER.test(subject) ||
      this.lineAbove.some((above) => codeKey(above) === subject)
    );
  }

  private addsUp(row: ImportRow, field: 'sku' | 'qty'): boolean {
    return this.sums.some((sum) => sum[field] > 0 && sum[field] === numberIn(row[field]));
  }

  private isTotal(filled: string[], row: ImportRow): boolean {
    const label = filled.find((cell) => cell.length < 120 && (TOTAL_ALONE.test(cell) || TOTAL_OF.test(cell)));
    // A word that the line above has too is a name, such as its supplier's.
    if (!label || this.lineAbove.includes(label)) return false;
    const standsAlone = filled.every((cell) => cell === label || NUMBER.test(cell));
    if (!row.sku)
      return standsAlone
        ? this.namesTotal(label) || this.addsUp(row, 'qty')
        : this.namesTotal(label) && this.addsUp(row, 'qty');
    if (!this.namesTotal(label)) return false;
    if (row.sku === label) return !row.location && (standsAlone || this.addsUp(row, 'qty'));
    return standsAlone && this.addsUp(row, 'sku');
  }

  private isDecoration({ cells }: TableRow, filled: string[], { sku, qty = '' }: ImportRow): boolean {
    if (filled.every((cell) => RULE_OR_UNIT.test(cell))) return true;
    if (!sku) return filled.length === 1;
    if (/\d/.test(qty)) return false;
    const isNote = filled.length === 1 && this.headers.length > 2 && /\s.*\s|^page \d/i.test(sku);
    const namesFields =
      qty !== '' && headerMeaning(qty)?.field === 'qty' && headerMeaning(sku)?.field === 'sku';
    return isNote || namesFields || this.headers.every((header, column) => header === cells[column]);
  }
}
