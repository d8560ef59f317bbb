import type { Floor } from './floor';

/** An order's stops, by their numbers on the floor. */
export type Stops = readonly number[];

/** The stops of one walk, with its length kept up to date as orders join and leave. */
export class Route {
  length = 0;
  private readonly floor: Floor;
  /** How many of the walk's orders need each stop. */
  private readonly visits: Uint8Array;
  /** A bit for each stop that is needed, so that a stop's neighbours are sought 32 stops at a time. */
  private readonly needed: Int32Array;

  constructor(floor: Floor) {
    this.floor = floor;
    this.visits = new Uint8Array(floor.lastStop);
    this.needed = new Int32Array((floor.lastStop >> 5) + 1);
    this.flip(0);
    this.flip(floor.lastStop);
  }

  add(stops: Stops): void {
    for (const stop of stops) {
      if (this.visits[stop]!++ > 0) continue;
      this.length += this.detour(stop);
      this.flip(stop);
    }
  }

  remove(stops: Stops): void {
    for (const stop of stops) {
      if (--this.visits[stop]! > 0) continue;
      this.length -= this.detour(stop);
      this.flip(stop);
    }
  }

  lengthWith(stops: Stops): number {
    this.add(stops);
    const { length } = this;
    this.remove(stops);
    return length;
  }

  /**
   * About how much longer both routes get together when one of this route's orders moves to the other.
   * It stops adding up once that is past `enough`.
   */
  costOfMoving(stops: Stops, to: Route, enough: number): number {
    let cost = 0;
    for (const stop of stops) {
      if (to.visits[stop] === 0) cost += to.detour(stop);
      if (this.visits[stop] === 1) cost -= this.detour(stop);
      if (cost > enough) break;
    }
    return cost;
  }

  private flip(stop: number): void {
    this.needed[stop >> 5]! ^= 1 << stop;
  }

  /** How much longer it is to go from a stop's one neighbour to its other by way of the stop. */
  private detour(stop: number): number {
    const { needed, floor } = this;
    let word = stop >> 5;
    let bits = needed[word]! & ~(-1 << stop);
    while (bits === 0) bits = needed[--word]!;
    const before = (word << 5) + 31 - Math.clz32(bits);
    word = stop >> 5;
    bits = needed[word]! & (-2 << stop);
    while (bits === 0) bits = needed[++word]!;
    const after = (word << 5) + 31 - Math.clz32(bits & -bits);
    return floor.distance(before, stop) + floor.distance(stop, after) - floor.distance(before, after);
  }
}
