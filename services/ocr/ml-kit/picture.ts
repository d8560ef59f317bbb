import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import { mapQuad, quadAround } from '@warehouse/core/ocr/geometry';
import type { OcrPicture, TextBox } from '@warehouse/core/ocr/types';
import type { ImageRef } from 'expo-image-manipulator';
import { asFile, releasing, render } from './images';

/** ML Kit refuses a smaller image on Android. */
const MIN_SIDE = 32;

/** Android leaves out the corners or the frame where ML Kit has none. iOS then gives an empty list. */
function toBoxes({ text, cornerPoints, frame }: TextLine): TextBox[] {
  if (cornerPoints?.length === 4) return [{ text, quad: cornerPoints }];
  if (!frame) return [];
  const centre = { x: frame.left + frame.width / 2, y: frame.top + frame.height / 2 };
  return [{ text, quad: quadAround(centre, { x: 1, y: 0 }, frame) }];
}

/** Each view is turned in its pixels, since the wrapper on iOS does not map boxes for a turned file. */
export function openPicture(image: ImageRef): OcrPicture {
  return {
    width: image.width,
    height: image.height,
    async read(view) {
      const { width, height } = view.size;
      const zoom = Math.ceil(MIN_SIDE / Math.min(width, height));
      const part = await render(image, { ...view, size: { width: zoom * width, height: zoom * height } });
      const { blocks } = await releasing(part, () => asFile(part, (uri) => TextRecognition.recognize(uri)));
      return blocks
        .flatMap(({ lines }) => lines.flatMap(toBoxes))
        .map(({ text, quad }) => ({
          text,
          quad: mapQuad(quad, ({ x, y }) => ({ x: x / zoom, y: y / zoom })),
        }));
    },
  };
}
