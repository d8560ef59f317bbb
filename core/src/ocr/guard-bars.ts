import { gtinForms } from '../scan/gtin';

const BARS = `[1IJl|!"'()[\\]:*,.<>-]{0,2}`;

/** The groups of digits under EAN-13, UPC-A, UPC-E and EAN-8. */
const LAYOUTS = [
  [1, 6, 6],
  [1, 5, 5, 1],
  [1, 6, 1],
  [4, 4],
];

/** Every way to take groups of these sizes from a text that has bars between them. */
function groupings(text: string, [size, ...sizes]: number[]): string[] {
  const most = new RegExp(`^${BARS}`).exec(text)![0].length;
  if (!size) return most === text.length ? [''] : [];
  return Array.from({ length: most + 1 }, (_, skip) => {
    const group = text.slice(skip, skip + size);
    return group.length === size && /^\d+$/.test(group)
      ? groupings(text.slice(skip + size), sizes).map((rest) => group + rest)
      : [];
  }).flat();
}

/** The product numbers that a text may be, if the long bars between a barcode's digits were read as characters. */
export function withoutGuardBars(text: string): string[] {
  if (!/\d{4}/.test(text) || gtinForms(text).length > 0) return [];
  const readings = new Set(LAYOUTS.flatMap((layout) => groupings(text, layout)));
  return [...readings].filter((digits) => gtinForms(digits).length > 0);
}
