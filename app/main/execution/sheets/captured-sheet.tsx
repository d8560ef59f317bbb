import { parseCaptured } from '@warehouse/core/task/captured-text';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import type { OverlayProps } from '../use-loop';

const FIELDS = [
  { value: 'serial', label: 'Serial' },
  { value: 'lot', label: 'Lot' },
  { value: 'tracking', label: 'Tracking' },
] as const;

/** The line's serials and captured text, to check, remove or add to by hand. */
export function CapturedSheet({ view: { draft, serialTracked }, send, onClose }: OverlayProps): ReactNode {
  const [field, setField] = useState<(typeof FIELDS)[number]['value']>(serialTracked ? 'serial' : 'lot');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const add = async (): Promise<void> => {
    const { feedback } = await send({ type: 'capture', values: [{ field, value: text }], mode: 'manual' });
    const refusal = feedback?.kind === 'wrong' ? feedback.message : undefined;
    setError(refusal);
    if (!refusal) setText('');
  };
  const rows = [
    ...draft.capturedText.map((entry) => ({ ...parseCaptured(entry), entry, list: 'capturedText' as const })),
    ...draft.serials
      .map((entry) => ({ field: 'serial', value: entry, entry, list: 'serials' as const }))
      .reverse(),
  ];
  return (
    <Sheet title="Captured values" onClose={onClose}>
      <Segmented label="Field" options={FIELDS} value={field} onChange={setField} />
      <TextField
        code
        label="Value"
        value={text}
        error={error}
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={setText}
        onSubmitEditing={() => void add()}
      />
      <Button label="Add" icon="add" kind="tinted" disabled={text.trim() === ''} onPress={() => void add()} />
      {rows.length > 0 && (
        <Section>
          {rows.map(({ field: name, value, list, entry }) => (
            <Row
              key={`${list} ${entry}`}
              code
              label={value}
              detail={name}
              trailing={
                <IconButton
                  label={`Remove ${value}`}
                  icon="trash-outline"
                  tone="bad"
                  onPress={() => void send({ type: 'remove', list, entry })}
                />
              }
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
