import type { RgbaPixels, Size, View } from '@warehouse/core/ocr/types';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

/** Frees a native object after the work. A picture takes some 50 MB, too much to leave to the collector. */
export async function releasing<T>(held: { release(): void }, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } finally {
    held.release();
  }
}

/** An upright copy in memory, of the whole source or of one view. */
export function render(source: Source, view?: Omit<View, 'subject'>): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  return releasing(context, () => {
    if (view) {
      const { crop, size, turn } = view;
      context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
      if (size.width !== crop.width || size.height !== crop.height)
        context.resize({ width: size.width, height: size.height });
      if (turn !== 0) context.rotate(turn);
    }
    return context.renderAsync();
  });
}

/** ML Kit's wrapper takes only files, so an image is one for as long as the work lasts. */
export async function asFile<T>(image: ImageRef, work: (uri: string) => Promise<T>): Promise<T> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
  try {
    return await work(uri);
  } finally {
    const file = new File(uri);
    if (file.exists) file.delete();
  }
}

/** A small copy of an image. No Expo module hands over pixels, so they are decoded from a JPEG. */
export async function pixelsOf(image: ImageRef, size: Size): Promise<RgbaPixels> {
  const crop = { x: 0, y: 0, width: image.width, height: image.height };
  const small = await render(image, { crop, size, turn: 0 });
  const jpeg = await releasing(small, () => asFile(small, (uri) => new File(uri).bytes()));
  return decode(jpeg, { useTArray: true });
}

/** A file stays behind if the app is killed in the middle of a read. */
export function deleteStrayFiles(): void {
  const folder = new Directory(Paths.cache, 'ImageManipulator');
  if (folder.exists) folder.delete();
}
