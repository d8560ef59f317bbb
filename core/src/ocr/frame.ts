import type { Rect, Size } from './types';

/** The whole pixels of `rect` that lie inside the picture. Never empty. */
export function clampToPicture(rect: Rect, picture: Size): Rect {
  const clamp = (value: number, low: number, high: number): number =>
    Math.min(high, Math.max(low, Math.round(value)));
  const x = clamp(rect.x, 0, picture.width - 1);
  const y = clamp(rect.y, 0, picture.height - 1);
  return {
    x,
    y,
    width: clamp(rect.x + rect.width, x + 1, picture.width) - x,
    height: clamp(rect.y + rect.height, y + 1, picture.height) - y,
  };
}

/** The part of an upright picture that showed inside `frame`, on a preview that the picture covers, centred. */
export function frameToCrop(frame: Rect, preview: Size, picture: Size): Rect {
  const scale = Math.min(picture.width / preview.width, picture.height / preview.height);
  return clampToPicture(
    {
      x: picture.width / 2 + (frame.x - preview.width / 2) * scale,
      y: picture.height / 2 + (frame.y - preview.height / 2) * scale,
      width: frame.width * scale,
      height: frame.height * scale,
    },
    picture,
  );
}
