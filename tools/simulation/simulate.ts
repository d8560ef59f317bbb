import type { Member } from '@warehouse/core/model/member';
import { mock } from 'node:test';
import type { App } from './app';
import { checkDevice, checkNothingReverts } from './device-checks';
import { nextEvent } from './events';
import { checkCorrections, checkDelivery, checkUnits } from './server-checks';
import { openWarehouse, type Warehouse } from './warehouse';
import { canSignIn, createWorld, expected, settle, type Count, type World } from './world';

const EVENTS_PER_SEED = 400;
const EVENT_MS = 1_000;
/** Longer than anything that an app puts off. */
const REST_MS = 600_000;

interface Report {
  /** How often each thing happened, over all seeds. */
  counts: Record<string, number>;
  failures: { seed: number; error: unknown }[];
}

/** Has a member use an app until it is at rest. A revoked token shows only when tried, hence the repeats. */
async function catchUp(world: World, app: App, member: Member): Promise<void> {
  const mayEnter = canSignIn(world, member);
  for (let tries = 0; tries < 3; tries++) {
    if (mayEnter && app.session?.member.uid !== member.uid) await app.signIn(world.warehouse, member);
    await settle(world);
    void Promise.all([app.session?.work.refresh(), app.manager.finishEnded()]);
    await settle(world);
    if (app.session?.member.uid === (mayEnter ? member.uid : undefined)) return;
  }
  throw new Error(`${member.displayName} has the wrong session on the ${app.device.name}`);
}

/** Goes through each app with each of its members, starting with the one who is signed in. */
async function visitAll(world: World, visit?: (app: App) => Promise<void>): Promise<void> {
  mock.timers.tick(REST_MS);
  for (const app of world.apps) {
    const isIn = ({ uid }: Member): number => Number(uid === app.session?.member.uid);
    for (const member of [...app.device.members].sort((a, b) => isIn(b) - isIn(a))) {
      await catchUp(world, app, member);
      if (app.session) await visit?.(app);
    }
  }
}

/** Restores the signal, and goes round until no device has more to send. What one sends can cost another its task. */
async function comeToRest(world: World): Promise<void> {
  world.network.calm = true;
  for (const { device } of world.apps) device.hasSignal = true;
  await settle(world);
  for (let before = -1; before !== world.ledger.operationCount;) {
    before = world.ledger.operationCount;
    await visitAll(world);
  }
}

async function runSeed(warehouse: Warehouse, seed: number, count: Count): Promise<void> {
  const world = await createWorld(warehouse, seed, count);
  for (let event = 0; event < EVENTS_PER_SEED; event++) {
    mock.timers.tick(EVENT_MS);
    await nextEvent(world);
    for (const app of world.apps) checkNothingReverts(world, app);
  }
  await comeToRest(world);

  const found = await Promise.all(world.taskIds.map((id) => world.desk.getTask(id).catch(expected)));
  const tasks = found.flatMap((task) => task ?? []);
  const lines = tasks.flatMap((task) => task.lines);
  await checkDelivery(world);
  await checkUnits(world, lines);
  checkCorrections(world, lines);
  await visitAll(world, async (app) => {
    for (const { id } of tasks) app.session?.work.watchTask(id);
    await settle(world);
    checkDevice(world, app, tasks);
  });
}

/** Runs the app's data layer against the real server, once for each seed. The clock moves only with the events. */
export async function simulate(firstSeed: number, seeds: number): Promise<Report> {
  const report: Report = { counts: {}, failures: [] };
  const count: Count = (event) => (report.counts[event] = (report.counts[event] ?? 0) + 1);
  const warehouse = await openWarehouse();
  mock.timers.enable({ apis: ['Date'], now: Date.now() });
  for (let seed = firstSeed; seed < firstSeed + seeds; seed++) {
    await runSeed(warehouse, seed, count).catch((error: unknown) => report.failures.push({ seed, error }));
  }
  mock.timers.reset();
  await warehouse.close();
  return report;
}
