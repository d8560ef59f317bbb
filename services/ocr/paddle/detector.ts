import type { Point, Rect } from '@warehouse/core/ocr/types';
import { wipeBars } from './bars';
import { fitToInk } from './ink';
import type { Ort } from './model-files';
import { drawPlane, halve, quantiles, toTensor, type Pyramid } from './plane';
import { findRegions, type Region } from './regions';

/** Finds the lines in `area`, looking at it through about `pixels` pixels, or more if its text is small. */
export type Detector = (picture: Pyramid, area: Rect, pixels: number, upright: Point) => Promise<Region[]>;

/** The model's sides are multiples of this. */
const STRIDE = 32;
/** The detector starts to miss lines that are lower than this in its input. */
const SMALL_TEXT = 11;
const MAX_PIXELS = 400_000;

// The `paddleocr` library's detector is not used. It fits boxes to whole cells and drops those under four
// cells high, so it needs the picture at full size, where detection alone takes most of our time budget.
export async function createDetector(ort: Ort, model: Uint8Array): Promise<Detector> {
  const session = await ort.InferenceSession.create(model);
  const detect: Detector = async (picture, area, pixels, upright) => {
    const scale = Math.sqrt(pixels / (area.width * area.height));
    const side = (length: number): number => STRIDE * Math.max(1, Math.round((length * scale) / STRIDE));
    const width = side(area.width);
    const height = side(area.height);
    const sample = picture(0.5 / scale);
    const fine = drawPlane(2 * width, 2 * height, (x, y) =>
      sample(
        area.x + ((x + 0.5) * area.width) / (2 * width),
        area.y + ((y + 0.5) * area.height) / (2 * height),
      ),
    );
    wipeBars(fine);
    const input = halve(fine);

    const [dark, light] = quantiles(input.data, 0.01, 0.99);
    const gain = 4 / Math.max(light - dark, 60);
    input.data = input.data.map((value) => (value - (dark + light) / 2) * gain);

    const outputs = await session.run({ x: toTensor(ort, input) });
    const data = outputs[session.outputNames[0]!]!.data as Float32Array;
    return fitToInk(picture, findRegions({ width, height, data }, area, upright), area);
  };
  return async (picture, area, pixels, upright) => {
    const regions = await detect(picture, area, pixels, upright);
    const scale = Math.sqrt(pixels / (area.width * area.height));
    const tooSmall = regions.filter(({ height }) => height * scale < SMALL_TEXT);
    const looksCloser = scale < 0.8 && 2 * tooSmall.length > regions.length && pixels < MAX_PIXELS;
    return looksCloser
      ? detect(picture, area, Math.min(4 * pixels, MAX_PIXELS, area.width * area.height), upright)
      : regions;
  };
}
