import { setImmediate } from 'node:timers/promises';
import type { App } from './app';
import { operate } from './operator';
import { removeTemp, supervise } from './supervisor';
import { canSignIn, type World } from './world';

/** Takes a backup, or restores the last one. */
async function administer(world: World): Promise<void> {
  const { warehouse, network, ledger, random, backup, count } = world;
  if (!backup || random.chance(0.25)) {
    await warehouse.backups.take();
    ledger.noteBackup();
    world.backup = { ...world.state };
    return;
  }
  count('restores');
  await warehouse.backups.restore();
  network.cutConnections();
  ledger.noteRestore();
  world.state = { ...backup };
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
  removeTemp,
  administer,
  transmit: ({ network }) => network.step(),
  tick: (_world, app) => void Promise.all([app.session?.work.refresh(), app.manager.finishEnded()]),
  walk: ({ random }, { device }) => (device.hasSignal = random.chance(0.6)),
  signOut: (_world, app) => void app.manager.signOut(),
  revoke(world) {
    const { warehouse, random, members, count } = world;
    count('tokens revoked');
    return warehouse.revokeTokens(random.pick(members.filter((member) => canSignIn(world, member)))!);
  },
  kill({ apps, random, restart, count }, app) {
    const victim = random.pick(apps.filter((other) => other.isWriting)) ?? app;
    count(victim.isWriting ? 'restarts between writes' : 'restarts at rest');
    restart(victim);
  },
} satisfies Record<string, (world: World, app: App) => unknown>;

const WEIGHTS = {
  transmit: 90,
  write: 50,
  operate: 45,
  tick: 8,
  kill: 6,
  walk: 4,
  supervise: 5,
  removeTemp: 0.3,
  administer: 0.8,
  revoke: 0.5,
  signOut: 1,
};

/** Makes one thing happen, and lets the apps react as far as they can without storage or the network. */
export async function nextEvent(world: World): Promise<void> {
  await EVENTS[world.random.weighted(WEIGHTS)](world, world.random.pick(world.apps)!);
  await setImmediate();
}
