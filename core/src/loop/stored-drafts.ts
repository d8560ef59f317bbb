import { z } from 'zod';
import { codeKey } from '../model/fields';
import type { TaskDetail } from '../model/task';
import { findItem } from '../task/lookup';
import { countFrom, draftSchema, newDraft, type Draft } from './draft';

/** One task's share of the loop's memory. Devices store it, so a change to it needs an upgrade. */
const format2 = z.object({
  version: z.literal(2),
  /** The line in view, if it is this task's. */
  lineId: z.string().nullable(),
  standingAt: z.string().nullable(),
  /** The last change by an import that the operator knows of. */
  replannedAt: z.string().nullable(),
  drafts: z.record(z.string(), draftSchema),
});
export type StoredDrafts = z.infer<typeof format2>;

const format1 = z.object({
  version: z.literal(1),
  lineId: z.string(),
  standingAt: z.string().nullable(),
  drafts: z.record(
    z.string(),
    draftSchema.pick({ verified: true, scanEvents: true }).extend({
      /** The line's `operationId` when the draft began. Any other means that the line was confirmed since. */
      base: z.string().nullable(),
      /** Not kept up on a serial-tracked line. */
      quantity: z.int(),
      serials: z.array(z.string()),
      capturedText: z.array(z.string()),
    }),
  ),
});

function upgrade(task: TaskDetail, old: z.infer<typeof format1>): StoredDrafts {
  const drafts: Record<string, Draft> = {};
  for (const line of task.lines) {
    const draft = old.drafts[line.id];
    if (draft?.base !== line.operationId) continue;
    const { verified, scanEvents, serials, capturedText } = draft;
    const serialTracked = findItem(task.items, line.sku)?.serialTracked;
    const confirmedQty = serialTracked ? serials.length : draft.quantity;
    const untouched = line.status === 'pending' && confirmedQty + serials.length + capturedText.length === 0;
    const count = countFrom({ confirmedQty, serials, capturedText, lots: [], containers: [] });
    const typed = !verified.item && confirmedQty !== line.confirmedQty;
    drafts[line.id] = { ...newDraft(line), verified, scanEvents, typed, count: untouched ? null : count };
  }
  const current = drafts[old.lineId];
  const standingAt = current?.verified.location ? codeKey(current.seen.locationCode) : old.standingAt;
  return { version: 2, lineId: old.lineId, standingAt, replannedAt: null, drafts };
}

/** Reads what a device stored for a task, in any format. Null when there is nothing. */
export function readStored(task: TaskDetail, stored: unknown): StoredDrafts | null {
  if (!stored) return null;
  const old = format1.safeParse(stored).data;
  return old ? upgrade(task, old) : (format2.safeParse(stored).data ?? null);
}
