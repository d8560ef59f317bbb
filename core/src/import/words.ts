import { TASK_TYPES, type TaskType } from '../model/task';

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

const YES = wordKeys('yes, y, true, t, 1, 1.0, x, serial, by unique serial number, ja, wahr, oui, vrai, si');
const NO = wordKeys(
  ', no, n, false, f, 0, 0.0, n/a, none, no tracking, lot, by lots, nein, falsch, non, faux',
);

/** A blank cell means no. */
export function yesOrNo(cell: string): boolean | undefined {
  const key = wordKey(cell);
  if (NO.includes(key)) return false;
  return YES.includes(key) || undefined;
}
