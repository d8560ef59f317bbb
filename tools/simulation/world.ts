import type { Member } from '@warehouse/core/model/member';
import { setImmediate } from 'node:timers/promises';
import type { ApiClient } from '@/services/api/api-client';
import { createHttpClient } from '@/services/api/http-client';
import { App, type Device } from './app';
import { Disk } from './disk';
import { Ledger } from './ledger';
import { Network } from './network';
import { Random } from './random';
import { SERVER_URL, type Warehouse } from './warehouse';

const DAY_MS = 86_400_000;
const ROWS = ['SO-1', 'SO-2', 'SO-3', 'CC-1'].flatMap((reference, task) =>
  [1, 2, 3].slice(task % 2).map((line) => ({
    type: reference.startsWith('CC') ? 'count' : 'picking',
    reference,
    sku: `SKU-${line}`,
    location: `A${line}-B${task + 1}`,
    qty: '2',
  })),
);

export type Count = (event: string) => void;

/** One seed's workspace, its three devices, and the network between them. */
export interface World {
  warehouse: Warehouse;
  random: Random;
  count: Count;
  ledger: Ledger;
  network: Network;
  /** A supervisor at a desk, whose connection never fails. */
  desk: ApiClient;
  members: Member[];
  taskIds: string[];
  startedAt: number;
  apps: App[];
  restart(app: App): App;
}

export async function createWorld(warehouse: Warehouse, seed: number, count: Count): Promise<World> {
  const startedAt = Date.now();
  const random = new Random(seed);
  const ledger = new Ledger();
  const network = new Network(ledger.observing(warehouse.fetch), random, count);

  const supervisor = await warehouse.addMember('Supervisor');
  const first = await warehouse.addMember('Operator 1', supervisor.workspaceId);
  const second = await warehouse.addMember('Operator 2', supervisor.workspaceId);
  const { token } = await warehouse.signIn(supervisor);
  const desk = createHttpClient({ serverUrl: SERVER_URL, token }, warehouse.fetch);
  const { taskIds } = await desk.importRows({ rows: ROWS });

  const device = (name: string, members: Member[], tabs: number, clockError: number): Device => {
    const disk = new Disk(random.chance(0.25) ? 3_000 + random.below(12_000) : Infinity);
    return { name, members, tabs, clockError, disk, hasSignal: true };
  };
  const devices = [
    device('own phone', [first], 1, DAY_MS),
    device('shared phone', [second, first], 1, -DAY_MS),
    device('browser', [second], 2, 0),
  ];

  let ids = 0;
  const start = (on: Device): App => new App(on, network.fetch, () => `${random.below(1_000)}-${++ids}`);
  const apps = devices.flatMap((on) => Array.from({ length: on.tabs }, () => start(on)));
  const restart = (app: App): App => {
    app.kill();
    return (apps[apps.indexOf(app)] = start(app.device));
  };
  return {
    warehouse,
    random,
    count,
    ledger,
    network,
    desk,
    members: [first, second],
    taskIds,
    startedAt,
    apps,
    restart,
  };
}

/** Lets every write and message happen, until nothing is left to happen. */
export async function settle({ apps, network }: World): Promise<void> {
  for (let steps = 0; steps < 20_000; steps++) {
    await setImmediate();
    const writing = apps.filter((app) => app.isWriting);
    for (const app of writing) app.stepDisk();
    if (writing.length === 0 && !(await network.step())) return;
  }
  throw new Error('The devices never came to rest');
}
