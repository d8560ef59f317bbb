import type { TaskDetail } from '@warehouse/core/model/task';
import { workRefusal } from '@warehouse/core/task/task-state';
import assert from 'node:assert/strict';
import { headerOf } from '@/services/work/cache/task-merging';
import type { App } from './app';
import type { Entry } from './ledger';
import type { World } from './world';

function entriesOf({ ledger }: World, { device, session }: App): Entry[] {
  return ledger.entries.filter((entry) => entry.device === device && entry.uid === session?.member.uid);
}

/**
 * Holds at every moment: a line whose confirmation has left the queue never shows as untouched again, which
 * would have it picked twice. A second tab hears of changes a moment later, so it is not held to this.
 */
export function checkNothingReverts(world: World, app: App): void {
  const work = app.session?.work;
  if (!work || app.device.tabs > 1) return;
  for (const entry of entriesOf(world, app)) {
    if (entry.undone || world.ledger.refusalOf(entry) !== null) continue;
    const line = work.getTask(entry.taskId)?.lines.find(({ id }) => id === entry.lineId);
    if (line?.operationId !== null) continue;
    const queued = work.getQueue().map(({ operation }) => operation.operationId);
    if (!queued.includes(entry.arrival!.operation.operationId))
      assert.fail(`The line of ${entry.mark} is pending again on the ${app.device.name}`);
  }
}

/** A half count that has not reached the server is still on its device, on a task that its member can work. */
function checkHalfCounts(world: World, app: App, tasks: TaskDetail[]): void {
  const { work, member } = app.session!;
  for (const entry of entriesOf(world, app)) {
    if (!entry.isHalfCount || entry.outcome !== 'saved' || entry.withdrawn || entry.arrival) continue;
    assert.ok(
      JSON.stringify(work.getDraft(entry.taskId)).includes(`"${entry.mark}"`),
      `Half count ${entry.mark} was lost`,
    );
    const task = tasks.find(({ id }) => id === entry.taskId);
    // A full device may have no room to queue it.
    const mayStay = (task && !workRefusal(task, member.uid)) || app.device.disk.capacity < Infinity;
    assert.ok(mayStay, `Half count ${entry.mark} was not handed over`);
  }
}

function checkRefused(world: World, app: App): void {
  const { ledger } = world;
  const shown = new Map(app.session!.work.getQueue().map((queued) => [queued.operation.operationId, queued]));
  const own = entriesOf(world, app);
  for (const entry of ledger.entries) {
    const operation = entry.arrival?.operation;
    if (!operation || entry.undone || ledger.dismissed.has(operation.operationId)) continue;
    const queued = shown.get(operation.operationId);
    const refusal = ledger.refusalOf(entry);
    assert.deepEqual(
      queued?.operation.kind === 'confirm' ? [queued.refusal, queued.operation.confirmedQty] : undefined,
      refusal !== null && own.includes(entry) ? [refusal, operation.confirmedQty] : undefined,
      `The wrong work is set aside on the ${app.device.name}`,
    );
  }
}

/** At rest, a device has nothing waiting, shows what was refused, and has the tasks that the server shows it. */
export function checkDevice(world: World, app: App, all: TaskDetail[]): void {
  const { work, member } = app.session!;
  const where = `on the ${app.device.name}`;
  const tasks = all.filter(({ onHold, assigneeUid }) => !onHold || assigneeUid === member.uid);
  assert.equal(work.getStatus().waiting, 0, `Work still waits ${where}`);
  assert.ok(work.getStatus().online, `The status is offline ${where}`);
  checkRefused(world, app);
  // Two tabs share one draft for each task, and either can replace it before it hears of the other's.
  if (app.device.tabs === 1) checkHalfCounts(world, app, tasks);

  const listed = work.getList({}).tasks;
  for (const taskId of world.taskIds) {
    const isIt = ({ id }: { id: string }): boolean => id === taskId;
    const task = tasks.find(isIt);
    assert.deepEqual({ where, listed: listed.find(isIt) }, { where, listed: task && headerOf(task) });
    assert.deepEqual({ where, task: work.getTask(taskId) }, { where, task: task ?? null });
  }
}
