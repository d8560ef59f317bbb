import { frameToCrop } from '../ocr/frame';
import type { Rect, Size } from '../ocr/types';

/** The part of a picture that showed inside a frame in the middle of the preview. */
export function centredCrop(frame: Size, preview: Size, picture: Size): Rect {
  const corner = { x: (preview.width - frame.width) / 2, y: (preview.height - frame.height) / 2 };
  return frameToCrop({ ...corner, ...frame }, preview, picture);
}
