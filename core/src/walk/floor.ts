import type { LocationInput } from '../model/catalogue';
import { compareWalk, hasPosition } from '../task/working-order';

// Distances are in bay widths. The app is never told a warehouse's measurements, so these are the proportions
// of common racking.
const AISLE_PITCH = 3;
const ZONE_GAP = 10;
/** Halting the cart and moving off again takes about as long as walking this far. */
const HALT = 5;
/** Some aisles open at the back and some are dead ends, so the way round the back counts half. */
const BACK_WAY_WEIGHT = 0.5;

interface Point {
  across: number;
  /** From the front of the aisle. */
  along: number;
}

function pointAfter(point: Point, before: LocationInput | undefined, place: LocationInput): Point {
  const sameZone = before?.zoneOrder === place.zoneOrder && hasPosition(before) === hasPosition(place);
  if (!sameZone) return { across: point.across + ZONE_GAP, along: place.bay ?? 0 };
  // Locations with no position are taken to stand in a row, in the order of their codes.
  if (!hasPosition(place)) return { across: point.across + Number(before.code !== place.code), along: 0 };
  const aisles = (place.aisle ?? 0) - (before.aisle ?? 0);
  return { across: point.across + aisles * AISLE_PITCH, along: place.bay ?? 0 };
}

/**
 * A map of some locations, drawn from their zone, aisle and bay. Its stops are numbered in walking order,
 * and the levels of one bay share a stop. The first and the last stop are the packing bench.
 */
export class Floor {
  readonly lastStop: number;
  private readonly stops = new Map<LocationInput, number>();
  private readonly across: Float64Array;
  private readonly along: Float64Array;
  private readonly aisleLength: number;

  constructor(places: Iterable<LocationInput>) {
    let point: Point = { across: 0, along: 0 };
    const points = [point];
    [...new Set(places)].sort(compareWalk).forEach((place, index, sorted) => {
      const next = pointAfter(point, sorted[index - 1], place);
      if (next.across !== point.across || next.along !== point.along) points.push(next);
      point = next;
      this.stops.set(place, points.length - 1);
    });
    // Bays may be numbered from 101 as well as from 1.
    const front = points.reduce(
      (least, { along }) => (along > 0 ? Math.min(least, along - 1) : least),
      Infinity,
    );
    this.lastStop = points.length;
    this.across = Float64Array.from(points, ({ across }) => across);
    this.along = Float64Array.from(points, ({ along }) => Math.max(0, along - front));
    this.aisleLength = this.along.reduce((most, along) => Math.max(most, along), 0) + 1;
  }

  stopsOf(places: readonly LocationInput[]): number[] {
    return [...new Set(places.map((place) => this.stops.get(place)!))].sort((a, b) => a - b);
  }

  /** From one stop to a later one. The bench may be anywhere along the front, so the way along it is left out. */
  distance(from: number, to: number): number {
    const { across, along } = this;
    if (to === this.lastStop) return along[from]!;
    if (from === 0) return HALT + along[to]!;
    const sideways = across[to]! - across[from]!;
    if (sideways === 0) return HALT + Math.abs(along[to]! - along[from]!);
    const byFront = along[from]! + along[to]!;
    const savedByBack = Math.max(0, 2 * (byFront - this.aisleLength));
    return HALT + sideways + byFront - BACK_WAY_WEIGHT * savedByBack;
  }
}
