import { deepEqual } from 'fast-equals';
import { z } from 'zod';
import { isFinished, type TaskLine } from '../model/line';
import { formatCaptured, parseCaptured } from '../task/captured-text';
import { parseReason } from '../task/line-rules';
import { capturedBeyondLots, unitsInLots } from '../task/lots';
import { scanEventSchema, type LineEntry } from '../wire/operations';
import { agrees, isMarked, lotMarkOf, lotMarkSchema, totalsOf, unitsSchema } from './tally';
import type { LotMark, Tally } from './tally';

const countSchema = z.object({
  tally: z.array(unitsSchema),
  /** Entries of the form `field:value`, apart from the tally's lots. */
  capturedText: z.array(z.string()),
  /** A lot that was given before its units. It goes to each unit that is counted with none of its own. */
  nextLot: lotMarkSchema,
  /** The bin that took the stock because the list's destination was full. */
  destinationCode: z.string().nullable(),
});
export type Count = z.infer<typeof countSchema>;

/** What has been scanned and counted on a line, and not yet confirmed. Devices store it. */
export const draftSchema = z.object({
  /** The line as the operator saw it, to tell them what an import has changed or removed since. */
  seen: z.object({
    taskId: z.string(),
    sku: z.string(),
    locationCode: z.string(),
    expectedQty: z.int().nullable(),
  }),
  verified: z.object({ location: z.boolean(), item: z.boolean(), destination: z.boolean() }),
  /** Null until something is entered. Until then the line's own values show, whoever changes them. */
  count: countSchema.nullable(),
  /** The quantity was given before the item was verified, so the scan that verifies it adds nothing. */
  typed: z.boolean(),
  /** The destination is full, so any other location is due. */
  binFull: z.boolean(),
  /** A reason holds only for the quantity that it was given for. */
  reason: z.object({ text: z.string(), quantity: z.int() }).nullable(),
  /** The note for a reason, kept from its first letter on. */
  note: z.string(),
  scanEvents: z.array(scanEventSchema),
});
export type Draft = z.infer<typeof draftSchema>;

type Entered = Pick<TaskLine, 'confirmedQty' | 'serials' | 'lots' | 'containers' | 'capturedText'>;

/** A line does not keep the order of its scans, so serials are dealt out to the lots in the order of both. */
function tallyFrom({ confirmedQty, serials, lots, containers }: Entered): Tally {
  const runs = [...lots, { lot: '', expiry: null, quantity: confirmedQty - unitsInLots(lots) }];
  let dealt = 0;
  const units = runs.flatMap((run): Tally => {
    const own = serials.slice(dealt, (dealt += run.quantity));
    const rest = run.quantity > own.length ? [{ quantity: run.quantity - own.length }] : [];
    const parts = [...own.map((serial) => ({ quantity: 1, serial })), ...rest];
    return parts.map((part) => ({ ...part, ...lotMarkOf(run) }));
  });
  return [...containers.map((container) => ({ quantity: 0, container })), ...units];
}

/**
 * What stands on a line, as a count to go on from. Format 1 kept lots only as text, and let serials outnumber
 * the units. A single such lot is the lot of every unit. What fits no unit stays as text.
 */
export function countFrom(entered: Entered): Count {
  const { confirmedQty: quantity, serials, lots } = entered;
  const text = capturedBeyondLots(entered);
  const [only, ...others] = text.map(parseCaptured).filter(({ field }) => field === 'lot');
  if (only?.value && others.length === 0 && lots.length === 0 && quantity > 0) {
    return countFrom({ ...entered, lots: [{ lot: only.value, expiry: null, quantity }] });
  }
  const surplus = serials.slice(quantity).map((value) => formatCaptured({ field: 'serial', value }));
  const capturedText = [...text, ...surplus];
  return { tally: tallyFrom(entered), capturedText, nextLot: {}, destinationCode: null };
}

/** A skipped line keeps its count, but is verified again. A finished one stays verified. */
export function newDraft(line: TaskLine): Draft {
  const { taskId, sku, locationCode, expectedQty, confirmedQty: quantity, exceptionReason: text } = line;
  const moved = isFinished(line) && quantity > 0;
  return {
    seen: { taskId, sku, locationCode, expectedQty },
    verified: { location: isFinished(line), item: moved, destination: moved },
    count: null,
    typed: false,
    binFull: false,
    reason: text && line.status !== 'pending' ? { text, quantity } : null,
    note: parseReason(text).note,
    scanEvents: [],
  };
}

/** A lot that was entered, and that no unit has yet. */
export function unusedLot({ tally, nextLot }: Count): LotMark | null {
  const used = tally.some((units) => units.quantity > 0 && isMarked(units) && agrees(units, nextLot));
  return isMarked(nextLot) && !used ? nextLot : null;
}

/** A count as it is confirmed. */
export function entryOf(count: Count): Omit<LineEntry, 'exceptionReason' | 'scanEvents' | 'skipped'> {
  const { quantity, ...totals } = totalsOf(count.tally);
  const waiting = Object.entries(unusedLot(count) ?? {}).map(([field, value]) => ({ field, value }));
  const capturedText = [...count.capturedText, ...waiting.map(formatCaptured)];
  return { confirmedQty: quantity, ...totals, capturedText, destinationCode: count.destinationCode };
}

/** Whether a draft holds something that its line does not: a half count, or a correction. */
export function isUnconfirmed(line: TaskLine, draft: Draft | undefined): boolean {
  if (!draft?.count) return false;
  // Nothing else tells a blind line that was counted as 0 from one that nobody has looked at.
  if (line.expectedQty === null && line.status === 'pending') return true;
  return !deepEqual(entryOf(draft.count), entryOf(countFrom(line)));
}
