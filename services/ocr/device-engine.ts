import { centredCrop } from '@warehouse/core/capture/centred-crop';
import { readLabel } from '@warehouse/core/ocr/read-label';
import { readLine } from '@warehouse/core/ocr/read-line';
import type { Size, View } from '@warehouse/core/ocr/types';
import { deleteStrayFiles, releasing, render } from './ml-kit/images';
import { openPicture } from './ml-kit/picture';
import type { Aim, OcrEngine } from './ocr-engine';

const isWide = ({ width, height }: Size): boolean => width > height;
const turned = ({ width, height }: Size): Size => ({ width: height, height: width });

/** Android turns a picture by gravity, though the screen stays upright. A slim frame is turned back. */
function framedView({ frame, preview }: Aim, picture: Size): Omit<View, 'subject'> {
  const sideways = isWide(picture) !== isWide(preview);
  const crop = sideways
    ? centredCrop(turned(frame), turned(preview), picture)
    : centredCrop(frame, preview, picture);
  return { crop, size: crop, turn: sideways && crop.height > 2 * crop.width ? 90 : 0 };
}

/** ML Kit, on phones. */
export const engine: OcrEngine = {
  load: async () => deleteStrayFiles(),
  // A phone takes pictures at its full resolution already.
  tuneCamera() {},
  async shoot(camera, aim) {
    const taken = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
    // On iOS, a picture's size is the sensor's until it has been rendered upright.
    const upright = await releasing(taken, () => render(taken));
    const image = await releasing(upright, () => render(upright, framedView(aim, upright)));
    const picture = openPicture(image);
    return {
      width: picture.width,
      height: picture.height,
      source: image,
      readLine: (request) => readLine(picture, request),
      readLabel: (request) => readLabel(picture, request),
      release: () => image.release(),
    };
  },
};
