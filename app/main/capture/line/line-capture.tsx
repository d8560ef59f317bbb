import { fieldOfStep, openFields, serialsWanted } from '@warehouse/core/capture/line-capture';
import type { LineView } from '@warehouse/core/loop/line-view';
import type { LineField } from '@warehouse/core/ocr/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '@/components/ui/segmented';
import { FIXED } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import type { OverlayProps } from '../../execution/use-loop';
import { fieldOptions } from '../fields';
import { Viewfinder } from '../viewfinder/viewfinder';
import { LineReview } from './line-review';
import { readField } from './read-field';

const SUBJECTS: Record<LineField, string> = {
  location: 'location',
  destination: 'destination',
  sku: 'SKU or barcode digits',
  serial: 'serial number',
  lot: 'lot number',
  tracking: 'tracking number',
};

function promptFor(view: LineView, field: LineField): string {
  const complete =
    !view.unverified && field === fieldOfStep(view) && view.draft.quantity === view.line.expectedQty;
  return complete ? 'All counted. Confirm' : `Frame the ${SUBJECTS[field]}`;
}

/** Reads one value at a time. The camera stays open from location to item to each serial. */
export function LineCapture(props: OverlayProps): ReactNode {
  const { view, send } = props;
  // A field that the operator chose holds until the line moves to another step.
  const step = `${view.line.id} ${view.step}`;
  const [choice, setChoice] = useState<{ step: string; field: LineField }>();
  const field = choice?.step === step ? choice.field : fieldOfStep(view);
  return (
    <Viewfinder
      {...props}
      subject="line"
      prompt={promptFor(view, field)}
      read={async (photo) => {
        const reading = await readField(photo, view, field);
        return reading && { field, reading };
      }}
      review={(photo, first, done) => (
        <LineReview
          view={view}
          send={send}
          photo={photo}
          first={first}
          onRetake={done}
          onAccepted={(accepted) => {
            const moreSerials = accepted === 'serial' && serialsWanted(view) > 1;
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
    </Viewfinder>
  );
}

const styles = StyleSheet.create({ fields: { borderRadius: RADIUS.card, backgroundColor: FIXED.scrim } });
