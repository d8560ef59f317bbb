import { doubtCutOff } from '@warehouse/core/capture/cut-off';
import { lineRequest } from '@warehouse/core/capture/read-context';
import type { LineView } from '@warehouse/core/loop/line-view';
import type { LineField, LineReading } from '@warehouse/core/ocr/types';
import type { Photo } from '@/services/ocr/ocr-engine';

export async function readField(photo: Photo, view: LineView, field: LineField): Promise<LineReading | null> {
  const reading = await photo.readLine(lineRequest(view, field));
  return reading && doubtCutOff(reading, reading.quad, photo);
}
