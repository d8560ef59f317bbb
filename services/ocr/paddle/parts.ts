import { partOf, quadAround } from '@warehouse/core/ocr/geometry';
import type { TextBox } from '@warehouse/core/ocr/types';
import type { Plane } from '../pixels/plane';
import { decodeFrames, holdsCharacter, rowsOf } from './ctc';
import type { Region } from './areas';
import { FRAME_WIDTH, inkedSpans, stripLength } from './strip';

/** These three are in heights of the region. One space of a monospaced face can be 0.9 wide. */
const COLUMN_GAP = 1.05;
const ROOM = 0.17;
/** Ink that is further than this from the outermost character is something else, such as the label's edge. */
const REACH = 0.6;

/** A line that was read from a strip, parted at its wide gaps. Each part's box fits its characters. */
export function partsOf(region: Region, strip: Plane, { width, height, data }: Plane): TextBox[] {
  const length = stripLength(region);
  const unit = (strip.width * region.height) / length;
  const spans = inkedSpans(strip, COLUMN_GAP * unit);
  const quad = quadAround(region.centre, region.direction, region);
  const shareAt = (column: number): number =>
    Math.max(0, Math.min(1, 0.5 + ((column / strip.width - 0.5) * length) / region.width));
  const borders = [
    0,
    ...spans.slice(1).map(([from], at) => Math.round((spans[at]![1] + from) / 2 / FRAME_WIDTH)),
    height,
  ];
  return spans.flatMap(([from, to], at) => {
    const [first, end] = [borders[at]!, borders[at + 1]!];
    const frames = { width, height: end - first, data: data.subarray(first * width, end * width) };
    const columns = rowsOf(frames).flatMap((frame, index) =>
      holdsCharacter(frame) ? (first + index + 0.5) * FRAME_WIDTH : [],
    );
    if (columns.length === 0) return [];
    const left = Math.max(from - ROOM * unit, columns[0]! - REACH * unit);
    const right = Math.min(to + ROOM * unit, columns.at(-1)! + REACH * unit);
    return { ...decodeFrames(frames), quad: partOf(quad, shareAt(left), shareAt(right)) };
  });
}
