import { isFinished } from '@warehouse/core/model/line';
import type { TaskDetail } from '@warehouse/core/model/task';
import { workRefusal } from '@warehouse/core/task/task-state';
import type { LineEntry } from '@warehouse/core/wire/operations';
import { Refusal } from '@warehouse/core/wire/refusal';
import type { TaskPatch } from '@warehouse/core/wire/tasks';
import { setImmediate } from 'node:timers/promises';
import type { ActiveSession } from '@/services/session/session-manager';
import type { App } from './app';
import type { Entry } from './ledger';
import type { World } from './world';

/** The rules may refuse a change, and storage may be full. Anything else is a fault. */
function expected(error: unknown): void {
  if (!(error instanceof Refusal) && !String(error).includes('no storage left')) throw error;
}

function confirm(
  { random, ledger }: World,
  { device }: App,
  { work, member }: ActiveSession,
  task: TaskDetail,
): void {
  const line =
    (random.chance(0.7) && task.lines.find((other) => !isFinished(other))) || random.pick(task.lines)!;
  const entered: LineEntry = {
    confirmedQty: random.below(4),
    exceptionReason: 'other: simulated',
    serials: random.chance(0.15) ? [`SN${random.below(3)}`] : [],
    lots: [],
    capturedText: [],
    skipped: random.chance(0.1),
    scanEvents: [{ value: `${ledger.entries.length}`, mode: 'manual', result: 'match', at: task.createdAt }],
  };
  const entry: Entry = {
    device,
    uid: member.uid,
    taskId: task.id,
    lineId: line.id,
    entered,
    outcome: 'unanswered',
  };
  ledger.entries.push(entry);
  work.confirm(task.id, line.id, entered).then(
    () => (entry.outcome = 'saved'),
    (error: unknown) => {
      entry.outcome = 'rejected';
      expected(error);
    },
  );
}

async function operate(world: World, app: App): Promise<void> {
  const { random, taskIds, ledger } = world;
  const { session } = app;
  if (!session) return app.signIn(world.warehouse, random.pick(app.device.members)!);
  const { work, member } = session;
  const cached = taskIds.flatMap((id) => work.getTask(id) ?? []);
  const task = random.pick(cached.filter((other) => !workRefusal(other, member.uid)));

  const action = random.weighted({ confirm: 12, complete: 3, open: 3, claim: 1, release: 1, dismiss: 1 });
  if (action === 'dismiss') {
    const id = work.getChanges().find(({ refusal }) => refusal !== null)?.operation.operationId;
    if (id === undefined) return;
    ledger.dismissed.add(id);
    void work.dismiss([id]);
  } else if (action === 'open' || !task) work.watchTask(random.pick(taskIds)!)();
  else if (action === 'confirm') confirm(world, app, session, task);
  else work[action](task.id).catch(expected);
}

async function supervise({ random, desk, taskIds, members }: World): Promise<void> {
  const patches: Record<string, TaskPatch> = {
    reassign: { assigneeUid: random.pick(members)!.uid },
    free: { assigneeUid: null },
    reopen: { status: 'in_progress' },
    cancel: { status: 'cancelled' },
  };
  const patch = patches[random.weighted({ reassign: 4, free: 2, reopen: 3, cancel: 1 })]!;
  await desk.patchTask(random.pick(taskIds)!, patch).catch(expected);
}

/** A few writes on each busy device, so that a run of writes is often left half done. */
async function write({ random, apps }: World): Promise<void> {
  for (let left = 1 + random.below(3); left > 0 && apps.some((app) => app.isWriting); left--) {
    for (const app of apps) if (random.chance(0.8)) app.stepDisk();
    await setImmediate();
  }
}

const EVENTS = {
  write,
  operate,
  supervise,
  transmit: ({ network }) => network.step(),
  tick: (_world, app) => void app.session?.work.refresh(),
  walk: ({ random }, { device }) => (device.hasSignal = random.chance(0.6)),
  signOut: (_world, app) => void app.manager.signOut(),
  revoke({ warehouse, random, members, count }) {
    count('tokens revoked');
    return warehouse.revokeTokens(random.pick(members)!);
  },
  kill({ apps, random, restart, count }, app) {
    const victim = random.pick(apps.filter((other) => other.isWriting)) ?? app;
    count(victim.isWriting ? 'restarts between writes' : 'restarts at rest');
    restart(victim);
  },
} satisfies Record<string, (world: World, app: App) => unknown>;

const WEIGHTS = {
  transmit: 80,
  write: 50,
  operate: 40,
  tick: 8,
  kill: 6,
  walk: 4,
  supervise: 3,
  revoke: 0.5,
  signOut: 1,
};

/** Makes one thing happen, and lets the apps react as far as they can without storage or the network. */
export async function nextEvent(world: World): Promise<void> {
  await EVENTS[world.random.weighted(WEIGHTS)](world, world.random.pick(world.apps)!);
  await setImmediate();
}
