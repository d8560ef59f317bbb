import type { Member } from '@warehouse/core/model/member';
import { Refusal } from '@warehouse/core/wire/refusal';
import { setImmediate } from 'node:timers/promises';
import { Unreachable, type ApiClient } from '@/services/api/api-client';
import { createHttpClient } from '@/services/api/http-client';
import { App, type Device } from './app';
import { Disk } from './disk';
import { Ledger } from './ledger';
import { Network } from './network';
import { Random } from './random';
import { SERVER_URL, type Warehouse } from './warehouse';

const DAY_MS = 86_400_000;
const TASKS = { 'SO-1': 'picking', 'SO-2': 'picking', 'SO-3': 'picking', 'CC-1': 'count', 'PA-1': 'putaway' };
export const ROWS = Object.entries(TASKS).flatMap(([reference, type], task) =>
  [1, 2, 3].slice(task % 3).map((line) => ({
    type,
    reference,
    sku: `SKU-${line}`,
    location: `A${line}-B${task + 1}`,
    destination: type === 'putaway' ? `A${line}-B1` : '',
    qty: '2',
  })),
);

export type Count = (event: string) => void;

interface ServerState {
  tempIsRemoved: boolean;
}

/** One seed's workspace, its four devices, and the network between them. */
export interface World {
  warehouse: Warehouse;
  random: Random;
  count: Count;
  ledger: Ledger;
  network: Network;
  /** A supervisor at a desk, whose connection never fails. */
  desk: ApiClient;
  members: Member[];
  /** The member whom the supervisor may remove. */
  temp: Member;
  /** Every task that was ever imported. A restore can undo an import. */
  taskIds: string[];
  /** What a restore brings back, beside the database. */
  state: ServerState;
  backup: ServerState | null;
  apps: App[];
  restart(app: App): App;
}

export async function createWorld(warehouse: Warehouse, seed: number, count: Count): Promise<World> {
  await warehouse.backups.empty();
  const random = new Random(seed);
  const ledger = new Ledger();
  const network = new Network(ledger.observing(warehouse.fetch), random, count);

  const supervisor = await warehouse.addMember('Supervisor');
  const first = await warehouse.addMember('Operator 1', supervisor.workspaceId);
  const second = await warehouse.addMember('Operator 2', supervisor.workspaceId);
  const temp = await warehouse.addMember('Operator 3', supervisor.workspaceId);
  const { token } = await warehouse.signIn(supervisor);
  const desk = createHttpClient({ serverUrl: SERVER_URL, token }, warehouse.fetch);
  const { taskIds } = await desk.importRows({ rows: ROWS });

  const device = (name: string, members: Member[], tabs: number, clockError: number): Device => {
    // Only a browser's store is ever this short of room, and a browser has a second one.
    const isSmall = random.chance(0.25);
    const disk = new Disk(isSmall ? 4_000 + random.below(16_000) : Infinity);
    const bulkDisk = isSmall || tabs > 1 ? new Disk(Infinity) : null;
    return { name, members, tabs, clockError, disk, bulkDisk, hasSignal: true };
  };
  const devices = [
    device('own phone', [first], 1, DAY_MS),
    device('shared phone', [second, first], 1, -DAY_MS),
    device('browser', [second], 2, 0),
    device('temp’s phone', [temp], 1, 0),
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
    members: [first, second, temp],
    temp,
    taskIds,
    state: { tempIsRemoved: false },
    backup: null,
    apps,
    restart,
  };
}

export function canSignIn({ temp, state }: World, member: Member): boolean {
  return member !== temp || !state.tempIsRemoved;
}

/** The rules may refuse what someone tries, storage may be full, and the signal may fail. Anything else is a fault. */
export function expected(error: unknown): void {
  const isUsual = error instanceof Refusal || error instanceof Unreachable;
  if (!isUsual && !/no storage left|no pick/i.test(String(error))) throw error;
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
