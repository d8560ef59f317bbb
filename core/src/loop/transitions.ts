import type { InputOf } from './inputs';
import type { LineView, Step } from './line-view';
import { enterLot, removeValue, setQuantity } from './moves/by-hand';
import { confirmLine, openForCorrection, skipLine } from './moves/confirming';
import { offerBinFull, reportFullBin, verifyDestination } from './moves/destinations';
import { confirmAndCount, correctAndCount, countIfOpenHere, countItem, type ItemScan } from './moves/items';
import { confirmAndWalkOn, goToLocation, unlockLine, wrongLocation } from './moves/locations';
import type { LocationScan } from './moves/locations';
import {
  offerToAddLine,
  offerToAddOrLink,
  refuseSharedCode,
  tapEditFirst,
  wrongCode,
} from './moves/mismatches';
import { confirmIntoTote, loadCart, tieAndConfirm, wrongTote, type ToteScan } from './moves/totes';
import { notASerial, takeAsSerial, takeOrWait, takeValues, waitForItem, type PartScan } from './moves/values';
import type { Result, Scan } from './outcome';

/** What an operator can do on a line, with what the loop is told about it. */
export interface Events {
  'scans this location': LocationScan;
  'scans the location of another line': LocationScan;
  'scans the destination': LocationScan;
  'scans any other location': LocationScan;
  'scans this item': ItemScan;
  'scans the item of another line here': ItemScan;
  'scans any other item': ItemScan;
  'scans a lot, serial or pallet number': PartScan;
  'scans the tote of this slot': ToteScan;
  'scans the tote of another slot': ToteScan;
  'scans a code that two things share': Scan;
  'scans an unknown code': Scan;
  'sets the quantity': { quantity: number };
  'types a lot': InputOf<'lot'>;
  'accepts values from a label': Scan;
  'removes a value': InputOf<'remove'>;
  'reports a full bin': InputOf<'binFull'>;
  confirms: InputOf<'confirm'>;
  skips: InputOf<'skip'>;
  edits: InputOf<'edit'>;
}

type Move<Detail> = (view: LineView, detail: Detail) => Result;
/** Picking keeps the walking order. Receiving, count and put away are worked in any order. */
type Cell<Detail> = Move<Detail> | { picking: Move<Detail>; anyOrder: Move<Detail> };
type Row = { [Event in keyof Events]: Cell<Events[Event]> };

/** The loop: at each step of a line, what the operator does, and what the app does about it. */
const TRANSITIONS: { 'at any step': Row } & Record<Step, Partial<Row>> = {
  /** These hold unless the step below says otherwise. */
  'at any step': {
    'scans this location': unlockLine,
    'scans the location of another line': { picking: confirmAndWalkOn, anyOrder: goToLocation },
    'scans the destination': verifyDestination,
    'scans any other location': wrongLocation,
    'scans this item': countItem,
    'scans the item of another line here': { picking: confirmAndCount, anyOrder: countItem },
    'scans any other item': offerToAddLine,
    'scans a lot, serial or pallet number': takeOrWait,
    'scans the tote of this slot': confirmIntoTote,
    'scans the tote of another slot': wrongTote,
    'scans a code that two things share': refuseSharedCode,
    'scans an unknown code': offerToAddOrLink,
    'sets the quantity': setQuantity,
    'types a lot': enterLot,
    'accepts values from a label': takeValues,
    'removes a value': removeValue,
    'reports a full bin': reportFullBin,
    confirms: confirmLine,
    skips: skipLine,
    edits: openForCorrection,
  },

  /** The card is locked. The operator walks to the bin and scans its label, which leads to `item`. */
  location: {
    'scans the location of another line': { picking: wrongCode, anyOrder: goToLocation },
    'scans the destination': wrongCode,
    'scans this item': { picking: wrongCode, anyOrder: countIfOpenHere },
    'scans a lot, serial or pallet number': { picking: wrongCode, anyOrder: waitForItem },
    'scans the tote of another slot': wrongCode,
    'scans an unknown code': { picking: loadCart, anyOrder: offerToAddOrLink },
  },

  /** They scan the goods. That counts the first unit or case, and leads to one of the next four steps. */
  item: {
    'scans the destination': wrongCode,
    'scans a lot, serial or pallet number': waitForItem,
  },

  /** They count on, by scan, stepper or keypad, and confirm. */
  quantity: {},

  /** They scan one serial for each unit. */
  serial: {
    'scans this location': notASerial,
    'scans any other location': notASerial,
    'scans an unknown code': takeAsSerial,
  },

  /** On a put away, they scan the bin that the goods go into, which leads back to `quantity` or `serial`. */
  destination: {
    'scans any other location': offerBinFull,
  },

  /** In a walk, the order's share is counted. They put it in its slot, and scan the tote or confirm. */
  tote: {
    'scans an unknown code': tieAndConfirm,
  },

  /** The line is done, short or over. It can be corrected until the task is completed. */
  finished: {
    'scans this location': goToLocation,
    'scans this item': correctAndCount,
    'scans a lot, serial or pallet number': waitForItem,
    'scans the tote of this slot': tapEditFirst,
    'sets the quantity': tapEditFirst,
    'types a lot': tapEditFirst,
    'accepts values from a label': tapEditFirst,
    'removes a value': tapEditFirst,
    'reports a full bin': tapEditFirst,
    confirms: tapEditFirst,
    skips: tapEditFirst,
  },
};

export function transition<Event extends keyof Events>(
  view: LineView,
  event: Event,
  detail: Events[Event],
): Result {
  const cell: Cell<Events[Event]> = TRANSITIONS[view.step][event] ?? TRANSITIONS['at any step'][event];
  const move = 'picking' in cell ? cell[view.task.type === 'picking' ? 'picking' : 'anyOrder'] : cell;
  return move(view, detail);
}
