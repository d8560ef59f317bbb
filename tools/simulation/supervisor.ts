import type { TaskPatch } from '@warehouse/core/wire/tasks';
import { createHttpClient } from '@/services/api/http-client';
import { storedSessionSchema } from '@/services/session/stored-session';
import { decode } from '@/services/storage/versioned';
import { SESSION_KEY } from './app';
import { expected, ROWS, type World } from './world';

async function patch({ desk, random, taskIds, ledger }: World, change: TaskPatch): Promise<void> {
  ledger.supervised.add((await desk.patchTask(random.pick(taskIds)!, change)).id);
}

/** The WMS sends a pick again with other quantities, perhaps without a line, or sends a new one. */
async function importAgain({ desk, random, taskIds }: World): Promise<void> {
  const isNew = random.chance(0.5);
  const rows = ROWS.filter(({ reference }) => reference === 'SO-1')
    .slice(random.below(2))
    .map((row) => ({ ...row, qty: `${1 + random.below(3)}`, ...(isNew && { reference: 'SO-4' }) }));
  const imported = await desk.importRows({ rows, update: true });
  taskIds.push(...imported.taskIds.filter((id) => !taskIds.includes(id)));
}

async function settle({ desk, random }: World): Promise<void> {
  const { entries } = await desk.getAttention();
  const ids = entries.filter(({ kind }) => kind === 'refused' && random.chance(0.6)).map(({ id }) => id);
  await desk.settleAttention({ ids, action: random.chance(0.7) ? 'apply' : 'discard' });
}

const ACTIONS = {
  'tasks reassigned': (world) => patch(world, { assigneeUid: world.random.pick(world.members)!.uid }),
  'tasks released': (world) => patch(world, { assigneeUid: null }),
  'tasks reopened': (world) => patch(world, { status: 'in_progress' }),
  'tasks cancelled': (world) => patch(world, { status: 'cancelled' }),
  'holds set or lifted': (world) => patch(world, { onHold: world.random.chance(0.4) }),
  'lists imported again': importAgain,
  'rounds of Needs attention': settle,
} satisfies Record<string, (world: World) => Promise<unknown>>;

const WEIGHTS: Record<keyof typeof ACTIONS, number> = {
  'tasks reassigned': 5,
  'tasks released': 2,
  'tasks reopened': 2,
  'tasks cancelled': 1,
  'holds set or lifted': 2,
  'lists imported again': 1,
  'rounds of Needs attention': 2,
};

export async function supervise(world: World): Promise<void> {
  const name = world.random.weighted(WEIGHTS);
  await ACTIONS[name](world).then(() => world.count(name), expected);
}

/** A removed member hands in their work with the token that they hold, so this waits until they are signed in. */
export async function removeTemp({ desk, warehouse, apps, temp, state, count }: World): Promise<void> {
  const { device } = apps.find((app) => app.device.members.includes(temp))!;
  const session = decode(device.disk.read(SESSION_KEY), storedSessionSchema);
  const account = session && (await createHttpClient(session, warehouse.fetch).getAccount().catch(expected));
  if (!account) return;
  await desk.removeMember(temp.uid);
  state.tempIsRemoved = true;
  count('members removed');
}
