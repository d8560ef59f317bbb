import { z } from 'zod';
import { codeKey } from '../model/fields';
import { isFinished, type TaskLine } from '../model/line';
import type { TaskDetail } from '../model/task';
import { scanEventSchema } from '../wire/operations';

/** What has been scanned and counted on a line, and not yet confirmed. */
const draftSchema = z.object({
  /** The line's `operationId` when the draft began. A draft ends when the line is confirmed, by anyone. */
  base: z.string().nullable(),
  verified: z.object({ location: z.boolean(), item: z.boolean(), destination: z.boolean() }),
  quantity: z.int(),
  serials: z.array(z.string()),
  capturedText: z.array(z.string()),
  scanEvents: z.array(scanEventSchema),
});
export type Draft = z.infer<typeof draftSchema>;

/** The loop's whole memory of a task. Devices store it, so a change to it needs a migration. */
const loopStateSchema = z.object({
  version: z.literal(1),
  lineId: z.string(),
  drafts: z.record(z.string(), draftSchema),
  /** The location that the line before verified. */
  standingAt: z.string().nullable(),
});
export type LoopState = z.infer<typeof loopStateSchema>;

/**
 * What a line waits for:
 * - `location`: the operator walks to the bin and scans its label.
 * - `item`: they scan the goods, which counts the first unit.
 * - `quantity` or `serial`: they count on, by scan, stepper or serial number, and confirm.
 * - `destination`: on a put away, they scan the bin that the goods went into. Items still count.
 * - `finished`: the line is done, short or over, and can be edited.
 */
export type Step = 'location' | 'item' | 'quantity' | 'serial' | 'destination' | 'finished';

export function storedDraft(state: LoopState, line: TaskLine): Draft | undefined {
  const draft = state.drafts[line.id];
  return draft?.base === line.operationId ? draft : undefined;
}

/** A skipped line keeps its count, but is verified again. A finished one stays verified. */
export function draftOf(state: LoopState, line: TaskLine): Draft {
  const moved = isFinished(line) && line.confirmedQty > 0;
  const draft = storedDraft(state, line) ?? {
    base: line.operationId,
    verified: { location: isFinished(line), item: moved, destination: moved },
    quantity: line.confirmedQty,
    serials: line.serials,
    capturedText: line.capturedText,
    scanEvents: [],
  };
  const passedOver = !line.locationCode || state.standingAt === codeKey(line.locationCode);
  return passedOver ? { ...draft, verified: { ...draft.verified, location: true } } : draft;
}

/** The next line to work: onward in working order, then any that were passed, and skipped ones last. */
export function nextLine({ lines }: TaskDetail, afterId?: string): TaskLine | undefined {
  const index = lines.findIndex(({ id }) => id === afterId);
  const others = [...lines.slice(index + 1), ...lines.slice(0, Math.max(0, index))];
  return others.find(({ status }) => status === 'pending') ?? others.find((line) => !isFinished(line));
}

/** Takes up a task where it was left, or at the line that was asked for. `stored` may be anything. */
export function resumeLoop(task: TaskDetail, stored: unknown, lineId?: string): LoopState {
  const state = loopStateSchema.safeParse(stored).data ?? {
    version: 1,
    lineId: '',
    drafts: {},
    standingAt: null,
  };
  const left = task.lines.find(({ id }) => id === state.lineId);
  const unfinished =
    left && (!isFinished(left) || storedDraft(state, left)) ? left : nextLine(task, left?.id);
  return { ...state, lineId: lineId ?? (unfinished ?? task.lines[0])?.id ?? '' };
}
