import type { TaskLine } from '@warehouse/core/model/line';
import type { AttentionEntry } from '@warehouse/core/wire/attention';
import assert from 'node:assert/strict';
import type { Entry } from './ledger';
import type { World } from './world';

/** Whether the server must have an entry, or must not. Undefined when either is right. */
function mustArrive({ temp, state }: World, entry: Entry): boolean | undefined {
  const { outcome, isHalfCount, withdrawn, device, uid } = entry;
  const roomy = device.disk.capacity === Infinity;
  if (isHalfCount)
    return (
      (outcome === 'saved' && !withdrawn && roomy && uid === temp.uid && state.tempIsRemoved) || undefined
    );
  // A second tab can send the first of several operations before the rest turn out not to fit.
  if (outcome === 'rejected') return device.tabs > 1 && !roomy ? undefined : false;
  return outcome === 'saved' || undefined;
}

/** Every saved confirmation reached the server once, in order, as its own member's, and with a true stamp. */
export async function checkDelivery(world: World): Promise<void> {
  const { ledger, warehouse, count } = world;
  const receipts = await warehouse.receipts();
  const lastArrivals = new Map<string, number>();

  for (const entry of ledger.entries) {
    const { device, uid, taskId, arrival, mark } = entry;
    const arrived = arrival !== undefined;
    assert.equal(arrived, mustArrive(world, entry) ?? arrived, `${mark} was ${arrived ? 'made up' : 'lost'}`);
    if (!arrival) continue;
    const refusal = ledger.refusalOf(entry);
    assert.notEqual(refusal, undefined, `${mark} of the ${device.name} was lost in a restore`);
    const stored = receipts.filter(({ operationId }) => operationId === arrival.operation.operationId);
    assert.deepEqual(
      stored.map((row) => [row.uid, row.refusal]),
      [[uid, refusal]],
    );
    const stamp = Date.parse(arrival.operation.updatedAt);
    assert.ok(
      entry.enteredAt <= stamp && stamp <= arrival.at,
      `A stamp has the wrong time of the ${device.name}`,
    );

    if (entry.undone) count('entries sent again after a restore');
    count(entry.isHalfCount ? 'half counts handed over' : `confirmations ${refusal ? 'refused' : 'applied'}`);
    if (entry.isHalfCount || device.tabs > 1) continue;
    const queue = `${device.name} ${uid} ${taskId}`;
    assert.ok(arrival.order > (lastArrivals.get(queue) ?? 0), 'Work arrived out of order');
    lastArrivals.set(queue, arrival.order);
  }
}

/** The units of each entry stand exactly once: on their line, in a conflict note or under Needs attention. */
export async function checkUnits({ ledger, warehouse, count }: World, lines: TaskLine[]): Promise<void> {
  const refused = (await warehouse.attention())
    .filter(({ settlement }) => settlement !== 'apply')
    .map(({ entry }): AttentionEntry => JSON.parse(entry))
    .filter(({ kind }) => kind === 'refused');
  const corrected = new Set(ledger.entries.map(({ arrival }) => arrival?.operation.baseOperationId));

  for (const { arrival, mark, entered, uid, lineId } of ledger.entries) {
    if (!arrival) continue;
    const { operationId } = arrival.operation;
    const isMarked = ({ capturedText }: { capturedText: string[] }): boolean => capturedText.includes(mark);
    const standing = lines.filter(isMarked);
    for (const line of standing) assert.deepEqual([line.scannedBy, line.operationId], [uid, operationId]);
    const places = [
      ...standing,
      ...lines.flatMap(({ conflicts }) => conflicts.filter(isMarked)),
      ...refused
        .filter((entry) => entry.operationId === operationId)
        .map(({ lines: [line] }) => ({ confirmedQty: line?.quantity, serials: line?.serials })),
    ].map(({ confirmedQty, serials }) => ({ confirmedQty, serials }));
    // Whoever corrects a value has seen it, and their entry stands in its place.
    if (places.length === 0 && corrected.has(operationId)) continue;
    assert.deepEqual(
      places,
      [entered],
      `${mark} on line ${lineId} stands ${places.length} times, or changed`,
    );
  }
  for (const line of lines) {
    if (line.added) count('added lines');
    line.conflicts.forEach(() => count('conflict notes'));
  }
}

/** Where one app worked on a line alone, its last confirmation stands, with no conflict. */
export function checkCorrections({ ledger }: World, lines: TaskLine[]): void {
  for (const line of lines) {
    const arrived = ledger.entries.filter(({ lineId, arrival }) => lineId === line.id && arrival);
    const last = arrived.at(-1);
    const isPlain = (entry: Entry): boolean =>
      entry.device === last?.device && entry.uid === last.uid && !entry.isHalfCount && !entry.undone;
    if (last?.device.tabs !== 1 || !arrived.every((entry) => isPlain(entry) && !ledger.refusalOf(entry)))
      continue;
    // A device hides work that it expects to be refused. If the task comes back, a line may have been entered twice.
    const enteredAfresh = arrived.filter(({ arrival }) => arrival?.operation.baseOperationId === null);
    if (enteredAfresh.length > 1 && ledger.supervised.has(line.taskId)) continue;
    assert.ok(line.capturedText.includes(last.mark), 'A correction lost to the value that it corrected');
    assert.deepEqual(line.conflicts, [], 'A device is in conflict with itself');
  }
}
