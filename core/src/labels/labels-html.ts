import { drawBarcode, loadCode128, type Code128 } from './draw-barcode';
import { labelsPerSheet, type LabelSheet, type Size } from './label-sheets';
import type { Label } from './labels';

/** Kept blank inside each label's edge, since printers feed paper a millimetre or two off. */
const INSET = 2.5;
/** A monospace character's width, against its font size. */
const CHARACTER_WIDTH = 0.62;
/** A title goes on to another line only where it would be smaller than this. */
const EASILY_READ = 3.5;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function share(part: number, whole: number): string {
  return `${((100 * part) / whole).toFixed(4)}%`;
}

function roomOf({ label }: LabelSheet): Size {
  return { width: label.width - 2 * INSET, height: label.height - 2 * INSET };
}

/** Places are shares of the page's width, since iOS prints CSS millimetres at a scale of its own. */
function styleOf({ paper, label, columns, rows, gap }: LabelSheet): string {
  const grid = { width: columns * (label.width + gap) - gap, height: rows * label.height };
  const [top, side] = [paper.height - grid.height, paper.width - grid.width].map((blank) =>
    share(blank / 2, paper.width),
  );
  return `
    @page { size: ${paper.width}mm ${paper.height}mm; margin: 0 }
    .label-sheet { padding: ${top} ${side} 0; display: grid; grid-template-columns: repeat(${columns}, 1fr);
      column-gap: ${share(gap, grid.width)}; break-inside: avoid; color: #000; font: 2.8mm/1.2 sans-serif }
    .label-sheet + .label-sheet { break-before: page }
    .label-place { position: relative; padding-top: ${share(label.height, label.width)} }
    .label { position: absolute; inset: ${share(INSET, label.height)} ${share(INSET, label.width)}; display: flex;
      align-items: center; gap: 1mm; overflow: hidden; overflow-wrap: anywhere; text-align: center }
    .label b { display: block; font-family: Menlo, 'DejaVu Sans Mono', Consolas, monospace; line-height: 1.1 }
    .label p { margin: 0; overflow: hidden; text-overflow: ellipsis }
    .label.bars { flex-direction: column }
    .label.bars svg { flex: 1; min-height: 0 }
    .label.bars div { max-width: 100% }
    .label.bars p { white-space: nowrap }
    .label.square svg { flex: none }
    .label.square div { flex: 1; min-width: 0 }
    .label.square p { max-height: 2.4em }`;
}

/** The largest size at which the title fits the room, on as few lines as it needs. */
function titleSize(title: string, { width, height }: Size): number {
  const sizeOn = (lines: number): number =>
    Math.min(width / Math.ceil(title.length / lines) / CHARACTER_WIDTH, height / lines / 1.1);
  const sizes = [1, 2, 3, 4, 5, 6].map(sizeOn);
  return sizes.find((size) => size >= EASILY_READ) ?? Math.max(...sizes);
}

function labelHtml({ code, title, note }: Label, room: Size, code128: Code128): string {
  const { shape, width, viewBox, path } = drawBarcode(code, room, code128);
  const forTitle =
    shape === 'bars'
      ? { width: room.width, height: room.height * 0.33 }
      : { width: room.width - width - 1, height: room.height * 0.55 };
  return `<div class="label ${shape}">
    <svg style="width: ${share(width, room.width)}" viewBox="${viewBox}" preserveAspectRatio="none"><path d="${path}"/></svg>
    <div><b style="font-size: ${titleSize(title, forTitle).toFixed(2)}mm">${escapeHtml(title)}</b><p dir="auto">${escapeHtml(note)}</p></div>
  </div>`;
}

/** The pages to print, as HTML. `skipped` places are left blank at the start, for a sheet that is part used. */
export async function labelsHtml(labels: Label[], sheet: LabelSheet, skipped: number = 0): Promise<string> {
  const code128 = await loadCode128();
  const contents = [
    ...Array<string>(skipped).fill(''),
    ...labels.map((label) => labelHtml(label, roomOf(sheet), code128)),
  ];
  const places = contents.map((content) => `<div class="label-place">${content}</div>`);
  let html = `<style>${styleOf(sheet)}</style>`;
  while (places.length > 0)
    html += `<div class="label-sheet">${places.splice(0, labelsPerSheet(sheet)).join('')}</div>`;
  return html;
}
