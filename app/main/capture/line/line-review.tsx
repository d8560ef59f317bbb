import { labelInput } from '@warehouse/core/capture/label-rows';
import { lineInput, objectionTo, openFields, serialsWanted } from '@warehouse/core/capture/line-capture';
import { checkedReading, unsureReading } from '@warehouse/core/capture/marks';
import { rivalCodes } from '@warehouse/core/capture/read-context';
import { withSerial } from '@warehouse/core/capture/serial-run';
import type { LineView } from '@warehouse/core/loop/line-view';
import type { LineField, LineReading } from '@warehouse/core/ocr/types';
import { useState, type ReactNode } from 'react';
import { Segmented } from '@/components/ui/segmented';
import type { Photo } from '@/services/ocr/ocr-engine';
import type { Send } from '../../execution/use-loop';
import { FIELD_NAMES, fieldOptions } from '../fields';
import { PhotoView } from '../review/photo-view';
import { CodeQuestion } from '../review/questions';
import { ReadingBadge } from '../review/reading-badge';
import { ReviewPanel } from '../review/review-panel';
import { useAccept } from '../review/use-accept';
import { useContentWidth } from '../review/use-content-width';
import { ValueEditor } from '../review/value-editor';
import type { SerialRun } from './use-serial-run';

interface Props {
  view: LineView;
  send: Send;
  photo: Photo;
  first: { field: LineField; reading: LineReading };
  /** The serials that wait on this line. A reviewed serial joins them. */
  run: SerialRun | undefined;
  readField(field: LineField): Promise<LineReading | null>;
  onAccepted(field: LineField): void;
  onRetake(): void;
}

export function LineReview({
  view,
  send,
  photo,
  first,
  run,
  readField,
  onAccepted,
  onRetake,
}: Props): ReactNode {
  const width = useContentWidth();
  const [field, setField] = useState(first.field);
  const [readings, setReadings] = useState({ [first.field]: first.reading });
  const [typed, setTyped] = useState<string>();

  // What vouches for a serial says nothing of a tracking number, so each field gets a read of its own.
  const unsure = { ...first.reading, ...unsureReading(first.reading.text) };
  const changeField = async (chosen: LineField): Promise<void> => {
    setField(chosen);
    if (readings[chosen]) return;
    const found = await readField(chosen).catch(() => null);
    setReadings((known) => ({ ...known, [chosen]: found ?? unsure }));
  };
  const reading = readings[field] ?? unsure;
  const text = typed ?? reading.text;

  // The shutter may have caught the label that the camera had just read by itself. This review then stands for both.
  const { rows = [] } = run ?? {};
  const waiting =
    field === 'serial' ? rows.filter((row) => row !== rows.at(-1) || row.text !== first.reading.text) : [];
  const joined = withSerial(waiting, reading, text);
  const input = waiting.length > 0 ? labelInput(joined, view.line.id) : lineInput(field, text, view.line.id);
  const finish = (left: typeof rows): void => {
    if (field === 'serial') run?.setRows(left);
    onAccepted(field);
  };
  const { accept, refusal } = useAccept(send, input, () => finish([]));
  const rivals = typed === undefined ? rivalCodes(view, field, reading) : [];
  const settled = field in readings && text.trim() !== '' && rivals.length === 0;
  const objection = settled ? (refusal ?? objectionTo(view, input)) : undefined;
  const addToRun = objection ? undefined : () => finish(joined);
  const onAccept = settled ? (waiting.length > 0 ? addToRun : accept) : undefined;

  const { expectedQty } = view.line;
  const numbered = field === 'serial' && expectedQty !== null;
  const surplus = numbered && serialsWanted(view) <= waiting.length;
  return (
    <ReviewPanel
      title={
        numbered
          ? `Serial ${view.draft.serials.length + joined.length} of ${expectedQty}`
          : FIELD_NAMES[field]
      }
      // A green badge over a wrong item would read as a pass.
      badge={!(objection && reading.confident) && <ReadingBadge reading={reading} text={text} />}
      refusal={objection}
      caution={surplus ? `This is over the ${expectedQty} expected` : undefined}
      edited={text !== reading.text && text.trim() !== ''}
      acceptLabel={waiting.length > 0 ? 'Add to list' : 'Accept'}
      onAccept={onAccept}
      onRetake={onRetake}
    >
      {rivals.length > 0 ? (
        <CodeQuestion
          codes={rivals}
          quad={reading.quad}
          photo={photo}
          onChoose={(code) => setReadings({ ...readings, [field]: { ...reading, ...checkedReading(code) } })}
        />
      ) : (
        <PhotoView photo={photo} around={[reading.quad]} maxWidth={width} maxHeight={84} />
      )}
      <ValueEditor
        reading={rivals.length > 0 ? { ...reading, alternatives: [], nearMatch: null } : reading}
        text={text}
        onChange={setTyped}
        onSubmit={onAccept}
      />
      <Segmented
        label="Field"
        options={fieldOptions(openFields(view))}
        value={field}
        onChange={(chosen) => void changeField(chosen)}
      />
    </ReviewPanel>
  );
}
