import { flagRows } from '@warehouse/core/capture/label-review';
import { textsOf } from '@warehouse/core/capture/label-rows';
import { fieldOfStep, openFields, viewOfLine } from '@warehouse/core/capture/line-capture';
import { lineRequest } from '@warehouse/core/capture/read-context';
import type { LineView } from '@warehouse/core/loop/line-view';
import { readLine } from '@warehouse/core/ocr/read-line';
import type { LineField, LineReading } from '@warehouse/core/ocr/types';
import { counted } from '@warehouse/core/text/words';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Segmented } from '@/components/ui/segmented';
import { FIXED } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import type { Photo } from '@/services/ocr/ocr-engine';
import type { OverlayProps } from '../../execution/use-loop';
import { fieldOptions } from '../fields';
import { Viewfinder } from '../viewfinder/viewfinder';
import { LineReview } from './line-review';
import { SerialList } from './serial-list';
import { useSerialRun, type SerialRun } from './use-serial-run';

const SUBJECTS: Record<Exclude<LineField, 'serial'>, string> = {
  location: 'location',
  destination: 'destination',
  sku: 'SKU or barcode digits',
  lot: 'lot number',
  tracking: 'tracking number',
};

function promptFor(view: LineView, field: LineField, run: SerialRun): string {
  if (run.rows.length > 0 && run.view.line.id !== view.line.id)
    return `Accept the serials of ${run.view.line.sku}`;
  if (run.rows.length > 0 && run.wanted <= 0) return 'All read. Accept them';
  const complete =
    !view.unverified && field === fieldOfStep(view) && view.draft.quantity === view.line.expectedQty;
  if (complete) return 'All counted. Confirm';
  return field === 'serial' ? 'Hold each serial in the frame' : `Frame the ${SUBJECTS[field]}`;
}

/** Reads one value at a time. The camera stays open from location to item, and reads serials with no shutter. */
export function LineCapture(props: OverlayProps): ReactNode {
  const { view, send, onClose } = props;
  // A field that the operator chose holds until the line moves to another step.
  const step = `${view.line.id} ${view.step}`;
  const [choice, setChoice] = useState<{ step: string; field: LineField }>();
  const field = choice?.step === step ? choice.field : fieldOfStep(view);
  const run = useSerialRun(props);
  const [openId, setOpenId] = useState<number>();
  const [leaving, setLeaving] = useState(false);
  const count = run.rows.length;
  const isRunsLine = run.view.line.id === view.line.id;
  const paused = !isRunsLine || run.wanted <= 0 || openId !== undefined || leaving;

  const readField = (photo: Photo, wanted: LineField): Promise<LineReading | null> =>
    readLine(photo, lineRequest(view, wanted, textsOf(run.rows, 'serial')));
  const list = (
    <SerialList
      rows={run.rows}
      flags={flagRows(run.view, run.rows)}
      openId={openId}
      onOpen={setOpenId}
      onChange={run.setRows}
    />
  );
  return (
    <Viewfinder
      {...props}
      subject="line"
      prompt={promptFor(view, field, run)}
      read={async (photo) => {
        const reading = await readField(photo, field);
        return reading && { field, reading, lineId: view.line.id };
      }}
      watch={field === 'serial' ? { paused, offer: ({ reading }) => run.offer(reading) } : undefined}
      waiting={count > 0 ? { count, list, onAccept: run.accept } : undefined}
      onClose={() => (count > 0 ? setLeaving(true) : onClose())}
      review={(photo, first, done) => (
        <LineReview
          view={viewOfLine(view, first.lineId)}
          send={send}
          photo={photo}
          first={first}
          run={run.view.line.id === first.lineId ? run : undefined}
          readField={(wanted) => readField(photo, wanted)}
          onRetake={() => {
            run.noteSeen({ text: first.reading.text, taken: first.reading.confident });
            done();
          }}
          onAccepted={(accepted) => {
            run.noteSeen({ text: first.reading.text, taken: true });
            const moreSerials = accepted === 'serial' && (count > 0 || run.wanted > 1);
            setChoice(moreSerials ? { step, field: accepted } : undefined);
            done();
          }}
        />
      )}
    >
      <View style={styles.fields}>
        <Segmented
          label="Field"
          options={fieldOptions(openFields(view))}
          value={field}
          onChange={(chosen) => setChoice({ step, field: chosen })}
        />
      </View>
      {leaving && (
        <ConfirmSheet
          title={`Discard ${counted(count, 'serial')}?`}
          message="They were read, but are not on the line until you accept them."
          action="Discard"
          onConfirm={() => run.setRows([])}
          onClose={() => setLeaving(false)}
        />
      )}
    </Viewfinder>
  );
}

const styles = StyleSheet.create({ fields: { borderRadius: RADIUS.card, backgroundColor: FIXED.scrim } });
