import type { Location, LocationInput, Position } from '../model/catalogue';
import type { TaskLine } from '../model/line';
import type { TaskType } from '../model/task';
import { findLocation } from './lookup';

const natural = new Intl.Collator('en', { numeric: true, sensitivity: 'accent' });

export function hasPosition({ zoneOrder, aisle, bay, level }: Position): boolean {
  return zoneOrder !== null || aisle !== null || bay !== null || level !== null;
}

/** Up the odd aisles and down the even ones. Locations with no position follow, by code, then unknown ones. */
export function compareWalk(a: LocationInput | undefined, b: LocationInput | undefined): number {
  if (a === b) return 0;
  if (!a || !b) return a ? -1 : 1;
  const by = (part: keyof Position): number => (a[part] ?? 0) - (b[part] ?? 0);
  return (
    Number(hasPosition(b)) - Number(hasPosition(a)) ||
    by('zoneOrder') ||
    by('aisle') ||
    by('bay') * ((a.aisle ?? 0) % 2 === 0 ? -1 : 1) ||
    by('level') ||
    natural.compare(a.code, b.code)
  );
}

/** Skipped lines go last, in the order in which they were skipped. */
function skippedAt(line: TaskLine): number {
  return line.status === 'skipped' ? Date.parse(line.updatedAt) : 0;
}

/** The order in which an operator meets the lines: walking order for picking, else line order. */
export function workingOrder(
  type: TaskType,
  lines: readonly TaskLine[],
  locations: readonly Location[],
): TaskLine[] {
  return lines
    .map((line) => ({
      line,
      skipped: skippedAt(line),
      stop: type === 'picking' ? findLocation(locations, line.locationCode) : undefined,
    }))
    .sort((a, b) => a.skipped - b.skipped || compareWalk(a.stop, b.stop) || a.line.lineNo - b.line.lineNo)
    .map(({ line }) => line);
}
