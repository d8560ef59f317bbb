import type { Member } from '@warehouse/core/model/member';
import type { App } from './app';
import { checkDelivery, checkDevice, checkLines, checkNothingReverts } from './checks';
import { nextEvent } from './events';
import { openWarehouse, type Warehouse } from './warehouse';
import { createWorld, settle, type Count, type World } from './world';

const EVENTS_PER_SEED = 400;

interface Report {
  /** How often each thing happened, over all seeds. */
  counts: Record<string, number>;
  failures: { seed: number; error: unknown }[];
}

/** Has a member use an app until it is at rest. A revoked token shows only when tried, hence the repeats. */
async function catchUp(world: World, app: App, member: Member): Promise<void> {
  for (let tries = 0; tries < 3; tries++) {
    if (app.session?.member.uid !== member.uid) await app.signIn(world.warehouse, member);
    await settle(world);
    void app.session?.work.refresh();
    await settle(world);
    if (app.session?.member.uid === member.uid) return;
  }
  throw new Error(`${member.displayName} cannot stay signed in on the ${app.device.name}`);
}

/** Goes through each app with each of its members, starting with the one who is signed in. */
async function visitAll(world: World, visit?: (app: App) => Promise<void>): Promise<void> {
  for (const app of world.apps) {
    const isIn = ({ uid }: Member): number => Number(uid === app.session?.member.uid);
    for (const member of [...app.device.members].sort((a, b) => isIn(b) - isIn(a))) {
      await catchUp(world, app, member);
      await visit?.(app);
    }
  }
}

async function runSeed(warehouse: Warehouse, seed: number, count: Count): Promise<void> {
  const world = await createWorld(warehouse, seed, count);
  for (let event = 0; event < EVENTS_PER_SEED; event++) {
    await nextEvent(world);
    for (const app of world.apps) checkNothingReverts(world, app);
  }

  world.network.calm = true;
  for (const { device } of world.apps) device.hasSignal = true;
  await settle(world);
  await visitAll(world);

  const tasks = await Promise.all(world.taskIds.map((id) => world.desk.getTask(id)));
  await checkDelivery(world);
  checkLines(world, tasks);
  await visitAll(world, async (app) => {
    for (const { id } of tasks) app.session?.work.watchTask(id);
    await settle(world);
    checkDevice(world, app, tasks);
  });
}

/** Runs the app's data layer against the real server, once for each seed. */
export async function simulate(firstSeed: number, seeds: number): Promise<Report> {
  const report: Report = { counts: {}, failures: [] };
  const count: Count = (event) => (report.counts[event] = (report.counts[event] ?? 0) + 1);
  const warehouse = await openWarehouse();
  for (let seed = firstSeed; seed < firstSeed + seeds; seed++) {
    await runSeed(warehouse, seed, count).catch((error: unknown) => report.failures.push({ seed, error }));
  }
  await warehouse.close();
  return report;
}
