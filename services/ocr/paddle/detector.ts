import type { Point, Rect } from '@warehouse/core/ocr/types';
import { findBars, wipeBars } from '../pixels/bars';
import { fitToInk } from './ink';
import type { Ort } from './model-files';
import { toTensor } from './onnx';
import { drawPlane, halve, quantiles } from '../pixels/plane';
import type { Pyramid } from '../pixels/pyramid';
import { findRegions, type Region } from './regions';

/** Finds the lines in `area`, looking at it through about `pixels` pixels, or more if its text is small. */
export type Detector = (picture: Pyramid, area: Rect, pixels: number, upright: Point) => Promise<Region[]>;

/** The model's sides are multiples of this. */
const STRIDE = 32;
/** The detector starts to miss lines that are lower than this in its input. */
const SMALL_TEXT = 11;
const MAX_PIXELS = 400_000;

export const isSideways = ({ x, y }: Point): boolean => Math.abs(y) > Math.abs(x);

// The `paddleocr` library's detector is not used. It fits boxes to whole cells and drops those under four
// cells high, so it needs the picture at full size, where detection alone takes most of our time budget.
export async function createDetector(ort: Ort, model: Uint8Array): Promise<Detector> {
  const session = await ort.InferenceSession.create(model);
  const detect: Detector = async (picture, area, pixels, upright) => {
    const scale = Math.sqrt(pixels / (area.width * area.height));
    const side = (length: number): number => STRIDE * Math.max(1, Math.round((length * scale) / STRIDE));
    const sideways = isSideways(upright);
    const [along, across] = sideways ? [area.height, area.width] : [area.width, area.height];
    const width = side(along);
    const height = side(across);
    const fine = picture({
      width: 2 * width,
      height: 2 * height,
      centre: { x: area.x + area.width / 2, y: area.y + area.height / 2 },
      direction: sideways ? { x: 0, y: 1 } : { x: 1, y: 0 },
      step: { x: along / (2 * width), y: across / (2 * height) },
    });
    for (const bars of findBars(fine)) wipeBars(fine, bars);
    const input = halve(fine);

    const [dark, light] = quantiles(input.data, 0.01, 0.99);
    const gain = 4 / Math.max(light - dark, 60);
    for (let i = 0; i < input.data.length; i++) input.data[i] = (input.data[i]! - (dark + light) / 2) * gain;

    const outputs = await session.run({ x: toTensor(ort, input) });
    const data = outputs[session.outputNames[0]!]!.data as Float32Array;
    const map = sideways
      ? drawPlane(height, width, (x, y) => data[(height - 1 - x) * width + y]!)
      : { width, height, data };
    return fitToInk(picture, findRegions(map, area, upright), area);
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
