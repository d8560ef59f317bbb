import { encode } from 'uqr';
import type { Size } from './label-sheets';

/** One dot of a 600 dpi printer. Bars that are a whole number of dots wide keep their proportions on paper. */
const DOT = 25.4 / 600;
const NARROWEST_BAR = 5 * DOT;
const WIDEST_BAR = 16 * DOT;
/** The blank that Code 128 needs on each side, in bars. */
const QUIET_ZONE = 10;

/** Gives the widths of a Code 128 symbol's bars and spaces, in turn. */
export type Code128 = (text: string) => number[];

export async function loadCode128(): Promise<Code128> {
  const { default: bwip } = await import('bwip-js/generic');
  return (text) => (bwip.raw({ bcid: 'code128', text })[0] as { sbs: number[] }).sbs;
}

export interface Barcode {
  shape: 'bars' | 'square';
  width: number;
  /** In units of the narrowest bar or square. */
  viewBox: string;
  path: string;
}

function drawBars(widths: number[], room: Size): Barcode | null {
  let [x, path] = [QUIET_ZONE, ''];
  widths.forEach((width, index) => {
    if (index % 2 === 0) path += `M${x} 0h${width}v1H${x}z`;
    x += width;
  });
  const length = x + QUIET_ZONE;
  const bar = Math.min(Math.floor(room.width / length / DOT) * DOT, WIDEST_BAR);
  return bar < NARROWEST_BAR
    ? null
    : { shape: 'bars', width: bar * length, viewBox: `0 0 ${length} 1`, path };
}

function drawSquare(code: string, room: Size): Barcode {
  const { size, data } = encode(code, { ecc: 'M', border: 4 });
  const path = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1H${x}z` : ''))).join('');
  return {
    shape: 'square',
    width: Math.min(room.height, room.width / 2),
    viewBox: `0 0 ${size} ${size}`,
    path,
  };
}

/** Code 128, which every scanner reads. A code that is too long for the room, or not ASCII, is a QR code. */
export function drawBarcode(code: string, room: Size, code128: Code128): Barcode {
  return (/^[ -~]+$/.test(code) && drawBars(code128(code), room)) || drawSquare(code, room);
}
