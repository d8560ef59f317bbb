import { labelInput, type LabelRow } from '@warehouse/core/capture/label-rows';
import { serialsWanted, viewOfLine } from '@warehouse/core/capture/line-capture';
import { verdictOn, withSerial, type LastSeen, type Verdict } from '@warehouse/core/capture/serial-run';
import type { LineView } from '@warehouse/core/loop/line-view';
import type { LineReading } from '@warehouse/core/ocr/types';
import { useRef, useState } from 'react';
import { useSettings } from '@/context/settings-context';
import { signal } from '@/services/feedback';
import type { OverlayProps } from '../../execution/use-loop';
import { useAccept } from '../review/use-accept';

/** Serials that were read one after the other, and wait for one Accept. */
export interface SerialRun {
  /** Of the line that they were read for. */
  view: LineView;
  rows: LabelRow[];
  /** How many more the line expects. */
  wanted: number;
  setRows(rows: LabelRow[]): void;
  /** Takes a read that came with no shutter, and says what became of it. */
  offer(reading: LineReading): Verdict;
  /** Notes what a review showed, so that the same label is not read again while it stays in the frame. */
  noteSeen(seen: LastSeen): void;
  accept(): void;
}

export function useSerialRun({ view: current, send }: OverlayProps): SerialRun {
  const { sound } = useSettings().settings;
  const [{ lineId, rows }, setRun] = useState({ lineId: current.line.id, rows: [] as LabelRow[] });
  const lastSeen = useRef<LastSeen>(undefined);
  const view = rows.length > 0 ? viewOfLine(current, lineId) : current;
  const setRows = (changed: LabelRow[]): void => setRun({ lineId: view.line.id, rows: changed });
  const { accept } = useAccept(send, labelInput(rows, lineId, 'ocr_single'), () => setRows([]));
  return {
    view,
    rows,
    wanted: serialsWanted(view) - rows.length,
    setRows,
    accept,
    noteSeen(seen) {
      lastSeen.current = seen;
    },
    offer(reading) {
      const verdict = verdictOn(view, rows, reading, lastSeen.current);
      if (verdict.kind !== 'ignore') lastSeen.current = { text: reading.text, taken: true };
      if (verdict.kind === 'add') {
        setRows(withSerial(rows, reading));
        signal('right', sound);
      }
      return verdict;
    },
  };
}
