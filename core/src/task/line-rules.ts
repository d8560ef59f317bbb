import { codeKey } from '../model/fields';
import type { TaskLine } from '../model/line';
import type { TaskDetail } from '../model/task';
import type { LineEntry } from '../wire/operations';
import { invalid, type Refusal } from '../wire/refusal';
import { findItem } from './lookup';
import { unitsInLots } from './lots';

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

/** The longest note that still fits a reason, with its words and the figures of damage. */
export const MAX_NOTE_LENGTH = 450;

export interface Reason {
  /** One of `REASONS`. */
  words: string;
  note?: string;
  /** On receiving, the units that arrived damaged. They are not part of the confirmed quantity. */
  damaged?: number;
}

/**
 * `not found`, `other: wet carton`, or `damaged: 8 damaged, 4 missing (crushed)`.
 * `shortBy` is the expected quantity less the confirmed one: what is not damaged of it is missing.
 */
export function formatReason({ words, note = '', damaged = 0 }: Reason, shortBy: number = 0): string {
  const remark = note.trim();
  if (damaged === 0) return remark ? `${words}: ${remark}` : words;
  const missing = shortBy > damaged ? `, ${shortBy - damaged} missing` : '';
  return `${words}: ${damaged} damaged${missing}${remark ? ` (${remark})` : ''}`;
}

export function parseReason(reason: string | null): Required<Reason> {
  const [words = '', ...rest] = (reason ?? '').split(':');
  const note = rest.join(':').trim();
  const damage =
    codeKey(words) !== 'damaged' ? null : /^(\d+) damaged(?:, \d+ missing)?(?: \((.*)\))?$/s.exec(note);
  return {
    words: codeKey(words),
    note: damage ? (damage[2] ?? '') : note,
    damaged: Number(damage?.[1] ?? 0),
  };
}

/** The reason that needs no asking: stock on a line that the list did not have is extra stock. */
export function impliedReason({
  added,
  splitFromId,
}: Pick<TaskLine, 'added' | 'splitFromId'>): string | null {
  return added && splitFromId === null ? 'extra stock' : null;
}

/** What the serial rules need to know beyond the line itself. */
export interface SerialFacts {
  serialTracked: boolean;
  /** The serials on the task's other lines, or at least those of them that the entry repeats. */
  otherSerials: readonly string[];
}

export function serialFacts(task: Pick<TaskDetail, 'lines' | 'items'>, line: TaskLine): SerialFacts {
  return {
    serialTracked: findItem(task.items, line.sku)?.serialTracked ?? false,
    // Gathered only when read, since most entries have no serials.
    get otherSerials() {
      return task.lines.flatMap((other) => (other.id === line.id ? [] : other.serials));
    },
  };
}

export function duplicateRefusal(serials: readonly string[], taken: readonly string[]): Refusal | null {
  const seen = new Set(taken.map(codeKey));
  for (const serial of serials) {
    if (seen.has(codeKey(serial))) return invalid('serials', `Serial ${serial} is already in this task`);
    seen.add(codeKey(serial));
  }
  return null;
}

type CheckedEntry = Pick<LineEntry, 'confirmedQty' | 'exceptionReason' | 'serials' | 'lots' | 'skipped'>;

/** A short or an over needs a reason of its own kind. */
export function reasonRefusal(
  line: TaskLine,
  { confirmedQty, exceptionReason, skipped }: CheckedEntry,
): Refusal | null {
  const variance = skipped ? null : varianceOf(line, confirmedQty);
  if (!variance) return null;
  const { words } = parseReason(exceptionReason || impliedReason(line));
  if (REASONS[variance].some((known) => known === words)) return null;
  const choices = REASONS[variance].join(', ');
  return invalid(
    'exceptionReason',
    `${confirmedQty} of ${line.expectedQty} is ${variance}, so a reason is required: ${choices}`,
  );
}

/** Why an entry cannot stand on a line, or null when it can. */
export function entryRefusal(line: TaskLine, entry: CheckedEntry, facts: SerialFacts): Refusal | null {
  const { confirmedQty, serials } = entry;
  const duplicate = serials.length > 0 && duplicateRefusal(serials, facts.otherSerials);
  if (duplicate) return duplicate;
  const inLots = unitsInLots(entry.lots);
  if (inLots > confirmedQty) {
    return invalid('lots', `The lots add up to ${inLots}, but the quantity is ${confirmedQty}`);
  }
  if (entry.skipped) return null;
  if (facts.serialTracked && serials.length !== confirmedQty) {
    return invalid(
      'serials',
      `This item needs one serial per unit: ${serials.length} given for ${confirmedQty}`,
    );
  }
  return reasonRefusal(line, entry);
}
