import { centredCrop } from '@warehouse/core/capture/centred-crop';
import { thumbnailSize, toThumbnail } from '@warehouse/core/ocr/steadiness';
import type { Size, View } from '@warehouse/core/ocr/types';
import type { CameraView } from 'expo-camera';
import type { ImageRef } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { liveBarcodes, stillBarcodes } from './ml-kit/barcodes';
import { deleteStrayFiles, pixelsOf, releasing, render } from './ml-kit/images';
import { openPicture } from './ml-kit/picture';
import type { Aim, OcrEngine, Photo } from './ocr-engine';
import { watchFrame } from './watch';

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

const barcodes = Platform.OS === 'ios' ? liveBarcodes() : stillBarcodes;
/** The shutter can be pressed during a glimpse, and iOS refuses a second picture until the first is done. */
const oneAtATime = pLimit(1);

async function shoot(camera: CameraView, aim: Aim): Promise<Photo & { source: ImageRef }> {
  const readBarcodes = barcodes.atShutter(aim);
  const taken = await oneAtATime(() => camera.takePictureAsync({ pictureRef: true, shutterSound: false }));
  // On iOS, a picture's size is the sensor's until it has been rendered upright.
  const upright = await releasing(taken, () => render(taken));
  const image = await releasing(upright, () => render(upright, framedView(aim, upright)));
  return {
    ...openPicture(image),
    readBarcodes: () => readBarcodes(image),
    source: image,
    release: () => image.release(),
  };
}

/** ML Kit, on phones. */
export const engine: OcrEngine = {
  load: async () => deleteStrayFiles(),
  cameraProps: barcodes.cameraProps,
  // A phone takes pictures at its full resolution already.
  tuneCamera() {},
  shoot,
  // expo-camera hands over no preview frames, so each glimpse is a silent photo.
  watch: (camera, aim) =>
    watchFrame(async () => {
      const photo = await shoot(camera, aim);
      try {
        const thumbnail = toThumbnail(await pixelsOf(photo.source, thumbnailSize(photo)));
        return { thumbnail, keep: async () => photo, discard: photo.release };
      } catch (failure) {
        photo.release();
        throw failure;
      }
    }),
};
