// Writes the printable sheets in docs/sample/. Run it with `npx tsx tools/scripts/barcode-sheet.ts`.
import { mkdirSync, writeFileSync } from 'node:fs';
import type { PlannedTask } from '@warehouse/core/import/plan-import';
import { SAMPLE_CSV } from '@warehouse/core/import/sample';
import { importFile } from '@warehouse/core/import/test/import-file';
import { compareWalk } from '@warehouse/core/task/working-order';
import type { LineInput } from '@warehouse/core/wire/tasks';
import { toSVG } from 'bwip-js/node';

interface Label {
  caption: string;
  code: string;
  symbology: 'code128' | 'ean13';
}

/** One stop, with a label at each edge of the page so that a camera sees one at a time. */
interface SheetRow {
  notes: string[];
  labels: Label[];
}

/** In quarter millimetres. The page fits both A4 and US Letter. */
const PAGE = { width: 760, height: 1040, top: 60, margin: 24 };
const BAR_WIDTH = 1.4;
const BAR_HEIGHT = 44;

const { tasks, items, locations } = importFile(SAMPLE_CSV).plan;

function rowsOf({ type, reference, lines }: PlannedTask): SheetRow[] {
  const stop = (line: LineInput) => locations.find(({ code }) => code === line.locationCode);
  const ordered = type === 'picking' ? [...lines].sort((a, b) => compareWalk(stop(a), stop(b))) : lines;
  const plain = (caption: string, code: string): Label => ({
    caption: `${caption} ${code}`,
    code,
    symbology: 'code128',
  });
  return ordered.flatMap(({ sku, locationCode, destinationCode, expectedQty }, index) => {
    const item = items.find((candidate) => candidate.sku === sku);
    if (!item?.barcodes[0]) throw new Error(`The sample gives ${sku} no barcode`);
    const serials = Array.from({ length: item.serialTracked ? (expectedQty ?? 0) : 0 }, (_, unit) =>
      plain('Serial', `SN${4711 + unit}`),
    );
    const rows: SheetRow[] = [
      {
        notes: [
          `${reference} ${index + 1}/${lines.length}`,
          item.description,
          `Quantity: ${expectedQty ?? 'any'}`,
        ],
        labels: [
          plain('Location', locationCode),
          { caption: sku, code: item.barcodes[0], symbology: 'ean13' },
        ],
      },
      { notes: [], labels: destinationCode ? [plain('Destination', destinationCode)] : serials },
    ];
    return rows.filter(({ labels }) => labels.length > 0);
  });
}

function drawText(words: string, x: number, y: number, size: number, weight = 400): string {
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}">${words}</text>`;
}

function drawLabel({ caption, code, symbology }: Label, centre: number, y: number): string {
  const bars = toSVG({ bcid: symbology, text: code, scale: 1 }).trim();
  const width = Math.round(Number(/viewBox="0 0 (\d+)/.exec(bars)?.[1]) * BAR_WIDTH);
  const frame = `x="${centre - width / 2}" y="${y}" width="${width}" height="${BAR_HEIGHT}" preserveAspectRatio="none"`;
  return bars.replace('<svg', `<svg ${frame}`) + drawText(caption, centre, y + BAR_HEIGHT + 18, 15, 700);
}

function drawSheet(title: string, rows: readonly SheetRow[]): string {
  const { width, height, top, margin } = PAGE;
  const pitch = Math.floor((height - top) / rows.length);
  const body = rows.flatMap(({ notes, labels }, index) => {
    const y = top + index * pitch;
    return [
      ...(notes.length > 0 ? [`<path d="M${margin} ${y}H${width - margin}" stroke="#ccc"/>`] : []),
      ...notes.map((note, line) => drawText(note, width / 2, y + 32 + line * 20, 14)),
      ...labels.map((label, side) => drawLabel(label, side === 0 ? 120 : width - 120, y + 18)),
    ];
  });
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width / 4}mm" height="${height / 4}mm" viewBox="0 0 ${width} ${height}" font-family="sans-serif" text-anchor="middle">`,
    `<rect width="${width}" height="${height}" fill="#fff"/>`,
    drawText(title, width / 2, 38, 20, 700),
    ...body,
    '</svg>\n',
  ].join('\n');
}

const rowsWhere = (picking: boolean): SheetRow[] =>
  tasks.filter(({ type }) => (type === 'picking') === picking).flatMap(rowsOf);

mkdirSync('docs/sample', { recursive: true });
writeFileSync('docs/sample/pick.svg', drawSheet('The sample pick, in walking order', rowsWhere(true)));
writeFileSync(
  'docs/sample/other-tasks.svg',
  drawSheet('The sample receiving, put away and count', rowsWhere(false)),
);
