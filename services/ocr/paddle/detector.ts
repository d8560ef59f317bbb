import { pointOn } from '@warehouse/core/ocr/geometry';
import { findBars, wipeBars } from '../pixels/bars';
import { halve, quantiles } from '../pixels/plane';
import { gridToPicture, type Grid, type Pyramid } from '../pixels/pyramid';
import { fitToInk } from './ink';
import type { Ort } from './model-files';
import { openModel, toTensor } from './onnx';
import type { Area, Region } from './areas';
import { findRegions } from './regions';

export interface Detection {
  regions: Region[];
  /** Too low at this scale to be placed and read. Most are noise, and many of them are small print. */
  specks: Region[];
  barcodes: Area[];
}

/** Finds the lines in an area of the picture, seen at `scale`. It finds best those that run the way the area does. */
export type Detector = (picture: Pyramid, area: Area, scale: number) => Promise<Detection>;

/** The model's sides are multiples of this. */
const STRIDE = 32;
const LEAST_HEIGHT = 6;

// The `paddleocr` library's detector is not used. It fits boxes to whole cells and drops those under four
// cells high, so it needs the picture at full size, where detection alone takes most of our time budget.
export async function createDetector(ort: Ort, model: Uint8Array): Promise<Detector> {
  const session = await openModel(ort, model);
  return async (picture, area, scale) => {
    const side = (length: number): number => STRIDE * Math.max(1, Math.round((length * scale) / STRIDE));
    const gridAt = (zoom: number): Grid => {
      const [width, height] = [zoom * side(area.width), zoom * side(area.height)];
      return { ...area, width, height, step: { x: area.width / width, y: area.height / height } };
    };
    // The model overlooks text that stands close to bars. They show only at twice its resolution.
    const fineGrid = gridAt(2);
    const fine = picture(fineGrid);
    const barcodes = findBars(fine);
    for (const bars of barcodes) wipeBars(fine, bars);
    const input = halve(fine);

    const [dark, light] = quantiles(input.data, 0.01, 0.99);
    const gain = 4 / Math.max(light - dark, 60);
    // On a nearly blank page all the ink is darker than `dark`, and the model is blind to values far past its range.
    for (let i = 0; i < input.data.length; i++)
      input.data[i] = Math.max(-2.5, Math.min(2.5, (input.data[i]! - (dark + light) / 2) * gain));

    const outputs = await session.run({ x: toTensor(ort, input) });
    const map = { ...input, data: outputs[session.outputNames[0]!]!.data as Float32Array };
    const found = findRegions(map, gridAt(1));
    return {
      regions: fitToInk(
        picture,
        found.filter(({ height }) => height * scale >= LEAST_HEIGHT),
        scale,
      ),
      specks: found.filter(({ height }) => height * scale < LEAST_HEIGHT),
      barcodes: barcodes.map(({ centre, direction, width, height }) => ({
        centre: gridToPicture(fineGrid, centre),
        direction: pointOn({ centre: { x: 0, y: 0 }, direction: area.direction }, direction),
        width: width * fineGrid.step.x,
        height: height * fineGrid.step.y,
      })),
    };
  };
}
