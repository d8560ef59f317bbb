import { serialsOfItem } from '../loop/counted-once';
import type { LineView } from '../loop/line-view';
import { codeKey } from '../model/fields';
import { likenessKey } from '../ocr/page/shapes';
import type { LineReading } from '../ocr/types';
import { looksLike } from '../scan/looks-like';
import { labelInput, type LabelRow } from './label-rows';
import { objectionTo } from './line-capture';

/** What becomes of a serial that was read with no shutter. */
export type Verdict = { kind: 'add' | 'review' | 'ignore' } | { kind: 'refuse'; message: string };

/** The text that the camera saw last, and whether that was taken or turned down. */
export interface LastSeen {
  text: string;
  taken: boolean;
}

export function withSerial(run: readonly LabelRow[], reading: LineReading, text = reading.text): LabelRow[] {
  return [...run, { id: (run.at(-1)?.id ?? 0) + 1, item: 0, reading, text, field: 'serial', ticked: true }];
}

/** Only a clear read that looks like the item's other serials joins the run unseen. */
export function verdictOn(
  view: LineView,
  run: readonly LabelRow[],
  reading: LineReading,
  last?: LastSeen,
): Verdict {
  const { text, confident } = reading;
  // A label is often read again as the hand moves. After a Retake, only a clear read of it is news.
  const isSameLabel =
    last && (confident ? codeKey(last.text) === codeKey(text) : likenessKey(last.text) === likenessKey(text));
  if (isSameLabel && (last.taken || !confident)) return { kind: 'ignore' };
  if (!confident) return { kind: 'review' };

  const objection = objectionTo(view, labelInput(withSerial([], reading), view.line.id));
  if (objection) return { kind: 'refuse', message: objection.message };
  if (run.some((row) => codeKey(row.text) === codeKey(text)))
    return { kind: 'refuse', message: `${text} is already in the list` };

  const kindOf = (serial: string): string =>
    `${serial.length} ${looksLike({ text: serial, codes: [serial] })}`;
  const others = [...serialsOfItem(view), ...run.map((row) => row.text)];
  const fitsIn =
    others.length > 0
      ? others.some((other) => kindOf(other) === kindOf(text))
      : !looksLike({ text, codes: [text] });
  return { kind: fitsIn ? 'add' : 'review' };
}
