import { doubtCutOffLine } from '@warehouse/core/capture/cut-off';
import { labelRows } from '@warehouse/core/capture/label-review';
import { serialsWanted } from '@warehouse/core/capture/line-capture';
import { labelRequest } from '@warehouse/core/capture/read-context';
import { viewCurrent } from '@warehouse/core/loop/line-view';
import type { ReactNode } from 'react';
import type { OverlayProps } from '../../execution/use-loop';
import { Viewfinder } from '../viewfinder/viewfinder';
import { LabelReview } from './label-review';

/** Reads a whole label, and returns to the line unless that still lacks serials. */
export function LabelCapture(props: OverlayProps): ReactNode {
  const { view, send, onClose } = props;
  return (
    <Viewfinder
      {...props}
      subject="label"
      prompt="Fit the label in the frame"
      read={async (photo) => {
        const lines = (await photo.readLabel(labelRequest(view))).map((line) => doubtCutOffLine(line, photo));
        return lines.length > 0 ? labelRows(view, lines) : null;
      }}
      review={(photo, rows, done) => (
        <LabelReview
          view={view}
          send={send}
          photo={photo}
          first={rows}
          onRetake={done}
          onAccepted={({ state }) =>
            view.serialTracked && serialsWanted(viewCurrent(view.task, state)) > 0 ? done() : onClose()
          }
        />
      )}
    />
  );
}
