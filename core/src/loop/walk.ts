import type { Item, Location } from '../model/catalogue';
import { codeKey } from '../model/fields';
import type { TaskLine } from '../model/line';
import type { Actor } from '../model/member';
import type { TaskDetail } from '../model/task';
import { CodeIndex } from '../scan/code-index';
import { findItem, findLocation } from '../task/lookup';
import { itemKey, routeThrough, sharesRoute, type Route } from './route';

/** What the loop needs from the device. */
export interface Device {
  member: Actor;
  /** The workspace's codes. */
  codes: CodeIndex;
  now(): string;
  newId(): string;
}

/** The tasks that are worked together. A single task is a walk of one, with no cart. */
export interface Walk {
  device: Device;
  tasks: readonly TaskDetail[];
  /** The task in each slot of the cart, also after it has dropped out. Empty for a single task. */
  cart: readonly string[];
  /** Every task's lines, in the order that the operator meets them. */
  lines: readonly TaskLine[];
  route: Route;
  /** The tasks' own items and locations, over the workspace's. */
  codes: CodeIndex;
}

/** A line may name an item or a location that has no record, and is then verified by that very code. */
function recordsOf(task: TaskDetail, workspace: CodeIndex): { items: Item[]; locations: Location[] } {
  const { workspaceId, client, lines } = task;
  const plainItem = { workspaceId, client, description: '', barcodes: [], packs: [], serialTracked: false };
  const plainLocation = { workspaceId, barcode: '', zoneOrder: null, aisle: null, bay: null, level: null };
  const items = lines
    .filter(({ sku }) => !findItem(task.items, sku) && !workspace.itemBySku(sku, client))
    .map(({ sku }) => ({ ...plainItem, id: itemKey(client, sku), sku }));
  const locations = lines
    .flatMap((line) => [line.locationCode, line.destinationCode ?? ''])
    .filter((code) => code && !findLocation(task.locations, code))
    .map((code) => ({ ...plainLocation, id: codeKey(code), code }));
  return { items: [...task.items, ...items], locations: [...task.locations, ...locations] };
}

function linesAlong({ order }: Route, tasks: readonly TaskDetail[]): TaskLine[] {
  return order.map(({ task, line }) => tasks[task]!.lines[line]!);
}

export function startWalk(device: Device, tasks: readonly TaskDetail[], cart: readonly string[]): Walk {
  const route = routeThrough(tasks);
  const records = tasks.map((task) => recordsOf(task, device.codes));
  const items = records.flatMap((own) => own.items);
  const locations = records.flatMap((own) => own.locations);
  const codes = new CodeIndex({ items, locations }, device.codes);
  return { device, tasks, cart, route, codes, lines: linesAlong(route, tasks) };
}

/** The same walk over newer copies of its tasks. */
export function withTasks(walk: Walk, tasks: readonly TaskDetail[]): Walk {
  const fits = (task: TaskDetail, index: number): boolean =>
    task.items === tasks[index]!.items && sharesRoute(task, tasks[index]!);
  return tasks.length === walk.tasks.length && walk.tasks.every(fits)
    ? { ...walk, tasks, lines: linesAlong(walk.route, tasks) }
    : startWalk(walk.device, tasks, walk.cart);
}

export function lineById({ lines, route }: Walk, id: string): TaskLine | undefined {
  return lines[route.byId.get(id) ?? -1];
}

export function taskOf({ tasks }: Walk, line: TaskLine): TaskDetail {
  return tasks.find(({ id }) => id === line.taskId)!;
}

export function linesOfItem({ lines, route }: Walk, client: string, sku: string): TaskLine[] {
  return (route.byItem.get(itemKey(client, sku)) ?? []).map((position) => lines[position]!);
}

export function linesAt({ lines, route }: Walk, locationCode: string): TaskLine[] {
  return (route.byLocation.get(codeKey(locationCode)) ?? []).map((position) => lines[position]!);
}

/** A task's numbered place on the cart, or null when there is no cart. */
export function slotOf({ cart }: Pick<Walk, 'cart'>, taskId: string): number | null {
  return cart.indexOf(taskId) + 1 || null;
}
