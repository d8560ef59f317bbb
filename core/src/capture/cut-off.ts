import { heightOf } from '../ocr/geometry';
import type { LabelLine } from '../ocr/page/types';
import type { Point, Quad, Reading, Size } from '../ocr/types';

/** A gap between two characters can be this wide, as a share of the text's height. */
const GAP = 0.2;

function isAtEdge(top: Point, bottom: Point, quad: Quad, picture: Size): boolean {
  const x = (top.x + bottom.x) / 2;
  const y = (top.y + bottom.y) / 2;
  return Math.min(x, y, picture.width - x, picture.height - y) < GAP * heightOf(quad);
}

/** Text that runs up to the frame may go on outside it, and the start of SKU-10 reads as a clear SKU-1. */
export function doubtCutOff<Value extends Reading>(
  reading: Value,
  quad: Quad,
  picture: Size,
  captioned = false,
): Value {
  const ends = [
    ...(!captioned && isAtEdge(quad[0], quad[3], quad, picture) ? [0] : []),
    ...(isAtEdge(quad[1], quad[2], quad, picture) ? [reading.text.length - 1] : []),
  ];
  if (ends.length === 0) return reading;
  return { ...reading, confident: false, doubtful: [...new Set([...reading.doubtful, ...ends])] };
}

export function doubtCutOffLine(line: LabelLine, picture: Size): LabelLine {
  const values = line.values.map((value) => doubtCutOff(value, line.quad, picture, value.text !== line.text));
  return { ...line, values };
}
