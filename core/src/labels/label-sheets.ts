/** In millimetres, as are all sizes here. */
export interface Size {
  width: number;
  height: number;
}

const A4 = { name: 'A4', width: 210, height: 297 };
const LETTER = { name: 'Letter', width: 215.9, height: 279.4 };

/** A sheet of sticky labels. Its grid is centred on the paper, with `gap` between columns and none between rows. */
export interface LabelSheet {
  /** Avery's number, which other makers print on their matching sheets too. */
  id: string;
  paper: Size & { name: string };
  label: Size;
  /** The label's size as the box gives it. */
  sizeName: string;
  columns: number;
  rows: number;
  gap: number;
}

export const LABEL_SHEETS: readonly [LabelSheet, ...LabelSheet[]] = [
  {
    id: 'L7160',
    paper: A4,
    label: { width: 63.5, height: 38.1 },
    sizeName: '63.5 × 38.1 mm',
    columns: 3,
    rows: 7,
    gap: 2.54,
  },
  {
    id: 'L7163',
    paper: A4,
    label: { width: 99.06, height: 38.1 },
    sizeName: '99.1 × 38.1 mm',
    columns: 2,
    rows: 7,
    gap: 2.54,
  },
  {
    id: '5160',
    paper: LETTER,
    label: { width: 66.675, height: 25.4 },
    sizeName: '2⅝ × 1 in',
    columns: 3,
    rows: 10,
    gap: 3.175,
  },
  {
    id: '5163',
    paper: LETTER,
    label: { width: 101.6, height: 50.8 },
    sizeName: '4 × 2 in',
    columns: 2,
    rows: 5,
    gap: 4.7625,
  },
];

export function labelsPerSheet({ columns, rows }: LabelSheet): number {
  return columns * rows;
}
