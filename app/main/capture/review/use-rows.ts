import { withDateOrder, type LabelRow } from '@warehouse/core/capture/label-rows';
import type { LineView } from '@warehouse/core/loop/line-view';
import type { Outcome } from '@warehouse/core/loop/outcome';
import type { DateOrder } from '@warehouse/core/ocr/page/dates';
import { deepEqual } from 'fast-equals';
import { useState } from 'react';
import type { Photo } from '@/services/ocr/ocr-engine';
import type { Send } from '../../execution/use-loop';

/** What the review of a label or of a delivery note is given. */
export interface RowsReviewProps {
  view: LineView;
  send: Send;
  photo: Photo;
  first: LabelRow[];
  onAccepted(outcome: Outcome): void;
  onRetake(): void;
}

/** How the operator said that dates such as 03/04/28 are meant, by task. One delivery writes them one way. */
export const dateOrders = new Map<string, DateOrder>();

interface Rows {
  rows: LabelRow[];
  /** The operator has changed a text, a field or a tick. */
  edited: boolean;
  change(ids: readonly number[], changes: Partial<LabelRow>): void;
  chooseOrder(order: DateOrder): void;
}

export function useRows({ first, view }: RowsReviewProps): Rows {
  const [rows, setRows] = useState(first);
  return {
    rows,
    edited: !deepEqual(rows, first),
    change: (ids, changes) =>
      setRows((all) => all.map((row) => (ids.includes(row.id) ? { ...row, ...changes } : row))),
    chooseOrder(order) {
      dateOrders.set(view.task.id, order);
      setRows((all) => withDateOrder(all, order));
    },
  };
}
