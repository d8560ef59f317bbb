import { codeKey } from '../model/fields';
import type { TaskLine } from '../model/line';
import type { TaskDetail } from '../model/task';
import type { LineEntry } from '../wire/operations';
import { invalid, type Refusal } from '../wire/refusal';
import { findItem } from './lookup';

export const REASONS = {
  short: ['damaged', 'not found', 'other'],
  over: ['extra stock', 'pack size', 'other'],
} as const;
export type Variance = keyof typeof REASONS;

/** Whether a quantity falls short of the expected one or exceeds it. A blind count does neither. */
export function varianceOf(
  { expectedQty }: Pick<TaskLine, 'expectedQty'>,
  quantity: number,
): Variance | null {
  if (expectedQty === null || quantity === expectedQty) return null;
  return quantity < expectedQty ? 'short' : 'over';
}

/** What the serial rules need to know beyond the line itself. */
export interface SerialFacts {
  serialTracked: boolean;
  /** The serials on the task's other lines. */
  otherSerials: readonly string[];
}

export function serialFacts(task: Pick<TaskDetail, 'lines' | 'items'>, line: TaskLine): SerialFacts {
  return {
    serialTracked: findItem(task.items, line.sku)?.serialTracked ?? false,
    otherSerials: task.lines.flatMap((other) => (other.id === line.id ? [] : other.serials)),
  };
}

export function duplicateRefusal(serials: readonly string[], taken: readonly string[]): Refusal | null {
  const seen = new Set(serials.length > 0 ? taken.map(codeKey) : []);
  for (const serial of serials) {
    if (seen.has(codeKey(serial))) return invalid('serials', `Serial ${serial} is already in this task`);
    seen.add(codeKey(serial));
  }
  return null;
}

/** Why an entry cannot stand on a line, or null when it can. */
export function entryRefusal(line: TaskLine, entry: LineEntry, facts: SerialFacts): Refusal | null {
  const { confirmedQty, serials } = entry;
  const duplicate = duplicateRefusal(serials, facts.otherSerials);
  if (duplicate || entry.skipped) return duplicate;
  if (facts.serialTracked && serials.length !== confirmedQty) {
    return invalid(
      'serials',
      `This item needs one serial per unit: ${serials.length} given for ${confirmedQty}`,
    );
  }
  const variance = varianceOf(line, confirmedQty);
  const [reason = ''] = (entry.exceptionReason ?? '').split(':', 1);
  if (variance && !REASONS[variance].some((known) => known === codeKey(reason))) {
    const choices = REASONS[variance].join(', ');
    return invalid(
      'exceptionReason',
      `${confirmedQty} of ${line.expectedQty} is ${variance}, so a reason is required: ${choices}`,
    );
  }
  return null;
}
