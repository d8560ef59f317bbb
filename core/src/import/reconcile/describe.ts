import { deepEqual } from 'fast-equals';
import type { ItemInput, LocationInput } from '../../model/catalogue';
import { counted } from '../../text/words';
import type { ExistingTask } from '../../wire/import';
import type { TaskPreview } from '../../wire/import-preview';
import { FIELD_LABELS } from '../fields';
import { lineName } from './lines';
import { changesAnything, type Decision } from './reconcile';

function notesOn({ planned, existing, create, cancel, dropped = [], onHold }: Decision): string[] {
  if (cancel) {
    const confirmed = cancel.reduce((sum, task) => sum + task.finishedCount, 0);
    return [
      confirmed > 0 ? `Will be cancelled, with ${counted(confirmed, 'line')} confirmed` : 'Will be cancelled',
    ];
  }
  if (planned.lines.length === 0 && !planned.partial) {
    if (!existing) return ['Not imported'];
    return existing.status === 'completed' ? ['Too late to cancel'] : [];
  }
  return [
    (create ? planned.onHold : onHold) && 'Will be on hold',
    onHold === false && 'Will be released from hold',
    dropped[0] &&
      `Cancelled: ${dropped.length > 3 ? counted(dropped.length, 'line') : dropped.map(lineName).join(', ')}`,
  ].filter((note) => typeof note === 'string');
}

function changeOf({ planned, existing, cancel, differs }: Decision, notes: string[]): TaskPreview['change'] {
  if (cancel || (planned.lines.length === 0 && (!existing || differs))) return 'cancelled';
  if (!existing) return 'new';
  return differs || notes.length > 0 ? 'changed' : 'unchanged';
}

/** For the preview, from a decision that was made with nothing approved. */
export function previewOf(decision: Decision): TaskPreview {
  const { planned, existing, offer = null, differences = [], offered = [] } = decision;
  const { row, type, reference, client } = planned;
  const notes = notesOn(decision);
  return {
    row,
    type,
    reference,
    client,
    status: existing?.status ?? null,
    change: changeOf(decision, notes),
    automatic: changesAnything(decision),
    notes,
    offer,
    differences,
    lines: offered,
  };
}

/** For the result. Empty for a task that was not there. */
export function outcomeOf({ existing, differs, create, update, cancel, onHold }: Decision): ExistingTask[] {
  if (!existing) return [];
  const { id, type, reference, client, status } = existing;
  const happened = {
    updated: update,
    followedUp: create,
    cancelled: cancel,
    held: onHold,
    released: onHold === false,
  };
  const changes = (Object.keys(happened) as ExistingTask['changes']).filter((change) => happened[change]);
  return [{ id, type, reference, client, status, differs, changes }];
}

type ItemOrLocation = Partial<ItemInput & LocationInput>;

const PLAIN_FIELDS = [
  'description',
  'barcode',
  'serialTracked',
  'zoneOrder',
  'aisle',
  'bay',
  'level',
] as const;

function inWords(value: ItemOrLocation[(typeof PLAIN_FIELDS)[number]]): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return String(value ?? '') || 'none';
}

/** What a file changes about an item or a location, in words. */
export function recordDifferences(before: ItemOrLocation, after: ItemOrLocation): string[] {
  const barcodes = after.barcodes?.filter((barcode) => !before.barcodes?.includes(barcode)) ?? [];
  const packs = after.packs?.filter((pack) => !before.packs?.some((known) => deepEqual(known, pack))) ?? [];
  return [
    ...PLAIN_FIELDS.filter((field) => before[field] !== after[field]).map(
      (field) => `${FIELD_LABELS[field]}: ${inWords(before[field])} → ${inWords(after[field])}`,
    ),
    ...(barcodes.length > 0 ? [`New barcode: ${barcodes.join(', ')}`] : []),
    ...packs.map(({ barcode, units }) => `Case of ${units}: ${barcode}`),
  ];
}
