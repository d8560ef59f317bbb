import { isDeliveryNote, noteValues } from '@warehouse/core/capture/delivery-note';
import { labelRows } from '@warehouse/core/capture/label-review';
import { viewOfLine } from '@warehouse/core/capture/line-capture';
import { labelRequest } from '@warehouse/core/capture/read-context';
import { countedOn } from '@warehouse/core/loop/line-view';
import type { Outcome } from '@warehouse/core/loop/outcome';
import { readLabel } from '@warehouse/core/ocr/page/read-label';
import type { ReactNode } from 'react';
import type { OverlayProps } from '../../execution/use-loop';
import { NoteReview } from '../note/note-review';
import { dateOrders } from '../review/use-rows';
import { Viewfinder } from '../viewfinder/viewfinder';
import { LabelReview } from './label-review';

/** Reads a label, a sheet of serials or a delivery note. The camera stays open while cartons are still adding up. */
export function LabelCapture(props: OverlayProps): ReactNode {
  const { view, send, onClose } = props;
  const expectsAnother = ({ view: { line, draft, serialTracked, state } }: Outcome): boolean =>
    state.question !== null ||
    ((serialTracked || draft.quantity > countedOn(view.state, line)) &&
      draft.quantity < (line.expectedQty ?? Infinity));
  const first = view.task.type === 'receiving' ? 'a label or delivery note' : 'the label';
  return (
    <Viewfinder
      {...props}
      subject="label"
      prompt={`Frame ${view.draft.quantity > 0 ? 'the next label' : first}`}
      read={async (photo) => {
        const label = await readLabel(photo, labelRequest(view, dateOrders.get(view.task.id)));
        if (!label) return null;
        const isNote = isDeliveryNote(view, label);
        return { isNote, lineId: view.line.id, rows: (isNote ? noteValues : labelRows)(view, label) };
      }}
      review={(photo, { isNote, lineId, rows }, done) => {
        const Review = isNote ? NoteReview : LabelReview;
        return (
          <Review
            view={viewOfLine(view, lineId)}
            send={send}
            photo={photo}
            first={rows}
            onRetake={done}
            onAccepted={(outcome) =>
              (isNote ? outcome.view.state.question : expectsAnother(outcome)) ? done() : onClose()
            }
          />
        );
      }}
    />
  );
}
