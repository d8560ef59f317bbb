import type { TaskDetail } from '@warehouse/core/model/task';
import assert from 'node:assert/strict';
import { headerOf } from '@/services/work/task-merging';
import type { App } from './app';
import type { Entry } from './ledger';
import type { World } from './world';

function entriesOf({ ledger }: World, { device, session }: App): Entry[] {
  return ledger.entries.filter((entry) => entry.device === device && entry.uid === session?.member.uid);
}

/**
 * Holds at every moment: a line whose confirmation has left the queue never shows as pending again, which
 * would have it picked twice. A second tab hears of changes a moment later, so it is not held to this.
 */
export function checkNothingReverts(world: World, app: App): void {
  const work = app.session?.work;
  if (!work || app.device.tabs > 1) return;
  const queued = new Set(work.getChanges().map(({ operation }) => operation.operationId));
  for (const { arrival, taskId, lineId } of entriesOf(world, app)) {
    if (arrival?.refusal !== null || queued.has(arrival.operationId)) continue;
    const status: string | undefined = work.getTask(taskId)?.lines.find(({ id }) => id === lineId)?.status;
    assert.notEqual(status, 'pending', `A confirmed line is pending again on the ${app.device.name}`);
  }
}

/** At rest, a device has nothing waiting, shows what was refused, and has the server's tasks. */
export function checkDevice(world: World, app: App, tasks: TaskDetail[]): void {
  const { work } = app.session!;
  const where = `on the ${app.device.name}`;
  assert.equal(work.getStatus().waiting, 0, `Work still waits ${where}`);
  assert.ok(work.getStatus().online, `The status is offline ${where}`);

  const shown = new Map(work.getChanges().map((change) => [change.operation.operationId, change]));
  const own = entriesOf(world, app);
  for (const entry of world.ledger.entries) {
    if (!entry.arrival || world.ledger.dismissed.has(entry.arrival.operationId)) continue;
    const { operationId, refusal } = entry.arrival;
    const change = shown.get(operationId);
    const seen =
      change?.operation.kind === 'confirm' ? [change.refusal, change.operation.confirmedQty] : null;
    const due = refusal !== null && own.includes(entry) ? [refusal, entry.entered.confirmedQty] : null;
    assert.deepEqual(seen, due, `The wrong work is set aside ${where}`);
  }

  const listed = work.getList({}).tasks;
  for (const task of tasks) {
    assert.deepEqual(
      listed.find(({ id }) => id === task.id),
      headerOf(task),
      `The list differs ${where}`,
    );
    assert.deepEqual(work.getTask(task.id), task, `Task ${task.reference} differs ${where}`);
  }
}

/** Every saved confirmation reached the server once, in order, as its own member's, and with a true stamp. */
export async function checkDelivery({ ledger, warehouse, members, startedAt, count }: World): Promise<void> {
  const receipts = (await warehouse.receipts(members)).filter(({ kind }) => kind === 'confirm');
  const places = receipts.map(({ scanEvents }) => Number(JSON.parse(scanEvents)[0].value));
  const lastArrivals = new Map<string, number>();

  ledger.entries.forEach(({ device, uid, taskId, outcome, arrival }, place) => {
    if (outcome !== 'unanswered')
      assert.equal(arrival !== undefined, outcome === 'saved', `Work was lost or made up`);
    const stored = receipts
      .filter((_, index) => places[index] === place)
      .map((row) => [row.uid, row.refusal]);
    assert.deepEqual(stored, arrival ? [[uid, arrival.refusal]] : [], 'The server stored something else');
    if (!arrival) return;
    count(arrival.refusal === null ? 'confirmations applied' : 'confirmations set aside');

    const queue = `${device.name} ${uid} ${taskId}`;
    if (device.tabs === 1)
      assert.ok(arrival.order > (lastArrivals.get(queue) ?? 0), 'Work arrived out of order');
    lastArrivals.set(queue, arrival.order);
    const stampError = Math.abs(Date.parse(arrival.updatedAt) - startedAt);
    assert.ok(
      stampError <= 1_000 + 2 * (Date.now() - startedAt),
      `A stamp has the wrong time of the ${device.name}`,
    );
  });
}

/** Each line holds a value that was confirmed: the last one, with no conflict, where one app worked alone. */
export function checkLines({ ledger, count }: World, tasks: TaskDetail[]): void {
  for (const line of tasks.flatMap(({ lines }) => lines)) {
    const arrived = ledger.entries.filter(({ lineId, arrival }) => lineId === line.id && arrival);
    const applied = arrived.filter(({ arrival }) => arrival?.refusal === null);
    const standing = applied.find(({ arrival }) => arrival?.operationId === line.operationId);
    if (!standing) {
      assert.deepEqual([line.status, applied.length], ['pending', 0], 'A line lost its confirmation');
      continue;
    }
    const { entered, uid, device } = standing;
    assert.deepEqual(
      [line.confirmedQty, line.serials, line.scannedBy],
      [entered.confirmedQty, entered.serials, uid],
    );
    line.conflicts.forEach(() => count('conflict notes'));

    const alone = device.tabs === 1 && arrived.every((entry) => entry.device === device && entry.uid === uid);
    if (!alone || applied.length < arrived.length) continue;
    assert.ok(standing === applied.at(-1), 'A correction lost to the value that it corrected');
    assert.deepEqual(line.conflicts, [], 'A device is in conflict with itself');
  }
}
