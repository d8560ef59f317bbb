import type { Floor } from './floor';
import { Route, type Stops } from './route';

/** While a cart is first filled, a long order is worth this share of its length in extra detour. */
const LONG_ORDER_BONUS = 0.3;
/** An order is mostly tried on a cart that already stops within this many visits of one of its own. */
const NEARBY = 12;
const NEARBY_SHARE = 0.85;
/** The order that leaves in exchange rarely saves more than this, so a worse move is given up early. */
const HOPED_SAVING = 3;

/** Orders shared out among as few carts as can hold them. An order is its place in the list of stops. */
export class Carts {
  private readonly size: number;
  /** Past the real orders stand empty ones, which fill the spare slots. */
  private readonly orders: Stops[];
  private readonly routes: Route[] = [];
  /** The order in each slot, cart after cart. */
  private readonly slots: number[] = [];
  private readonly slotOf: number[];
  /** Each order once for each of its stops, in walking order. */
  private readonly visits: number[];

  /** Each cart starts with the longest order that is left, and takes on those that add least to its walk. */
  constructor(floor: Floor, orders: readonly Stops[], size: number) {
    this.size = size;
    this.orders = [...orders];
    const alone = new Route(floor);
    const lengths = orders.map((stops) => alone.lengthWith(stops));
    const left = [...orders.keys()].sort((a, b) => lengths[b]! - lengths[a]!);
    while (left.length > 0) {
      const route = new Route(floor);
      const cost = (order: number): number =>
        route.lengthWith(orders[order]!) - LONG_ORDER_BONUS * lengths[order]!;
      for (let slot = 0; slot < size; slot++) {
        const costs = slot === 0 ? [0] : left.map(cost);
        const [order = this.orders.push([]) - 1] = left.splice(costs.indexOf(Math.min(...costs)), 1);
        route.add(this.orders[order]!);
        this.slots.push(order);
      }
      this.routes.push(route);
    }
    this.slotOf = [...this.slots.keys()].sort((a, b) => this.slots[a]! - this.slots[b]!);
    this.visits = orders
      .flatMap((stops, order) => stops.map((stop) => ({ stop, order })))
      .sort((a, b) => a.stop - b.stop)
      .map(({ order }) => order);
  }

  /** The orders that share a cart with this one, the empty ones too. */
  cartOf(order: number): number[] {
    const first = this.cartNumber(order) * this.size;
    return this.slots.slice(first, first + this.size);
  }

  /** Swaps a random order with one on another cart, unless that lengthens the walks by more than `tolerance`. */
  trySwap(random: () => number, tolerance: number): void {
    const { orders, routes, visits, slots, slotOf } = this;
    const visit = Math.floor(random() * visits.length);
    const reach = random() < NEARBY_SHARE ? NEARBY : visits.length;
    const order = visits[visit];
    const neighbour = visits[Math.abs(visit + Math.round((2 * random() - 1) * reach)) % visits.length];
    if (order === undefined || neighbour === undefined) return;
    const from = routes[this.cartNumber(order)]!;
    const to = routes[this.cartNumber(neighbour)]!;
    if (from === to) return;

    const limit = from.length + to.length + tolerance;
    move(orders[order]!, from, to);
    if (from.length + to.length <= limit + HOPED_SAVING) {
      const other = this.cheapestToMove(this.cartNumber(neighbour), from, random);
      move(orders[other]!, to, from);
      if (from.length + to.length <= limit) {
        const slot = slotOf[order]!;
        slotOf[order] = slotOf[other]!;
        slotOf[other] = slot;
        slots[slot] = other;
        slots[slotOf[order]] = order;
        return;
      }
      move(orders[other]!, from, to);
    }
    move(orders[order]!, to, from);
  }

  private cartNumber(order: number): number {
    return Math.floor(this.slotOf[order]! / this.size);
  }

  /** It starts at a random slot, so that orders which cost the same take turns. */
  private cheapestToMove(cart: number, to: Route, random: () => number): number {
    const { size } = this;
    const start = Math.floor(random() * size);
    let cheapest = 0;
    let least = Infinity;
    for (let step = 0; step < size; step++) {
      const order = this.slots[cart * size + ((start + step) % size)]!;
      const cost = this.routes[cart]!.costOfMoving(this.orders[order]!, to, least + HOPED_SAVING);
      if (cost >= least) continue;
      cheapest = order;
      least = cost;
    }
    return cheapest;
  }
}

function move(stops: Stops, from: Route, to: Route): void {
  from.remove(stops);
  to.add(stops);
}
