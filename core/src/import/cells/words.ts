import { codeKey } from '../../model/fields';
import { TASK_TYPES, type TaskType } from '../../model/task';
import type { RowStatus } from '../../wire/import';

/** A header or a keyword, without the case, accents, spaces and punctuation in which files differ. */
export function wordKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[^a-z\d\u0370-\u1fff\u3040-\ud7ff]/g, '');
}

/** The keys of a list of words with commas between them. */
export function wordKeys(list: string): string[] {
  return list.split(',').map(wordKey);
}

const TYPE_WORDS: Record<TaskType, string[]> = {
  receiving: wordKeys('receiving, receive, receipt, receipts, goods receipt, goods in, inbound'),
  putaway: wordKeys('put away, put aways, put'),
  count: wordKeys('count, counting, stock count, stock counting, cycle count, stocktake, inventory count'),
  picking: wordKeys('picking, pick, picks, pick list, picking list, order picking, outbound'),
};

export function taskTypeOf(cell: string): TaskType | undefined {
  const key = wordKey(cell);
  return TASK_TYPES.find((type) => TYPE_WORDS[type].includes(key));
}

const STATUS_WORDS: [RowStatus, string][] = [
  [
    'open',
    `open, new, released, re-released, ready, ready to pick, ready to ship, to pick, to do, allocated, assigned,
    available, confirmed, approved, active, picking, in progress, processing, unfulfilled, awaiting shipment,
    awaiting fulfillment, pending fulfillment, pending receipt, to deliver, to receive, offen, freigegeben`,
  ],
  ['onHold', 'on hold, hold, held, credit hold, blocked, suspended, gesperrt'],
  ['cancelled', 'cancelled, canceled, cancel, void, voided, storniert, annule, annulee, cancelado'],
];
const STATUSES = new Map(
  STATUS_WORDS.flatMap(([status, words]) => wordKeys(words).map((key) => [key, status])),
);

/** Gives what a status cell means, by the workspace's own words first. A blank cell means open. */
export function statusReader(own: Record<string, RowStatus> = {}): (cell: string) => RowStatus | undefined {
  const answers = new Map(Object.entries(own).map(([word, status]) => [codeKey(word), status]));
  return (cell) => (cell ? (answers.get(codeKey(cell)) ?? STATUSES.get(wordKey(cell))) : 'open');
}

const YES = wordKeys('yes, y, true, t, 1, 1.0, x, serial, by unique serial number, ja, wahr, oui, vrai, si');
const NO = wordKeys(
  ', no, n, false, f, 0, 0.0, n/a, none, no tracking, lot, by lots, nein, falsch, non, faux',
);

export function yesOrNo(cell: string): boolean | undefined {
  const key = wordKey(cell);
  if (NO.includes(key)) return false;
  return YES.includes(key) || undefined;
}
