import type { Slot } from '@warehouse/core/ocr/types';
import type { Plane } from '../pixels/plane';

/** No character, then printable ASCII. Warehouse codes use nothing else. */
export const ALPHABET = ['', ...Array.from({ length: 95 }, (_, i) => String.fromCharCode(32 + i))];

const NEGLIGIBLE = 2e-4;

export function rowsOf({ width, height, data }: Plane): Float32Array[] {
  return Array.from({ length: height }, (_, row) => data.subarray(row * width, (row + 1) * width));
}

/** False for a frame that most likely holds nothing, or a space. */
export const holdsCharacter = (frame: Float32Array): boolean => frame[0]! + frame[1]! < 0.5;

function toSlot(frame: Float32Array, explained: readonly (number | undefined)[]): Slot {
  const slot: Record<string, number> = {};
  frame.forEach((probability, index) => {
    const character = explained.includes(index) ? '' : ALPHABET[index]!;
    if (probability > NEGLIGIBLE) slot[character] = (slot[character] ?? 0) + probability;
  });
  return slot;
}

/** Turns one row of probabilities a frame into one slot a character, plus slots where one may have been missed. */
export function decodeFrames(probabilities: Plane): { text: string; slots: Slot[] } {
  const frames = rowsOf(probabilities);
  const path = frames.map((frame) => frame.reduce((best, value, i) => (value > frame[best]! ? i : best), 0));
  const slots: Slot[] = [];
  let text = '';
  for (let start = 0, end = 1; start < path.length; start = end++) {
    const winner = path[start]!;
    while (winner !== 0 && path[end] === winner) end++;
    const peak = frames.slice(start, end).reduce((a, b) => (b[winner]! > a[winner]! ? b : a));
    // A neighbour's character that spills into this frame is not a second one.
    const slot = toSlot(peak, [path[start - 1], path[end]]);
    if ((slot[''] ?? 0) < 0.997) slots.push(slot);
    text += ALPHABET[winner];

    // Three frames in a row may be a doubled character whose gap was missed.
    const gap = Math.max(0, ...frames.slice(start + 1, end - 1).map((frame) => frame[0]!));
    if (gap > 0.003) slots.push({ '': 1 - gap, [ALPHABET[winner]!]: gap });
  }
  return { text, slots };
}
