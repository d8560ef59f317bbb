import type { TaskLine } from '../model/line';
import { duplicateRefusal } from '../task/line-rules';
import type { Refusal } from '../wire/refusal';
import type { LineView } from './line-view';
import { linesOfItem } from './walk';

// Serials and pallet numbers count once. Half-counted lines count when looking for them.

function valuesOn({ state }: LineView, line: TaskLine, field: 'serial' | 'container'): string[] {
  const tally = state.drafts[line.id]?.count?.tally;
  return tally ? tally.flatMap((units) => units[field] ?? []) : line[`${field}s`];
}

/** One unit cannot be in two orders either, so a walk's other tasks count too. */
export function repeatedSerial(view: LineView, serials: readonly string[]): Refusal | null {
  if (serials.length === 0) return null;
  const taken = view.walk.lines.flatMap((line) => valuesOn(view, line, 'serial'));
  return duplicateRefusal(serials, taken);
}

export function isSerialTaken(view: LineView, serial: string): boolean {
  return repeatedSerial(view, [serial]) !== null;
}

export function serialsOfItem(view: LineView): string[] {
  const lines = linesOfItem(view.walk, view.task.client, view.line.sku);
  return lines.flatMap((line) => valuesOn(view, line, 'serial'));
}

export function lineWithContainer(view: LineView, container: string): TaskLine | undefined {
  return view.task.lines.find((line) => valuesOn(view, line, 'container').includes(container));
}

export function isContainerCounted(view: LineView, container: string): boolean {
  return lineWithContainer(view, container) !== undefined;
}
