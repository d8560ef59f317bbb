import { REASONS, varianceOf, type Variance } from '@warehouse/core/task/line-rules';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { LINE_STATUS, type IconName } from '@/constants/labels';
import type { OverlayProps } from '../use-loop';
import { SkipRow } from './skip-row';

const CHOICES: Record<(typeof REASONS)[Variance][number], { label: string; icon: IconName }> = {
  damaged: { label: 'Damaged', icon: 'bandage' },
  'not found': { label: 'Not found', icon: 'search' },
  'extra stock': { label: 'Extra stock', icon: 'add-circle' },
  'pack size': { label: 'Pack size', icon: 'cube' },
  other: { label: 'Other', icon: 'chatbox-ellipses' },
};

export function ExceptionSheet(props: OverlayProps): ReactNode {
  const { view, send, onClose } = props;
  const { line, draft } = view;
  const [note, setNote] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const locked = view.step === 'location';
  const variance = locked ? null : varianceOf(line, draft.quantity);

  const confirm = (reason: string): void => {
    onClose();
    void send({ type: 'confirm', reason });
  };
  const saveNote = (): void =>
    note?.trim() ? confirm(`other: ${note.trim()}`) : setError('A note is required for Other');

  if (!variance) {
    return (
      <Sheet title="Exception" onClose={onClose}>
        <Text ink="quiet">
          {locked
            ? 'Scan the location before you report a short, or leave this line for later.'
            : 'This count needs no reason. Set the count to what you found, or leave this line for later.'}
        </Text>
        <Section>
          <SkipRow {...props} />
        </Section>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`${LINE_STATUS[variance].label}: ${draft.quantity} of ${line.expectedQty}`}
      onClose={onClose}
    >
      {note === null ? (
        <>
          <Text ink="quiet">A reason is required.</Text>
          <Section>
            {REASONS[variance].map((reason) => (
              <Row
                key={reason}
                {...CHOICES[reason]}
                tone="caution"
                onPress={() => (reason === 'other' ? setNote('') : confirm(reason))}
              />
            ))}
          </Section>
          <Section>
            <SkipRow {...props} />
          </Section>
        </>
      ) : (
        <>
          <TextField
            autoFocus
            label="What happened?"
            maxLength={200}
            value={note}
            error={error}
            onChangeText={setNote}
            onSubmitEditing={saveNote}
          />
          <Button large label="Save and confirm" onPress={saveNote} />
        </>
      )}
    </Sheet>
  );
}
