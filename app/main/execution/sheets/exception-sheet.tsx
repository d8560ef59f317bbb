import { sharesLeftEmpty } from '@warehouse/core/loop/moves/confirming';
import { slotOf } from '@warehouse/core/loop/walk';
import {
  formatReason,
  MAX_NOTE_LENGTH,
  REASONS,
  varianceOf,
  type Variance,
} from '@warehouse/core/task/line-rules';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { LINE_STATUS, type IconName } from '@/constants/labels';
import type { OverlayProps } from '../use-loop';
import { DamageCount } from './damage-count';
import { WaysOut } from './ways-out';

type Words = (typeof REASONS)[Variance][number];

const CHOICES: Record<Words, { label: string; icon: IconName }> = {
  damaged: { label: 'Damaged', icon: 'bandage' },
  'not found': { label: 'Not found', icon: 'search' },
  'extra stock': { label: 'Extra stock', icon: 'add-circle' },
  'pack size': { label: 'Pack size', icon: 'cube' },
  other: { label: 'Other', icon: 'chatbox-ellipses' },
};

function Reasons({ variance, ...props }: OverlayProps & { variance: Variance }): ReactNode {
  const { view, send, onClose } = props;
  const { walk, task, line, draft } = view;
  const [note, setNote] = useState(draft.note);
  const [chosen, setChosen] = useState<Words>();
  const [error, setError] = useState<string>();
  const shortBy = (line.expectedQty ?? 0) - draft.quantity;

  const writeNote = (text: string): void => {
    setNote(text);
    void send({ type: 'note', note: text });
  };
  const confirm = (words: Words, damaged?: number): void => {
    onClose();
    void send({ type: 'confirm', reason: formatReason({ words, note, damaged }, shortBy) });
  };
  const choose = (words: Words): void => {
    const asksMore = words === 'other' ? !note.trim() : words === 'damaged' && task.type === 'receiving';
    return asksMore ? setChosen(words) : confirm(words);
  };
  const noteProps = { maxLength: MAX_NOTE_LENGTH, value: note, onChangeText: writeNote };

  if (chosen === 'damaged') {
    return (
      <DamageCount good={draft.quantity} shortBy={shortBy} onSet={(damaged) => confirm(chosen, damaged)} />
    );
  }
  if (chosen) {
    const save = (): void => (note.trim() ? confirm(chosen) : setError('A note is required for Other'));
    return (
      <>
        <TextField {...noteProps} autoFocus label="What happened?" error={error} onSubmitEditing={save} />
        <Button large label="Save and confirm" onPress={save} />
      </>
    );
  }
  const slots = sharesLeftEmpty(view).map(({ taskId }) => slotOf(walk, taskId));
  const covered = `It also covers ${slots.length > 1 ? 'slots' : 'slot'} ${slots.join(', ')}, with 0 picked.`;
  return (
    <>
      <Text ink="quiet">{`A reason is required. ${slots.length > 0 ? covered : ''}`}</Text>
      <TextField {...noteProps} label="Note" placeholder="Optional" />
      <Section>
        {REASONS[variance].map((words) => (
          <Row key={words} {...CHOICES[words]} tone="caution" onPress={() => choose(words)} />
        ))}
      </Section>
      <WaysOut {...props} />
    </>
  );
}

export function ExceptionSheet(props: OverlayProps): ReactNode {
  const { line, draft, step } = props.view;
  const locked = step === 'location';
  const variance = locked ? null : varianceOf(line, draft.quantity);
  const title = variance
    ? `${LINE_STATUS[variance].label}: ${draft.quantity} of ${line.expectedQty}`
    : 'Exception';
  return (
    <Sheet title={title} onClose={props.onClose}>
      {variance ? (
        <Reasons {...props} variance={variance} />
      ) : (
        <>
          <Text ink="quiet">
            {locked
              ? 'Scan the location before you report a short, or leave this line for later.'
              : 'This count needs no reason. Set the count to the good units that you found, or leave this line for later.'}
          </Text>
          <WaysOut {...props} />
        </>
      )}
    </Sheet>
  );
}
