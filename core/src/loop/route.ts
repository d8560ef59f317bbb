import { codeKey } from '../model/fields';
import type { TaskLine } from '../model/line';
import type { TaskDetail } from '../model/task';
import { findLocation } from '../task/lookup';
import { compareWalk } from '../task/working-order';
import { compareUrgency } from '../walk/urgency';

/**
 * The order of the lines of some tasks, with their positions by id, item and location. It holds no
 * quantities, so it outlasts a confirmation, and a long task is not indexed again for every line.
 */
export interface Route {
  /** For each position, the index of the task and of the line within it. */
  order: readonly { task: number; line: number }[];
  byId: ReadonlyMap<string, number>;
  byItem: ReadonlyMap<string, number[]>;
  byLocation: ReadonlyMap<string, number[]>;
}

export function itemKey(client: string, sku: string): string {
  return `${codeKey(client)}\n${codeKey(sku)}`;
}

interface Entry {
  task: TaskDetail;
  line: TaskLine;
}

/** Walking order across tasks. Orders that want the same item stand together, the most urgent first. */
function compareEntries(a: Entry, b: Entry): number {
  const place = ({ task, line }: Entry) => findLocation(task.locations, line.locationCode);
  const goods = ({ task, line }: Entry): string =>
    `${codeKey(line.locationCode)}\n${itemKey(task.client, line.sku)}\n${codeKey(line.expectedLot ?? '')}`;
  return (
    Number(a.line.status === 'skipped') - Number(b.line.status === 'skipped') ||
    compareWalk(place(a), place(b)) ||
    Number(goods(a) > goods(b)) - Number(goods(a) < goods(b)) ||
    compareUrgency(a.task, b.task)
  );
}

function positionsBy(entries: readonly Entry[], keyOf: (entry: Entry) => string): Map<string, number[]> {
  const positions = new Map<string, number[]>();
  entries.map(keyOf).forEach((key, position) => {
    if (!positions.get(key)?.push(position)) positions.set(key, [position]);
  });
  return positions;
}

export function routeThrough(tasks: readonly TaskDetail[]): Route {
  const entries = tasks.flatMap((task, taskIndex) =>
    task.lines.map((line, lineIndex) => ({ task, line, at: { task: taskIndex, line: lineIndex } })),
  );
  if (tasks.length > 1) entries.sort(compareEntries);
  return {
    order: entries.map(({ at }) => at),
    byId: new Map(entries.map(({ line }, position) => [line.id, position])),
    byItem: positionsBy(entries, ({ task, line }) => itemKey(task.client, line.sku)),
    byLocation: positionsBy(entries, ({ line }) => codeKey(line.locationCode)),
  };
}

function standsAlike(a: TaskLine, b: TaskLine): boolean {
  const skipsAlike = (a.status === 'skipped') === (b.status === 'skipped');
  return a.id === b.id && a.sku === b.sku && a.locationCode === b.locationCode && skipsAlike;
}

/** Whether the route through one copy of a task also fits the other. */
export function sharesRoute(a: TaskDetail, b: TaskDetail): boolean {
  if (a.locations !== b.locations || a.lines.length !== b.lines.length) return false;
  return a.lines === b.lines || a.lines.every((line, index) => standsAlike(line, b.lines[index]!));
}
