import { codeKey } from '../model/fields';
import { isOpen, type LineView } from './line-view';
import type { ItemScan } from './moves/items';
import type { LocationScan } from './moves/locations';
import { linesWithinReach, nextLine } from './other-lines';
import type { Scan } from './outcome';
import { itemKey } from './route';
import type { Events } from './transitions';
import { linesAt, slotOf, taskOf } from './walk';

/** What a scan is to the line in view. */
export type Identified = { [Event in keyof Events]: { event: Event; detail: Events[Event] } }[Extract<
  keyof Events,
  `scans ${string}`
>];

function asTote({ walk, task, slot }: LineView, scan: Scan): Identified | null {
  const key = codeKey(scan.reading.text);
  const owner = slot !== null && walk.tasks.find(({ tote }) => tote !== null && codeKey(tote) === key);
  if (!owner) return null;
  const event = owner === task ? 'scans the tote of this slot' : 'scans the tote of another slot';
  return { event, detail: { ...scan, slot: slotOf(walk, owner.id)! } };
}

function asLocation({ walk, codes, draft, unverified }: LineView, detail: LocationScan): Identified {
  const { code } = detail.location;
  const is = (target: 'location' | 'destination'): boolean =>
    codeKey(codes[target][0] ?? '') === codeKey(code);
  if (unverified === 'destination' && (is('destination') || (draft.binFull && !is('location')))) {
    return { event: 'scans the destination', detail };
  }
  if (is('location')) return { event: 'scans this location', detail };
  if (linesAt(walk, code).length > 0) return { event: 'scans the location of another line', detail };
  return { event: is('destination') ? 'scans the destination' : 'scans any other location', detail };
}

function asItem(view: LineView, detail: ItemScan): Identified {
  const { state, task, line } = view;
  const { client, sku } = detail.match.item;
  if (itemKey(client, sku) === itemKey(task.client, line.sku)) return { event: 'scans this item', detail };
  const listed = linesWithinReach(view, client, sku).some(
    (other) => task.type !== 'picking' || isOpen(state, other),
  );
  return { event: listed ? 'scans the item of another line here' : 'scans any other item', detail };
}

/** Scans match within the task's client. In a walk, the next order at the same stop may be another client's. */
function findItem(view: LineView, { reading }: Scan): ReturnType<LineView['index']['findItem']> {
  const match = view.index.findItem(reading, view.task.client);
  const next = !match && view.slot !== null && nextLine(view);
  return next ? view.walk.codes.findItem(reading, taskOf(view.walk, next).client) : match;
}

export function identify(view: LineView, scan: Scan): Identified {
  const tote = asTote(view, scan);
  if (tote) return tote;

  const place = view.index.findLocation(scan.reading);
  const location = place?.kind === 'location' && asLocation(view, { ...scan, location: place.location });
  const match = findItem(view, scan);
  const item = match && match.kind !== 'clash' && asItem(view, { ...scan, match });
  // An item and a location may share a code. It then means whichever the line has a use for.
  const placeIsDue = view.step === 'location' || (location && location.event === 'scans the destination');
  if (location && (!item || placeIsDue || item.event === 'scans any other item')) return location;
  if (item) return item;
  if (place || match) return { event: 'scans a code that two things share', detail: scan };

  return view.index.find(scan.reading, view.task.client).kind === 'part'
    ? { event: 'scans a lot, serial or pallet number', detail: { ...scan, followsLabel: false } }
    : { event: 'scans an unknown code', detail: scan };
}
