import { codeKey } from '../model/fields';
import type { Lot, TaskLine } from '../model/line';
import { formatCaptured } from './captured-text';

type Lotted = Pick<TaskLine, 'lots' | 'capturedText'>;

export function unitsInLots(lots: readonly Lot[]): number {
  return lots.reduce((sum, { quantity }) => sum + quantity, 0);
}

/** One entry for each lot and expiry, in the order first met. Entries that say nothing are left out. */
export function mergeLots(lots: readonly Lot[]): Lot[] {
  const merged = new Map<string, Lot>();
  for (const entry of lots) {
    if (entry.quantity === 0 || (!entry.lot && !entry.expiry)) continue;
    const key = `${entry.expiry} ${codeKey(entry.lot)}`;
    const earlier = merged.get(key);
    merged.set(key, earlier ? { ...earlier, quantity: earlier.quantity + entry.quantity } : entry);
  }
  return [...merged.values()];
}

function capturedLots(lots: readonly Lot[]): string[] {
  return lots.flatMap(({ lot }) => (lot ? formatCaptured({ field: 'lot', value: lot }) : []));
}

/** The captured text as it is stored, with an entry for each lot. */
export function capturedWithLots({ lots, capturedText }: Lotted): string[] {
  return lots.length === 0 ? capturedText : [...new Set([...capturedText, ...capturedLots(lots)])];
}

/** The captured text that `lots` does not already tell. A lot with no known quantity stands only here. */
export function capturedBeyondLots({ lots, capturedText }: Lotted): string[] {
  const told = new Set(capturedLots(lots));
  return capturedText.filter((entry) => !told.has(entry));
}
