import { readLabel } from './read-label';
import type { LineRequest, OcrPicture, Reading } from './types';

/** Reads the one value that the operator framed. Null means that nothing was readable. */
export async function readLine(picture: OcrPicture, request: LineRequest): Promise<Reading | null> {
  const [line] = await readLabel(picture, request);
  return line?.values[0] ?? null;
}
