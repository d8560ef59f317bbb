import {
  centreOf,
  directionOf,
  distance,
  heightOf,
  lengthOf,
  mapQuad,
  pictureToView,
} from '@warehouse/core/ocr/geometry';
import type { OcrPicture, Quad, RgbaPixels, TextBox, View } from '@warehouse/core/ocr/types';
import { createPyramid } from '../pixels/pyramid';
import { createDetector } from './detector';
import type { ModelBytes, Ort } from './model-files';
import { createRegionReader, type Read, type ReadRegion } from './region-reader';
import type { Region } from './areas';
import { search } from './search';

export interface PaddleEngine {
  open(pixels: RgbaPixels): OcrPicture;
}

/** The region of a box that was read before. A box does not tell how its line curves, so that is looked up. */
function regionOf(quad: Quad, earlier: Region[]): Region {
  const [centre, height] = [centreOf(quad), heightOf(quad)];
  const sag = earlier.find((region) => distance(region.centre, centre) < height / 2)?.sag ?? 0;
  return { centre, direction: directionOf(quad), width: lengthOf(quad), height, sag };
}

function toBoxes({ parts }: ReadRegion, view: View): TextBox[] {
  return parts.map((part) => ({ ...part, quad: mapQuad(part.quad, (point) => pictureToView(point, view)) }));
}

/** PP-OCRv4 on any build of onnxruntime-web. It touches no platform API, so the web worker and Node share it. */
export async function createPaddleEngine(ort: Ort, models: ModelBytes): Promise<PaddleEngine> {
  const detect = await createDetector(ort, models.detection);
  const reader = await createRegionReader(ort, models);

  return {
    open(pixels) {
      const picture = createPyramid(pixels);
      const earlier: Region[] = [];
      return {
        width: pixels.width,
        height: pixels.height,
        readsAnyTurn: true,
        async read(view) {
          const { crop, size, known } = view;
          const widening = size.width / crop.width / (size.height / crop.height);
          const read: Read = (region, room = 1) =>
            reader(picture, region, room * widening ** (region.direction.x ** 2 - region.direction.y ** 2));
          const lines = known
            ? [await read(regionOf(known, earlier))]
            : await search(detect, picture, view, read);
          earlier.push(...lines.map(({ region }) => region));
          return lines.flatMap((line) => toBoxes(line, view));
        },
      };
    },
  };
}
