import type { LabelLine, LabelRequest, OcrPicture } from './types';

/** Reads every line of a label. An empty list means that nothing was readable. */
export async function readLabel(picture: OcrPicture, request: LabelRequest = {}): Promise<LabelLine[]> {
  const crop = request.crop ?? { x: 0, y: 0, width: picture.width, height: picture.height };
  const boxes = await picture.read({ crop, size: crop, turn: 0, subject: 'label' });
  const unchecked = { confident: false, doubtful: [], alternatives: [], vouchedBy: null, nearMatch: null };
  return boxes.map(({ text, quad }) => ({
    text,
    quad: quad.map(({ x, y }) => ({ x: x + crop.x, y: y + crop.y })) as unknown as LabelLine['quad'],
    values: [{ ...unchecked, text, field: null, sure: false }],
  }));
}
