import { axesOf, centreOf, heightOf, lengthOf, mapQuad, seenFrom } from '@warehouse/core/ocr/geometry';
import type { PictureBarcode, Point, Quad, RgbaPixels } from '@warehouse/core/ocr/types';
import { prepareZXingModule, readBarcodes, type ReaderOptions, type ReadResult } from 'zxing-wasm/reader';
import type { Plane } from '../pixels/plane';
import { createPyramid, gridToPicture, type Grid, type Pyramid } from '../pixels/pyramid';
import { gridsOverBars, sharpened } from './strips';

export type BarcodeReader = (pixels: RgbaPixels) => Promise<PictureBarcode[]>;

interface Placed extends PictureBarcode {
  quad: Quad;
  /** The scan lines that gave this value. A 2D code has its own error correction instead. */
  votes: number;
}

const MIN_VOTES = 2;
const SHARPENING = [0, 1, 2.5, 5];

function toRgba({ width, height, data }: Plane): RgbaPixels {
  const rgba = new Uint8ClampedArray(4 * data.length);
  for (let i = 0; i < rgba.length; i++) rgba[i] = data[i >> 2]!;
  return { width, height, data: rgba };
}

async function decode(pixels: RgbaPixels, options: ReaderOptions): Promise<Placed[]> {
  const results = await readBarcodes(pixels as ImageData, { ...options, textMode: 'Plain' });
  // These two symbologies have no check of their own, and a grille can spell a short one.
  const isChance = ({ symbology, text }: ReadResult): boolean =>
    (symbology === 'ITF' || symbology === 'Codabar') && text.length < 8;
  return results
    .filter((result) => !isChance(result))
    .map(({ text, contentType, symbologyIdentifier, position, lineCount }) => ({
      votes: lineCount || Infinity,
      value: contentType === 'GS1' ? symbologyIdentifier + text : text,
      quad: [position.topLeft, position.topRight, position.bottomRight, position.bottomLeft],
    }));
}

async function decodeBars(picture: Pyramid, grid: Grid): Promise<Placed[]> {
  const strip = picture(grid);
  const toPicture = (point: Point): Point => gridToPicture(grid, point);
  for (const gain of SHARPENING) {
    const found = await decode(toRgba(sharpened(strip, gain)), {
      formats: ['AllLinear'],
      tryRotate: false,
      tryDownscale: false,
      minLineCount: 4,
    });
    if (found.length > 0)
      return found.map((barcode) => ({ ...barcode, quad: mapQuad(barcode.quad, toPicture) }));
  }
  return [];
}

function overlap(a: Quad, b: Quad): boolean {
  const { x, y } = seenFrom(axesOf(a), centreOf(b));
  return Math.abs(x) < lengthOf(a) / 2 && Math.abs(y) <= (heightOf(a) + heightOf(b)) / 2;
}

/** One entry a barcode. A smudged stretch can pass its check digit as another number, so a value needs a clear majority. */
function withoutMisreads(found: Placed[]): PictureBarcode[] {
  return found
    .filter((barcode) => {
      const here = found.filter(({ quad }) => overlap(barcode.quad, quad));
      const same = here.filter(({ value }) => value === barcode.value);
      const rivals = here.filter(
        ({ value }) => value !== barcode.value && value.length === barcode.value.length,
      );
      const votesOf = (some: Placed[]): number => some.reduce((sum, { votes }) => sum + votes, 0);
      return same[0] === barcode && votesOf(same) >= MIN_VOTES + 2 * votesOf(rivals);
    })
    .map(({ value, quad }) => ({ value, quad }));
}

/** zxing, from the given bytes. Left alone, it would fetch them from a CDN. */
export async function createBarcodeReader(wasm: Uint8Array): Promise<BarcodeReader> {
  await prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer }, fireImmediately: true });
  return async (pixels) => {
    const found = await decode(pixels, { tryDenoise: true });
    // zxing scans along rows and columns only, so it misses low barcodes that lie askew, and fine or soft ones.
    const picture = createPyramid(pixels);
    for (const grid of gridsOverBars(picture, pixels)) found.push(...(await decodeBars(picture, grid)));
    return withoutMisreads(found);
  };
}
