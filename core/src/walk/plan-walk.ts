import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { LocationInput } from '../model/catalogue';
import { Carts } from './carts';
import { Floor } from './floor';
import { Route, type Stops } from './route';

export interface WaitingOrder {
  id: string;
  /** Where its unfinished lines are. Lines with no known location are left out. */
  places: readonly LocationInput[];
}

export interface WalkOptions {
  size: number;
  seed: number;
  /** Awaited every few milliseconds, so that the caller can let other work run. It does not change the result. */
  pause?: () => Promise<unknown>;
}

// These bound the time that planning takes, however many orders wait and however long they are.
const MAX_STOPS_AN_ORDER = 24;
const MAX_STOPS_IN_PLAN = 600;
const ROUNDS = 50;
const MAX_STOPS_A_ROUND = 4_500;
const SWAPS_AN_ORDER_A_ROUND = 50;
/** Reading a long backlog takes time of its own, and offers close companions anyway, so less is spent on it. */
const LEAST_EFFORT = 0.3;

/** Evenly spaced stops keep the shape of a long order's walk. */
function thinned(stops: Stops): Stops {
  if (stops.length <= MAX_STOPS_AN_ORDER) return stops;
  const step = (stops.length - 1) / (MAX_STOPS_AN_ORDER - 1);
  return Array.from({ length: MAX_STOPS_AN_ORDER }, (_, index) => stops[Math.round(index * step)]!);
}

/** The first order, and as many of those whose walks are most like its own as there is time to plan. */
function shortlist(floor: Floor, orders: readonly Stops[], size: number, maxStops: number): number[] {
  const alone = new Route(floor);
  const first = new Route(floor);
  first.add(orders[0]!);
  const unlikeness = orders.map((stops) => first.lengthWith(stops) - alone.lengthWith(stops) / 2);
  const others = [...orders.keys()].slice(1).sort((a, b) => unlikeness[a]! - unlikeness[b]!);
  let stopCount = 0;
  return [0, ...others].filter((order, index) => {
    stopCount += orders[order]!.length || 1;
    return stopCount <= maxStops || index < 3 * size;
  });
}

/**
 * The ids of the next walk's orders, most urgent first, as `orders` must be. The walk has the first order.
 * Taking that order's best companions would leave poor walks for later, so the waiting orders are all shared out
 * among carts by simulated annealing, and the walk is the cart that the first order ends on.
 */
export async function planWalk(orders: readonly WaitingOrder[], options: WalkOptions): Promise<string[]> {
  const { size, seed, pause } = options;
  if (orders.length <= size || size === 1) return orders.slice(0, size).map(({ id }) => id);
  const floor = new Floor(orders.flatMap(({ places }) => places));
  const stops = orders.map(({ places }) => thinned(floor.stopsOf(places)));
  await pause?.();
  const effort = Math.max(LEAST_EFFORT, Math.min(1, MAX_STOPS_IN_PLAN / stops.flat().length));
  const planned = shortlist(floor, stops, size, MAX_STOPS_IN_PLAN * Math.sqrt(effort));
  // Spare slots would make a short walk while other orders wait outside the plan.
  if (planned.length < orders.length) planned.length -= planned.length % size;
  const plannedStops = planned.map((order) => stops[order]!);
  const carts = new Carts(floor, plannedStops, size);

  const generator = xoroshiro128plus(seed);
  const random = (): number => uniformFloat32(generator);
  const stopsAnOrder = Math.max(1, plannedStops.flat().length / planned.length);
  const swaps = Math.min(
    (effort * MAX_STOPS_A_ROUND) / stopsAnOrder,
    SWAPS_AN_ORDER_A_ROUND * planned.length,
  );
  for (let round = ROUNDS - 1; round >= 0; round--) {
    await pause?.();
    // Early rounds accept somewhat longer walks, to get out of groupings that no single swap improves.
    const temperature = (5 * Math.sqrt(stopsAnOrder) * round) / ROUNDS;
    for (let swap = 0; swap < swaps; swap++) carts.trySwap(random, -temperature * Math.log(1 - random()));
  }
  const walk = new Set(carts.cartOf(0).map((order) => planned[order]));
  return orders.filter((_, index) => walk.has(index)).map(({ id }) => id);
}
